import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@/lib/services/key-value-storage';

/** At up to 3 UTF-8 bytes per UTF-16 unit, a chunk stays below Android's 2 MB read limit. */
const MAX_CHUNK_LENGTH = 500_000;

/** `multiSet` is not atomic on iOS, so a value is never split there. */
export const iosStorage: KeyValueStorage = {
  readValue: (key) => AsyncStorage.getItem(key),
  writeValue: (key, value) => AsyncStorage.setItem(key, value),
};

function splitIntoChunks(value: string): string[] {
  const chunks: string[] = [];
  let startIndex = 0;
  while (startIndex < value.length) {
    let endIndex = startIndex + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair cannot be encoded as UTF-8.
    if (/[\uD800-\uDBFF]/.test(value.charAt(endIndex - 1))) endIndex -= 1;
    chunks.push(value.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}

function listChunkKeys(key: string, chunkCount: number): string[] {
  return Array.from({ length: chunkCount }, (_, index) => `${key}.chunk.${index}`);
}

/** `key` holds the chunk count. One `multiSet` transaction replaces the count and every chunk. */
export const androidStorage: KeyValueStorage = {
  async readValue(key) {
    const chunkCount = await AsyncStorage.getItem(key);
    if (chunkCount === null) return null;
    const entries = await AsyncStorage.multiGet(listChunkKeys(key, Number(chunkCount)));
    return entries.map(([, chunk]) => chunk).join('');
  },

  async writeValue(key, value) {
    const chunks = splitIntoChunks(value);
    const previousCount = Number(await AsyncStorage.getItem(key)) || 0;
    // Surplus chunks of a longer previous value are emptied, so deleted records do not remain.
    const chunkEntries = listChunkKeys(key, Math.max(chunks.length, previousCount)).map(
      (chunkKey, index): [string, string] => [chunkKey, chunks[index] ?? ''],
    );
    await AsyncStorage.multiSet([[key, String(chunks.length)], ...chunkEntries]);
  },
};
