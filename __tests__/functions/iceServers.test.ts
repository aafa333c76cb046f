import { createHmac } from 'node:crypto';

import { createFakeAdapters } from '../../dev/fakes/createFakeAdapters';
import { FakeDocumentStore } from '../../dev/fakes/server/FakeDocumentStore';
import { ACCOUNTS } from '../../functions/src/collections';
import { createGetIceServers } from '../../functions/src/iceServers';

const UID = 'a'.repeat(64);
const SECRET = 'shared-secret';
const ACTIVE_CALLER = { uid: UID, claims: { installationId: 'active' } };

function getIceServers({ urls = 'turn:relay.invalid:3478', caller = ACTIVE_CALLER } = {}) {
  const store = new FakeDocumentStore();
  store.set(ACCOUNTS, UID, {
    installationId: 'active',
    isActive: true,
    role: 'phone',
    ownerId: UID,
  });
  const context = { caller, store, nowMs: 1_000_000, crypto: createFakeAdapters().crypto };
  return createGetIceServers(() => ({ urls, secret: SECRET }))(context, {});
}

test('the credential is the HMAC-SHA1 of the username', async () => {
  const [{ username, credential }] = (await getIceServers()).turnServers;

  expect(credential).toBe(createHmac('sha1', SECRET).update(username).digest('base64'));
});

test('the username expires after 24 hours and does not identify the account', async () => {
  const [{ username }] = (await getIceServers()).turnServers;

  expect(username).toMatch(/^87400:[0-9a-f]{16}$/);
});

test('each plain TURN address is also a STUN address', async () => {
  const urls =
    'turn:relay.invalid:3478, turn:relay.invalid:3478?transport=tcp,turns:relay.invalid:443';
  const { stunServers, turnServers } = await getIceServers({ urls });

  expect(stunServers).toEqual([{ urls: ['stun:relay.invalid:3478'] }]);
  expect(turnServers[0].urls).toHaveLength(3);
});

test('there are no servers if no relay is configured', async () => {
  expect(await getIceServers({ urls: '' })).toEqual({ stunServers: [], turnServers: [] });
});

test.each([
  ['a signed-out client', null, 'server_unreachable'],
  ['a replaced phone', { uid: UID, claims: { installationId: 'old' } }, 'identity_moved'],
])('%s gets no credentials', async (_, caller, code) => {
  await expect(getIceServers({ caller })).rejects.toMatchObject({ code });
});
