import type { TFunction } from 'i18next';

import { hasDailyCap } from '@/lib/domain/billing-period';
import { DEFAULT_RULE_NAME } from '@/lib/domain/defaults';
import { isAlwaysFree } from '@/lib/domain/fee-status';
import { formatYuan } from '@/lib/domain/money';
import type { Pricing, Rule, Session } from '@/lib/domain/types';

import { formatMinutes } from './format-time';

export function getRuleName(t: TFunction, rule: Rule): string {
  return rule.isDefault && rule.name === DEFAULT_RULE_NAME ? t('common.defaultRule') : rule.name;
}

/** Returns the zone name, or the rule name when no zone matched. */
export function getLocationName(t: TFunction, session: Session): string {
  return session.zoneName || getRuleName(t, session.ruleSnapshot);
}

/** Returns the step price of the first and the last tier. They are equal in standard mode. */
export function getStepPrices(pricing: Pricing): { firstPrice: number; lastPrice: number } {
  const tiers = pricing.mode === 'tiered' ? pricing.tiers : [];
  return {
    firstPrice: (tiers[0] ?? pricing).stepPrice,
    lastPrice: (tiers.at(-1) ?? pricing).stepPrice,
  };
}

/** Formats a summary such as `30 min free · ¥5.00/h`. Only one of the free period and the cap fits. */
export function formatPriceSummary(t: TFunction, pricing: Pricing): string {
  if (isAlwaysFree(pricing)) return t('pricing.alwaysFree');

  const { freeMinutes, stepMinutes, capYuan } = pricing;
  const { firstPrice, lastPrice } = getStepPrices(pricing);
  const step = stepMinutes === 60 ? t('pricing.hourUnit') : formatMinutes(t, stepMinutes);
  const last = t('pricing.perStep', { price: formatYuan(lastPrice), step });
  const capKey = hasDailyCap(pricing) ? 'pricing.dailyCap' : 'pricing.cap';
  return [
    freeMinutes > 0 && t('pricing.freeFor', { duration: formatMinutes(t, freeMinutes) }),
    firstPrice === lastPrice
      ? last
      : t('pricing.firstThen', { first: formatYuan(firstPrice), last }),
    freeMinutes === 0 && capYuan !== null && t(capKey, { amount: formatYuan(capYuan) }),
  ]
    .filter(Boolean)
    .join(' · ');
}
