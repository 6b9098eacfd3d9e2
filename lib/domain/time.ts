export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = DAY_MS / MINUTE_MS;

/** An inclusive range of epoch milliseconds. */
export interface TimeRange {
  minMs: number;
  maxMs: number;
}

export function formatIso(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

export function clampTime(epochMs: number, range: TimeRange): number {
  return Math.min(Math.max(epochMs, range.minMs), range.maxMs);
}

export function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats a duration as `HH:mm:ss`. Hours are not limited to 24. */
export function formatCounter(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / SECOND_MS);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  return [hours, minutes, totalSeconds % 60].map(formatTwoDigits).join(':');
}
