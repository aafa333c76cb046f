import type { AppErrorCode } from '@/models/AppError';
import type { AttachmentKind } from '@/models/attachment';
import type { EncryptedFile } from '@/models/encryptedFile';
import type { Message, MessageReference } from '@/models/message';
import type { Database } from '@/storage/Database';
import {
  defineCollection,
  defineRecord,
  getLastKeyPart,
  READ_AS_ABSENT,
  type RecordKey,
} from '@/storage/recordKeys';

/** `paused` waits for a tap: the transfer was cancelled, or is a large download on mobile data. */
export type AttachmentStatus =
  'uploading' | 'downloading' | 'paused' | 'failed' | 'expired' | 'complete';

/** The file of one message. `id` and `contactId` are those of the message. */
export interface AttachmentRecord extends Pick<
  Message,
  'id' | 'contactId' | 'sequence' | 'direction' | 'sentAt'
> {
  kind: AttachmentKind;
  file: EncryptedFile;
  blobKey: string;
  sha256: string;
  status: AttachmentStatus;
  /** Why the status is `failed`; absent for an unexpected error. */
  errorCode?: AppErrorCode;
  /** Where an upload resumes, and the wall time at which its first part was sent. */
  uploadCheckpoint?: { partCount: number; startedAt: number };
}

export type AttachmentTask =
  | { type: 'upload'; message: MessageReference }
  | { type: 'download'; message: MessageReference; isUserInitiated: boolean }
  | { type: 'delete_file'; fileId: string }
  | { type: 'delete_blobs'; blobKey: string; partCount: number };

/** By contact id and message id. */
export const attachmentRecords = defineCollection<AttachmentRecord>('attachment', READ_AS_ABSENT);
/** The part count of each upload that its recipient has not released, by contact id and blob key. */
export const unreleasedUploads = defineCollection<number>('unreleasedUpload', READ_AS_ABSENT);
/** Unfinished work by task id, in one record, so that launching scans no keys. */
export const attachmentTasksRecord = defineRecord<Record<string, AttachmentTask>>(
  'attachmentTasks',
  { rebuild: rebuildTransferTasks },
);

export function getAttachmentKey({ contactId, id }: MessageReference): RecordKey<AttachmentRecord> {
  return attachmentRecords.getKey(contactId, id);
}

/** Scans every key of the database. */
export async function listUnreleasedBlobKeys(
  database: Database,
  contactId: string,
): Promise<string[]> {
  const keys = await database.listKeys(unreleasedUploads, contactId);
  return keys.map(getLastKeyPart);
}

/** True if the whole file is on this phone. */
export function isFileAvailable({ direction, status }: AttachmentRecord): boolean {
  return direction === 'out' || status === 'complete';
}

/** Pending deletions cannot be rebuilt. */
async function rebuildTransferTasks(database: Database): Promise<Record<string, AttachmentTask>> {
  const tasks: Record<string, AttachmentTask> = {};
  const records = await database.getReadable(await database.listKeys(attachmentRecords));
  for (const { contactId, file, id, status } of records) {
    const message = { contactId, id };
    if (status === 'uploading') tasks[file.id] = { type: 'upload', message };
    if (status === 'downloading') {
      tasks[file.id] = { type: 'download', message, isUserInitiated: false };
    }
  }
  return tasks;
}
