import { randomBytes } from 'node:crypto';

import { readAttachment, sendAttachment } from '../../support/attachments';
import { createBackup, PASSPHRASE } from '../../support/backups';
import { EmulatorNetwork } from '../../support/EmulatorNetwork';
import { adminFirestore } from '../../support/emulators';
import { waitUntil } from '../../support/waitUntil';

// A restore between contacts calls eight functions, and each can have a cold start.
jest.setTimeout(300_000);

const network = new EmulatorNetwork();
afterEach(() => network.stopPhones());

test('a restore moves the account, and removes a contact that the backup lacks', async () => {
  const { alice, bob } = await network.createContactPair();
  const contents = randomBytes(100_000);
  const message = await sendAttachment(alice, bob, contents);
  const code = await createBackup(alice);
  const carol = await network.createPhone('Carol');
  await network.connectPhones(alice, carol);

  const newPhone = await network.installPhone();
  await newPhone.services.restore.restoreBackup(code, PASSPHRASE);

  await waitUntil(() => alice.account.auth.store.getState().status === 'replaced');
  await waitUntil(() => carol.account.auth.store.getState().account.lostContactIds);
  const contacts = await adminFirestore.collection(`accounts/${alice.id}/contacts`).get();
  expect(contacts.docs.map(({ id }) => id)).toEqual([bob.id]);
  expect((await readAttachment(newPhone, message)).equals(contents)).toBe(true);
});

test('turning backup off leaves no document and no blob', async () => {
  const phone = await network.createPhone();
  await createBackup(phone);
  await phone.account.backup.disableBackup();
  const snapshots = await Promise.all([
    adminFirestore.collection('backups').where('ownerId', '==', phone.id).get(),
    adminFirestore.collection(`blobs/${phone.id}/backup`).get(),
  ]);
  expect(snapshots.map(({ size }) => size)).toEqual([0, 0]);
});
