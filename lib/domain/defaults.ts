import { formatIso } from './time';
import type { Pricing, Rule, Settings } from './types';

const DEFAULT_RULE_ID = '00000000-0000-4000-8000-000000000000';

/** The stored name of the default rule until the user renames it. Screens translate it. */
export const DEFAULT_RULE_NAME = 'Default rule';

export const DEFAULT_PRICING: Pricing = {
  freeMinutes: 15,
  isFreePeriodDeducted: true,
  mode: 'standard',
  stepMinutes: 30,
  stepPrice: 5,
  tiers: [],
  capYuan: null,
  capPeriod: 'session',
};

export const DEFAULT_SETTINGS: Settings = {
  freeReminder: true,
  chargeReminder: true,
  leadMinutes: 10,
  whitelist: [],
  liveActivity: true,
};

export function createDefaultRule(nowMs: number): Rule {
  return {
    ...DEFAULT_PRICING,
    id: DEFAULT_RULE_ID,
    name: DEFAULT_RULE_NAME,
    isDefault: true,
    sortIndex: 0,
    createdAt: formatIso(nowMs),
    updatedAt: null,
  };
}
