import { randomBytes } from 'node:crypto';

import { INITIAL_UPLOAD_LIMIT } from '@/models/quota';

import { getUploadCountersPath } from '../../../functions/src/collections';
import {
  CLIP_FIELDS,
  getAttachmentState,
  MEGABYTE,
  readAttachment,
  sendAttachment,
} from '../../support/attachments';
import { createFamily } from '../../support/backups';
import { exhaustQuota } from '../../support/quota';

const largeFile = randomBytes(2.5 * MEGABYTE);

let network, alice, bob;
beforeEach(async () => {
  ({ network, alice, bob } = await createFamily());
});

async function sendFile(contents, fields?) {
  const message = await sendAttachment(alice, bob, contents, fields);
  await network.waitUntil(() => getAttachmentState(alice, message).status !== 'uploading');
  await network.flushTasks();
  return message;
}

test('a clip within the quota needs no renewal', async () => {
  await sendFile('audio', CLIP_FIELDS);
  expect(await alice.readOutgoingStates(bob)).toEqual(['delivered']);
  expect(alice.client.getCallCount('renewQuota')).toBe(0);
});

test('an upload renews the quota when its counter is at the limit', async () => {
  network.server.documents.set(getUploadCountersPath(alice.id), '0', {
    count: INITIAL_UPLOAD_LIMIT,
  });
  await sendFile('recipe');
  expect(await alice.readOutgoingStates(bob)).toEqual(['delivered']);
});

test('a large file that does not fit fails before any part is uploaded', async () => {
  network.server.setStorageLimit(2 * MEGABYTE);
  const message = await sendFile(largeFile);
  expect(getAttachmentState(alice, message).errorCode).toBe('quota_exceeded');
  expect(alice.client.getCallCount('putBlob')).toBe(0);
});

test('a file that its recipient has not downloaded uses the quota', async () => {
  network.server.setStorageLimit(4 * MEGABYTE);
  bob.setOffline(true);
  await sendFile(largeFile);
  await sendFile(largeFile);
  expect(await alice.readOutgoingStates(bob)).toEqual(['sent', 'failed']);
});

test('a file that its recipient has downloaded frees the quota', async () => {
  network.server.setStorageLimit(4 * MEGABYTE);
  await sendFile(largeFile);
  await network.waitUntil(() => alice.client.getCallCount('deleteBlob') > 0);
  await sendFile(largeFile);
  expect(await alice.readOutgoingStates(bob)).toEqual(['delivered', 'delivered']);
});

describe('when the quota is used up', () => {
  beforeEach(() => exhaustQuota(network, alice));

  test('a small file fails with quota_exceeded', async () => {
    const message = await sendFile('recipe');
    expect(getAttachmentState(alice, message)).toMatchObject({
      status: 'failed',
      errorCode: 'quota_exceeded',
    });
  });

  test('a text that follows a refused file is delivered', async () => {
    await sendFile('recipe');
    await alice.sendText(bob, 'Hello');
    await network.flushTasks();
    expect(await bob.readTexts(alice)).toEqual(['Hello']);
  });

  test('a refused file is sent by a retry after the limit is raised', async () => {
    const message = await sendFile('recipe');
    network.server.setStorageLimit(MEGABYTE);
    await alice.account.attachments.resumeTransfer(message);
    await network.flushTasks();
    const [receivedMessage] = await bob.readMessages(alice);
    expect(String(await readAttachment(bob, receivedMessage))).toBe('recipe');
  });
});
