import { getReplicaKey, isReplicated, type RecordKey } from './recordKeys';

export interface RecordReader {
  /** Rejects with `storage_corrupt` if the record fails to decrypt and has no `recovery`. */
  get<Value>(key: RecordKey<Value>): Promise<Value | undefined>;
  getMany<Value>(keys: RecordKey<Value>[]): Promise<(Value | undefined)[]>;
}

/** Buffers changes until `Database` commits them together. Reads see the buffered changes. */
export class Transaction implements RecordReader {
  /** New values by record name; `undefined` removes the record. */
  readonly changes = new Map<string, unknown>();
  readonly commitCallbacks: (() => void)[] = [];
  private readonly readCache = new Map<string, unknown>();

  constructor(private readonly committedRecords: RecordReader) {}

  async get<Value>(key: RecordKey<Value>): Promise<Value | undefined> {
    const [value] = await this.getMany([key]);
    return value;
  }

  async getMany<Value>(keys: RecordKey<Value>[]): Promise<(Value | undefined)[]> {
    const { changes, readCache } = this;
    const uncachedKeys = keys.filter(({ name }) => !changes.has(name) && !readCache.has(name));
    const values = await this.committedRecords.getMany(uncachedKeys);
    uncachedKeys.forEach(({ name }, index) => readCache.set(name, values[index]));
    return keys.map(
      ({ name }) => (changes.has(name) ? changes : readCache).get(name) as Value | undefined,
    );
  }

  set<Value>(key: RecordKey<Value>, value: NoInfer<Value>): void {
    this.changes.set(key.name, value);
    if (isReplicated(key)) this.changes.set(getReplicaKey(key).name, value);
  }

  remove(key: RecordKey<unknown>): void {
    this.set(key, undefined);
  }

  /** Runs `callback` only if the commit succeeds. Memory state must change here, not earlier. */
  afterCommit(callback: () => void): void {
    this.commitCallbacks.push(callback);
  }
}
