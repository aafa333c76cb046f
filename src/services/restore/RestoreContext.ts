import type { Backend } from '@/backend/Backend';
import type { RestoreProgress } from '@/models/backup';
import type { PlatformAdapters } from '@/platform/PlatformAdapters';
import type { BackupFileStore } from '@/services/backup/BackupFileStore';
import type { StartupService } from '@/services/identity/StartupService';
import type { Service } from '@/services/Service';
import type { TransferEngine } from '@/services/transfers/TransferEngine';

export interface RestoreDependencies extends Pick<
  PlatformAdapters,
  'clock' | 'crypto' | 'fileSystem' | 'network' | 'passwordHasher' | 'screenWakeLock'
> {
  /** Returns a backend that stores no sign-in. */
  createTemporaryBackend: () => Backend;
  startup: Pick<StartupService<Required<Service>>, 'isAwaitingIdentity' | 'restoreIdentity'>;
}

/** What the steps of one restore share. */
export interface RestoreContext extends RestoreDependencies {
  backend: Backend;
  fileStore: BackupFileStore;
  transfers: TransferEngine;
  signal: AbortSignal;
  onProgress: (progress: RestoreProgress) => void;
}
