import { createStore, type StoreApi } from 'zustand/vanilla';

import { getPartCount } from '@/crypto/fileCipher';
import type { MessageReference } from '@/models/message';
import type { CrashLog } from '@/services/diagnostics/CrashLog';
import { incrementSegmentRevision } from '@/services/messaging/records';
import type { Database } from '@/storage/Database';
import type { Transaction } from '@/storage/Transaction';

import { AttachmentIndex, type AttachmentPosition } from './AttachmentIndex';
import {
  type AttachmentRecord,
  type AttachmentStatus,
  getAttachmentKey,
  isFileAvailable,
} from './records';

export interface AttachmentState extends Pick<AttachmentRecord, 'errorCode'> {
  /** `loading` lasts until the record has been read. */
  status: AttachmentStatus | 'loading';
  /** True if the attachment can be opened. */
  isAvailable: boolean;
  /** The transferred fraction from 0 to 1, in steps of 0.01. */
  progress: number;
}

interface AttachmentRepositoryDependencies {
  crashLog: CrashLog;
  database: Database;
}

/** Stores attachment records, and mirrors each in a store of its own for the UI. */
export class AttachmentRepository {
  readonly index: AttachmentIndex;
  private readonly stores = new Map<string, StoreApi<AttachmentState>>();

  constructor(private readonly dependencies: AttachmentRepositoryDependencies) {
    this.index = new AttachmentIndex(dependencies);
  }

  getStateStore(reference: MessageReference): StoreApi<AttachmentState> {
    const { name } = getAttachmentKey(reference);
    const existingStore = this.stores.get(name);
    if (existingStore) return existingStore;
    const store = createStore<AttachmentState>(() => ({
      status: 'loading',
      isAvailable: false,
      progress: 0,
    }));
    this.stores.set(name, store);
    this.dependencies.crashLog.runInBackground('attachments.loadState', this.loadState(reference));
    return store;
  }

  async writeRecord(transaction: Transaction, record: AttachmentRecord): Promise<void> {
    await incrementSegmentRevision(transaction, record);
    await this.index.writeEntry(transaction, record);
    transaction.set(getAttachmentKey(record), record);
    transaction.afterCommit(() => this.publishRecord(record));
  }

  async removeRecord(transaction: Transaction, position: AttachmentPosition): Promise<void> {
    await this.index.removeEntry(transaction, position);
    transaction.remove(getAttachmentKey(position));
  }

  /** Does nothing if the message was deleted. */
  async updateRecord(
    transaction: Transaction,
    reference: MessageReference,
    changes: Partial<AttachmentRecord>,
  ): Promise<void> {
    const record = await transaction.get(getAttachmentKey(reference));
    if (record) await this.writeRecord(transaction, { ...record, ...changes });
  }

  publishProgress(record: AttachmentRecord, partCount: number): void {
    const store = this.getStateStore(record);
    const progress = Math.floor((100 * partCount) / getPartCount(record.file)) / 100;
    if (progress !== store.getState().progress) store.setState({ progress });
  }

  private publishRecord(record: AttachmentRecord): void {
    const { errorCode, status } = record;
    this.getStateStore(record).setState({
      errorCode,
      status,
      isAvailable: isFileAvailable(record),
    });
  }

  private async loadState(reference: MessageReference): Promise<void> {
    const [record] = await this.dependencies.database.getReadable([getAttachmentKey(reference)]);
    const store = this.getStateStore(reference);
    // A commit during the read has already published a newer record.
    if (store.getState().status !== 'loading') return;
    if (record) this.publishRecord(record);
    else store.setState({ status: 'expired' });
  }
}
