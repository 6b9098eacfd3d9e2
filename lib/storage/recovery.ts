import type { KeyValueStorage } from '@/lib/services/key-value-storage';

import { getStorageKey, readCollection, writeCollection } from './collection-storage';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type Collections,
  createDefaultCollections,
} from './collections';

/**
 * Why writes to every key are refused. On iOS, AsyncStorage drops an unreadable value from its
 * in-memory manifest, and the next write to any key saves that manifest and loses the value.
 */
export interface StorageLock {
  reason: 'unreadable' | 'newerVersion';
  collectionNames: CollectionName[];
}

export interface LoadResult {
  collections: Collections;
  storageLock: StorageLock | null;
}

interface DamagedCollection {
  name: CollectionName;
  rawValue: string;
}

/** Collections that the app rebuilds by itself, so their repair is not reported to the user. */
const DERIVED_COLLECTION_NAMES: CollectionName[] = ['reminders', 'recoveryNotices'];

/** Backs up each damaged value, then replaces it with its valid part. */
async function repairCollections(
  storage: KeyValueStorage,
  loadedCollections: Collections,
  damagedCollections: DamagedCollection[],
  backupId: string,
): Promise<LoadResult> {
  const collectionNames = damagedCollections.map(({ name }) => name);
  const reportedNames = collectionNames.filter((name) => !DERIVED_COLLECTION_NAMES.includes(name));
  const recoveryNotices = [...new Set([...loadedCollections.recoveryNotices, ...reportedNames])];
  const collections = { ...loadedCollections, recoveryNotices };
  try {
    for (const { name, rawValue } of damagedCollections) {
      await storage.writeValue(`${getStorageKey(name)}.backup.${backupId}`, rawValue);
    }
    await writeCollection(storage, 'recoveryNotices', recoveryNotices);
    for (const name of collectionNames) await writeCollection(storage, name, collections[name]);
    return { collections, storageLock: null };
  } catch {
    return {
      collections: loadedCollections,
      storageLock: { reason: 'unreadable', collectionNames },
    };
  }
}

/** Loads every collection. Never rejects, and never overwrites data that has no backup. */
export async function loadCollections(
  storage: KeyValueStorage,
  nowMs: number,
  backupId: string,
): Promise<LoadResult> {
  const defaults = createDefaultCollections(nowMs);
  const reads = await Promise.all(
    COLLECTION_NAMES.map(async (name) => ({
      name,
      ...(await readCollection(storage, name, defaults[name])),
    })),
  );
  const collections: Collections = {
    ...defaults,
    ...Object.fromEntries(reads.map(({ name, value }) => [name, value])),
  };

  const failedReads = reads.filter(({ status }) => status !== 'valid' && status !== 'damaged');
  if (failedReads.length > 0) {
    const isNewer = failedReads.some(({ status }) => status === 'newerVersion');
    const collectionNames = failedReads.map(({ name }) => name);
    return {
      collections,
      storageLock: { reason: isNewer ? 'newerVersion' : 'unreadable', collectionNames },
    };
  }

  const damagedCollections = reads.filter((read) => read.status === 'damaged');
  return damagedCollections.length > 0
    ? repairCollections(storage, collections, damagedCollections, backupId)
    : { collections, storageLock: null };
}
