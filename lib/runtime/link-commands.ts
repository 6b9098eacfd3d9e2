import { buildDirectionsUrl } from '@/lib/domain/directions';
import { createFailure, createSuccess } from '@/lib/domain/result';
import type { Coordinates } from '@/lib/domain/types';

import type { ErrorCode } from './i18n';
import type { Runtime } from './runtime';
import type { CommandResult } from './state-change';

function openUrl(runtime: Runtime, url: string, failureCode: ErrorCode): Promise<CommandResult> {
  return runtime.services.system.openUrl(url).then(createSuccess, () => createFailure(failureCode));
}

export function openDirections(runtime: Runtime, destination: Coordinates): Promise<CommandResult> {
  const url = buildDirectionsUrl(destination, runtime.services.system.platform);
  return openUrl(runtime, url, 'directionsFailed');
}

export function openShortcutsApp(runtime: Runtime): Promise<CommandResult> {
  return openUrl(runtime, 'shortcuts://', 'shortcutsFailed');
}
