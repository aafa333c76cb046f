import type { Backend, BackendFactory } from '@/backend/Backend';
import { createI18n } from '@/locales/createI18n';
import { getContactName } from '@/locales/getContactName';
import type { Call } from '@/models/call';
import type { AppConfig } from '@/models/config';
import type { LocalIdentity } from '@/models/identity';
import { CallAudioService } from '@/services/callPresence/CallAudioService';
import { CallService } from '@/services/calls/CallService';
import type { CrashLog } from '@/services/diagnostics/CrashLog';
import { AuthService } from '@/services/identity/AuthService';
import { createAuthStorage } from '@/services/identity/createAuthStorage';
import { ScreenShareService } from '@/services/screenShare/ScreenShareService';
import { combineServices, type Service } from '@/services/Service';
import { createTransport, type Transport } from '@/services/transport/createTransport';
import type { Database } from '@/storage/Database';

import { CaptureDeviceService } from './CaptureDeviceService';
import { ContactListService } from './ContactListService';
import type { DesktopAdapters } from './DesktopAdapters';
import { PhoneLinkService } from './PhoneLinkService';
import { RingNotificationService } from './RingNotificationService';

/** The services of a desktop's identity. There are none for chats, recordings or the Vault. */
export interface DesktopAccount extends Required<Service> {
  auth: AuthService;
  backend: Backend;
  calls: CallService;
  captureDevices: CaptureDeviceService;
  contacts: ContactListService;
  database: Database;
  identity: LocalIdentity;
  phoneLink: PhoneLinkService;
  ringNotification: RingNotificationService;
  screenShare: ScreenShareService;
  transport: Transport;
}

interface DesktopAccountContext extends DesktopAdapters {
  config: AppConfig;
  crashLog: CrashLog;
  createBackend: BackendFactory;
  database: Database;
  identity: LocalIdentity;
}

export function createDesktopAccount(context: DesktopAccountContext): DesktopAccount {
  const { config, createBackend, database, identity, systemPreferences } = context;
  const backend = createBackend(config.firebase, createAuthStorage(database));
  const auth = new AuthService({ ...context, backend, role: 'desktop' });
  const transport = createTransport({ ...context, auth, backend });
  const dependencies = { ...context, auth, backend, transport };

  const contacts = new ContactListService(dependencies);
  const captureDevices = new CaptureDeviceService(dependencies);
  const { webRtc } = captureDevices;
  const calls = new CallService({ ...dependencies, contacts, webRtc, recordsCalls: false });

  function getTitle({ contactId }: Call): string {
    const { t } = createI18n(systemPreferences.getValues().languageTags);
    return t('call.incoming', { name: getContactName(t, contacts.getContact(contactId)) });
  }

  const features = {
    phoneLink: new PhoneLinkService(dependencies),
    contacts,
    captureDevices,
    calls,
    callAudio: new CallAudioService({ ...dependencies, calls }),
    ringNotification: new RingNotificationService({ ...dependencies, calls, getTitle }),
    screenShare: new ScreenShareService({
      ...dependencies,
      calls,
      pointerOverlay: null,
      controlTarget: null,
    }),
  };

  // Signing in comes last, so that no envelope arrives before every feature has loaded its state.
  const services = combineServices([transport, ...Object.values(features), auth]);
  return {
    ...features,
    auth,
    backend,
    database,
    identity,
    transport,
    start: () => services.start(),
    async stop() {
      await services.stop();
      await backend.dispose();
    },
  };
}
