import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { AppError, hasErrorCode } from '@/models/AppError';
import { parseBackupCode, type RestoreProgress } from '@/models/backup';
import { SerialQueue } from '@/models/SerialQueue';
import { BackupFileStore } from '@/services/backup/BackupFileStore';
import { fileNamespaceSchema } from '@/services/backup/format';
import { TransferEngine } from '@/services/transfers/TransferEngine';

import type { RestoreContext, RestoreDependencies } from './RestoreContext';
import { runRestore } from './runRestore';

/** Replaces the codes that are worded for attachments and saves. */
function convertRestoreError(cause: unknown): unknown {
  if (hasErrorCode(cause, 'blob_missing', 'decryption_failed', 'malformed_data')) {
    return new AppError('backup_damaged', 'the backup failed verification', { cause });
  }
  if (hasErrorCode(cause, 'storage_write_failed')) {
    return new AppError('not_enough_space', 'storing the backup failed', { cause });
  }
  return cause;
}

/** Restores a backup. Its methods have no effect on a phone that has an identity. */
export class RestoreService {
  readonly store = createStore<{ progress: RestoreProgress | null }>(() => ({ progress: null }));
  private readonly fileStore: BackupFileStore;
  private readonly queue = new SerialQueue();
  private controller?: AbortController;

  constructor(private readonly dependencies: RestoreDependencies) {
    this.fileStore = new BackupFileStore(dependencies);
  }

  stop(): Promise<void> {
    this.cancelRestore();
    return this.queue.waitUntilIdle();
  }

  /** Resolves when the identity is open, or when the restore is cancelled. */
  async restoreBackup(codeInput: string, passphrase: string): Promise<void> {
    const code = parseBackupCode(codeInput);
    this.cancelRestore();
    this.controller = new AbortController();
    const { signal } = this.controller;
    await this.runWithoutIdentity(() => this.attemptRestore(code, passphrase, signal));
  }

  /** Keeps the downloaded files for the next attempt. */
  cancelRestore(): void {
    this.controller?.abort();
  }

  async hasInterruptedRestore(): Promise<boolean> {
    return (await this.fileStore.getStore('backup').listFileIds()).length > 0;
  }

  /** Cancels the restore and deletes what it downloaded. */
  discardRestore(): Promise<void> {
    this.cancelRestore();
    return this.runWithoutIdentity(() => this.deleteDownloadedFiles());
  }

  private runWithoutIdentity(task: () => Promise<void>): Promise<void> {
    return this.queue.runTask(async () => {
      if (this.dependencies.startup.isAwaitingIdentity()) await task();
    });
  }

  private async attemptRestore(
    code: string,
    passphrase: string,
    signal: AbortSignal,
  ): Promise<void> {
    const { clock, createTemporaryBackend, network, screenWakeLock } = this.dependencies;
    const context: RestoreContext = {
      ...this.dependencies,
      backend: createTemporaryBackend(),
      fileStore: this.fileStore,
      transfers: new TransferEngine({ clock, network }),
      signal,
      onProgress: (progress) => {
        if (!shallow(progress, this.store.getState().progress)) this.store.setState({ progress });
      },
    };
    // The screen's timeout would move the app to the background, which suspends the download.
    const releaseWakeLock = screenWakeLock.acquireLock();
    context.transfers.start();
    context.onProgress({ phase: 'opening', fraction: 0 });
    try {
      await runRestore(context, code, passphrase);
    } catch (cause) {
      if (signal.aborted) return;
      const error = convertRestoreError(cause);
      if (hasErrorCode(error, 'backup_damaged', 'not_enough_space', 'unsupported_version')) {
        await this.deleteDownloadedFiles();
      }
      throw error;
    } finally {
      releaseWakeLock();
      this.store.setState({ progress: null });
      context.transfers.stop();
      await context.backend.dispose();
    }
  }

  private async deleteDownloadedFiles(): Promise<void> {
    for (const namespace of fileNamespaceSchema.options) {
      await this.fileStore.deleteFilesExcept(namespace, []);
    }
  }
}
