/** The steps that turn the other party into a contact, on the inviter and on the invitee. */
import type { Session } from '@/crypto/ratchet';
import { MAX_CONTACT_INVITE_ID_COUNT } from '@/models/contactRequests';
import type { NewContact } from '@/services/contacts/ContactService';
import { contactInviteIds } from '@/services/contacts/records';
import type { Transaction } from '@/storage/Transaction';

import type { InviteDependencies } from './InviteDependencies';

/** For an existing contact, it replaces only the session. */
export async function connectContact(
  { contacts, transport }: InviteDependencies,
  transaction: Transaction,
  contact: NewContact,
  { inviteId, session }: { inviteId: string; session: Session },
): Promise<void> {
  const device = { id: contact.id, ownerId: contact.id, identity: contact.identity };
  await contacts.addContact(transaction, contact);
  await transport.peers.startInviteSession(transaction, device, session);
  const inviteIdsKey = contactInviteIds.getKey(contact.id);
  const inviteIds = [...((await transaction.get(inviteIdsKey)) ?? []), inviteId];
  transaction.set(inviteIdsKey, inviteIds.slice(-MAX_CONTACT_INVITE_ID_COUNT));
}
