import type { FirebaseConfig } from '@/models/config';
import type { Base64Decoder } from '@/platform/Base64Decoder';
import type { BlobArea, BlobStore } from '@/platform/BlobStore';

import type { AuthGateway } from './AuthGateway';
import type { BackupGateway } from './BackupGateway';
import type { CallGateway } from './CallGateway';
import type { ContactGateway } from './ContactGateway';
import type { DesktopGateway } from './DesktopGateway';
import type { InboxGateway } from './InboxGateway';
import type { InviteGateway } from './InviteGateway';

/**
 * The server, as the services see it. Every method rejects with an `AppError`:
 * `server_unreachable` if a retry can succeed, otherwise `server_refused` or a more specific code.
 */
export interface Backend {
  auth: AuthGateway;
  backups: BackupGateway;
  calls: CallGateway;
  contacts: ContactGateway;
  desktops: DesktopGateway;
  inbox: InboxGateway;
  invites: InviteGateway;
  getBlobStore(ownerId: string, area: BlobArea): BlobStore;
  /** Closes and reopens the streaming connection. Listeners and pending writes are kept. */
  resetConnection(): Promise<void>;
  dispose(): Promise<void>;
}

/** Where the sign-in is kept between launches. */
export interface AuthStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type BackendFactory = (
  config: FirebaseConfig,
  authStorage: AuthStorage,
  decodeBulkBase64?: Base64Decoder,
) => Backend;
