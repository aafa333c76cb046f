import { readSample } from '../__tests__/support/mediaSamples';
import {
  AFTER_KEY_DERIVATION,
  openBackupSettings,
  submitRestoreForm,
  turnOnBackup,
} from './support/backup';
import { connectCall, endCall } from './support/calls/steps';
import { countBackupBlobs } from './support/emulators';
import { expect, test } from './support/fixtures';
import { getBubbles, openConversation, sendText } from './support/flows';
import { attachFiles, decodeImage, sendSelection } from './support/media';
import { createNote, enterPin, setUpVault } from './support/vault';

const PHOTO = { name: 'Mill.jpg', mimeType: 'image/jpeg', buffer: readSample('landscape.jpg') };

test('acceptance 11: a new phone restores chats, recordings and Vault notes', async ({
  browserErrors,
  connectedPhones: { mum, anna },
  openPhone,
}) => {
  test.slow();
  browserErrors.allowErrors(/status of 403.*openBackup/);

  await test.step('the old phone has a chat, a photo, a recording and a note', async () => {
    await sendText(mum, 'Lunch on Sunday?');
    await attachFiles(anna, 'Photos and videos', PHOTO);
    await sendSelection(anna, 'From our walk');
    await connectCall(mum, anna, 'voice');
    await expect(mum.getText(/^Voice call, 0:(0[5-9]|[1-5]\d)$/)).toBeVisible();
    await endCall(mum);
    await mum.getButton('Back').click();
    await setUpVault(mum);
    await createNote(mum, 'Spare key', 'Under the blue pot');
  });

  const code = await test.step('Back up now makes the backup', async () => {
    // On Wi-Fi the first backup would start by itself.
    await mum.changeSettings({ connectionType: 'cellular' });
    await openBackupSettings(mum);
    const displayedCode = await turnOnBackup(mum);
    await mum.getButton('Back up now').click();
    await mum.getButton('Use mobile data').click();
    await expect(mum.getText(/^Backed up today/)).toBeVisible();
    expect(await countBackupBlobs(mum)).toBeGreaterThan(0);
    return displayedCode;
  });

  const newPhone = await openPhone('NewPhone');

  await test.step('a wrong passphrase shows the error', async () => {
    await newPhone.getButton('Restore from backup').click();
    await submitRestoreForm(newPhone, code, 'not the passphrase');
    await expect(newPhone.getText('Passphrase does not open this backup')).toBeVisible(
      AFTER_KEY_DERIVATION,
    );
  });

  await test.step('the right passphrase restores the recording, which plays', async () => {
    await submitRestoreForm(newPhone, code);
    await newPhone.getTab('Recordings').click(AFTER_KEY_DERIVATION);
    await newPhone.getButton(/^Play the call with Anna/).click();
    await expect(newPhone.getButton('Pause')).toBeVisible();
    await expect(newPhone.getButton('Play')).toBeVisible();
    expect(await newPhone.readCrashLog()).not.toContain('playback');
  });

  await test.step('the Vault is locked, and its PIN shows the note', async () => {
    await newPhone.getTab('Vault').click();
    await expect(newPhone.getHeading('Enter your Vault PIN')).toBeVisible();
    await enterPin(newPhone);
    await expect(newPhone.getText('Under the blue pot')).toBeVisible(AFTER_KEY_DERIVATION);
  });

  await test.step('the chat is there, and its photo opens', async () => {
    await newPhone.getTab('Chats').click();
    await openConversation(newPhone, 'Anna');
    await expect(getBubbles(newPhone, 'Lunch on Sunday?')).toContainText('Delivered');
    await getBubbles(newPhone, 'From our walk').click();
    const uri = await newPhone.page.getByTestId('zoomed-photo').locator('img').getAttribute('src');
    expect(await decodeImage(newPhone, uri)).toMatchObject({ width: 1600, height: 1000 });
    await newPhone.getButton('Back').click();
  });

  await test.step('messages go both ways', async () => {
    await sendText(newPhone, 'I have a new phone');
    await expect(getBubbles(anna, 'I have a new phone')).toBeVisible();
    await sendText(anna, 'Welcome back');
    await expect(getBubbles(newPhone, 'Welcome back')).toBeVisible();
  });

  await test.step('the old phone says that it was replaced', async () => {
    await mum.getButton('Back').click();
    await mum.getTab('Chats').click();
    await expect(mum.getText('Your identity moved to another phone')).toBeVisible();
  });
});

test('acceptance 12: a fresh install has backup off, and uploads nothing', async ({
  connectedPhones: { mum },
}) => {
  await sendText(mum, 'Lunch on Sunday?');
  await expect(getBubbles(mum)).toContainText('Delivered');
  await mum.changeSettings({ isForeground: false });
  await mum.changeSettings({ isForeground: true });
  await mum.getButton('Back').click();

  await mum.getTab('Settings').click();
  await mum.getButton('Backup Off').click();

  await expect(mum.page.getByRole('switch', { name: 'Encrypted backup' })).not.toBeChecked();
  expect(await countBackupBlobs(mum)).toBe(0);
  expect(mum.requests.filter((request) => /backup/i.test(request.url()))).toEqual([]);
});
