import { deleteApp } from 'firebase/app';
import { httpsCallable } from 'firebase/functions';

import { createFirebaseClient } from '@/backend/createFirebaseClient';
import { NULL_AUTH_STORAGE } from '@/services/identity/createAuthStorage';

const CONFIG = { apiKey: 'key', projectId: 'family', functionsRegion: 'europe-west1' };
const EMULATORS = { host: '127.0.0.1', authPort: 9099, firestorePort: 8080, functionsPort: 5001 };
const StandardUrl = URL;

/** Accepts any text, as React Native's `URL` does. */
class LenientUrl extends StandardUrl {
  constructor(text) {
    super(text, 'file:///');
  }
}

beforeEach(() => {
  globalThis.URL = LenientUrl;
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(Response.json({ result: null }));
});

afterEach(() => {
  globalThis.URL = StandardUrl;
  jest.restoreAllMocks();
});

test.each([
  ['deployed', undefined, 'https://europe-west1-family.cloudfunctions.net/createInvite'],
  ['emulated', EMULATORS, 'http://127.0.0.1:5001/family/europe-west1/createInvite'],
])('calls the %s function when URL accepts any text', async (_name, emulators, expectedUrl) => {
  const { app, functions } = createFirebaseClient({ ...CONFIG, emulators }, NULL_AUTH_STORAGE);

  await httpsCallable(functions, 'createInvite')({});
  await deleteApp(app);

  expect(fetch).toHaveBeenCalledWith(expectedUrl, expect.anything());
});
