import { formatBeijingTime, getBeijingMonthStartMs } from './beijing-time';

test('a device set to Los Angeles shows 2026-03-01T16:05Z as 00:05', () => {
  const date = new Date('2026-03-01T16:05Z');
  expect({ deviceHour: date.getHours(), shown: formatBeijingTime(date.getTime()) }).toEqual({
    deviceHour: 8,
    shown: '00:05',
  });
});

test('a month offset crosses the year boundary', () => {
  expect(getBeijingMonthStartMs(Date.parse('2026-12-31T16:30Z'), -1)).toBe(
    Date.parse('2026-11-30T16:00Z'),
  );
});
