/** Access to the running emulators, for `*.emulator.test.ts` and the benchmarks. */
import { Firestore } from 'firebase-admin/firestore';
import { getApps, onLog, setLogLevel } from 'firebase/app';
import { disableNetwork, enableNetwork, getFirestore } from 'firebase/firestore';
import { setLogLevel as setLiteLogLevel } from 'firebase/firestore/lite';

import { createDevConfig, DEV_PROJECT_ID, getDevPorts, LOOPBACK_HOST } from '../../dev/config';
import { readPortOffset } from '../../dev/scripts/portOffset';

const CORRUPT_FRAME_ERROR = /Received message larger than max/;

const portOffset = readPortOffset();
const ports = getDevPorts(portOffset);

// The Admin SDK and the rules testing library read their addresses from the environment.
Object.assign(process.env, {
  GCLOUD_PROJECT: DEV_PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
  METADATA_SERVER_DETECTION: 'none',
});

async function resetConnection(app) {
  await disableNetwork(getFirestore(app));
  await enableNetwork(getFirestore(app));
}

// The Firestore emulator occasionally sends a corrupt gRPC frame, and the client SDK then waits
// about a minute before it reconnects. Phones and browsers use WebChannel, not gRPC.
onLog(
  ({ message }) => {
    // A reset rejects if its test deletes the app meanwhile.
    if (CORRUPT_FRAME_ERROR.test(message)) void Promise.allSettled(getApps().map(resetConnection));
  },
  { level: 'error' },
);

export const emulatorConfig = createDevConfig({ host: LOOPBACK_HOST, portOffset });

/** Bypasses the rules. */
export const adminFirestore = new Firestore({ projectId: DEV_PROJECT_ID });

/** The client SDK logs every refused write and lost connection, even those that a test expects. */
export function silenceFirebaseWarnings() {
  setLogLevel('silent');
  setLiteLogLevel('silent');
}

/** Returns every document of the project, at any depth, as JSON that includes its path. */
export async function readAllDocuments(): Promise<string[]> {
  const url = `http://${LOOPBACK_HOST}:${ports.firestore}/v1/projects/${DEV_PROJECT_ID}/databases/(default)/documents:runQuery`;
  const response = await fetch(url, {
    method: 'POST',
    // The emulator's administrator token, which the Admin SDK also sends.
    headers: { Authorization: 'Bearer owner' },
    body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
  });
  const results = await response.json();
  return results.map((result) => JSON.stringify(result));
}
