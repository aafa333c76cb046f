import { CONTACT_LIST_PAYLOAD } from '@/models/desktop';

import { createBackup, restorePhone } from '../support/backups';
import { getCall } from '../support/calls';
import { createLinkedDesktop, createPairWithDesktop } from '../support/desktops';

let network, alice, bob, desktop;

async function setBlocked(phone, contact, isBlocked) {
  const { contacts } = phone.account;
  await (isBlocked ? contacts.blockContact(contact.id) : contacts.unblockContact(contact.id));
  await network.deliverSignals();
}

beforeEach(async () => {
  ({ network, alice, bob, desktop } = await createPairWithDesktop());
});

test('a contact who is added after linking can be called from the desktop', async () => {
  const carol = await network.createPhone('Carol');
  await network.connectPhones(alice, carol);
  await network.deliverSignals();
  await network.connectCall(desktop, carol);
  expect(getCall(carol)).toMatchObject({ state: 'active', contactId: alice.id });
});

test('a new label reaches the desktop', async () => {
  await alice.account.contacts.renameContact(bob.id, 'Dad');
  await network.deliverSignals();
  expect(desktop.contactLabels).toEqual(['Dad']);
});

test('the contacts are listed after a reload without a connection', async () => {
  await desktop.stopApp();
  await desktop.setOffline(true);
  await desktop.launchApp();
  expect(desktop.contactLabels).toEqual(['Bob']);
});

test('a contact list from another phone is ignored', async () => {
  const { database, transport } = bob.account;
  const body = { ownerLabel: '', contacts: [] };
  await database.runTransaction((transaction) =>
    transport.sender.sendPayload(transaction, {
      deviceId: desktop.id,
      type: CONTACT_LIST_PAYLOAD,
      body,
    }),
  );
  await network.deliverSignals();
  expect(desktop.contactLabels).toEqual(['Bob']);
});

test('a contact who restores a backup from before the link learns of the desktop again', async () => {
  const backupCode = await createBackup(bob);
  const laterDesktop = await createLinkedDesktop(network, alice);
  const restoredPhone = await restorePhone(network, backupCode);
  await network.deliverSignals();
  await network.connectCall(laterDesktop, restoredPhone);
  expect(getCall(restoredPhone).state).toBe('active');
});

describe('a contact who is blocked after linking', () => {
  test('leaves the desktop', async () => {
    await setBlocked(alice, bob, true);
    expect(desktop.contactLabels).toEqual([]);
  });

  test('does not ring the desktop', async () => {
    await setBlocked(alice, bob, true);
    await network.startCall(bob, alice);
    expect(getCall(desktop)).toBeNull();
  });

  test('loses a call with the desktop', async () => {
    await network.connectCall(desktop, bob);
    await setBlocked(alice, bob, true);
    expect(getCall(bob).state).toBe('ended');
  });

  test('rings the desktop again after the unblock', async () => {
    await setBlocked(alice, bob, true);
    await setBlocked(alice, bob, false);
    await network.startCall(bob, alice);
    expect(getCall(desktop).state).toBe('ringing');
  });

  test('rings a desktop that was offline for both the block and the unblock', async () => {
    await desktop.setOffline(true);
    await setBlocked(alice, bob, true);
    await setBlocked(alice, bob, false);
    await desktop.setOffline(false);
    await network.startCall(bob, alice);
    expect(getCall(desktop).state).toBe('ringing');
  });
});

test("a block covers the blocked contact's desktop", async () => {
  await setBlocked(bob, alice, true);
  await network.startCall(desktop, bob);
  expect(getCall(bob)).toBeNull();
});

test('a desktop that was linked during a block can call after the unblock', async () => {
  await setBlocked(bob, alice, true);
  const laterDesktop = await createLinkedDesktop(network, alice);
  await setBlocked(bob, alice, false);
  await network.startCall(laterDesktop, bob);
  expect(getCall(bob).state).toBe('ringing');
});
