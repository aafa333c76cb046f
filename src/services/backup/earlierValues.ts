/** Carries a record that is corrupt on this phone from one backup to the next. */
import { hasErrorCode } from '@/models/AppError';
import type { ReadResult } from '@/storage/Database';

import type { BackupContext } from './BackupDependencies';
import type { BackupFile } from './format';

/** Returns the values in the segment `file` by record name, or none if that file is lost too. */
export async function downloadEarlierValues(
  { backend, crashLog, fileStore, identity, signal, transfers }: BackupContext,
  file: BackupFile,
): Promise<Map<string, unknown>> {
  try {
    await transfers.downloadFile({
      blobKey: file.id,
      blobStore: backend.getBlobStore(identity.fingerprint, 'backup'),
      file,
      files: fileStore.getStore('backup'),
      onProgress: () => {},
      priority: 'background',
      signal,
    });
    return new Map((await fileStore.readSegment(file)).records);
  } catch (error) {
    if (!hasErrorCode(error, 'blob_missing', 'decryption_failed')) throw error;
    crashLog.recordError('backup.downloadEarlierValues', error);
    return new Map();
  }
}

export function addEarlierValues<Value>(
  { entries, corruptNames }: ReadResult<Value>,
  earlierValues: Map<string, unknown>,
): [string, Value][] {
  const earlierEntries = corruptNames
    .filter((name) => earlierValues.has(name))
    .map((name): [string, Value] => [name, earlierValues.get(name) as Value]);
  return [...entries, ...earlierEntries];
}
