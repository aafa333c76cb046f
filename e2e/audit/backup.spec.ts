import { openBackupSettings, PASSPHRASE, submitRestoreForm, turnOnBackup } from '../support/backup';
import { test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { auditScreen } from './support/auditScreen';
import { failMethod, suspendMethod } from './support/faults';
import { lowerKeyDerivationCost } from './support/keyDerivation';
import { setScreenCaptured } from './support/screenCapture';

const STALE_AGE_MS = 9 * 24 * 60 * 60 * 1000;

/** Sets the status that follows more than a week of failed backups. */
function setStaleStatus(phone: Phone): Promise<void> {
  return phone.page.evaluate((createdAt) => {
    const { store } = window.previewPhone.services.startup.store.getState().account.backup;
    const { status } = store.getState();
    store.setState({
      status: {
        ...status,
        isPassphrasePending: true,
        lastBackup: { ...status.lastBackup, createdAt, omittedFileCount: 2 },
        lastFailure: { errorCode: 'wifi_lost' },
      },
    });
  }, Date.now() - STALE_AGE_MS);
}

test('turning backup on and off', async ({ openPhoneWithIdentity }) => {
  const phone = await openPhoneWithIdentity('Mum', { connectionType: 'cellular' });
  await lowerKeyDerivationCost(phone);
  await openBackupSettings(phone);
  await phone.getButton('Set up backup').waitFor();
  await auditScreen(phone, 'Backup/off');

  await phone.getButton('Set up backup').click();
  await phone.getField('Passphrase').waitFor();
  await auditScreen(phone, 'BackupPassphrase/empty');

  await phone.getField('Passphrase').fill('lanterns');
  await phone.getButton('Show passphrase').click();
  await phone.getButton('Turn on backup').click();
  await phone.getText('Use at least 12 characters.').waitFor();
  await phone.getText('The two passphrases are different.').waitFor();
  await auditScreen(phone, 'BackupPassphrase/invalid');

  await phone.getField('Passphrase').fill(PASSPHRASE);
  await phone.getField('Passphrase again').fill(PASSPHRASE);
  await phone.getButton('Turn on backup').click();
  await phone.getHeading('Write this code down').waitFor();
  await auditScreen(phone, 'BackupCode/default');

  await phone.getButton('I have written it down').click();
  await setScreenCaptured(phone, true);
  await phone.getText(/^Hidden while/).waitFor();
  await auditScreen(phone, 'Backup/no-copy-and-captured');

  await phone.page.getByRole('switch').click();
  await phone.getButton('Delete backup').waitFor();
  await auditScreen(phone, 'Backup/turn-off');

  await failMethod(phone, 'account.backend.backups.deleteBackup');
  await phone.getButton('Delete backup').click();
  await phone.getButton('Delete backup').waitFor({ state: 'hidden' });
  await phone.getText(/still being deleted/).waitFor();
  await auditScreen(phone, 'Backup/deletion-pending');
});

test('running a backup', async ({ openPhoneWithIdentity }) => {
  const phone = await openPhoneWithIdentity('Mum', { connectionType: 'cellular' });
  await lowerKeyDerivationCost(phone);
  await openBackupSettings(phone);
  await turnOnBackup(phone);
  await phone.getButton('Back up now').click();
  await phone.getButton('Use mobile data').waitFor();
  await auditScreen(phone, 'Backup/mobile-data');

  const resumeCommit = await suspendMethod(phone, 'account.backend.backups.commitBackup');
  await phone.getButton('Use mobile data').click();
  await phone.getText('Backing up').waitFor();
  await auditScreen(phone, 'Backup/running');

  await resumeCommit();
  await phone.getText(/^Backed up/).waitFor();
  await auditScreen(phone, 'Backup/succeeded');

  await setStaleStatus(phone);
  await phone.getText('The last backup did not finish').waitFor();
  await auditScreen(phone, 'Backup/stale');

  await phone.getButton('Back').click();
  await phone.getTab('Chats').click();
  await phone.getText('Your backup is out of date').waitFor();
  await auditScreen(phone, 'Chats/stale-backup');
});

test('restoring a backup', async ({ browserErrors, openPhone, openPhoneWithIdentity }) => {
  browserErrors.allowErrors(/status of 403.*openBackup/);
  const oldPhone = await openPhoneWithIdentity('Mum');
  await lowerKeyDerivationCost(oldPhone);
  await openBackupSettings(oldPhone);
  const code = await turnOnBackup(oldPhone);
  await oldPhone.getText(/^Backed up/).waitFor();

  const phone = await openPhone('NewPhone');
  await phone.getButton('Restore from backup').click();
  await lowerKeyDerivationCost(phone);
  await phone.getField('Backup code').waitFor();
  await auditScreen(phone, 'Restore/empty');

  await phone.getButton('Restore').click();
  await phone.getText('Type your passphrase.').waitFor();
  await auditScreen(phone, 'Restore/fields-missing');

  await submitRestoreForm(phone, code, 'not the passphrase');
  await phone.getText('Passphrase does not open this backup').waitFor();
  await auditScreen(phone, 'Restore/wrong-passphrase');

  await phone.changeSettings({ freeSpaceBytes: 0 });
  await submitRestoreForm(phone, code);
  await phone.getHeading('Could not restore').waitFor();
  await auditScreen(phone, 'Restore/no-space');

  await phone.getButton('Close').click();
  await phone.changeSettings({ freeSpaceBytes: 1024 ** 3 });
  await suspendMethod(phone, 'adapters.keyValueStore.setMany');
  await submitRestoreForm(phone, code);
  await phone.getText('Setting up this phone').waitFor();
  await auditScreen(phone, 'Restore/progress');

  await phone.launchApp();
  await phone.getText('Your restore did not finish').waitFor();
  await auditScreen(phone, 'Welcome/interrupted-restore');

  await phone.getText('Your restore did not finish').click();
  await phone.getText(/^The last restore did not finish/).waitFor();
  await auditScreen(phone, 'Restore/interrupted');

  await lowerKeyDerivationCost(phone);
  await submitRestoreForm(phone, code);
  await oldPhone.getText('That phone makes the backups now.').waitFor();
  await auditScreen(oldPhone, 'Backup/replaced');

  await oldPhone.getButton('Back').click();
  await oldPhone.getButton(/^Linked desktops/).click();
  await oldPhone.getText('Use Porchlight on your other phone.').waitFor();
  await auditScreen(oldPhone, 'LinkedDesktops/identity-moved');

  await oldPhone.getButton('Back').click();
  await oldPhone.getTab('Chats').click();
  await oldPhone.getText('You can still read your chats here.').waitFor();
  await auditScreen(oldPhone, 'Chats/identity-moved');
});
