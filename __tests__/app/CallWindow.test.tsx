import { render, screen } from '@testing-library/react-native';

import { CallWindow } from '@/app/CallWindow';

import { createCallPair, getCall } from '../support/calls';
import { pressCallButton, runCallStep } from '../support/callScreens';

let network, alice, bob;
beforeEach(async () => {
  ({ network, alice, bob } = await createCallPair());
});

function getLockScreenState(phone) {
  return phone.adapters.lockScreen.store.getState();
}

async function renderCallWindow(phone) {
  phone.adapters.lockScreen.store.setState({ isLocked: true, isCallWindowOpen: true });
  render(<CallWindow services={phone.services} />);
  await runCallStep(network);
}

test('the window closes if no account is open', async () => {
  const phone = await network.installPhone();

  await renderCallWindow(phone);

  expect(getLockScreenState(phone).isCallWindowOpen).toBe(false);
});

describe('with a ringing call', () => {
  beforeEach(async () => {
    await network.startCall(bob, alice);
    await renderCallWindow(alice);
  });

  test('Answer connects without unlocking', async () => {
    await pressCallButton(network, 'Answer');

    expect(getCall(bob).state).toBe('active');
    expect(getLockScreenState(alice)).toEqual({ isLocked: true, isCallWindowOpen: true });
  });

  test('Decline returns to the lock screen', async () => {
    await pressCallButton(network, 'Decline');

    expect(getCall(bob).state).toBe('declined');
    expect(getLockScreenState(alice)).toEqual({ isLocked: true, isCallWindowOpen: false });
  });

  test('the window closes when the caller hangs up', async () => {
    await runCallStep(network, () => network.endCall(bob));

    expect(getLockScreenState(alice).isCallWindowOpen).toBe(false);
  });

  test('an answered call can be left only by unlocking', async () => {
    await pressCallButton(network, 'Answer');
    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();

    await pressCallButton(network, 'Unlock');

    expect(getLockScreenState(alice).isLocked).toBe(false);
  });
});
