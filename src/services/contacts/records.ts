import type { Contact } from '@/models/contact';
import { defineCollection, defineRecord } from '@/storage/recordKeys';
import type { RecordReader } from '@/storage/Transaction';

/** The inclusive range of envelope `ts` values that one device sent during one block. */
export interface BlockedRange {
  firstTs: number;
  lastTs: number;
  /** False once an envelope has arrived after the unblock. */
  isOpen: boolean;
}

export const contactsRecord = defineRecord<Contact[]>('contacts');
/** By device id. */
export const blockedRanges = defineCollection<BlockedRange[]>('blockedRanges');
/** By device id and payload id. */
export const droppedPayloads = defineCollection<{ state: 'dropped' }>('dropped');
/** The invites that connected this phone with a contact, by contact id. */
export const contactInviteIds = defineCollection<string[]>('contactInviteIds');
/** The `ts` of the last envelope that was received from each deleted contact, by contact id. */
export const deletionCutoffsRecord = defineRecord<Record<string, number>>('deletionCutoffs');

export async function readContacts(reader: RecordReader): Promise<Contact[]> {
  return (await reader.get(contactsRecord)) ?? [];
}

export async function readContact(
  reader: RecordReader,
  contactId: string,
): Promise<Contact | undefined> {
  return (await readContacts(reader)).find(({ id }) => id === contactId);
}
