import type { Backend } from '@/backend/Backend';
import type { LocalIdentity } from '@/models/identity';
import type { AppLifecycle } from '@/platform/AppLifecycle';
import type { Clock } from '@/platform/Clock';
import type { CryptoProvider } from '@/platform/CryptoProvider';
import type { NetworkMonitor } from '@/platform/NetworkMonitor';
import type { CrashLog } from '@/services/diagnostics/CrashLog';
import type { AuthService } from '@/services/identity/AuthService';
import type { Database } from '@/storage/Database';

export interface TransportDependencies {
  auth: AuthService;
  backend: Backend;
  clock: Clock;
  crashLog: CrashLog;
  crypto: CryptoProvider;
  database: Database;
  identity: LocalIdentity;
  lifecycle: AppLifecycle;
  network: NetworkMonitor;
}
