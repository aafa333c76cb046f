import type { Backend } from '@/backend/Backend';
import type { BackupProgress } from '@/models/backup';
import type { LocalIdentity } from '@/models/identity';
import type { PlatformAdapters } from '@/platform/PlatformAdapters';
import type { CrashLog } from '@/services/diagnostics/CrashLog';
import type { AuthService } from '@/services/identity/AuthService';
import type { TransferEngine } from '@/services/transfers/TransferEngine';
import type { Database } from '@/storage/Database';

import type { BackupFileStore } from './BackupFileStore';

export interface BackupDependencies extends Pick<
  PlatformAdapters,
  'clock' | 'crypto' | 'fileSystem' | 'network' | 'passwordHasher'
> {
  auth: AuthService;
  backend: Backend;
  crashLog: CrashLog;
  database: Database;
  identity: LocalIdentity;
  transfers: TransferEngine;
}

/** What the steps of one run share. */
export interface BackupContext extends BackupDependencies {
  fileStore: BackupFileStore;
  signal: AbortSignal;
  onProgress: (progress: BackupProgress) => void;
}
