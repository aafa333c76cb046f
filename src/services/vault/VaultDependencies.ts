import type { PlatformAdapters } from '@/platform/PlatformAdapters';
import type { CrashLog } from '@/services/diagnostics/CrashLog';
import type { Database } from '@/storage/Database';

type VaultAdapters = Pick<
  PlatformAdapters,
  | 'biometricStore'
  | 'clock'
  | 'crypto'
  | 'lifecycle'
  | 'lockScreen'
  | 'passwordHasher'
  | 'uptimeClock'
>;

export interface VaultDependencies extends VaultAdapters {
  crashLog: CrashLog;
  database: Database;
}
