import { formatBeijingTime } from './beijing-time';
import { getTimeWheels } from './time-picker';

const RANGE = {
  minMs: Date.parse('2027-01-09T22:57:30+08:00'),
  maxMs: Date.parse('2027-01-10T01:02:00+08:00'),
};

test('the hour wheel offers only the hours of the selected day that are in range', () => {
  expect(getTimeWheels(RANGE, RANGE.maxMs).hour.startsMs.map(formatBeijingTime)).toEqual([
    '00:00',
    '01:00',
  ]);
});

test('the minute wheel includes the minute in which the range begins', () => {
  expect(getTimeWheels(RANGE, RANGE.minMs).minute.startsMs.map(formatBeijingTime)).toEqual([
    '22:57',
    '22:58',
    '22:59',
  ]);
});
