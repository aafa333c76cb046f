/** The backup's settings, and this phone's index of what the server holds. */
import type { WrappedDataKey } from '@/crypto/backupKeys';
import { getPartCount } from '@/crypto/fileCipher';
import type { BackupStatus, CorruptRecordCounts } from '@/models/backup';
import type { BackupParameters } from '@/models/backupRequests';
import { defineCollection, defineRecord, READ_AS_ABSENT } from '@/storage/recordKeys';

import type { BackupFile, SegmentDescriptor } from './format';

export interface BackupKeys extends WrappedDataKey {
  parameters: BackupParameters;
  tokenHash: string;
}

/** What is needed to delete a file's blobs. */
export interface RemoteFile {
  blobKey: string;
  partCount: number;
}

export interface SegmentState extends CorruptRecordCounts {
  descriptor: SegmentDescriptor;
  /** The segment's own file and its media files, as far as the server lacks them. */
  pendingFiles: BackupFile[];
  /** Files of earlier revisions. The committed backup can need them until the next commit. */
  obsoleteFiles: RemoteFile[];
}

/** Absent while backup is off. */
export const backupStatusRecord = defineRecord<BackupStatus>('backup/status');
export const backupKeysRecord = defineRecord<BackupKeys>('backup/keys');
/** The `generation` of the latest commit request. */
export const generationRecord = defineRecord<number>('backup/generation');
/** The manifests that may be on the server. */
export const manifestFilesRecord = defineRecord<RemoteFile[]>(
  'backup/manifestFiles',
  READ_AS_ABSENT,
);
/** The parts of one large file that are already uploaded. */
export const uploadCheckpointRecord = defineRecord<RemoteFile>(
  'backup/uploadCheckpoint',
  READ_AS_ABSENT,
);
/** By segment name. */
export const segmentStates = defineCollection<SegmentState>('backup/segment', READ_AS_ABSENT);
/** The segment's own file and all its media files, by segment name. */
export const segmentFiles = defineCollection<BackupFile[]>('backup/segmentFiles', READ_AS_ABSENT);
/** Segments of deleted conversations whose files may still be on the server. */
export const retiredSegmentNamesRecord = defineRecord<string[]>(
  'backup/retiredSegmentNames',
  READ_AS_ABSENT,
);
/** Present from a restore until the blobs that the previous phone left are deleted. */
export const pendingOrphanDeletionRecord = defineRecord<true>(
  'backup/pendingOrphanDeletion',
  READ_AS_ABSENT,
);
/** The parent of all the records above. */
export const backupRecords = defineCollection<unknown>('backup');
/** Present from turning backup off until the server's copy and `backupRecords` are deleted. */
export const pendingDeletionRecord = defineRecord<true>('pendingBackupDeletion');

export function getRemoteFile(file: BackupFile): RemoteFile {
  return { blobKey: file.id, partCount: getPartCount(file) };
}
