/**
 * The browser keeps the phones' storage, but the emulators start empty. The marker names a server
 * document that seeding created, so that the page can tell whether the two still match.
 */
import { DEV_PROJECT_ID } from '../../config';
import { FIRESTORE_ORIGIN } from '../createPreviewConfig';

const SEED_MARKER_KEY = 'preview/seedMarker';
const DOCUMENTS_PATH = `projects/${DEV_PROJECT_ID}/databases/(default)/documents`;

export function writeSeedMarker(ownerId: string, contactId: string): void {
  localStorage.setItem(SEED_MARKER_KEY, `accounts/${ownerId}/contacts/${contactId}`);
}

export function deleteSeedMarker(): void {
  localStorage.removeItem(SEED_MARKER_KEY);
}

export async function isFamilySeeded(): Promise<boolean> {
  const documentPath = localStorage.getItem(SEED_MARKER_KEY);
  if (documentPath === null) return false;

  const response = await fetch(`${FIRESTORE_ORIGIN}/v1/${DOCUMENTS_PATH}:batchGet`, {
    method: 'POST',
    // The emulator gives the token `owner` the access of the Admin SDK.
    headers: { Authorization: 'Bearer owner' },
    body: JSON.stringify({ documents: [`${DOCUMENTS_PATH}/${documentPath}`] }),
  });
  if (!response.ok) throw new Error(`The Firestore emulator returned status ${response.status}.`);
  const results = (await response.json()) as { found?: object }[];
  return results.some((result) => result.found !== undefined);
}
