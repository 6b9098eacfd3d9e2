import type { Clock } from '@/lib/services/clock';

import { type Device, getDeviceTimeMs } from './device';

/** A change of `clockOffsetMs` does not fire timers, as when the app is suspended. */
export function createFakeClock(device: Device): Clock {
  return {
    getNowMs: () => getDeviceTimeMs(device),
    startTimer(callback, delayMs) {
      const timerId = setTimeout(callback, delayMs);
      return () => clearTimeout(timerId);
    },
  };
}
