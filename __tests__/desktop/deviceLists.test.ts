import { getPublicIdentity } from '@/crypto/identity';
import { signDesktopOwner } from '@/crypto/ownerSignature';
import { DEVICE_LIST_PAYLOAD } from '@/models/desktop';

import { getCall } from '../support/calls';
import { createPairWithDesktop, listDeviceIds } from '../support/desktops';

let network, alice, bob, desktop;

function createListEntry(device, owner) {
  const { keys } = device.account.identity;
  const ownerSignature = signDesktopOwner(device.adapters.crypto, keys, owner.id);
  return { identity: getPublicIdentity(keys), ownerSignature };
}

async function sendDeviceList(sender, recipient, desktops) {
  const { database, transport } = sender.account;
  const payload = { deviceId: recipient.id, type: DEVICE_LIST_PAYLOAD, body: { desktops } };
  await database.runTransaction((transaction) =>
    transport.sender.sendPayload(transaction, payload),
  );
  await network.deliverSignals();
}

beforeEach(async () => {
  ({ network, alice, bob, desktop } = await createPairWithDesktop());
});

describe("a contact's false device list", () => {
  let carol;

  beforeEach(async () => {
    carol = await network.createPhone('Carol');
    await network.connectPhones(bob, carol);
  });

  test("cannot claim another person's desktop", async () => {
    await sendDeviceList(bob, carol, [createListEntry(desktop, alice)]);
    await network.connectPhones(alice, carol);
    await network.deliverSignals();
    await network.startCall(desktop, carol);
    expect(getCall(carol)).toMatchObject({ state: 'ringing', contactId: alice.id });
  });

  test('cannot claim the phone of a future contact', async () => {
    await sendDeviceList(bob, alice, [createListEntry(carol, carol)]);
    await network.connectPhones(alice, carol);
    await network.deliverSignals();
    await network.startCall(carol, alice);
    expect(getCall(desktop)).toMatchObject({ state: 'ringing', contactId: carol.id });
  });
});

test('lists that remove and add a desktop in one batch do not block the inbox', async () => {
  await bob.stopApp();
  await sendDeviceList(alice, bob, []);
  await sendDeviceList(alice, bob, [createListEntry(desktop, alice)]);
  await bob.launchApp();
  await network.startCall(alice, bob);
  expect(getCall(bob).state).toBe('ringing');
});

test('contacts who delete each other and reconnect learn of the desktop again', async () => {
  await alice.account.contactDeletion.deleteContact(bob.id);
  await bob.account.contactDeletion.deleteContact(alice.id);
  await network.deliverSignals();
  await network.connectPhones(alice, bob);
  await network.deliverSignals();
  expect(await listDeviceIds(bob, alice)).toEqual([alice.id, desktop.id]);
});

describe('a desktop that ignores its unlinking', () => {
  beforeEach(() => {
    desktop.account.auth.stop();
  });

  test('loses its call', async () => {
    await network.connectCall(desktop, bob);
    await desktop.unlinkFrom(alice);
    expect(getCall(bob).state).toBe('ended');
  });

  test('does not stop a call from ringing on the phone', async () => {
    await network.startCall(bob, alice);
    await desktop.unlinkFrom(alice);
    await network.answerCall(alice);
    expect(getCall(bob).state).toBe('active');
  });

  test('does not end a call that the phone answered', async () => {
    await network.connectCall(bob, alice);
    await desktop.unlinkFrom(alice);
    expect(getCall(bob).state).toBe('active');
  });
});
