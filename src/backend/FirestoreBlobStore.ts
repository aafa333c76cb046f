import {
  deleteDoc,
  doc,
  type DocumentReference,
  getDoc,
  increment,
  serverTimestamp,
  writeBatch,
} from 'firebase/firestore/lite';
import { z } from 'zod/v3';

import { AppError } from '@/models/AppError';
import { encodeBase64 } from '@/models/encoding';
import { getFreeBlobCount, getUploadCounterId, quotaSchema } from '@/models/quota';
import type { Base64Decoder } from '@/platform/Base64Decoder';
import type { BlobArea, BlobStore } from '@/platform/BlobStore';

import type { FirebaseClient } from './createFirebaseClient';
import { throwAppError } from './firebaseErrors';
import { invokeCallable, parseServerData } from './requests';

const blobSchema = z.object({ ciphertext: z.string() });

/**
 * One Firestore document per blob. It uses the lite SDK, so that envelopes never queue behind
 * blobs, and base64, because the SDK's React Native build converts `Bytes` one byte at a time.
 */
export class FirestoreBlobStore implements BlobStore {
  constructor(
    private readonly client: FirebaseClient,
    private readonly decodeBulkBase64: Base64Decoder,
    private readonly ownerId: string,
    private readonly area: BlobArea,
  ) {}

  put(blobKey: string, bytes: Uint8Array): Promise<void> {
    const blob = { ciphertext: encodeBase64(bytes), createdAt: serverTimestamp() };
    const counter = {
      count: increment(1),
      blobPath: `${this.area}/${blobKey}`,
      updatedAt: serverTimestamp(),
    };
    return writeBatch(this.client.liteFirestore)
      .set(this.getReference(this.area, blobKey), blob)
      .set(this.getReference('uploadCounters', getUploadCounterId(blobKey)), counter, {
        merge: true,
      })
      .commit()
      .catch(throwAppError);
  }

  async get(blobKey: string): Promise<Uint8Array | null> {
    const snapshot = await getDoc(this.getReference(this.area, blobKey)).catch(throwAppError);
    if (!snapshot.exists()) return null;
    const { ciphertext } = parseServerData(blobSchema, snapshot.data());
    try {
      return this.decodeBulkBase64(ciphertext);
    } catch (cause) {
      throw new AppError('malformed_data', 'Blob ciphertext is not valid base64', { cause });
    }
  }

  delete(blobKey: string): Promise<void> {
    return deleteDoc(this.getReference(this.area, blobKey)).catch(throwAppError);
  }

  async renewQuota(): Promise<number> {
    const quota = await invokeCallable(this.client.functions, 'renewQuota', {}, quotaSchema);
    return getFreeBlobCount(quota, this.area);
  }

  private getReference(collectionId: string, documentId: string): DocumentReference {
    return doc(this.client.liteFirestore, 'blobs', this.ownerId, collectionId, documentId);
  }
}
