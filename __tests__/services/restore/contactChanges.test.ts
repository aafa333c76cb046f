import { ACCOUNTS } from '../../../functions/src/collections';
import { listStoredFiles, sendAttachment } from '../../support/attachments';
import {
  createBackup,
  createFamily,
  listBackupBlobs,
  PASSPHRASE,
  restorePhone,
  runBackup,
} from '../../support/backups';
import {
  deleteContact,
  getPhotoUri,
  hasServerLink,
  PROFILE_PHOTO_URI,
  setOwnPhoto,
} from '../../support/contacts';
import { listContacts } from '../../support/invites';
import { MINUTE_MS } from '../../support/TestNetwork';

let network, alice, bob, code, fileId;
beforeEach(async () => {
  ({ network, alice, bob } = await createFamily());
  const message = await sendAttachment(alice, bob, 'ticket', { caption: 'Coach C' });
  fileId = message.content.attachment.blobKey;
  await network.flushTasks();
  code = await createBackup(alice);
});

async function restoreLastBackup() {
  await alice.stopApp();
  return restorePhone(network, code);
}

async function restoreNewBackup() {
  await runBackup(alice);
  return restoreLastBackup();
}

const isFileInBackup = () =>
  listBackupBlobs(network, alice).some(({ id }) => id.startsWith(fileId));

describe('a deleted contact', () => {
  test.each([
    ['after', restoreNewBackup],
    ['before', restoreLastBackup],
  ])('stays deleted if the backup was made %s the deletion', async (_order, restoreBackup) => {
    await deleteContact(network, alice, bob);
    const restored = await restoreBackup();
    expect(listContacts(restored)).toEqual([]);
    expect(await restored.readMessages(bob)).toEqual([]);
    expect(await listStoredFiles(restored)).toEqual([]);
  });

  test('is deleted again once the disk of the restored phone is no longer full', async () => {
    await deleteContact(network, alice, bob);
    const restored = await network.installPhone();
    const { keyValueStore } = restored.adapters;
    await restored.services.restore.restoreBackup(code, PASSPHRASE);
    keyValueStore.remainingWriteCount = 0;
    await network.flushTasks();
    expect(listContacts(restored)).toHaveLength(1);

    keyValueStore.remainingWriteCount = Infinity;
    await network.clock.advanceTime(MINUTE_MS);

    expect(listContacts(restored)).toEqual([]);
  });

  test("has its files removed from the server's copy by the next backup", async () => {
    expect(isFileInBackup()).toBe(true);
    await deleteContact(network, alice, bob);
    await runBackup(alice);
    expect(isFileInBackup()).toBe(false);
  });

  test('is unlinked by the restore if the old phone never reached the server', async () => {
    alice.client.failCalls('unlinkContact', 'server_unreachable');
    await deleteContact(network, alice, bob);
    await restoreNewBackup();
    expect(hasServerLink(network, alice, bob)).toBe(false);
  });

  test('who was invited again returns with only the new messages', async () => {
    await deleteContact(network, alice, bob);
    await network.connectPhones(alice, bob);
    await bob.sendText(alice, 'New');
    await network.flushTasks();
    expect(await (await restoreNewBackup()).readTexts(bob)).toEqual(['New']);
  });
});

describe('a restored phone', () => {
  test('can unlink a contact from its backup', async () => {
    await deleteContact(network, await restoreLastBackup(), bob);
    expect(hasServerLink(network, alice, bob)).toBe(false);
  });

  test('keeps the chat of a contact who deleted it', async () => {
    await deleteContact(network, bob, alice);
    expect(await (await restoreLastBackup()).readMessages(bob)).toHaveLength(1);
  });

  test("ignores the server's deletedContactIds at a later launch", async () => {
    const restored = await restoreLastBackup();
    const { documents } = network.server;
    const account = documents.get(ACCOUNTS, alice.id);
    documents.set(ACCOUNTS, alice.id, { ...account, deletedContactIds: [bob.id] });
    await restored.restartApp();
    await network.flushTasks();
    expect(listContacts(restored)).toHaveLength(1);
  });
});

describe('profile photos', () => {
  test('return from the backup while the contact is offline', async () => {
    await setOwnPhoto(network, alice);
    await setOwnPhoto(network, bob);
    bob.setOffline(true);
    const restored = await restoreNewBackup();
    expect(getPhotoUri(restored, alice)).toBe(PROFILE_PHOTO_URI);
    expect(getPhotoUri(restored, bob)).toBe(PROFILE_PHOTO_URI);
  });

  test("a contact's photo from after the backup is sent again", async () => {
    await setOwnPhoto(network, bob);
    expect(getPhotoUri(await restoreLastBackup(), bob)).toBe(PROFILE_PHOTO_URI);
  });

  test('a photo that the contact removed after the backup does not stay', async () => {
    await setOwnPhoto(network, bob);
    await runBackup(alice);
    await setOwnPhoto(network, bob, null);
    expect(getPhotoUri(await restoreLastBackup(), bob)).toBeUndefined();
  });
});

describe('removed media', () => {
  beforeEach(async () => {
    const { storageUsage } = alice.account;
    await storageUsage.removeItems((await storageUsage.measureUsage()).items);
  });

  test('stays removed, with its caption', async () => {
    expect(await (await restoreNewBackup()).readMessages(bob)).toMatchObject([
      { content: { kind: 'removed', caption: 'Coach C' } },
    ]);
  });

  test("is removed from the server's copy by the next backup", async () => {
    await runBackup(alice);
    expect(isFileInBackup()).toBe(false);
  });
});

test('an upload that a restore repeats does not return to a contact who deleted it', async () => {
  alice.client.failCalls('putBlob', 'server_unreachable', 1);
  await sendAttachment(alice, bob, 'map');
  await runBackup(alice);
  await network.clock.advanceTime(10_000);
  expect(await bob.readMessages(alice)).toHaveLength(2);
  await deleteContact(network, bob, alice);

  const restored = await restoreLastBackup();
  await network.connectPhones(restored, bob);
  await restored.sendText(bob, 'Hello again');
  await network.waitUntil(async () => (await bob.readTexts(restored)).includes('Hello again'));

  expect(await bob.readMessages(restored)).toHaveLength(1);
});
