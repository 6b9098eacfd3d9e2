import * as fc from 'fast-check';

import { STEP_MINUTES_OPTIONS } from '@/lib/domain/types';

import { buildRule } from './builders';

// Reading a global is slow in Jest's sandbox, and the oracle runs millions of steps.
const { min, round } = Math;

export const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 300 };

const priceArbitrary = fc.oneof(
  fc.constant(0),
  fc.integer({ min: 1, max: 2000 }).map((fen) => fen / 100),
);

const tiersArbitrary = fc
  .tuple(
    fc.uniqueArray(fc.integer({ min: 1, max: 1600 }), { maxLength: 4 }),
    fc.array(priceArbitrary, { minLength: 5, maxLength: 5 }),
  )
  .map(([bounds, prices]) =>
    [...bounds.sort((a, b) => a - b), null].map((upToMinutes, index) => ({
      upToMinutes,
      stepPrice: prices[index],
    })),
  );

export const ruleArbitrary = fc
  .record({
    freeMinutes: fc.oneof(fc.constantFrom(0, 15, 1440), fc.integer({ min: 0, max: 200 })),
    isFreePeriodDeducted: fc.boolean(),
    mode: fc.constantFrom('standard', 'tiered'),
    stepMinutes: fc.constantFrom(...STEP_MINUTES_OPTIONS),
    stepPrice: priceArbitrary,
    tiers: tiersArbitrary,
    capYuan: fc.option(
      fc.integer({ min: 1, max: 30_000 }).map((fen) => fen / 100),
      { freq: 3 },
    ),
    capPeriod: fc.constantFrom('session', 'daily'),
  })
  .map((pricing) => buildRule(pricing));

function sumStepsFen(rule, minutes, freeMinutes) {
  if (minutes <= freeMinutes) return 0;
  let totalFen = 0;
  for (
    let start = rule.isFreePeriodDeducted ? freeMinutes : 0;
    start < minutes;
    start += rule.stepMinutes
  ) {
    const tier = rule.tiers.find(({ upToMinutes }) => upToMinutes === null || start < upToMinutes);
    totalFen += round((rule.mode === 'tiered' ? tier : rule).stepPrice * 100);
  }
  return min(totalFen, round((rule.capYuan ?? Infinity) * 100));
}

/** The fee by walking through every step of every day. It shares no code with the app. */
export function calculateOracleFee(rule, minutes) {
  if (rule.capYuan === null || rule.capPeriod === 'session') {
    return sumStepsFen(rule, minutes, rule.freeMinutes) / 100;
  }
  let totalFen = 0;
  for (let dayStart = 0; dayStart < minutes; dayStart += 1440) {
    totalFen += sumStepsFen(rule, min(1440, minutes - dayStart), dayStart ? 0 : rule.freeMinutes);
  }
  return totalFen / 100;
}

/** Lists the whole minutes in [fromMinute, toMinute] after which the oracle's fee is higher. */
export function listOracleIncreaseMinutes(rule, fromMinute, toMinute) {
  const minutes = [];
  for (let minute = fromMinute; minute <= toMinute; minute += 1) {
    // Steps count from the start of a day or from the end of the free period.
    const isBoundary = [0, rule.freeMinutes].some(
      (origin) => (minute - origin) % rule.stepMinutes === 0,
    );
    if (isBoundary && calculateOracleFee(rule, minute + 1) > calculateOracleFee(rule, minute)) {
      minutes.push(minute);
    }
  }
  return minutes;
}
