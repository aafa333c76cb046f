/** Addresses of the local development servers. */
import type { AppConfig } from '@/models/config';

/** The `demo-` prefix keeps the Firebase CLI and SDKs away from Google's hosted services. */
export const DEV_PROJECT_ID = 'demo-porchlight';
export const LOOPBACK_HOST = '127.0.0.1';
/** Shared by the Functions emulator and the local coturn. */
export const DEV_TURN_SECRET = 'demo-turn-secret';

export interface DevPorts {
  auth: number;
  firestore: number;
  firestoreWebsocket: number;
  functions: number;
  hub: number;
  logging: number;
  eventarc: number;
  tasks: number;
  preview: number;
  previewBuild: number;
  metro: number;
  turn: number;
  turnRelayMin: number;
  turnRelayMax: number;
}

/** `offset` is added to every port, so that several checkouts can run at once. */
export function getDevPorts(offset: number): DevPorts {
  return {
    auth: 9099 + offset,
    firestore: 8080 + offset,
    firestoreWebsocket: 9150 + offset,
    functions: 5001 + offset,
    hub: 4400 + offset,
    logging: 4500 + offset,
    eventarc: 9299 + offset,
    tasks: 9499 + offset,
    preview: 5173 + offset,
    previewBuild: 4173 + offset,
    metro: 8081 + offset,
    turn: 3478 + offset,
    turnRelayMin: 12_000 + offset,
    turnRelayMax: 12_999 + offset,
  };
}

export function createDevConfig(options: { host: string; portOffset: number }): AppConfig {
  const ports = getDevPorts(options.portOffset);
  return {
    appVersion: '0.3.1-dev',
    firebase: {
      apiKey: 'demo-api-key',
      projectId: DEV_PROJECT_ID,
      functionsRegion: 'us-central1',
      emulators: {
        host: options.host,
        authPort: ports.auth,
        firestorePort: ports.firestore,
        functionsPort: ports.functions,
      },
    },
  };
}
