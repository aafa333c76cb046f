import { matchErrorCode } from '../../support/cryptoSessions';
import {
  acceptInvite,
  expectWorkingSession,
  listContacts,
  previewInvite,
  shareInvite,
  waitForHandshake,
} from '../../support/invites';
import { SECOND_MS, TestNetwork } from '../../support/TestNetwork';

let network;
let alice;
let bob;
let invite;

beforeEach(async () => {
  network = new TestNetwork();
  alice = await network.createPhone('Alice');
  bob = await network.createPhone('Bob');
  invite = await shareInvite(alice);
  await previewInvite(bob, invite);
});

function pressAccept() {
  return bob.account.inviteAcceptance.acceptInvite(invite.id, 'Mum');
}

function listPendingAcceptances() {
  return bob.account.inviteAcceptance.store.getState().pendingAcceptances;
}

describe('an acceptance made while offline', () => {
  let result;

  beforeEach(async () => {
    bob.setOffline(true);
    result = await pressAccept();
  });

  test('is pending, with no contact yet', () => {
    expect(result).toEqual({ status: 'pending' });
    expect(listPendingAcceptances()).toEqual([
      { inviteId: invite.id, contactId: alice.id, label: 'Mum', status: 'pending' },
    ]);
    expect(listContacts(bob)).toEqual([]);
  });

  test('completes on reconnecting after a restart', async () => {
    await bob.restartApp();

    bob.setOffline(false);
    await waitForHandshake(network, alice, invite);

    expect(listContacts(bob)).toMatchObject([{ id: alice.id, label: 'Mum' }]);
    expect(listPendingAcceptances()).toEqual([]);
  });

  test('is not sent once it is declined', async () => {
    await bob.account.inviteAcceptance.declineInvite(invite.id);

    bob.setOffline(false);
    await network.flushTasks();

    expect(bob.client.getCallCount('acceptInvite')).toBe(0);
  });

  test('is listed as rejected, also after a restart, if the invite was revoked meanwhile', async () => {
    await alice.account.invites.revokeInvite(invite.id);

    bob.setOffline(false);
    await network.flushTasks();
    await bob.restartApp();
    await network.flushTasks();

    expect(listPendingAcceptances()).toMatchObject([{ label: 'Mum', status: 'rejected' }]);
    expect(bob.client.getCallCount('acceptInvite')).toBe(1);
  });
});

describe('an acceptance whose reply is lost', () => {
  beforeEach(async () => {
    bob.client.loseReplies('acceptInvite');
    await pressAccept();
    await waitForHandshake(network, alice, invite);
  });

  test('completes when Accept is repeated', async () => {
    expect(await pressAccept()).toEqual({ status: 'accepted', contactId: alice.id });
    await expectWorkingSession(network, alice, bob);
  });

  test('completes when the link is opened again', async () => {
    expect(await bob.account.inviteAcceptance.openInvite(invite.link)).toEqual({
      status: 'accepted',
      contactId: alice.id,
    });
  });

  test("completes when the inviter's first message arrives", async () => {
    await alice.sendText(bob, 'Welcome');
    await network.flushTasks();

    expect(listPendingAcceptances()).toEqual([]);
    expect(await bob.readTexts(alice)).toEqual(['Welcome']);
  });

  test('can be declined and made again', async () => {
    await bob.account.inviteAcceptance.declineInvite(invite.id);

    await acceptInvite(bob, invite);

    await expectWorkingSession(network, alice, bob);
  });
});

test('an acceptance is retried with backoff while the server is unreachable', async () => {
  bob.client.failCalls('acceptInvite', 'server_unreachable', 2);
  await pressAccept();

  await network.clock.advanceTime(24 * SECOND_MS);
  expect(listContacts(bob)).toEqual([]);

  await network.clock.advanceTime(SECOND_MS);
  expect(listContacts(bob)).toMatchObject([{ id: alice.id }]);
});

test('an acceptance that cannot be stored is not sent', async () => {
  jest.spyOn(bob.adapters.keyValueStore, 'setMany').mockRejectedValue(new Error('disk full'));

  await expect(pressAccept()).rejects.toEqual(matchErrorCode('storage_write_failed'));
  expect(bob.client.getCallCount('acceptInvite')).toBe(0);
});
