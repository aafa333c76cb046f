import { screen } from '@testing-library/react-native';

import { createCallPair, getCall } from '../../support/calls';
import {
  pressCallButton,
  renderCallPair,
  renderIncomingCall,
  runCallStep,
} from '../../support/callScreens';
import { fillField, pressButton, renderApp } from '../../support/renderApp';

test.each([
  ['voice', 'Voice call'],
  ['economy', 'Economy call'],
])('an incoming %s call says before Answer that it will be recorded', async (mode, modeName) => {
  await renderIncomingCall(mode);

  expect(screen.getByRole('heading', { name: 'Bob' })).toBeOnTheScreen();
  expect(screen.getByText(modeName)).toBeOnTheScreen();
  expect(screen.getByText('This call will be recorded')).toBeOnTheScreen();
});

test('an incoming video call does not mention recording', async () => {
  await renderIncomingCall('video');

  expect(screen.getByText('Video call')).toBeOnTheScreen();
  expect(screen.queryByText(/record/i)).toBeNull();
});

test('a call that started ringing before the screens were mounted is shown', async () => {
  const { network, alice, bob } = await createCallPair();
  await network.startCall(bob, alice);

  await renderApp(alice);

  expect(screen.getByRole('button', { name: 'Answer' })).toBeOnTheScreen();
});

test('an open sheet does not cover an incoming call', async () => {
  const { network, alice, bob } = await renderCallPair();
  await fillField('Message', 'Hello');
  await pressButton('Send');
  await pressButton(/^You, Hello/);
  expect(screen.getByTestId('sheet')).toBeOnTheScreen();

  await runCallStep(network, () => network.startCall(bob, alice));

  expect(screen.queryByTestId('sheet', { includeHiddenElements: true })).toBeNull();
});

test('the second tap of a double tap on Answer does not reach End', async () => {
  const { network, bob } = await renderIncomingCall();

  await pressButton('Answer');
  await pressCallButton(network, 'End');

  expect(getCall(bob).state).toBe('active');
});

test('Decline tells the caller', async () => {
  const { network, bob } = await renderIncomingCall();

  await pressCallButton(network, 'Decline');

  expect(screen.getByText('Call declined')).toBeOnTheScreen();
  expect(getCall(bob).state).toBe('declined');
});

test.each([
  ['Answer', true],
  ['Answer without camera', false],
])('"%s" connects a video call with isCameraOn %s', async (buttonName, isCameraOn) => {
  const { network, bob } = await renderIncomingCall('video');

  await pressCallButton(network, buttonName);

  expect(getCall(bob)).toMatchObject({ state: 'active', remote: { isCameraOn } });
});

test('an answered video call keeps its layout when the cameras have opened', async () => {
  const { network, alice, bob } = await renderCallPair();
  const resumeFunctions = [alice, bob].map(({ adapters }) => adapters.webRtc.suspendCamera());
  await runCallStep(network, () => network.startCall(bob, alice, 'video'));
  await pressCallButton(network, 'Answer');
  const statusText = screen.getByText(/^Video call, /);

  await runCallStep(network, () => resumeFunctions.forEach((resumeCamera) => resumeCamera()));

  expect(screen.getByLabelText('Your camera')).toBeOnTheScreen();
  expect(statusText).toBeOnTheScreen();
});

test.each([
  ['microphone', 'voice'],
  ['camera', 'video'],
])(
  'Answer without the %s permission explains it, and the %s call keeps ringing',
  async (permission, mode) => {
    const { network, alice } = await renderIncomingCall(mode);
    alice.adapters.permissions.setStatus(permission, 'denied');

    await pressCallButton(network, 'Answer');

    expect(screen.getByText(`Porchlight needs the ${permission}`)).toBeOnTheScreen();
    expect(getCall(alice).state).toBe('ringing');
  },
);
