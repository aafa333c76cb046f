import type { ConversationSummary, Message } from '@/models/message';
import type { Database } from '@/storage/Database';
import { computeNextIndex, defineCollection } from '@/storage/recordKeys';
import type { Transaction } from '@/storage/Transaction';

/** What delete-for-me leaves behind, so that a resent message is not shown again. */
export interface MessageTombstone extends Pick<Message, 'id' | 'contactId' | 'sequence'> {
  isDeleted: true;
}

export type MessageRecord = Message | MessageTombstone;

/** By contact id and sequence number. */
export const messageRecords = defineCollection<MessageRecord>('message');
/** A message's sequence number, by contact id and message id. */
export const messageSequences = defineCollection<number>('messageSequence', {
  rebuild: findMessageSequence,
});
/** By contact id. */
export const conversationSummaries = defineCollection<ConversationSummary>('conversation', {
  rebuild: rebuildSummary,
});

/** A segment is a run of this many sequence numbers, and is the unit of an incremental backup. */
export const MESSAGE_SEGMENT_LENGTH = 250;
/** Above every counted revision, so that the next backup reads the segment again. */
const RECOVERED_REVISION = 2 ** 40;
/** By contact id and segment index. */
export const segmentRevisions = defineCollection<number>('segmentRevision', {
  rebuild: () => Promise.resolve(RECOVERED_REVISION),
});

/** Every write of a message or its attachment record calls this, so that a backup finds it. */
export async function incrementSegmentRevision(
  transaction: Transaction,
  { contactId, sequence }: Pick<Message, 'contactId' | 'sequence'>,
): Promise<void> {
  const key = segmentRevisions.getKey(contactId, Math.floor(sequence / MESSAGE_SEGMENT_LENGTH));
  transaction.set(key, ((await transaction.get(key)) ?? 0) + 1);
}

export function isMessage(record: MessageRecord): record is Message {
  return !('isDeleted' in record);
}

export interface MessagePage {
  /** Newest first. */
  messages: Message[];
  /** The lowest sequence number that the page covers; 0 if nothing is older. */
  startSequence: number;
}

export const MESSAGE_PAGE_SIZE = 40;

/** Returns the messages from `startSequence` to `endSequence` (exclusive), newest first. */
export async function readMessageRange(
  database: Database,
  contactId: string,
  startSequence: number,
  endSequence: number,
): Promise<Message[]> {
  const keys = Array.from({ length: endSequence - startSequence }, (_, offset) =>
    messageRecords.getKey(contactId, endSequence - 1 - offset),
  );
  return (await database.getReadable(keys)).filter(isMessage);
}

/** Reads backwards from `endSequence` (exclusive) until it has `pageSize` messages or none is left. */
export async function readMessagePage(
  database: Database,
  contactId: string,
  endSequence: number,
  pageSize = MESSAGE_PAGE_SIZE,
): Promise<MessagePage> {
  const messages: Message[] = [];
  let startSequence = endSequence;
  while (startSequence > 0 && messages.length < pageSize) {
    const rangeEnd = startSequence;
    startSequence = Math.max(0, rangeEnd - pageSize);
    messages.push(...(await readMessageRange(database, contactId, startSequence, rangeEnd)));
  }
  return { messages, startSequence };
}

export function createEmptySummary(contactId: string): ConversationSummary {
  return {
    contactId,
    nextSequence: 0,
    lastMessage: null,
    unreadCount: 0,
    firstUnreadSequence: null,
    activityIndex: 0,
  };
}

/** `nextSequence` comes from the keys, so that it also passes a corrupt message. */
async function rebuildSummary(database: Database, contactId: string): Promise<ConversationSummary> {
  const nextSequence = computeNextIndex(await database.listKeys(messageRecords, contactId));
  const { messages } = await readMessagePage(database, contactId, nextSequence);
  return { ...createEmptySummary(contactId), nextSequence, lastMessage: messages[0] ?? null };
}

async function findMessageSequence(
  database: Database,
  contactId: string,
  messageId: string,
): Promise<number | undefined> {
  const keys = await database.listKeys(messageRecords, contactId);
  while (keys.length > 0) {
    const records = await database.getReadable(keys.splice(-MESSAGE_SEGMENT_LENGTH));
    const record = records.find(({ id }) => id === messageId);
    if (record) return record.sequence;
  }
  return undefined;
}
