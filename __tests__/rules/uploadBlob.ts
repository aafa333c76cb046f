import { doc, increment, serverTimestamp, writeBatch } from 'firebase/firestore';

export function createBlobFields() {
  return { ciphertext: 'AAAA', createdAt: serverTimestamp() };
}

/** Returns the writes of `FirestoreBlobStore.put`. `blob` and `counter` override their fields. */
export function createUploadBatch(firestore, path: string, { blob = {}, counter = {} } = {}) {
  const [, ownerId, area, blobKey] = path.split('/');
  const counterPath = `blobs/${ownerId}/uploadCounters/${blobKey.at(-1)}`;
  const counterFields = {
    count: increment(1),
    blobPath: `${area}/${blobKey}`,
    updatedAt: serverTimestamp(),
  };
  return writeBatch(firestore)
    .set(doc(firestore, path), { ...createBlobFields(), ...blob })
    .set(doc(firestore, counterPath), { ...counterFields, ...counter }, { merge: true });
}

export function uploadBlob(firestore, path: string, overrides?) {
  return createUploadBatch(firestore, path, overrides).commit();
}
