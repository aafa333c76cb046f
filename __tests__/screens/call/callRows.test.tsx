import { screen } from '@testing-library/react-native';

import { createCallPair, getCall } from '../../support/calls';
import { pressCallButton, renderActiveCall, runCallStep } from '../../support/callScreens';
import { openConversation, pressButton, renderApp } from '../../support/renderApp';

/** Renders Alice's Chats after she has missed an economy call. */
async function renderMissedCall() {
  const { network, alice, bob } = await createCallPair();
  await network.startCall(bob, alice, 'economy');
  await network.endCall(bob);
  await renderApp(alice);
  return { network, alice, bob };
}

test('Chats shows a missed call as unread', async () => {
  await renderMissedCall();

  expect(screen.getByRole('button', { name: /^Bob, 1 .+, Missed call/ })).toBeOnTheScreen();
});

test('Call back returns a missed call in its mode', async () => {
  const { network, bob } = await renderMissedCall();
  await openConversation('Bob');

  await pressCallButton(network, 'Call back');

  expect(getCall(bob)).toMatchObject({ state: 'ringing', mode: 'economy' });
});

test('Call back is not offered for a blocked contact', async () => {
  const { network, alice, bob } = await renderMissedCall();
  await openConversation('Bob');

  await runCallStep(network, () => alice.account.contacts.blockContact(bob.id));

  expect(screen.queryByRole('button', { name: 'Call back' })).toBeNull();
});

test('the options of an answered call include Call back', async () => {
  const { network, bob } = await renderActiveCall();
  await pressCallButton(network, 'End');
  await pressCallButton(network, 'Close');

  await pressButton(/^Voice call at /);
  await pressCallButton(network, 'Call back');

  expect(getCall(bob).state).toBe('ringing');
});
