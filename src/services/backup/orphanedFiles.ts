/** Finds the blobs that the previous phone uploaded and this phone's index lacks. */
import { withAbortSignal } from '@/services/transfers/cancellation';
import { parsePartKey } from '@/services/transfers/TransferEngine';

import type { BackupContext } from './BackupDependencies';
import { type RemoteFile, segmentFiles, type SegmentState } from './records';

/**
 * Returns the files on the server that the committed backup does not refer to. It returns none if
 * a segment's file list is corrupt, because that segment's files would count as orphaned.
 */
export async function listOrphanedFiles(
  { backend, database, signal }: BackupContext,
  committedStates: SegmentState[],
  manifestId: string,
): Promise<RemoteFile[]> {
  const fileLists = await database.getReadable(
    committedStates.map(({ descriptor }) => segmentFiles.getKey(descriptor.name)),
  );
  if (fileLists.length < committedStates.length) return [];
  const referencedIds = new Set([manifestId, ...fileLists.flat().map(({ id }) => id)]);

  const partCounts = new Map<string, number>();
  let partKeys: string[] = [];
  do {
    partKeys = await withAbortSignal(signal, backend.backups.listBackupBlobs(partKeys.at(-1)));
    for (const part of partKeys.map(parsePartKey)) {
      if (!part || referencedIds.has(part.blobKey)) continue;
      partCounts.set(part.blobKey, Math.max(partCounts.get(part.blobKey) ?? 0, part.partIndex + 1));
    }
  } while (partKeys.length > 0);
  return [...partCounts].map(([blobKey, partCount]) => ({ blobKey, partCount }));
}
