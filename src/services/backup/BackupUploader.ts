import { hashBackupCode } from '@/crypto/backupKeys';
import { generateUuid } from '@/crypto/random';
import { AppError, hasErrorCode } from '@/models/AppError';
import { type CompletedBackup, computeFraction, type CorruptRecordCounts } from '@/models/backup';
import { encodeUtf8 } from '@/models/encoding';
import type { BlobStore } from '@/platform/BlobStore';
import { SCHEMA_VERSION } from '@/storage/schemaVersion';

import type { BackupContext } from './BackupDependencies';
import { estimateTransferredBytes } from './BackupFileStore';
import {
  type BackupFile,
  getManifestParameters,
  type Manifest,
  sumFileSizes,
  summarizeManifest,
} from './format';
import { listOrphanedFiles } from './orphanedFiles';
import {
  backupKeysRecord,
  generationRecord,
  getRemoteFile,
  manifestFilesRecord,
  pendingOrphanDeletionRecord,
  type RemoteFile,
  type SegmentState,
  segmentStates,
  uploadCheckpointRecord,
} from './records';
import { deleteRetiredSegments } from './retiredSegments';
import { listPendingFiles } from './takeSnapshot';

/** A restart repeats at most this many parts, which is 1 MB. */
const CHECKPOINT_INTERVAL_PART_COUNT = 16;

export interface UploadOptions {
  skipsNewMedia: boolean;
}

/** Uploads and commits one snapshot. It stores its progress, so that a later run continues it. */
export class BackupUploader {
  private readonly blobStore: BlobStore;
  private readonly totalByteCount: number;
  private readonly createdAt: number;
  private uploadedByteCount = 0;

  /** The uploader changes `states` as it stores them. */
  constructor(
    private readonly context: BackupContext,
    private readonly states: SegmentState[],
  ) {
    this.blobStore = context.backend.getBlobStore(context.identity.fingerprint, 'backup');
    this.totalByteCount = sumFileSizes(listPendingFiles(states));
    this.createdAt = context.clock.getWallTimeMs();
  }

  /** Skipped and unreadable media files stay pending. */
  async uploadFiles({ skipsNewMedia }: UploadOptions): Promise<void> {
    this.context.onProgress({ phase: 'uploading', fraction: 0 });
    for (const state of this.states) {
      const files = state.pendingFiles.filter(
        ({ namespace }) => !skipsNewMedia || namespace === 'backup',
      );
      for (const file of files) await this.uploadPendingFile(state, file);
    }
  }

  /** Must follow `uploadFiles`. The server keeps its previous backup until this succeeds. */
  async commitBackup(code: string): Promise<CompletedBackup> {
    const manifest: Manifest = {
      schemaVersion: SCHEMA_VERSION,
      createdAt: this.createdAt,
      identityKeys: this.context.identity.keys,
      segments: this.states.map(({ descriptor }) => descriptor),
      omittedFileIds: listPendingFiles(this.states).map(({ id }) => id),
    };
    await this.commitManifest(code, manifest);
    return {
      ...summarizeManifest(manifest),
      retainedRecordCount: this.sumRecordCounts('retainedRecordCount'),
      omittedRecordCount: this.sumRecordCounts('omittedRecordCount'),
    };
  }

  /** Must follow a successful `commitBackup`. */
  async deleteObsoleteFiles(): Promise<void> {
    const { database } = this.context;
    const manifestFiles = (await database.get(manifestFilesRecord)) ?? [];
    await this.deleteRemoteFiles(manifestFiles.slice(0, -1));
    await database.runTransaction((transaction) =>
      transaction.set(manifestFilesRecord, manifestFiles.slice(-1)),
    );
    for (const state of this.states.filter(({ obsoleteFiles }) => obsoleteFiles.length > 0)) {
      await this.deleteRemoteFiles(state.obsoleteFiles);
      await this.updateState(state, { obsoleteFiles: [] });
    }
    await deleteRetiredSegments(database, this.states, (files) => this.deleteRemoteFiles(files));
    await this.deleteOrphanedFiles(manifestFiles.at(-1));
  }

  private async deleteOrphanedFiles(manifestFile: RemoteFile | undefined): Promise<void> {
    const { database } = this.context;
    if (!(await database.get(pendingOrphanDeletionRecord))) return;
    if (!manifestFile) throw new AppError('storage_corrupt', 'manifestFilesRecord is missing');
    await this.deleteRemoteFiles(
      await listOrphanedFiles(this.context, this.states, manifestFile.blobKey),
    );
    await database.runTransaction((transaction) => transaction.remove(pendingOrphanDeletionRecord));
  }

  private sumRecordCounts(field: keyof CorruptRecordCounts): number {
    return this.states.reduce((sum, state) => sum + (state[field] ?? 0), 0);
  }

  /** An unreadable media file stays pending, and is omitted from this backup. */
  private async uploadPendingFile(state: SegmentState, file: BackupFile): Promise<void> {
    try {
      await this.uploadFile(file);
      await this.updateState(state, {
        pendingFiles: state.pendingFiles.filter(({ id }) => id !== file.id),
      });
      if (file.namespace === 'backup') await this.deleteLocalFile(file);
    } catch (error) {
      if (!hasErrorCode(error, 'file_unreadable', 'decryption_failed')) throw error;
      if (file.namespace === 'backup') {
        // No source has an empty revision, so the next run writes this segment again.
        await this.updateState(state, { descriptor: { ...state.descriptor, revision: '' } });
        throw error;
      }
      this.context.crashLog.recordError('backup.readFile', error);
    }
    this.uploadedByteCount += file.sizeBytes;
  }

  private async commitManifest(code: string, manifest: Manifest): Promise<void> {
    const { backend, crypto, database, fileStore } = this.context;
    const keys = await database.get(backupKeysRecord);
    if (!keys) throw new AppError('storage_corrupt', 'the backup keys record is missing');
    const file = await fileStore.writeCompressedFile(
      encodeUtf8(JSON.stringify(manifest)),
      getManifestParameters(crypto, keys.dataKey, generateUuid(crypto)),
    );
    const generation = await database.runTransaction(async (transaction) => {
      const manifestFiles = (await transaction.get(manifestFilesRecord)) ?? [];
      const nextGeneration = ((await transaction.get(generationRecord)) ?? 0) + 1;
      transaction.set(manifestFilesRecord, [...manifestFiles, getRemoteFile(file)]);
      transaction.set(generationRecord, nextGeneration);
      const checkpoint = await transaction.get(uploadCheckpointRecord);
      // The uploaded parts of a file that stays pending remain on the server.
      if (checkpoint && !manifest.omittedFileIds.includes(checkpoint.blobKey)) {
        transaction.remove(uploadCheckpointRecord);
      }
      return nextGeneration;
    });
    await this.uploadFile(file);
    await this.deleteLocalFile(file);
    await backend.backups.commitBackup({
      codeHash: hashBackupCode(crypto, code),
      tokenHash: keys.tokenHash,
      parameters: keys.parameters,
      wrappedDataKey: keys.wrappedDataKey,
      manifest: { id: file.id, sizeBytes: file.sizeBytes },
      generation,
    });
  }

  private async uploadFile(file: BackupFile): Promise<void> {
    const { database, fileStore, signal, transfers } = this.context;
    const checkpoint = await database.get(uploadCheckpointRecord);
    await transfers.uploadFile(
      {
        blobKey: file.id,
        blobStore: this.blobStore,
        file,
        files: fileStore.getVerifyingStore(file.namespace),
        onProgress: (partCount) => this.recordProgress(file, partCount),
        priority: 'background',
        signal,
      },
      checkpoint?.blobKey === file.id ? checkpoint.partCount : 0,
    );
  }

  private recordProgress(file: BackupFile, partCount: number): void {
    const { crashLog, database, onProgress } = this.context;
    const byteCount = this.uploadedByteCount + estimateTransferredBytes(file, partCount);
    onProgress({ phase: 'uploading', fraction: computeFraction(byteCount, this.totalByteCount) });
    if (partCount % CHECKPOINT_INTERVAL_PART_COUNT !== 0) return;
    crashLog.runInBackground(
      'backup.saveCheckpoint',
      database.runTransaction((transaction) =>
        transaction.set(uploadCheckpointRecord, { blobKey: file.id, partCount }),
      ),
    );
  }

  private deleteLocalFile({ id }: BackupFile): Promise<void> {
    return this.context.fileStore.getStore('backup').deleteFile(id);
  }

  private async deleteRemoteFiles(files: RemoteFile[]): Promise<void> {
    const { signal, transfers } = this.context;
    for (const { blobKey, partCount } of files) {
      await transfers.deleteParts({ blobKey, blobStore: this.blobStore, signal }, partCount);
    }
  }

  private updateState(state: SegmentState, changes: Partial<SegmentState>): Promise<void> {
    Object.assign(state, changes);
    return this.context.database.runTransaction((transaction) =>
      transaction.set(segmentStates.getKey(state.descriptor.name), state),
    );
  }
}
