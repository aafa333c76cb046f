import type { BackendFactory } from '@/backend/Backend';
import type { AppConfig } from '@/models/config';
import { CrashLog } from '@/services/diagnostics/CrashLog';

import { createDesktopAccount } from './createDesktopAccount';
import type { DesktopAdapters } from './DesktopAdapters';
import { DesktopStartupService } from './DesktopStartupService';

export interface DesktopServices {
  adapters: DesktopAdapters;
  config: AppConfig;
  crashLog: CrashLog;
  role: 'desktop';
  startup: DesktopStartupService;
}

/** The desktop's composition root. It uses no storage or network before `loadIdentity`. */
export function createDesktopServices(
  adapters: DesktopAdapters,
  config: AppConfig,
  createBackend: BackendFactory,
): DesktopServices {
  const crashLog = new CrashLog(adapters.clock);
  adapters.uncaughtErrors.subscribe((error) => {
    crashLog.recordError('uncaught', error);
    return crashLog.waitUntilSaved();
  });
  const startup = new DesktopStartupService({
    ...adapters,
    crashLog,
    createAccount: (identity, database) =>
      createDesktopAccount({ ...adapters, config, crashLog, createBackend, database, identity }),
  });
  return { adapters, config, crashLog, role: 'desktop', startup };
}
