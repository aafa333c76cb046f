import { isBeingRecorded } from '@/models/call';
import { messageRecords } from '@/services/messaging/records';

import { CALLS, getSignalsPath } from '../../../dev/fakes/server/createFakeCallGateway';
import {
  createCallPair,
  getCall,
  getNewestConnection,
  readCallHistory,
  recordCallStates,
} from '../../support/calls';
import { deleteContact } from '../../support/contacts';
import { DAY_MS } from '../../support/TestNetwork';

let network, alice, bob;

beforeEach(async () => {
  ({ network, alice, bob } = await createCallPair());
});

describe('an answered call', () => {
  test('passes through its states in order on both sides', async () => {
    const callerStates = recordCallStates(alice);
    const calleeStates = recordCallStates(bob);

    await network.connectCall(alice, bob);
    await network.endCall(bob);

    expect(callerStates).toEqual(['calling', 'ringing', 'connecting', 'active', 'ended']);
    expect(calleeStates).toEqual(['ringing', 'connecting', 'active', 'ended']);
  });

  test('indicates recording while the recorders are still starting', async () => {
    for (const { adapters } of [alice, bob]) {
      jest.spyOn(adapters.callRecorder, 'startRecording').mockReturnValue(new Promise(() => {}));
    }

    await network.connectCall(alice, bob);

    expect([alice, bob].map(getCall).map(isBeingRecorded)).toEqual([true, true]);
  });

  test('records no error', async () => {
    await network.connectCall(alice, bob);
    await network.endCall(bob);

    expect(alice.services.crashLog.exportText() + bob.services.crashLog.exportText()).toBe('');
  });

  test('appears once in both conversations, with its duration', async () => {
    await network.connectCall(alice, bob, 'economy');
    await network.clock.advanceTime(19_000);
    await network.endCall(alice);

    const entry = { kind: 'call', mode: 'economy', state: 'ended', durationMs: 20_000 };
    expect(await readCallHistory(alice, bob)).toMatchObject([{ ...entry, direction: 'out' }]);
    expect(await readCallHistory(bob, alice)).toMatchObject([{ ...entry, direction: 'in' }]);
  });

  test('is not unread', async () => {
    await network.connectCall(alice, bob);
    await network.endCall(alice);

    expect(bob.getSummary(alice).unreadCount).toBe(0);
  });

  test('has a duration that a change of the wall clock does not affect', async () => {
    await network.connectCall(alice, bob);
    alice.adapters.clock.shiftWallTime(-DAY_MS);
    await network.endCall(alice);

    expect(getCall(alice).durationMs).toBe(1000);
  });

  test.each([-5, 5])('connects when one clock is off by %i days', async (dayCount) => {
    alice.adapters.clock.shiftWallTime(dayCount * DAY_MS);

    await network.connectCall(alice, bob);

    expect([getCall(alice).state, getCall(bob).state]).toEqual(['active', 'active']);
  });

  test('stays up when Answer is tapped twice', async () => {
    await network.startCall(alice, bob);
    await Promise.all([network.answerCall(bob), network.answerCall(bob)]);
    await network.clock.advanceTime(10_000);

    expect([getCall(alice).state, getCall(bob).state]).toEqual(['active', 'active']);
    expect(bob.adapters.webRtc.listOpenDevices()).toEqual(['microphone']);
  });

  test('closes every device and connection when it ends', async () => {
    await network.connectCall(alice, bob, 'video');
    await network.endCall(alice);

    for (const phone of [alice, bob]) {
      expect(phone.adapters.webRtc.listOpenDevices()).toEqual([]);
      expect(getNewestConnection(phone).isClosed).toBe(true);
    }
  });

  test('leaves no document on the server', async () => {
    await network.connectCall(alice, bob);
    const signalsPath = getSignalsPath(getCall(alice).id);
    expect(network.server.documents.query(signalsPath)).not.toEqual([]);

    await network.endCall(bob);
    await network.clock.advanceTime(5000);

    expect(network.server.documents.query(CALLS)).toEqual([]);
    expect(network.server.documents.query(signalsPath)).toEqual([]);
  });
});

describe('while a call rings', () => {
  test('the callee opens no microphone or camera', async () => {
    await network.startCall(alice, bob, 'video');

    expect(getCall(bob).state).toBe('ringing');
    expect(bob.adapters.webRtc.listOpenDevices()).toEqual([]);
  });

  test.each(['microphone', 'camera'])('the caller does not send its %s', async (slot) => {
    await network.startCall(alice, bob, 'video');

    expect(getNewestConnection(alice).isSending(slot)).toBe(false);
  });

  test.each([
    ['voice', true],
    ['economy', true],
    ['video', false],
  ])('the callee of a %s call sees isRecording = %s', async (mode, isRecording) => {
    await network.startCall(alice, bob, mode);

    expect(getCall(bob).remote.isRecording).toBe(isRecording);
  });

  test('declining ends it on both sides', async () => {
    await network.startCall(alice, bob);
    await network.endCall(bob);

    expect([getCall(alice).state, getCall(bob).state]).toEqual(['declined', 'declined']);
  });

  test('cancelling leaves an unread missed call', async () => {
    await network.startCall(alice, bob);
    await network.endCall(alice);

    expect(getCall(bob).state).toBe('missed');
    expect(bob.getSummary(alice).unreadCount).toBe(1);
  });

  test('it becomes missed after 60 s', async () => {
    await network.startCall(alice, bob);
    await network.clock.advanceTime(60_000);

    expect([getCall(alice).state, getCall(bob).state]).toEqual(['missed', 'missed']);
  });
});

describe('a call to an offline contact', () => {
  beforeEach(async () => {
    bob.setOffline(true);
  });

  test.each([1000, 3_600_000])(
    'never rings and is one missed call when the contact reconnects %i ms after the hang-up',
    async (delayMs) => {
      const callerStates = recordCallStates(alice);
      const calleeStates = recordCallStates(bob);
      await network.startCall(alice, bob);
      await network.endCall(alice);
      await network.clock.advanceTime(delayMs);

      bob.setOffline(false);
      await network.deliverSignals();

      expect(callerStates).toEqual(['calling', 'missed']);
      expect(calleeStates).toEqual([]);
      expect(await readCallHistory(bob, alice)).toMatchObject([{ state: 'missed' }]);
    },
  );

  test('never rings if the caller was killed', async () => {
    await network.startCall(alice, bob);
    await network.killApp(alice);

    bob.setOffline(false);
    await network.deliverSignals();
    await network.clock.advanceTime(45_000);

    expect(getCall(bob)).toBeNull();
    expect(await readCallHistory(bob, alice)).toMatchObject([{ state: 'missed' }]);
  });

  test('leaves no entry if the contact deletes the caller before it would ring', async () => {
    await network.startCall(alice, bob);
    await network.killApp(alice);
    bob.setOffline(false);

    await deleteContact(network, bob, alice);

    expect(await bob.account.database.listKeys(messageRecords, alice.id)).toEqual([]);
  });

  test('rings if the contact reconnects in time, also behind an abandoned call', async () => {
    await network.startCall(alice, bob);
    await network.endCall(alice);
    await network.startCall(alice, bob);

    bob.setOffline(false);
    await network.deliverSignals();

    expect(getCall(bob)).toMatchObject({ id: getCall(alice).id, state: 'ringing' });
  });
});

describe('a blocked contact', () => {
  test('never rings and leaves no entry', async () => {
    await bob.account.contacts.blockContact(alice.id);

    await network.startCall(alice, bob);
    expect(getCall(alice).state).toBe('calling');
    await network.clock.advanceTime(60_000);

    expect(getCall(bob)).toBeNull();
    expect(await readCallHistory(bob, alice)).toEqual([]);
  });

  test('is disconnected if the block comes during a call', async () => {
    await network.connectCall(alice, bob);
    await bob.account.contacts.blockContact(alice.id);
    await network.deliverSignals();

    expect([getCall(alice).state, getCall(bob).state]).toEqual(['ended', 'ended']);
  });
});

describe('startCall', () => {
  test.each([
    ['server_unreachable', () => alice.setOffline(true)],
    ['contact_blocked', () => alice.account.contacts.blockContact(bob.id)],
    ['microphone_denied', () => alice.adapters.permissions.setStatus('microphone', 'blocked')],
  ])('rejects with %s', async (code, prepare) => {
    await prepare();

    await expect(network.startCall(alice, bob)).rejects.toMatchObject({ code });
    expect(getCall(alice)).toBeNull();
  });

  test('places one call when it is called twice', async () => {
    await Promise.all([network.startCall(alice, bob), network.startCall(alice, bob)]);

    expect(network.server.documents.query(CALLS)).toHaveLength(1);
  });

  test('invites nobody if the call is cancelled at once', async () => {
    await alice.account.calls.startCall(bob.id, 'video');
    await network.endCall(alice);

    expect(alice.adapters.webRtc.listOpenDevices()).toEqual([]);
    expect(await readCallHistory(bob, alice)).toEqual([]);
  });

  test('fails the call without ringing if the microphone does not open', async () => {
    alice.adapters.webRtc.failingKinds = ['audio'];
    await network.startCall(alice, bob);

    expect(getCall(alice)).toMatchObject({ state: 'failed', endReason: 'media_failed' });
    expect(getCall(bob)).toBeNull();
  });

  test('fails the call if the server refuses it', async () => {
    alice.client.failCalls('createCall', 'server_refused');
    await network.startCall(alice, bob);

    expect(getCall(alice)).toMatchObject({ state: 'failed', endReason: 'connection_failed' });
  });
});
