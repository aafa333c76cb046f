import { MAX_ENCRYPTED_BUNDLE_LENGTH, MAX_OPEN_INVITE_COUNT } from '@/models/inviteRequests';

import { getContactsPath } from '../../functions/src/collections';
import { generateEnvelope, generateInvite } from '../support/serverRequests';
import { TestServer } from './TestServer';

const LIFETIME_MS = 72 * 60 * 60 * 1000;
const INVALID_INVITE_ERROR = { code: 'invite_invalid', message: 'This invite is no longer valid' };

let server, inviter, invitee, invite, createdInvite;
beforeEach(async () => {
  server = new TestServer();
  inviter = await server.createAccount();
  invitee = await server.createAccount();
  invite = generateInvite();
  createdInvite = await inviter.invites.createInvite(invite.request);
});

function acceptInvite(account, handshakeOverrides = {}) {
  const handshake = generateEnvelope(account.id, inviter.id, handshakeOverrides);
  return account.invites.acceptInvite({ ...invite.credentials, handshake });
}

function getInvite(account) {
  return account.invites.getInvite(invite.credentials);
}

function listContactIds(account) {
  return server.documents.query(getContactsPath(account.id)).map(({ id }) => id);
}

describe('createInvite', () => {
  test("sets the expiry 72 hours ahead on the server's clock", () => {
    expect(createdInvite).toEqual({ expiresAt: server.clock.getWallTimeMs() + LIFETIME_MS });
  });

  test('a repeated request neither extends nor reopens the invite', async () => {
    await acceptInvite(invitee);
    await server.clock.advanceTime(1000);
    expect(await inviter.invites.createInvite(invite.request)).toEqual(createdInvite);
    expect(await inviter.invites.fetchInviteState(invite.inviteId)).toBe('accepted');
  });

  test("refuses the id of another account's invite", async () => {
    await expect(invitee.invites.createInvite(invite.request)).rejects.toMatchObject({
      code: 'server_refused',
    });
  });

  test('refuses a signed-out client', async () => {
    const { invites } = server.createSignedOutBackend();
    await expect(invites.createInvite(generateInvite().request)).rejects.toThrow('no ID token');
  });

  test.each([
    ['a path as the id', { inviteId: '../accounts/x' }],
    ['an unknown kind', { kind: 'admin' }],
    ['an oversized bundle', { encryptedBundle: 'A'.repeat(MAX_ENCRYPTED_BUNDLE_LENGTH + 1) }],
    ["the client's own expiry", { expiresAt: Number.MAX_SAFE_INTEGER }],
  ])('refuses %s', async (_, overrides) => {
    const creation = inviter.invites.createInvite({ ...generateInvite().request, ...overrides });
    await expect(creation).rejects.toMatchObject({ code: 'malformed_data' });
  });

  describe('at the limit of open invites', () => {
    const createInvite = (account) => account.invites.createInvite(generateInvite().request);
    beforeEach(async () => {
      for (let count = 1; count < MAX_OPEN_INVITE_COUNT; count += 1) await createInvite(inviter);
    });

    test('refuses one more', async () => {
      await expect(createInvite(inviter)).rejects.toMatchObject({ code: 'invite_limit_reached' });
    });

    test('does not count a revoked invite', async () => {
      await inviter.invites.revokeInvite(invite.inviteId);
      await expect(createInvite(inviter)).resolves.toHaveProperty('expiresAt');
    });

    test('does not count expired invites that the clean-up has not yet marked', async () => {
      await server.clock.advanceTime(LIFETIME_MS);
      await expect(createInvite(inviter)).resolves.toHaveProperty('expiresAt');
    });

    test('does not limit other accounts', async () => {
      await expect(createInvite(invitee)).resolves.toHaveProperty('expiresAt');
    });
  });
});

describe.each([
  ['getInvite', getInvite],
  ['acceptInvite', acceptInvite],
])('%s', (_, callFunction) => {
  test('refuses an invite that another account accepted', async () => {
    await acceptInvite(await server.createAccount());
    await expect(callFunction(invitee)).rejects.toMatchObject(INVALID_INVITE_ERROR);
  });

  test('refuses an invite after 72 hours', async () => {
    await server.clock.advanceTime(LIFETIME_MS);
    await expect(callFunction(invitee)).rejects.toMatchObject(INVALID_INVITE_ERROR);
  });

  test('refuses a revoked invite', async () => {
    await inviter.invites.revokeInvite(invite.inviteId);
    await expect(callFunction(invitee)).rejects.toMatchObject(INVALID_INVITE_ERROR);
  });

  test('refuses an unknown invite', async () => {
    invite = generateInvite();
    await expect(callFunction(invitee)).rejects.toMatchObject(INVALID_INVITE_ERROR);
  });

  test('refuses a wrong acceptance token', async () => {
    invite.credentials.acceptanceToken = generateInvite().credentials.acceptanceToken;
    await expect(callFunction(invitee)).rejects.toMatchObject(INVALID_INVITE_ERROR);
  });

  test("refuses the caller's own invite", async () => {
    await expect(callFunction(inviter)).rejects.toMatchObject({ code: 'invite_own' });
  });

  test('refuses a replaced installation', async () => {
    server.replaceInstallation(invitee.id);
    await expect(callFunction(invitee)).rejects.toMatchObject({ code: 'identity_moved' });
  });

  test('refuses a signed-out client', async () => {
    const client = { ...server.createSignedOutBackend(), id: invitee.id };
    await expect(callFunction(client)).rejects.toThrow('no ID token');
  });
});

test('opening an invite leaves it open', async () => {
  await getInvite(invitee);
  await getInvite(invitee);
  expect(await inviter.invites.fetchInviteState(invite.inviteId)).toBe('open');
});

test('accepting in the last millisecond makes both accounts contacts', async () => {
  await server.clock.advanceTime(LIFETIME_MS - 1);
  await acceptInvite(invitee);
  expect([listContactIds(inviter), listContactIds(invitee)]).toEqual([[invitee.id], [inviter.id]]);
});

test('a repeated acceptance succeeds and writes nothing, even after the expiry', async () => {
  await acceptInvite(invitee);
  await server.clock.advanceTime(LIFETIME_MS);
  await acceptInvite(invitee);
  expect(server.listEnvelopes(inviter.id)).toHaveLength(1);
});

test('the account that accepted is told so when it opens the invite again', async () => {
  await acceptInvite(invitee);
  expect(await getInvite(invitee)).toMatchObject({ isAcceptedByCaller: true });
});

test.each(['from', 'to'])(
  'a handshake with a forged `%s` leaves the invite open',
  async (field) => {
    const { id } = await server.createAccount();
    await expect(acceptInvite(invitee, { [field]: id })).rejects.toMatchObject({
      code: 'server_refused',
    });
    expect(await inviter.invites.fetchInviteState(invite.inviteId)).toBe('open');
  },
);
