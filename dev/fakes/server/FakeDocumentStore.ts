import { SerialQueue } from '@/models/SerialQueue';
import type { Unsubscribe } from '@/platform/Unsubscribe';

import type {
  CollectionPath,
  DocumentStore,
  DocumentTransaction,
  StoredDocument,
} from '../../../functions/src/DocumentStore';

/** Firestore's documents in memory. Direct access is synchronous and bypasses the rules. */
export class FakeDocumentStore implements DocumentStore {
  private readonly collections = new Map<string, Map<string, unknown>>();
  private readonly subscriptions = new Set<{ collection: string; listener: () => void }>();
  private readonly transactionQueue = new SerialQueue();

  get<Data>(collection: CollectionPath<Data>, id: string): Data | null {
    return this.getCollection(collection).get(id) ?? null;
  }

  query<Data>(
    collection: CollectionPath<Data>,
    filter: Partial<NoInfer<Data>> = {},
  ): StoredDocument<Data>[] {
    const fields = Object.keys(filter) as (keyof Data)[];
    return [...this.getCollection(collection)]
      .filter(([, data]) => fields.every((field) => data[field] === filter[field]))
      .map(([id, data]) => ({ id, data }));
  }

  set<Data>(collection: CollectionPath<Data>, id: string, data: NoInfer<Data>): void {
    this.getCollection(collection).set(id, data);
    this.notifyListeners(collection);
  }

  delete(collection: string, id: string): void {
    this.getCollection(collection).delete(id);
    this.notifyListeners(collection);
  }

  deleteDocuments(collection: string, maxCount: number): Promise<number> {
    const ids = [...this.getCollection(collection).keys()].slice(0, maxCount);
    for (const id of ids) this.delete(collection, id);
    return Promise.resolve(ids.length);
  }

  listDocumentIds(collection: string, afterId: string | null, maxCount: number): Promise<string[]> {
    const ids = [...this.getCollection(collection).keys()].filter((id) => id > (afterId ?? ''));
    return Promise.resolve(ids.sort().slice(0, maxCount));
  }

  countDocuments(collection: string): Promise<number> {
    return Promise.resolve(this.getCollection(collection).size);
  }

  /** The two stores share the values, which no writer modifies in place. */
  copyDocumentsTo(target: FakeDocumentStore): void {
    for (const [path, collection] of this.collections) {
      for (const [id, data] of collection) target.set<unknown>(path, id, data);
    }
  }

  subscribe(collection: string, listener: () => void): Unsubscribe {
    const subscription = { collection, listener };
    this.subscriptions.add(subscription);
    return () => this.subscriptions.delete(subscription);
  }

  runTransaction<Result>(
    operation: (transaction: DocumentTransaction) => Promise<Result>,
  ): Promise<Result> {
    return this.transactionQueue.runTask(() => this.executeTransaction(operation));
  }

  private async executeTransaction<Result>(
    operation: (transaction: DocumentTransaction) => Promise<Result>,
  ): Promise<Result> {
    const writes: (() => void)[] = [];
    const resolveRead = <Value>(value: Value): Promise<Value> =>
      writes.length === 0
        ? Promise.resolve(value)
        : Promise.reject(new Error('A transaction must execute all reads before its first write'));
    const result = await operation({
      get: (collection, id) => resolveRead(this.get(collection, id)),
      query: (collection, filter) => resolveRead(this.query(collection, filter)),
      set: (collection, id, data) => writes.push(() => this.set(collection, id, data)),
      delete: (collection, id) => writes.push(() => this.delete(collection, id)),
    });
    writes.forEach((applyWrite) => applyWrite());
    return result;
  }

  private getCollection<Data>(path: CollectionPath<Data>): Map<string, Data> {
    const collection = this.collections.get(path) ?? new Map<string, unknown>();
    this.collections.set(path, collection);
    return collection as Map<string, Data>;
  }

  private notifyListeners(changedCollection: string): void {
    for (const { collection, listener } of this.subscriptions) {
      if (collection === changedCollection) {
        listener();
      }
    }
  }
}
