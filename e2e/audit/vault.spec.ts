import { test } from '../support/fixtures';
import { createNote, enterPin, setUpVault } from '../support/vault';
import { auditScreen } from './support/auditScreen';
import { suspendMethod } from './support/faults';
import { lowerKeyDerivationCost } from './support/keyDerivation';
import { setScreenCaptured } from './support/screenCapture';

const WRONG_PIN = '111111';
const LONG_TITLE = 'Medicines from Doctor Whitfield, morning and evening, from January';
const LONG_BODY = 'Hydrochlorothiazide with breakfast.\nHalf a tablet of bisoprolol before bed.';
const NOTE_TEXTS = { userTexts: ['Medicines from', 'Hydrochlorothiazide', 'Under the blue pot'] };

test('setting up the Vault', async ({ openPhoneWithIdentity }) => {
  const phone = await openPhoneWithIdentity('Mum');
  await lowerKeyDerivationCost(phone);
  await phone.getTab('Settings').click();
  await phone.getButton('Vault PIN').click();
  await phone.getHeading('No PIN yet').waitFor();
  await auditScreen(phone, 'VaultPin/no-pin');

  await phone.getButton('Open the Vault').click();
  await phone.getButton('Choose a PIN').waitFor();
  await auditScreen(phone, 'Vault/introduction');

  await phone.getButton('Choose a PIN').click();
  await enterPin(phone);
  await enterPin(phone, WRONG_PIN);
  await phone.getText('The PINs did not match.').waitFor();
  await auditScreen(phone, 'Vault/pin-mismatch');

  const resumeSaving = await suspendMethod(phone, 'adapters.passwordHasher.deriveKey');
  await enterPin(phone);
  await enterPin(phone);
  await phone.getText('Saving your PIN…').waitFor();
  await auditScreen(phone, 'Vault/saving-pin');

  await resumeSaving();
  await phone.getButton('Use fingerprint').waitFor();
  await auditScreen(phone, 'Vault/biometric-offer');

  await phone.getButton('Not now').click();
  await phone.getHeading('No notes yet').waitFor();
  await auditScreen(phone, 'Vault/empty');

  await setScreenCaptured(phone, true);
  await phone.getHeading('The Vault is hidden').waitFor();
  await auditScreen(phone, 'Vault/captured');
});

test('Vault notes', async ({ openPhoneWithIdentity }) => {
  const phone = await openPhoneWithIdentity('Mum');
  await lowerKeyDerivationCost(phone);
  await setUpVault(phone);
  await phone.getButton('New note').click();
  await phone.getButton('Save').click();
  await phone.getText('Type a title or a note first.').waitFor();
  await auditScreen(phone, 'VaultNote/empty');

  await phone.getButton('Back').click();
  await createNote(phone, 'Spare key', 'Under the blue pot');
  await createNote(phone, LONG_TITLE, LONG_BODY);
  await auditScreen(phone, 'Vault/notes', NOTE_TEXTS);

  await phone.getButton(/^Medicines/).click();
  await phone.getButton('Delete note').click();
  await phone.getHeading('Delete this note?').waitFor();
  await auditScreen(phone, 'VaultNote/delete', NOTE_TEXTS);

  await phone.getButton('Cancel').click();
  await phone.getField('Title').fill(LONG_TITLE.repeat(2));
  await phone.getButton('Back').click();
  await phone.getHeading('Save your changes?').waitFor();
  await auditScreen(phone, 'VaultNote/unsaved');

  await phone.page.evaluate(() =>
    window.previewPhone.services.startup.store.getState().account.vault.lockVault(),
  );
  await enterPin(phone);
  await phone.getText(/^We kept what you typed/).waitFor();
  await auditScreen(phone, 'VaultNote/restored-and-too-long');
});

test('the Vault PIN and its lockout', async ({ openPhoneWithIdentity }) => {
  const phone = await openPhoneWithIdentity('Mum', { biometryType: 'face' });
  await lowerKeyDerivationCost(phone);
  await setUpVault(phone);
  await phone.getTab('Settings').click();
  await phone.getButton('Vault PIN').click();
  await phone.getButton('Change PIN').waitFor();
  await auditScreen(phone, 'VaultPin/default');

  await phone.getButton('Turn on').click();
  await enterPin(phone);
  await phone.getButton('Use face unlock').waitFor();
  await auditScreen(phone, 'VaultBiometrics/offer');

  await phone.getButton('Use face unlock').click();
  await phone.getButton('Change PIN').click();
  await enterPin(phone);
  await phone.getHeading('Choose a new PIN').waitFor();
  await auditScreen(phone, 'ChangeVaultPin/new-pin');

  await phone.getButton('Back').click();
  await phone.getButton('Back').click();
  await phone.getTab('Vault').click();
  await enterPin(phone, WRONG_PIN);
  await phone.getText('Wrong PIN. 9 tries left.').waitFor();
  await auditScreen(phone, 'Vault/wrong-pin');

  await phone.page.evaluate(async (pin) => {
    const { vault } = window.previewPhone.services.startup.store.getState().account;
    for (let attempt = 0; attempt < 9; attempt += 1) await vault.unlockWithPin(pin);
  }, WRONG_PIN);
  await phone.getHeading('Too many wrong PINs').waitFor();
  await auditScreen(phone, 'Vault/lockout');

  await phone.getButton('Forgot your PIN?').click();
  await phone.getButton('Erase the Vault').waitFor();
  await auditScreen(phone, 'Vault/forgotten-pin');

  await phone.getButton('Erase the Vault').click();
  await phone.getButton('Erase all notes').waitFor();
  await auditScreen(phone, 'Vault/erase');
});
