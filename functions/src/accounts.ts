/** Access checks and contact links. firestore.rules applies the same checks to direct access. */
import { isActiveInstallation } from '@/models/account';
import type { Account } from '@/models/account';
import { AppError } from '@/models/AppError';

import { ACCOUNTS, getContactsPath } from './collections';
import type { ContactDocument } from './collections';
import type { Caller } from './defineCallable';
import type { DocumentTransaction } from './DocumentStore';

export interface CallerAccount extends Account {
  fingerprint: string;
}

/** Returns the account of `caller`, or throws unless `caller` is its active installation. */
export async function requireActiveAccount(
  transaction: DocumentTransaction,
  caller: Caller | null,
): Promise<CallerAccount> {
  if (!caller) {
    // Retryable: the SDK omits the ID token before sign-in completes and when a refresh fails.
    throw new AppError('server_unreachable', 'The request has no ID token');
  }
  const account = await transaction.get(ACCOUNTS, caller.uid);
  if (!account) {
    throw new AppError('server_refused', "The caller's uid has no account");
  }
  if (!isActiveInstallation(account, caller.claims.installationId)) {
    throw new AppError('identity_moved', 'The installationId claim is not the active one');
  }
  return { ...account, fingerprint: caller.uid };
}

/** Like `requireActiveAccount`, and also throws for a desktop. */
export async function requireActivePhone(
  transaction: DocumentTransaction,
  caller: Caller | null,
): Promise<CallerAccount> {
  const account = await requireActiveAccount(transaction, caller);
  if (account.role !== 'phone') {
    throw new AppError('server_refused', `The caller's role is ${account.role}, not phone`);
  }
  return account;
}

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
