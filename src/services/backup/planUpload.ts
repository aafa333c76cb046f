/** Compares a snapshot with the account's quota, before anything is uploaded. */
import { getPartCount } from '@/crypto/fileCipher';
import { QUOTA_BYTES_PER_BLOB, requireQuota } from '@/models/quota';
import type { Database } from '@/storage/Database';

import type { BackupContext } from './BackupDependencies';
import { type SegmentState, uploadCheckpointRecord } from './records';
import { listRetiredSegments } from './retiredSegments';
import { listPendingFiles } from './takeSnapshot';

/** A backup leaves this much of the quota free, so that the largest attachment can still be sent. */
export const RESERVED_QUOTA_BYTES = 128 * 1024 * 1024;

/** The parts before the upload checkpoint are on the server, which has counted them already. */
async function countPendingParts(database: Database, states: SegmentState[]): Promise<number> {
  const checkpoint = await database.get(uploadCheckpointRecord);
  return listPendingFiles(states).reduce((sum, file) => {
    const uploadedCount = checkpoint?.blobKey === file.id ? checkpoint.partCount : 0;
    return sum + getPartCount(file) - uploadedCount;
  }, 0);
}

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
  const pendingCount = await countPendingParts(database, states);
  const requiredCount = pendingCount + RESERVED_QUOTA_BYTES / QUOTA_BYTES_PER_BLOB;
  const obsoleteCount = [...states, ...(await listRetiredSegments(database, states))]
    .flatMap(({ obsoleteFiles }) => obsoleteFiles)
    .reduce((sum, { partCount }) => sum + partCount, 0);

  requireQuota(freeCount + obsoleteCount, requiredCount);
  return { requiresDeletion: freeCount < requiredCount };
}
