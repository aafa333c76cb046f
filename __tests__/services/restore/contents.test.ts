import { randomBytes } from 'node:crypto';

import { backupKeysRecord } from '@/services/backup/records';
import { readPeerDevices } from '@/services/transport/records';

import {
  getAttachmentState,
  MEGABYTE,
  readAttachment,
  sendAttachment,
} from '../../support/attachments';
import {
  createBackup,
  createFamily,
  restorePhone,
  runBackup,
  seedMessages,
} from '../../support/backups';
import { addRecording, readRecordedTexts } from '../../support/recordingServices';

const PIN = '482915';
const NOTE = { title: 'Safe combination', body: 'Left 31, right 7' };

let network, alice, bob;
beforeEach(async () => {
  ({ network, alice, bob } = await createFamily());
});

async function moveToNewPhone(phone) {
  await network.flushTasks();
  const code = await createBackup(phone);
  await phone.stopApp();
  return restorePhone(network, code);
}

async function dumpRecords({ account, adapters }) {
  const names = await adapters.keyValueStore.getAllKeys();
  return JSON.stringify(await account.database.readRecords(names.map((name) => ({ name }))));
}

async function saveNote({ account: { vault } }) {
  await vault.createVault(PIN);
  await vault.store.getState().session.saveNote(NOTE);
}

test('the identity, label and contacts return', async () => {
  const { contacts } = alice.account.contacts.store.getState();
  const { account } = await moveToNewPhone(alice);
  expect(account.identity.fingerprint).toBe(alice.id);
  expect(account.profile.store.getState().label).toBe('Alice');
  expect(account.contacts.store.getState().contacts).toEqual(contacts);
});

test('a conversation of several segments returns in order', async () => {
  await seedMessages(alice, bob, 600);
  const messages = await alice.readMessages(bob);
  expect(await (await moveToNewPhone(alice)).readMessages(bob)).toEqual(messages);
});

test('sent and received files return', async () => {
  const contents = [randomBytes(70_000), Buffer.alloc(0)];
  await sendAttachment(alice, bob, contents[0]);
  await sendAttachment(bob, alice, contents[1]);
  const restored = await moveToNewPhone(alice);
  const messages = await restored.readMessages(bob);
  expect(await Promise.all(messages.map((message) => readAttachment(restored, message)))).toEqual(
    contents,
  );
});

test('recordings return', async () => {
  await addRecording(alice.account.recordings);
  const { account, adapters } = await moveToNewPhone(alice);
  expect(await readRecordedTexts({ ...adapters, ...account })).toEqual(['audio']);
});

test('a draft returns', async () => {
  alice.account.drafts.setText(bob.id, 'Dear Bob');
  await alice.restartApp();
  const { account } = await moveToNewPhone(alice);
  expect(account.drafts.store.getState().textByContactId).toEqual({ [bob.id]: 'Dear Bob' });
});

test('a block returns, and what it dropped stays dropped after an unblock', async () => {
  await alice.account.contacts.blockContact(bob.id);
  await bob.sendText(alice, 'Dropped');
  await network.flushTasks();
  bob.setOffline(true);
  const restored = await moveToNewPhone(alice);
  expect(restored.account.contacts.getContact(bob.id).blockedAt).not.toBeNull();
  await restored.account.contacts.unblockContact(bob.id);
  bob.setOffline(false);
  await bob.sendText(alice, 'Shown');
  await network.flushTasks();
  expect(await restored.readTexts(bob)).toEqual(['Shown']);
});

test('a deleted message is not shown when its sender resends it', async () => {
  alice.client.failCalls('sendEnvelope', 'server_unreachable');
  await bob.sendText(alice, 'Deleted');
  await network.flushTasks();
  await alice.account.messages.deleteMessage((await alice.readMessages(bob))[0]);
  const restored = await moveToNewPhone(alice);
  expect(await bob.readOutgoingStates(alice)).toEqual(['delivered']);
  expect(await restored.readTexts(bob)).toEqual([]);
});

test("the user's own desktops do not return", async () => {
  const { database, transport } = alice.account;
  const [bobDevice] = await readPeerDevices(database);
  const desktop = { ...bobDevice, id: 'd'.repeat(64), ownerId: alice.id };
  await database.runTransaction((transaction) => transport.peers.addDevice(transaction, desktop));
  const { account } = await moveToNewPhone(alice);
  expect(await readPeerDevices(account.database)).toEqual([bobDevice]);
});

describe('the Vault', () => {
  test('the right passphrase reveals no note without the PIN', async () => {
    await saveNote(alice);
    const notesKey = Buffer.from(alice.account.vault.store.getState().session.getNotesKey());
    const restored = await moveToNewPhone(alice);
    const records = await dumpRecords(restored);
    expect(records).toContain('vault/notes/');
    for (const secret of [NOTE.title, NOTE.body, notesKey.toString('base64')]) {
      expect(records).not.toContain(secret);
    }
    expect(await restored.account.vault.unlockWithPin('000000')).toBe(false);
    expect(restored.account.vault.store.getState()).toEqual({ hasPin: true, session: null });
  });

  test('the PIN opens the restored notes', async () => {
    await saveNote(alice);
    const { vault } = (await moveToNewPhone(alice)).account;
    await vault.unlockWithPin(PIN);
    expect(vault.store.getState().session.store.getState().notes).toMatchObject([NOTE]);
  });
});

describe('work that was unfinished at the backup', () => {
  test('an unsent text is delivered', async () => {
    alice.client.failCalls('sendEnvelope', 'server_unreachable');
    await alice.sendText(bob, 'Unsent');
    const restored = await moveToNewPhone(alice);
    expect(await bob.readTexts(alice)).toEqual(['Unsent']);
    expect(await restored.readOutgoingStates(bob)).toEqual(['delivered']);
  });

  test('a text whose receipt reached only the old phone becomes delivered, and is shown once', async () => {
    bob.setOffline(true);
    await alice.sendText(bob, 'Once');
    const code = await createBackup(alice);
    bob.setOffline(false);
    await network.flushTasks();
    const restored = await restorePhone(network, code);
    expect(await restored.readOutgoingStates(bob)).toEqual(['delivered']);
    expect(await bob.readTexts(alice)).toEqual(['Once']);
  });

  test('an upload is completed', async () => {
    alice.client.failCalls('putBlob', 'server_unreachable', 1);
    await sendAttachment(alice, bob, 'contents');
    await moveToNewPhone(alice);
    const [message] = await bob.readMessages(alice);
    expect(String(await readAttachment(bob, message))).toBe('contents');
  });

  test('a download is completed', async () => {
    alice.client.failCalls('getBlob', 'server_unreachable');
    await sendAttachment(bob, alice, 'contents');
    const restored = await moveToNewPhone(alice);
    const [message] = await restored.readMessages(bob);
    expect(String(await readAttachment(restored, message))).toBe('contents');
  });

  test('a download that only the old phone completed is expired', async () => {
    alice.client.failCalls('getBlob', 'server_unreachable', 1);
    await sendAttachment(bob, alice, 'contents');
    await network.flushTasks();
    const code = await createBackup(alice);
    await network.clock.advanceTime(10_000);
    const restored = await restorePhone(network, code);
    const [message] = await restored.readMessages(bob);
    expect(getAttachmentState(restored, message).status).toBe('expired');
  });

  test('an unsent control payload is delivered', async () => {
    alice.client.failCalls('sendEnvelope', 'server_unreachable');
    await sendAttachment(bob, alice, 'contents');
    await moveToNewPhone(alice);
    expect(bob.client.getCallCount('deleteBlob')).toBe(1);
  });
});

describe('the next backup of a restored phone', () => {
  test('is incremental, and restores with the same code and passphrase', async () => {
    const message = await sendAttachment(alice, bob, randomBytes(MEGABYTE));
    await network.flushTasks();
    const code = await createBackup(alice);
    const secondPhone = await restorePhone(network, code);
    await secondPhone.sendText(bob, 'From the second phone');
    secondPhone.client.blobLink.transferredByteCount = 0;
    await runBackup(secondPhone);
    const thirdPhone = await restorePhone(network, code);
    expect(secondPhone.client.blobLink.transferredByteCount).toBeLessThan(10_000);
    expect(await thirdPhone.readTexts(bob)).toContain('From the second phone');
    expect(await readAttachment(thirdPhone, message)).toHaveLength(MEGABYTE);
  });

  test('uses a data key that the old phone does not have', async () => {
    const restored = await restorePhone(network, await createBackup(alice));
    const [oldKeys, newKeys] = await Promise.all(
      [alice, restored].map(({ account }) => account.database.get(backupKeysRecord)),
    );
    expect(newKeys.dataKey).not.toBe(oldKeys.dataKey);
  });
});
