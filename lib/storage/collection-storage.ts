import * as v from 'valibot';

import type { KeyValueStorage } from '@/lib/services/key-value-storage';

import { COLLECTION_VALIDATORS, type CollectionName, type Collections } from './collections';
import { envelopeSchema } from './schemas';

const FORMAT_VERSION = 1;

export type CollectionRead<Value> =
  | { status: 'valid' | 'unreadable' | 'newerVersion'; value: Value }
  | { status: 'damaged'; value: Value; rawValue: string };

export function getStorageKey(name: CollectionName): string {
  return `parkstub.${name}`;
}

export function serializeCollection(data: Collections[CollectionName]): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

export function writeCollection<Name extends CollectionName>(
  storage: KeyValueStorage,
  name: Name,
  data: Collections[Name],
): Promise<void> {
  return storage.writeValue(getStorageKey(name), serializeCollection(data));
}

function parseEnvelope(rawValue: string): { version: number; data?: unknown } | null {
  try {
    return v.parse(envelopeSchema, JSON.parse(rawValue));
  } catch {
    return null;
  }
}

/** Reads and validates one collection. `value` is `defaults` when nothing of it is usable. */
export async function readCollection<Name extends CollectionName>(
  storage: KeyValueStorage,
  name: Name,
  defaults: Collections[Name],
): Promise<CollectionRead<Collections[Name]>> {
  let rawValue: string | null;
  try {
    rawValue = await storage.readValue(getStorageKey(name));
  } catch {
    return { status: 'unreadable', value: defaults };
  }
  if (rawValue === null) return { status: 'valid', value: defaults };

  const envelope = parseEnvelope(rawValue);
  if (envelope === null) return { status: 'damaged', value: defaults, rawValue };
  if (envelope.version > FORMAT_VERSION) return { status: 'newerVersion', value: defaults };

  const { value, isDamaged } = COLLECTION_VALIDATORS[name](envelope.data, defaults);
  return isDamaged ? { status: 'damaged', value, rawValue } : { status: 'valid', value };
}
