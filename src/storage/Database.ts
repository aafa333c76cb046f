import { AppError } from '@/models/AppError';
import { SerialQueue } from '@/models/SerialQueue';
import type { Base64Decoder } from '@/platform/Base64Decoder';
import type { CryptoProvider } from '@/platform/CryptoProvider';
import { type KeyValueStore, MAX_BATCH_KEY_COUNT } from '@/platform/KeyValueStore';

import { KeyCache } from './KeyCache';
import { Quarantine } from './Quarantine';
import { RecordCipher } from './RecordCipher';
import {
  type Collection,
  getCollectionName,
  getReplicaKey,
  isReplicated,
  type KeyPart,
  type RecordKey,
} from './recordKeys';
import { type RecordReader, Transaction } from './Transaction';

/** `setMany` cannot remove, so a commit writes this value and a later task removes the key. */
const TOMBSTONE = '-';

export interface DatabaseDependencies {
  keyValueStore: KeyValueStore;
  crypto: CryptoProvider;
  storageKey: Uint8Array;
  decodeBulkBase64?: Base64Decoder;
  /** Receives the failures that no caller awaits. */
  onError: (error: unknown) => void;
}

export interface ReadResult<Value> {
  /** The name and value of each record that exists, in the order of the keys. */
  entries: [string, Value][];
  /** The records that fail to decrypt and cannot be rebuilt. */
  corruptNames: string[];
}

function getFallback<Value>(key: RecordKey<Value>): Value | undefined {
  const { name, recovery } = key;
  if (recovery && !isReplicated(key)) return 'fallback' in recovery ? recovery.fallback : undefined;
  const collectionName = getCollectionName(name);
  throw new AppError('storage_corrupt', `a corrupt "${collectionName}" record has no recovery`);
}

/** Encrypted JSON records with serialised, atomic transactions. */
export class Database implements RecordReader {
  private readonly cipher: RecordCipher;
  private readonly keyCache: KeyCache;
  private readonly quarantine: Quarantine;
  private readonly writeQueue = new SerialQueue();
  private readonly tombstoneNames = new Set<string>();
  private isClosed = false;

  constructor(private readonly dependencies: DatabaseDependencies) {
    const { crypto, decodeBulkBase64, storageKey } = dependencies;
    this.cipher = new RecordCipher(crypto, storageKey, decodeBulkBase64);
    this.keyCache = new KeyCache(dependencies.keyValueStore);
    this.quarantine = new Quarantine({ ...dependencies, keyCache: this.keyCache });
  }

  async get<Value>(key: RecordKey<Value>): Promise<Value | undefined> {
    const [value] = await this.getMany([key]);
    return value;
  }

  async getMany<Value>(keys: RecordKey<Value>[]): Promise<(Value | undefined)[]> {
    const { entries, corruptNames } = await this.readRecords(keys);
    const valuesByName = new Map(entries);
    return keys.map((key) =>
      corruptNames.includes(key.name) ? getFallback(key) : valuesByName.get(key.name),
    );
  }

  /** Returns the records that exist, in order. A corrupt record is rebuilt or skipped. */
  async getReadable<Value>(keys: RecordKey<Value>[]): Promise<Value[]> {
    return (await this.readRecords(keys)).entries.map(([, value]) => value);
  }

  /** Replaces the round trips of later single reads of `keys` with one. It decrypts nothing. */
  async prefetchRecords(keys: RecordKey<unknown>[]): Promise<void> {
    await this.dependencies.keyValueStore.prefetchMany?.(keys.map(({ name }) => name));
  }

  /** Every read goes through here, so every corrupt record is reported. */
  async readRecords<Value>(keys: RecordKey<Value>[]): Promise<ReadResult<Value>> {
    const storedValues = await this.readStoredValues(keys);
    const result: ReadResult<Value> = { entries: [], corruptNames: [] };
    for (const key of keys) {
      const { name } = key;
      const storedValue = storedValues.get(name);
      if (typeof storedValue !== 'string' || storedValue === TOMBSTONE) continue;
      try {
        result.entries.push([name, this.cipher.decryptRecord(name, storedValue) as Value]);
      } catch (error) {
        this.quarantine.reportRecord(name, storedValue, error);
        const value = await this.rebuildValue(key);
        if (value === undefined) result.corruptNames.push(name);
        else result.entries.push([name, value]);
      }
    }
    return result;
  }

  /**
   * Returns the keys below `parts`, sorted by name; a listed record can already be removed.
   * The first call for a collection scans every key of the store, so launching, opening a chat and
   * sending must not call it.
   */
  async listKeys<Value>(
    collection: Collection<Value>,
    ...parts: KeyPart[]
  ): Promise<RecordKey<Value>[]> {
    const prefix = `${collection.getKey(...parts).name}/`;
    const names = await this.keyCache.listNames(getCollectionName(prefix));
    return names
      .filter((name) => name.startsWith(prefix))
      .sort()
      .map((name) => ({ name }));
  }

  /**
   * Runs `operation` after all earlier transactions, then commits its changes or none of them.
   * `operation` must not await another transaction or the network, and can change at most
   * `MAX_BATCH_KEY_COUNT` records.
   */
  runTransaction<Result>(
    operation: (transaction: Transaction) => Result | Promise<Result>,
  ): Promise<Result> {
    return this.writeQueue.runTask(async () => {
      if (this.isClosed) throw new AppError('storage_write_failed', 'the database is closed');
      const transaction = new Transaction(this);
      const result = await operation(transaction);
      await this.commitChanges(transaction.changes);
      for (const callback of transaction.commitCallbacks) this.runCommitCallback(callback);
      return result;
    });
  }

  /** Removes any number of records in order, in several transactions if one cannot hold them. */
  async removeRecords(keys: RecordKey<unknown>[]): Promise<void> {
    for (let offset = 0; offset < keys.length; offset += MAX_BATCH_KEY_COUNT) {
      const batch = keys.slice(offset, offset + MAX_BATCH_KEY_COUNT);
      await this.runTransaction((transaction) => batch.forEach((key) => transaction.remove(key)));
    }
  }

  /** Finishes the queued transactions and refuses later ones. */
  close(): Promise<void> {
    return this.writeQueue.runTask(() => {
      this.isClosed = true;
      return Promise.resolve();
    });
  }

  private async readStoredValues(keys: RecordKey<unknown>[]): Promise<Map<string, string | null>> {
    const storedValues = new Map<string, string | null>();
    for (let offset = 0; offset < keys.length; offset += MAX_BATCH_KEY_COUNT) {
      const names = keys.slice(offset, offset + MAX_BATCH_KEY_COUNT).map(({ name }) => name);
      const batch = await this.dependencies.keyValueStore.getMany(names);
      for (const name of names) storedValues.set(name, batch[name] ?? null);
    }
    return storedValues;
  }

  private async rebuildValue<Value>(key: RecordKey<Value>): Promise<Value | undefined> {
    const { parts = [], recovery } = key;
    if (isReplicated(key)) return (await this.getReadable([getReplicaKey(key)]))[0];
    return recovery && 'rebuild' in recovery
      ? recovery.rebuild(this, ...parts.map(String))
      : undefined;
  }

  private async commitChanges(changes: Map<string, unknown>): Promise<void> {
    if (changes.size === 0) return;
    const entries: Record<string, string> = {};
    for (const [name, value] of changes) {
      entries[name] = value === undefined ? TOMBSTONE : this.cipher.encryptRecord(name, value);
    }
    try {
      await this.quarantine.preserveRecords(changes);
      await this.dependencies.keyValueStore.setMany(entries);
    } catch (cause) {
      throw new AppError('storage_write_failed', `setMany failed for ${changes.size} records`, {
        cause,
      });
    }
    for (const [name, value] of changes) {
      this.keyCache.addName(name);
      if (value === undefined) this.tombstoneNames.add(name);
      else this.tombstoneNames.delete(name);
    }
    this.writeQueue.runTask(() => this.removeTombstones()).catch(this.dependencies.onError);
  }

  /** The changes are stored, so a failing callback must neither reject nor skip the others. */
  private runCommitCallback(callback: () => void): void {
    try {
      callback();
    } catch (error) {
      this.dependencies.onError(error);
    }
  }

  private async removeTombstones(): Promise<void> {
    const names = [...this.tombstoneNames].slice(0, MAX_BATCH_KEY_COUNT);
    if (names.length === 0 || this.isClosed) return;
    await this.dependencies.keyValueStore.removeMany(names);
    for (const name of names) {
      this.keyCache.removeName(name);
      this.tombstoneNames.delete(name);
    }
  }
}
