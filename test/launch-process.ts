import { createAppProcess } from '@/dev/app-process';
import { createDevice } from '@/dev/fakes/device';
import { startReminderDelivery } from '@/dev/fakes/fake-notifier';
import { createDisk } from '@/dev/sample-data';
import { getActiveSession } from '@/lib/domain/session';
import { getStorageKey } from '@/lib/storage/collection-storage';

import { convertMinutesToMs, MALL_POSITION } from './builders';
import { createFakeGeocoder } from './fakes/fake-geocoder';
import { createFakeLiveStatus } from './fakes/fake-live-status';
import { FakeMapView } from './fakes/fake-map-view';

/** Runs every promise continuation that does not wait for a timer. */
export const flushTasks = () => jest.advanceTimersByTimeAsync(0);

export function createTestDevice(data = {}, overrides = {}) {
  const device = createDevice({ position: MALL_POSITION, disk: createDisk(data), ...overrides });
  startReminderDelivery(device);
  return device;
}

/** Creates a process with recording fakes, without starting it. */
export function createTestProcess(device) {
  const geocoder = createFakeGeocoder(device);
  const liveStatus = createFakeLiveStatus();
  const MapView = device.getState().map === 'missing' ? null : FakeMapView;
  const appProcess = createAppProcess(device, {
    geocoder,
    liveStatus,
    MapView,
    logError: jest.fn(),
  });
  const { getState } = appProcess.runtime.store;
  return {
    ...appProcess,
    device,
    geocoder,
    liveStatus,
    getState,
    getSession: () => getActiveSession(getState().sessions),
  };
}

export async function launchOnDevice(device) {
  const appProcess = createTestProcess(device);
  const stopProcess = appProcess.startProcess();
  await flushTasks();
  return { ...appProcess, stopProcess };
}

/** Launches the runtime, without a React tree, on a device that has `data` stored. */
export function launchProcess(data, deviceOverrides) {
  return launchOnDevice(createTestDevice(data, deviceOverrides));
}

export function relaunchProcess({ device, stopProcess }) {
  stopProcess();
  return launchOnDevice(device);
}

export async function setForeground(device, isForeground) {
  device.setState({ isForeground });
  await flushTasks();
}

export async function returnAfterBackground(device, minutes = 0) {
  await setForeground(device, false);
  await jest.advanceTimersByTimeAsync(convertMinutesToMs(minutes));
  await setForeground(device, true);
}

export function readStored(device, name) {
  const rawValue = device.getState().disk[getStorageKey(name)];
  return rawValue && JSON.parse(rawValue).data;
}
