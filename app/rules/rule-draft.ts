import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { TFunction } from 'i18next';

import { createPricingForm, EMPTY_PRICING_FORM, type PricingForm } from '@/lib/domain/pricing-form';
import type { Rule, Zone } from '@/lib/domain/types';
import { getRuleName } from '@/lib/runtime/format-rule';

/** A rule and its zones while they are edited. Nothing is stored until the rule is saved. */
export interface RuleDraft {
  id: string;
  isNew: boolean;
  isDefault: boolean;
  name: string;
  pricing: PricingForm;
  zones: Zone[];
}

export type EditorRoutes = {
  rule: undefined;
  /** A null `zoneId` creates a zone. */
  zone: { zoneId: string | null };
};

export type EditorScreenProps<Name extends keyof EditorRoutes> = NativeStackScreenProps<
  EditorRoutes,
  Name
> & {
  draft: RuleDraft;
  onChange(changes: Partial<RuleDraft>): void;
};

export function createEmptyDraft(id: string): RuleDraft {
  return { id, isNew: true, isDefault: false, name: '', pricing: EMPTY_PRICING_FORM, zones: [] };
}

export function createDraftFromRule(t: TFunction, rule: Rule, zones: readonly Zone[]): RuleDraft {
  return {
    id: rule.id,
    isNew: false,
    isDefault: rule.isDefault,
    name: getRuleName(t, rule),
    pricing: createPricingForm(rule),
    zones: zones.filter(({ ruleId }) => ruleId === rule.id),
  };
}
