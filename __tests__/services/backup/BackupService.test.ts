import { randomBytes } from 'node:crypto';

import {
  listStoredFiles,
  MEGABYTE,
  readAttachment,
  sendAttachment,
} from '../../support/attachments';
import {
  createBackup,
  createFamily,
  getBackupStatus,
  listBackupBlobs,
  listBackupDocuments,
  PASSPHRASE,
  restorePhone,
  runAtProgress,
  runBackup,
  seedMessages,
} from '../../support/backups';
import { HOUR_MS } from '../../support/TestNetwork';

const NEW_PASSPHRASE = 'a different passphrase';
const isHalfUploaded = ({ phase, fraction }) => phase === 'uploading' && fraction >= 0.5;

async function measureTransferredBytes({ client }, operation) {
  const initialByteCount = client.blobLink.transferredByteCount;
  await operation();
  return client.blobLink.transferredByteCount - initialByteCount;
}

let network, alice, bob;
beforeEach(async () => {
  ({ network, alice, bob } = await createFamily());
});

async function deliverFile(sizeBytes) {
  const contents = randomBytes(sizeBytes);
  const message = await sendAttachment(alice, bob, contents);
  await network.flushTasks();
  return {
    contents,
    message,
    path: `/persistent/attachments-${message.content.attachment.blobKey}`,
  };
}

describe('turning on', () => {
  test.each(['eleven char', '  short      one  '])(
    'the passphrase "%s" is too short',
    async (input) => {
      await expect(alice.account.backup.setPassphrase(input)).rejects.toMatchObject({
        code: 'passphrase_too_short',
      });
      expect(getBackupStatus(alice)).toBeNull();
    },
  );

  test('the time, size and result of the last backup survive a restart', async () => {
    await deliverFile(MEGABYTE);
    await createBackup(alice);
    await alice.restartApp();
    const { lastBackup, lastFailure } = getBackupStatus(alice);
    expect(lastFailure).toBeNull();
    expect(lastBackup.createdAt).toBe(network.clock.getWallTimeMs());
    expect(lastBackup.sizeBytes / MEGABYTE).toBeCloseTo(1, 1);
  });

  test('the server does not store the backup code', async () => {
    const code = await createBackup(alice);
    expect(JSON.stringify(listBackupDocuments(network))).not.toContain(code);
  });

  test('a backup leaves no file on the phone', async () => {
    await createBackup(alice);
    expect(await listStoredFiles(alice)).toEqual([]);
  });
});

describe('a later backup', () => {
  test('uploads no unchanged file or segment', async () => {
    await deliverFile(MEGABYTE);
    await seedMessages(alice, bob, 1000);
    await createBackup(alice);
    await alice.sendText(bob, 'One more');
    expect(await measureTransferredBytes(alice, () => runBackup(alice))).toBeLessThan(5000);
  });

  test('reads neither all keys nor the unchanged messages, even after a restart', async () => {
    await seedMessages(alice, bob, 2000);
    await createBackup(alice);
    await alice.sendText(bob, 'One more');
    await alice.restartApp();
    await network.flushTasks();
    alice.adapters.keyValueStore.readKeyCount = 0;
    await runBackup(alice);
    expect(alice.adapters.keyValueStore.readKeyCount).toBeLessThan(500);
  });

  test('replaces the blobs of the previous one', async () => {
    await alice.sendText(bob, 'First');
    await createBackup(alice);
    const blobCount = listBackupBlobs(network, alice).length;
    await alice.sendText(bob, 'Second');
    await runBackup(alice);
    expect(listBackupBlobs(network, alice)).toHaveLength(blobCount);
  });

  test('drops an old message that was deleted, with its file', async () => {
    const { message } = await deliverFile(1000);
    await seedMessages(alice, bob, 300);
    const code = await createBackup(alice);
    await alice.account.messages.deleteMessage(message);
    await runBackup(alice);
    const blobKeys = listBackupBlobs(network, alice).map(({ id }) => id);
    expect(blobKeys.join()).not.toContain(message.content.attachment.blobKey);
    expect(await (await restorePhone(network, code)).readMessages(bob)).toHaveLength(300);
  });

  test('adds a file that was downloaded after its message was backed up', async () => {
    const contents = randomBytes(1000);
    alice.client.failCalls('getBlob', 'server_refused', 1);
    await sendAttachment(bob, alice, contents);
    await network.flushTasks();
    const code = await createBackup(alice);
    const [message] = await alice.readMessages(bob);
    await alice.account.attachments.resumeTransfer(message);
    await network.flushTasks();
    await runBackup(alice);
    expect(await readAttachment(await restorePhone(network, code), message)).toEqual(contents);
  });
});

test('a message that arrives during the snapshot is restored with a matching summary', async () => {
  await seedMessages(alice, bob, 600);
  const arrival = runAtProgress(
    alice.account.backup.store,
    ({ fraction }) => fraction >= 0.9,
    () => bob.sendText(alice, 'Meanwhile'),
  );
  const code = await createBackup(alice);
  await arrival;
  const restored = await restorePhone(network, code);
  const messages = await restored.readMessages(bob);
  expect(messages).toHaveLength(601);
  expect(restored.getSummary(bob).lastMessage).toEqual(messages.at(-1));
});

describe('failures', () => {
  test('after an upload stops halfway, backup stays on and the previous copy restores', async () => {
    await alice.sendText(bob, 'Before');
    const code = await createBackup(alice);
    await deliverFile(MEGABYTE);
    void runAtProgress(alice.account.backup.store, isHalfUploaded, () =>
      alice.client.failCalls('putBlob', 'server_refused'),
    );
    await alice.account.backup.runBackup();
    expect(getBackupStatus(alice).lastFailure).toEqual({ errorCode: 'server_refused' });
    expect(await (await restorePhone(network, code)).readTexts(bob)).toEqual(['Before']);
  });

  test('an upload continues within a file after a restart', async () => {
    const { contents, message } = await deliverFile(4 * MEGABYTE);
    const stopped = runAtProgress(alice.account.backup.store, isHalfUploaded, () =>
      alice.stopApp(),
    );
    await alice.account.backup.setPassphrase(PASSPHRASE);
    await Promise.all([alice.account.backup.runBackup(), stopped]);
    const byteCount = await measureTransferredBytes(alice, async () => {
      await alice.launchApp();
      await runBackup(alice);
    });
    const restored = await restorePhone(network, getBackupStatus(alice).code);
    expect(byteCount).toBeLessThan(2.5 * MEGABYTE);
    expect((await readAttachment(restored, message)).equals(contents)).toBe(true);
  });

  test('a commit whose reply is lost leaves a backup that restores', async () => {
    const code = await createBackup(alice);
    await alice.sendText(bob, 'Later');
    alice.client.loseReplies('commitBackup');
    await alice.account.backup.runBackup();
    expect(await (await restorePhone(network, code)).readTexts(bob)).toEqual(['Later']);
  });

  test.each([
    ['missing', (fileSystem, path) => fileSystem.deleteFile(path)],
    ['damaged', (fileSystem, path) => (fileSystem.getContents(path)[0] ^= 1)],
  ])('a %s file is reported, and everything else restores', async (_name, damageFile) => {
    await damageFile(alice.adapters.fileSystem, (await deliverFile(1000)).path);
    const { contents, message } = await deliverFile(1000);
    const restored = await restorePhone(network, await createBackup(alice));
    expect(getBackupStatus(alice).lastBackup.omittedFileCount).toBe(1);
    expect(await readAttachment(restored, message)).toEqual(contents);
  });

  test('a prepared segment that is lost from the disk is written again', async () => {
    await alice.account.backup.setPassphrase(PASSPHRASE);
    await alice.account.backup.estimateDataUsage();
    const [fileName] = await listStoredFiles(alice);
    await alice.adapters.fileSystem.deleteFile(`/persistent/${fileName}`);
    await alice.account.backup.runBackup();
    await runBackup(alice);
    expect((await restorePhone(network, getBackupStatus(alice).code)).id).toBe(alice.id);
  });

  test('a full disk is reported although the result cannot be stored', async () => {
    await alice.account.backup.setPassphrase(PASSPHRASE);
    alice.adapters.keyValueStore.remainingWriteCount = 0;
    await alice.account.backup.runBackup();
    expect(getBackupStatus(alice).lastFailure).toEqual({ errorCode: 'storage_write_failed' });
  });
});

describe('mobile data', () => {
  test('the estimate is what a backup then uploads, in base64', async () => {
    await deliverFile(MEGABYTE);
    alice.adapters.network.setConnectionType('cellular');
    await alice.account.backup.setPassphrase(PASSPHRASE);
    const estimatedByteCount = await alice.account.backup.estimateDataUsage();
    const byteCount = await measureTransferredBytes(alice, () => runBackup(alice));
    expect(estimatedByteCount / byteCount).toBeCloseTo(4 / 3, 1);
  });

  test('a backup that started on Wi-Fi stops on mobile data', async () => {
    await deliverFile(MEGABYTE);
    await alice.account.backup.setPassphrase(PASSPHRASE);
    void runAtProgress(alice.account.backup.store, isHalfUploaded, () =>
      alice.adapters.network.setConnectionType('cellular'),
    );
    await alice.account.backup.runBackup();
    expect(getBackupStatus(alice)).toMatchObject({
      lastBackup: null,
      lastFailure: { errorCode: 'wifi_lost' },
    });
  });
});

describe('changing the passphrase', () => {
  test('the old passphrase works until the next backup', async () => {
    const code = await createBackup(alice);
    await alice.account.backup.setPassphrase(NEW_PASSPHRASE);
    expect(getBackupStatus(alice).isPassphrasePending).toBe(true);
    expect((await restorePhone(network, code)).id).toBe(alice.id);
  });

  test('afterwards the same code opens only with the new passphrase', async () => {
    const code = await createBackup(alice);
    await createBackup(alice, NEW_PASSPHRASE);
    await expect(restorePhone(network, code)).rejects.toMatchObject({ code: 'passphrase_wrong' });
    expect((await restorePhone(network, code, NEW_PASSPHRASE)).id).toBe(alice.id);
  });
});

describe('turning off', () => {
  test('deletes the copy on the server', async () => {
    await createBackup(alice);
    await alice.account.backup.disableBackup();
    expect([...listBackupDocuments(network), ...listBackupBlobs(network, alice)]).toEqual([]);
  });

  test('changes nothing while offline', async () => {
    const code = await createBackup(alice);
    alice.setOffline(true);
    await expect(alice.account.backup.disableBackup()).rejects.toMatchObject({
      code: 'server_unreachable',
    });
    expect(getBackupStatus(alice).code).toBe(code);
  });

  test('a deletion that fails is completed later', async () => {
    await createBackup(alice);
    alice.client.failCalls('deleteBackup', 'server_unreachable', 1);
    await alice.account.backup.disableBackup();
    expect(listBackupBlobs(network, alice)).not.toEqual([]);
    await network.clock.advanceTime(HOUR_MS);
    expect(listBackupBlobs(network, alice)).toEqual([]);
  });

  test('turning on again uploads everything under a new code', async () => {
    const { contents, message } = await deliverFile(1000);
    const oldCode = await createBackup(alice);
    await alice.account.backup.disableBackup();
    const code = await createBackup(alice);
    expect(code).not.toBe(oldCode);
    expect(await readAttachment(await restorePhone(network, code), message)).toEqual(contents);
  });
});
