import { screen } from '@testing-library/react-native';

import { createBackup, createFamily, PASSPHRASE, runAtProgress } from '../support/backups';
import { fillField, pressButton, renderApp } from '../support/renderApp';

let code, newPhone;
beforeEach(async () => {
  const { network, alice } = await createFamily();
  code = await createBackup(alice);
  newPhone = await network.installPhone();
  await renderApp(newPhone);
  await pressButton('Restore from backup');
});

async function submitForm(codeInput = code, passphrase = PASSPHRASE) {
  await fillField('Backup code', codeInput);
  await fillField('Passphrase', passphrase);
  await pressButton('Restore');
}

test('a wrong passphrase keeps the form, and the right one then opens Chats', async () => {
  await submitForm(code, 'not the passphrase');
  expect(screen.getByText('Passphrase does not open this backup')).toBeOnTheScreen();
  await fillField('Passphrase', PASSPHRASE);
  await pressButton('Restore');
  expect(await screen.findByRole('button', { name: /^Bob,/ })).toBeOnTheScreen();
});

test('an unknown code is named as the cause', async () => {
  await submitForm('0'.repeat(20));
  expect(screen.getByText(/^No backup has this code/)).toBeOnTheScreen();
});

test('a failure after opening is explained, and the typed text is kept', async () => {
  newPhone.adapters.fileSystem.freeSpaceBytes = 100_000;
  await submitForm();
  expect(await screen.findByText(/not enough space on this phone/)).toBeOnTheScreen();
  await pressButton('Close');
  expect(screen.getByLabelText('Backup code')).toHaveDisplayValue(code);
});

test('Welcome offers to continue an interrupted restore', async () => {
  const { restore } = newPhone.services;
  const isInstalling = ({ phase }) => phase === 'installing';
  void runAtProgress(restore.store, isInstalling, () => restore.cancelRestore());
  await submitForm();
  await pressButton('Back');
  await pressButton(/^Your restore did not finish/);
  expect(await screen.findByText(/^The last restore did not finish/)).toBeOnTheScreen();
});

test.each(['Backup code', 'Passphrase'])('the keyboard does not change the %s', (label) => {
  expect(screen.getByLabelText(label).props).toMatchObject({
    autoCapitalize: 'none',
    autoCorrect: false,
  });
});

test('the passphrase is masked until Show passphrase is pressed', async () => {
  expect(screen.getByLabelText('Passphrase')).toHaveProp('secureTextEntry', true);
  await pressButton('Show passphrase');
  expect(screen.getByLabelText('Passphrase')).toHaveProp('secureTextEntry', false);
});
