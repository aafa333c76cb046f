import { QUOTA_BYTES_PER_BLOB } from '@/models/quota';
import { getMessageSegmentName } from '@/services/backup/messageSegments';
import { RESERVED_QUOTA_BYTES } from '@/services/backup/planUpload';
import { segmentFiles } from '@/services/backup/records';

import { readAttachment, sendAttachment } from '../../support/attachments';
import {
  createBackup,
  createFamily,
  listBackupBlobs,
  restorePhone,
  runBackup,
} from '../../support/backups';
import { corruptRecord } from '../../support/corruptRecords';

let network, alice, bob, code, committedMessage, orphanedFileId, restored;

beforeEach(async () => {
  ({ network, alice, bob } = await createFamily());
  committedMessage = await sendAttachment(alice, bob, 'committed');
  await network.flushTasks();
  code = await createBackup(alice);
  const { content } = await sendAttachment(alice, bob, Buffer.alloc(20 * QUOTA_BYTES_PER_BLOB));
  orphanedFileId = content.attachment.blobKey;
  await network.waitUntil(() => alice.client.getCallCount('deleteBlob') > 20);
  alice.client.failCalls('commitBackup', 'server_unreachable');
  await alice.account.backup.runBackup();
  await alice.stopApp();
  restored = await restorePhone(network, code);
});

const hasOrphanedBlob = () =>
  listBackupBlobs(network, alice).some(({ id }) => id.startsWith(orphanedFileId));

async function readCommittedFileFromBackup() {
  return String(await readAttachment(await restorePhone(network, code), committedMessage));
}

test('the first backup after a restore deletes what the lost phone never committed', async () => {
  expect(hasOrphanedBlob()).toBe(true);
  await runBackup(restored);
  expect(hasOrphanedBlob()).toBe(false);
});

test('the backup is restorable after the deletion', async () => {
  await runBackup(restored);
  expect(await readCommittedFileFromBackup()).toBe('committed');
});

test('a backup that fits only without the orphaned blobs succeeds', async () => {
  const storedBytes = listBackupBlobs(network, alice).length * QUOTA_BYTES_PER_BLOB;
  network.server.setStorageLimit(storedBytes + RESERVED_QUOTA_BYTES);
  const message = await sendAttachment(restored, bob, 'new');
  await network.flushTasks();

  await runBackup(restored);

  expect(String(await readAttachment(await restorePhone(network, code), message))).toBe('new');
});

test('the next backup repeats a deletion that failed', async () => {
  restored.client.failCalls('listBackupBlobs', 'server_unreachable', 1);
  await runBackup(restored);
  await runBackup(restored);
  expect(hasOrphanedBlob()).toBe(false);
});

test('a later backup does not list the blobs again', async () => {
  await runBackup(restored);
  const callCount = restored.client.getCallCount('listBackupBlobs');
  await runBackup(restored);
  expect(restored.client.getCallCount('listBackupBlobs')).toBe(callCount);
});

test('the files of a segment whose file list is corrupt are kept', async () => {
  corruptRecord(restored, segmentFiles.getKey(getMessageSegmentName(bob.id, 0)));
  await runBackup(restored);
  expect(await readCommittedFileFromBackup()).toBe('committed');
});
