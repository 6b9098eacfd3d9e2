import { buildRule, buildTieredRule, convertMinutesToMs } from '@/test/builders';

import { calculateChargeProgress, getFeeStatus } from './fee-status';

test.each([
  [10, 'free'],
  [45, 'paid'],
  [61, 'capped'],
  [1441, 'paid'],
])('at %d minutes under a daily cap the phase is %s', (minutes, expectedPhase) => {
  const rule = buildRule({ capYuan: 10, capPeriod: 'daily' });
  expect(getFeeStatus(rule, convertMinutesToMs(minutes)).phase).toBe(expectedPhase);
});

test.each([
  ['the free period', buildRule(), 12, 0.4],
  ['a step', buildRule(), 45, 0.5],
  [
    'a step followed by a zero-price step',
    buildTieredRule([
      [60, 15],
      [120, 0],
      [null, 10],
    ]),
    90,
    0.75,
  ],
])('progress spans %s', (_, rule, minutes, expectedProgress) => {
  const elapsedMs = convertMinutesToMs(minutes);
  const { nextIncrease } = getFeeStatus(rule, elapsedMs);
  expect(calculateChargeProgress(rule, elapsedMs, nextIncrease)).toBe(expectedProgress);
});
