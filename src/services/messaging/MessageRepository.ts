import { createStore } from 'zustand/vanilla';

import { Emitter } from '@/models/Emitter';
import type { ConversationSummary, Message, MessageReference } from '@/models/message';
import { readContacts } from '@/services/contacts/records';
import type { Database } from '@/storage/Database';
import type { RecordReader, Transaction } from '@/storage/Transaction';

import { isUnreadMessage } from './isUnreadMessage';
import {
  conversationSummaries,
  createEmptySummary,
  incrementSegmentRevision,
  isMessage,
  type MessageRecord,
  messageRecords,
  messageSequences,
  readMessagePage,
} from './records';

export interface ConversationsState {
  /** By contact id. A contact with no message yet has no entry. */
  summaries: Record<string, ConversationSummary>;
}

interface UncommittedChanges extends ConversationsState {
  records: MessageRecord[];
}

/** Stores messages and keeps each conversation's summary consistent with them. */
export class MessageRepository {
  readonly store = createStore<ConversationsState>(() => ({ summaries: {} }));
  /** Emits the records that a transaction wrote, once for each commit. */
  readonly committedRecords = new Emitter<MessageRecord[]>();
  private readonly uncommittedChanges = new WeakMap<Transaction, UncommittedChanges>();

  constructor(private readonly database: Database) {}

  async loadSummaries(): Promise<void> {
    const contacts = await readContacts(this.database);
    const summaries = await this.database.getReadable(
      contacts.map(({ id }) => conversationSummaries.getKey(id)),
    );
    this.store.setState({
      summaries: Object.fromEntries(summaries.map((summary) => [summary.contactId, summary])),
    });
  }

  async readSummary(reader: RecordReader, contactId: string): Promise<ConversationSummary> {
    const summary = await reader.get(conversationSummaries.getKey(contactId));
    return summary ?? createEmptySummary(contactId);
  }

  /** True also for a deleted message. */
  async isKnownMessage(
    reader: RecordReader,
    { contactId, id }: MessageReference,
  ): Promise<boolean> {
    return (await reader.get(messageSequences.getKey(contactId, id))) !== undefined;
  }

  /** Resolves to undefined for an unknown or deleted message. */
  async readMessage(
    reader: RecordReader,
    { contactId, id }: MessageReference,
  ): Promise<Message | undefined> {
    const sequence = await reader.get(messageSequences.getKey(contactId, id));
    return sequence === undefined ? undefined : this.readMessageAt(reader, contactId, sequence);
  }

  /** Like `readMessage`, with one read fewer. */
  async readMessageAt(
    reader: RecordReader,
    contactId: string,
    sequence: number,
  ): Promise<Message | undefined> {
    const record = await reader.get(messageRecords.getKey(contactId, sequence));
    return record && isMessage(record) ? record : undefined;
  }

  async appendMessage(
    transaction: Transaction,
    fields: Omit<Message, 'sequence'>,
    { isUnread }: { isUnread: boolean },
  ): Promise<Message> {
    const summary = await this.readSummary(transaction, fields.contactId);
    const message = { ...fields, sequence: summary.nextSequence };
    transaction.set(messageSequences.getKey(message.contactId, message.id), message.sequence);
    await this.writeRecord(transaction, message);
    this.writeSummary(transaction, {
      ...summary,
      nextSequence: message.sequence + 1,
      lastMessage: message,
      activityIndex: this.getNextActivityIndex(transaction),
      ...(isUnread && {
        unreadCount: summary.unreadCount + 1,
        firstUnreadSequence: summary.firstUnreadSequence ?? message.sequence,
      }),
    });
    return message;
  }

  /** `message` is a changed copy of one that was read in `transaction`. */
  async replaceMessage(transaction: Transaction, message: Message): Promise<void> {
    const summary = await this.readSummary(transaction, message.contactId);
    await this.writeRecord(transaction, message);
    if (summary.lastMessage?.id === message.id)
      this.writeSummary(transaction, { ...summary, lastMessage: message });
  }

  async replaceWithTombstone(transaction: Transaction, message: Message): Promise<void> {
    const { id, contactId, sequence } = message;
    await this.markMessageRead(transaction, message);
    const summary = { ...(await this.readSummary(transaction, contactId)) };
    if (summary.lastMessage?.id === id) {
      const olderPage = await readMessagePage(this.database, contactId, sequence);
      summary.lastMessage = olderPage.messages[0] ?? null;
    }
    await this.writeRecord(transaction, { id, contactId, sequence, isDeleted: true });
    this.writeSummary(transaction, summary);
  }

  /** Call it once, before `message` is deleted or stops being a missed call. */
  async markMessageRead(transaction: Transaction, message: Message): Promise<void> {
    const summary = await this.readSummary(transaction, message.contactId);
    if (!isUnreadMessage(summary, message)) return;
    const unreadCount = summary.unreadCount - 1;
    const firstUnreadSequence = unreadCount > 0 ? summary.firstUnreadSequence : null;
    this.writeSummary(transaction, { ...summary, unreadCount, firstUnreadSequence });
  }

  async markConversationRead(transaction: Transaction, contactId: string): Promise<void> {
    const summary = await this.readSummary(transaction, contactId);
    if (summary.unreadCount > 0)
      this.writeSummary(transaction, { ...summary, unreadCount: 0, firstUnreadSequence: null });
  }

  /** Keeps `nextSequence`, so that a new message cannot take the key of one that awaits a purge. */
  async clearSummary(transaction: Transaction, contactId: string): Promise<void> {
    const summary = await this.readSummary(transaction, contactId);
    this.writeSummary(transaction, {
      ...summary,
      lastMessage: null,
      unreadCount: 0,
      firstUnreadSequence: null,
    });
  }

  /** The conversation must have no message record left. */
  removeSummary(transaction: Transaction, contactId: string): void {
    transaction.remove(conversationSummaries.getKey(contactId));
    transaction.afterCommit(() => {
      const summaries = { ...this.store.getState().summaries };
      delete summaries[contactId];
      this.store.setState({ summaries });
    });
  }

  private getNextActivityIndex(transaction: Transaction): number {
    const summaries = {
      ...this.store.getState().summaries,
      ...this.getChanges(transaction).summaries,
    };
    return Math.max(0, ...Object.values(summaries).map(({ activityIndex }) => activityIndex)) + 1;
  }

  private async writeRecord(transaction: Transaction, record: MessageRecord): Promise<void> {
    await incrementSegmentRevision(transaction, record);
    transaction.set(messageRecords.getKey(record.contactId, record.sequence), record);
    this.getChanges(transaction).records.push(record);
  }

  private writeSummary(transaction: Transaction, summary: ConversationSummary): void {
    transaction.set(conversationSummaries.getKey(summary.contactId), summary);
    this.getChanges(transaction).summaries[summary.contactId] = summary;
  }

  /** Collects a transaction's changes, so that a batch of messages causes one UI update. */
  private getChanges(transaction: Transaction): UncommittedChanges {
    const existingChanges = this.uncommittedChanges.get(transaction);
    if (existingChanges) return existingChanges;
    const changes: UncommittedChanges = { records: [], summaries: {} };
    this.uncommittedChanges.set(transaction, changes);
    transaction.afterCommit(() => {
      this.store.setState(({ summaries }) => ({
        summaries: { ...summaries, ...changes.summaries },
      }));
      this.committedRecords.emit(changes.records);
    });
    return changes;
  }
}
