import { conversationSummaries, messageRecords } from '@/services/messaging/records';
import { vaultHeaderRecord, vaultNoteRecords } from '@/services/vault/records';

import { readAttachment, sendAttachment } from '../../support/attachments';
import {
  createBackup,
  createFamily,
  getBackupStatus,
  restorePhone,
  runBackup,
} from '../../support/backups';
import { corruptRecord } from '../../support/corruptRecords';
import { getVaultSession, NOTE, PIN, readStoredVault } from '../../support/vault';

let network, alice, bob, note;

beforeEach(async () => {
  ({ network, alice, bob } = await createFamily());
  await alice.account.vault.createVault(PIN);
  note = await getVaultSession(alice).saveNote(NOTE);
  await receiveText('First');
});

async function receiveText(text) {
  await bob.sendText(alice, text);
  await network.flushTasks();
}

async function backUpAndRestore() {
  await runBackup(alice);
  return restorePhone(network, getBackupStatus(alice).code);
}

test('a corrupt record that was never backed up is counted as omitted', async () => {
  corruptRecord(alice, vaultNoteRecords.getKey(note.id));

  await createBackup(alice);

  expect(getBackupStatus(alice).lastBackup).toMatchObject({
    omittedRecordCount: 1,
    retainedRecordCount: 0,
  });
});

test('a corrupt conversation summary does not keep its messages out of the backup', async () => {
  corruptRecord(alice, conversationSummaries.getKey(bob.id));

  const restoredPhone = await restorePhone(network, await createBackup(alice));

  expect(await restoredPhone.readTexts(bob)).toEqual(['First']);
});

describe('a record that becomes corrupt after a backup', () => {
  beforeEach(() => createBackup(alice));

  test('is counted as retained', async () => {
    corruptRecord(alice, vaultNoteRecords.getKey(note.id));

    await runBackup(alice);

    expect(getBackupStatus(alice).lastBackup).toMatchObject({
      omittedRecordCount: 0,
      retainedRecordCount: 1,
    });
  });

  test.each([
    ['note', () => vaultNoteRecords.getKey(note.id)],
    ['header', () => vaultHeaderRecord],
  ])('is restored if it is a Vault %s', async (_recordKind, getKey) => {
    corruptRecord(alice, getKey());

    expect((await readStoredVault(await backUpAndRestore())).notes).toEqual([note]);
  });

  test('is restored after several later backups of its segment', async () => {
    corruptRecord(alice, messageRecords.getKey(bob.id, 0));
    await receiveText('Second');
    await runBackup(alice);
    await receiveText('Third');

    const restoredPhone = await backUpAndRestore();

    expect(await restoredPhone.readTexts(bob)).toEqual(['First', 'Second', 'Third']);
  });

  test('is restored with its file', async () => {
    await sendAttachment(bob, alice, 'Recipe');
    await network.flushTasks();
    await runBackup(alice);
    corruptRecord(alice, messageRecords.getKey(bob.id, 1));
    await receiveText('Third');

    const restoredPhone = await backUpAndRestore();

    const [, message] = await restoredPhone.readMessages(bob);
    expect(String(await readAttachment(restoredPhone, message))).toBe('Recipe');
  });

  test('is restored after the data usage was estimated offline', async () => {
    corruptRecord(alice, vaultNoteRecords.getKey(note.id));
    alice.setOffline(true);
    await alice.account.backup.estimateDataUsage();
    alice.setOffline(false);

    expect((await readStoredVault(await backUpAndRestore())).notes).toEqual([note]);
  });

  test('fails the backup while its earlier value cannot be downloaded', async () => {
    corruptRecord(alice, vaultNoteRecords.getKey(note.id));
    alice.client.failCalls('getBlob', 'server_refused');

    await alice.account.backup.runBackup();

    expect(getBackupStatus(alice).lastFailure).toEqual({ errorCode: 'server_refused' });
  });
});
