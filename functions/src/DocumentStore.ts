/**
 * The part of Firestore that the callables use. They depend on this interface alone, so the same
 * handlers run in Cloud Functions and in the in-memory server of the unit tests.
 */

/** The path of a collection whose documents have the type `Data`. */
export type CollectionPath<Data> = string & { readonly documentType?: Data };

export interface StoredDocument<Data> {
  id: string;
  data: Data;
}

/** As in Firestore, every read must precede the first write. */
export interface DocumentTransaction {
  get<Data>(collection: CollectionPath<Data>, id: string): Promise<Data | null>;
  /** Returns the documents whose fields equal those of `filter`. */
  query<Data>(
    collection: CollectionPath<Data>,
    filter: Partial<NoInfer<Data>>,
  ): Promise<StoredDocument<Data>[]>;
  set<Data extends object>(collection: CollectionPath<Data>, id: string, data: NoInfer<Data>): void;
  delete(collection: string, id: string): void;
}

export interface DocumentStore {
  /** Commits all writes of `operation` or none. `operation` can run more than once. */
  runTransaction<Result>(
    operation: (transaction: DocumentTransaction) => Promise<Result>,
  ): Promise<Result>;
  /** Deletes at most `maxCount` documents, not atomically, and returns their number. */
  deleteDocuments(collection: string, maxCount: number): Promise<number>;
  /** Returns at most `maxCount` ids above `afterId`, in ascending order. */
  listDocumentIds(collection: string, afterId: string | null, maxCount: number): Promise<string[]>;
  countDocuments(collection: string): Promise<number>;
}
