import type { BackendFactory } from '@/backend/Backend';
import type { AppConfig } from '@/models/config';
import type { PlatformAdapters } from '@/platform/PlatformAdapters';
import { CrashLog } from '@/services/diagnostics/CrashLog';
import { DisplayPreferences } from '@/services/display/DisplayPreferences';
import { NULL_AUTH_STORAGE } from '@/services/identity/createAuthStorage';
import { StartupService } from '@/services/identity/StartupService';
import { InviteLinkService } from '@/services/invites/InviteLinkService';
import { RestoreService } from '@/services/restore/RestoreService';
import { RemoteInputGate } from '@/services/screenShare/RemoteInputGate';

import { type AccountServices, createAccountServices } from './createAccountServices';

export interface Services {
  adapters: PlatformAdapters;
  config: AppConfig;
  crashLog: CrashLog;
  displayPreferences: DisplayPreferences;
  inviteLinks: InviteLinkService;
  remoteInputGate: RemoteInputGate;
  restore: RestoreService;
  startup: StartupService<AccountServices>;
  /** Runs once. A failure to open the identity is reported through `startup.store`. */
  start(): Promise<void>;
  stop(): Promise<void>;
}

/** The phone's composition root. An entry point calls it once for the UI and headless tasks. */
export function createServices(
  adapters: PlatformAdapters,
  config: AppConfig,
  createBackend: BackendFactory,
): Services {
  const crashLog = new CrashLog(adapters.clock);
  const unsubscribeFromErrors = adapters.uncaughtErrors.subscribe((error) => {
    crashLog.recordError('uncaught', error);
    return crashLog.waitUntilSaved();
  });
  const displayPreferences = new DisplayPreferences(adapters);
  const inviteLinks = new InviteLinkService({ ...adapters, crashLog });
  const remoteInputGate = new RemoteInputGate(adapters);
  const startup = new StartupService({
    ...adapters,
    crashLog,
    createAccount: (identity, database) =>
      createAccountServices({
        ...adapters,
        config,
        crashLog,
        createBackend,
        database,
        displayPreferences,
        identity,
        remoteInputGate,
        // Notifications and other texts outside React follow the user's language through this.
        systemPreferences: displayPreferences,
      }),
    discardRestore: () => restore.discardRestore(),
  });
  const restore: RestoreService = new RestoreService({
    ...adapters,
    startup,
    createTemporaryBackend: () =>
      createBackend(config.firebase, NULL_AUTH_STORAGE, adapters.decodeBulkBase64),
  });

  async function startServices(): Promise<void> {
    inviteLinks.start();
    await adapters.fileSystem
      .prepareDirectories()
      .catch((error: unknown) => crashLog.recordError('fileSystem.prepare', error));
    await startup.loadIdentity();
  }

  let started: Promise<void> | undefined;
  const ensureStarted = (): Promise<void> => (started ??= startServices());

  async function handleWake(): Promise<void> {
    // With no UI mounted, nobody can press Try again.
    await (startup.store.getState().status === 'failed' ? startup.loadIdentity() : ensureStarted());
    const state = startup.store.getState();
    if (state.status === 'ready') await state.account.backupScheduler.runDueBackup();
  }

  const unsubscribeFromWakes = adapters.pushGateway?.onWake(() =>
    crashLog.runInBackground('push.wake', handleWake()),
  );

  return {
    adapters,
    config,
    crashLog,
    displayPreferences,
    inviteLinks,
    remoteInputGate,
    restore,
    startup,
    start: ensureStarted,
    async stop() {
      unsubscribeFromErrors();
      unsubscribeFromWakes?.();
      inviteLinks.stop();
      await restore.stop();
      await startup.stop();
    },
  };
}
