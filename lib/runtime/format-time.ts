import type { TFunction } from 'i18next';

import { formatBeijingTime, getBeijingDate, getBeijingDayOffset } from '@/lib/domain/beijing-time';
import { formatTwoDigits, MINUTE_MS, MINUTES_PER_DAY } from '@/lib/domain/time';

/** A shorter duration is shown in hours. */
const MIN_DAY_COUNT = 2;

/** Formats whole minutes, such as `45 min`, `2 h` or `1 h 05 min`. */
export function formatMinutes(t: TFunction, totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t('duration.minutes', { minutes });
  if (minutes === 0) return t('duration.hours', { hours });
  return t('duration.hoursAndMinutes', { hours, minutes: formatTwoDigits(minutes) });
}

/** Formats a duration. A started minute counts, as it does for the fee. */
export function formatDuration(t: TFunction, durationMs: number): string {
  const totalMinutes = Math.ceil(durationMs / MINUTE_MS);
  const days = Math.floor(totalMinutes / MINUTES_PER_DAY);
  if (days < MIN_DAY_COUNT) return formatMinutes(t, totalMinutes);
  const remainingMinutes = totalMinutes % MINUTES_PER_DAY;
  if (remainingMinutes === 0) return t('duration.days', { days });
  return t('duration.daysAndTime', { days, time: formatMinutes(t, remainingMinutes) });
}

/** Formats a Beijing date such as `10 Jan`, with its year when that differs from `nowMs`. */
export function formatDate(t: TFunction, epochMs: number, nowMs: number): string {
  const { year, monthIndex, day } = getBeijingDate(epochMs);
  const date = t('date.dayAndMonth', { day, month: t(`date.shortMonths.${monthIndex}`) });
  return year === getBeijingDate(nowMs).year ? date : t('date.withYear', { date, year });
}

export function formatWeekdayDate(t: TFunction, epochMs: number, nowMs: number): string {
  const weekday = t(`date.weekdays.${getBeijingDate(epochMs).weekdayIndex}`);
  return t('date.withWeekday', { weekday, date: formatDate(t, epochMs, nowMs) });
}

/** Formats a Beijing date as `Today`, `Yesterday` or `Fri 8 Jan`. */
export function formatRelativeDate(t: TFunction, epochMs: number, nowMs: number): string {
  const dayOffset = getBeijingDayOffset(nowMs, epochMs);
  if (dayOffset === 0) return t('date.today');
  return dayOffset === -1 ? t('date.yesterday') : formatWeekdayDate(t, epochMs, nowMs);
}

export function formatDateTime(t: TFunction, epochMs: number, nowMs: number): string {
  const date = formatDate(t, epochMs, nowMs);
  return t('date.withTime', { date, time: formatBeijingTime(epochMs) });
}

/** Formats a Beijing clock time, with its day when that differs from `nowMs`. */
export function formatRelativeTime(t: TFunction, epochMs: number, nowMs: number): string {
  const time = formatBeijingTime(epochMs);
  const dayOffset = getBeijingDayOffset(nowMs, epochMs);
  if (dayOffset === 0) return time;
  if (dayOffset === 1) return t('date.tomorrowAt', { time });
  return dayOffset === -1 ? t('date.yesterdayAt', { time }) : formatDateTime(t, epochMs, nowMs);
}

/** Formats both ends of a span. Unless both are today, each has its date. */
export function formatTimeSpan(
  t: TFunction,
  fromMs: number,
  toMs: number,
  nowMs: number,
): { from: string; to: string; isToday: boolean } {
  const isToday = [fromMs, toMs].every((epochMs) => getBeijingDayOffset(nowMs, epochMs) === 0);
  const formatEnd = (epochMs: number): string =>
    isToday ? formatBeijingTime(epochMs) : formatDateTime(t, epochMs, nowMs);
  return { from: formatEnd(fromMs), to: formatEnd(toMs), isToday };
}
