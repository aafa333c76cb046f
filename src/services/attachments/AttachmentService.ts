import type { StoreApi } from 'zustand/vanilla';

import { getPartCount } from '@/crypto/fileCipher';
import { generateUuid } from '@/crypto/random';
import { AppError } from '@/models/AppError';
import {
  ATTACHMENT_RELEASE_PAYLOAD,
  type AttachmentContent,
  isAttachmentContent,
} from '@/models/attachment';
import type { AttachmentDraft } from '@/models/attachmentDraft';
import type { Message, MessageReference } from '@/models/message';
import { EncryptedFileStore } from '@/storage/EncryptedFileStore';
import type { TemporaryCopy } from '@/storage/TemporaryCopyPool';
import type { Transaction } from '@/storage/Transaction';

import type { AttachmentContext, AttachmentServiceDependencies } from './AttachmentContext';
import { AttachmentDownloader } from './AttachmentDownloader';
import { AttachmentRepository, type AttachmentState } from './AttachmentRepository';
import { AttachmentTaskQueue, type TaskCommit } from './AttachmentTaskQueue';
import { AttachmentUploader } from './AttachmentUploader';
import { getFileType } from './getFileType';
import { importDraft } from './importDraft';
import {
  type AttachmentRecord,
  type AttachmentTask,
  getAttachmentKey,
  isFileAvailable,
  unreleasedUploads,
} from './records';

function createRecord(
  { id, contactId, sequence, direction, sentAt }: Message,
  { kind, attachment }: AttachmentContent,
  fileId: string,
): AttachmentRecord {
  const { blobKey, sha256, ...fileFields } = attachment;
  const file = { ...fileFields, id: fileId };
  return {
    id,
    contactId,
    sequence,
    direction,
    sentAt,
    kind,
    file,
    blobKey,
    sha256,
    status: 'paused',
  };
}

/** Sends, receives and opens the files of messages. See docs/reference/attachments.md. */
export class AttachmentService {
  readonly files: EncryptedFileStore;
  readonly repository: AttachmentRepository;
  private readonly context: AttachmentContext;
  private readonly uploader: AttachmentUploader;
  private readonly downloader: AttachmentDownloader;

  constructor(dependencies: AttachmentServiceDependencies) {
    const { messages, transport } = dependencies;
    this.files = new EncryptedFileStore({ ...dependencies, namespace: 'attachments' });
    this.repository = new AttachmentRepository(dependencies);
    this.context = {
      ...dependencies,
      files: this.files,
      repository: this.repository,
      tasks: new AttachmentTaskQueue({
        ...dependencies,
        runTask: (task, signal) => this.runTask(task, signal),
      }),
    };
    this.uploader = new AttachmentUploader(this.context);
    this.downloader = new AttachmentDownloader(this.context);

    messages.addHooks({
      onReceived: (transaction, message) => this.handleReceivedMessage(transaction, message),
      onRetried: (transaction, message) => this.handleRetriedMessage(transaction, message),
      onDeleted: (transaction, message) => this.handleDeletedMessage(transaction, message),
    });
    transport.receiver.registerHandler(
      ATTACHMENT_RELEASE_PAYLOAD,
      (transaction, { sender, body }) =>
        this.uploader.scheduleBlobDeletion(transaction, sender.id, body.blobKey),
    );
  }

  start(): Promise<void> {
    return this.context.tasks.start();
  }

  stop(): Promise<void> {
    return this.context.tasks.stop();
  }

  /**
   * Resolves when the file is encrypted and the message is stored; the upload continues in the
   * background. It deletes the draft's files on success, and leaves them to the caller on failure.
   */
  sendAttachment(contactId: string, draft: AttachmentDraft): Promise<Message<AttachmentContent>> {
    return importDraft(this.context, draft, async (transaction, content) => {
      const { blobKey } = content.attachment;
      const message = await this.context.messages.createOutgoingMessage(
        transaction,
        contactId,
        content,
      );
      const record = createRecord(message, content, blobKey);
      transaction.set(unreleasedUploads.getKey(contactId, blobKey), getPartCount(record.file));
      await this.uploader.scheduleUpload(transaction, record);
      return { ...message, content };
    });
  }

  /** Returns the same store on every call for one message. */
  getStateStore(reference: MessageReference): StoreApi<AttachmentState> {
    return this.context.repository.getStateStore(reference);
  }

  /** Continues a `paused`, `failed` or `expired` transfer, on any connection type. */
  async resumeTransfer(message: Message): Promise<void> {
    const { database, messages } = this.context;
    if (message.direction === 'out') return messages.retryMessage(message);
    await database.runTransaction(async (transaction) => {
      const record = await transaction.get(getAttachmentKey(message));
      if (!record || record.status === 'downloading' || record.status === 'complete') return;
      await this.downloader.scheduleDownload(transaction, record, { isUserInitiated: true });
    });
  }

  /** Makes a running transfer `paused`. The message and the transferred parts are kept. */
  cancelTransfer(reference: MessageReference): Promise<void> {
    const { database, repository, tasks } = this.context;
    return database.runTransaction(async (transaction) => {
      const record = await transaction.get(getAttachmentKey(reference));
      if (record?.status !== 'uploading' && record?.status !== 'downloading') return;
      await tasks.removeTask(transaction, record.file.id);
      if (record.direction === 'out') {
        await this.uploader.markUnsent(transaction, record, { status: 'paused' });
      } else {
        await repository.writeRecord(transaction, { ...record, status: 'paused' });
      }
    });
  }

  /** Decrypts the file for showing, playing or sharing. The caller must release the copy. */
  async openAttachment(message: Message<AttachmentContent>): Promise<TemporaryCopy> {
    const record = await this.context.database.get(getAttachmentKey(message));
    if (!record || !isFileAvailable(record)) {
      throw new AppError('file_unreadable', `the attachment is ${record?.status ?? 'deleted'}`);
    }
    return this.files.openTemporaryCopy(record.file, getFileType(message));
  }

  /** Has no effect unless `blobKey` was uploaded for `contactId` and is not released yet. */
  scheduleBlobDeletion(
    transaction: Transaction,
    contactId: string,
    blobKey: string,
  ): Promise<void> {
    return this.uploader.scheduleBlobDeletion(transaction, contactId, blobKey);
  }

  private async runTask(task: AttachmentTask, signal: AbortSignal): Promise<TaskCommit | void> {
    if (task.type === 'delete_file') return this.files.deleteFile(task.fileId);
    if (task.type === 'delete_blobs') {
      return this.uploader.deleteBlobs(task.blobKey, task.partCount, signal);
    }
    const record = await this.context.database.get(getAttachmentKey(task.message));
    if (!record) return;
    if (task.type === 'upload') return this.uploader.runUpload(record, signal);
    return task.isUserInitiated
      ? this.downloader.runDownload(record, signal)
      : this.downloader.runAutomaticDownload(record, signal);
  }

  private async handleReceivedMessage(transaction: Transaction, message: Message): Promise<void> {
    if (!isAttachmentContent(message.content)) return;
    // The sender chooses the blob key, so it must not name a file on this phone.
    const record = createRecord(message, message.content, generateUuid(this.context.crypto));
    await this.downloader.scheduleDownload(transaction, record, { isUserInitiated: false });
  }

  private async handleRetriedMessage(transaction: Transaction, message: Message): Promise<void> {
    const record = await transaction.get(getAttachmentKey(message));
    if (!record) throw new AppError('file_unreadable', 'the attachment record is corrupt');
    await this.uploader.scheduleUpload(transaction, record);
  }

  /** The blobs of a transmitted message stay, because its recipient may still download them. */
  private async handleDeletedMessage(transaction: Transaction, message: Message): Promise<void> {
    if (!isAttachmentContent(message.content)) return;
    const record = await transaction.get(getAttachmentKey(message));
    // A corrupt record reads as absent, and the index then has the only copy of its file id.
    const entry = await this.repository.index.readEntry(transaction, message);
    const fileId = record?.file.id ?? entry?.fileId;
    await this.repository.removeRecord(transaction, message);
    if (!fileId) return;
    await this.context.tasks.scheduleTask(transaction, fileId, { type: 'delete_file', fileId });
    if (!record || record.status === 'complete') return;
    if (record.direction === 'in') await this.downloader.releaseBlobs(transaction, record);
    else await this.uploader.scheduleBlobDeletion(transaction, record.contactId, record.blobKey);
  }
}
