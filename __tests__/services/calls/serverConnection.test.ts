import { createCallPair, getCall } from '../../support/calls';
import { openCallWindow } from '../../support/notifications';
import { SECOND_MS } from '../../support/TestNetwork';

let network, alice, bob;

beforeEach(async () => {
  ({ network, alice, bob } = await createCallPair());
});

describe('a signal listener that fails', () => {
  test.each(['caller', 'callee'])('is attached again by the %s', async (role) => {
    const { client } = role === 'caller' ? alice : bob;
    client.failCalls('subscribeToSignals', 'server_unreachable', 2);

    await network.startCall(alice, bob);
    await network.clock.advanceTime(3 * SECOND_MS);

    expect([getCall(alice).state, getCall(bob)?.state]).toEqual(['ringing', 'ringing']);
  });

  test('is not attached again after the call has ended', async () => {
    alice.client.failCalls('subscribeToSignals', 'server_unreachable');
    await network.startCall(alice, bob);

    await network.endCall(alice);
    await network.clock.advanceTime(10 * SECOND_MS);

    expect(alice.client.getCallCount('subscribeToSignals')).toBe(1);
  });
});

describe('after a call starts ringing in the background', () => {
  beforeEach(async () => {
    bob.adapters.lifecycle.setForeground(false);
    await network.startCall(alice, bob);
  });

  test.each([
    ['the call window', () => openCallWindow(bob)],
    ['the app', () => bob.adapters.lifecycle.setForeground(true)],
  ])('opening %s keeps the connection', (_windowName, openWindow) => {
    openWindow();

    expect(bob.client.getCallCount('resetConnection')).toBe(0);
  });

  test('a network change resets the connection', () => {
    bob.adapters.network.setConnectionType('cellular');

    expect(bob.client.getCallCount('resetConnection')).toBe(1);
  });

  test('opening the app after the call resets the connection', async () => {
    await network.endCall(alice);

    bob.adapters.lifecycle.setForeground(true);

    expect(bob.client.getCallCount('resetConnection')).toBe(1);
  });
});
