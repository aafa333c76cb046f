import { fireEvent, screen, within } from '@testing-library/react-native';

import { MIN_RECORDING_FREE_SPACE_BYTES } from '@/models/recording';
import { DISMISS_DELAY_MS } from '@/screens/call/views/useAutoDismiss';

import { getCall } from '../../support/calls';
import {
  advanceTime,
  pressCallButton,
  renderActiveCall,
  runCallStep,
  toggleCallSwitch,
} from '../../support/callScreens';

test('an active call shows its duration, its path and the recording indicator', async () => {
  const { network } = await renderActiveCall();

  await advanceTime(network, 1000);
  await advanceTime(network, 1000);

  expect(screen.getByText('Voice call, 0:02')).toBeOnTheScreen();
  expect(screen.getByText('direct')).toBeOnTheScreen();
  expect(screen.getByText('Recording')).toBeOnTheScreen();
});

test('End says that the call ended, then returns to the conversation', async () => {
  const { network } = await renderActiveCall();
  await advanceTime(network, 19_300);

  await pressCallButton(network, 'End');
  expect(screen.getByText('Call ended')).toBeOnTheScreen();
  await advanceTime(network, DISMISS_DELAY_MS);

  expect(screen.getByRole('button', { name: /^Voice call at .+, 20\ssec$/ })).toBeOnTheScreen();
});

test('a call that ends in its first second shows no duration', async () => {
  const { network, bob } = await renderActiveCall();
  await advanceTime(network, 200);

  await runCallStep(network, () => network.endCall(bob));

  expect(screen.getByText('Call ended')).toBeOnTheScreen();
  expect(screen.queryByText(/\ssec$/)).toBeNull();
});

describe('the controls', () => {
  test('Mute mutes the microphone and says so', async () => {
    const { network, bob } = await renderActiveCall();

    await toggleCallSwitch(network, 'Mute');

    expect(screen.getByRole('switch', { name: 'Mute' })).toBeChecked();
    expect(screen.getByText('You are muted')).toBeOnTheScreen();
    expect(getCall(bob).remote.isMuted).toBe(true);
  });

  test('Speaker routes the call to the loudspeaker', async () => {
    const { network, alice } = await renderActiveCall();

    await toggleCallSwitch(network, 'Speaker');

    expect(getCall(alice).isSpeakerOn).toBe(true);
  });

  test('Camera shows the self view and turns the speaker on', async () => {
    const { network } = await renderActiveCall();

    await toggleCallSwitch(network, 'Camera');

    expect(screen.getByLabelText('Your camera')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Speaker' })).toBeChecked();
  });

  test('Camera explains a denied permission and stays off', async () => {
    const { network, alice } = await renderActiveCall();
    alice.adapters.permissions.setStatus('camera', 'denied');

    await toggleCallSwitch(network, 'Camera');

    expect(screen.getByText('Porchlight needs the camera')).toBeOnTheScreen();
    expect(alice.adapters.webRtc.listOpenDevices()).toEqual(['microphone']);
  });

  test('a camera that fails to open is reported', async () => {
    const { network, alice } = await renderActiveCall();
    alice.adapters.webRtc.failingKinds = ['video'];

    await toggleCallSwitch(network, 'Camera');

    expect(screen.getByText(/^The camera could not be turned on/)).toBeOnTheScreen();
  });

  test('Switch changes to the back camera', async () => {
    const { network, alice } = await renderActiveCall('video');

    await pressCallButton(network, 'Switch camera');

    expect(alice.adapters.webRtc.listOpenDevices()).toEqual(['back camera', 'microphone']);
  });

  test.each([
    ['Camera', 'voice', toggleCallSwitch],
    ['Switch camera', 'video', pressCallButton],
  ])('Camera is off after %s has failed', async (name, mode, pressControl) => {
    const { network, alice } = await renderActiveCall(mode);
    alice.adapters.webRtc.failingKinds = ['video'];

    await pressControl(network, name);

    expect(screen.getByRole('switch', { name: 'Camera' })).not.toBeChecked();
  });
});

describe('while the camera opens', () => {
  let network, alice, resumeCamera;

  beforeEach(async () => {
    ({ network, alice } = await renderActiveCall());
    resumeCamera = alice.adapters.webRtc.suspendCamera();
    await toggleCallSwitch(network, 'Camera');
  });

  test('Camera is already on', () => {
    expect(screen.getByRole('switch', { name: 'Camera' })).toBeChecked();
  });

  test('a second tap on Camera keeps the camera closed', async () => {
    await toggleCallSwitch(network, 'Camera');
    await runCallStep(network, resumeCamera);

    expect(alice.adapters.webRtc.listOpenDevices()).toEqual(['microphone']);
  });

  test('a second tap on Camera leaves the speaker off', async () => {
    await toggleCallSwitch(network, 'Camera');
    await runCallStep(network, resumeCamera);

    expect(screen.getByRole('switch', { name: 'Speaker' })).not.toBeChecked();
  });
});

test('the remote video is shown only while the other camera is on', async () => {
  const { network, bob } = await renderActiveCall('video');
  expect(screen.getByLabelText('Bob’s camera')).toBeOnTheScreen();

  await runCallStep(network, () => bob.account.calls.setCameraOn(false));

  expect(screen.queryByLabelText('Bob’s camera')).toBeNull();
});

test('a video call says when the other microphone is off', async () => {
  const { network, bob } = await renderActiveCall('video');

  await runCallStep(network, () => bob.account.calls.setMuted(true));

  expect(screen.getByText('Microphone off')).toBeOnTheScreen();
});

test('an icon replaces the mute chip where little height is left', async () => {
  const { network, bob } = await renderActiveCall();
  await runCallStep(network, () => bob.account.calls.setMuted(true));

  const layoutEvent = { nativeEvent: { layout: { height: 90 } } };
  await fireEvent(screen.getByText('Bob is muted'), 'layout', layoutEvent);

  expect(screen.queryByText('Bob is muted')).toBeNull();
  expect(screen.getByRole('img', { name: 'Bob is muted' })).toBeOnTheScreen();
});

describe('the recording', () => {
  test('stops with a notice when the camera is turned on', async () => {
    const { network } = await renderActiveCall();

    await toggleCallSwitch(network, 'Camera');

    expect(screen.getByText('Recording stopped. Video calls are not recorded.')).toBeOnTheScreen();
    expect(screen.queryByText('Recording')).toBeNull();
  });

  test('is still indicated when only the other side has space for it', async () => {
    const { network, alice } = await renderActiveCall();

    alice.adapters.fileSystem.freeSpaceBytes = MIN_RECORDING_FREE_SPACE_BYTES - 1;
    await advanceTime(network, 2000);

    expect(screen.getByText(/^This phone is almost full/)).toBeOnTheScreen();
    expect(screen.getByText('Recording')).toBeOnTheScreen();
  });

  test('has a failure notice that OK dismisses', async () => {
    const { network, alice } = await renderActiveCall();
    alice.adapters.callRecorder.failingMethod = 'readAudio';
    await advanceTime(network, 2000);
    expect(screen.getByText(/^This phone could not record/)).toBeOnTheScreen();

    await pressCallButton(network, 'OK');

    expect(screen.queryByText(/^This phone could not record/)).toBeNull();
  });
});

describe('on a failing link', () => {
  async function renderFailingCall(mode, conditions) {
    const phones = await renderActiveCall(mode);
    await advanceTime(phones.network, 1000);
    phones.alice.adapters.webRtc.setConditions(conditions);
    await advanceTime(phones.network, 24_000);
    return phones;
  }

  test('one tap switches a voice call to economy', async () => {
    const { network, bob } = await renderFailingCall('voice', { concealedRatio: 0.3 });

    await pressCallButton(network, 'Switch to economy');

    expect(screen.getByText(/^Economy call, /)).toBeOnTheScreen();
    expect(getCall(bob).mode).toBe('economy');
  });

  test('one tap replaces an economy call with push-to-talk', async () => {
    const { network, bob } = await renderFailingCall('economy', { concealedRatio: 0.3 });

    await pressCallButton(network, 'End call and use Talk');

    expect(screen.getByRole('heading', { name: 'Talk to Bob' })).toBeOnTheScreen();
    expect(getCall(bob).state).toBe('ended');
  });

  test('an outage says "Reconnecting"', async () => {
    await renderFailingCall('voice', { openPaths: [] });

    expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
  });
});

describe('after Back', () => {
  const queryCallBar = () => screen.queryByRole('button', { name: /^Return to call/ });

  async function renderHiddenCall() {
    const phones = await renderActiveCall();
    await pressCallButton(phones.network, 'Back');
    return phones;
  }

  test('the call continues, with a bar that shows the recording indicator', async () => {
    const { bob } = await renderHiddenCall();

    expect(getCall(bob).state).toBe('active');
    expect(within(queryCallBar()).getByText('Recording')).toBeOnTheScreen();
  });

  test('the bar leads back to the call from any screen', async () => {
    const { network } = await renderHiddenCall();
    await pressCallButton(network, 'Contact details');

    await pressCallButton(network, /^Return to call/);

    expect(screen.getByRole('button', { name: 'End' })).toBeOnTheScreen();
    expect(queryCallBar()).toBeNull();
  });

  test('the bar says that the call ended, then disappears', async () => {
    const { network, bob } = await renderHiddenCall();

    await runCallStep(network, () => network.endCall(bob));
    expect(within(queryCallBar()).getByText('Call ended')).toBeOnTheScreen();
    await advanceTime(network, DISMISS_DELAY_MS);

    expect(queryCallBar()).toBeNull();
  });
});
