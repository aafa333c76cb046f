import { createCallPair, getCall, readCallHistory, recordCallStates } from '../../support/calls';

let network, alice, bob;

beforeEach(async () => {
  ({ network, alice, bob } = await createCallPair());
});

describe('when both contacts call at once', () => {
  async function crossCalls(aliceMode, bobMode) {
    await Promise.all([
      alice.account.calls.startCall(bob.id, aliceMode),
      bob.account.calls.startCall(alice.id, bobMode),
    ]);
    const [lowerId] = [getCall(alice).id, getCall(bob).id].sort();
    await network.deliverSignals();
    return lowerId;
  }

  test('both are connected in the call with the lower id', async () => {
    const id = await crossCalls('voice', 'voice');

    expect(getCall(alice)).toMatchObject({ id, state: 'active' });
    expect(getCall(bob)).toMatchObject({ id, state: 'active' });
  });

  test('each conversation gets one entry', async () => {
    await crossCalls('voice', 'voice');
    await network.endCall(alice);
    await network.clock.advanceTime(60_000);

    expect(await readCallHistory(alice, bob)).toMatchObject([{ state: 'ended' }]);
    expect(await readCallHistory(bob, alice)).toMatchObject([{ state: 'ended' }]);
  });

  test('only the person who chose video has the camera on', async () => {
    await crossCalls('video', 'voice');

    expect(alice.adapters.webRtc.listOpenDevices()).toEqual(['front camera', 'microphone']);
    expect(bob.adapters.webRtc.listOpenDevices()).toEqual(['microphone']);
  });

  test('the call is an economy call if either chose that', async () => {
    await crossCalls('video', 'economy');

    expect([getCall(alice).mode, getCall(bob).mode]).toEqual(['economy', 'economy']);
    expect(alice.adapters.webRtc.listOpenDevices()).toEqual(['microphone']);
  });
});

describe('during a call', () => {
  let carol;

  beforeEach(async () => {
    carol = await network.createPhone('Carol');
    await network.connectPhones(bob, carol);
    await network.connectCall(alice, bob);
  });

  test('a third contact gets busy and leaves a missed call', async () => {
    await network.startCall(carol, bob);

    expect(getCall(carol).state).toBe('busy');
    expect(await readCallHistory(bob, carol)).toMatchObject([{ state: 'missed' }]);
    expect(getCall(bob)).toMatchObject({ contactId: alice.id, state: 'active' });
  });

  test('a second call cannot be started', async () => {
    await expect(network.startCall(bob, carol)).rejects.toMatchObject({ code: 'call_in_progress' });
  });
});

describe('a call to a contact with two devices', () => {
  let desktop;

  beforeEach(async () => {
    desktop = await network.addSecondDevice(bob, alice);
  });

  test('rings on both, and stops on one when the other answers', async () => {
    await network.startCall(alice, bob);
    expect([getCall(bob).state, getCall(desktop).state]).toEqual(['ringing', 'ringing']);

    await network.answerCall(desktop);

    expect([getCall(alice).state, getCall(desktop).state]).toEqual(['active', 'active']);
    expect(getCall(bob)).toMatchObject({ state: 'ended', endReason: 'answered_elsewhere' });
  });

  test('keeps only the first of two simultaneous answers', async () => {
    await network.startCall(alice, bob);
    await Promise.all([network.answerCall(bob), network.answerCall(desktop)]);

    expect([getCall(alice).state, getCall(bob).state]).toEqual(['active', 'active']);
    expect(getCall(desktop).endReason).toBe('answered_elsewhere');
    expect(desktop.adapters.webRtc.listOpenDevices()).toEqual([]);
  });

  test('is declined for both by either', async () => {
    await network.startCall(alice, bob);
    await network.endCall(desktop);

    expect([getCall(alice).state, getCall(bob).state]).toEqual(['declined', 'declined']);
  });

  test('keeps ringing on one when the other quits', async () => {
    await network.startCall(alice, bob);
    await desktop.stopApp();
    await network.deliverSignals();

    expect([getCall(alice).state, getCall(bob).state]).toEqual(['ringing', 'ringing']);
  });

  test('is not missed on a device that was offline while the other answered', async () => {
    bob.setOffline(true);
    await network.startCall(alice, bob);
    await network.answerCall(desktop);
    await network.endCall(alice);
    await network.clock.advanceTime(60_000);

    bob.setOffline(false);
    await network.deliverSignals();

    expect(await readCallHistory(bob, alice)).toMatchObject([{ state: 'ended' }]);
  });

  describe('that one declined while the other timed out offline', () => {
    beforeEach(async () => {
      await alice.sendText(bob, 'Unread');
      await network.startCall(alice, bob);
      bob.setOffline(true);
      bob.adapters.webRtc.setConditions({ openPaths: [] });
      await network.endCall(desktop);
      await network.clock.advanceTime(60_000);
      bob.setOffline(false);
      await network.deliverSignals();
    });

    test('is not listed as missed', () => {
      expect(bob.getSummary(alice).lastMessage.content.state).toBe('declined');
    });

    test('is not counted as unread', () => {
      expect(bob.getSummary(alice).unreadCount).toBe(1);
    });

    test('can be deleted without changing the unread count', async () => {
      await bob.account.messages.deleteMessage(bob.getSummary(alice).lastMessage);

      expect(bob.getSummary(alice).unreadCount).toBe(1);
    });
  });

  test('does not ring on a device that comes online after the answer', async () => {
    const states = recordCallStates(bob);
    bob.setOffline(true);
    await network.startCall(alice, bob);
    await network.answerCall(desktop);

    bob.setOffline(false);
    await network.deliverSignals();

    expect(states).toEqual([]);
    expect(await readCallHistory(bob, alice)).toMatchObject([{ endReason: 'answered_elsewhere' }]);
  });
});
