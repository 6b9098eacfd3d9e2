import { calculateFee } from './fee';
import type { RuleMatch } from './rule-matching';
import { formatIso, MINUTE_MS, type TimeRange } from './time';
import type { ActiveSession, Coordinates, EndedSession, Session, SessionSource } from './types';

// Every `sessions` parameter is in creation order, so an active session is the last element.

export const MAX_OFFSET_MINUTES = 120;

export function getActiveSession(sessions: readonly Session[]): ActiveSession | null {
  const lastSession = sessions.at(-1);
  return lastSession?.state === 'active' ? lastSession : null;
}

export function isSessionEnded(session: Session): session is EndedSession {
  return session.state === 'ended';
}

export function getSessionCoordinates({ lat, lng }: Session): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

export function getElapsedMs(session: Session, nowMs: number): number {
  return Math.max(0, nowMs - Date.parse(session.startAt));
}

/** Returns the elapsed time to display. At the start instant, the first step has already begun. */
export function getRunningElapsedMs(session: Session, nowMs: number): number {
  return Math.max(1, getElapsedMs(session, nowMs));
}

export function getDurationMs(session: EndedSession): number {
  return getElapsedMs(session, Date.parse(session.endAt));
}

/** Returns the fields that a session copies from a rule match. */
export function getRuleFields({
  rule,
  zone,
}: RuleMatch): Pick<Session, 'ruleId' | 'ruleSnapshot' | 'zoneName'> {
  return { ruleId: rule.id, ruleSnapshot: rule, zoneName: zone?.name ?? '' };
}

export interface SessionStart {
  id: string;
  createdAtMs: number;
  startMs: number;
  source: SessionSource;
  position: Coordinates | null;
  match: RuleMatch;
  isRuleUserSelected: boolean;
}

export function createActiveSession(start: SessionStart): ActiveSession {
  return {
    id: start.id,
    state: 'active',
    createdAt: formatIso(start.createdAtMs),
    startAt: formatIso(start.startMs),
    endAt: null,
    lat: start.position?.lat ?? null,
    lng: start.position?.lng ?? null,
    address: null,
    ...getRuleFields(start.match),
    isRuleUserSelected: start.isRuleUserSelected,
    feeYuan: 0,
    source: start.source,
    note: '',
    isMuted: false,
  };
}

export function createEndedSession(session: Session, endMs: number): EndedSession {
  const durationMs = getElapsedMs(session, endMs);
  return {
    ...session,
    state: 'ended',
    endAt: formatIso(Date.parse(session.startAt) + durationMs),
    feeYuan: calculateFee(session.ruleSnapshot, durationMs),
  };
}

/** Returns the allowed start times of a session whose start was requested at `createdAtMs`. */
export function getStartRange(
  sessions: readonly Session[],
  createdAtMs: number,
  nowMs: number,
): TimeRange {
  const lastEnded = sessions.findLast(isSessionEnded);
  const earliestMs = Math.max(
    createdAtMs - MAX_OFFSET_MINUTES * MINUTE_MS,
    lastEnded ? Date.parse(lastEnded.endAt) : -Infinity,
  );
  return { minMs: Math.min(nowMs, earliestMs), maxMs: nowMs };
}

export function getMaxOffsetMinutes(sessions: readonly Session[], nowMs: number): number {
  return Math.floor((nowMs - getStartRange(sessions, nowMs, nowMs).minMs) / MINUTE_MS);
}

/** Returns the allowed end times of `session`: from its start to the next start, or to now. */
export function getEndRange(
  sessions: readonly Session[],
  session: EndedSession,
  nowMs: number,
): TimeRange {
  const nextSession = sessions[sessions.findLastIndex(({ id }) => id === session.id) + 1];
  const startMs = Date.parse(session.startAt);
  const latestMs = nextSession ? Date.parse(nextSession.startAt) : nowMs;
  return { minMs: startMs, maxMs: Math.max(startMs, latestMs) };
}
