/** Compares a snapshot with the account's quota, before anything is uploaded. */
import { getPartCount } from '@/crypto/fileCipher';
import { QUOTA_BYTES_PER_BLOB, requireQuota } from '@/models/quota';
import type { Database } from '@/storage/Database';

import type { BackupContext } from './BackupDependencies';
import { pendingOrphanDeletionRecord, type SegmentState, uploadCheckpointRecord } from './records';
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

/** The blobs that a commit without the new media files would add. */
function countSegmentParts(states: SegmentState[]): number {
  return listPendingFiles(states)
    .filter(({ namespace }) => namespace === 'backup')
    .reduce((sum, file) => sum + getPartCount(file), 0);
}

async function countObsoleteParts(database: Database, states: SegmentState[]): Promise<number> {
  return [...states, ...(await listRetiredSegments(database, states))]
    .flatMap(({ obsoleteFiles }) => obsoleteFiles)
    .reduce((sum, { partCount }) => sum + partCount, 0);
}

/**
 * `requiresDeletion` is true if the pending files do not fit and deleting the obsolete ones helps,
 * which needs a commit that no longer refers to those. Throws `quota_exceeded` if it does not help.
 */
export async function planUpload(
  { backend, database, identity, signal, transfers }: BackupContext,
  states: SegmentState[],
): Promise<{ requiresDeletion: boolean }> {
  // The free count of this area excludes the backup's allowance, which is only for replacements.
  const blobStore = backend.getBlobStore(identity.fingerprint, 'attachments');
  const freeCount = await transfers.fetchFreePartCount({ blobStore, signal });
  const pendingCount = await countPendingParts(database, states);
  const requiredCount = pendingCount + RESERVED_QUOTA_BYTES / QUOTA_BYTES_PER_BLOB;
  if (pendingCount === 0 || freeCount >= requiredCount) return { requiresDeletion: false };

  // The number of orphaned blobs is unknown until a commit has let the run list them.
  if (await database.get(pendingOrphanDeletionRecord)) return { requiresDeletion: true };
  const obsoleteCount = await countObsoleteParts(database, states);
  const shrinksBackup = obsoleteCount > countSegmentParts(states);
  if (!shrinksBackup) requireQuota(freeCount + obsoleteCount, requiredCount);
  return { requiresDeletion: true };
}
