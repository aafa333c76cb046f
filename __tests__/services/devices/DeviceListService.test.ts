import { peekFrame } from '@/crypto/frame';

import { createCallPair, getCall } from '../../support/calls';
import { createLinkedDesktop } from '../../support/desktops';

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
