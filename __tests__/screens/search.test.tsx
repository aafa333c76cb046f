import { fireEvent, screen } from '@testing-library/react-native';

import { seedMessages } from '../support/backups';
import {
  fillField,
  openConversation,
  pressButton,
  renderApp,
  runInAct,
} from '../support/renderApp';
import { TestNetwork } from '../support/TestNetwork';

let alice, bob;

beforeEach(async () => {
  ({ alice, bob } = await new TestNetwork().createContactPair());
  await seedMessages(alice, bob, 100, (index) => (index === 5 ? 'At the café' : `Note ${index}`));
  await renderApp(alice);
  await openConversation('Bob');
  await pressButton('Contact details');
  await pressButton('Search this chat');
});

test('a query with no match says what to try', async () => {
  await fillField('Words to find', 'harbour');

  expect(screen.getByText('Check the spelling, or try fewer words.')).toBeOnTheScreen();
});

test('reaching the end of the results continues the search', async () => {
  await fillField('Words to find', 'note');

  await runInAct(() => fireEvent(screen.getByTestId('search-results'), 'endReached'));

  expect(screen.getByText('99 messages found')).toBeOnTheScreen();
});

test('a failed search is retried by a tap', async () => {
  jest.spyOn(alice.adapters.keyValueStore, 'getMany').mockRejectedValueOnce(new Error('I/O error'));
  await fillField('Words to find', 'cafe');

  await pressButton(/Not all messages could be searched/);

  expect(screen.getByText('1 message found')).toBeOnTheScreen();
});

describe('after a result is opened', () => {
  beforeEach(async () => {
    await fillField('Words to find', 'CAFE');
    await pressButton(/^Bob, At the café/);
  });

  test('its message is highlighted', () => {
    expect(screen.getByTestId('highlighted-message')).toHaveTextContent(/^At the café/);
  });

  test('Back returns to the results', async () => {
    await pressButton('Back');

    expect(screen.getByText('1 message found')).toBeOnTheScreen();
  });

  test('Newest shows the newest message', async () => {
    await pressButton('Newest');

    expect(screen.getByText('Note 99')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Newest' })).toBeNull();
  });

  test('sending shows the sent message', async () => {
    await fillField('Message', 'Found it');

    await pressButton('Send');

    expect(screen.getByText('Found it')).toBeOnTheScreen();
  });

  test('an incoming message does not move the list', async () => {
    await runInAct(() => bob.sendText(alice, 'Hello'));

    expect(screen.getByText('At the café')).toBeOnTheScreen();
  });
});
