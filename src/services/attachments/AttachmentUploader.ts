import { isAttachmentContent } from '@/models/attachment';
import { readContact } from '@/services/contacts/records';
import { throwIfAborted } from '@/services/transfers/cancellation';
import type { Transaction } from '@/storage/Transaction';

import type { AttachmentContext } from './AttachmentContext';
import type { TaskCommit } from './AttachmentTaskQueue';
import { type AttachmentRecord, unreleasedUploads } from './records';
import { describeFailure, getTransferPriority } from './transferPolicy';

const CHECKPOINT_INTERVAL_MS = 2_000;
/** An older upload starts again, because the server deletes its first parts after 90 days. */
const MAX_CHECKPOINT_AGE_MS = 30 * 24 * 60 * 60 * 1000;

/** Uploads an attachment, then sends its message, and later deletes its blobs. */
export class AttachmentUploader {
  constructor(private readonly context: AttachmentContext) {}

  async scheduleUpload(transaction: Transaction, record: AttachmentRecord): Promise<void> {
    const { repository, tasks } = this.context;
    const { contactId, file, id } = record;
    await repository.writeRecord(transaction, {
      ...record,
      status: 'uploading',
      errorCode: undefined,
    });
    await tasks.scheduleTask(transaction, file.id, { type: 'upload', message: { contactId, id } });
  }

  async runUpload(record: AttachmentRecord, signal: AbortSignal): Promise<TaskCommit> {
    try {
      await this.uploadFile(record, signal);
      return (transaction) => this.completeUpload(transaction, record);
    } catch (error) {
      throwIfAborted(signal);
      this.context.crashLog.recordError('attachments.upload', error);
      return (transaction) => this.markUnsent(transaction, record, describeFailure(error));
    }
  }

  /** Leaves the message in the state `failed`, from which a tap resumes the upload. */
  async markUnsent(
    transaction: Transaction,
    record: AttachmentRecord,
    changes: Partial<AttachmentRecord>,
  ): Promise<void> {
    const { messages, repository } = this.context;
    await repository.updateRecord(transaction, record, changes);
    const message = await messages.repository.readMessage(transaction, record);
    if (message)
      await messages.repository.replaceMessage(transaction, { ...message, state: 'failed' });
  }

  /** Has no effect unless `blobKey` was uploaded for `contactId`. */
  async scheduleBlobDeletion(
    transaction: Transaction,
    contactId: string,
    blobKey: string,
  ): Promise<void> {
    const uploadKey = unreleasedUploads.getKey(contactId, blobKey);
    const partCount = await transaction.get(uploadKey);
    if (partCount === undefined) return;
    transaction.remove(uploadKey);
    await this.context.tasks.scheduleTask(transaction, `blobs/${blobKey}`, {
      type: 'delete_blobs',
      blobKey,
      partCount,
    });
  }

  deleteBlobs(blobKey: string, partCount: number, signal: AbortSignal): Promise<void> {
    const { backend, identity, transfers } = this.context;
    const blobStore = backend.getBlobStore(identity.fingerprint, 'attachments');
    return transfers.deleteParts({ blobStore, blobKey, signal }, partCount);
  }

  private uploadFile(record: AttachmentRecord, signal: AbortSignal): Promise<void> {
    const { backend, clock, crashLog, database, files, identity, repository, transfers } =
      this.context;
    const { blobKey, file, uploadCheckpoint } = record;
    const wallTimeMs = clock.getWallTimeMs();
    const isResumable =
      uploadCheckpoint && wallTimeMs - uploadCheckpoint.startedAt < MAX_CHECKPOINT_AGE_MS;
    const checkpoint = isResumable ? uploadCheckpoint : { partCount: 0, startedAt: wallTimeMs };
    let checkpointTimeMs = clock.getMonotonicTimeMs();

    function onProgress(partCount: number): void {
      repository.publishProgress(record, partCount);
      if (clock.getMonotonicTimeMs() - checkpointTimeMs < CHECKPOINT_INTERVAL_MS) return;
      checkpointTimeMs = clock.getMonotonicTimeMs();
      const changes = { uploadCheckpoint: { ...checkpoint, partCount } };
      crashLog.runInBackground(
        'attachments.saveCheckpoint',
        database.runTransaction((transaction) =>
          repository.updateRecord(transaction, record, changes),
        ),
      );
    }

    repository.publishProgress(record, checkpoint.partCount);
    const blobStore = backend.getBlobStore(identity.fingerprint, 'attachments');
    const priority = getTransferPriority(record);
    return transfers.uploadFile(
      { blobKey, blobStore, file, files, onProgress, priority, signal },
      checkpoint.partCount,
    );
  }

  private async completeUpload(transaction: Transaction, record: AttachmentRecord): Promise<void> {
    const { messages, repository } = this.context;
    await repository.updateRecord(transaction, record, {
      status: 'complete',
      uploadCheckpoint: undefined,
    });
    // A deleted contact's messages stay stored until the purge reaches them.
    if (!(await readContact(transaction, record.contactId))) return;
    const message = await messages.repository.readMessage(transaction, record);
    if (message && isAttachmentContent(message.content)) {
      await messages.transmitMessage(transaction, { ...message, content: message.content });
    }
  }
}
