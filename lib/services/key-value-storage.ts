export interface KeyValueStorage {
  /** Resolves with null when `key` has no value. */
  readValue(key: string): Promise<string | null>;
  writeValue(key: string, value: string): Promise<void>;
}
