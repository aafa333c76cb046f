/** Compares a snapshot with the account's quota, before anything is uploaded. */
import { getPartCount } from '@/crypto/fileCipher';
import { QUOTA_BYTES_PER_BLOB, requireQuota } from '@/models/quota';

import type { BackupContext } from './BackupDependencies';
import type { SegmentState } from './records';
import { listRetiredSegments } from './retiredSegments';
import { listPendingFiles } from './takeSnapshot';

/** A backup leaves this much of the quota free, so that the largest attachment can still be sent. */
export const RESERVED_QUOTA_BYTES = 128 * 1024 * 1024;

/**
 * Throws `quota_exceeded` unless the pending files fit. `requiresDeletion` is true if they fit only
 * after the obsolete files are deleted, which needs a commit that no longer refers to those.
 */
export async function planUpload(
  { backend, database, identity, signal, transfers }: BackupContext,
  states: SegmentState[],
): Promise<{ requiresDeletion: boolean }> {
  const blobStore = backend.getBlobStore(identity.fingerprint, 'backup');
  const freeCount = await transfers.fetchFreePartCount({ blobStore, signal });
  const pendingCount = listPendingFiles(states).reduce((sum, file) => sum + getPartCount(file), 0);
  const requiredCount = pendingCount + RESERVED_QUOTA_BYTES / QUOTA_BYTES_PER_BLOB;
  const obsoleteCount = [...states, ...(await listRetiredSegments(database, states))]
    .flatMap(({ obsoleteFiles }) => obsoleteFiles)
    .reduce((sum, { partCount }) => sum + partCount, 0);

  requireQuota(freeCount + obsoleteCount, requiredCount);
  return { requiresDeletion: freeCount < requiredCount };
}
