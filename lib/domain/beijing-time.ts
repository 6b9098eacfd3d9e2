import { DAY_MS, formatTwoDigits, HOUR_MS } from './time';

// China has no daylight saving time, so a fixed offset replaces `Intl`, which differs by engine.
const BEIJING_OFFSET_MS = 8 * HOUR_MS;

export interface BeijingDate {
  year: number;
  /** 0 is January. */
  monthIndex: 0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9 | 10 | 11;
  day: number;
  /** 0 is Sunday. */
  weekdayIndex: 0 | 1 | 2 | 3 | 4 | 5 | 6;
  hour: number;
  minute: number;
}

export function getBeijingDate(epochMs: number): BeijingDate {
  const date = new Date(epochMs + BEIJING_OFFSET_MS);
  return {
    year: date.getUTCFullYear(),
    monthIndex: date.getUTCMonth() as BeijingDate['monthIndex'],
    day: date.getUTCDate(),
    weekdayIndex: date.getUTCDay() as BeijingDate['weekdayIndex'],
    hour: date.getUTCHours(),
    minute: date.getUTCMinutes(),
  };
}

/** Formats an instant as `HH:mm` in Beijing time. */
export function formatBeijingTime(epochMs: number): string {
  const { hour, minute } = getBeijingDate(epochMs);
  return `${formatTwoDigits(hour)}:${formatTwoDigits(minute)}`;
}

export function getBeijingDayStartMs(epochMs: number): number {
  return Math.floor((epochMs + BEIJING_OFFSET_MS) / DAY_MS) * DAY_MS - BEIJING_OFFSET_MS;
}

/** Returns the start of the Beijing month that is `monthOffset` months after that of `epochMs`. */
export function getBeijingMonthStartMs(epochMs: number, monthOffset: number): number {
  const { year, monthIndex } = getBeijingDate(epochMs);
  return Date.UTC(year, monthIndex + monthOffset) - BEIJING_OFFSET_MS;
}

/** Returns the number of Beijing midnights from `fromMs` to `toMs`; negative when `toMs` is earlier. */
export function getBeijingDayOffset(fromMs: number, toMs: number): number {
  return (getBeijingDayStartMs(toMs) - getBeijingDayStartMs(fromMs)) / DAY_MS;
}
