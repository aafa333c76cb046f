import { randomBytes } from 'node:crypto';

import { QUOTA_BYTES_PER_BLOB } from '@/models/quota';
import { RESERVED_QUOTA_BYTES } from '@/services/backup/planUpload';

import {
  getAttachmentState,
  MEGABYTE,
  readAttachment,
  sendAttachment,
} from '../../support/attachments';
import {
  createBackup,
  createFamily,
  getBackupStatus,
  listBackupBlobs,
  restorePhone,
  runAtProgress,
  runBackup,
} from '../../support/backups';
import { exhaustQuota } from '../../support/quota';

const FILE_SIZE_BYTES = 2 * MEGABYTE;
/** Room for one file and two revisions of the segments, but not for two files. */
const LIMIT_BYTES = RESERVED_QUOTA_BYTES + 2 * FILE_SIZE_BYTES + MEGABYTE / 2;

let network, alice, bob, code, oldFile, newFile;

async function receiveFile(sizeBytes = FILE_SIZE_BYTES) {
  const contents = randomBytes(sizeBytes);
  const { id } = await sendAttachment(bob, alice, contents);
  const findMessage = async () =>
    (await alice.readMessages(bob)).find((message) => message.id === id);
  await network.waitUntil(findMessage);
  const message = await findMessage();
  await network.waitUntil(() => getAttachmentState(alice, message).isAvailable);
  return { contents, message };
}

beforeEach(async () => {
  ({ network, alice, bob } = await createFamily());
  network.server.setStorageLimit(LIMIT_BYTES);
  oldFile = await receiveFile();
  code = await createBackup(alice);
  newFile = await receiveFile();
});

describe('a backup that exceeds the quota', () => {
  test('fails with quota_exceeded', async () => {
    await alice.account.backup.runBackup();
    expect(getBackupStatus(alice).lastFailure).toEqual({ errorCode: 'quota_exceeded' });
  });

  test('uploads nothing', async () => {
    const initialCallCount = alice.client.getCallCount('putBlob');
    await alice.account.backup.runBackup();
    expect(alice.client.getCallCount('putBlob')).toBe(initialCallCount);
  });

  test('leaves the previous backup restorable', async () => {
    await exhaustQuota(network, alice);
    await alice.account.backup.runBackup();
    const restoredPhone = await restorePhone(network, code);
    expect(oldFile.contents.equals(await readAttachment(restoredPhone, oldFile.message))).toBe(
      true,
    );
  });

  test('leaves room for attachments', async () => {
    await alice.account.backup.runBackup();
    await sendAttachment(alice, bob, 'recipe');
    await network.flushTasks();
    expect(await alice.readOutgoingStates(bob)).toEqual(['delivered']);
  });

  test('succeeds after a file of the previous backup is deleted', async () => {
    await alice.account.backup.runBackup();
    await alice.account.messages.deleteMessage(oldFile.message);
    await runBackup(alice);
    const restoredPhone = await restorePhone(network, code);
    expect(newFile.contents.equals(await readAttachment(restoredPhone, newFile.message))).toBe(
      true,
    );
  });

  test('still fails if the deleted file was never uploaded', async () => {
    const { message } = await receiveFile();
    await alice.account.backup.runBackup();
    await alice.account.messages.deleteMessage(message);
    await alice.account.backup.runBackup();
    expect(getBackupStatus(alice).lastFailure).toEqual({ errorCode: 'quota_exceeded' });
  });
});

describe('with no free quota', () => {
  const countBlobs = () => listBackupBlobs(network, alice).length;

  beforeEach(async () => {
    network.server.setStorageLimit(countBlobs() * QUOTA_BYTES_PER_BLOB);
    await alice.account.messages.deleteMessage(oldFile.message);
  });

  test('a backup after a removal makes room for an attachment', async () => {
    await alice.account.backup.runBackup();
    await sendAttachment(alice, bob, 'recipe');
    await network.flushTasks();
    expect(await alice.readOutgoingStates(bob)).toEqual(['delivered']);
  });

  test('a backup fails while a new file does not fit', async () => {
    await alice.account.backup.runBackup();
    expect(getBackupStatus(alice).lastFailure).toEqual({ errorCode: 'quota_exceeded' });
  });

  test('a backup without a new file succeeds', async () => {
    await alice.account.messages.deleteMessage(newFile.message);
    await runBackup(alice);
    expect(await (await restorePhone(network, code)).readMessages(bob)).toEqual([]);
  });

  test('a backup that fails before its commit leaves the previous one restorable', async () => {
    alice.client.failCalls('commitBackup', 'server_unreachable');
    await alice.account.backup.runBackup();
    const restoredPhone = await restorePhone(network, code);
    expect(oldFile.contents.equals(await readAttachment(restoredPhone, oldFile.message))).toBe(
      true,
    );
  });
});

describe('a backup that was interrupted within a large file', () => {
  beforeEach(async () => {
    const { backup } = alice.account;
    await receiveFile(3 * FILE_SIZE_BYTES);
    network.server.setStorageLimit(LIMIT_BYTES + 5 * FILE_SIZE_BYTES);
    void runAtProgress(
      backup.store,
      ({ phase, fraction }) => phase === 'uploading' && fraction > 0.9,
      () => backup.cancelBackup(),
    );
    await backup.runBackup();
  });

  test('still fits', async () => {
    await alice.account.backup.runBackup();
    expect(getBackupStatus(alice).lastFailure).toBeNull();
  });

  test('still fits if it must first delete a removed file', async () => {
    network.server.setStorageLimit(LIMIT_BYTES + 3.5 * FILE_SIZE_BYTES);
    await alice.account.messages.deleteMessage(oldFile.message);
    await alice.account.backup.runBackup();
    expect(getBackupStatus(alice).lastFailure).toBeNull();
  });
});
