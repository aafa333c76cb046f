/**
 * The plaintext of a backup's manifest and segments. docs/reference/backup.md describes the format.
 */
import { z } from 'zod/v3';

import { deriveManifestKey } from '@/crypto/backupKeys';
import type { CompletedBackup } from '@/models/backup';
import {
  encryptedFileSchema,
  FILE_FORMAT_VERSION,
  type FileParameters,
  MAX_CHUNK_SIZE_BYTES,
} from '@/models/encryptedFile';
import { identityKeysSchema } from '@/models/identity';
import type { CryptoProvider } from '@/platform/CryptoProvider';

export const fileNamespaceSchema = z.enum(['attachments', 'recordings', 'backup']);

/** Its `id` is also its blob key. Manifests and segments have the namespace `backup`. */
const backupFileSchema = encryptedFileSchema.extend({ namespace: fileNamespaceSchema });
export type BackupFile = z.infer<typeof backupFileSchema>;

export const segmentSchema = z.object({
  /** Pairs of a record's name and value. */
  records: z.array(z.tuple([z.string(), z.unknown()])),
  /** The attachments and recordings that `records` refer to. */
  mediaFiles: z.array(backupFileSchema),
});
export type Segment = z.infer<typeof segmentSchema>;

const segmentDescriptorSchema = z.object({
  name: z.string(),
  /** Changes whenever the segment's records do. */
  revision: z.string(),
  file: backupFileSchema,
  uncompressedSizeBytes: z.number(),
  mediaSizeBytes: z.number(),
});
export type SegmentDescriptor = z.infer<typeof segmentDescriptorSchema>;

export const manifestSchema = z.object({
  /** The storage schema version of the records. */
  schemaVersion: z.number(),
  createdAt: z.number(),
  identityKeys: identityKeysSchema,
  segments: z.array(segmentDescriptorSchema),
  /** Media files that a segment lists, but that the phone could not read. */
  omittedFileIds: z.array(z.string()),
});
export type Manifest = z.infer<typeof manifestSchema>;

export function getManifestParameters(
  crypto: CryptoProvider,
  dataKey: string,
  manifestId: string,
): FileParameters {
  return {
    id: manifestId,
    formatVersion: FILE_FORMAT_VERSION,
    key: deriveManifestKey(crypto, dataKey, manifestId),
    chunkSizeBytes: MAX_CHUNK_SIZE_BYTES,
  };
}

export function sumFileSizes(files: BackupFile[]): number {
  return files.reduce((sum, file) => sum + file.sizeBytes, 0);
}

export function summarizeManifest({
  createdAt,
  segments,
  omittedFileIds,
}: Manifest): CompletedBackup {
  return {
    createdAt,
    sizeBytes: segments.reduce(
      (sum, { file, mediaSizeBytes }) => sum + file.sizeBytes + mediaSizeBytes,
      0,
    ),
    omittedFileCount: omittedFileIds.length,
  };
}
