import { createStore } from 'zustand/vanilla';

import { computeFingerprint, generateIdentityKeys } from '@/crypto/identity';
import { runCryptoSelfTest } from '@/crypto/selfTest';
import { decodeBase64 } from '@/models/encoding';
import type { IdentityKeys, LocalIdentity } from '@/models/identity';
import { parseLabel } from '@/models/label';
import { SerialQueue } from '@/models/SerialQueue';
import type { Base64Decoder } from '@/platform/Base64Decoder';
import type { Clock } from '@/platform/Clock';
import type { CryptoProvider } from '@/platform/CryptoProvider';
import type { KeyValueStore } from '@/platform/KeyValueStore';
import type { SecretStore } from '@/platform/SecretStore';
import { contactsRecord } from '@/services/contacts/records';
import type { CrashLog } from '@/services/diagnostics/CrashLog';
import type { Service } from '@/services/Service';
import { peerDevicesRecord } from '@/services/transport/records';
import { Database } from '@/storage/Database';
import { repairReplicas } from '@/storage/repairReplicas';
import {
  isStorageInitialized,
  schemaVersionRecord,
  writeSchemaVersion,
} from '@/storage/schemaVersion';

import {
  type DeviceSecrets,
  generateDeviceSecrets,
  readDeviceSecrets,
  writeDeviceSecrets,
} from './deviceSecrets';
import { profileRecord } from './ProfileService';

const REPLICATED_RECORDS = [contactsRecord, peerDevicesRecord, schemaVersionRecord];

export type StartupState<Account> =
  | { status: 'loading' }
  | { status: 'no_identity' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; account: Account };

interface StartupServiceDependencies<Account> {
  clock: Clock;
  crashLog: CrashLog;
  crypto: CryptoProvider;
  decodeBulkBase64?: Base64Decoder;
  keyValueStore: KeyValueStore;
  secretStore: SecretStore;
  createAccount: (identity: LocalIdentity, database: Database) => Account;
  /** Deletes the files of an unfinished restore, before a new identity is created. */
  discardRestore?: () => Promise<void>;
}

/** Opens or creates this device's identity, then starts the services that need one. */
export class StartupService<Account extends Required<Service>> {
  readonly store = createStore<StartupState<Account>>(() => ({ status: 'loading' }));
  private readonly queue = new SerialQueue();
  private opened?: { account: Account; database: Database };

  constructor(private readonly dependencies: StartupServiceDependencies<Account>) {}

  /** Opens the stored identity. A failure changes nothing stored, so it can be called again. */
  loadIdentity(): Promise<void> {
    return this.queue.runTask(async () => {
      if (this.opened) return;
      this.store.setState({ status: 'loading' }, true);
      await this.openStoredIdentity();
    });
  }

  /** Needs no network. It has no effect unless the status is `no_identity`. */
  async createIdentity(labelInput: string): Promise<void> {
    const { clock, crypto, keyValueStore, secretStore } = this.dependencies;
    const label = parseLabel(labelInput);
    await this.dependencies.discardRestore?.();
    await this.queue.runTask(async () => {
      if (!this.isAwaitingIdentity()) return;
      const secrets = generateDeviceSecrets(crypto, generateIdentityKeys(crypto));
      await keyValueStore.clear();
      await writeDeviceSecrets(secretStore, secrets);
      await this.openDatabase(secrets).runTransaction((transaction) => {
        transaction.set(profileRecord, { label, createdAt: clock.getWallTimeMs() });
        writeSchemaVersion(transaction);
      });
      await this.openStoredIdentity();
    });
  }

  /**
   * Opens a new installation of `keys`, with the records that `prepareInstallation` stores. Until
   * that resolves, the storage has no schema version, so a crash leaves a phone with no identity.
   */
  restoreIdentity(
    keys: IdentityKeys,
    prepareInstallation: (database: Database, installationId: string) => Promise<void>,
  ): Promise<void> {
    const { crypto, keyValueStore, secretStore } = this.dependencies;
    return this.queue.runTask(async () => {
      if (!this.isAwaitingIdentity()) return;
      const secrets = generateDeviceSecrets(crypto, keys);
      await keyValueStore.clear();
      await writeDeviceSecrets(secretStore, secrets);
      const database = this.openDatabase(secrets);
      try {
        await prepareInstallation(database, secrets.installationId);
        await database.runTransaction(writeSchemaVersion);
      } catch (error) {
        await keyValueStore.clear();
        throw error;
      }
      await this.openStoredIdentity();
    });
  }

  isAwaitingIdentity(): boolean {
    return this.store.getState().status === 'no_identity';
  }

  stop(): Promise<void> {
    return this.queue.runTask(() => this.closeAccount());
  }

  private async openStoredIdentity(): Promise<void> {
    try {
      const account = await this.openAccount();
      this.store.setState(account ? { status: 'ready', account } : { status: 'no_identity' }, true);
    } catch (error) {
      this.dependencies.crashLog.recordError('startup.load', error);
      this.store.setState({ status: 'failed', error }, true);
      await this.closeAccount();
    }
  }

  private async openAccount(): Promise<Account | null> {
    const { crashLog, createAccount, crypto, secretStore } = this.dependencies;
    runCryptoSelfTest(crypto);
    const secrets = await readDeviceSecrets(secretStore);
    if (!secrets) return null;
    // The iOS keychain survives an uninstall, so an entry can exist without its storage.
    const database = this.openDatabase(secrets);
    if (!(await isStorageInitialized(database))) return null;

    crashLog.runInBackground('crashLog.load', crashLog.attachDatabase(database));
    const { keys, installationId } = secrets;
    const fingerprint = computeFingerprint(crypto, keys.signing.publicKey);
    const account = createAccount({ fingerprint, keys, installationId }, database);
    this.opened = { account, database };
    await account.start();
    crashLog.runInBackground(
      'startup.repairReplicas',
      repairReplicas(database, REPLICATED_RECORDS),
    );
    return account;
  }

  private async closeAccount(): Promise<void> {
    if (!this.opened) return;
    const { account, database } = this.opened;
    this.opened = undefined;
    try {
      await account.stop();
    } finally {
      this.dependencies.crashLog.detachDatabase();
      await database.close();
    }
  }

  private openDatabase({ storageKey }: DeviceSecrets): Database {
    const { crashLog, crypto, decodeBulkBase64, keyValueStore } = this.dependencies;
    return new Database({
      keyValueStore,
      crypto,
      decodeBulkBase64,
      storageKey: decodeBase64(storageKey),
      onError: (error) => crashLog.recordError('database', error),
    });
  }
}
