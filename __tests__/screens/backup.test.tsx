import { fireEvent, screen } from '@testing-library/react-native';

import { sendAttachment } from '../support/attachments';
import {
  createBackup,
  getBackupStatus,
  listBackupDocuments,
  PASSPHRASE,
  restorePhone,
} from '../support/backups';
import { corruptRecord } from '../support/corruptRecords';
import {
  fillField,
  openConversation,
  pressButton,
  pressTab,
  renderChats,
  runInAct,
} from '../support/renderApp';
import { DAY_MS } from '../support/TestNetwork';

let network, alice, bob;
beforeEach(async () => {
  ({ network, alice, bob } = await renderChats());
});

const getSwitch = () => screen.getByRole('switch', { name: 'Encrypted backup' });
const pressSwitch = () => runInAct(() => fireEvent.press(getSwitch()));

async function openBackup() {
  await pressTab('Settings');
  await pressButton(/^Backup/);
}

async function submitPassphrase(passphrase, confirmation, buttonName = 'Turn on backup') {
  await fillField('Passphrase', passphrase);
  await fillField('Passphrase again', confirmation);
  await pressButton(buttonName);
}

describe('while backup is off', () => {
  beforeEach(async () => {
    await openBackup();
    await pressSwitch();
  });

  test.each([
    ['too short', 'too short', 'Use at least 12 characters.'],
    [PASSPHRASE, `${PASSPHRASE}!`, 'The two passphrases are different.'],
  ])('"%s" and "%s" are refused', async (passphrase, confirmation, errorMessage) => {
    await submitPassphrase(passphrase, confirmation);
    expect(screen.getByText(errorMessage)).toBeOnTheScreen();
    expect(getBackupStatus(alice)).toBeNull();
  });

  test('set-up shows the code to write down, then the first backup', async () => {
    await submitPassphrase(PASSPHRASE, `${PASSPHRASE} `);
    expect(screen.getByLabelText([...getBackupStatus(alice).code].join(' '))).toBeOnTheScreen();
    await pressButton('I have written it down');
    expect(await screen.findByText(/^Backed up today/)).toBeOnTheScreen();
    expect(getSwitch()).toBeChecked();
  });
});

describe('while backup is on', () => {
  beforeEach(() => runInAct(() => createBackup(alice)));

  test('turning off deletes the copy only after a confirmation', async () => {
    await openBackup();
    await pressSwitch();
    expect(listBackupDocuments(network)).toHaveLength(1);
    await pressButton('Delete backup');
    expect(listBackupDocuments(network)).toEqual([]);
    expect(getSwitch()).not.toBeChecked();
  });

  test('a deletion that fails is shown as pending', async () => {
    alice.client.failCalls('deleteBackup', 'server_unreachable');
    await openBackup();
    await pressSwitch();
    await pressButton('Delete backup');
    expect(screen.queryByTestId('sheet')).toBeNull();
    expect(screen.getByText(/still being deleted/)).toBeOnTheScreen();
  });

  test('a file that could not be read is reported', async () => {
    await runInAct(async () => {
      const { content } = await sendAttachment(alice, bob, 'ticket');
      await network.flushTasks();
      await alice.account.attachments.files.deleteFile(content.attachment.blobKey);
    });
    await openBackup();
    await pressButton('Back up now');
    expect(await screen.findByText(/^1 file could not be read/)).toBeOnTheScreen();
  });

  test('a corrupt record is reported', async () => {
    corruptRecord(alice, { name: 'profile' });
    await openBackup();
    await pressButton('Back up now');
    expect(await screen.findByText(/The backup keeps its earlier copy/)).toBeOnTheScreen();
  });

  test('the code is hidden during a screen capture', async () => {
    await openBackup();
    expect(screen.getByTestId('backup-code')).toBeOnTheScreen();
    await runInAct(() => alice.adapters.screenProtection.setExposedToCapture(true));
    expect(screen.queryByTestId('backup-code')).toBeNull();
  });

  test('a passphrase that is changed off Wi-Fi is shown as pending', async () => {
    await runInAct(() => alice.adapters.network.setConnectionType('cellular'));
    await openBackup();
    await pressButton('Change passphrase');
    await submitPassphrase('a different passphrase', 'a different passphrase', 'Save');
    expect(screen.getByText(/Keep the old one until then/)).toBeOnTheScreen();
  });

  test('a replaced phone says so, and offers no controls', async () => {
    await openBackup();
    await runInAct(() => restorePhone(network, getBackupStatus(alice).code));
    expect(screen.getByText('That phone makes the backups now.')).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).toBeNull();
  });

  test('after a week of failures, Chats warns and backup is still on', async () => {
    alice.client.failCalls('putBlob', 'server_refused');
    await runInAct(() => alice.adapters.lifecycle.setForeground(false));
    alice.adapters.clock.shiftWallTime(7 * DAY_MS);
    await runInAct(() => alice.adapters.lifecycle.setForeground(true));
    await pressButton(/^Your backup is out of date/);
    expect(screen.getByText('The last backup did not finish')).toBeOnTheScreen();
    expect(getSwitch()).toBeChecked();
  });
});

test('a phone that is never on Wi-Fi is warned, and backs up after seeing the size', async () => {
  await runInAct(async () => {
    alice.adapters.network.setConnectionType('cellular');
    await alice.account.backup.setPassphrase(PASSPHRASE);
    alice.adapters.lifecycle.setForeground(false);
    alice.adapters.clock.shiftWallTime(DAY_MS);
    alice.adapters.lifecycle.setForeground(true);
  });
  await pressButton(/^No backup has been made yet/);
  await pressButton('Back up now');
  expect(screen.getByText(/uses about \d+ kB of mobile data/)).toBeOnTheScreen();
  expect(listBackupDocuments(network)).toEqual([]);
  await pressButton('Use mobile data');
  expect(await screen.findByText(/^Backed up today/)).toBeOnTheScreen();
});

test('a contact whose restored backup lacks this phone is shown as needing an invite', async () => {
  await runInAct(async () => {
    const carol = await network.createPhone('Carol');
    const code = await createBackup(carol);
    await network.connectPhones(carol, alice);
    await restorePhone(network, code);
  });
  await openConversation('Carol');
  expect(screen.getByText('You need a new invite')).toBeOnTheScreen();
});
