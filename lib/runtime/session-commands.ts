import { createFailure, createSuccess } from '@/lib/domain/result';
import { matchRule } from '@/lib/domain/rule-matching';
import {
  createActiveSession,
  createEndedSession,
  getActiveSession,
  getSessionCoordinates,
  getStartRange,
} from '@/lib/domain/session';
import { MINUTE_MS } from '@/lib/domain/time';
import type { ActiveSession, Coordinates, EndedSession, SessionSource } from '@/lib/domain/types';

import { requestPermission } from './permissions';
import type { Runtime } from './runtime';
import { clearProgressFlag, locateNewSession, resolveSessionAddress } from './session-location';
import { type CommandResult, commitCollection, enqueueChange } from './state-change';

/** After a permission dialog this long, the driver may be far from the car, so no fix is taken. */
const MAX_DIALOG_DURATION_MS = 2 * MINUTE_MS;

export interface CommandTiming {
  /** Defaults to now. */
  requestedAtMs?: number;
  /** A command that reaches the front of the queue after this instant writes nothing. */
  deadlineMs?: number;
}

export interface StartOptions extends CommandTiming {
  source: SessionSource;
  offsetMinutes?: number;
  /** The position that the idle screen shows. Without it, a fix is acquired after the start. */
  position?: Coordinates | null;
  selectedRuleId?: string | null;
}

export interface StartedSession {
  session: ActiveSession;
  /** Resolves when the permission dialogs, the fix and the address lookup have finished. */
  completion: Promise<void>;
}

async function completeStart(runtime: Runtime, session: ActiveSession): Promise<void> {
  const { clock } = runtime.services;
  const point = getSessionCoordinates(session);
  const addressLookup = point && resolveSessionAddress(runtime, session.id, point);

  const dialogStartMs = clock.getNowMs();
  if (session.source === 'app') {
    await requestPermission(runtime, 'location');
    await requestPermission(runtime, 'notification');
  }
  if (!point && clock.getNowMs() - dialogStartMs <= MAX_DIALOG_DURATION_MS) {
    await locateNewSession(runtime, session.id);
  }
  clearProgressFlag(runtime, 'locatingSessionId', session.id);
  await addressLookup;
}

/** Stores a new session and resolves. Location, address and reminders follow without delaying it. */
export function startSession(
  runtime: Runtime,
  options: StartOptions,
): Promise<CommandResult<StartedSession>> {
  const { clock, system } = runtime.services;
  const { source, offsetMinutes = 0, position = null, selectedRuleId = null } = options;
  const { requestedAtMs = clock.getNowMs(), deadlineMs = Infinity } = options;

  return enqueueChange<StartedSession>(runtime, async ({ sessions, rules, zones }) => {
    const nowMs = clock.getNowMs();
    if (nowMs > deadlineMs) return createFailure('expired');
    if (getActiveSession(sessions)) return createFailure('alreadyParking');

    const requestedStartMs = requestedAtMs - offsetMinutes * MINUTE_MS;
    const { minMs } = getStartRange(sessions, requestedAtMs, nowMs);
    if (offsetMinutes > 0 && requestedStartMs < minMs) return createFailure('startOutOfRange');

    const match = matchRule(rules, zones, position, selectedRuleId);
    const session = createActiveSession({
      id: system.createId(),
      createdAtMs: requestedAtMs,
      // The previous session can end while this command waits in the queue.
      startMs: Math.max(requestedStartMs, minMs),
      source,
      position,
      match,
      isRuleUserSelected: match.rule.id === selectedRuleId,
    });
    const result = await commitCollection(runtime, 'sessions', [...sessions, session], {
      [position ? 'geocodingSessionId' : 'locatingSessionId']: session.id,
    });
    if (!result.isSuccess) return result;
    return createSuccess({ session, completion: completeStart(runtime, session) });
  });
}

export function endSession(
  runtime: Runtime,
  timing: CommandTiming = {},
): Promise<CommandResult<EndedSession>> {
  const { clock } = runtime.services;
  const { requestedAtMs = clock.getNowMs(), deadlineMs = Infinity } = timing;

  return enqueueChange<EndedSession>(runtime, async ({ sessions }) => {
    if (clock.getNowMs() > deadlineMs) return createFailure('expired');
    const activeSession = getActiveSession(sessions);
    if (!activeSession) return createFailure('notParking');

    const session = createEndedSession(activeSession, requestedAtMs);
    const result = await commitCollection(runtime, 'sessions', [...sessions.slice(0, -1), session]);
    return result.isSuccess ? createSuccess(session) : result;
  });
}
