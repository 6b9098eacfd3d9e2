import type { KeyValueStorage } from '@/lib/services/key-value-storage';

import type { Device } from './device';

/**
 * Reproduces AsyncStorage on iOS for one process: an unreadable value rejects once and leaves the
 * in-memory manifest, and the next write to any key saves that manifest.
 */
export function createFakeStorage(device: Device): KeyValueStorage {
  const manifest = new Map(Object.entries(device.getState().disk));
  return {
    async readValue(key) {
      if (device.getState().unreadableKeys.includes(key) && manifest.delete(key)) {
        throw new Error(`Simulated read failure for key "${key}".`);
      }
      return manifest.get(key) ?? null;
    },

    async writeValue(key, value) {
      const { writes, unreadableKeys } = device.getState();
      if (writes === 'fail') throw new Error(`Simulated write failure for key "${key}".`);
      if (writes === 'stall') await waitUntilWritesResume(device);
      manifest.set(key, value);
      device.setState({
        disk: Object.fromEntries(manifest),
        unreadableKeys: unreadableKeys.filter((other) => other !== key),
      });
    },
  };
}

function waitUntilWritesResume(device: Device): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = device.subscribe(({ writes }) => {
      if (writes === 'stall') return;
      unsubscribe();
      resolve();
    });
  });
}
