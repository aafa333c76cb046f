import { DEV_PROJECT_ID, getDevPorts, LOOPBACK_HOST } from '../../dev/config';
import { readPortOffset } from '../../dev/scripts/portOffset';
import type { Phone } from './Phone';

export const PORTS = getDevPorts(readPortOffset());

const DOCUMENTS_URL = `http://${LOOPBACK_HOST}:${PORTS.firestore}/v1/projects/${DEV_PROJECT_ID}/databases/(default)/documents`;

/** Calls the Firestore emulator's REST API with the access of the Admin SDK. */
async function requestFirestore(method: string, path: string) {
  const response = await fetch(`${DOCUMENTS_URL}/${path}`, {
    method,
    headers: { Authorization: 'Bearer owner' },
  });
  if (!response.ok) throw new Error(`${method} ${path} returned status ${response.status}.`);
  return response.json();
}

export async function countInboxEnvelopes(phone: Phone): Promise<number> {
  const path = `inboxes/${await phone.readFingerprint()}/envelopes`;
  const { documents = [] } = await requestFirestore('GET', path);
  return documents.length;
}

export async function countBackupBlobs(phone: Phone): Promise<number> {
  const path = `blobs/${await phone.readFingerprint()}/backup`;
  const { documents = [] } = await requestFirestore('GET', path);
  return documents.length;
}

export async function deleteDocument(path: string): Promise<void> {
  await requestFirestore('DELETE', path);
}
