/** One encrypted backup per account. The server holds hashes of its code and recovery token. */
import { z } from 'zod/v3';

import { hashBackupCode, hashRecoveryToken } from '@/crypto/backupKeys';
import { AppError } from '@/models/AppError';
import {
  commitBackupRequestSchema,
  listBackupBlobsRequestSchema,
  recoveryCredentialsSchema,
} from '@/models/backupRequests';
import type { RecoveryCredentials } from '@/models/backupRequests';

import { requireActivePhone } from './accounts';
import { BACKUPS, getBlobsPath } from './collections';
import type { BackupDocument } from './collections';
import { defineCallable } from './defineCallable';
import type { CallableContext } from './defineCallable';
import type { DocumentTransaction } from './DocumentStore';

export const MAX_FAILED_ATTEMPT_COUNT = 10;
export const ATTEMPT_WINDOW_MS = 15 * 60_000;
export const BLOB_DELETION_PAGE_SIZE = 500;
export const BLOB_LIST_PAGE_SIZE = 2_000;

export const commitBackup = defineCallable(
  commitBackupRequestSchema,
  ({ store, caller }, { codeHash, ...fields }) =>
    store.runTransaction(async (transaction): Promise<void> => {
      const { ownerId } = await requireActivePhone(transaction, caller);
      const [current, ownBackups] = await Promise.all([
        transaction.get(BACKUPS, codeHash),
        transaction.query(BACKUPS, { ownerId }),
      ]);
      if (current && current.ownerId !== ownerId) {
        throw new AppError('server_refused', 'codeHash is already in use');
      }
      if (current && current.generation > fields.generation) {
        throw new AppError('server_refused', `generation is below ${current.generation}`);
      }
      for (const { id } of ownBackups) {
        if (id !== codeHash) transaction.delete(BACKUPS, id);
      }
      const failedAttemptTimes = current?.failedAttemptTimes ?? [];
      transaction.set(BACKUPS, codeHash, { ...fields, ownerId, failedAttemptTimes });
    }),
);

/** Deletes the backup's document and one page of its blobs. The client repeats it until complete. */
export const deleteBackup = defineCallable(z.object({}).strict(), async ({ store, caller }) => {
  const blobsPath = await store.runTransaction(async (transaction) => {
    const { ownerId } = await requireActivePhone(transaction, caller);
    const ownBackups = await transaction.query(BACKUPS, { ownerId });
    for (const { id } of ownBackups) transaction.delete(BACKUPS, id);
    return getBlobsPath(ownerId, 'backup');
  });
  const deletedCount = await store.deleteDocuments(blobsPath, BLOB_DELETION_PAGE_SIZE);
  return { isComplete: deletedCount < BLOB_DELETION_PAGE_SIZE };
});

/** A client's own query would also download each blob's ciphertext. */
export const listBackupBlobs = defineCallable(
  listBackupBlobsRequestSchema,
  async ({ store, caller }, { afterKey }) => {
    const { ownerId } = await store.runTransaction((transaction) =>
      requireActivePhone(transaction, caller),
    );
    return store.listDocumentIds(getBlobsPath(ownerId, 'backup'), afterKey, BLOB_LIST_PAGE_SIZE);
  },
);

export const getBackupParameters = defineCallable(
  recoveryCredentialsSchema.pick({ code: true }),
  ({ store, crypto }, { code }) =>
    store.runTransaction(async (transaction) => {
      const { parameters } = await requireBackup(transaction, hashBackupCode(crypto, code));
      return parameters;
    }),
);

/** The token's uid has no account, so it can only read this backup's blobs, until the next commit. */
export const openBackup = defineCallable(
  recoveryCredentialsSchema,
  async (context, credentials) => {
    const { ownerId, generation, manifest, wrappedDataKey } = await authenticateRecovery(
      context,
      credentials,
    );
    const token = await context.createCustomToken({
      uid: `restore-${ownerId}`,
      claims: {
        codeHash: hashBackupCode(context.crypto, credentials.code),
        manifestId: manifest.id,
      },
    });
    return { token, backup: { ownerId, generation, manifest, wrappedDataKey } };
  },
);

/** Returns the backup that `credentials` open. A wrong token counts towards the rate limit. */
export async function authenticateRecovery(
  { store, crypto, nowMs }: CallableContext,
  { code, recoveryToken }: RecoveryCredentials,
): Promise<BackupDocument> {
  const codeHash = hashBackupCode(crypto, code);
  const authenticatedBackup = await store.runTransaction(async (transaction) => {
    const backup = await requireBackup(transaction, codeHash);
    const recentTimes = backup.failedAttemptTimes.filter(
      (time) => nowMs - time < ATTEMPT_WINDOW_MS,
    );
    if (recentTimes.length >= MAX_FAILED_ATTEMPT_COUNT) {
      throw new AppError('backup_locked_out', `${recentTimes.length} recent attempts failed`);
    }
    if (backup.tokenHash === hashRecoveryToken(crypto, recoveryToken)) return backup;
    // Throwing here would roll back the attempt's record.
    transaction.set(BACKUPS, codeHash, { ...backup, failedAttemptTimes: [...recentTimes, nowMs] });
    return null;
  });
  if (!authenticatedBackup) {
    throw new AppError('passphrase_wrong', 'recoveryToken does not match tokenHash');
  }
  return authenticatedBackup;
}

export async function requireBackup(
  transaction: DocumentTransaction,
  codeHash: string,
): Promise<BackupDocument> {
  const backup = await transaction.get(BACKUPS, codeHash);
  if (!backup) throw new AppError('backup_code_unknown', 'code matches no backup');
  return backup;
}
