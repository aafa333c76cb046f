import { createStore } from 'zustand/vanilla';

import type { LocalIdentity } from '@/models/identity';
import type { CrashLog } from '@/services/diagnostics/CrashLog';
import { StartupService, type StartupState } from '@/services/identity/StartupService';
import type { Database } from '@/storage/Database';

import type { DesktopAccount } from './createDesktopAccount';
import type { DesktopAdapters } from './DesktopAdapters';

export type UnlinkCause = 'user' | 'restore';

export type DesktopStartupState =
  StartupState<DesktopAccount> | { status: 'erased'; cause: UnlinkCause };

interface DesktopStartupDependencies extends DesktopAdapters {
  crashLog: CrashLog;
  createAccount: (identity: LocalIdentity, database: Database) => DesktopAccount;
}

/**
 * Opens the desktop's identity, or creates one, and erases it when the server states that the
 * desktop is unlinked. A refused request alone erases nothing.
 */
export class DesktopStartupService {
  readonly store = createStore<DesktopStartupState>(() => ({ status: 'loading' }));
  private readonly startup: StartupService<DesktopAccount>;

  constructor(private readonly dependencies: DesktopStartupDependencies) {
    this.startup = new StartupService({
      ...dependencies,
      createAccount: (identity, database) => {
        const account = dependencies.createAccount(identity, database);
        this.watchForUnlink(account);
        return account;
      },
    });
    this.startup.store.subscribe((state) => this.store.setState(state, true));
  }

  /** A failure is reported through `store`. */
  loadIdentity(): Promise<void> {
    return this.reportFailure('startup.createIdentity', async () => {
      await this.startup.loadIdentity();
      await this.startup.createIdentity('');
    });
  }

  stop(): Promise<void> {
    return this.startup.stop();
  }

  private watchForUnlink({ auth }: DesktopAccount): void {
    const unsubscribe = auth.store.subscribe(({ account, status }) => {
      if (status !== 'replaced') return;
      unsubscribe();
      const cause = account?.isUnlinkedByRestore ? 'restore' : 'user';
      void this.reportFailure('startup.eraseData', () => this.eraseData(cause));
    });
  }

  /** The key goes first, so that an interruption leaves nothing readable. */
  private async eraseData(cause: UnlinkCause): Promise<void> {
    const { keyValueStore, secretStore } = this.dependencies;
    this.store.setState({ status: 'loading' }, true);
    await secretStore.deleteSecret();
    await this.startup.stop();
    await keyValueStore.clear();
    this.store.setState({ status: 'erased', cause }, true);
  }

  private async reportFailure(context: string, task: () => Promise<void>): Promise<void> {
    try {
      await task();
    } catch (error) {
      this.dependencies.crashLog.recordError(context, error);
      this.store.setState({ status: 'failed', error }, true);
    }
  }
}
