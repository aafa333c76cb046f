/** firestore.rules enforces the same limit, on the base64 length. */
export const MAX_BLOB_SIZE_BYTES = 96 * 1024;

export type BlobArea = 'attachments' | 'backup';

/**
 * Remote storage of ciphertext, scoped to one owner and area. A `blobKey` is 1 to 100 letters,
 * digits, hyphens and underscores. Methods reject with `server_unreachable` or `server_refused`,
 * and have no timeout.
 */
export interface BlobStore {
  /** Replaces an existing blob, so that a retry is safe. */
  put(blobKey: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to null if the blob does not exist. */
  get(blobKey: string): Promise<Uint8Array | null>;
  /** Succeeds if the blob does not exist. */
  delete(blobKey: string): Promise<void>;
}
