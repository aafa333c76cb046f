import { getPartCount, getStoredPartSize } from '@/crypto/fileCipher';
import { AppError, hasErrorCode } from '@/models/AppError';
import { ATTACHMENT_RELEASE_PAYLOAD } from '@/models/attachment';
import { isBlocked } from '@/models/contact';
import { encodeHex } from '@/models/encoding';
import type { IncrementalHash } from '@/platform/CryptoProvider';
import { readContact } from '@/services/contacts/records';
import { throwIfAborted } from '@/services/transfers/cancellation';
import type { Transfer } from '@/services/transfers/TransferEngine';
import type { Transaction } from '@/storage/Transaction';

import type { AttachmentContext } from './AttachmentContext';
import type { TaskCommit } from './AttachmentTaskQueue';
import type { AttachmentRecord } from './records';
import {
  canDownloadAutomatically,
  describeFailure,
  getTransferPriority,
  requireFreeSpace,
} from './transferPolicy';

/** Downloads and verifies an attachment, then tells the sender that its blobs can be deleted. */
export class AttachmentDownloader {
  constructor(private readonly context: AttachmentContext) {}

  async scheduleDownload(
    transaction: Transaction,
    record: AttachmentRecord,
    { isUserInitiated }: { isUserInitiated: boolean },
  ): Promise<void> {
    const { repository, tasks } = this.context;
    const { contactId, file, id } = record;
    await repository.writeRecord(transaction, {
      ...record,
      status: 'downloading',
      errorCode: undefined,
    });
    await tasks.scheduleTask(transaction, file.id, {
      type: 'download',
      message: { contactId, id },
      isUserInitiated,
    });
  }

  /** Pauses a large download if the phone is on mobile data, or moves to it. */
  async runAutomaticDownload(record: AttachmentRecord, signal: AbortSignal): Promise<TaskCommit> {
    const { network, repository } = this.context;
    const controller = new AbortController();
    function enforcePolicy(): void {
      if (signal.aborted || !canDownloadAutomatically(record, network.getConnectionType()))
        controller.abort();
    }
    const unsubscribe = network.subscribe(enforcePolicy);
    signal.addEventListener('abort', enforcePolicy);
    enforcePolicy();
    try {
      return await this.runDownload(record, controller.signal);
    } catch (abortError) {
      if (signal.aborted) throw abortError;
      return (transaction) => repository.updateRecord(transaction, record, { status: 'paused' });
    } finally {
      unsubscribe();
    }
  }

  /** Rejects only if `signal` is aborted. */
  async runDownload(record: AttachmentRecord, signal: AbortSignal): Promise<TaskCommit> {
    const { crashLog, repository } = this.context;
    try {
      const status = await this.downloadFile(record, signal);
      return async (transaction) => {
        await repository.updateRecord(transaction, record, { status });
        if (status === 'complete') await this.releaseBlobs(transaction, record);
      };
    } catch (error) {
      throwIfAborted(signal);
      crashLog.recordError('attachments.download', error);
      return (transaction) => repository.updateRecord(transaction, record, describeFailure(error));
    }
  }

  /** A blocked contact is sent nothing; the server deletes those blobs when they expire. */
  async releaseBlobs(
    transaction: Transaction,
    { blobKey, contactId }: AttachmentRecord,
  ): Promise<void> {
    const contact = await readContact(transaction, contactId);
    if (!contact || isBlocked(contact)) return;
    await this.context.transport.sender.sendPayload(transaction, {
      deviceId: contactId,
      type: ATTACHMENT_RELEASE_PAYLOAD,
      body: { blobKey },
    });
  }

  private async downloadFile(
    record: AttachmentRecord,
    signal: AbortSignal,
  ): Promise<'complete' | 'expired'> {
    const { backend, files, fileSystem, repository, transfers } = this.context;
    const { blobKey, contactId, file } = record;
    const storedPartCount = await files.countStoredParts(file);
    const missingPartCount = getPartCount(file) - storedPartCount;
    await requireFreeSpace(fileSystem, missingPartCount * getStoredPartSize(file));
    const transfer: Transfer = {
      blobKey,
      blobStore: backend.getBlobStore(contactId, 'attachments'),
      file,
      files,
      onProgress: (partCount) => repository.publishProgress(record, partCount),
      priority: getTransferPriority(record),
      signal,
    };
    const hash = await this.hashStoredParts(transfer, storedPartCount);
    try {
      await transfers.downloadFile(transfer, (plaintext) => hash.update(plaintext));
    } catch (error) {
      if (hasErrorCode(error, 'blob_missing') && (await this.hasExpired(transfer)))
        return 'expired';
      throw error;
    }
    if (encodeHex(hash.digest()) !== record.sha256) {
      await files.deleteFile(file.id);
      throw new AppError('malformed_data', 'the SHA-256 of the file differs from the message');
    }
    return 'complete';
  }

  /** The server deletes the oldest parts first, so a file that still has its first is damaged. */
  private async hasExpired(transfer: Transfer): Promise<boolean> {
    return !(await this.context.transfers.hasPart(transfer, 0));
  }

  /** Deletes the file if a power loss has damaged it, so that a retry downloads it again. */
  private async hashStoredParts(
    { file, files, signal }: Transfer,
    partCount: number,
  ): Promise<IncrementalHash> {
    const hash = this.context.crypto.createSha256();
    function hashPart(plaintext: Uint8Array): void {
      throwIfAborted(signal);
      hash.update(plaintext);
    }
    try {
      await files.streamPlaintext(file, hashPart, partCount);
      return hash;
    } catch (error) {
      if (hasErrorCode(error, 'decryption_failed')) await files.deleteFile(file.id);
      throw error;
    }
  }
}
