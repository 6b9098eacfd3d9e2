import { startRuntime } from '@/lib/runtime/lifecycle';
import { createRuntime, type Runtime } from '@/lib/runtime/runtime';
import type { LiveStatus } from '@/lib/services/automation';
import type { Services } from '@/lib/services/services';
import type { System } from '@/lib/services/system';

import type { Device } from './fakes/device';
import { createFakeClock } from './fakes/fake-clock';
import { createFakeCommandChannel, type FakeCommandChannel } from './fakes/fake-command-channel';
import { createFakeLocation } from './fakes/fake-location';
import { createFakeNotifier, type FakeNotifier } from './fakes/fake-notifier';
import { createFakeStorage } from './fakes/fake-storage';
import { createFakeSystem, type FakeSystem } from './fakes/fake-system';

/** The services that the development entry and the tests each supply in their own way. */
export interface ProcessServices extends Pick<Services, 'geocoder' | 'MapView'> {
  liveStatus: LiveStatus;
  logError: System['logError'];
}

/** One launch of the app on a simulated device. */
export interface AppProcess {
  runtime: Runtime;
  notifier: FakeNotifier;
  system: FakeSystem;
  commandChannel: FakeCommandChannel;
  /** Loads the stored state and connects to the device. Returns the function that disconnects. */
  startProcess(): () => void;
}

export function createAppProcess(device: Device, services: ProcessServices): AppProcess {
  const { geocoder, MapView, liveStatus, logError } = services;
  const notifier = createFakeNotifier(device);
  const system = createFakeSystem(device, logError);
  const commandChannel = createFakeCommandChannel(device);
  const getConnectedDeviceName = async (): Promise<string | null> =>
    device.getState().connectedDeviceName;
  const runtime = createRuntime({
    clock: createFakeClock(device),
    storage: createFakeStorage(device),
    location: createFakeLocation(device),
    geocoder,
    notifier,
    system,
    automation:
      system.platform === 'ios' ? { liveStatus, commandChannel, getConnectedDeviceName } : null,
    MapView,
  });
  return { runtime, notifier, system, commandChannel, startProcess: () => startRuntime(runtime) };
}
