import { getPhotoUri, PROFILE_PHOTO, setOwnPhoto } from '../../support/contacts';
import { TestNetwork } from '../../support/TestNetwork';

let network, alice, bob;

beforeEach(async () => {
  network = new TestNetwork();
  ({ alice, bob } = await network.createContactPair());
});

/** Reconnects `phone`, and delivers the first of its waiting envelopes after the others. */
async function deliverFirstEnvelopeLast(phone) {
  await network.flushTasks();
  const [envelope] = network.server.listEnvelopes(phone.id);
  network.server.deleteInboxDocument(phone.id, envelope.id);
  phone.setOffline(false);
  await network.flushTasks();
  network.server.insertInboxDocument(phone.id, envelope.id, envelope);
  await network.waitUntil(() => network.server.listEnvelopes(phone.id).length === 0);
}

test('a message that overtakes the handshake of its session is sent again', async () => {
  alice.setOffline(true);
  await bob.resetSession(alice);
  await network.flushTasks();
  bob.setOffline(true);
  alice.setOffline(false);
  await network.flushTasks();
  await alice.sendText(bob, 'Hello');

  await deliverFirstEnvelopeLast(bob);

  expect(await bob.readTexts(alice)).toEqual(['Hello']);
});

test("a message that overtakes an invite's handshake is sent again", async () => {
  const carol = await network.createPhone('Carol');
  await alice.account.invites.ensureInvite();
  alice.setOffline(true);
  await carol.acceptInviteFrom(alice);
  await carol.sendText(alice, 'Hello');

  await deliverFirstEnvelopeLast(alice);

  expect(await alice.readTexts(carol)).toEqual(['Hello']);
});

test('a snapshot payload that arrives after a newer one is ignored', async () => {
  bob.setOffline(true);
  await setOwnPhoto(network, alice, PROFILE_PHOTO);
  await setOwnPhoto(network, alice, null);

  await deliverFirstEnvelopeLast(bob);

  expect(getPhotoUri(bob, alice)).toBeUndefined();
});
