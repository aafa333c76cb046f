import { randomBytes } from 'node:crypto';

import { getBlobsPath } from '../../../dev/fakes/server/FakeBlobStore';
import {
  CLIP_FIELDS,
  deleteAllBlobs,
  getAttachmentState,
  listStoredFiles,
  listTemporaryFiles,
  MEGABYTE,
  readAttachment,
  sendAttachment,
} from '../../support/attachments';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, TestNetwork } from '../../support/TestNetwork';

const smallFile = randomBytes(200_000);
const largeFile = randomBytes(3 * MEGABYTE);

let network, alice, bob;

beforeEach(async () => {
  network = new TestNetwork();
  ({ alice, bob } = await network.createContactPair());
});

const getReceivedMessage = () => bob.getSummary(alice).lastMessage;
const getDownloadState = () => getAttachmentState(bob, getReceivedMessage());
const limitBandwidth = (phone, bitsPerSecond) =>
  phone.client.blobLink.limitBandwidth(network.clock, bitsPerSecond);

async function sendFile(contents, elapsedMs = 0) {
  const message = await sendAttachment(alice, bob, contents);
  await network.clock.advanceTime(elapsedMs);
  return message;
}

async function expectDownload(contents) {
  await network.flushTasks();
  expect(contents.equals(await readAttachment(bob, getReceivedMessage()))).toBe(true);
}

describe('on a poor link', () => {
  test.each(['upload', 'download'])(
    'a 2 MB %s that is reset every 200 kB resumes, also after a restart',
    async (direction) => {
      const phone = direction === 'upload' ? alice : bob;
      const contents = randomBytes(2 * MEGABYTE);
      limitBandwidth(phone, 200_000);
      phone.client.blobLink.resetIntervalBytes = 200_000;
      await sendFile(contents, 150 * SECOND_MS);
      const byteCountAtRestart = phone.client.blobLink.transferredByteCount;
      await phone.restartApp();
      await network.clock.advanceTime(5 * MINUTE_MS);
      await expectDownload(contents);
      const resumedByteCount = phone.client.blobLink.transferredByteCount - byteCountAtRestart;
      expect(resumedByteCount).toBeGreaterThan(0);
      expect(resumedByteCount).toBeLessThan(1.5 * MEGABYTE);
    },
  );

  test('20 kbps causes no timeout, so each part is sent once', async () => {
    limitBandwidth(alice, 20_000);
    await sendFile(smallFile, 2 * MINUTE_MS);
    await expectDownload(smallFile);
    expect(alice.client.getCallCount('putBlob')).toBe(4);
  });

  test('a text and a clip arrive before a large upload that started earlier', async () => {
    limitBandwidth(alice, 20_000);
    await sendFile(largeFile, MINUTE_MS);
    await sendAttachment(alice, bob, randomBytes(8000), CLIP_FIELDS);
    await alice.sendText(bob, 'Landed');
    await network.clock.advanceTime(20 * SECOND_MS);
    expect((await bob.readMessages(alice)).map(({ content }) => content.kind)).toEqual([
      'text',
      'ptt',
    ]);
  });

  test('a short clip does not overtake a long one', async () => {
    limitBandwidth(alice, 200_000);
    const first = await sendAttachment(alice, bob, smallFile, CLIP_FIELDS);
    const second = await sendAttachment(alice, bob, 'short', CLIP_FIELDS);
    await network.clock.advanceTime(MINUTE_MS);
    expect((await bob.readMessages(alice)).map(({ id }) => id)).toEqual([first.id, second.id]);
  });
});

describe('an upload', () => {
  test('reports its progress', async () => {
    limitBandwidth(alice, 20_000);
    const message = await sendFile(smallFile, 75 * SECOND_MS);
    expect(getAttachmentState(alice, message)).toEqual({
      status: 'uploading',
      isAvailable: true,
      progress: 0.5,
    });
  });

  test('survives six hours offline and a restart with no tap', async () => {
    alice.setOffline(true);
    await sendFile(smallFile, 6 * HOUR_MS);
    await alice.restartApp();
    alice.setOffline(false);
    await expectDownload(smallFile);
  });

  test('succeeds after a lost reply', async () => {
    alice.client.loseReplies('putBlob');
    await sendFile(smallFile, MINUTE_MS);
    await expectDownload(smallFile);
  });

  test.each([
    ['server_unreachable', 6],
    ['server_refused', 2],
  ])('fails with %s after %i attempts', async (errorCode, attemptCount) => {
    alice.client.failCalls('putBlob', errorCode);
    const message = await sendFile(smallFile, HOUR_MS);
    expect(alice.client.getCallCount('putBlob')).toBe(attemptCount);
    expect(getAttachmentState(alice, message)).toMatchObject({ status: 'failed', errorCode });
    expect(await alice.readOutgoingStates(bob)).toEqual(['failed']);
  });

  test('that failed is sent when its message is retried', async () => {
    alice.client.failCalls('putBlob', 'server_refused', 2);
    await alice.account.messages.retryMessage(await sendFile(smallFile));
    await expectDownload(smallFile);
  });

  test('that is cancelled sends nothing until it is resumed', async () => {
    limitBandwidth(alice, 20_000);
    const message = await sendFile(smallFile, MINUTE_MS);
    await alice.account.attachments.cancelTransfer(message);
    await alice.restartApp();
    await network.clock.advanceTime(10 * MINUTE_MS);
    expect(await bob.readMessages(alice)).toEqual([]);
    await alice.account.attachments.resumeTransfer(message);
    await network.clock.advanceTime(2 * MINUTE_MS);
    await expectDownload(smallFile);
  });

  test('that is resumed after its parts expired starts again', async () => {
    limitBandwidth(alice, 20_000);
    const message = await sendFile(smallFile, MINUTE_MS);
    await alice.account.attachments.cancelTransfer(message);
    alice.adapters.clock.shiftWallTime(91 * DAY_MS);
    deleteAllBlobs(network, alice);
    await alice.account.attachments.resumeTransfer(message);
    await network.clock.advanceTime(3 * MINUTE_MS);
    await expectDownload(smallFile);
  });

  test('that ends while the database is full is sent once there is space', async () => {
    limitBandwidth(alice, 200_000);
    await sendFile(smallFile);
    alice.adapters.keyValueStore.remainingWriteCount = 0;
    await network.clock.advanceTime(MINUTE_MS);
    alice.adapters.keyValueStore.remainingWriteCount = Infinity;
    await network.clock.advanceTime(10 * MINUTE_MS);
    await expectDownload(smallFile);
  });
});

describe.each([
  [
    'modified',
    (parts) => parts[1].map((byte, index) => (index === 9 ? ~byte : byte)),
    'decryption_failed',
  ],
  ['truncated', (parts) => parts[1].slice(1), 'decryption_failed'],
  ['swapped', (parts) => parts[2], 'decryption_failed'],
  ['missing', () => null, 'blob_missing'],
])('a download with a %s part', (_name, createDamagedPart, errorCode) => {
  let repairPart;

  beforeEach(async () => {
    bob.setOffline(true);
    await sendFile(smallFile);
    const path = getBlobsPath(alice.id, 'attachments');
    const blobs = network.server.documents.query(path);
    network.server.documents.set(
      path,
      blobs[1].id,
      createDamagedPart(blobs.map(({ data }) => data)),
    );
    repairPart = () => network.server.documents.set(path, blobs[1].id, blobs[1].data);
    bob.setOffline(false);
    await network.flushTasks();
  });

  test('fails and exposes nothing partial', async () => {
    expect(getDownloadState()).toMatchObject({ status: 'failed', isAvailable: false, errorCode });
    await expect(readAttachment(bob, getReceivedMessage())).rejects.toMatchObject({
      code: 'file_unreadable',
    });
    expect(await listTemporaryFiles(bob)).toEqual([]);
  });

  test('succeeds on a retry once the part is intact', async () => {
    repairPart();
    await bob.account.attachments.resumeTransfer(getReceivedMessage());
    await expectDownload(smallFile);
  });
});

describe('a download', () => {
  test('fails and is deleted if its hash differs from the message', async () => {
    jest
      .spyOn(alice.adapters.crypto, 'createSha256')
      .mockReturnValueOnce({ update() {}, digest: () => randomBytes(32) });
    await sendFile(smallFile);
    expect(getDownloadState()).toMatchObject({ status: 'failed', errorCode: 'malformed_data' });
    expect(await listStoredFiles(bob)).toEqual([]);
  });

  test('whose partial file was damaged on disk succeeds on a retry', async () => {
    limitBandwidth(bob, 20_000);
    await sendFile(smallFile, MINUTE_MS);
    const [fileName] = await listStoredFiles(bob);
    bob.adapters.fileSystem.getContents(`/persistent/${fileName}`).fill(0);
    await bob.restartApp();
    await network.flushTasks();
    await bob.account.attachments.resumeTransfer(getReceivedMessage());
    await network.clock.advanceTime(3 * MINUTE_MS);
    await expectDownload(smallFile);
  });

  test('is expired if the server has deleted the blobs', async () => {
    bob.setOffline(true);
    await sendFile(smallFile);
    deleteAllBlobs(network, alice);
    bob.setOffline(false);
    await network.flushTasks();
    expect(getDownloadState().status).toBe('expired');
  });

  test('does not start without enough space', async () => {
    bob.adapters.fileSystem.freeSpaceBytes = MEGABYTE;
    await sendFile(largeFile);
    expect(getDownloadState()).toMatchObject({ status: 'failed', errorCode: 'not_enough_space' });
    expect(bob.client.getCallCount('getBlob')).toBe(0);
  });

  test('does not start for a blocked sender', async () => {
    await bob.account.contacts.blockContact(alice.id);
    await sendFile(smallFile);
    expect(bob.client.getCallCount('getBlob')).toBe(0);
  });

  test('that is cancelled stays paused after a restart', async () => {
    limitBandwidth(bob, 20_000);
    await sendFile(smallFile, MINUTE_MS);
    await bob.account.attachments.cancelTransfer(getReceivedMessage());
    await bob.restartApp();
    const store = bob.account.attachments.getStateStore(getReceivedMessage());
    await network.clock.advanceTime(10 * MINUTE_MS);
    expect(store.getState().status).toBe('paused');
  });
});

describe('on mobile data', () => {
  test('a small file downloads with no tap', async () => {
    bob.adapters.network.setConnectionType('cellular');
    await sendFile(smallFile);
    await expectDownload(smallFile);
  });

  test('a large file waits for a tap', async () => {
    bob.adapters.network.setConnectionType('cellular');
    await sendFile(largeFile);
    expect(getDownloadState().status).toBe('paused');
    expect(bob.client.getCallCount('getBlob')).toBe(0);
    await bob.account.attachments.resumeTransfer(getReceivedMessage());
    await expectDownload(largeFile);
  });

  test('a large download that started on Wi-Fi pauses', async () => {
    limitBandwidth(bob, 200_000);
    await sendFile(largeFile, MINUTE_MS);
    bob.adapters.network.setConnectionType('cellular');
    await network.flushTasks();
    expect(getDownloadState().status).toBe('paused');
  });
});
