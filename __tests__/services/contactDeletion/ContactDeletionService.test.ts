import { purgeJobsRecord } from '@/services/contactDeletion/records';
import { readPeerDevices } from '@/services/transport/records';

import { getBlobsPath } from '../../../dev/fakes/server/FakeBlobStore';
import {
  CLIP_FIELDS,
  listStoredFiles,
  sendAttachment,
  writeTemporaryFile,
} from '../../support/attachments';
import { seedMessages } from '../../support/backups';
import { createCallPair } from '../../support/calls';
import { deleteContact, hasServerLink, setOwnPhoto } from '../../support/contacts';
import { expectWorkingSession, listContacts } from '../../support/invites';
import { addRecording } from '../../support/recordingServices';
import { HOUR_MS } from '../../support/TestNetwork';

let network, alice, bob;
beforeEach(async () => {
  ({ network, alice, bob } = await createCallPair());
});

async function seedConversation(contact = bob) {
  const { drafts, recordings, voiceDrafts } = alice.account;
  await seedMessages(alice, contact, 120);
  await sendAttachment(contact, alice, 'received');
  await sendAttachment(alice, contact, 'sent');
  await addRecording(recordings, { contactId: contact.id });
  const path = await writeTemporaryFile(alice, 'audio');
  await voiceDrafts.saveDraft(contact.id, { ...CLIP_FIELDS, path });
  drafts.setText(contact.id, 'Unsent');
  await setOwnPhoto(network, contact);
  await alice.restartApp();
  await network.flushTasks();
}

/** Segment revisions are counters that a deletion keeps on purpose. */
async function listRecordNames(contact) {
  const names = (await alice.adapters.keyValueStore.getAllKeys()).filter(
    (name) => name.includes(contact.id) && !name.startsWith('segmentRevision/'),
  );
  const { entries } = await alice.account.database.readRecords(names.map((name) => ({ name })));
  return entries.map(([name]) => name);
}

function failNextWrite(recordKey) {
  const { keyValueStore } = alice.adapters;
  const setMany = keyValueStore.setMany.bind(keyValueStore);
  const spy = jest.spyOn(keyValueStore, 'setMany').mockImplementation((entries) => {
    if (!(recordKey.name in entries)) return setMany(entries);
    spy.mockRestore();
    return Promise.reject(new Error('write failed'));
  });
}

describe('on this phone', () => {
  test('an acknowledgement that is queued behind the deletion writes no message', async () => {
    const { contactDeletion, database, messages } = alice.account;
    const replaceMessage = jest.spyOn(messages.repository, 'replaceMessage');

    await Promise.all([
      messages.sendText(bob.id, 'Deleted'),
      database.runTransaction(() => network.flushTasks()),
      contactDeletion.deleteContact(bob.id),
    ]);
    await network.flushTasks();

    expect(replaceMessage.mock.calls.map(([, { state }]) => state)).toEqual(['sending']);
  });

  test('a refusal that is queued behind the deletion is not stored', async () => {
    const { contactDeletion, database, messages, transport } = alice.account;
    alice.client.failCalls('sendEnvelope', 'server_refused', 1);

    await Promise.all([
      messages.sendText(bob.id, 'Deleted'),
      database.runTransaction(() => network.flushTasks()),
      contactDeletion.deleteContact(bob.id),
    ]);
    await network.flushTasks();

    expect(transport.store.getState().refusedDeviceIds).toEqual([]);
  });

  test('an upload that completes before the purge sends no message', async () => {
    const { contactDeletion, messages, recordings } = alice.account;
    const transmitMessage = jest.spyOn(messages, 'transmitMessage');
    jest.spyOn(recordings, 'listRecordings').mockRejectedValue(new Error('the purge is delayed'));
    alice.client.failCalls('putBlob', 'server_unreachable', 1);
    await sendAttachment(alice, bob, 'contents');

    await contactDeletion.deleteContact(bob.id);
    await network.clock.advanceTime(HOUR_MS);

    expect(transmitMessage).not.toHaveBeenCalled();
  });

  test('the contact and its devices are removed', async () => {
    await deleteContact(network, alice, bob);
    expect(listContacts(alice)).toEqual([]);
    expect(await readPeerDevices(alice.account.database)).toEqual([]);
  });

  test('every record of the contact is removed, also offline', async () => {
    await seedConversation();
    alice.setOffline(true);
    await alice.sendText(bob, 'Queued');
    await deleteContact(network, alice, bob);
    await alice.restartApp();
    expect(await listRecordNames(bob)).toEqual([]);
  });

  test('attachments, recordings and voice drafts leave no file', async () => {
    await seedConversation();
    await deleteContact(network, alice, bob);
    expect(await listStoredFiles(alice)).toEqual([]);
  });

  test("another contact's records and files are kept", async () => {
    const carol = await network.createPhone('Carol');
    await network.connectPhones(alice, carol);
    await seedConversation(carol);
    const expectedNames = await listRecordNames(carol);
    await deleteContact(network, alice, bob);
    expect(await listRecordNames(carol)).toEqual(expectedNames);
    expect(await listStoredFiles(alice)).toHaveLength(4);
  });

  test.each([1, 4, 8, 12])(
    'a restart completes it after a crash at write %i',
    async (writeCount) => {
      await seedConversation();
      const { keyValueStore } = alice.adapters;
      keyValueStore.remainingWriteCount = writeCount;
      await deleteContact(network, alice, bob);
      await alice.stopApp();

      keyValueStore.remainingWriteCount = Infinity;
      await alice.launchApp();
      await network.flushTasks();

      expect(await listRecordNames(bob)).toEqual([]);
      expect(await listStoredFiles(alice)).toEqual([]);
    },
  );

  test('a failed first commit keeps the contact and the link', async () => {
    alice.adapters.keyValueStore.remainingWriteCount = 0;
    await expect(deleteContact(network, alice, bob)).rejects.toMatchObject({
      code: 'storage_write_failed',
    });
    expect(listContacts(alice)).toHaveLength(1);
    expect(hasServerLink(network, alice, bob)).toBe(true);
  });

  test('it is refused during a call with the contact', async () => {
    await network.connectCall(alice, bob);
    await expect(deleteContact(network, alice, bob)).rejects.toMatchObject({
      code: 'contact_in_call',
    });
  });
});

describe('on the server', () => {
  test("the contact's next message fails", async () => {
    await deleteContact(network, alice, bob);
    await bob.sendText(alice, 'Hello?');
    await network.flushTasks();
    expect(await bob.readOutgoingStates(alice)).toEqual(['failed']);
  });

  test('an offline deletion unlinks after a restart and a reconnection', async () => {
    alice.setOffline(true);
    await deleteContact(network, alice, bob);
    await alice.restartApp();
    expect(hasServerLink(network, alice, bob)).toBe(true);

    alice.setOffline(false);
    await network.flushTasks();

    expect(hasServerLink(network, alice, bob)).toBe(false);
  });

  test('a failing request is retried until it succeeds', async () => {
    alice.client.failCalls('unlinkContact', 'server_unreachable', 8);
    await deleteContact(network, alice, bob);
    await network.clock.advanceTime(HOUR_MS);
    expect(hasServerLink(network, alice, bob)).toBe(false);
    expect(alice.client.getCallCount('unlinkContact')).toBe(9);
  });

  test('the invitee can unlink after a second invite', async () => {
    await network.connectPhones(alice, bob);
    await deleteContact(network, bob, alice);
    expect(hasServerLink(network, alice, bob)).toBe(false);
  });

  test('the blobs that the contact had not downloaded are deleted', async () => {
    bob.setOffline(true);
    await sendAttachment(alice, bob, 'sent');
    await deleteContact(network, alice, bob);
    expect(network.server.documents.query(getBlobsPath(alice.id, 'attachments'))).toEqual([]);
  });

  test('the blobs of a message that was deleted earlier are deleted', async () => {
    bob.setOffline(true);
    const message = await sendAttachment(alice, bob, 'sent');
    await network.flushTasks();
    await alice.account.messages.deleteMessage(message);
    await deleteContact(network, alice, bob);
    expect(network.server.documents.query(getBlobsPath(alice.id, 'attachments'))).toEqual([]);
  });
});

describe.each([
  ['the deleter', () => network.connectPhones(alice, bob)],
  ['the deleted contact', () => network.connectPhones(bob, alice)],
])('a new invite from %s', (_inviter, reconnectPhones) => {
  async function readNewConversation() {
    await reconnectPhones();
    await network.waitUntil(() => !bob.account.invites.store.getState().invites[0]?.link);
    await bob.sendText(alice, 'New');
    await network.waitUntil(async () => (await alice.readTexts(bob)).includes('New'));
    return alice.readTexts(bob);
  }

  test('gives a working session', async () => {
    await deleteContact(network, alice, bob);
    await reconnectPhones();
    await expectWorkingSession(network, alice, bob);
  });

  test('is not undone by the retry of an earlier deletion', async () => {
    alice.client.failCalls('unlinkContact', 'server_unreachable', 1);
    await deleteContact(network, alice, bob);
    await reconnectPhones();
    await network.clock.advanceTime(HOUR_MS);
    expect(alice.client.getCallCount('unlinkContact')).toBe(2);
    expect(hasServerLink(network, alice, bob)).toBe(true);
  });

  test('does not return a message whose receipt was never sent', async () => {
    alice.client.failCalls('sendEnvelope', 'server_unreachable', 1);
    await bob.sendText(alice, 'Old');
    await deleteContact(network, alice, bob);
    expect(await readNewConversation()).toEqual(['New']);
  });

  test('does not return a message that was dropped by a block', async () => {
    await alice.account.contacts.blockContact(bob.id);
    await bob.sendText(alice, 'Dropped');
    await deleteContact(network, alice, bob);
    expect(await readNewConversation()).toEqual(['New']);
  });

  test('keeps its messages when the purge finishes afterwards', async () => {
    await seedMessages(alice, bob, 60);
    jest
      .spyOn(alice.account.recordings, 'listRecordings')
      .mockRejectedValueOnce(new Error('read failed'));
    await deleteContact(network, alice, bob);
    await readNewConversation();
    await network.clock.advanceTime(HOUR_MS);
    expect(await alice.readTexts(bob)).toEqual(['New']);
  });

  test('keeps its messages when a finished purge is repeated', async () => {
    await seedMessages(alice, bob, 60);
    await alice.account.contactDeletion.deleteContact(bob.id);
    failNextWrite(purgeJobsRecord);
    await network.flushTasks();
    await readNewConversation();
    await network.clock.advanceTime(HOUR_MS);
    expect(await alice.readTexts(bob)).toEqual(['New']);
  });
});
