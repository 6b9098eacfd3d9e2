import { createFailure, createSuccess } from '@/lib/domain/result';
import type { Result } from '@/lib/domain/types';
import { writeCollection } from '@/lib/storage/collection-storage';
import type { CollectionName, Collections } from '@/lib/storage/collections';

import type { ErrorCode } from './i18n';
import type { Runtime, RuntimeState } from './runtime';

export type CommandResult<Value = unknown> = Result<Value, ErrorCode>;

/** Runs `change` in the state queue with the current state, unless storage is locked. */
export function enqueueChange<Value>(
  runtime: Runtime,
  change: (state: RuntimeState) => CommandResult<Value> | Promise<CommandResult<Value>>,
): Promise<CommandResult<Value>> {
  return runtime.stateQueue(() => {
    const state = runtime.store.getState();
    return state.storageLock ? createFailure('storageLocked') : change(state);
  });
}

/**
 * Writes a collection, then publishes it together with `transientState`. A failed write leaves the
 * store unchanged. Call it only inside the state queue.
 */
export async function commitCollection<Name extends CollectionName>(
  runtime: Runtime,
  name: Name,
  data: Collections[Name],
  transientState: Partial<RuntimeState> = {},
): Promise<CommandResult<null>> {
  try {
    await writeCollection(runtime.services.storage, name, data);
  } catch (error) {
    runtime.services.system.logError(`Writing the collection "${name}" failed.`, error);
    return createFailure('writeFailed');
  }
  runtime.store.setState({ [name]: data, ...transientState });
  return createSuccess(null);
}
