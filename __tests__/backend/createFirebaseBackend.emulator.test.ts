import { linkContacts } from '../../functions/src/contactLinks';
import { createFirestoreStore } from '../../functions/src/createFirestoreStore';
import { adminFirestore, emulatorConfig } from '../support/emulators';
import {
  createMemoryAuthStorage,
  generateEnvelope,
  generateIdentity,
  signInWithIdentity,
} from '../support/serverRequests';
import { describeBackendContract, readInitialUid } from './backendContract';

const realFetch = globalThis.fetch;
const fetchSpy = jest.spyOn(globalThis, 'fetch');
let createFirebaseBackend;

beforeAll(async () => {
  // The Auth SDK captures `fetch` when it loads, so it must load after the spy is installed.
  ({ createFirebaseBackend } = await import('@/backend/createFirebaseBackend'));
});
beforeEach(() => {
  fetchSpy.mockClear().mockImplementation(realFetch);
});

const store = createFirestoreStore(adminFirestore);

describeBackendContract({
  store,
  createBackend: (authStorage) => createFirebaseBackend(emulatorConfig.firebase, authStorage),
  linkContacts: (firstId, secondId) =>
    store.runTransaction(async (transaction) =>
      linkContacts(transaction, [firstId, secondId], { createdAt: Date.now() }),
    ),
  replaceInstallation: (id, installationId) =>
    adminFirestore.doc(`accounts/${id}`).update({ installationId }),
});

describe('the Firebase SDK', () => {
  let authStorage, backend, identity;
  beforeEach(() => {
    authStorage = createMemoryAuthStorage();
    backend = createFirebaseBackend(emulatorConfig.firebase, authStorage);
    identity = generateIdentity();
  });
  afterEach(() => backend.dispose());

  test('signs in through the configured addresses alone', async () => {
    await signInWithIdentity(backend, identity);
    const { host, authPort, functionsPort } = emulatorConfig.firebase.emulators;
    const hosts = fetchSpy.mock.calls.map(([url]) => new URL(url).host);
    expect(new Set(hosts)).toEqual(new Set([`${host}:${functionsPort}`, `${host}:${authPort}`]));
  });

  test('sends no heartbeat or other tracking header', async () => {
    await signInWithIdentity(backend, identity);
    const headerNames = fetchSpy.mock.calls.flatMap(([, { headers }]) => Object.keys(headers));
    expect(new Set(headerNames)).toEqual(new Set(['Content-Type', 'X-Client-Version']));
  });

  test('reports a failed request as unreachable', async () => {
    fetchSpy.mockRejectedValue(new TypeError('fetch failed'));
    await expect(backend.auth.createChallenge()).rejects.toMatchObject({
      code: 'server_unreachable',
    });
  });

  test('keeps the stored sign-in when it launches offline', async () => {
    await signInWithIdentity(backend, identity);
    fetchSpy.mockClear().mockRejectedValue(new TypeError('fetch failed'));
    // After a failed fetch, the Auth SDK leaves a 30 s timer that would delay the process's exit.
    jest.useFakeTimers({ advanceTimers: true });
    const relaunched = createFirebaseBackend(emulatorConfig.firebase, authStorage);
    const uid = await readInitialUid(relaunched).finally(jest.useRealTimers);
    await relaunched.dispose();
    expect(fetchSpy).toHaveBeenCalled();
    expect(uid).toBe(identity.fingerprint);
  });

  test('keeps listeners and pending writes through a connection reset', async () => {
    await signInWithIdentity(backend, identity);
    const { fingerprint } = identity;
    const envelope = generateEnvelope(fingerprint, fingerprint);
    const documents = new Promise((resolve, reject) =>
      backend.inbox.subscribeToInbox(fingerprint, resolve, reject),
    );
    const pendingWrite = backend.inbox.deleteEnvelopes(fingerprint, [envelope.id]);

    await Promise.all([backend.resetConnection(), pendingWrite]);
    await adminFirestore.doc(`inboxes/${fingerprint}/envelopes/${envelope.id}`).set(envelope);

    expect(await documents).toEqual([{ id: envelope.id, data: envelope }]);
  });

  describe('with a backlog', () => {
    const ENVELOPE_COUNT = 45;
    let envelopeIds;
    beforeEach(async () => {
      await signInWithIdentity(backend, identity);
      const { fingerprint } = identity;
      const batch = adminFirestore.batch();
      envelopeIds = Array.from({ length: ENVELOPE_COUNT }, (_, ts) => {
        const envelope = generateEnvelope(fingerprint, fingerprint, { ts });
        batch.set(adminFirestore.doc(`inboxes/${fingerprint}/envelopes/${envelope.id}`), envelope);
        return envelope.id;
      });
      await batch.commit();
    });

    /** Deletes each reported document, and resolves to their ids at the first `onDrained`. */
    function receiveUntilDrained() {
      const { fingerprint } = identity;
      const receivedIds = [];
      return new Promise((resolve, reject) => {
        function deleteDocuments(documents) {
          const ids = documents.map(({ id }) => id);
          receivedIds.push(...ids);
          backend.inbox.deleteEnvelopes(fingerprint, ids).catch(reject);
        }
        backend.inbox.subscribeToInbox(fingerprint, deleteDocuments, reject, () =>
          resolve([...receivedIds]),
        );
      });
    }

    test('reports a drained inbox only after the last envelope, if a page fails', async () => {
      fetchSpy.mockRejectedValueOnce(new TypeError('fetch failed'));

      expect(await receiveUntilDrained()).toEqual(envelopeIds);
    });

    test('reports a drained inbox only after the last envelope, if a deletion is queued', async () => {
      const deletion = backend.inbox.deleteEnvelopes(
        identity.fingerprint,
        envelopeIds.slice(0, 30),
      );

      const [receivedIds] = await Promise.all([receiveUntilDrained(), deletion]);

      expect(receivedIds).toEqual(envelopeIds.slice(30));
    });
  });
});
