import { sendAttachment } from '../../support/attachments';
import {
  createBackup,
  createFamily,
  getBackupStatus,
  restorePhone,
  runAtProgress,
} from '../../support/backups';

describe('an attachment that is deleted between the snapshot and its upload', () => {
  let network, alice, bob, backupCode;

  beforeEach(async () => {
    ({ network, alice, bob } = await createFamily());
    await sendAttachment(alice, bob, Buffer.alloc(200_000));
    const message = await sendAttachment(alice, bob, 'deleted');
    await network.flushTasks();
    void runAtProgress(
      alice.account.backup.store,
      ({ phase }) => phase === 'uploading',
      () => alice.account.messages.deleteMessage(message),
    );
    backupCode = await createBackup(alice);
  });

  test('is not counted as an omitted file', () => {
    expect(getBackupStatus(alice).lastBackup.omittedFileCount).toBe(0);
  });

  test('is not restored', async () => {
    const restored = await restorePhone(network, backupCode);

    expect(await restored.readMessages(bob)).toHaveLength(1);
  });
});
