import type { Backend } from '@/backend/Backend';
import type { AppConfig } from '@/models/config';
import type { LocalIdentity } from '@/models/identity';
import type { AppLifecycle } from '@/platform/AppLifecycle';
import type { Clock } from '@/platform/Clock';
import type { CryptoProvider } from '@/platform/CryptoProvider';
import type { ContactService } from '@/services/contacts/ContactService';
import type { CrashLog } from '@/services/diagnostics/CrashLog';
import type { AuthService } from '@/services/identity/AuthService';
import type { ProfileService } from '@/services/identity/ProfileService';
import type { Transport } from '@/services/transport/createTransport';
import type { Database } from '@/storage/Database';

export interface InviteDependencies {
  auth: AuthService;
  backend: Backend;
  clock: Clock;
  config: AppConfig;
  contacts: ContactService;
  crashLog: CrashLog;
  crypto: CryptoProvider;
  database: Database;
  identity: LocalIdentity;
  lifecycle: AppLifecycle;
  profile: ProfileService;
  transport: Transport;
}
