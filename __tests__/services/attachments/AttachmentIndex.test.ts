import { INDEX_PAGE_LENGTH, indexPages } from '@/services/attachments/AttachmentIndex';

import { sendAttachment } from '../../support/attachments';
import { createBackup, createFamily, restorePhone, seedMessages } from '../../support/backups';
import { deleteContact } from '../../support/contacts';

let network, alice, bob, firstId;

async function receiveFile() {
  const { id } = await sendAttachment(bob, alice, 'Apple pie recipe');
  await network.flushTasks();
  return id;
}

/** Waits for the build that the listing can start. */
async function listIds(phone = alice, contactId = bob.id) {
  const entries = await phone.account.attachments.repository.index.listEntries(contactId);
  await network.flushTasks();
  return entries.map(({ id }) => id);
}

function listPageNames() {
  const names = [...alice.adapters.keyValueStore.values.keys()];
  return names.filter((name) => name.startsWith(indexPages.getKey().name));
}

/** Leaves the storage as version 0.1.0 wrote it. */
function deletePages() {
  return alice.adapters.keyValueStore.removeMany(listPageNames());
}

beforeEach(async () => {
  ({ network, alice, bob } = await createFamily());
  firstId = await receiveFile();
});

describe('before the index is built', () => {
  beforeEach(deletePages);

  test('the stored attachments are listed', async () => {
    expect(await listIds()).toEqual([firstId]);
  });

  test('only the first listing scans the keys', async () => {
    await listIds();
    await alice.restartApp();
    const getAllKeys = jest.spyOn(alice.adapters.keyValueStore, 'getAllKeys');

    expect(await listIds()).toEqual([firstId]);
    expect(getAllKeys).not.toHaveBeenCalled();
  });

  test('a build that fails on a full disk hides nothing', async () => {
    alice.adapters.keyValueStore.remainingWriteCount = 0;
    await listIds();

    expect(await listIds()).toEqual([firstId]);
  });

  test('an attachment that is deleted between the scan and the build stays unlisted', async () => {
    const { database, messages } = alice.account;
    let releaseQueue;
    void database.runTransaction(() => new Promise((resolve) => (releaseQueue = resolve)));
    const deletion = messages.deleteMessage({ contactId: bob.id, id: firstId });
    await listIds();
    releaseQueue();
    await deletion;
    await network.flushTasks();

    expect(await listIds()).toEqual([]);
  });
});

describe('after the index is built', () => {
  beforeEach(() => listIds());

  test('an attachment on a later page is listed', async () => {
    await seedMessages(alice, bob, INDEX_PAGE_LENGTH - 1);
    const secondId = await receiveFile();

    expect(await listIds()).toEqual([firstId, secondId]);
  });

  test("another contact's attachments are not listed", async () => {
    const carol = await network.createPhone('Carol');
    await network.connectPhones(alice, carol);

    expect(await listIds(alice, carol.id)).toEqual([]);
  });

  test('a deleted attachment is not listed', async () => {
    const secondId = await receiveFile();
    await alice.account.messages.deleteMessage({ contactId: bob.id, id: firstId });

    expect(await listIds()).toEqual([secondId]);
  });

  test('a deleted contact leaves no page', async () => {
    await deleteContact(network, alice, bob);

    expect(listPageNames()).toEqual([]);
  });

  test('a corrupt page loses no entry when the next attachment arrives', async () => {
    alice.adapters.keyValueStore.values.set(indexPages.getKey(bob.id, 0).name, 'corrupt');
    const secondId = await receiveFile();

    expect(await listIds()).toEqual([firstId, secondId]);
  });

  test('a restored phone builds it again', async () => {
    const phone = await restorePhone(network, await createBackup(alice));
    await listIds(phone);

    expect(await listIds(phone)).toEqual([firstId]);
  });
});
