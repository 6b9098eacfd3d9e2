import {
  calculateFullDayFen,
  calculateUncappedFen,
  countBilledSteps,
  getBillingPeriod,
  getPeriodIndex,
} from './billing-period';
import { convertToYuan } from './money';
import { DAY_MS } from './time';
import type { Pricing } from './types';

/** The `amountYuan` values of a breakdown sum to the fee. */
export type BreakdownLine = { amountYuan: number } & (
  | { kind: 'free'; minutes: number }
  | { kind: 'days'; firstDay: number; lastDay: number }
  | { kind: 'steps'; day: number | null; stepCount: number; stepMinutes: number; stepPrice: number }
  | { kind: 'cap'; capYuan: number }
);

/** Summarizes the complete days under a daily cap, merging day 1 with the rest when they cost the same. */
function listDayLines(rule: Pricing, dayCount: number): BreakdownLine[] {
  const firstDayFen = calculateFullDayFen(rule, 0);
  const laterDayFen = calculateFullDayFen(rule, 1);
  const createLine = (firstDay: number, lastDay: number, dayFen: number): BreakdownLine => ({
    kind: 'days',
    firstDay,
    lastDay,
    amountYuan: convertToYuan((lastDay - firstDay + 1) * dayFen),
  });
  return dayCount === 1 || firstDayFen === laterDayFen
    ? [createLine(1, dayCount, firstDayFen)]
    : [createLine(1, 1, firstDayFen), createLine(2, dayCount, laterDayFen)];
}

function listPeriodLines(rule: Pricing, periodIndex: number, offsetMs: number): BreakdownLine[] {
  const period = getBillingPeriod(rule, periodIndex);
  const lines: BreakdownLine[] = [];
  if (period.freeMs > 0 && (rule.isFreePeriodDeducted || offsetMs <= period.freeMs)) {
    lines.push({ kind: 'free', minutes: rule.freeMinutes, amountYuan: 0 });
  }
  for (const range of period.stepRanges) {
    const stepCount = countBilledSteps(period, range, offsetMs);
    if (stepCount === 0) continue;
    lines.push({
      kind: 'steps',
      day: periodIndex > 0 ? periodIndex + 1 : null,
      stepCount,
      stepMinutes: rule.stepMinutes,
      stepPrice: convertToYuan(range.priceFen),
      amountYuan: convertToYuan(stepCount * range.priceFen),
    });
  }
  const excessFen = calculateUncappedFen(period, offsetMs) - period.capFen;
  if (excessFen > 0) {
    const capYuan = convertToYuan(period.capFen);
    lines.push({ kind: 'cap', capYuan, amountYuan: -convertToYuan(excessFen) });
  }
  return lines;
}

export function listBreakdownLines(rule: Pricing, elapsedMs: number): BreakdownLine[] {
  const periodIndex = getPeriodIndex(rule, elapsedMs);
  return [
    ...(periodIndex > 0 ? listDayLines(rule, periodIndex) : []),
    ...listPeriodLines(rule, periodIndex, elapsedMs - periodIndex * DAY_MS),
  ];
}
