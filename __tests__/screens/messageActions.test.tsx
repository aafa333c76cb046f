import { fireEvent, screen } from '@testing-library/react-native';

import { AppError } from '@/models/AppError';

import { fillField, pressButton, renderConversation, runInAct } from '../support/renderApp';

let alice, bob, original;

beforeEach(async () => {
  ({ alice, bob } = await renderConversation());
  await runInAct(async () => (original = await bob.sendText(alice, 'Lunch?')));
});

async function chooseAction(name) {
  await pressButton(/^Bob, Lunch/);
  await pressButton(name);
}

describe('a reply', () => {
  async function sendReply() {
    await chooseAction('Reply');
    await fillField('Message', 'Yes');
    await pressButton('Send');
  }

  test('shows its quote above the composer', async () => {
    await chooseAction('Reply');

    expect(screen.getByTestId('draft-quote')).toHaveTextContent(/^BobLunch\?/);
  });

  test('can be cancelled without losing its text', async () => {
    await chooseAction('Reply');
    await fillField('Message', 'Yes');

    await pressButton('Cancel reply');

    expect(screen.queryByTestId('draft-quote')).toBeNull();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Yes');
  });

  test('highlights the original when its quote is pressed', async () => {
    await sendReply();

    await pressButton('In reply to: Lunch?');

    expect(screen.getByTestId('highlighted-message')).toHaveTextContent(/^Lunch\?/);
  });

  test('loses its quoted text when the original is deleted', async () => {
    await sendReply();

    await chooseAction('Delete for me');
    await pressButton('Delete');

    expect(screen.getByText('Message not on this phone')).toBeOnTheScreen();
    expect(screen.queryByText('Lunch?')).toBeNull();
  });
});

describe('a reaction', () => {
  test('appears on the message', async () => {
    await chooseAction('Love');

    expect(screen.getByLabelText('Your reaction: Love')).toBeOnTheScreen();
  });

  test('is removed by choosing it again', async () => {
    await chooseAction('Love');

    await chooseAction('Remove Love');

    expect(screen.queryByLabelText(/Your reaction/)).toBeNull();
  });

  test('of the contact appears on an outgoing message', async () => {
    await runInAct(() => alice.sendText(bob, 'Yes'));
    const { lastMessage } = bob.getSummary(alice);

    await runInAct(() => bob.account.messages.reactions.setReaction(lastMessage, 'like'));

    expect(screen.getByLabelText('Their reaction: Like')).toBeOnTheScreen();
  });
});

test('an incoming reply quotes its original', async () => {
  bob.account.drafts.setReplyToId(alice.id, original.id);

  await runInAct(() => bob.sendText(alice, 'At noon'));

  expect(screen.getByRole('button', { name: 'In reply to: Lunch?' })).toBeOnTheScreen();
});

test('a blocked contact’s message offers neither a reply nor a reaction', async () => {
  await runInAct(() => alice.account.contacts.blockContact(bob.id));

  await pressButton(/^Bob, Lunch/);

  expect(screen.getByRole('button', { name: 'Copy' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Reply|Love)$/ })).toBeNull();
});

describe('a link', () => {
  beforeEach(() => runInAct(() => bob.sendText(alice, 'See www.example.com/menu.')));

  function pressLink() {
    const link = screen.getByText('www.example.com/menu');
    return runInAct(() => fireEvent.press(link));
  }

  test('is underlined', () => {
    const link = screen.getByText('www.example.com/menu');

    expect(link).toHaveStyle({ textDecorationLine: 'underline' });
  });

  test('opens when it is pressed', async () => {
    await pressLink();

    expect(alice.adapters.linkOpener.openedUrls).toEqual(['https://www.example.com/menu']);
  });

  test('has a button in the message’s actions', async () => {
    await pressButton(/^Bob, See/);

    await pressButton('Open example.com');

    expect(alice.adapters.linkOpener.openedUrls).toEqual(['https://www.example.com/menu']);
  });

  test('that no app opens is reported', async () => {
    const error = new AppError('link_unsupported', 'no handler for url');
    jest.spyOn(alice.adapters.linkOpener, 'openUrl').mockRejectedValue(error);

    await pressLink();

    expect(screen.getByText(/No app on this phone opens this link/)).toBeOnTheScreen();
  });
});
