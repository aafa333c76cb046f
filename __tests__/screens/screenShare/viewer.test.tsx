import { fireEvent, screen } from '@testing-library/react-native';

import { CallTestNetwork } from '../../support/calls';
import { pressCallButton, renderActiveCall, runCallStep } from '../../support/callScreens';
import { fillField, renderApp } from '../../support/renderApp';
import { getControlStates, getShareState } from '../../support/screenShare';

const TOUCH = {
  nativeEvent: { locationX: 90, locationY: 370, pageX: 90, pageY: 370, timestamp: 0 },
};

async function renderSharedScreen() {
  const phones = await renderActiveCall();
  phones.bob.services.remoteInputGate.setRoute('Chats');
  await runCallStep(phones.network, () => phones.bob.account.screenShare.startSharing());
  firePictureEvent('layout', { nativeEvent: { layout: { width: 360, height: 740 } } });
  return { ...phones, injector: phones.bob.adapters.inputInjector };
}

async function obtainAllow({ network, bob }) {
  await pressCallButton(network, 'Request control');
  await runCallStep(network, () => bob.account.screenShare.allowControl());
}

async function renderControlledScreen() {
  const phones = await renderSharedScreen();
  await obtainAllow(phones);
  return phones;
}

function firePictureEvent(eventName: string, event: unknown) {
  fireEvent(screen.getByLabelText('Bob’s screen'), eventName, event);
}

test('a tap without a grant points', async () => {
  const { network, bob } = await renderSharedScreen();

  firePictureEvent('responderGrant', TOUCH);
  await runCallStep(network, () => firePictureEvent('responderRelease', TOUCH));

  expect(getShareState(bob).pointer).toEqual({ x: 0.25, y: 0.5 });
});

test('a touch that began before Allow does not become input', async () => {
  const phones = await renderSharedScreen();

  firePictureEvent('responderGrant', TOUCH);
  await obtainAllow(phones);
  await runCallStep(phones.network, () => firePictureEvent('responderRelease', TOUCH));

  expect(phones.injector.appliedInputs).toEqual([]);
});

test('Back, Home and Recents reach the shared phone', async () => {
  const { network, injector } = await renderControlledScreen();

  for (const name of ['Back', 'Home', 'Recents']) await pressCallButton(network, name);

  expect(injector.appliedInputs.map(({ key }) => key)).toEqual(['back', 'home', 'recents']);
});

test('text after Enter deletes nothing that was typed before it', async () => {
  const { network, injector } = await renderControlledScreen();
  await pressCallButton(network, 'Type');

  await fillField('Type on Bob’s phone', 'Hi');
  await pressCallButton(network, 'Enter');
  await fillField('Type on Bob’s phone', 'नमस्ते');
  await runCallStep(network);

  expect(injector.appliedInputs).toEqual([
    { type: 'text', deleteCount: 0, text: 'Hi' },
    { type: 'key', key: 'enter' },
    { type: 'text', deleteCount: 0, text: 'नमस्ते' },
  ]);
});

test('the banner stays above the call controls, and stops control', async () => {
  const { network, alice, bob } = await renderControlledScreen();
  await pressCallButton(network, 'Call');

  await pressCallButton(network, 'Stop');

  expect(getControlStates(alice, bob)).toEqual(['stopped', 'stopped']);
});

test('View screen leads back from the call controls', async () => {
  const { network } = await renderSharedScreen();
  await pressCallButton(network, 'Call');

  await pressCallButton(network, 'View screen');

  expect(screen.getByLabelText('Bob’s screen')).toBeOnTheScreen();
});

test('the helper sees the steps for the accessibility permission', async () => {
  const phones = await renderSharedScreen();
  phones.injector.setPermission(false);

  await obtainAllow(phones);

  expect(screen.getByText('Read these steps to Bob.')).toBeOnTheScreen();
  expect(screen.getByText(/Allow restricted settings/)).toBeOnTheScreen();
});

test('an iPhone’s screen has an explanation in place of Request control', async () => {
  const network = new CallTestNetwork();
  const alice = await network.createPhone('Alice');
  const bob = await network.createPhone('Bob', { inputInjector: null, pointerOverlay: null });
  await network.connectPhones(alice, bob);
  await network.connectCall(alice, bob);
  await renderApp(alice);

  await runCallStep(network, () => bob.account.screenShare.startSharing());

  expect(screen.getByText('iPhones and computers can’t be controlled')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Request control' })).toBeNull();
});
