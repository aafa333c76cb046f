import { deleteApp } from 'firebase/app';
import { disableNetwork, enableNetwork } from 'firebase/firestore';

import { decodeBase64 } from '@/models/encoding';

import type { BackendFactory } from './Backend';
import { createFirebaseAuthGateway } from './createFirebaseAuthGateway';
import { createFirebaseBackupGateway } from './createFirebaseBackupGateway';
import { createFirebaseCallGateway } from './createFirebaseCallGateway';
import { createFirebaseClient } from './createFirebaseClient';
import { createFirebaseContactGateway } from './createFirebaseContactGateway';
import { createFirebaseDesktopGateway } from './createFirebaseDesktopGateway';
import { createFirebaseInboxGateway } from './createFirebaseInboxGateway';
import { createFirebaseInviteGateway } from './createFirebaseInviteGateway';
import { FirestoreBlobStore } from './FirestoreBlobStore';

export const createFirebaseBackend: BackendFactory = (
  config,
  authStorage,
  decodeBulkBase64 = decodeBase64,
) => {
  const client = createFirebaseClient(config, authStorage);
  return {
    auth: createFirebaseAuthGateway(client),
    backups: createFirebaseBackupGateway(client),
    calls: createFirebaseCallGateway(client),
    contacts: createFirebaseContactGateway(client),
    desktops: createFirebaseDesktopGateway(client),
    inbox: createFirebaseInboxGateway(client),
    invites: createFirebaseInviteGateway(client),
    getBlobStore: (ownerId, area) =>
      new FirestoreBlobStore(client, decodeBulkBase64, ownerId, area),
    async resetConnection() {
      await disableNetwork(client.firestore);
      await enableNetwork(client.firestore);
    },
    dispose: () => deleteApp(client.app),
  };
};
