import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Coordinates, Language } from '@/lib/domain/types';
import type { LocationPermission } from '@/lib/services/location';
import type { StatusSnapshot } from '@/lib/services/native-contract';
import type { NotificationPermission, ReminderNotification } from '@/lib/services/notifier';

/** The simulated phone. It outlives a relaunch of the app, and every fake reads and writes it. */
export interface DeviceState {
  platform: 'ios' | 'android';
  language: Language;
  clockOffsetMs: number;
  isForeground: boolean;
  isOffline: boolean;
  map: 'available' | 'missing' | 'crashing';
  canOpenUrls: boolean;
  openedUrls: string[];
  connectedDeviceName: string | null;

  position: Coordinates;
  gps: 'accurate' | 'inaccurate' | 'silent';
  locationPermission: LocationPermission;
  notificationPermission: NotificationPermission;
  /** What the simulated user answers in a permission dialog. */
  dialogAnswer: 'allow' | 'deny';

  disk: Record<string, string>;
  unreadableKeys: string[];
  writes: 'succeed' | 'fail' | 'stall';

  pendingReminders: ReminderNotification[];
  deliveredReminders: ReminderNotification[];
  statusSnapshot: StatusSnapshot | null;
}

export type Device = StoreApi<DeviceState>;

/** Creates a phone with no stored data and both permissions granted, unless overridden. */
export function createDevice(overrides: Partial<DeviceState> = {}): Device {
  return createStore<DeviceState>(() => ({
    platform: 'ios',
    language: 'en',
    clockOffsetMs: 0,
    isForeground: true,
    isOffline: false,
    map: 'available',
    canOpenUrls: true,
    openedUrls: [],
    connectedDeviceName: null,
    position: { lat: 39.9075, lng: 116.3913 },
    gps: 'accurate',
    locationPermission: 'whenInUse',
    notificationPermission: 'granted',
    dialogAnswer: 'allow',
    disk: {},
    unreadableKeys: [],
    writes: 'succeed',
    pendingReminders: [],
    deliveredReminders: [],
    statusSnapshot: null,
    ...overrides,
  }));
}

export function getDeviceTimeMs(device: Device): number {
  return Date.now() + device.getState().clockOffsetMs;
}
