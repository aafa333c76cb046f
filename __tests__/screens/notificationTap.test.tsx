import { screen } from '@testing-library/react-native';

import { getNotifications } from '../support/notifications';
import { pressTab, renderApp, runInAct } from '../support/renderApp';
import { TestNetwork } from '../support/TestNetwork';

let alice, bob;
beforeEach(async () => {
  const network = new TestNetwork();
  ({ alice, bob } = await network.createContactPair());
  await bob.sendText(alice, 'Hello');
  await network.waitUntil(() => getNotifications(alice).length > 0);
});

test('a tap that launches the UI opens the conversation', async () => {
  alice.adapters.notifier.pressAction('open_conversation', bob.id);

  await renderApp(alice);

  expect(await screen.findByRole('button', { name: 'Contact details' })).toBeOnTheScreen();
});

test('a tap opens the conversation from another screen', async () => {
  await renderApp(alice);
  await pressTab('Settings');

  await runInAct(() => alice.adapters.notifier.pressAction('open_conversation', bob.id));

  expect(screen.getByRole('button', { name: 'Contact details' })).toBeOnTheScreen();
});
