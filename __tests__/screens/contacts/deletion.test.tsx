import { screen } from '@testing-library/react-native';

import { deleteContact } from '../../support/contacts';
import { listContacts } from '../../support/invites';
import { pressButton, renderConversation, runInAct } from '../../support/renderApp';

let network, alice, bob;
beforeEach(async () => {
  ({ network, alice, bob } = await renderConversation());
});

describe('the confirmation', () => {
  beforeEach(async () => {
    await pressButton('Contact details');
    await pressButton('Delete contact');
  });

  test('names what is lost', () => {
    expect(screen.getByTestId('sheet')).toHaveTextContent(
      /Delete Bob\?.*messages.*Photos, videos and files.*Recordings/,
    );
  });

  test('keeps the contact on Cancel', async () => {
    await pressButton('Cancel');
    expect(listContacts(alice)).toHaveLength(1);
  });

  test('returns to Chats without the contact', async () => {
    await pressButton('Delete contact');
    expect(screen.getByText('Bob is deleted')).toBeOnTheScreen();
    expect(screen.getByText('Invite someone you know')).toBeOnTheScreen();
  });

  test('stays open with the cause if the deletion cannot be stored', async () => {
    alice.adapters.keyValueStore.remainingWriteCount = 0;
    await pressButton('Delete contact');
    expect(screen.getByTestId('sheet')).toHaveTextContent(/space/);
  });
});

test('the deleted side is told that it needs a new invite', async () => {
  await runInAct(() => deleteContact(network, bob, alice));
  expect(await screen.findByText('You need a new invite')).toBeOnTheScreen();
});
