import { screen } from '@testing-library/react-native';

import { getCall } from '../../support/calls';
import {
  advanceTime,
  pressCallButton,
  renderCallPair,
  renderOutgoingCall,
  runCallStep,
} from '../../support/callScreens';

const CALL_BUTTONS = [
  ['Voice call', 'voice'],
  ['Economy call', 'economy'],
  ['Video call', 'video'],
];

test.each(CALL_BUTTONS)('"%s" rings the contact in %s mode', async (buttonName, mode) => {
  const { network, bob } = await renderCallPair();

  await pressCallButton(network, buttonName);

  expect(screen.getByText('Ringing…')).toBeOnTheScreen();
  expect(getCall(bob)).toMatchObject({ state: 'ringing', mode });
});

test('a ringing video call shows the caller’s camera', async () => {
  const { network } = await renderCallPair();

  await pressCallButton(network, 'Video call');

  expect(screen.getByLabelText('Your camera')).toBeOnTheScreen();
});

test('a call to an offline contact says "Calling", not "Ringing"', async () => {
  const { network, bob } = await renderCallPair();
  bob.setOffline(true);

  await pressCallButton(network, 'Voice call');

  expect(screen.getByText('Calling…')).toBeOnTheScreen();
});

test('the call buttons are disabled while there is no connection', async () => {
  const { network, alice } = await renderCallPair();

  await runCallStep(network, () => alice.setOffline(true));

  expect(screen.getByText('No connection')).toBeOnTheScreen();
  for (const [name] of CALL_BUTTONS) expect(screen.getByRole('button', { name })).toBeDisabled();
});

test.each([
  ['Voice call', 'microphone'],
  ['Video call', 'camera'],
])('"%s" explains a denied %s permission and places no call', async (buttonName, permission) => {
  const { network, alice } = await renderCallPair();
  alice.adapters.permissions.setStatus(permission, 'denied');

  await pressCallButton(network, buttonName);

  expect(screen.getByText(`Porchlight needs the ${permission}`)).toBeOnTheScreen();
  expect(getCall(alice)).toBeNull();
});

test('the outcome of a declined call stays until Close', async () => {
  const { network, bob } = await renderOutgoingCall();
  await runCallStep(network, () => network.endCall(bob));
  await advanceTime(network, 60_000);
  expect(screen.getByText('Can’t talk right now')).toBeOnTheScreen();

  await pressCallButton(network, 'Close');

  expect(screen.getByRole('button', { name: /^Call declined/ })).toBeOnTheScreen();
});

test('Call again repeats an unanswered call', async () => {
  const { network, bob } = await renderOutgoingCall();
  await runCallStep(network, () => network.clock.advanceTime(60_000));
  expect(screen.getByText('No answer')).toBeOnTheScreen();

  await pressCallButton(network, 'Call again');

  expect(getCall(bob).state).toBe('ringing');
});

test('Call again is disabled while there is no connection', async () => {
  const { network, alice, bob } = await renderOutgoingCall();
  await runCallStep(network, () => network.endCall(bob));

  await runCallStep(network, () => alice.setOffline(true));

  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Call again' })).toBeDisabled();
});
