import { findRuleZone, matchRule } from '@/lib/domain/rule-matching';
import { getActiveSession, getRuleFields, getSessionCoordinates } from '@/lib/domain/session';
import type { Coordinates, Session } from '@/lib/domain/types';

import { acquireFix, lookUpAddress, requestCurrentPosition } from './positioning';
import type { Runtime, RuntimeState } from './runtime';
import { updateActiveSession, updateSession } from './session-edits';
import type { CommandResult } from './state-change';

/** Clears a progress flag, unless a later session has taken it over. */
export function clearProgressFlag(
  { store }: Runtime,
  flag: 'locatingSessionId' | 'geocodingSessionId',
  sessionId: string,
): void {
  if (store.getState()[flag] === sessionId) store.setState({ [flag]: null });
}

export async function resolveSessionAddress(
  runtime: Runtime,
  sessionId: string,
  point: Coordinates,
): Promise<void> {
  runtime.store.setState({ geocodingSessionId: sessionId });
  const address = await lookUpAddress(runtime, point);
  if (address !== null) {
    await updateSession(runtime, sessionId, (session) => ({ ...session, address }));
  }
  clearProgressFlag(runtime, 'geocodingSessionId', sessionId);
}

/** Sets the coordinates and the zone name, and keeps the rule. */
function applyPosition(session: Session, { zones }: RuntimeState, point: Coordinates): Session {
  const zoneName = findRuleZone(zones, session.ruleSnapshot.id, point)?.name ?? '';
  return { ...session, lat: point.lat, lng: point.lng, zoneName };
}

/** Waits for the first fix of a new session, then sets its coordinates, zone, rule and address. */
export async function locateNewSession(runtime: Runtime, sessionId: string): Promise<void> {
  const fix = await acquireFix(runtime);
  if (fix === null) return;

  const result = await updateActiveSession(runtime, sessionId, (session, state) => {
    const located = applyPosition(session, state, fix);
    if (session.isRuleUserSelected) return located;
    return { ...located, ...getRuleFields(matchRule(state.rules, state.zones, fix)) };
  });
  if (result.isSuccess) await resolveSessionAddress(runtime, sessionId, fix);
}

/** Pins the car at the current position. The rule never changes. */
export async function setCarLocation(runtime: Runtime, sessionId: string): Promise<CommandResult> {
  const position = await requestCurrentPosition(runtime);
  if (!position.isSuccess) return position;

  const result = await updateActiveSession(runtime, sessionId, (session, state) =>
    applyPosition(session, state, position.value),
  );
  if (result.isSuccess) void resolveSessionAddress(runtime, sessionId, position.value);
  return result;
}

/** Repeats a failed address lookup of the active session, once. */
export async function retrySessionAddress(runtime: Runtime): Promise<void> {
  const state = runtime.store.getState();
  const session = getActiveSession(state.sessions);
  const point = session && getSessionCoordinates(session);
  if (!point || session.address !== null || state.storageLock) return;
  if (state.geocodingSessionId === session.id || state.addressRetrySessionId === session.id) return;

  runtime.store.setState({ addressRetrySessionId: session.id });
  await resolveSessionAddress(runtime, session.id, point);
}
