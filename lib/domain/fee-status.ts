import { getBillingPeriod, getPeriodIndex, isCapReached } from './billing-period';
import { calculateFee, type FeeIncrease, listFeeIncreases } from './fee';
import { DAY_MS, MINUTE_MS } from './time';
import type { Pricing } from './types';

export type FeePhase = 'free' | 'paid' | 'capped';

export interface FeeStatus {
  phase: FeePhase;
  feeYuan: number;
  /** Null when the fee never rises again. */
  nextIncrease: FeeIncrease | null;
}

function getFeePhase(rule: Pricing, elapsedMs: number, feeYuan: number): FeePhase {
  if (feeYuan === 0) return 'free';
  const periodIndex = getPeriodIndex(rule, elapsedMs);
  const period = getBillingPeriod(rule, periodIndex);
  return isCapReached(period, elapsedMs - periodIndex * DAY_MS) ? 'capped' : 'paid';
}

export function getFeeStatus(rule: Pricing, elapsedMs: number): FeeStatus {
  const feeYuan = calculateFee(rule, elapsedMs);
  return {
    phase: getFeePhase(rule, elapsedMs, feeYuan),
    feeYuan,
    nextIncrease: listFeeIncreases(rule, elapsedMs, 1)[0] ?? null,
  };
}

/** Returns the elapsed time of the last increase before `elapsedMs`, or 0 if there is none. */
function findPreviousIncreaseMs(rule: Pricing, elapsedMs: number): number {
  // The fee is monotonic and increases on whole minutes, so a binary search over minutes is exact.
  const feeYuan = calculateFee(rule, elapsedMs);
  let lowMinute = 0;
  let highMinute = Math.floor(elapsedMs / MINUTE_MS);
  while (lowMinute < highMinute) {
    const middleMinute = Math.ceil((lowMinute + highMinute) / 2);
    if (calculateFee(rule, middleMinute * MINUTE_MS) < feeYuan) lowMinute = middleMinute;
    else highMinute = middleMinute - 1;
  }
  return lowMinute * MINUTE_MS;
}

/** Returns the fraction, 0 to 1, of the time between the previous increase and `nextIncrease`. */
export function calculateChargeProgress(
  rule: Pricing,
  elapsedMs: number,
  nextIncrease: FeeIncrease,
): number {
  const previousMs = findPreviousIncreaseMs(rule, elapsedMs);
  const intervalMs = nextIncrease.elapsedMs - previousMs;
  return intervalMs === 0 ? 1 : (elapsedMs - previousMs) / intervalMs;
}

export function isAlwaysFree(rule: Pricing): boolean {
  return listFeeIncreases(rule, 0, 1).length === 0;
}
