/** A full part with its tags. firestore.rules enforces the same limit, on the base64 length. */
export const MAX_BLOB_SIZE_BYTES = 66 * 1024;

export type BlobArea = 'attachments' | 'backup';

/**
 * Remote storage of ciphertext, scoped to one owner and area. A `blobKey` is 1 to 100 letters,
 * digits, hyphens and underscores, and ends with a digit. Methods reject with `server_unreachable`
 * or `server_refused`, and have no timeout.
 */
export interface BlobStore {
  /** Replaces an existing blob, so that a retry is safe. Refused when the quota needs renewal. */
  put(blobKey: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to null if the blob does not exist. */
  get(blobKey: string): Promise<Uint8Array | null>;
  /** Succeeds if the blob does not exist. */
  delete(blobKey: string): Promise<void>;
  /** Has the server count the caller's blobs in both areas, and resolves to how many more fit in this one. */
  renewQuota(): Promise<number>;
}
