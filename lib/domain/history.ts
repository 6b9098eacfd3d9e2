import { getBeijingDayStartMs, getBeijingMonthStartMs } from './beijing-time';
import { convertToFen, convertToYuan } from './money';
import { getDurationMs } from './session';
import type { EndedSession } from './types';

const CHART_MONTH_COUNT = 6;

export interface HistoryDay {
  dayStartMs: number;
  totalYuan: number;
  /** Newest first. */
  sessions: EndedSession[];
}

export interface MonthSummary {
  monthStartMs: number;
  totalYuan: number;
  sessionCount: number;
  durationMs: number;
}

function sumFees(sessions: readonly EndedSession[]): number {
  return convertToYuan(sessions.reduce((sum, session) => sum + convertToFen(session.feeYuan), 0));
}

/** Groups sessions by the Beijing date of their start, newest first. */
export function groupSessionsByDay(sessions: readonly EndedSession[]): HistoryDay[] {
  const newestFirst = sessions
    .map((session) => ({ session, startMs: Date.parse(session.startAt) }))
    .reverse()
    .sort((a, b) => b.startMs - a.startMs);

  const days: HistoryDay[] = [];
  for (const { session, startMs } of newestFirst) {
    const currentDay = days.at(-1);
    if (currentDay && startMs >= currentDay.dayStartMs) currentDay.sessions.push(session);
    else
      days.push({ dayStartMs: getBeijingDayStartMs(startMs), totalYuan: 0, sessions: [session] });
  }
  for (const day of days) day.totalYuan = sumFees(day.sessions);
  return days;
}

/** Summarizes the six Beijing months that end with the month of `nowMs`, oldest first. */
export function summarizeRecentMonths(days: readonly HistoryDay[], nowMs: number): MonthSummary[] {
  return Array.from({ length: CHART_MONTH_COUNT }, (_, index) => {
    const monthStartMs = getBeijingMonthStartMs(nowMs, index + 1 - CHART_MONTH_COUNT);
    const monthEndMs = getBeijingMonthStartMs(monthStartMs, 1);
    const sessions = days
      .filter(({ dayStartMs }) => dayStartMs >= monthStartMs && dayStartMs < monthEndMs)
      .flatMap((day) => day.sessions);
    return {
      monthStartMs,
      totalYuan: sumFees(sessions),
      sessionCount: sessions.length,
      durationMs: sessions.reduce((sum, session) => sum + getDurationMs(session), 0),
    };
  });
}
