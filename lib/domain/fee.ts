import {
  type BillingPeriod,
  calculateFullDayFen,
  calculatePeriodFen,
  getBillingPeriod,
  getPeriodIndex,
  hasDailyCap,
  isCapReached,
} from './billing-period';
import { convertToYuan } from './money';
import { DAY_MS } from './time';
import type { Pricing } from './types';

/** An instant after which the fee is higher. */
export interface FeeIncrease {
  elapsedMs: number;
  /** The total fee immediately after the increase. */
  feeYuan: number;
  isCapReached: boolean;
}

/** Returns the fee of the `periodCount` complete days that precede a period. */
function calculateCompletedDaysFen(pricing: Pricing, periodCount: number): number {
  if (periodCount === 0) return 0;
  return calculateFullDayFen(pricing, 0) + (periodCount - 1) * calculateFullDayFen(pricing, 1);
}

/** Returns the fee in yuan. A negative `elapsedMs` costs nothing. */
export function calculateFee(rule: Pricing, elapsedMs: number): number {
  const periodIndex = getPeriodIndex(rule, elapsedMs);
  const period = getBillingPeriod(rule, periodIndex);
  const periodFen = calculatePeriodFen(period, elapsedMs - periodIndex * DAY_MS);
  return convertToYuan(calculateCompletedDaysFen(rule, periodIndex) + periodFen);
}

/** Returns the offset of the period's first increase at or after `fromOffsetMs`, or null. */
function findIncreaseOffset(period: BillingPeriod, fromOffsetMs: number): number | null {
  const offsetMs = Math.max(fromOffsetMs, period.freeMs);
  if (offsetMs >= period.lengthMs || isCapReached(period, offsetMs)) return null;
  // A free period that is not deducted can end between two step boundaries.
  if (offsetMs === period.freeMs && calculatePeriodFen(period, offsetMs + 1) > 0) return offsetMs;

  const nextStepIndex = Math.ceil((offsetMs - period.originMs) / period.stepMs);
  for (const range of period.stepRanges) {
    const stepIndex = Math.max(nextStepIndex, range.startIndex);
    if (range.priceFen > 0 && stepIndex < range.endIndex) {
      return period.originMs + stepIndex * period.stepMs;
    }
  }
  return null;
}

/**
 * Lists up to `maxCount` increases at or after `fromElapsedMs`, in order. The ticket, the reminders
 * and the widget timeline all use this list. Its cost is independent of `fromElapsedMs`.
 */
export function listFeeIncreases(
  rule: Pricing,
  fromElapsedMs: number,
  maxCount: number,
): FeeIncrease[] {
  const increases: FeeIncrease[] = [];
  const firstPeriodIndex = getPeriodIndex(rule, fromElapsedMs);

  for (let periodIndex = firstPeriodIndex; increases.length < maxCount; periodIndex += 1) {
    const period = getBillingPeriod(rule, periodIndex);
    const periodStartMs = periodIndex * DAY_MS;
    const completedFen = calculateCompletedDaysFen(rule, periodIndex);
    let offsetMs = findIncreaseOffset(period, fromElapsedMs - periodStartMs);
    // All later periods are equal, so a whole one without an increase ends the list.
    if (offsetMs === null && periodIndex > firstPeriodIndex) break;

    while (offsetMs !== null && increases.length < maxCount) {
      increases.push({
        elapsedMs: periodStartMs + offsetMs,
        feeYuan: convertToYuan(completedFen + calculatePeriodFen(period, offsetMs + 1)),
        isCapReached: isCapReached(period, offsetMs + 1),
      });
      offsetMs = findIncreaseOffset(period, offsetMs + 1);
    }
    if (!hasDailyCap(rule)) break;
  }
  return increases;
}
