import { useEffect, useState } from 'react';

import { useIsVisible } from '@/hooks/use-is-visible';
import { useRuntime, useRuntimeState } from '@/hooks/use-runtime';
import { FIX_TIMEOUT_MS, selectWatchedFix } from '@/lib/domain/location-fix';
import type { LocationFix } from '@/lib/domain/types';
import { isLocationGranted } from '@/lib/services/location';

export interface WatchedPosition {
  fix: LocationFix | null;
  /** True once the timeout has passed since the watch started. The watch continues. */
  hasTimedOut: boolean;
}

/** Watches the position while the screen is visible. The fix is cleared when the watch stops. */
export function useWatchedPosition(): WatchedPosition {
  const { clock, location } = useRuntime().services;
  const isVisible = useIsVisible();
  const isGranted = useRuntimeState((state) => isLocationGranted(state.locationPermission));
  const [fix, setFix] = useState<LocationFix | null>(null);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (!isVisible || !isGranted) return;
    const watchStartMs = clock.getNowMs();
    const stopWatching = location.watchPosition((nextFix) =>
      setFix((shownFix) => selectWatchedFix(shownFix, nextFix, watchStartMs)),
    );
    const timerId = setTimeout(() => setHasTimedOut(true), FIX_TIMEOUT_MS);
    return () => {
      stopWatching();
      clearTimeout(timerId);
      setFix(null);
      setHasTimedOut(false);
    };
  }, [clock, location, isVisible, isGranted]);

  return { fix, hasTimedOut };
}
