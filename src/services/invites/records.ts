/** Both records hold single-use key material, so they must never be restored from a backup. */
import type { Session } from '@/crypto/ratchet';
import type { AcceptInviteRequest } from '@/models/inviteRequests';
import type { NewContact } from '@/services/contacts/ContactService';
import { defineRecord, READ_AS_ABSENT } from '@/storage/recordKeys';
import type { RecordReader } from '@/storage/Transaction';

import type { InviteSecrets } from './inviteProtocol';
import type { Invite } from './types';

export interface StoredInvite extends Omit<Invite, 'link'> {
  /** The profile label that the invite's content carries. */
  label: string;
  /** Null once the handshake has arrived or the server has reported the invite expired or revoked. */
  secrets: InviteSecrets | null;
}

export interface StoredAcceptance {
  inviteId: string;
  contact: NewContact;
  /** Null once the server has rejected the request. */
  pending: { request: AcceptInviteRequest; session: Session } | null;
}

/** Newest first. */
export const invitesRecord = defineRecord<StoredInvite[]>('invites', READ_AS_ABSENT);
export const acceptancesRecord = defineRecord<StoredAcceptance[]>(
  'inviteAcceptances',
  READ_AS_ABSENT,
);

export async function readInvites(reader: RecordReader): Promise<StoredInvite[]> {
  return (await reader.get(invitesRecord)) ?? [];
}

export async function readAcceptances(reader: RecordReader): Promise<StoredAcceptance[]> {
  return (await reader.get(acceptancesRecord)) ?? [];
}

export async function readAcceptance(
  reader: RecordReader,
  inviteId: string,
): Promise<StoredAcceptance | undefined> {
  return (await readAcceptances(reader)).find((acceptance) => acceptance.inviteId === inviteId);
}
