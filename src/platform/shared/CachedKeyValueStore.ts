import type { KeyValueStore } from '@/platform/KeyValueStore';

/** The limit on the characters of all cached keys and values. */
export const MAX_CACHE_LENGTH = 512 * 1024;

type Entry = [key: string, value: string | null];

function getEntryLength(...[key, value]: Entry): number {
  return key.length + (value?.length ?? 0);
}

/**
 * A write-through LRU cache for reads of one key. A transaction makes those in sequence, mostly for
 * the same few records, and each costs a round trip to the storage thread. Reads of several keys
 * bypass it, so that a scan evicts nothing. It must be the only writer of `store`.
 */
export class CachedKeyValueStore implements KeyValueStore {
  /** Least recently used first. `null` means that the key is absent. */
  private readonly values = new Map<string, string | null>();
  private cachedLength = 0;
  private startedWriteCount = 0;
  private settledWriteCount = 0;

  constructor(private readonly store: KeyValueStore) {}

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    const [key] = keys;
    if (key === undefined || keys.length > 1) return this.store.getMany(keys);
    return { [key]: await this.readValue(key) };
  }

  async prefetchMany(keys: string[]): Promise<void> {
    await this.readIntoCache(keys);
  }

  setMany(entries: Record<string, string>): Promise<void> {
    return this.runWrite(Object.entries(entries), () => this.store.setMany(entries));
  }

  removeMany(keys: string[]): Promise<void> {
    return this.runWrite(
      keys.map((key) => [key, null]),
      () => this.store.removeMany(keys),
    );
  }

  getAllKeys(): Promise<string[]> {
    return this.store.getAllKeys();
  }

  clear(): Promise<void> {
    this.evictAllKeys();
    // A write that is pending now can cache its values before `store` is cleared.
    return this.runWrite([], () => this.store.clear().finally(() => this.evictAllKeys()));
  }

  private async readValue(key: string): Promise<string | null> {
    const cachedValue = this.values.get(key);
    if (cachedValue !== undefined) {
      this.cacheValue(key, cachedValue);
      return cachedValue;
    }
    return (await this.readIntoCache([key]))[key] ?? null;
  }

  private async readIntoCache(keys: string[]): Promise<Record<string, string | null>> {
    const { settledWriteCount } = this;
    const values = await this.store.getMany(keys);
    // A read that overlaps a write can return the value that the write replaces.
    if (this.startedWriteCount === settledWriteCount) {
      for (const key of keys) this.cacheValue(key, values[key] ?? null);
    }
    return values;
  }

  /** If `write` fails, the keys of `entries` stay uncached, because their values are unknown. */
  private async runWrite(entries: Entry[], write: () => Promise<void>): Promise<void> {
    for (const [key] of entries) this.evictKey(key);
    this.startedWriteCount += 1;
    try {
      await write();
      for (const [key, value] of entries) this.cacheValue(key, value);
    } finally {
      this.settledWriteCount += 1;
    }
  }

  private cacheValue(key: string, value: string | null): void {
    this.evictKey(key);
    this.values.set(key, value);
    this.cachedLength += getEntryLength(key, value);
    for (const oldestKey of this.values.keys()) {
      if (this.cachedLength <= MAX_CACHE_LENGTH) break;
      this.evictKey(oldestKey);
    }
  }

  private evictAllKeys(): void {
    this.values.clear();
    this.cachedLength = 0;
  }

  private evictKey(key: string): void {
    const value = this.values.get(key);
    if (value === undefined) return;
    this.values.delete(key);
    this.cachedLength -= getEntryLength(key, value);
  }
}
