import { useEffect, useState } from 'react';

import { MINUTE_MS } from '@/lib/domain/time';

import { useIsVisible } from './use-is-visible';
import { useRuntime } from './use-runtime';

/**
 * Returns the current time and re-renders at `originMs` plus each multiple of `intervalMs`.
 * No timer runs while the screen is not visible.
 */
export function useCurrentTime(intervalMs = MINUTE_MS, originMs = 0): number {
  const { clock } = useRuntime().services;
  const isVisible = useIsVisible();
  const [nowMs, setNowMs] = useState(() => clock.getNowMs());

  useEffect(() => {
    if (!isVisible) return;
    let timerId: ReturnType<typeof setTimeout>;
    function updateTime(): void {
      const currentMs = clock.getNowMs();
      const nextTickMs =
        originMs + (Math.floor((currentMs - originMs) / intervalMs) + 1) * intervalMs;
      setNowMs(currentMs);
      timerId = setTimeout(updateTime, nextTickMs - currentMs);
    }
    updateTime();
    return () => clearTimeout(timerId);
  }, [clock, intervalMs, originMs, isVisible]);

  return nowMs;
}

/** Like `useCurrentTime`, re-rendering right after each instant at which a session's fee can rise. */
export function useSessionTime(startAt: string): number {
  return useCurrentTime(MINUTE_MS, Date.parse(startAt) + 1);
}

/** Returns the time at which the component mounted. */
export function useMountTime(): number {
  const { clock } = useRuntime().services;
  return useState(() => clock.getNowMs())[0];
}
