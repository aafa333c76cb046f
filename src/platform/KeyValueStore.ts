/** SQLite before Android 12 binds at most 999 variables in one statement. */
export const MAX_BATCH_KEY_COUNT = 500;
/** A row must fit Android's cursor window. */
export const MAX_VALUE_LENGTH = 512 * 1024;

/** Persistent string storage. Callers respect the limits above and serialise their writes. */
export interface KeyValueStore {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Makes later reads of `keys` faster. Only a store with a cache has it. */
  prefetchMany?(keys: string[]): Promise<void>;
  /** Writes all of `entries` or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
  clear(): Promise<void>;
}
