import * as fc from 'fast-check';

import {
  buildEndedSession,
  buildRule,
  buildSession,
  buildSettings,
  buildTieredRule,
  NOW_MS,
} from '@/test/builders';
import { listOracleIncreaseMinutes, PROPERTY_OPTIONS, ruleArbitrary } from '@/test/fee-oracle';

import { planReminders } from './reminders';
import { MINUTE_MS } from './time';
import { LEAD_MINUTES_OPTIONS } from './types';

function planForRule(rule, settings = {}, minutesAgo = 0) {
  return planReminders(buildSession({ rule, minutesAgo }), buildSettings(settings), NOW_MS);
}

const getMinutesUntil = ({ fireAt }) => (Date.parse(fireAt) - NOW_MS) / MINUTE_MS;
const summarizePlan = (plan) => plan.map((reminder) => [reminder.kind, getMinutesUntil(reminder)]);

test('the end of the free period has a free_end reminder and no charge reminder', () => {
  expect(summarizePlan(planForRule(buildRule()).slice(0, 2))).toEqual([
    ['free_end', 20],
    ['charge', 50],
  ]);
});

test('with the free-period toggle off, the end of the free period has no reminder', () => {
  expect(summarizePlan(planForRule(buildRule(), { freeReminder: false }))[0]).toEqual([
    'charge',
    50,
  ]);
});

test('with the charge toggle off, only free_end is planned', () => {
  expect(summarizePlan(planForRule(buildRule(), { chargeReminder: false }))).toEqual([
    ['free_end', 20],
  ]);
});

test('a start backdated 120 minutes plans nothing in the past', () => {
  expect(summarizePlan(planForRule(buildRule(), {}, 120))[0]).toEqual(['charge', 20]);
});

test('a free period shorter than the lead has no free_end', () => {
  expect(summarizePlan(planForRule(buildRule({ freeMinutes: 5 })))[0]).toEqual(['charge', 25]);
});

test('a free period followed by a zero-price step has no free_end', () => {
  const rule = buildTieredRule(
    [
      [90, 0],
      [null, 5],
    ],
    { freeMinutes: 30 },
  );
  expect(summarizePlan(planForRule(rule))[0]).toEqual(['charge', 80]);
});

test('a 15-minute lead with 5-minute steps names the increase 15 minutes ahead', () => {
  const plan = planForRule(buildRule({ freeMinutes: 0, stepMinutes: 5, stepPrice: 1 }), {
    leadMinutes: 15,
  });
  expect(plan.slice(0, 2)).toMatchObject([
    { increaseAtMs: NOW_MS + 20 * MINUTE_MS, feeYuan: 5 },
    { increaseAtMs: NOW_MS + 25 * MINUTE_MS, feeYuan: 6 },
  ]);
});

test('nothing is planned after the step that reaches the cap', () => {
  expect(planForRule(buildRule({ capYuan: 15 })).map(getMinutesUntil)).toEqual([20, 50, 80]);
});

test('zero-price steps have no reminder', () => {
  const rule = buildTieredRule([
    [60, 15],
    [180, 0],
    [null, 10],
  ]);
  expect(getMinutesUntil(planForRule(rule)[0])).toBe(170);
});

test('reminders resume on day two under a daily cap', () => {
  const plan = planForRule(buildRule({ capYuan: 10, capPeriod: 'daily' }));
  expect(plan.slice(0, 4).map(getMinutesUntil)).toEqual([20, 50, 1430, 1460]);
});

test('only the 24th charge reminder reports further increases', () => {
  const flags = planForRule(buildRule()).map((reminder) => reminder.hasUnplannedIncreases);
  expect(flags).toEqual([...Array(24).fill(false), true]);
});

test('a 24th charge reminder that is the last increase reports none', () => {
  expect(planForRule(buildRule({ capYuan: 125 }))[24].hasUnplannedIncreases).toBe(false);
});

test.each([
  ['a muted session', buildSession({ isMuted: true })],
  ['an ended session', buildEndedSession()],
])('%s has no reminders', (_, session) => {
  expect(planReminders(session, buildSettings(), NOW_MS)).toEqual([]);
});

test('for any rule, the reminders precede all increases in the planned range by the lead', () => {
  const leadArbitrary = fc.constantFrom(...LEAD_MINUTES_OPTIONS);
  fc.assert(
    fc.property(
      ruleArbitrary,
      leadArbitrary,
      fc.integer({ min: 0, max: 2000 }),
      (rule, leadMinutes, elapsed) => {
        const plan = planForRule(rule, { leadMinutes }, elapsed);
        const minutes = plan.map((reminder) => elapsed + getMinutesUntil(reminder) + leadMinutes);
        const isTruncated = plan.at(-1)?.hasUnplannedIncreases;
        const lastMinute = isTruncated ? minutes.at(-1) : (minutes.at(-1) ?? elapsed) + 2900;
        expect(minutes).toEqual(
          listOracleIncreaseMinutes(rule, elapsed + leadMinutes + 1, lastMinute),
        );
      },
    ),
    { ...PROPERTY_OPTIONS, numRuns: 100 },
  );
});
