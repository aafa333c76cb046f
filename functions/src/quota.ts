/**
 * The limit on an account's blobs. firestore.rules makes each upload increment a counter, up to a
 * limit that only `renewQuota` writes. See docs/reference/server.md.
 */
import { z } from 'zod/v3';

import { type Quota, QUOTA_BYTES_PER_BLOB, UPLOAD_COUNTER_IDS } from '@/models/quota';

import { requireActivePhone } from './accounts';
import { ACCOUNTS, getBlobsPath, getUploadCountersPath } from './collections';
import { type Callable, defineCallable } from './defineCallable';
import type { DocumentStore, DocumentTransaction } from './DocumentStore';

/** The callable counts the caller's blobs, and divides the free space among the upload counters. */
export function createRenewQuota(getLimitBytes: () => number): Callable<Quota> {
  return defineCallable(z.object({}).strict(), ({ caller, store }) =>
    store.runTransaction(async (transaction) => {
      const { fingerprint, ...account } = await requireActivePhone(transaction, caller);
      // Reading the counters first excludes uploads until the commit, so blobCount cannot grow.
      const counters = await readUploadCounters(transaction, fingerprint);
      const blobCount = await countBlobs(store, fingerprint);

      const maxBlobCount = Math.floor(getLimitBytes() / QUOTA_BYTES_PER_BLOB);
      const unusedCount = Math.max(maxBlobCount - blobCount, 0);
      const allowance = Math.floor(unusedCount / counters.length);
      const uploadLimits = Object.fromEntries(
        counters.map(({ id, count }) => [id, count + allowance]),
      );
      transaction.set(ACCOUNTS, fingerprint, { ...account, uploadLimits });
      // A remainder below the number of counters gives no allowance, so it is not reported as free.
      return { freeBlobCount: Math.max(unusedCount - (counters.length - 1), 0) };
    }),
  );
}

function readUploadCounters(
  transaction: DocumentTransaction,
  ownerId: string,
): Promise<{ id: string; count: number }[]> {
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
