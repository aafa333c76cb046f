import { AppError } from '@/models/AppError';
import { MAX_SMALL_FILE_SIZE_BYTES } from '@/models/attachment';
import type { FileSystem } from '@/platform/FileSystem';
import type { ConnectionType } from '@/platform/NetworkMonitor';
import type { TransferPriority } from '@/services/transfers/RequestScheduler';

import type { AttachmentRecord } from './records';

/** Attachments leave this much free, so that messages can still be stored. */
const RESERVED_SPACE_BYTES = 20 * 1024 * 1024;

export function getTransferPriority({ file, kind }: AttachmentRecord): TransferPriority {
  if (file.sizeBytes > MAX_SMALL_FILE_SIZE_BYTES) return 'large_file';
  return kind === 'ptt' || kind === 'voice' ? 'clip' : 'small_file';
}

export function canDownloadAutomatically(
  { file }: AttachmentRecord,
  connectionType: ConnectionType,
): boolean {
  return connectionType !== 'cellular' || file.sizeBytes <= MAX_SMALL_FILE_SIZE_BYTES;
}

export async function requireFreeSpace(fileSystem: FileSystem, byteCount: number): Promise<void> {
  const freeBytes = await fileSystem.getFreeSpaceBytes();
  const requiredBytes = byteCount + RESERVED_SPACE_BYTES;
  if (freeBytes < requiredBytes) {
    throw new AppError(
      'not_enough_space',
      `${freeBytes} bytes are free, ${requiredBytes} required`,
    );
  }
}

export function describeFailure(error: unknown): Pick<AttachmentRecord, 'status' | 'errorCode'> {
  return { status: 'failed', errorCode: error instanceof AppError ? error.code : undefined };
}
