import { screen } from '@testing-library/react-native';

import { fillField, pressButton, renderConversation } from '../support/renderApp';

async function renderContactDetails() {
  const phones = await renderConversation();
  await pressButton('Contact details');
  return phones;
}

async function renameContact(label) {
  await pressButton('Rename');
  await fillField('What do you call them?', label);
  await pressButton('Save');
}

async function blockContact() {
  await pressButton('Block');
  await screen.findByText('Block Bob?');
  await pressButton('Block');
}

test('the safety number equals the one on the contact’s phone', async () => {
  const { alice, bob } = await renderContactDetails();

  expect(screen.getByTestId('safety-number')).toHaveTextContent(
    bob.account.contacts.getContact(alice.id).safetyNumber,
  );
});

test('a new name appears in the conversation', async () => {
  await renderContactDetails();

  await renameContact('Dad');
  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Dad' })).toBeOnTheScreen();
});

test('a blank name is refused', async () => {
  await renderContactDetails();

  await renameContact('  ');

  expect(screen.getByRole('alert')).toHaveTextContent('Type a name first.');
});

test('a block replaces the composer', async () => {
  await renderContactDetails();

  await blockContact();
  await pressButton('Back');

  expect(screen.getByText('You blocked Bob')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('Unblock in the conversation restores the composer', async () => {
  await renderContactDetails();
  await blockContact();
  await pressButton('Back');

  await pressButton('Unblock');

  expect(screen.getByLabelText('Message')).toBeOnTheScreen();
});
