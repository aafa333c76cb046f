/**
 * The storage quota's units, shared by the app and the Cloud Functions.
 * See docs/reference/server.md.
 */
import { z } from 'zod/v3';

import type { BlobArea } from '@/platform/BlobStore';

import { AppError } from './AppError';
import { MAX_CHUNK_SIZE_BYTES } from './encryptedFile';

/** Every blob counts as one full part, because Firestore can count documents but not their bytes. */
export const QUOTA_BYTES_PER_BLOB = MAX_CHUNK_SIZE_BYTES;

/** There are several counters, so that the concurrent uploads of one file never contend for one. */
export const UPLOAD_COUNTER_IDS = ['0', '1', '2', '3', '4', '5', '6', '7', '8', '9'];

/** Each counter's limit until the account's first `renewQuota`. firestore.rules has the same. */
export const INITIAL_UPLOAD_LIMIT = 100;

/** A backup can exceed the quota by this much, because it is uploaded before the old one is deleted. */
export const BACKUP_ALLOWANCE_BYTES = 64 * 1024 * 1024;

export const quotaSchema = z.object({
  freeBlobCount: z.number().int().nonnegative(),
  /** Includes `BACKUP_ALLOWANCE_BYTES`. */
  freeBackupBlobCount: z.number().int().nonnegative(),
});
export type Quota = z.infer<typeof quotaSchema>;

export function getUploadCounterId(blobKey: string): string {
  return blobKey.slice(-1);
}

export function getFreeBlobCount(quota: Quota, area: BlobArea): number {
  return area === 'backup' ? quota.freeBackupBlobCount : quota.freeBlobCount;
}

export function requireQuota(freeBlobCount: number, requiredBlobCount: number): void {
  if (freeBlobCount < requiredBlobCount) {
    throw new AppError(
      'quota_exceeded',
      `${freeBlobCount} blobs are free, ${requiredBlobCount} required`,
    );
  }
}
