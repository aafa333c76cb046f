/** Data that a released version wrote must always open. Add a migration; never edit a fixture. */
import { readdirSync, readFileSync } from 'node:fs';

import { decodeBase64 } from '@/models/encoding';

import { getBlobsPath } from '../dev/fakes/server/FakeBlobStore';
import { createCachedPasswordHasher } from './fixtures/formats/createCachedPasswordHasher';
import { readAttachment } from './support/attachments';
import { readRecordedTexts } from './support/recordingServices';
import { TestNetwork } from './support/TestNetwork';

const FIXTURE_DIRECTORY = '__tests__/fixtures/formats';
const VERSIONS = readdirSync(FIXTURE_DIRECTORY).filter((name) => /^v\d+$/.test(name));

describe.each(VERSIONS)('%s', (version) => {
  const [credentials, storedPhone, storedServer] = ['credentials', 'phone', 'server'].map((name) =>
    JSON.parse(readFileSync(`${FIXTURE_DIRECTORY}/${version}/${name}.json`, 'utf8')),
  );

  function loadServer({ documents }) {
    for (const [path, storedDocuments] of Object.entries(storedServer.collections)) {
      for (const { id, data } of storedDocuments) documents.set(path, id, data);
    }
    for (const [blobKey, base64] of Object.entries(storedServer.backupBlobs)) {
      documents.set(getBlobsPath(storedServer.ownerId, 'backup'), blobKey, decodeBase64(base64));
    }
  }

  async function loadStoredPhone(phone) {
    const { fileSystem, keyValueStore, secretStore } = phone.adapters;
    await secretStore.writeSecret(storedPhone.keychainEntry);
    await keyValueStore.setMany(storedPhone.records);
    for (const [path, base64] of Object.entries(storedPhone.files)) {
      await fileSystem.appendBytes(path, decodeBase64(base64));
    }
    await phone.restartApp();
  }

  function restoreStoredBackup({ services }) {
    return services.restore.restoreBackup(credentials.code, credentials.passphrase);
  }

  async function openFixture(loadData) {
    const network = new TestNetwork();
    loadServer(network.server);
    const phone = await network.installPhone({
      passwordHasher: createCachedPasswordHasher(credentials.argon2Hashes),
    });
    await loadData(phone);
    await network.flushTasks();
    return { network, phone, contact: phone.account.contacts.store.getState().contacts[0] };
  }

  test('the stored session decrypts the stored envelope', async () => {
    const { phone, contact } = await openFixture(loadStoredPhone);
    expect(await phone.readTexts(contact)).toContain('Waiting in the inbox');
  });

  describe.each([
    ['stored phone', loadStoredPhone],
    ['backup', restoreStoredBackup],
  ])('the %s', (_name, loadData) => {
    let network, phone, contact;
    beforeAll(async () => {
      ({ network, phone, contact } = await openFixture(loadData));
    });

    test('signs in with its identity', () => {
      expect(phone.id).toBe(storedServer.ownerId);
      expect(phone.account.auth.store.getState().status).toBe('signed_in');
    });

    test('has its conversation and file', async () => {
      const [textMessage, fileMessage] = await phone.readMessages(contact);
      expect(textMessage.content.text).toBe('Lunch on Sunday?');
      expect(String(await readAttachment(phone, fileMessage))).toBe('Apple pie recipe');
    });

    test('lists its file before and after the attachment index is built', async () => {
      const { index } = phone.account.attachments.repository;
      const scannedEntries = await index.listEntries();
      await network.flushTasks();

      expect(scannedEntries).toMatchObject([{ kind: 'file', isComplete: true }]);
      expect(await index.listEntries()).toEqual(scannedEntries);
    });

    test('has its recording', async () => {
      expect(await readRecordedTexts({ ...phone.adapters, ...phone.account })).toEqual(['audio']);
    });

    test('has its Vault note', async () => {
      const { vault } = phone.account;
      await vault.unlockWithPin(credentials.pin);
      const { notes } = vault.store.getState().session.store.getState();
      expect(notes).toMatchObject([{ title: 'Spare key', body: 'Under the blue pot' }]);
    });
  });
});
