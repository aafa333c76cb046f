import { DEV_PROJECT_ID, getDevPorts, LOOPBACK_HOST } from '../../dev/config';
import { readPortOffset } from '../../dev/scripts/portOffset';
import type { Phone } from './Phone';

export const PORTS = getDevPorts(readPortOffset());

export const DOCUMENTS_URL = `http://${LOOPBACK_HOST}:${PORTS.firestore}/v1/projects/${DEV_PROJECT_ID}/databases/(default)/documents`;

/** Calls the Firestore emulator's REST API with the access of the Admin SDK. */
async function requestFirestore(method: string, path: string) {
  const response = await fetch(`${DOCUMENTS_URL}/${path}`, {
    method,
    headers: { Authorization: 'Bearer owner' },
  });
  if (!response.ok) throw new Error(`${method} ${path} returned status ${response.status}.`);
  return response.json();
}

async function countDocuments(collectionPath: string): Promise<number> {
  const { documents = [] } = await requestFirestore('GET', collectionPath);
  return documents.length;
}

export async function countInboxEnvelopes(phone: Phone): Promise<number> {
  return countDocuments(`inboxes/${await phone.readFingerprint()}/envelopes`);
}

export async function countBackupBlobs(phone: Phone): Promise<number> {
  return countDocuments(`blobs/${await phone.readFingerprint()}/backup`);
}

export async function deleteDocument(path: string): Promise<void> {
  await requestFirestore('DELETE', path);
}
