import type { LocationProvider } from '@/lib/services/location';

import { type Device, getDeviceTimeMs } from './device';

const FIRST_FIX_DELAY_MS = 300;
const ACCURACY_M = { accurate: 8, inaccurate: 900 };

/** Delivers a fix shortly after a watch starts, and whenever the device's position or GPS changes. */
export function createFakeLocation(device: Device): LocationProvider {
  return {
    getPermissionStatus: async () => device.getState().locationPermission,

    async requestPermission(scope) {
      const { dialogAnswer, locationPermission } = device.getState();
      if (dialogAnswer === 'allow') device.setState({ locationPermission: scope });
      else if (locationPermission === 'undetermined')
        device.setState({ locationPermission: 'denied' });
    },

    watchPosition(listener) {
      function deliverFix(): void {
        const { gps, position, locationPermission } = device.getState();
        if (gps === 'silent') return;
        const accuracyM = ACCURACY_M[locationPermission === 'approximate' ? 'inaccurate' : gps];
        listener({ ...position, accuracyM, takenAtMs: getDeviceTimeMs(device) });
      }
      const timerId = setTimeout(deliverFix, FIRST_FIX_DELAY_MS);
      const unsubscribe = device.subscribe((state, previous) => {
        if (state.position !== previous.position || state.gps !== previous.gps) deliverFix();
      });
      return () => {
        clearTimeout(timerId);
        unsubscribe();
      };
    },
  };
}
