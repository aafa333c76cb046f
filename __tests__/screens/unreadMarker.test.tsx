import { screen } from '@testing-library/react-native';

import { openConversation, pressButton, renderConversation, runInAct } from '../support/renderApp';

let alice, bob;

beforeEach(async () => {
  ({ alice, bob } = await renderConversation());
  await runInAct(() => bob.sendText(alice, 'Already read'));
});

async function receiveTexts(messageCount) {
  await runInAct(async () => {
    for (let index = 0; index < messageCount; index += 1)
      await bob.sendText(alice, `Unread ${index}.`);
  });
}

async function reopenWithUnread(messageCount) {
  await pressButton('Back');
  await receiveTexts(messageCount);
  await openConversation('Bob');
}

test('a message that arrives in the open conversation has no marker', () => {
  expect(screen.getByTestId('message-list')).not.toHaveTextContent(/New messages/);
});

test('one marker precedes the first unread message', async () => {
  await reopenWithUnread(2);

  expect(screen.getAllByText('New messages')).toHaveLength(1);
  expect(screen.getByTestId('message-list')).toHaveTextContent(/New messagesUnread 0/);
});

test('the marker is gone on the next visit', async () => {
  await reopenWithUnread(2);

  await reopenWithUnread(0);

  expect(screen.getByTestId('message-list')).not.toHaveTextContent(/New messages/);
});

test('messages that arrive in the background get the marker', async () => {
  await runInAct(() => alice.adapters.lifecycle.setForeground(false));
  await receiveTexts(2);

  await runInAct(() => alice.adapters.lifecycle.setForeground(true));

  expect(screen.getByTestId('message-list')).toHaveTextContent(/New messagesUnread 0/);
});

test('a button leads to a marker above the viewport', async () => {
  await reopenWithUnread(45);

  await pressButton('First new message');

  expect(screen.getByTestId('message-list')).toHaveTextContent(/New messagesUnread 0/);
});
