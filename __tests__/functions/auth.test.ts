import { randomUUID } from 'node:crypto';

import { CHALLENGE_LIFETIME_MS } from '../../functions/src/auth';
import { ACCOUNTS } from '../../functions/src/collections';
import {
  createSignInRequest,
  generateIdentity,
  signInWithIdentity,
} from '../support/serverRequests';
import { TestServer } from './TestServer';

let server, backend, identity, request;
beforeEach(async () => {
  server = new TestServer();
  backend = server.createSignedOutBackend();
  identity = generateIdentity();
  request = createSignInRequest(identity, await backend.auth.createChallenge());
});

test('the same installation can sign in again', async () => {
  await backend.auth.signIn(request);
  await expect(signInWithIdentity(backend, identity)).resolves.toBeUndefined();
});

test('a challenge works once', async () => {
  await backend.auth.signIn(request);
  await expect(backend.auth.signIn(request)).rejects.toThrow('unknown, used or expired');
});

test('an expired challenge fails with a retryable error', async () => {
  await server.clock.advanceTime(CHALLENGE_LIFETIME_MS);
  await expect(backend.auth.signIn(request)).rejects.toMatchObject({ code: 'server_unreachable' });
});

test('a challenge that the server did not issue creates no account', async () => {
  const forgedRequest = createSignInRequest(identity, 'a'.repeat(64));
  await expect(backend.auth.signIn(forgedRequest)).rejects.toThrow('unknown, used or expired');
  expect(server.documents.query(ACCOUNTS)).toEqual([]);
});

test('the signature covers the installationId', async () => {
  const signIn = backend.auth.signIn({ ...request, installationId: randomUUID() });
  await expect(signIn).rejects.toMatchObject({ code: 'server_refused' });
});

test('the signature covers the challenge', async () => {
  const signIn = backend.auth.signIn({
    ...request,
    challenge: await backend.auth.createChallenge(),
  });
  await expect(signIn).rejects.toMatchObject({ code: 'server_refused' });
});

test('the identity key alone cannot activate a second installation', async () => {
  await backend.auth.signIn(request);
  const signIn = signInWithIdentity(backend, { ...identity, installationId: randomUUID() });
  await expect(signIn).rejects.toMatchObject({ code: 'identity_moved' });
  expect(server.documents.get(ACCOUNTS, identity.fingerprint).installationId).toBe(
    identity.installationId,
  );
});

test.each([
  ['a path as the challenge', { challenge: '../accounts/x' }],
  ['a short key', { signingPublicKey: 'AAAA' }],
  ['no signature', { signature: undefined }],
  ['an ownerId', { ownerId: '0'.repeat(64) }],
])('a request with %s is malformed', async (_, overrides) => {
  await expect(backend.auth.signIn({ ...request, ...overrides })).rejects.toMatchObject({
    code: 'malformed_data',
  });
});
