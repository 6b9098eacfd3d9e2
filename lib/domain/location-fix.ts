import { calculateDistanceM } from './coordinates';
import { SECOND_MS } from './time';
import type { LocationFix } from './types';

export const FIX_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_FIX_AGE_MS = 60 * SECOND_MS;
const MAX_USABLE_ACCURACY_M = 200;
/** Half the smallest zone radius: a better fix could rarely change the match. */
const TARGET_ACCURACY_M = 25;
/** A watch reports every second. A smaller move is noise and would redraw the screen for nothing. */
const JITTER_DISTANCE_M = 3;

function isFixFresh(fix: LocationFix, requestedAtMs: number): boolean {
  return fix.takenAtMs >= requestedAtMs - MAX_FIX_AGE_MS;
}

/** Returns whether `fix` may set a pin and match a zone. */
export function isFixUsable(fix: LocationFix, requestedAtMs: number): boolean {
  return isFixFresh(fix, requestedAtMs) && fix.accuracyM <= MAX_USABLE_ACCURACY_M;
}

export function isFixAccurate(fix: LocationFix): boolean {
  return fix.accuracyM <= TARGET_ACCURACY_M;
}

/**
 * Returns the fix that a continuous watch shows after `nextFix` arrives. An inaccurate fix keeps
 * `shownFix` only while it is consistent with it, as at the entrance of an underground car park.
 */
export function selectWatchedFix(
  shownFix: LocationFix | null,
  nextFix: LocationFix,
  watchStartMs: number,
): LocationFix | null {
  if (!isFixFresh(nextFix, watchStartMs)) return shownFix;
  const distanceM = shownFix ? calculateDistanceM(shownFix, nextFix) : Infinity;
  if (isFixUsable(nextFix, watchStartMs))
    return distanceM <= JITTER_DISTANCE_M ? shownFix : nextFix;
  return distanceM <= nextFix.accuracyM ? shownFix : null;
}
