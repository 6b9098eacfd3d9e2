import * as fc from 'fast-check';

import { buildRule, convertMinutesToMs } from '@/test/builders';
import { PROPERTY_OPTIONS, ruleArbitrary } from '@/test/fee-oracle';

import { calculateFee } from './fee';
import { listBreakdownLines } from './fee-breakdown';
import { convertToFen } from './money';

test('a capped session lists its free period, its steps and the reduction', () => {
  expect(listBreakdownLines(buildRule({ capYuan: 12 }), convertMinutesToMs(108))).toMatchObject([
    { kind: 'free', minutes: 30 },
    { kind: 'steps', stepCount: 3, stepPrice: 5, amountYuan: 15 },
    { kind: 'cap', amountYuan: -3 },
  ]);
});

test('an exceeded free period that is not deducted is not listed', () => {
  const lines = listBreakdownLines(
    buildRule({ isFreePeriodDeducted: false }),
    convertMinutesToMs(40),
  );
  expect(lines.map(({ kind }) => kind)).toEqual(['steps']);
});

test('complete days of equal cost share one line', () => {
  const rule = buildRule({ capYuan: 60, capPeriod: 'daily' });
  expect(listBreakdownLines(rule, convertMinutesToMs(3 * 1440 + 10))).toMatchObject([
    { kind: 'days', firstDay: 1, lastDay: 3, amountYuan: 180 },
    { kind: 'steps', day: 4, amountYuan: 5 },
  ]);
});

test('the lines sum to the fee for any rule', () => {
  fc.assert(
    fc.property(
      ruleArbitrary,
      fc.integer({ min: 0, max: 6000 }).map(convertMinutesToMs),
      (rule, elapsedMs) => {
        const amountsFen = listBreakdownLines(rule, elapsedMs).map((line) =>
          convertToFen(line.amountYuan),
        );
        expect(amountsFen.reduce((sum, fen) => sum + fen, 0)).toBe(
          convertToFen(calculateFee(rule, elapsedMs)),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});
