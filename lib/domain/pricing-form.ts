import { getBillingPeriod, hasDailyCap } from './billing-period';
import { type AmountErrorCode, validateYuan } from './money';
import { createFailure, createSuccess } from './result';
import { parseMinutes } from './text';
import { MINUTES_PER_DAY } from './time';
import type { Pricing, Result, Tier } from './types';

export const MAX_TIER_COUNT = 5;
export const MAX_FREE_MINUTES = MINUTES_PER_DAY;
const MAX_TIER_BOUND_MINUTES = 99_999;

export interface TierForm {
  /** Ignored for the last tier, which is open. */
  upToMinutes: string;
  stepPrice: string;
}

/** `Pricing` as the user types it. */
export interface PricingForm extends Pick<
  Pricing,
  'isFreePeriodDeducted' | 'mode' | 'stepMinutes' | 'capPeriod'
> {
  freeMinutes: string;
  stepPrice: string;
  tiers: TierForm[];
  capYuan: string;
}

export type PricingField =
  'freeMinutes' | 'stepPrice' | 'capYuan' | `tiers.${number}.${keyof TierForm}`;

export type PricingErrorCode =
  | AmountErrorCode
  | 'freeMinutesInvalid'
  | 'capZero'
  | 'tierBoundInvalid'
  | 'tierBoundNotAscending'
  | 'tierWithoutStep'
  | 'tierAfterDailyReset';

export type PricingErrors = Partial<Record<PricingField, PricingErrorCode>>;

export const EMPTY_TIER_FORM: TierForm = { upToMinutes: '', stepPrice: '' };

export const EMPTY_PRICING_FORM: PricingForm = {
  freeMinutes: '',
  isFreePeriodDeducted: true,
  mode: 'standard',
  stepMinutes: 60,
  stepPrice: '',
  tiers: [EMPTY_TIER_FORM, EMPTY_TIER_FORM],
  capYuan: '',
  capPeriod: 'session',
};

export function createPricingForm(pricing: Pricing): PricingForm {
  const tiers = pricing.tiers.map((tier) => ({
    upToMinutes: tier.upToMinutes?.toString() ?? '',
    stepPrice: tier.stepPrice.toFixed(2),
  }));
  return {
    freeMinutes: pricing.freeMinutes.toString(),
    isFreePeriodDeducted: pricing.isFreePeriodDeducted,
    mode: pricing.mode,
    stepMinutes: pricing.stepMinutes,
    stepPrice: pricing.mode === 'standard' ? pricing.stepPrice.toFixed(2) : '',
    tiers: pricing.mode === 'tiered' ? tiers : EMPTY_PRICING_FORM.tiers,
    capYuan: pricing.capYuan?.toFixed(2) ?? '',
    capPeriod: pricing.capPeriod,
  };
}

function validateFreeMinutes(text: string): Result<number, PricingErrorCode> {
  const minutes = text.trim() === '' ? 0 : parseMinutes(text);
  return minutes === null || minutes > MAX_FREE_MINUTES
    ? createFailure('freeMinutesInvalid')
    : createSuccess(minutes);
}

function validateCap(text: string): Result<number | null, PricingErrorCode> {
  if (text.trim() === '') return createSuccess(null);
  const result = validateYuan(text);
  return result.isSuccess && result.value === 0 ? createFailure('capZero') : result;
}

function validateTierBound(text: string, previousText: string): Result<number, PricingErrorCode> {
  const minutes = parseMinutes(text);
  if (minutes === null || minutes === 0 || minutes > MAX_TIER_BOUND_MINUTES) {
    return createFailure('tierBoundInvalid');
  }
  return minutes <= (parseMinutes(previousText) ?? 0)
    ? createFailure('tierBoundNotAscending')
    : createSuccess(minutes);
}

/** Reports each tier that prices no step, on the bound that the user has to change. */
function findUnusedTiers(pricing: Pricing): PricingErrors {
  const periodIndexes = hasDailyCap(pricing) ? [0, 1] : [0];
  const periods = periodIndexes.map((periodIndex) => getBillingPeriod(pricing, periodIndex));
  const errors: PricingErrors = {};
  pricing.tiers.forEach((tier, index) => {
    const isUsed = periods.some(({ stepRanges }) => {
      const range = stepRanges[index];
      return range !== undefined && range.endIndex > range.startIndex;
    });
    if (isUsed) return;
    // The open tier is unused only when the previous bound leaves it no step before the reset.
    if (tier.upToMinutes === null) errors[`tiers.${index - 1}.upToMinutes`] = 'tierAfterDailyReset';
    else errors[`tiers.${index}.upToMinutes`] = 'tierWithoutStep';
  });
  return errors;
}

/** Validates the fields of the selected mode. `pricing` is null when any of them has an error. */
export function validatePricingForm(form: PricingForm): {
  pricing: Pricing | null;
  errors: PricingErrors;
} {
  const errors: PricingErrors = {};
  /** Returns the value, or records the error and returns a placeholder that is never used. */
  function readField<Value>(
    field: PricingField,
    result: Result<Value, PricingErrorCode>,
  ): Value | 0 {
    if (result.isSuccess) return result.value;
    errors[field] = result.code;
    return 0;
  }
  function readTier(tier: TierForm, index: number): Tier {
    const isLast = index === form.tiers.length - 1;
    const bound = validateTierBound(tier.upToMinutes, form.tiers[index - 1]?.upToMinutes ?? '');
    return {
      upToMinutes: isLast ? null : readField(`tiers.${index}.upToMinutes`, bound),
      stepPrice: readField(`tiers.${index}.stepPrice`, validateYuan(tier.stepPrice)),
    };
  }

  const isTiered = form.mode === 'tiered';
  const pricing: Pricing = {
    ...form,
    freeMinutes: readField('freeMinutes', validateFreeMinutes(form.freeMinutes)),
    stepPrice: isTiered ? 0 : readField('stepPrice', validateYuan(form.stepPrice)),
    tiers: isTiered ? form.tiers.map(readTier) : [],
    capYuan: readField('capYuan', validateCap(form.capYuan)),
  };
  if (Object.keys(errors).length > 0) return { pricing: null, errors };

  const tierErrors = findUnusedTiers(pricing);
  return { pricing: Object.keys(tierErrors).length > 0 ? null : pricing, errors: tierErrors };
}
