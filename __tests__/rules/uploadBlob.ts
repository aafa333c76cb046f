import { doc, increment, serverTimestamp, writeBatch } from 'firebase/firestore';

export function createBlobFields() {
  return { ciphertext: 'AAAA', createdAt: serverTimestamp() };
}

/** Returns the writes of `FirestoreBlobStore.put`. `overrides` changes the blob's fields. */
export function createUploadBatch(firestore, path: string, overrides = {}) {
  const [, ownerId, area, blobKey] = path.split('/');
  const counterPath = `blobs/${ownerId}/uploadCounters/${blobKey.at(-1)}`;
  const counterFields = {
    count: increment(1),
    blobPath: `${area}/${blobKey}`,
    updatedAt: serverTimestamp(),
  };
  return writeBatch(firestore)
    .set(doc(firestore, path), { ...createBlobFields(), ...overrides })
    .set(doc(firestore, counterPath), counterFields, { merge: true });
}

export function uploadBlob(firestore, path: string, overrides?) {
  return createUploadBatch(firestore, path, overrides).commit();
}
