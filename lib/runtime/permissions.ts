import type { LocationPermission } from '@/lib/services/location';
import type { NotificationPermission } from '@/lib/services/notifier';

import { runBestEffort, type Runtime } from './runtime';

export async function refreshPermissions(runtime: Runtime): Promise<void> {
  const { location, notifier } = runtime.services;
  const [locationPermission, notificationPermission] = await Promise.all([
    runBestEffort(runtime, 'Reading the location permission', () => location.getPermissionStatus()),
    runBestEffort(runtime, 'Reading the notification permission', () =>
      notifier.getPermissionStatus(),
    ),
  ]);
  runtime.store.setState((state) => ({
    locationPermission: locationPermission ?? state.locationPermission,
    notificationPermission: notificationPermission ?? state.notificationPermission,
  }));
}

export type PermissionName = 'location' | 'notification';

function getPermission(runtime: Runtime, name: PermissionName): string {
  return runtime.store.getState()[`${name}Permission`];
}

/** Shows the system dialog if the user has not answered it yet. */
export async function requestPermission(runtime: Runtime, name: PermissionName): Promise<void> {
  if (getPermission(runtime, name) !== 'undetermined') return;
  const { location, notifier } = runtime.services;
  await runBestEffort(runtime, `Requesting the ${name} permission`, () =>
    name === 'location' ? location.requestPermission('whenInUse') : notifier.requestPermission(),
  );
  await refreshPermissions(runtime);
}

/** Shows the system dialog, or opens the Settings app when the dialog has been answered. */
export async function changePermission(runtime: Runtime, name: PermissionName): Promise<void> {
  if (getPermission(runtime, name) === 'undetermined') await requestPermission(runtime, name);
  else await openSystemSettings(runtime);
}

export async function requestAlwaysLocation(runtime: Runtime): Promise<void> {
  await runBestEffort(runtime, 'Requesting the Always location permission', () =>
    runtime.services.location.requestPermission('always'),
  );
  await refreshPermissions(runtime);
}

export async function openSystemSettings(runtime: Runtime): Promise<void> {
  await runBestEffort(runtime, 'Opening Settings', () => runtime.services.system.openSettings());
}

/** Returns whether the user has refused something that a feature needs. */
export function isPermissionMissing(
  permission: LocationPermission | NotificationPermission,
): boolean {
  return permission === 'denied' || permission === 'approximate';
}
