/** The behaviour that FakeServer and Firebase share. */
import { randomUUID } from 'node:crypto';

import type { AuthStorage, Backend } from '@/backend/Backend';
import { INBOX_WINDOW_SIZE } from '@/backend/InboxGateway';

import type { DocumentStore } from '../../functions/src/DocumentStore';
import {
  createMemoryAuthStorage,
  createSignInRequest,
  generateEnvelope,
  generateIdentity,
  generateInvite,
  signInWithIdentity,
} from '../support/serverRequests';
import { waitUntil } from '../support/waitUntil';
import { describeBlobStoreContract } from './blobStoreContract';
import { describeQuotaContract } from './quotaContract';

interface ServerUnderTest {
  store: DocumentStore;
  createBackend(authStorage: AuthStorage): Backend;
  linkContacts(firstId: string, secondId: string): unknown;
  replaceInstallation(fingerprint: string, installationId: string): unknown;
}

export function readInitialUid(backend: Backend) {
  return new Promise((resolve) => backend.auth.subscribeToUser(resolve));
}

function expectErrorCode(promise, code) {
  return expect(promise).rejects.toMatchObject({ name: 'AppError', code });
}

function watchInbox({ inbox, id }) {
  const documents = [];
  const errors = [];
  inbox.subscribeToInbox(
    id,
    (added) => documents.push(...added),
    (error) => errors.push(error),
  );
  return { documents, errors };
}

export function describeBackendContract(server: ServerUnderTest) {
  const backends: Backend[] = [];
  afterEach(() => Promise.all(backends.splice(0).map((backend) => backend.dispose())));

  function createBackend(authStorage = createMemoryAuthStorage()) {
    backends.push(server.createBackend(authStorage));
    return backends.at(-1);
  }

  async function createAccount(authStorage?: AuthStorage) {
    const backend = createBackend(authStorage);
    const identity = generateIdentity();
    await signInWithIdentity(backend, identity);
    return { ...backend, identity, id: identity.fingerprint };
  }

  describeBlobStoreContract(createAccount, server.linkContacts);
  describeQuotaContract(createAccount, server.store);

  describe('auth', () => {
    test('a new installation is signed out', async () => {
      expect(await readInitialUid(createBackend())).toBeNull();
    });

    test('the first sign-in creates a phone account under the fingerprint', async () => {
      const { auth, id, identity } = await createAccount();
      const account = await new Promise((resolve, reject) =>
        auth.subscribeToAccount(id, resolve, reject),
      );
      const { installationId } = identity;
      expect(account).toEqual({ installationId, isActive: true, role: 'phone', ownerId: id });
    });

    test('the next launch uses the stored sign-in', async () => {
      const authStorage = createMemoryAuthStorage();
      const { id } = await createAccount(authStorage);
      const relaunched = createBackend(authStorage);
      expect(await readInitialUid(relaunched)).toBe(id);
      expect(await relaunched.inbox.fetchOldestEnvelopeId(id)).toBeNull();
    });

    test('sign-in works when storage fails', async () => {
      const failOperation = () => Promise.reject(new Error('disk is full'));
      const { inbox, id } = await createAccount({
        getItem: failOperation,
        setItem: failOperation,
        removeItem: failOperation,
      });
      expect(await inbox.fetchOldestEnvelopeId(id)).toBeNull();
    });

    test('a signature by another key is refused', async () => {
      const { auth } = createBackend();
      const request = createSignInRequest(generateIdentity(), await auth.createChallenge());
      const signingPublicKey = generateIdentity().keys.signing.publicKey;
      await expectErrorCode(auth.signIn({ ...request, signingPublicKey }), 'server_refused');
    });
  });

  describe('a replaced installation', () => {
    const installationId = randomUUID();
    let phone;
    beforeEach(async () => {
      phone = await createAccount();
      await server.replaceInstallation(phone.id, installationId);
    });

    test('can read which installation is active', async () => {
      const account = await new Promise((resolve, reject) =>
        phone.auth.subscribeToAccount(phone.id, resolve, reject),
      );
      expect(account).toMatchObject({ installationId });
    });

    test('cannot sign in again', async () => {
      await expectErrorCode(signInWithIdentity(phone, phone.identity), 'identity_moved');
    });

    test('cannot use a callable', async () => {
      await expectErrorCode(phone.invites.createInvite(generateInvite().request), 'identity_moved');
    });

    test('cannot listen to the inbox', async () => {
      const { errors } = watchInbox(phone);
      await waitUntil(() => errors.length > 0);
      expect(errors).toMatchObject([{ code: 'server_refused' }]);
    });
  });

  describe('invites', () => {
    let inviter, invitee, invite, acceptance;
    beforeEach(async () => {
      inviter = await createAccount();
      invitee = await createAccount();
      invite = generateInvite();
      acceptance = { ...invite.credentials, handshake: generateEnvelope(invitee.id, inviter.id) };
      await inviter.invites.createInvite(invite.request);
    });

    test('the token opens the encrypted bundle', async () => {
      expect(await invitee.invites.getInvite(invite.credentials)).toEqual({
        inviterId: inviter.id,
        encryptedBundle: invite.request.encryptedBundle,
        isAcceptedByCaller: false,
      });
    });

    test('acceptance delivers the handshake to the inviter', async () => {
      await invitee.invites.acceptInvite(acceptance);
      expect(await inviter.inbox.fetchOldestEnvelopeId(inviter.id)).toBe(acceptance.handshake.id);
      expect(await inviter.invites.fetchInviteState(invite.inviteId)).toBe('accepted');
    });

    test('the inviter is refused', async () => {
      await expectErrorCode(inviter.invites.getInvite(invite.credentials), 'invite_own');
    });

    test('a revoked invite cannot be accepted', async () => {
      await inviter.invites.revokeInvite(invite.inviteId);
      await expectErrorCode(invitee.invites.acceptInvite(acceptance), 'invite_invalid');
    });

    test('revoking can be repeated', async () => {
      await inviter.invites.revokeInvite(invite.inviteId);
      await inviter.invites.revokeInvite(invite.inviteId);
      expect(await inviter.invites.fetchInviteState(invite.inviteId)).toBe('revoked');
    });

    test('an accepted invite cannot be revoked', async () => {
      await invitee.invites.acceptInvite(acceptance);
      await expectErrorCode(inviter.invites.revokeInvite(invite.inviteId), 'invite_invalid');
    });

    test('another account cannot revoke it', async () => {
      await expectErrorCode(invitee.invites.revokeInvite(invite.inviteId), 'server_refused');
    });
  });

  describe('inbox', () => {
    let sender, recipient;
    beforeEach(async () => {
      sender = await createAccount();
      recipient = await createAccount();
      await server.linkContacts(sender.id, recipient.id);
    });

    async function sendEnvelopes(timestamps: number[]) {
      const envelopes = timestamps.map((ts) => generateEnvelope(sender.id, recipient.id, { ts }));
      await Promise.all(envelopes.map((envelope) => sender.inbox.sendEnvelope(envelope)));
      return envelopes;
    }

    test('reports waiting envelopes in ts order', async () => {
      const [third, first, second] = await sendEnvelopes([3, 1, 2]);
      const { documents } = watchInbox(recipient);
      await waitUntil(() => documents.length >= 3);
      expect(documents).toEqual([first, second, third].map((data) => ({ id: data.id, data })));
    });

    test('reports a repeated write once', async () => {
      const { documents } = watchInbox(recipient);
      const [first] = await sendEnvelopes([1]);
      await sender.inbox.sendEnvelope(first);
      const [second] = await sendEnvelopes([2]);
      await waitUntil(() => documents.length >= 2);
      expect(documents.map(({ id }) => id)).toEqual([first.id, second.id]);
    });

    test('reports a repeated write again after the envelope was deleted', async () => {
      const { documents } = watchInbox(recipient);
      const [envelope] = await sendEnvelopes([1]);
      await waitUntil(() => documents.length >= 1);
      await recipient.inbox.deleteEnvelopes(recipient.id, [envelope.id]);
      await sender.inbox.sendEnvelope(envelope);
      await waitUntil(() => documents.length >= 2);
      expect(documents[1].data).toEqual(envelope);
    });

    test('reports envelopes beyond its window only after earlier ones are deleted', async () => {
      const envelopes = await sendEnvelopes([...Array(INBOX_WINDOW_SIZE + 1).keys()]);
      const { documents } = watchInbox(recipient);

      let deletedCount = 0;
      while (deletedCount < envelopes.length) {
        await waitUntil(() => documents.length > deletedCount);
        const ids = documents.slice(deletedCount).map(({ id }) => id);
        expect(ids.length).toBeLessThanOrEqual(INBOX_WINDOW_SIZE);
        await recipient.inbox.deleteEnvelopes(recipient.id, ids);
        deletedCount += ids.length;
      }

      // This one follows the backlog, so that a document that is reported twice precedes it.
      envelopes.push(...(await sendEnvelopes([envelopes.length])));
      await waitUntil(() => documents.length >= envelopes.length);
      expect(documents.map(({ data }) => data)).toEqual(envelopes);
    });

    test('refuses a stranger', async () => {
      const stranger = await createAccount();
      const envelope = generateEnvelope(stranger.id, recipient.id);
      await expectErrorCode(stranger.inbox.sendEnvelope(envelope), 'server_refused');
    });

    test('refuses a forged sender', async () => {
      const envelope = generateEnvelope(recipient.id, recipient.id);
      await expectErrorCode(sender.inbox.sendEnvelope(envelope), 'server_refused');
    });

    test('refuses a change to a waiting envelope', async () => {
      const [envelope] = await sendEnvelopes([1]);
      await expectErrorCode(sender.inbox.sendEnvelope({ ...envelope, ts: 2 }), 'server_refused');
    });

    test('refuses deletion by the sender', async () => {
      const [{ id }] = await sendEnvelopes([1]);
      await expectErrorCode(sender.inbox.deleteEnvelopes(recipient.id, [id]), 'server_refused');
    });
  });
}
