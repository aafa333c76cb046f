/** The documents that make two accounts contacts, and the records of former contacts. */
import type { Account } from '@/models/account';

import { readAccounts } from './accounts';
import { ACCOUNTS, type ContactDocument, getContactsPath } from './collections';
import type { DocumentTransaction } from './DocumentStore';

export function linkContacts(
  transaction: Pick<DocumentTransaction, 'set'>,
  [firstOwnerId, secondOwnerId]: [string, string],
  link: ContactDocument,
): void {
  transaction.set(getContactsPath(firstOwnerId), secondOwnerId, link);
  transaction.set(getContactsPath(secondOwnerId), firstOwnerId, link);
}

/** Deletes both contact documents, and notifies `contact` through its `lostContactIds`. */
export function removeContactLink(
  transaction: DocumentTransaction,
  ownerId: string,
  contact: Account,
): void {
  transaction.delete(getContactsPath(ownerId), contact.ownerId);
  transaction.delete(getContactsPath(contact.ownerId), ownerId);
  transaction.set(ACCOUNTS, contact.ownerId, {
    ...contact,
    lostContactIds: [...(contact.lostContactIds ?? []), ownerId],
  });
}

/** For two phones that become contacts again. It reads, so it must precede other writes. */
export async function clearFormerContacts(
  transaction: DocumentTransaction,
  ownerIds: [string, string],
): Promise<void> {
  const isUnrelated = (id: string): boolean => !ownerIds.includes(id);
  for (const account of await readAccounts(transaction, ownerIds)) {
    const { deletedContactIds = [], lostContactIds = [] } = account;
    if ([...deletedContactIds, ...lostContactIds].every(isUnrelated)) continue;
    transaction.set(ACCOUNTS, account.ownerId, {
      ...account,
      deletedContactIds: deletedContactIds.filter(isUnrelated),
      lostContactIds: lostContactIds.filter(isUnrelated),
    });
  }
}
