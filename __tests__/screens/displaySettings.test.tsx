import { fireEvent, screen } from '@testing-library/react-native';

import { AppError } from '@/models/AppError';
import { darkColors } from '@/theme';

import { pressButton, pressTab, renderChats, runInAct } from '../support/renderApp';

async function openSetting(name) {
  const { alice } = await renderChats();
  await pressTab('Settings');
  await pressButton(name);
  return alice;
}

function selectOption(name) {
  return runInAct(() => fireEvent.press(screen.getByRole('radio', { name })));
}

test('the language of the phone is selected by default', async () => {
  await openSetting(/^Language/);

  expect(screen.getByRole('radio', { name: 'Same as phone' })).toBeChecked();
});

test('choosing a language translates the open screen at once', async () => {
  await openSetting(/^Language/);

  await selectOption('Nederlands');

  expect(screen.getByRole('heading', { name: 'Taal' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Nederlands' })).toBeChecked();
});

test('a failed save is shown and keeps the selection', async () => {
  const alice = await openSetting(/^Language/);
  jest
    .spyOn(alice.account.database, 'runTransaction')
    .mockRejectedValueOnce(new AppError('storage_write_failed', 'the disk is full'));

  await selectOption('Deutsch');

  expect(screen.getByText(/^This could not be saved/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Same as phone' })).toBeChecked();
});

test('choosing a text size scales the text at once', async () => {
  await openSetting('Appearance');

  await selectOption('Largest');

  expect(screen.getByText('Standard')).toHaveStyle({ fontSize: 36 });
});

test('choosing dark changes the colours at once', async () => {
  await openSetting('Appearance');

  await selectOption('Dark');

  expect(screen.getByText('Light')).toHaveStyle({ color: darkColors.text });
});
