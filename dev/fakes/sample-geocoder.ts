import { calculateDistanceM } from '@/lib/domain/coordinates';
import type { Geocoder } from '@/lib/services/location';

import { SAMPLE_SITES } from '../sample-sites';
import type { Device } from './device';

const RESPONSE_DELAY_MS = 500;
const ADDRESS_RANGE_M = 3000;

/** Knows the sample sites only. */
export function createSampleGeocoder(device: Device): Geocoder {
  async function waitForResponse(): Promise<void> {
    await new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
    if (device.getState().isOffline) throw new Error('Simulated geocoder failure while offline.');
  }

  return {
    async searchAddress(query) {
      await waitForResponse();
      return Object.values(SAMPLE_SITES)
        .filter(({ name, address }) =>
          [...Object.values(name), ...Object.values(address)].some((text) =>
            text.toLowerCase().includes(query.toLowerCase()),
          ),
        )
        .map(({ position }) => position);
    },

    async getAddress(point) {
      await waitForResponse();
      const [nearest] = Object.values(SAMPLE_SITES)
        .map(({ address, position }) => ({
          address,
          distanceM: calculateDistanceM(position, point),
        }))
        .filter(({ distanceM }) => distanceM <= ADDRESS_RANGE_M)
        .sort((a, b) => a.distanceM - b.distanceM);
      return nearest?.address[device.getState().language] ?? null;
    },
  };
}
