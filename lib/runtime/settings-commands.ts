import { createFailure } from '@/lib/domain/result';
import type { Settings } from '@/lib/domain/types';
import { isDeviceListed } from '@/lib/domain/whitelist';

import type { Runtime } from './runtime';
import { type CommandResult, commitCollection, enqueueChange } from './state-change';

export function updateSettings(
  runtime: Runtime,
  changes: Partial<Omit<Settings, 'whitelist'>>,
): Promise<CommandResult> {
  return enqueueChange(runtime, ({ settings }) =>
    commitCollection(runtime, 'settings', { ...settings, ...changes }),
  );
}

export function addTrustedDevice(runtime: Runtime, deviceName: string): Promise<CommandResult> {
  return enqueueChange(runtime, ({ settings }) => {
    if (deviceName.trim() === '') return createFailure('nameRequired');
    if (isDeviceListed(settings.whitelist, deviceName)) return createFailure('deviceListed');
    const whitelist = [...settings.whitelist, deviceName.trim()];
    return commitCollection(runtime, 'settings', { ...settings, whitelist });
  });
}

export function removeTrustedDevice(runtime: Runtime, deviceName: string): Promise<CommandResult> {
  return enqueueChange(runtime, ({ settings }) => {
    const whitelist = settings.whitelist.filter((name) => name !== deviceName);
    return commitCollection(runtime, 'settings', { ...settings, whitelist });
  });
}
