import { AppError, hasErrorCode } from '@/models/AppError';
import { computeFraction } from '@/models/backup';
import { parseJson } from '@/models/parsing';
import type { BlobStore } from '@/platform/BlobStore';
import { requireFreeSpace } from '@/services/attachments/transferPolicy';
import { estimateTransferredBytes } from '@/services/backup/BackupFileStore';
import {
  type BackupFile,
  fileNamespaceSchema,
  type Manifest,
  manifestSchema,
  summarizeManifest,
} from '@/services/backup/format';
import { throwIfAborted } from '@/services/transfers/cancellation';
import { SCHEMA_VERSION } from '@/storage/schemaVersion';

import type { RestoreContext } from './RestoreContext';

/** Stored records are larger than their JSON, because of base64 and the database's index. */
const RECORD_STORAGE_OVERHEAD_RATIO = 2;

/** Downloads and authenticates every file of one backup, after the parts that are on disk. */
export class BackupDownloader {
  private readonly blobStore: BlobStore;
  private totalByteCount = Infinity;
  private downloadedByteCount = 0;

  constructor(
    private readonly context: RestoreContext,
    ownerId: string,
  ) {
    this.blobStore = context.backend.getBlobStore(ownerId, 'backup');
  }

  async downloadBackup(manifestFile: BackupFile): Promise<Manifest> {
    const manifest = await this.downloadManifest(manifestFile);
    this.totalByteCount = manifestFile.sizeBytes + summarizeManifest(manifest).sizeBytes;

    const mediaFiles: BackupFile[] = [];
    for (const descriptor of manifest.segments) {
      await this.downloadFile(descriptor.file);
      const segment = await this.context.fileStore.readSegment(descriptor.file);
      mediaFiles.push(
        ...segment.mediaFiles.filter(({ id }) => !manifest.omittedFileIds.includes(id)),
      );
    }
    // An interrupted restore of another backup can have left files.
    const retainedFiles = [...mediaFiles, ...manifest.segments.map(({ file }) => file)];
    for (const namespace of fileNamespaceSchema.options) {
      await this.context.fileStore.deleteFilesExcept(namespace, retainedFiles);
    }
    await this.requireSpace(manifest, mediaFiles);
    for (const file of mediaFiles) await this.downloadFile(file);
    return manifest;
  }

  private async downloadManifest(file: BackupFile): Promise<Manifest> {
    await this.downloadFile(file);
    const json = await this.context.fileStore.readCompressedText(file);
    const { schemaVersion } = parseJson(
      manifestSchema.pick({ schemaVersion: true }),
      json,
      'manifest',
    );
    if (schemaVersion > SCHEMA_VERSION) {
      throw new AppError('unsupported_version', `the manifest's schemaVersion is ${schemaVersion}`);
    }
    return parseJson(manifestSchema, json, 'manifest');
  }

  private async requireSpace({ segments }: Manifest, mediaFiles: BackupFile[]): Promise<void> {
    const { fileStore, fileSystem } = this.context;
    let byteCount = 0;
    for (const { uncompressedSizeBytes } of segments) {
      byteCount += uncompressedSizeBytes * RECORD_STORAGE_OVERHEAD_RATIO;
    }
    for (const file of mediaFiles) {
      const partCount = await fileStore.getStore(file.namespace).countStoredParts(file);
      byteCount += file.sizeBytes - estimateTransferredBytes(file, partCount);
    }
    await requireFreeSpace(fileSystem, byteCount);
  }

  private async downloadFile(file: BackupFile): Promise<void> {
    const { fileStore, onProgress, signal, transfers } = this.context;
    await this.deleteFileIfDamaged(file);
    await transfers.downloadFile({
      blobKey: file.id,
      blobStore: this.blobStore,
      file,
      files: fileStore.getStore(file.namespace),
      onProgress: (partCount) => {
        const byteCount = this.downloadedByteCount + estimateTransferredBytes(file, partCount);
        onProgress({
          phase: 'downloading',
          fraction: computeFraction(byteCount, this.totalByteCount),
        });
      },
      priority: 'large_file',
      signal,
    });
    this.downloadedByteCount += file.sizeBytes;
  }

  /** A power loss can have damaged the parts that an earlier attempt stored. */
  private async deleteFileIfDamaged(file: BackupFile): Promise<void> {
    const { fileStore, signal } = this.context;
    const store = fileStore.getStore(file.namespace);
    try {
      const partCount = await store.countStoredParts(file);
      await store.streamPlaintext(file, () => throwIfAborted(signal), partCount);
    } catch (error) {
      if (!hasErrorCode(error, 'decryption_failed')) throw error;
      await store.deleteFile(file.id);
    }
  }
}
