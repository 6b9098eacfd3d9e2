import type { i18n as I18n } from 'i18next';
import pLimit, { type Limit } from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocationPermission } from '@/lib/services/location';
import type { NotificationPermission } from '@/lib/services/notifier';
import type { Services } from '@/lib/services/services';
import { type Collections, createDefaultCollections } from '@/lib/storage/collections';
import type { StorageLock } from '@/lib/storage/recovery';

import { createI18n } from './i18n';

export interface RuntimeState extends Collections {
  isLoaded: boolean;
  storageLock: StorageLock | null;
  isForeground: boolean;
  locationPermission: LocationPermission;
  notificationPermission: NotificationPermission;
  /** The session that is waiting for a fix. */
  locatingSessionId: string | null;
  /** The session that is waiting for the geocoder. */
  geocodingSessionId: string | null;
  /** The session whose address lookup has used its one retry in this process. */
  addressRetrySessionId: string | null;
  /** Increments when a reminder, the widget or the Live Activity is tapped. */
  ticketRequestCount: number;
}

/** What the commands operate on. Screens, shortcuts and CarPlay share one instance. */
export interface Runtime {
  services: Services;
  store: StoreApi<RuntimeState>;
  i18n: I18n;
  /** Serializes state changes. Its tasks wait for storage only, never for GPS or a dialog. */
  stateQueue: Limit;
  reminderQueue: Limit;
  liveStatusQueue: Limit;
}

export function createRuntime(services: Services): Runtime {
  const store = createStore<RuntimeState>(() => ({
    ...createDefaultCollections(services.clock.getNowMs()),
    isLoaded: false,
    storageLock: null,
    isForeground: services.system.isForeground(),
    locationPermission: 'undetermined',
    notificationPermission: 'undetermined',
    locatingSessionId: null,
    geocodingSessionId: null,
    addressRetrySessionId: null,
    ticketRequestCount: 0,
  }));
  return {
    services,
    store,
    i18n: createI18n(services.system.getLanguage()),
    stateQueue: pLimit(1),
    reminderQueue: pLimit(1),
    liveStatusQueue: pLimit(1),
  };
}

/** Resolves when every task that is in `queue` now has finished. */
export function waitForQueue(queue: Limit): Promise<void> {
  return queue(() => undefined);
}

/** Awaits a device call whose failure must not fail the caller, and logs the failure. */
export async function runBestEffort<Value>(
  runtime: Runtime,
  operationName: string,
  operation: () => Promise<Value>,
): Promise<Value | null> {
  try {
    return await operation();
  } catch (error) {
    runtime.services.system.logError(`${operationName} failed.`, error);
    return null;
  }
}
