import * as fc from 'fast-check';

import { buildRule, buildTieredRule, convertMinutesToMs } from '@/test/builders';
import {
  calculateOracleFee,
  listOracleIncreaseMinutes,
  PROPERTY_OPTIONS,
  ruleArbitrary,
} from '@/test/fee-oracle';
import { tariffs } from '@/test/fixtures/tariffs.json';

import { calculateFee, listFeeIncreases } from './fee';
import { DAY_MS, MINUTE_MS, SECOND_MS } from './time';

const calculateFeeAt = (rule, minutes) => calculateFee(rule, convertMinutesToMs(minutes));

describe('calculateFee', () => {
  const rule = buildRule({ freeMinutes: 15, capYuan: 20 });

  test('the last instant of the free period is free', () => {
    expect(calculateFeeAt(rule, 15)).toBe(0);
  });

  test('one second after the free period costs a full step', () => {
    expect(calculateFee(rule, 15 * MINUTE_MS + SECOND_MS)).toBe(5);
  });

  test('a negative elapsed time costs nothing', () => {
    expect(calculateFeeAt(buildRule({ freeMinutes: 0 }), -90)).toBe(0);
  });

  test.each([
    [true, 5],
    [false, 10],
  ])('40 minutes with isFreePeriodDeducted %s cost ¥%d', (isFreePeriodDeducted, expectedFee) => {
    expect(calculateFeeAt({ ...rule, isFreePeriodDeducted }, 40)).toBe(expectedFee);
  });

  test('tier bounds count from the session start', () => {
    expect(
      calculateFeeAt(
        buildTieredRule(
          [
            [120, 3],
            [null, 6],
          ],
          { freeMinutes: 60 },
        ),
        121,
      ),
    ).toBe(9);
  });

  test('the second day under a daily cap has no free period', () => {
    const dailyRule = { ...rule, stepMinutes: 60, stepPrice: 2, capYuan: 100, capPeriod: 'daily' };
    expect(calculateFeeAt(dailyRule, 1441)).toBe(50);
  });

  test('sums without floating-point error', () => {
    expect(calculateFeeAt(buildRule({ freeMinutes: 0, stepPrice: 0.1 }), 90)).toBe(0.3);
  });

  test.each(tariffs)('gives every listed fee of $name', (tariff) => {
    const expectedFees = [...tariff.publishedFees, ...tariff.derivedFees];
    const fees = expectedFees.map(([minutes]) => [
      minutes,
      calculateFeeAt(buildRule(tariff.rule), minutes),
    ]);
    expect(fees).toEqual(expectedFees);
  });

  test('equals the step-by-step oracle for any rule', () => {
    fc.assert(
      fc.property(ruleArbitrary, fc.integer({ min: 0, max: 10_000 }), (anyRule, halfMinutes) => {
        expect(calculateFeeAt(anyRule, halfMinutes / 2)).toBe(
          calculateOracleFee(anyRule, halfMinutes / 2),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('listFeeIncreases', () => {
  test.each(['session', 'daily'])('terminates for a ¥0 rule with a %s cap', (capPeriod) => {
    expect(listFeeIncreases(buildRule({ stepPrice: 0, capYuan: 10, capPeriod }), 0, 5)).toEqual([]);
  });

  test('marks the increase that reaches the cap', () => {
    expect(listFeeIncreases(buildRule({ capYuan: 8 }), 0, 5)).toEqual([
      { elapsedMs: 30 * MINUTE_MS, feeYuan: 5, isCapReached: false },
      { elapsedMs: 60 * MINUTE_MS, feeYuan: 8, isCapReached: true },
    ]);
  });

  test('finds the next increase after ten years', () => {
    const [increase] = listFeeIncreases(buildRule(), 3650 * DAY_MS + 1, 1);
    expect(increase.elapsedMs).toBe(3650 * DAY_MS + 30 * MINUTE_MS);
  });

  test('lists exactly the increases of the oracle for any rule', () => {
    fc.assert(
      fc.property(ruleArbitrary, fc.integer({ min: 0, max: 3000 }), (rule, fromMinute) => {
        const toMinute = fromMinute + 1500;
        const increases = listFeeIncreases(rule, fromMinute * MINUTE_MS, 400)
          .map(({ elapsedMs, feeYuan }) => [elapsedMs / MINUTE_MS, feeYuan])
          .filter(([minute]) => minute <= toMinute);
        const expectedMinutes = listOracleIncreaseMinutes(rule, fromMinute, toMinute);
        expect(increases).toEqual(
          expectedMinutes.map((minute) => [minute, calculateOracleFee(rule, minute + 1)]),
        );
      }),
      { ...PROPERTY_OPTIONS, numRuns: 150 },
    );
  });
});
