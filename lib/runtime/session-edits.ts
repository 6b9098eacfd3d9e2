import { createFailure } from '@/lib/domain/result';
import { matchRule } from '@/lib/domain/rule-matching';
import {
  createEndedSession,
  getEndRange,
  getRuleFields,
  getSessionCoordinates,
  getStartRange,
} from '@/lib/domain/session';
import { validateNote } from '@/lib/domain/text';
import { clampTime, formatIso } from '@/lib/domain/time';
import type { Session } from '@/lib/domain/types';

import type { ErrorCode } from './i18n';
import type { Runtime, RuntimeState } from './runtime';
import { type CommandResult, commitCollection, enqueueChange } from './state-change';

/** Replaces one session with the result of `update`, which returns an error code to refuse. */
export function updateSession(
  runtime: Runtime,
  sessionId: string,
  update: (session: Session, state: RuntimeState) => Session | ErrorCode,
): Promise<CommandResult> {
  return enqueueChange(runtime, (state) => {
    const index = state.sessions.findLastIndex(({ id }) => id === sessionId);
    const session = state.sessions[index];
    const updated = session ? update(session, state) : 'notFound';
    if (typeof updated === 'string') return createFailure(updated);

    const sessions = [...state.sessions];
    sessions[index] = updated;
    return commitCollection(runtime, 'sessions', sessions);
  });
}

/** Like `updateSession`, but refuses when the session has ended in the meantime. */
export function updateActiveSession(
  runtime: Runtime,
  sessionId: string,
  update: (session: Session, state: RuntimeState) => Session | ErrorCode,
): Promise<CommandResult> {
  return updateSession(runtime, sessionId, (session, state) =>
    session.state === 'active' ? update(session, state) : 'notParking',
  );
}

export function editStartTime(
  runtime: Runtime,
  sessionId: string,
  startMs: number,
): Promise<CommandResult> {
  return updateActiveSession(runtime, sessionId, (session, { sessions }) => {
    const nowMs = runtime.services.clock.getNowMs();
    const range = getStartRange(sessions, Date.parse(session.createdAt), nowMs);
    if (clampTime(startMs, range) !== startMs) return 'startOutOfRange';
    return { ...session, startAt: formatIso(startMs) };
  });
}

export function editEndTime(
  runtime: Runtime,
  sessionId: string,
  endMs: number,
): Promise<CommandResult> {
  return updateSession(runtime, sessionId, (session, { sessions }) => {
    if (session.state !== 'ended') return 'notFound';
    const range = getEndRange(sessions, session, runtime.services.clock.getNowMs());
    return clampTime(endMs, range) === endMs ? createEndedSession(session, endMs) : 'endOutOfRange';
  });
}

/** Takes a new snapshot of the rule `ruleId`, which may be the session's current rule. */
export function changeSessionRule(
  runtime: Runtime,
  sessionId: string,
  ruleId: string,
): Promise<CommandResult> {
  return updateActiveSession(runtime, sessionId, (session, { rules, zones }) => {
    const match = matchRule(rules, zones, getSessionCoordinates(session), ruleId);
    if (match.rule.id !== ruleId) return 'notFound';
    return { ...session, ...getRuleFields(match), isRuleUserSelected: true };
  });
}

export function setSessionNote(
  runtime: Runtime,
  sessionId: string,
  text: string,
): Promise<CommandResult> {
  return updateSession(runtime, sessionId, (session) => {
    const note = validateNote(text);
    return note.isSuccess ? { ...session, note: note.value } : note.code;
  });
}

export function setSessionMuted(
  runtime: Runtime,
  sessionId: string,
  isMuted: boolean,
): Promise<CommandResult> {
  return updateActiveSession(runtime, sessionId, (session) => ({ ...session, isMuted }));
}

/** Deletes an ended session. */
export function deleteSession(runtime: Runtime, sessionId: string): Promise<CommandResult> {
  return enqueueChange(runtime, ({ sessions }) =>
    commitCollection(
      runtime,
      'sessions',
      sessions.filter(({ id, state }) => id !== sessionId || state === 'active'),
    ),
  );
}
