import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressTab, renderChats, runInAct } from '../support/renderApp';

async function renderSettings() {
  const phones = await renderChats();
  await pressTab('Settings');
  return phones;
}

test('Identity shows the whole fingerprint', async () => {
  const { alice } = await renderSettings();

  await pressButton(/Identity/);

  expect(screen.getByTestId('fingerprint')).toHaveTextContent(alice.id);
});

test('Identity changes the display label', async () => {
  await renderSettings();
  await pressButton(/Identity/);

  await pressButton(/Display label/);
  await fillField('Display label (optional)', 'Grandma');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Grandma' })).toBeOnTheScreen();
});

test('Blocked contacts is empty after Unblock', async () => {
  const { alice, bob } = await renderSettings();
  await runInAct(() => alice.account.contacts.blockContact(bob.id));
  await pressButton(/Blocked contacts/);

  await pressButton('Unblock');

  expect(screen.getByText('Nobody is blocked')).toBeOnTheScreen();
});

test('About exports the crash log as text', async () => {
  const { alice } = await renderSettings();
  alice.services.crashLog.recordError('outbox.send', new TypeError('failure'));
  await pressButton('About');

  await pressButton('Export crash log');

  expect(alice.adapters.shareSheet.sharedTexts).toEqual([
    expect.stringContaining('outbox.send\nTypeError'),
  ]);
});
