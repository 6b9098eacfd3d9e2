import { buildEndedSession, NOW_MS } from '@/test/builders';

import { groupSessionsByDay, summarizeRecentMonths } from './history';
import { MINUTE_MS } from './time';

const buildSessionAt = (startAt) =>
  buildEndedSession({ minutesAgo: (NOW_MS - Date.parse(startAt)) / MINUTE_MS });

test('sessions are grouped by the Beijing date of their start, newest first', () => {
  const sessions = ['2027-01-08T15:50Z', '2027-01-08T16:55Z', '2027-01-09T10:00Z'].map(
    buildSessionAt,
  );
  expect(groupSessionsByDay(sessions)).toMatchObject([
    { totalYuan: 10, sessions: [sessions[2], sessions[1]] },
    { totalYuan: 5, sessions: [sessions[0]] },
  ]);
});

test('six months are summarized, oldest first', () => {
  const sessions = [
    '2026-07-31T15:00Z',
    '2026-07-31T16:00Z',
    '2026-12-31T16:00Z',
    '2027-01-05T00:00Z',
  ].map(buildSessionAt);
  const months = summarizeRecentMonths(groupSessionsByDay(sessions), NOW_MS);
  expect(months.map((month) => month.totalYuan)).toEqual([5, 0, 0, 0, 0, 10]);
});
