import { convertToFen } from './money';
import { DAY_MS, MINUTE_MS } from './time';
import type { Pricing } from './types';

/** The consecutive steps that one tier prices. `endIndex` is exclusive and may be Infinity. */
export interface StepRange {
  startIndex: number;
  endIndex: number;
  priceFen: number;
}

/**
 * A span that is priced and capped as a unit: the whole session, or 24 hours under a daily cap.
 * Offsets count from the start of the period.
 */
export interface BillingPeriod {
  lengthMs: number;
  freeMs: number;
  /** The offset at which step 0 starts. */
  originMs: number;
  stepMs: number;
  capFen: number;
  /** One range per tier, in tier order. A tier in which no step starts has an empty range. */
  stepRanges: StepRange[];
}

export function hasDailyCap(pricing: Pricing): boolean {
  return pricing.capYuan !== null && pricing.capPeriod === 'daily';
}

/** Returns the index of the period that contains `elapsedMs`. The instant 24:00 belongs to day 0. */
export function getPeriodIndex(pricing: Pricing, elapsedMs: number): number {
  return hasDailyCap(pricing) ? Math.max(0, Math.ceil(elapsedMs / DAY_MS) - 1) : 0;
}

/** Only period 0 has the free period, so all later periods are equal. */
export function getBillingPeriod(pricing: Pricing, periodIndex: number): BillingPeriod {
  const lengthMs = hasDailyCap(pricing) ? DAY_MS : Infinity;
  const freeMs = periodIndex === 0 ? pricing.freeMinutes * MINUTE_MS : 0;
  const originMs = pricing.isFreePeriodDeducted ? freeMs : 0;
  const stepMs = pricing.stepMinutes * MINUTE_MS;
  const tiers =
    pricing.mode === 'tiered'
      ? pricing.tiers
      : [{ upToMinutes: null, stepPrice: pricing.stepPrice }];

  const stepRanges: StepRange[] = [];
  let startIndex = 0;
  for (const tier of tiers) {
    const boundMs = Math.min(lengthMs, (tier.upToMinutes ?? Infinity) * MINUTE_MS);
    const endIndex = Math.max(startIndex, Math.ceil((boundMs - originMs) / stepMs));
    stepRanges.push({ startIndex, endIndex, priceFen: convertToFen(tier.stepPrice) });
    startIndex = endIndex;
  }

  const capFen = pricing.capYuan === null ? Infinity : convertToFen(pricing.capYuan);
  return { lengthMs, freeMs, originMs, stepMs, capFen, stepRanges };
}

/** Returns how many steps of `range` are billed at `offsetMs`. */
export function countBilledSteps(
  period: BillingPeriod,
  range: StepRange,
  offsetMs: number,
): number {
  if (offsetMs <= period.freeMs) return 0;
  const startedCount = Math.ceil((offsetMs - period.originMs) / period.stepMs);
  return Math.max(0, Math.min(startedCount, range.endIndex) - range.startIndex);
}

export function calculateUncappedFen(period: BillingPeriod, offsetMs: number): number {
  let totalFen = 0;
  for (const range of period.stepRanges) {
    totalFen += countBilledSteps(period, range, offsetMs) * range.priceFen;
  }
  return totalFen;
}

export function calculatePeriodFen(period: BillingPeriod, offsetMs: number): number {
  return Math.min(calculateUncappedFen(period, offsetMs), period.capFen);
}

export function isCapReached(period: BillingPeriod, offsetMs: number): boolean {
  return calculateUncappedFen(period, offsetMs) >= period.capFen;
}

/** Returns the fee of all 24 hours of a period under a daily cap. */
export function calculateFullDayFen(pricing: Pricing, periodIndex: number): number {
  return calculatePeriodFen(getBillingPeriod(pricing, periodIndex), DAY_MS);
}
