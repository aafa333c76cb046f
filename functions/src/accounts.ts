/** Access checks. firestore.rules applies the same checks to direct access. */
import { isActiveInstallation } from '@/models/account';
import type { Account } from '@/models/account';
import { AppError } from '@/models/AppError';

import { ACCOUNTS } from './collections';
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

/** Omits the ids that have no account. */
export async function readAccounts(
  transaction: DocumentTransaction,
  ids: string[],
): Promise<Account[]> {
  const accounts = await Promise.all(ids.map((id) => transaction.get(ACCOUNTS, id)));
  return accounts.filter((account) => account !== null);
}
