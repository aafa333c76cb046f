import {
  collection,
  type CollectionReference,
  deleteDoc,
  doc,
  type Firestore,
  getDoc,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore/lite';
import { z } from 'zod/v3';

import { AppError } from '@/models/AppError';
import { encodeBase64 } from '@/models/encoding';
import type { Base64Decoder } from '@/platform/Base64Decoder';
import type { BlobArea, BlobStore } from '@/platform/BlobStore';

import { throwAppError } from './firebaseErrors';
import { parseServerData } from './requests';

const blobSchema = z.object({ ciphertext: z.string() });

/**
 * One Firestore document per blob. It uses the lite SDK, so that envelopes never queue behind
 * blobs, and base64, because the SDK's React Native build converts `Bytes` one byte at a time.
 */
export class FirestoreBlobStore implements BlobStore {
  private readonly blobs: CollectionReference;

  constructor(
    firestore: Firestore,
    private readonly decodeBulkBase64: Base64Decoder,
    ownerId: string,
    area: BlobArea,
  ) {
    this.blobs = collection(firestore, 'blobs', ownerId, area);
  }

  put(blobKey: string, bytes: Uint8Array): Promise<void> {
    const data = { ciphertext: encodeBase64(bytes), createdAt: serverTimestamp() };
    return setDoc(doc(this.blobs, blobKey), data).catch(throwAppError);
  }

  async get(blobKey: string): Promise<Uint8Array | null> {
    const snapshot = await getDoc(doc(this.blobs, blobKey)).catch(throwAppError);
    if (!snapshot.exists()) return null;
    const { ciphertext } = parseServerData(blobSchema, snapshot.data());
    try {
      return this.decodeBulkBase64(ciphertext);
    } catch (cause) {
      throw new AppError('malformed_data', 'Blob ciphertext is not valid base64', { cause });
    }
  }

  delete(blobKey: string): Promise<void> {
    return deleteDoc(doc(this.blobs, blobKey)).catch(throwAppError);
  }
}
