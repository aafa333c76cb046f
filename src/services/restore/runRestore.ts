/** The steps of a restore. Each can be repeated, so a new attempt continues an interrupted one. */
import { signAuthChallenge } from '@/crypto/authChallenge';
import { type PassphraseKeys, unwrapDataKey } from '@/crypto/backupKeys';
import { AppError, hasErrorCode } from '@/models/AppError';
import {
  BACKUP_FORMAT_VERSION,
  type BackupParameters,
  backupParametersSchema,
  type OpenedBackup,
  type RecoveryRequest,
} from '@/models/backupRequests';
import type { IdentityKeys } from '@/models/identity';
import { parseValue } from '@/models/parsing';
import {
  type BackupFile,
  getManifestParameters,
  summarizeManifest,
} from '@/services/backup/format';
import { createBackupKeys, hashPassphrase } from '@/services/backup/passphraseKeys';
import {
  backupKeysRecord,
  backupStatusRecord,
  generationRecord,
  getRemoteFile,
  manifestFilesRecord,
  pendingOrphanDeletionRecord,
} from '@/services/backup/records';
import { pendingDeletionReplayRecord } from '@/services/contactDeletion/records';
import { readContacts } from '@/services/contacts/records';
import { withAbortSignal } from '@/services/transfers/cancellation';
import { restartTimestamps } from '@/services/transport/restartTimestamps';

import { BackupDownloader } from './BackupDownloader';
import { installRecords } from './installRecords';
import type { RestoreContext } from './RestoreContext';

interface Credentials extends PassphraseKeys {
  code: string;
  parameters: BackupParameters;
}

async function deriveCredentials(
  context: RestoreContext,
  code: string,
  passphrase: string,
): Promise<Credentials> {
  const response = await context.backend.backups.getBackupParameters(code);
  if (response.version > BACKUP_FORMAT_VERSION) {
    throw new AppError('unsupported_version', `the backup's format version is ${response.version}`);
  }
  const parameters = parseValue(backupParametersSchema, response, 'backup parameters');
  return { code, parameters, ...(await hashPassphrase(context, passphrase, parameters)) };
}

/** Once the server is asked, the old phone may be shut out, so `signal` no longer applies. */
async function activateInstallation(
  { backend, crypto, signal }: RestoreContext,
  keys: IdentityKeys,
  installationId: string,
  recovery: RecoveryRequest,
): Promise<void> {
  const challenge = await withAbortSignal(signal, backend.auth.createChallenge());
  await backend.auth.signIn({
    challenge,
    installationId,
    signingPublicKey: keys.signing.publicKey,
    signature: signAuthChallenge(crypto, keys, { challenge, installationId }),
    recovery,
  });
}

async function restoreOpenedBackup(
  context: RestoreContext,
  credentials: Credentials,
  backup: OpenedBackup,
): Promise<void> {
  const { clock, crypto, fileStore, startup } = context;
  const { code, parameters, recoveryToken, wrappingKey } = credentials;
  const dataKey = unwrapDataKey(crypto, wrappingKey, backup.wrappedDataKey);
  const manifestFile: BackupFile = {
    ...getManifestParameters(crypto, dataKey, backup.manifest.id),
    sizeBytes: backup.manifest.sizeBytes,
    namespace: 'backup',
  };
  const manifest = await new BackupDownloader(context, backup.ownerId).downloadBackup(manifestFile);

  await startup.restoreIdentity(manifest.identityKeys, async (database, installationId) => {
    await installRecords(context, database, manifest);
    await database.runTransaction(async (transaction) => {
      await restartTimestamps(transaction, crypto);
      // The old phone knows `dataKey`, so later backups use a new one.
      transaction.set(backupKeysRecord, createBackupKeys(crypto, parameters, credentials));
      transaction.set(generationRecord, backup.generation);
      transaction.set(manifestFilesRecord, [getRemoteFile(manifestFile)]);
      transaction.set(pendingOrphanDeletionRecord, true);
      transaction.set(pendingDeletionReplayRecord, true);
      transaction.set(backupStatusRecord, {
        code,
        enabledAt: clock.getWallTimeMs(),
        isPassphrasePending: false,
        lastBackup: summarizeManifest(manifest),
        lastFailure: null,
      });
    });
    await activateInstallation(context, manifest.identityKeys, installationId, {
      code,
      recoveryToken,
      manifestId: manifestFile.id,
      contactIds: (await readContacts(database)).map(({ id }) => id),
    });
    await fileStore.deleteFilesExcept('backup', []);
  });
}

export async function runRestore(
  context: RestoreContext,
  code: string,
  passphrase: string,
): Promise<void> {
  const { backend, signal } = context;
  const credentials = await withAbortSignal(signal, deriveCredentials(context, code, passphrase));
  const openBackup = (): Promise<OpenedBackup> =>
    withAbortSignal(
      signal,
      backend.backups.openBackup({ code, recoveryToken: credentials.recoveryToken }),
    );

  const backup = await openBackup();
  try {
    await restoreOpenedBackup(context, credentials, backup);
  } catch (error) {
    if (!hasErrorCode(error, 'server_refused', 'blob_missing')) throw error;
    // The old phone may have committed a newer backup meanwhile, which ends access to this one.
    const latestBackup = await openBackup();
    if (latestBackup.manifest.id === backup.manifest.id) throw error;
    await restoreOpenedBackup(context, credentials, latestBackup);
  }
}
