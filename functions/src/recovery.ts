/** Moves an account to the phone that has restored its backup. */
import { hashBackupCode } from '@/crypto/backupKeys';
import type { Account } from '@/models/account';
import { AppError } from '@/models/AppError';
import type { RecoveryRequest } from '@/models/backupRequests';
import type { CryptoProvider } from '@/platform/CryptoProvider';

import { readAccounts } from './accounts';
import { requireBackup } from './backups';
import { ACCOUNTS, getContactsPath, INVITES } from './collections';
import { removeContactLink } from './contactLinks';
import type { DocumentTransaction } from './DocumentStore';

/**
 * Stores `account`, which names the new installation. It also unlinks the desktops, revokes the
 * open invites and removes the contacts that the backup lacks, because their keys are lost.
 * `recovery` must already have passed `authenticateRecovery`.
 */
export async function activateRestoredPhone(
  transaction: DocumentTransaction,
  crypto: CryptoProvider,
  account: Account,
  recovery: RecoveryRequest,
): Promise<void> {
  const { ownerId, role } = account;
  if (role !== 'phone')
    throw new AppError('server_refused', `Role ${role} cannot restore a backup`);
  const [backup, desktops, openInvites, contacts] = await Promise.all([
    requireBackup(transaction, hashBackupCode(crypto, recovery.code)),
    transaction.query(ACCOUNTS, { ownerId, role: 'desktop', isActive: true }),
    transaction.query(INVITES, { inviterId: ownerId, state: 'open' }),
    transaction.query(getContactsPath(ownerId), {}),
  ]);
  if (backup.ownerId !== ownerId || backup.manifest.id !== recovery.manifestId) {
    throw new AppError('server_refused', "manifestId is not this account's latest manifest");
  }
  const lostContactIds = contacts
    .map(({ id }) => id)
    .filter((id) => !recovery.contactIds.includes(id));
  const lostContacts = await readAccounts(transaction, lostContactIds);

  transaction.set(ACCOUNTS, ownerId, { ...account, desktopIds: [] });
  for (const { id, data } of desktops) {
    transaction.set(ACCOUNTS, id, { ...data, isActive: false, isUnlinkedByRestore: true });
  }
  for (const { id, data } of openInvites)
    transaction.set(INVITES, id, { ...data, state: 'revoked' });
  for (const contact of lostContacts) removeContactLink(transaction, ownerId, contact);
  // The restored phone knows no invite ids, and must still be able to unlink these contacts.
  for (const { id, data } of contacts.filter(({ id }) => recovery.contactIds.includes(id))) {
    transaction.set(getContactsPath(ownerId), id, { createdAt: data.createdAt });
  }
}
