import type { Backend } from '@/backend/Backend';
import type { LocalIdentity } from '@/models/identity';
import type { Clock } from '@/platform/Clock';
import type { CryptoProvider } from '@/platform/CryptoProvider';
import type { NetworkMonitor } from '@/platform/NetworkMonitor';
import type { Permissions } from '@/platform/Permissions';
import type { WebRtc } from '@/platform/WebRtc';
import type { ContactService } from '@/services/contacts/ContactService';
import type { CrashLog } from '@/services/diagnostics/CrashLog';
import type { AuthService } from '@/services/identity/AuthService';
import type { Transport } from '@/services/transport/createTransport';
import type { Database } from '@/storage/Database';

export interface CallDependencies {
  auth: Pick<AuthService, 'store'>;
  backend: Pick<Backend, 'calls'>;
  clock: Clock;
  contacts: Pick<ContactService, 'store' | 'getContact'>;
  crashLog: CrashLog;
  crypto: CryptoProvider;
  database: Database;
  identity: LocalIdentity;
  network: NetworkMonitor;
  permissions: Pick<Permissions, 'requestPermission'>;
  /** Whether this device records voice and economy calls. A callee is told before answering. */
  recordsCalls: boolean;
  transport: Transport;
  webRtc: WebRtc;
}
