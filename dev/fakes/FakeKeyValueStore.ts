import {
  type KeyValueStore,
  MAX_BATCH_KEY_COUNT,
  MAX_VALUE_LENGTH,
} from '@/platform/KeyValueStore';

/** In-memory storage that enforces the phone's limits. */
export class FakeKeyValueStore implements KeyValueStore {
  readonly values = new Map<string, string>();
  /** The number of writes that succeed before every later one fails. 0 simulates a full disk. */
  remainingWriteCount = Infinity;
  readKeyCount = 0;

  getMany(keys: string[]): Promise<Record<string, string | null>> {
    return this.runBatch(keys, () => {
      this.readKeyCount += keys.length;
      // V8 caches a limited number of object shapes, so the cost of filling an ordinary object
      // depends on which keys the process used first. That would distort the benchmarks.
      const entries = Object.create(null) as Record<string, string | null>;
      for (const key of keys) entries[key] = this.values.get(key) ?? null;
      return entries;
    });
  }

  setMany(entries: Record<string, string>): Promise<void> {
    return this.runBatch(Object.keys(entries), () => {
      if (Object.values(entries).some((value) => value.length > MAX_VALUE_LENGTH)) {
        throw new RangeError(`a value exceeds ${MAX_VALUE_LENGTH} characters`);
      }
      this.countWrite();
      for (const [key, value] of Object.entries(entries)) this.values.set(key, value);
    });
  }

  removeMany(keys: string[]): Promise<void> {
    return this.runBatch(keys, () => {
      this.countWrite();
      for (const key of keys) this.values.delete(key);
    });
  }

  getAllKeys(): Promise<string[]> {
    this.readKeyCount += this.values.size;
    return Promise.resolve([...this.values.keys()]);
  }

  clear(): Promise<void> {
    this.values.clear();
    return Promise.resolve();
  }

  private runBatch<Result>(keys: string[], operation: () => Result): Promise<Result> {
    if (keys.length > MAX_BATCH_KEY_COUNT) {
      return Promise.reject(new RangeError(`${keys.length} keys exceed ${MAX_BATCH_KEY_COUNT}`));
    }
    return Promise.resolve().then(operation);
  }

  private countWrite(): void {
    if (this.remainingWriteCount <= 0) throw new Error('database or disk is full');
    this.remainingWriteCount -= 1;
  }
}
