import { createSuccess } from '@/lib/domain/result';
import { loadCollections } from '@/lib/storage/recovery';

import type { Runtime } from './runtime';
import { type CommandResult, commitCollection, enqueueChange } from './state-change';

/** Loads every collection into the store. Call it only inside the state queue. */
export async function loadState({ services, store }: Runtime): Promise<void> {
  const { collections, storageLock } = await loadCollections(
    services.storage,
    services.clock.getNowMs(),
    services.system.createId(),
  );
  store.setState({ ...collections, storageLock, isLoaded: true });
}

/** Replaces each collection that holds the storage lock with what could be read of it. */
export function resetLockedCollections(runtime: Runtime): Promise<CommandResult> {
  return runtime.stateQueue(async () => {
    const state = runtime.store.getState();
    for (const name of state.storageLock?.collectionNames ?? []) {
      const result = await commitCollection(runtime, name, state[name]);
      if (!result.isSuccess) return result;
    }
    await loadState(runtime);
    return createSuccess(null);
  });
}

export function dismissRecoveryNotices(runtime: Runtime): Promise<CommandResult> {
  return enqueueChange(runtime, () => commitCollection(runtime, 'recoveryNotices', []));
}
