import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { generateBackupCode } from '@/crypto/backupKeys';
import { AppError, type AppErrorCode } from '@/models/AppError';
import { ARGON2_SALT_BYTE_COUNT, DEFAULT_ARGON2_COST } from '@/models/argon2';
import { type BackupProgress, type BackupStatus, isPassphraseLongEnough } from '@/models/backup';
import { BACKUP_FORMAT_VERSION, type BackupParameters } from '@/models/backupRequests';
import { encodeBase64 } from '@/models/encoding';
import { SerialQueue } from '@/models/SerialQueue';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import { waitForSignIn } from '@/services/identity/signInState';
import { withAbortSignal } from '@/services/transfers/cancellation';

import type { BackupContext, BackupDependencies } from './BackupDependencies';
import { BackupFileStore } from './BackupFileStore';
import { BackupUploader } from './BackupUploader';
import { sumFileSizes } from './format';
import { createBackupKeys, hashPassphrase } from './passphraseKeys';
import { planUpload } from './planUpload';
import {
  backupKeysRecord,
  backupRecords,
  backupStatusRecord,
  pendingDeletionRecord,
} from './records';
import { listPendingFiles, takeSnapshot } from './takeSnapshot';

/** An allowance for the manifest and the commit. */
const FIXED_DATA_USAGE_BYTES = 20 * 1024;
const BASE64_SIZE_RATIO = 4 / 3;

export interface BackupState {
  /** Null while backup is off. */
  status: BackupStatus | null;
  /** Null unless a backup is running. */
  progress: BackupProgress | null;
  /** True if backup is off, but the server may still hold some of its copy. */
  isDeletionPending: boolean;
}

/** Turns backup on and off, and runs it. See docs/reference/backup.md. */
export class BackupService {
  readonly store = createStore<BackupState>(() => ({
    status: null,
    progress: null,
    isDeletionPending: false,
  }));
  private readonly fileStore: BackupFileStore;
  private readonly queue = new SerialQueue();
  private currentRun?: { controller: AbortController; completion: Promise<void> };

  constructor(private readonly dependencies: BackupDependencies) {
    this.fileStore = new BackupFileStore(dependencies);
  }

  async start(): Promise<void> {
    const { database } = this.dependencies;
    const [[status = null], [isDeletionPending = false]] = await Promise.all([
      database.getReadable([backupStatusRecord]),
      database.getReadable([pendingDeletionRecord]),
    ]);
    this.store.setState({ status, isDeletionPending });
  }

  async stop(): Promise<void> {
    this.cancelBackup();
    await this.currentRun?.completion;
  }

  /** Turns backup on, or changes its passphrase. The server learns of it with the next backup. */
  async setPassphrase(input: string): Promise<void> {
    const { clock, crypto, database } = this.dependencies;
    if (!isPassphraseLongEnough(input)) {
      throw new AppError('passphrase_too_short', 'input is below the minimum length');
    }
    const parameters: BackupParameters = {
      version: BACKUP_FORMAT_VERSION,
      salt: encodeBase64(crypto.generateRandomBytes(ARGON2_SALT_BYTE_COUNT)),
      cost: DEFAULT_ARGON2_COST,
    };
    const passphraseKeys = await hashPassphrase(this.dependencies, input, parameters);
    this.cancelBackup();
    await this.queue.runTask(async () => {
      await this.deleteCopyIfPending();
      const previousStatus = this.store.getState().status ?? {
        code: generateBackupCode(crypto),
        enabledAt: clock.getWallTimeMs(),
        lastBackup: null,
        lastFailure: null,
      };
      const status = { ...previousStatus, isPassphrasePending: true };
      await database.runTransaction((transaction) => {
        transaction.set(backupKeysRecord, createBackupKeys(crypto, parameters, passphraseKeys));
        transaction.set(backupStatusRecord, status);
      });
      this.store.setState({ status });
    });
  }

  /** Rejects only if backup stays on. `resumeDeletion` completes a deletion that fails midway. */
  async disableBackup(): Promise<void> {
    const { auth, crashLog, database } = this.dependencies;
    await waitForSignIn(auth);
    this.cancelBackup();
    await this.queue.runTask(async () => {
      await database.runTransaction((transaction) => {
        transaction.remove(backupStatusRecord);
        transaction.set(pendingDeletionRecord, true);
      });
      this.store.setState({ status: null, isDeletionPending: true });
      await this.deleteCopyIfPending().catch((error: unknown) =>
        crashLog.recordError('backup.deleteCopy', error),
      );
    });
  }

  resumeDeletion(): Promise<void> {
    return this.queue.runTask(() => this.deleteCopyIfPending());
  }

  /** Returns about how many bytes a backup would transfer now. It needs no connection. */
  estimateDataUsage(): Promise<number> {
    const context = this.createContext(new AbortController().signal);
    return this.queue.runTask(async () => {
      const states = await takeSnapshot({ ...context, canDownload: false, onProgress: () => {} });
      return FIXED_DATA_USAGE_BYTES + sumFileSizes(listPendingFiles(states)) * BASE64_SIZE_RATIO;
    });
  }

  /** Starts a backup on any connection, or joins the running one. `status` reports the result. */
  runBackup(): Promise<void> {
    if (this.currentRun) return this.currentRun.completion;
    const controller = new AbortController();
    const completion = this.queue.runTask(async () => {
      await this.attemptBackup(controller);
      this.currentRun = undefined;
      this.store.setState({ progress: null });
    });
    this.currentRun = { controller, completion };
    this.store.setState({ progress: { phase: 'preparing', fraction: 0 } });
    return completion;
  }

  /** The next backup continues with the files that are not uploaded yet. */
  cancelBackup(): void {
    this.currentRun?.controller.abort();
  }

  /** Never rejects. */
  private async attemptBackup(controller: AbortController): Promise<void> {
    const { auth, crashLog } = this.dependencies;
    const { status } = this.store.getState();
    if (!status) return;
    const context = this.createContext(controller.signal);
    const subscriptions = this.subscribeToInterruptions((errorCode) => {
      controller.abort();
      this.updateStatus({ lastFailure: { errorCode } });
    });
    try {
      await withAbortSignal(controller.signal, waitForSignIn(auth));
      const uploader = await this.uploadSnapshot(context, status.code);
      const lastBackup = await uploader.commitBackup(status.code);
      this.updateStatus({ lastBackup, lastFailure: null, isPassphrasePending: false });
      await uploader
        .deleteObsoleteFiles()
        .catch((error: unknown) => crashLog.recordError('backup.deleteObsoleteFiles', error));
    } catch (error) {
      if (controller.signal.aborted) return;
      crashLog.recordError('backup.run', error);
      this.updateStatus({
        lastFailure: error instanceof AppError ? { errorCode: error.code } : {},
      });
    } finally {
      for (const unsubscribe of subscriptions) unsubscribe();
    }
  }

  /**
   * An unreadable file may belong to an item that was deleted after the snapshot, so it causes a
   * new snapshot. It is omitted only if it is in `unreadableIds`, which the previous pass gives.
   */
  private async uploadSnapshot(
    context: BackupContext,
    code: string,
    unreadableIds: string[] = [],
  ): Promise<BackupUploader> {
    const states = await takeSnapshot({ ...context, canDownload: true });
    // Runs at most once, since it leaves no obsolete files.
    while ((await planUpload(context, states)).requiresDeletion) {
      const partialUploader = new BackupUploader(context, states);
      await partialUploader.uploadFiles({ skipsNewMedia: true });
      await partialUploader.commitBackup(code);
      this.updateStatus({ isPassphrasePending: false });
      await partialUploader.deleteObsoleteFiles();
    }
    const uploader = new BackupUploader(context, states);
    await uploader.uploadFiles({ skipsNewMedia: false });
    const pendingIds = listPendingFiles(states).map(({ id }) => id);
    if (pendingIds.every((id) => unreadableIds.includes(id))) return uploader;
    return this.uploadSnapshot(context, code, pendingIds);
  }

  /** A backup that starts on Wi-Fi never continues on mobile data. */
  private subscribeToInterruptions(listener: (errorCode: AppErrorCode) => void): Unsubscribe[] {
    const { auth, network } = this.dependencies;
    const requiresWifi = network.getConnectionType() === 'wifi';
    return [
      network.subscribe((connectionType) => {
        if (requiresWifi && connectionType !== 'wifi') listener('wifi_lost');
      }),
      auth.store.subscribe(({ status }) => {
        if (status === 'replaced') listener('identity_moved');
      }),
    ];
  }

  private createContext(signal: AbortSignal): BackupContext {
    return {
      ...this.dependencies,
      fileStore: this.fileStore,
      signal,
      onProgress: (progress) => {
        if (!shallow(progress, this.store.getState().progress)) this.store.setState({ progress });
      },
    };
  }

  /** Shows the change even if it cannot be stored, since a full disk is one cause of failure. */
  private updateStatus(changes: Partial<BackupStatus>): void {
    const { crashLog, database } = this.dependencies;
    const previousStatus = this.store.getState().status;
    if (!previousStatus) return;
    const status = { ...previousStatus, ...changes };
    this.store.setState({ status });
    crashLog.runInBackground(
      'backup.saveStatus',
      database.runTransaction((transaction) => transaction.set(backupStatusRecord, status)),
    );
  }

  private async deleteCopyIfPending(): Promise<void> {
    const { backend, database } = this.dependencies;
    if (!this.store.getState().isDeletionPending) return;
    let isComplete = false;
    while (!isComplete) ({ isComplete } = await backend.backups.deleteBackup());

    await this.fileStore.deleteFilesExcept('backup', []);
    await database.removeRecords([
      ...(await database.listKeys(backupRecords)),
      pendingDeletionRecord,
    ]);
    this.store.setState({ isDeletionPending: false });
  }
}
