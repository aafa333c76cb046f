/**
 * The limit on an account's blobs. firestore.rules makes each upload increment a counter, up to a
 * limit that only `renewQuota` writes. See docs/reference/server.md.
 */
import { z } from 'zod/v3';

import {
  BACKUP_ALLOWANCE_BYTES,
  type Quota,
  QUOTA_BYTES_PER_BLOB,
  UPLOAD_COUNTER_IDS,
} from '@/models/quota';

import { requireActivePhone } from './accounts';
import { ACCOUNTS, getBlobsPath, getUploadCountersPath } from './collections';
import { type Callable, defineCallable } from './defineCallable';
import type { DocumentStore, DocumentTransaction } from './DocumentStore';

const BACKUP_ALLOWANCE_BLOB_COUNT = BACKUP_ALLOWANCE_BYTES / QUOTA_BYTES_PER_BLOB;

interface UploadCounter {
  id: string;
  count: number;
}

/** The callable counts the caller's blobs, and divides the free space among the upload counters. */
export function createRenewQuota(getLimitBytes: () => number): Callable<Quota> {
  return defineCallable(z.object({}).strict(), ({ caller, store }) =>
    store.runTransaction(async (transaction) => {
      const { fingerprint, ...account } = await requireActivePhone(transaction, caller);
      // Reading the counters first excludes uploads until the commit, so blobCount cannot grow.
      const counters = await readUploadCounters(transaction, fingerprint);
      const blobCount = await countBlobs(store, fingerprint);

      const maxBlobCount = Math.floor(getLimitBytes() / QUOTA_BYTES_PER_BLOB);
      // A backup can still shrink under a lowered limit. Above the limit the baseline never
      // increases, so repeated renewals grant the allowance only once.
      const baselineBlobCount = Math.max(
        maxBlobCount,
        Math.min(account.baselineBlobCount ?? blobCount, blobCount),
      );
      const attachments = divideFreeSpace(counters, maxBlobCount - blobCount);
      const backup = divideFreeSpace(
        counters,
        baselineBlobCount + BACKUP_ALLOWANCE_BLOB_COUNT - blobCount,
      );
      transaction.set(ACCOUNTS, fingerprint, {
        ...account,
        baselineBlobCount,
        uploadLimits: attachments.limits,
        backupUploadLimits: backup.limits,
      });
      return { freeBlobCount: attachments.freeCount, freeBackupBlobCount: backup.freeCount };
    }),
  );
}

/** `unusedCount` is negative if the account exceeds its limit. */
function divideFreeSpace(
  counters: UploadCounter[],
  unusedCount: number,
): { limits: Record<string, number>; freeCount: number } {
  const share = Math.floor(Math.max(unusedCount, 0) / counters.length);
  return {
    limits: Object.fromEntries(counters.map(({ id, count }) => [id, count + share])),
    // A remainder below the number of counters gives no share, so it is not reported as free.
    freeCount: Math.max(unusedCount - (counters.length - 1), 0),
  };
}

function readUploadCounters(
  transaction: DocumentTransaction,
  ownerId: string,
): Promise<UploadCounter[]> {
  return Promise.all(
    UPLOAD_COUNTER_IDS.map(async (id) => {
      const counter = await transaction.get(getUploadCountersPath(ownerId), id);
      return { id, count: counter?.count ?? 0 };
    }),
  );
}

async function countBlobs(store: DocumentStore, ownerId: string): Promise<number> {
  const [attachmentCount, backupCount] = await Promise.all([
    store.countDocuments(getBlobsPath(ownerId, 'attachments')),
    store.countDocuments(getBlobsPath(ownerId, 'backup')),
  ]);
  return attachmentCount + backupCount;
}
