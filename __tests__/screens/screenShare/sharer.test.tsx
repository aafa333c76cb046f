import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { ALLOW_DELAY_MS } from '@/screens/screenShare/views/ControlRequestSheet';
import { REOPEN_DELAY_MS } from '@/services/screenShare/RemoteInputGate';
import { lightColors } from '@/theme/colors';

import { getCall } from '../../support/calls';
import {
  advanceTime,
  pressCallButton,
  renderCallPair,
  runCallStep,
  toggleCallSwitch,
} from '../../support/callScreens';
import { pressButton, pressTab } from '../../support/renderApp';
import { getControlStates, getShareState, TAP } from '../../support/screenShare';

/** Alice is in a call with Bob, whom she added `contactAgeMs` ago. */
async function renderCall({ mode = 'voice', contactAgeMs = 0 } = {}) {
  const { network, alice, bob } = await renderCallPair();
  alice.adapters.clock.shiftWallTime(contactAgeMs);
  await runCallStep(network, () => network.startCall(bob, alice, mode));
  await pressCallButton(network, 'Answer');
  return { network, alice, bob };
}

async function renderRequest(options = {}) {
  const phones = await renderCall(options);
  await pressCallButton(phones.network, 'Share screen');
  await runCallStep(phones.network, () => phones.bob.account.screenShare.requestControl());
  return phones;
}

async function pressAllow(network) {
  await advanceTime(network, ALLOW_DELAY_MS);
  await pressCallButton(network, 'Allow');
}

async function renderControlledCall(options = {}) {
  const phones = await renderRequest(options);
  await pressAllow(phones.network);
  return phones;
}

/** Alice is controlled, and in her conversation with Bob. */
async function renderControlledConversation() {
  const phones = await renderControlledCall();
  await pressCallButton(phones.network, 'Back');
  return phones;
}

async function renderControlledInviteEntry() {
  await renderControlledConversation();
  await pressButton('Back');
  await pressButton('Invite');
  await pressButton('I have an invite');
}

/** Returns `applied`, or the refusal that Bob receives. */
async function sendRemoteTap({ network, alice, bob }) {
  await runCallStep(network, () => network.clock.advanceTime(REOPEN_DELAY_MS));
  await runCallStep(network, () => bob.account.screenShare.sendInput(TAP));
  const isApplied = alice.adapters.inputInjector.appliedInputs.length > 0;
  return isApplied ? 'applied' : getShareState(bob).inputRefusal;
}

function expectPrimaryAction(name: string) {
  const [firstButton] = within(screen.getByTestId('sheet')).getAllByRole('button');
  expect(firstButton).toHaveAccessibleName(name);
  expect(firstButton).toHaveStyle({ backgroundColor: lightColors.primary });
}

describe('starting', () => {
  test('a denied capture says that it needs permission', async () => {
    const { network, alice } = await renderCall();
    alice.adapters.screenCapture.hasConsent = false;

    await pressCallButton(network, 'Share screen');

    expect(screen.getByText('Screen sharing needs permission')).toBeOnTheScreen();
  });

  test('an economy call shares only after the switch is confirmed', async () => {
    const { network, bob } = await renderCall({ mode: 'economy' });

    await pressCallButton(network, 'Share screen');
    expect(getShareState(bob).share).toBeNull();
    await pressCallButton(network, 'Switch and share');

    expect(getShareState(bob).share.sharer).toBe('them');
  });

  test('the status replaces the sharing chip where little height is left', async () => {
    const { network } = await renderCall();
    await pressCallButton(network, 'Share screen');

    const layoutEvent = { nativeEvent: { layout: { height: 90 } } };
    await fireEvent(screen.getByText('Sharing your screen'), 'layout', layoutEvent);

    expect(screen.getByText('Screen shared')).toBeOnTheScreen();
  });

  test('offers the permission for pointing in other apps', async () => {
    const { network, alice } = await renderCall();
    await pressCallButton(network, 'Share screen');

    await pressButton('Set up');

    expect(alice.adapters.pointerOverlay.hasPermission()).toBe(true);
  });
});

describe('the request for control', () => {
  test('warns about a contact added less than a day ago, with Deny as the primary action', async () => {
    await renderRequest({ contactAgeMs: 3 * millisecondsInHour });

    expect(screen.getByText('You added Bob only 3 hours ago')).toBeOnTheScreen();
    expect(screen.getByText(/^Scammers pretend/)).toBeOnTheScreen();
    expectPrimaryAction('Deny');
  });

  test('has Allow as the primary action for an older contact', async () => {
    await renderRequest({ contactAgeMs: millisecondsInDay });

    expectPrimaryAction('Allow');
  });

  test('cannot be allowed in its first second', async () => {
    await renderRequest();

    expect(screen.getByRole('button', { name: 'Allow' })).toBeDisabled();
  });

  test('offers Stop sharing when it is repeated', async () => {
    const { network, bob } = await renderRequest();
    await pressCallButton(network, 'Deny');
    await runCallStep(network, () => bob.account.screenShare.requestControl());

    await pressCallButton(network, 'Stop sharing');

    expect(getShareState(bob).share).toBeNull();
  });

  test('leads to the system settings without the accessibility permission', async () => {
    const { network, alice } = await renderRequest();
    alice.adapters.inputInjector.setPermission(false);
    await pressAllow(network);

    await pressButton('Open Accessibility');
    await pressButton('Open App info');

    expect(alice.adapters.inputInjector.openedPages).toEqual(['accessibility', 'app_info']);
  });
});

describe('while controlled', () => {
  test('the banner stops control from another screen', async () => {
    const { network, alice, bob } = await renderControlledConversation();

    await pressCallButton(network, 'Stop');

    expect(getControlStates(alice, bob)).toEqual(['stopped', 'stopped']);
  });

  test('Stop takes effect before the touch is released', async () => {
    const { network, alice } = await renderControlledCall();
    const stopButton = screen.getByRole('button', { name: 'Stop' });

    await runCallStep(network, () => fireEvent(stopButton, 'pressIn'));

    expect(alice.adapters.inputInjector.grant).toBeNull();
  });

  test('input works in a conversation', async () => {
    expect(await sendRemoteTap(await renderControlledConversation())).toBe('applied');
  });

  test.each([
    ['Chats', 'applied'],
    ['Recordings', 'protected'],
    ['Vault', 'protected'],
    ['Settings', 'protected'],
  ])('input on the %s tab is %s', async (tabName, expectedResult) => {
    const phones = await renderControlledConversation();
    await pressButton('Back');

    await pressTab(tabName);

    expect(await sendRemoteTap(phones)).toBe(expectedResult);
  });

  test('input is refused while a sheet is open', async () => {
    const phones = await renderControlledConversation();

    await pressButton(/^Attach/);

    expect(await sendRemoteTap(phones)).toBe('protected');
  });

  test('the Invite screen hides its code and link', async () => {
    await renderControlledConversation();
    await pressButton('Back');

    await pressButton('Invite');

    expect(await screen.findByText('Hidden while you share your screen')).toBeOnTheScreen();
    expect(screen.queryByText(/invite#/)).toBeNull();
    expect(screen.queryByLabelText('Invite code')).toBeNull();
  });

  test('an invite link cannot be typed or pasted', async () => {
    await renderControlledInviteEntry();

    expect(screen.getByText('Did they send a link?')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Invite link')).toBeNull();
    expect(screen.queryByRole('button', { name: 'Paste link' })).toBeNull();
  });

  test('the code scanner is hidden', async () => {
    await renderControlledInviteEntry();

    await pressButton('Scan code');

    await waitFor(() => expect(screen.queryByText('Did they send a link?')).toBeNull());
    expect(screen.getByText('Hidden while you share your screen')).toBeOnTheScreen();
    expect(screen.queryByText('Point the camera at the code')).toBeNull();
  });
});

describe('the camera and microphone of a controlled phone', () => {
  test('a tap on Camera leaves the camera off', async () => {
    const { network, alice } = await renderControlledCall();

    await toggleCallSwitch(network, 'Camera');

    expect(getCall(alice).local.isCameraOn).toBe(false);
  });

  test('the confirmation refuses remote input', async () => {
    const phones = await renderControlledCall();

    await toggleCallSwitch(phones.network, 'Camera');

    expect(await sendRemoteTap(phones)).toBe('protected');
  });

  test('the camera turns on when the owner confirms', async () => {
    const { network, alice } = await renderControlledCall();
    await toggleCallSwitch(network, 'Camera');

    await pressCallButton(network, 'Turn on camera');

    expect(getCall(alice).local.isCameraOn).toBe(true);
  });

  test('switching the camera asks the owner', async () => {
    const { network } = await renderControlledCall({ mode: 'video' });

    await pressCallButton(network, 'Switch camera');

    expect(screen.getByText('Show Bob your other camera?')).toBeOnTheScreen();
  });

  test('a second tap on Mute leaves the microphone muted', async () => {
    const { network, alice } = await renderControlledCall();
    await toggleCallSwitch(network, 'Mute');

    await toggleCallSwitch(network, 'Mute');

    expect(getCall(alice).local.isMuted).toBe(true);
  });
});
