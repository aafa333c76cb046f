import { randomBytes } from 'node:crypto';

import { ATTACHMENT_RELEASE_PAYLOAD } from '@/models/attachment';

import { getBlobsPath } from '../../../dev/fakes/server/FakeBlobStore';
import {
  listStoredFiles,
  listTemporaryFiles,
  readAttachment,
  sendAttachment,
} from '../../support/attachments';
import { MINUTE_MS, TestNetwork } from '../../support/TestNetwork';

const contents = randomBytes(200_000);

let network, alice, bob;

beforeEach(async () => {
  network = new TestNetwork();
  ({ alice, bob } = await network.createContactPair());
});

const countBlobs = () =>
  network.server.documents.query(getBlobsPath(alice.id, 'attachments')).length;
const createPendingPromise = () => new Promise(() => {});

async function sendFile() {
  const message = await sendAttachment(alice, bob, contents);
  await network.flushTasks();
  return message;
}

async function deleteMessage(phone, message) {
  await phone.account.messages.deleteMessage(message);
  await network.flushTasks();
}

describe('the blobs', () => {
  test('are deleted when the recipient has the file', async () => {
    bob.setOffline(true);
    await sendFile();
    expect(countBlobs()).toBe(4);
    bob.setOffline(false);
    await network.flushTasks();
    expect(countBlobs()).toBe(0);
  });

  test('are deleted after a restart that interrupted their deletion', async () => {
    alice.client.failCalls('deleteBlob', 'server_unreachable');
    await sendFile();
    alice.client.clearFaults();
    await alice.restartApp();
    await network.flushTasks();
    expect(countBlobs()).toBe(0);
  });

  test('are deleted when the recipient deletes the message without downloading', async () => {
    bob.adapters.fileSystem.freeSpaceBytes = 0;
    await sendFile();
    await deleteMessage(bob, bob.getSummary(alice).lastMessage);
    expect(countBlobs()).toBe(0);
  });

  test('cannot be released by another contact', async () => {
    const carol = await network.createPhone('Carol');
    await network.connectPhones(alice, carol);
    bob.setOffline(true);
    const { blobKey } = (await sendFile()).content.attachment;
    const payload = { deviceId: alice.id, type: ATTACHMENT_RELEASE_PAYLOAD, body: { blobKey } };
    await carol.account.database.runTransaction((transaction) =>
      carol.account.transport.sender.sendPayload(transaction, payload),
    );
    await network.flushTasks();
    expect(countBlobs()).toBe(4);
  });
});

describe('delete for me', () => {
  test('removes the record, the file and an open decrypted copy', async () => {
    await sendFile();
    const message = bob.getSummary(alice).lastMessage;
    await bob.account.attachments.openAttachment(message);
    expect(await bob.account.attachments.repository.index.listEntries()).toMatchObject([
      { id: message.id, contactId: alice.id },
    ]);
    await deleteMessage(bob, message);
    expect(await bob.account.attachments.repository.index.listEntries()).toEqual([]);
    expect(await listStoredFiles(bob)).toEqual([]);
    expect(await listTemporaryFiles(bob)).toEqual([]);
  });

  test('by the sender leaves a sent file available to the recipient', async () => {
    bob.setOffline(true);
    await deleteMessage(alice, await sendFile());
    bob.setOffline(false);
    await network.flushTasks();
    expect(contents.equals(await readAttachment(bob, bob.getSummary(alice).lastMessage))).toBe(
      true,
    );
  });

  test('of an unfinished upload sends nothing and removes its file and blobs', async () => {
    alice.client.blobLink.resetIntervalBytes = 100_000;
    await deleteMessage(alice, await sendFile());
    await network.clock.advanceTime(10 * MINUTE_MS);
    expect(await bob.readMessages(alice)).toEqual([]);
    expect(await listStoredFiles(alice)).toEqual([]);
    expect(countBlobs()).toBe(0);
  });

  test('during a download leaves no partial file', async () => {
    bob.client.blobLink.limitBandwidth(network.clock, 20_000);
    await sendFile();
    await network.clock.advanceTime(MINUTE_MS);
    await deleteMessage(bob, bob.getSummary(alice).lastMessage);
    await network.clock.advanceTime(10 * MINUTE_MS);
    expect(await listStoredFiles(bob)).toEqual([]);
  });
});

describe('the launch after a crash', () => {
  test('deletes a partly encrypted file and its picked copy', async () => {
    const { fileSystem } = alice.adapters;
    const writeBytes = fileSystem.writeBytes.bind(fileSystem);
    fileSystem.writeBytes = (path, position, bytes) =>
      position === 0 ? writeBytes(path, position, bytes) : createPendingPromise();
    void sendFile();
    await network.waitUntil(async () => (await listStoredFiles(alice)).length === 1);
    await alice.restartApp();
    await network.flushTasks();
    expect(await listStoredFiles(alice)).toEqual([]);
    expect(await listTemporaryFiles(alice)).toEqual([]);
  });

  test('deletes the file of a deleted message', async () => {
    const message = await sendFile();
    jest.spyOn(alice.adapters.fileSystem, 'deleteFile').mockRejectedValueOnce(new Error('killed'));
    await deleteMessage(alice, message);
    await alice.restartApp();
    await network.flushTasks();
    expect(await listStoredFiles(alice)).toEqual([]);
  });

  test('keeps the file of a sent message', async () => {
    const message = await sendFile();
    await alice.restartApp();
    await network.flushTasks();
    expect(contents.equals(await readAttachment(alice, message))).toBe(true);
  });
});
