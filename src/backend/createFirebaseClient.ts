import { initializeApp } from 'firebase/app';
import type { FirebaseApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import type { Auth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import type { Firestore } from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';
import type { Functions } from 'firebase/functions';

import type { EmulatorAddresses, FirebaseConfig } from '@/models/config';

import type { AuthStorage } from './Backend';
import { createAuthPersistence, disableHeartbeat } from './firebaseInternals';

/** The SDK instances of one sign-in. */
export interface FirebaseClient {
  app: FirebaseApp;
  auth: Auth;
  /** One streaming connection, for listeners and for writes that wait while offline. */
  firestore: Firestore;
  /** One HTTP request per operation, which never queues behind the streaming connection. */
  liteFirestore: lite.Firestore;
  functions: Functions;
}

/** The SDK registers apps globally by name, and one process can hold several clients. */
let appCount = 0;

/**
 * `getFunctions` treats its argument as a region only if `new URL` throws for it. React Native's
 * `URL` never throws, so with a region the phone's requests would have no host.
 */
function getFunctionsBaseUrl({ projectId, functionsRegion, emulators }: FirebaseConfig): string {
  return emulators
    ? `http://${emulators.host}:${emulators.functionsPort}/${projectId}/${functionsRegion}`
    : `https://${functionsRegion}-${projectId}.cloudfunctions.net`;
}

export function createFirebaseClient(
  config: FirebaseConfig,
  authStorage: AuthStorage,
): FirebaseClient {
  const { apiKey, projectId, emulators } = config;
  appCount += 1;
  const app = initializeApp(
    { apiKey, projectId },
    { name: `porchlight-${appCount}`, automaticDataCollectionEnabled: false },
  );
  disableHeartbeat(app);
  const client = {
    app,
    auth: initializeAuth(app, { persistence: createAuthPersistence(app, authStorage) }),
    firestore: getFirestore(app),
    liteFirestore: lite.getFirestore(app),
    functions: getFunctions(app, getFunctionsBaseUrl(config)),
  };
  if (emulators) {
    connectEmulators(client, emulators);
  }
  return client;
}

function connectEmulators(
  client: FirebaseClient,
  { host, authPort, firestorePort }: EmulatorAddresses,
): void {
  connectAuthEmulator(client.auth, `http://${host}:${authPort}`, { disableWarnings: true });
  connectFirestoreEmulator(client.firestore, host, firestorePort);
  lite.connectFirestoreEmulator(client.liteFirestore, host, firestorePort);
}
