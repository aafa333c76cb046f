import { isAttachmentContent } from '@/models/attachment';
import type { Recording } from '@/models/recording';
import { createRemovedContent } from '@/models/removedContent';
import type { StoredAttachment, StoredItem, StoredRecording } from '@/models/storageUsage';
import type { FileSystem } from '@/platform/FileSystem';
import type { AttachmentPosition, IndexEntry } from '@/services/attachments/AttachmentIndex';
import type { AttachmentService } from '@/services/attachments/AttachmentService';
import type { MessageService } from '@/services/messaging/MessageService';
import type { RecordingService } from '@/services/recordings/RecordingService';
import type { Database } from '@/storage/Database';
import { skipIfCorrupt } from '@/storage/skipIfCorrupt';
import type { Transaction } from '@/storage/Transaction';

const REMOVAL_BATCH_SIZE = 25;

export interface StorageUsage {
  items: StoredItem[];
  freeSpaceBytes: number;
}

interface RemovalOptions {
  /** Receives the removed fraction of the items. */
  onProgress?: (fraction: number) => void;
  /** Stops the removal after the current batch. */
  signal?: AbortSignal;
}

interface StorageUsageDependencies {
  attachments: AttachmentService;
  database: Database;
  fileSystem: FileSystem;
  messages: MessageService;
  recordings: RecordingService;
}

function describeAttachment(entry: IndexEntry): StoredAttachment {
  const { id, contactId, sequence, kind, sentAt, fileId, sizeBytes } = entry;
  return {
    kind: kind === 'ptt' ? 'voice' : kind,
    contactId,
    createdAt: sentAt,
    sizeBytes,
    fileId,
    message: { id, contactId, sequence },
  };
}

function describeRecording(recording: Recording): StoredRecording {
  const { contactId, createdAt, file } = recording;
  return { kind: 'recording', contactId, createdAt, sizeBytes: file.sizeBytes, recording };
}

/** Measures and removes the files of messages and calls. See docs/reference/media.md. */
export class StorageUsageService {
  constructor(private readonly dependencies: StorageUsageDependencies) {}

  /**
   * Covers all contacts unless `contactId` is given. It omits unfinished transfers, so that a file
   * that still has to be uploaded is never removed.
   */
  async measureUsage(contactId?: string): Promise<StorageUsage> {
    const { attachments, fileSystem, recordings } = this.dependencies;
    const attachmentItems = (await attachments.repository.index.listEntries(contactId))
      .filter(({ isComplete }) => isComplete)
      .map(describeAttachment);
    const recordingItems = (await recordings.listRecordings())
      .filter((recording) => contactId === undefined || recording.contactId === contactId)
      .map(describeRecording);
    return {
      items: [...attachmentItems, ...recordingItems],
      freeSpaceBytes: await fileSystem.getFreeSpaceBytes(),
    };
  }

  /** Idempotent. Resolves to the removed items, which are all of `items` unless `signal` aborts. */
  async removeItems(
    items: StoredItem[],
    { onProgress, signal }: RemovalOptions = {},
  ): Promise<StoredItem[]> {
    let removedCount = 0;
    while (removedCount < items.length && !signal?.aborted) {
      const batch = items.slice(removedCount, removedCount + REMOVAL_BATCH_SIZE);
      await this.removeBatch(batch);
      removedCount += batch.length;
      onProgress?.(removedCount / items.length);
    }
    return items.slice(0, removedCount);
  }

  /** Deletes the files before it commits, so that it works when the storage is full. */
  private async removeBatch(items: StoredItem[]): Promise<void> {
    const { attachments, database, recordings } = this.dependencies;
    for (const item of items) {
      if ('recording' in item) await recordings.deleteRecording(item.recording);
      else await attachments.files.deleteFile(item.fileId);
    }
    await database.runTransaction(async (transaction) => {
      for (const item of items) {
        if ('message' in item) await this.markRemoved(transaction, item.message);
      }
    });
  }

  private async markRemoved(transaction: Transaction, position: AttachmentPosition): Promise<void> {
    const { attachments, messages } = this.dependencies;
    const { repository } = messages;
    await attachments.repository.removeRecord(transaction, position);
    const message = await skipIfCorrupt(repository.readMessage(transaction, position));
    if (!message || !isAttachmentContent(message.content)) return;
    const content = createRemovedContent(message.content);
    await repository.replaceMessage(transaction, { ...message, content });
  }
}
