import { peekFrame } from '@/crypto/frame';

import { createCallPair, getCall } from '../../support/calls';
import { createLinkedDesktop, createPairWithDesktop, listDeviceIds } from '../../support/desktops';
import { acceptInvite, shareInvite, waitForHandshake } from '../../support/invites';
import { MINUTE_MS } from '../../support/TestNetwork';

describe('a desktop that a blocked contact links', () => {
  let network, alice, bob, desktop;

  beforeEach(async () => {
    ({ network, alice, bob } = await createCallPair());
    await alice.account.contacts.blockContact(bob.id);
    alice.setOffline(true);
    desktop = await createLinkedDesktop(network, bob);
    alice.setOffline(false);
    await network.deliverSignals();
  });

  function listSentOffers() {
    return alice.client.sentEnvelopes.filter(({ ct }) => peekFrame(ct).type === 'offer');
  }

  async function unblockBob() {
    await alice.account.contacts.unblockContact(bob.id);
    await network.deliverSignals();
  }

  test('is offered no session', () => {
    expect(listSentOffers()).toEqual([]);
  });

  test('rings after an unblock', async () => {
    await unblockBob();

    await network.startCall(alice, bob);

    expect(getCall(desktop).state).toBe('ringing');
  });

  test('can call after an unblock', async () => {
    await unblockBob();

    await network.startCall(desktop, alice);

    expect(getCall(alice).state).toBe('ringing');
  });
});

test('a deleted contact learns of an unlinked desktop although the reply to a new acceptance is lost', async () => {
  const { network, alice, bob, desktop } = await createPairWithDesktop();
  await alice.account.contactDeletion.deleteContact(bob.id);
  await alice.account.desktops.unlinkDesktop(desktop.id);
  await network.flushTasks();
  const invite = await shareInvite(bob);
  alice.client.loseReplies('acceptInvite');

  await acceptInvite(alice, invite);
  await waitForHandshake(network, bob, invite);
  await network.deliverSignals();
  await network.clock.advanceTime(MINUTE_MS);
  await network.flushTasks();

  expect(await listDeviceIds(bob, alice)).toEqual([alice.id]);
});
