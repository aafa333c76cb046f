import type { Contact } from '@/models/contact';
import { defineCollection, defineRecord, READ_AS_ABSENT, READ_REPLICA } from '@/storage/recordKeys';
import type { RecordReader } from '@/storage/Transaction';

/** The inclusive range of payload `ts` values that one device sent during one block. */
export interface BlockedRange {
  firstTs: number;
  lastTs: number;
  /** False once a payload has arrived after the unblock. */
  isOpen: boolean;
  /** The range covers only the payloads with this `restoreId`. */
  restoreId?: string;
}

/** An origin is a device id, followed by a slash and the `restoreId` if the payload has one. */
export type TimestampsByOrigin = Record<string, number>;

export const contactsRecord = defineRecord<Contact[]>('contacts', READ_REPLICA);
/** By device id. An empty list, unlike an absent one, makes the filter read `droppedPayloads`. */
export const blockedRanges = defineCollection<BlockedRange[]>('blockedRanges', { fallback: [] });
/** By device id and payload id. */
export const droppedPayloads = defineCollection<{ state: 'dropped' }>('dropped', {
  fallback: { state: 'dropped' },
});
/** The `ts` of each envelope that arrived during a block and was not decrypted, by device id. */
export const blockedEnvelopeTimestamps = defineCollection<number[]>(
  'blockedEnvelopeTimestamps',
  READ_AS_ABSENT,
);
/** The highest `ts` of the payloads that a contact's phone has sent, by contact id. */
export const highestPayloadTimestamps = defineCollection<TimestampsByOrigin>(
  'highestPayloadTimestamps',
  READ_AS_ABSENT,
);
/** The invites that connected this phone with a contact, by contact id. */
export const contactInviteIds = defineCollection<string[]>('contactInviteIds', READ_AS_ABSENT);
/** The highest `ts` that was received from each deleted contact. */
export const deletionCutoffsRecord = defineRecord<TimestampsByOrigin>(
  'deletionCutoffs',
  READ_AS_ABSENT,
);
/** The newest messages of deleted contacts. A restore sends an unfinished upload with a new `ts`. */
export const purgedMessageIdsRecord = defineRecord<string[]>('purgedMessageIds', READ_AS_ABSENT);

export async function readContacts(reader: RecordReader): Promise<Contact[]> {
  return (await reader.get(contactsRecord)) ?? [];
}

export async function readContact(
  reader: RecordReader,
  contactId: string,
): Promise<Contact | undefined> {
  return (await readContacts(reader)).find(({ id }) => id === contactId);
}
