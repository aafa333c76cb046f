import { readInvites } from '@/services/invites/records';

import { INVITES } from '../../../functions/src/collections';
import { matchErrorCode } from '../../support/cryptoSessions';
import {
  acceptInvite,
  expectWorkingSession,
  listContacts,
  listInvites,
  shareInvite,
  waitForHandshake,
} from '../../support/invites';
import { DAY_MS, HOUR_MS, TestNetwork } from '../../support/TestNetwork';

let network;
let alice;
let bob;

beforeEach(async () => {
  network = new TestNetwork();
  alice = await network.createPhone('Alice');
  bob = await network.createPhone('Bob');
});

async function readNewestSecrets(phone) {
  const [invite] = await readInvites(phone.account.database);
  return invite.secrets;
}

describe('creating an invite', () => {
  test('lists it as open for 72 hours', async () => {
    const invite = await alice.account.invites.ensureInvite();

    expect(invite).toMatchObject({
      state: 'open',
      expiresAt: network.clock.getWallTimeMs() + 72 * HOUR_MS,
    });
    expect(listInvites(alice)).toEqual([invite]);
  });

  test('gives the server neither the token nor the label', async () => {
    const { id, link } = await shareInvite(alice);

    const document = network.server.documents.get(INVITES, id);

    expect(JSON.stringify(document)).not.toContain(link.split('#')[1]);
    expect(JSON.stringify(document)).not.toContain((await readNewestSecrets(alice)).token);
    expect(Buffer.from(document.encryptedBundle, 'base64').includes('Alice')).toBe(false);
  });

  test('fails while offline and lists nothing', async () => {
    alice.setOffline(true);

    await expect(alice.account.invites.ensureInvite()).rejects.toEqual(
      matchErrorCode('server_unreachable'),
    );
    expect(listInvites(alice)).toEqual([]);
  });

  test('removes the oldest closed invites from the list, but no open one', async () => {
    const openInvite = await shareInvite(alice);
    for (let index = 0; index < 12; index += 1) {
      await alice.account.invites.revokeInvite((await shareInvite(alice)).id);
    }

    expect(listInvites(alice)).toHaveLength(11);
    expect(listInvites(alice).at(-1).id).toBe(openInvite.id);
  });
});

describe('an unshared invite', () => {
  test('is reused by concurrent calls', async () => {
    await Promise.all([alice.account.invites.ensureInvite(), alice.account.invites.ensureInvite()]);

    expect(listInvites(alice)).toHaveLength(1);
  });

  test('is reused after a restart', async () => {
    const invite = await alice.account.invites.ensureInvite();

    await alice.restartApp();

    expect(await alice.account.invites.ensureInvite()).toEqual(invite);
  });

  test.each([
    ['it is shared', ({ id }) => alice.account.invites.markShared(id)],
    ['it is revoked', ({ id }) => alice.account.invites.revokeInvite(id)],
    ['it is 12 hours old', () => alice.adapters.clock.shiftWallTime(12 * HOUR_MS)],
    ['the profile label changes', () => alice.account.profile.setLabel('Mum')],
  ])('is not reused once %s', async (_description, applyChange) => {
    const invite = await alice.account.invites.ensureInvite();

    await applyChange(invite);

    expect((await alice.account.invites.ensureInvite()).id).not.toBe(invite.id);
  });
});

describe('revoking an invite', () => {
  test('lists it as revoked and deletes its secrets', async () => {
    const { id } = await shareInvite(alice);

    await alice.account.invites.revokeInvite(id);

    expect(listInvites(alice)).toMatchObject([{ state: 'revoked', link: null }]);
    expect(await readNewestSecrets(alice)).toBeNull();
  });

  test('fails while offline and leaves it open', async () => {
    const { id } = await shareInvite(alice);
    alice.setOffline(true);

    await expect(alice.account.invites.revokeInvite(id)).rejects.toEqual(
      matchErrorCode('server_unreachable'),
    );
    expect(listInvites(alice)).toMatchObject([{ state: 'open' }]);
  });

  test('fails once it is accepted, and keeps the secrets for the handshake', async () => {
    const invite = await shareInvite(alice);
    alice.client.stallListeners();
    await acceptInvite(bob, invite);

    await expect(alice.account.invites.revokeInvite(invite.id)).rejects.toEqual(
      matchErrorCode('invite_invalid'),
    );
    expect(listInvites(alice)).toMatchObject([{ state: 'accepted' }]);
    expect(await readNewestSecrets(alice)).not.toBeNull();
  });
});

describe('expiry', () => {
  test('deletes the secrets when the server reports it', async () => {
    await shareInvite(alice);
    await Promise.all([alice.stopApp(), bob.stopApp()]);
    await network.clock.advanceTime(72 * HOUR_MS);
    network.server.expireInvites();

    await alice.launchApp();
    await network.flushTasks();

    expect(listInvites(alice)).toMatchObject([{ state: 'expired', link: null }]);
    expect(await readNewestSecrets(alice)).toBeNull();
  });

  test('an invite accepted in hour 71 reaches an inviter who returns in hour 100', async () => {
    const invite = await shareInvite(alice);
    await Promise.all([alice.stopApp(), bob.stopApp()]);
    await network.clock.advanceTime(71 * HOUR_MS);
    await bob.launchApp();
    await acceptInvite(bob, invite);
    await bob.sendText(alice, 'Hello');
    await network.flushTasks();
    await bob.stopApp();
    await network.clock.advanceTime(29 * HOUR_MS);
    network.server.expireInvites();

    await alice.launchApp();
    await waitForHandshake(network, alice, invite);

    expect(listContacts(alice)).toMatchObject([{ id: bob.id }]);
    expect(await alice.readTexts(bob)).toEqual(['Hello']);
  });

  test('does not depend on the clock of either phone', async () => {
    const invite = await shareInvite(alice);
    alice.adapters.clock.shiftWallTime(10 * DAY_MS);
    bob.adapters.clock.shiftWallTime(-10 * DAY_MS);
    await alice.restartApp();

    await acceptInvite(bob, invite);
    await waitForHandshake(network, alice, invite);

    await expectWorkingSession(network, alice, bob);
  });
});

describe('the handshake', () => {
  test("adds the contact under the invitee's label", async () => {
    await network.connectPhones(alice, bob);

    expect(listContacts(alice)).toMatchObject([{ id: bob.id, label: 'Bob', needsLabel: false }]);
  });

  test('lists the invite as accepted and deletes its secrets', async () => {
    await network.connectPhones(alice, bob);

    expect(listInvites(alice)).toMatchObject([
      { state: 'accepted', contactId: bob.id, link: null },
    ]);
    expect(await readNewestSecrets(alice)).toBeNull();
  });

  test('of an invitee without a label marks the contact as needing one', async () => {
    await network.connectPhones(alice, await network.createPhone(''));

    expect(listContacts(alice)).toMatchObject([{ label: '', needsLabel: true }]);
  });

  test("of an invitee with a contact's label marks the new contact as needing another", async () => {
    await network.connectPhones(alice, bob);

    await network.connectPhones(alice, await network.createPhone('bob'));

    expect(listContacts(alice)).toMatchObject([{ needsLabel: false }, { needsLabel: true }]);
  });

  test('is ignored when the server delivers it again', async () => {
    const invite = await shareInvite(alice);
    alice.setOffline(true);
    await acceptInvite(bob, invite);
    const [handshake] = network.server.listEnvelopes(alice.id);
    alice.setOffline(false);
    await waitForHandshake(network, alice, invite);

    network.server.insertInboxDocument(alice.id, handshake.id, handshake);
    await network.waitUntil(() => network.server.listEnvelopes(alice.id).length === 0);

    expect(alice.client.sentEnvelopes).toEqual([]);
    await expectWorkingSession(network, alice, bob);
  });
});

test('an inviter in the background receives the first message while timers are paused', async () => {
  alice.adapters.lifecycle.setForeground(false);
  jest.spyOn(alice.adapters.clock, 'yieldToEventLoop').mockReturnValue(new Promise(() => {}));

  await bob.acceptInviteFrom(alice);
  await bob.sendText(alice, 'Hello');
  await network.flushTasks();

  expect(await bob.readOutgoingStates(alice)).toEqual(['delivered']);
});
