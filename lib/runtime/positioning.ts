import { FIX_TIMEOUT_MS, isFixAccurate, isFixUsable } from '@/lib/domain/location-fix';
import { createFailure, createSuccess } from '@/lib/domain/result';
import { SECOND_MS } from '@/lib/domain/time';
import type { Coordinates, LocationFix } from '@/lib/domain/types';
import { isLocationGranted } from '@/lib/services/location';

import { requestPermission } from './permissions';
import { runBestEffort, type Runtime } from './runtime';
import type { CommandResult } from './state-change';
import { raceWithTimeout } from './timeout';

const GEOCODER_TIMEOUT_MS = 8 * SECOND_MS;

/** Resolves with the best usable fix within the timeout, or null. An accurate fix ends the wait. */
export async function acquireFix({ services, store }: Runtime): Promise<LocationFix | null> {
  if (!isLocationGranted(store.getState().locationPermission)) return null;

  const { clock, location } = services;
  const requestedAtMs = clock.getNowMs();
  let bestFix: LocationFix | null = null;
  let stopWatching = (): void => {};
  const accurateFixArrival = new Promise<void>((resolve) => {
    stopWatching = location.watchPosition((fix) => {
      // The timer does not run while the app is suspended, so the wall clock decides.
      const isLate = clock.getNowMs() > requestedAtMs + FIX_TIMEOUT_MS;
      if (isLate || !isFixUsable(fix, requestedAtMs)) return;
      if (bestFix === null || fix.accuracyM <= bestFix.accuracyM) bestFix = fix;
      if (isFixAccurate(fix)) resolve();
    });
  });
  await raceWithTimeout(clock, accurateFixArrival, FIX_TIMEOUT_MS);
  stopWatching();
  return bestFix;
}

/** Gets a fix on the user's request, showing the permission dialog first if it is unanswered. */
export async function requestCurrentPosition(
  runtime: Runtime,
): Promise<CommandResult<Coordinates>> {
  await requestPermission(runtime, 'location');
  const { locationPermission } = runtime.store.getState();
  if (!isLocationGranted(locationPermission)) return createFailure('locationDenied');
  if (locationPermission === 'approximate') return createFailure('locationApproximate');
  const fix = await acquireFix(runtime);
  return fix ? createSuccess({ lat: fix.lat, lng: fix.lng }) : createFailure('noFix');
}

/** Resolves with null when there is no address, the geocoder fails or it times out. */
export function lookUpAddress(runtime: Runtime, point: Coordinates): Promise<string | null> {
  const { clock, geocoder } = runtime.services;
  return runBestEffort(runtime, 'Reverse geocoding', () =>
    raceWithTimeout(clock, geocoder.getAddress(point), GEOCODER_TIMEOUT_MS),
  );
}

/** Resolves with the matches, or with null when the geocoder fails or times out. */
export function searchAddress(runtime: Runtime, query: string): Promise<Coordinates[] | null> {
  const { clock, geocoder } = runtime.services;
  return runBestEffort(runtime, 'Geocoding', () =>
    raceWithTimeout(clock, geocoder.searchAddress(query), GEOCODER_TIMEOUT_MS),
  );
}
