import { screen } from '@testing-library/react-native';

import { fillField, pressButton, runInAct } from '../../support/renderApp';
import { createVaultPhone, NOTE, PIN } from '../../support/vault';
import { enterPin, renderVaultTab } from './vaultSteps';

let phone;

beforeEach(async () => {
  ({ phone } = await createVaultPhone());
  await renderVaultTab(phone);
});

async function editNoteBody(body: string) {
  await pressButton(/^Spare key/);
  await fillField('Note', body);
}

test('a new note appears in the list', async () => {
  await pressButton('New note');
  await fillField('Title', 'Safe');

  await pressButton('Save');

  expect(screen.getByRole('button', { name: /^Safe,/ })).toBeVisible();
});

test('text over the limit is refused and kept whole', async () => {
  const body = 'a'.repeat(20_005);
  await editNoteBody(body);

  await pressButton('Save');

  expect(screen.getByText('Too long by 5 characters. The limit is 20,000.')).toBeVisible();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue(body);
  expect(screen.getByLabelText('Note')).not.toHaveProp('maxLength');
});

test('a failed save is shown and keeps the text', async () => {
  await editNoteBody('With Bob');
  phone.adapters.keyValueStore.remainingWriteCount = 0;

  await pressButton('Save');

  expect(screen.getByText(/This could not be saved/)).toBeVisible();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('With Bob');
});

test.each([
  ['Save', 'With Bob'],
  ['Discard changes', NOTE.body],
])('going back with unsaved text offers %s', async (buttonName, expectedBody) => {
  await editNoteBody('With Bob');

  await pressButton('Back');
  await pressButton(buttonName);

  expect(screen.getByText(expectedBody)).toBeVisible();
});

test('a note is deleted after a confirmation', async () => {
  await pressButton(/^Spare key/);

  await pressButton('Delete note');
  await pressButton('Delete');

  expect(screen.getByText('No notes yet')).toBeVisible();
});

test('the editor closes even if the Vault locks during the save', async () => {
  await editNoteBody('With Bob');
  const { keyValueStore } = phone.adapters;
  jest.spyOn(keyValueStore, 'setMany').mockImplementationOnce((entries) => {
    phone.account.vault.lockVault();
    return keyValueStore.setMany(entries);
  });

  await pressButton('Save');
  await enterPin(PIN);

  expect(screen.getByText('With Bob')).toBeVisible();
});

describe('a lock with unsaved text', () => {
  beforeEach(async () => {
    await editNoteBody('With Bob');
    await runInAct(() => phone.account.vault.lockVault());
  });

  test('removes the text from the screen', () => {
    expect(screen.queryByDisplayValue('With Bob', { includeHiddenElements: true })).toBeNull();
  });

  test('gives the text back after the PIN', async () => {
    await enterPin(PIN);

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('With Bob');
  });

  test('reopens the editor after an unlock on the tab', async () => {
    await pressButton('Back');

    await enterPin(PIN);

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('With Bob');
  });
});
