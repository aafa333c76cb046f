import type { ConversationSummary, Message } from '@/models/message';
import type { Database } from '@/storage/Database';
import { defineCollection } from '@/storage/recordKeys';
import type { Transaction } from '@/storage/Transaction';

/** What delete-for-me leaves behind, so that a resent message is not shown again. */
export interface MessageTombstone extends Pick<Message, 'id' | 'contactId' | 'sequence'> {
  isDeleted: true;
}

export type MessageRecord = Message | MessageTombstone;

/** By contact id and sequence number. */
export const messageRecords = defineCollection<MessageRecord>('message');
/** A message's sequence number, by contact id and message id. */
export const messageSequences = defineCollection<number>('messageSequence');
/** By contact id. */
export const conversationSummaries = defineCollection<ConversationSummary>('conversation');

/** A segment is a run of this many sequence numbers, and is the unit of an incremental backup. */
export const MESSAGE_SEGMENT_LENGTH = 250;
/** By contact id and segment index. */
export const segmentRevisions = defineCollection<number>('segmentRevision');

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

const PAGE_SIZE = 40;

/** Reads backwards from `endSequence` (exclusive) until it has a page of messages or none is left. */
export async function readMessagePage(
  database: Database,
  contactId: string,
  endSequence: number,
): Promise<MessagePage> {
  const messages: Message[] = [];
  let startSequence = endSequence;
  while (startSequence > 0 && messages.length < PAGE_SIZE) {
    const keys = Array.from({ length: Math.min(PAGE_SIZE, startSequence) }, (_, offset) =>
      messageRecords.getKey(contactId, startSequence - 1 - offset),
    );
    messages.push(...(await database.getReadable(keys)).filter(isMessage));
    startSequence -= keys.length;
  }
  return { messages, startSequence };
}
