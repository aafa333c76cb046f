import { isBackupDue } from '@/models/backup';
import type { PlatformAdapters } from '@/platform/PlatformAdapters';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import {
  type CallObserverDependencies,
  observeOngoingCall,
} from '@/services/callPresence/observeOngoingCall';
import type { AuthService } from '@/services/identity/AuthService';
import { subscribeToReconnect } from '@/services/identity/signInState';
import { Timer } from '@/services/scheduling/Timer';

import type { BackupService } from './BackupService';

const CHECK_INTERVAL_MS = 60 * 60 * 1000;

interface BackupSchedulerDependencies
  extends CallObserverDependencies, Pick<PlatformAdapters, 'clock' | 'lifecycle' | 'network'> {
  auth: AuthService;
  backup: BackupService;
}

/** Runs the daily backup on Wi-Fi, and never during a call, which needs the link. */
export class BackupScheduler {
  private readonly checkTimer: Timer;
  private subscriptions: Unsubscribe[] = [];
  private isCallOngoing = false;

  constructor(private readonly dependencies: BackupSchedulerDependencies) {
    this.checkTimer = new Timer(dependencies.clock);
  }

  start(): void {
    const { auth, lifecycle, network } = this.dependencies;
    this.subscriptions = [
      subscribeToReconnect(auth, () => this.checkSchedule()),
      network.subscribe(() => this.checkSchedule()),
      lifecycle.subscribe((isForeground) => {
        if (isForeground) this.checkSchedule();
      }),
      observeOngoingCall(this.dependencies, 'backup.observeCall', (call) =>
        this.setCallOngoing(call !== null),
      ),
    ];
  }

  stop(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.checkTimer.cancel();
  }

  /** Resolves when the backup has ended, or at once if none is due or possible. It never rejects. */
  async runDueBackup(): Promise<void> {
    const { auth, backup, clock, network } = this.dependencies;
    const { status } = backup.store.getState();
    if (!status || !isBackupDue(status, clock.getWallTimeMs()) || this.isCallOngoing) return;
    if (auth.store.getState().isOnline && network.getConnectionType() === 'wifi') {
      await backup.runBackup();
    }
  }

  private checkSchedule(): void {
    const { auth, backup, crashLog } = this.dependencies;
    this.checkTimer.start(CHECK_INTERVAL_MS, () => this.checkSchedule());
    void this.runDueBackup();
    if (backup.store.getState().isDeletionPending && auth.store.getState().isOnline) {
      crashLog.runInBackground('backup.resumeDeletion', backup.resumeDeletion());
    }
  }

  private setCallOngoing(isCallOngoing: boolean): void {
    if (isCallOngoing === this.isCallOngoing) return;
    this.isCallOngoing = isCallOngoing;
    if (isCallOngoing) this.dependencies.backup.cancelBackup();
    else this.checkSchedule();
  }
}
