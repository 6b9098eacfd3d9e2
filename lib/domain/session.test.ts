import { buildEndedSession, buildSession, NOW_MS } from '@/test/builders';

import { createEndedSession, getEndRange, getMaxOffsetMinutes, getStartRange } from './session';
import { MINUTE_MS } from './time';

test.each([
  ['no history', [], 120],
  ['a session that ended 12 minutes ago', [buildEndedSession({ minutesAgo: 62 })], 12],
  ['a session that ends in the future', [buildEndedSession({ minutesAgo: 0 })], 0],
])('the largest offset follows from %s', (_, sessions, expectedMinutes) => {
  expect(getMaxOffsetMinutes(sessions, NOW_MS)).toBe(expectedMinutes);
});

test('the backdating limit is anchored to the start request', () => {
  expect(getStartRange([], NOW_MS - 300 * MINUTE_MS, NOW_MS)).toEqual({
    minMs: NOW_MS - 420 * MINUTE_MS,
    maxMs: NOW_MS,
  });
});

test('an end time may not pass the start of the next session', () => {
  const sessions = [buildEndedSession(), buildSession({ minutesAgo: 100 })];
  expect(getEndRange(sessions, sessions[0], NOW_MS).maxMs).toBe(NOW_MS - 100 * MINUTE_MS);
});

test('a session ends at its start when the clock has moved back', () => {
  const session = buildSession();
  expect(createEndedSession(session, NOW_MS - MINUTE_MS).endAt).toBe(session.startAt);
});
