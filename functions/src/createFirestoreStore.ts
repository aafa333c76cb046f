import { FieldPath, type Firestore, type Query, type Transaction } from 'firebase-admin/firestore';

import { deleteQueryResults } from './deleteQueryResults';
import type { CollectionPath, DocumentStore, DocumentTransaction } from './DocumentStore';

export function createFirestoreStore(firestore: Firestore): DocumentStore {
  return {
    runTransaction: (operation) =>
      firestore.runTransaction((transaction) => operation(wrapTransaction(firestore, transaction))),
    deleteDocuments: (collection, maxCount) =>
      deleteQueryResults(firestore.collection(collection), { maxCount }),
    async listDocumentIds(collection, afterId, maxCount) {
      const query = firestore.collection(collection).orderBy(FieldPath.documentId()).select();
      const { docs } = await (afterId ? query.startAfter(afterId) : query).limit(maxCount).get();
      return docs.map(({ id }) => id);
    },
    async countDocuments(collection) {
      const snapshot = await firestore.collection(collection).count().get();
      return snapshot.data().count;
    },
  };
}

function wrapTransaction(firestore: Firestore, transaction: Transaction): DocumentTransaction {
  return {
    async get<Data>(collection: CollectionPath<Data>, id: string) {
      const snapshot = await transaction.get(firestore.collection(collection).doc(id));
      return snapshot.exists ? (snapshot.data() as Data) : null;
    },
    async query<Data>(collection: CollectionPath<Data>, filter: Partial<Data>) {
      let query: Query = firestore.collection(collection);
      for (const [field, value] of Object.entries(filter)) {
        query = query.where(field, '==', value);
      }
      const { docs } = await transaction.get(query);
      return docs.map((snapshot) => ({ id: snapshot.id, data: snapshot.data() as Data }));
    },
    set: (collection, id, data) => transaction.set(firestore.collection(collection).doc(id), data),
    delete: (collection, id) => transaction.delete(firestore.collection(collection).doc(id)),
  };
}
