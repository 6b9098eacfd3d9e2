import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/lib/domain/time';
import { NOW_MS } from '@/test/builders';

import { formatDuration, formatRelativeTime } from './format-time';
import { createI18n } from './i18n';

const { t } = createI18n('en');

test.each([
  [15 * MINUTE_MS + SECOND_MS, '16 min'],
  [65 * MINUTE_MS, '1 h 05 min'],
  [28 * HOUR_MS, '28 h'],
  [3 * DAY_MS, '3 d'],
  [3 * DAY_MS + MINUTE_MS, '3 d 1 min'],
])('a duration of %d ms is %s', (durationMs, expectedText) => {
  expect(formatDuration(t, durationMs)).toBe(expectedText.replaceAll(' ', '\u00A0'));
});

test.each([
  [0, '14:22'],
  [1, '14:22 tomorrow'],
  [-1, '14:22 yesterday'],
  [-2, '8 Jan, 14:22'],
  [-10, '31 Dec 2026, 14:22'],
])('a time %d days from now is %s', (dayOffset, expectedText) => {
  expect(formatRelativeTime(t, NOW_MS + dayOffset * DAY_MS, NOW_MS)).toBe(expectedText);
});
