/** Removes the link that lets two accounts write to each other. */
import { unlinkContactRequestSchema } from '@/models/contactRequests';

import { requireActivePhone } from './accounts';
import { ACCOUNTS, getContactsPath } from './collections';
import { removeContactLink } from './contactLinks';
import { defineCallable } from './defineCallable';

/** Idempotent. A link from an invite outside `inviteIds` is newer than the request, and is kept. */
export const unlinkContact = defineCallable(
  unlinkContactRequestSchema,
  ({ store, caller }, { contactId, inviteIds }) =>
    store.runTransaction(async (transaction): Promise<void> => {
      const { fingerprint, ...account } = await requireActivePhone(transaction, caller);
      const [link, contactAccount] = await Promise.all([
        transaction.get(getContactsPath(fingerprint), contactId),
        transaction.get(ACCOUNTS, contactId),
      ]);
      const { deletedContactIds = [], lostContactIds = [] } = account;
      const isKnownContact = link !== null || lostContactIds.includes(contactId);
      const hasNewerLink = link?.inviteId !== undefined && !inviteIds.includes(link.inviteId);
      if (!contactAccount || !isKnownContact || hasNewerLink) return;

      if (link) removeContactLink(transaction, fingerprint, contactAccount);
      transaction.set(ACCOUNTS, fingerprint, {
        ...account,
        deletedContactIds: [...deletedContactIds, contactId],
        lostContactIds: lostContactIds.filter((id) => id !== contactId),
      });
    }),
);
