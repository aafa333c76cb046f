import type { Backend, BackendFactory } from '@/backend/Backend';
import type { AppConfig } from '@/models/config';
import type { LocalIdentity } from '@/models/identity';
import type { PlatformAdapters } from '@/platform/PlatformAdapters';
import { AttachmentService } from '@/services/attachments/AttachmentService';
import { BackupScheduler } from '@/services/backup/BackupScheduler';
import { BackupService } from '@/services/backup/BackupService';
import { CallHistory } from '@/services/callHistory/CallHistory';
import { CallService } from '@/services/calls/CallService';
import { ContactDeletionService } from '@/services/contactDeletion/ContactDeletionService';
import { ContactService } from '@/services/contacts/ContactService';
import { LostContactService } from '@/services/contacts/LostContactService';
import { DeviceListService } from '@/services/devices/DeviceListService';
import { LinkedDesktopService } from '@/services/devices/LinkedDesktopService';
import type { CrashLog } from '@/services/diagnostics/CrashLog';
import type { DisplayPreferences } from '@/services/display/DisplayPreferences';
import { DisplaySettingsService } from '@/services/display/DisplaySettingsService';
import { AuthService } from '@/services/identity/AuthService';
import { createAuthStorage } from '@/services/identity/createAuthStorage';
import { ProfileService } from '@/services/identity/ProfileService';
import { DraftService } from '@/services/messaging/DraftService';
import { createInviteServices, type InviteServices } from '@/services/invites/createInviteServices';
import { MediaService } from '@/services/media/MediaService';
import { MessageService } from '@/services/messaging/MessageService';
import { ProfilePhotoService } from '@/services/profilePhotos/ProfilePhotoService';
import type { RemoteInputGate } from '@/services/screenShare/RemoteInputGate';
import type { ScreenShareService } from '@/services/screenShare/ScreenShareService';
import { combineServices, type Service } from '@/services/Service';
import { StorageUsageService } from '@/services/storageUsage/StorageUsageService';
import { prioritizeEnvelopes } from '@/services/transfers/prioritizeEnvelopes';
import { TransferEngine } from '@/services/transfers/TransferEngine';
import { createTransport, type Transport } from '@/services/transport/createTransport';
import { VaultService } from '@/services/vault/VaultService';
import { createVoiceServices, type VoiceServices } from '@/services/voice/createVoiceServices';
import type { Database } from '@/storage/Database';

import { type BackgroundServices, createBackgroundServices } from './createBackgroundServices';
import { type CallObservers, createCallObservers } from './createCallObservers';
import { createScreenShareService } from './createScreenShareService';
import { LAUNCH_RECORDS } from './launchRecords';

/** The services that exist once the phone has an identity. */
export interface AccountServices
  extends Required<Service>, BackgroundServices, CallObservers, InviteServices, VoiceServices {
  attachments: AttachmentService;
  auth: AuthService;
  backend: Backend;
  backup: BackupService;
  backupScheduler: BackupScheduler;
  calls: CallService;
  contactDeletion: ContactDeletionService;
  contacts: ContactService;
  database: Database;
  desktops: LinkedDesktopService;
  displaySettings: DisplaySettingsService;
  drafts: DraftService;
  identity: LocalIdentity;
  media: MediaService;
  messages: MessageService;
  profile: ProfileService;
  profilePhotos: ProfilePhotoService;
  screenShare: ScreenShareService;
  storageUsage: StorageUsageService;
  transfers: TransferEngine;
  transport: Transport;
  vault: VaultService;
}

interface AccountContext extends PlatformAdapters {
  config: AppConfig;
  crashLog: CrashLog;
  createBackend: BackendFactory;
  database: Database;
  displayPreferences: DisplayPreferences;
  identity: LocalIdentity;
  remoteInputGate: RemoteInputGate;
}

export function createAccountServices(context: AccountContext): AccountServices {
  const { config, createBackend, database, identity } = context;
  const backend = createBackend(
    config.firebase,
    createAuthStorage(database),
    context.decodeBulkBase64,
  );
  const auth = new AuthService({ ...context, backend });
  const transfers = new TransferEngine({ ...context, auth });
  const transport = createTransport({
    ...context,
    auth,
    backend: prioritizeEnvelopes(backend, transfers),
  });
  const dependencies = { ...context, auth, backend, transfers, transport };

  const profile = new ProfileService(dependencies);
  const contacts = new ContactService(dependencies);
  const messages = new MessageService(dependencies);
  const calls = new CallService({ ...dependencies, contacts, recordsCalls: true });
  const drafts = new DraftService({ ...dependencies, messages });
  const attachments = new AttachmentService({ ...dependencies, messages });
  const callObservers = createCallObservers({ ...dependencies, calls, contacts });
  const { playback, recordings } = callObservers;
  const backup = new BackupService(dependencies);
  const vault = new VaultService(dependencies);
  const desktops = new LinkedDesktopService({ ...dependencies, contacts, profile });
  const screenShare = createScreenShareService({ ...dependencies, calls, contacts, vault });
  const profilePhotos = new ProfilePhotoService({ ...dependencies, contacts });
  const voiceServices = createVoiceServices({
    ...dependencies,
    attachments,
    calls,
    contacts,
    messages,
    playback,
  });
  const features = {
    displaySettings: new DisplaySettingsService(dependencies),
    profile,
    contacts,
    messages,
    calls,
    callHistory: new CallHistory({ ...dependencies, calls, messages }),
    ...callObservers,
    ...createInviteServices({ ...dependencies, contacts, profile }),
    desktops,
    deviceLists: new DeviceListService({ ...dependencies, contacts, desktops, profile }),
    drafts,
    vault,
    screenShare,
    transfers,
    attachments,
    ...voiceServices,
    media: new MediaService({ ...dependencies, attachments }),
    backup,
    backupScheduler: new BackupScheduler({ ...dependencies, backup, calls }),
    ...createBackgroundServices({ ...dependencies, calls, contacts, messages, screenShare }),
    profilePhotos,
    lostContacts: new LostContactService({ ...dependencies, messages }),
  };
  const contactDeletion = new ContactDeletionService({ ...dependencies, ...features });

  // Signing in comes last, so that no envelope arrives before every feature has loaded its state.
  const services = combineServices([transport, ...Object.values(features), contactDeletion, auth]);
  return {
    ...features,
    auth,
    backend,
    contactDeletion,
    database,
    identity,
    storageUsage: new StorageUsageService({ ...dependencies, attachments, messages, recordings }),
    transport,
    async start() {
      await database.prefetchRecords(LAUNCH_RECORDS);
      await services.start();
    },
    async stop() {
      await services.stop();
      await backend.dispose();
    },
  };
}
