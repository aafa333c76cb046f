import type { Contact } from '@/models/contact';
import { defineCollection, defineRecord, READ_AS_ABSENT } from '@/storage/recordKeys';
import type { RecordReader } from '@/storage/Transaction';

/** The inclusive range of envelope `ts` values that one device sent during one block. */
export interface BlockedRange {
  firstTs: number;
  lastTs: number;
  /** False once an envelope has arrived after the unblock. */
  isOpen: boolean;
}

export const contactsRecord = defineRecord<Contact[]>('contacts');
/** By device id. An empty list, unlike an absent one, makes the filter read `droppedPayloads`. */
export const blockedRanges = defineCollection<BlockedRange[]>('blockedRanges', { fallback: [] });
/** By device id and payload id. */
export const droppedPayloads = defineCollection<{ state: 'dropped' }>('dropped', {
  fallback: { state: 'dropped' },
});
/** The invites that connected this phone with a contact, by contact id. */
export const contactInviteIds = defineCollection<string[]>('contactInviteIds', READ_AS_ABSENT);
/** The `ts` of the last envelope that was received from each deleted contact, by contact id. */
export const deletionCutoffsRecord = defineRecord<Record<string, number>>(
  'deletionCutoffs',
  READ_AS_ABSENT,
);

export async function readContacts(reader: RecordReader): Promise<Contact[]> {
  return (await reader.get(contactsRecord)) ?? [];
}

export async function readContact(
  reader: RecordReader,
  contactId: string,
): Promise<Contact | undefined> {
  return (await readContacts(reader)).find(({ id }) => id === contactId);
}
