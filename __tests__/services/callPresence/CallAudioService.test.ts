import { CallAudioService } from '@/services/callPresence/CallAudioService';
import { CrashLog } from '@/services/diagnostics/CrashLog';

import { FakeCallAudio } from '../../../dev/fakes/FakeCallAudio';
import { FakeClock } from '../../../dev/fakes/FakeClock';
import { CallServiceStub } from '../../support/CallServiceStub';

let calls;
let callAudio;
let crashLog;
let service;

beforeEach(() => {
  calls = new CallServiceStub();
  callAudio = new FakeCallAudio();
  crashLog = new CrashLog(new FakeClock());
  service = new CallAudioService({ calls, callAudio, crashLog });
  service.start();
});

// `FakeCallAudio` throws on an invalid order of calls, and the service logs exceptions.
afterEach(() => expect(crashLog.exportText()).toBe(''));

test('an incoming call plays the ringtone without starting an audio session', () => {
  calls.beginCall({ direction: 'in', state: 'ringing' });

  expect(callAudio).toMatchObject({ tone: 'ringtone', route: null });
});

test('answering stops the ringtone and starts the audio session synchronously', () => {
  calls.beginCall({ direction: 'in', state: 'ringing' });
  calls.updateCall({ state: 'connecting' });

  expect(callAudio).toMatchObject({ tone: null, route: 'earpiece' });
});

test('the caller hears ringback only while the other side rings', () => {
  calls.beginCall();
  expect(callAudio.tone).toBeNull();

  calls.updateCall({ state: 'ringing' });
  expect(callAudio.tone).toBe('ringback');

  calls.updateCall({ state: 'active' });
  expect(callAudio.tone).toBeNull();
});

test.each(['in', 'out'])(
  'a missed call with direction %s leaves no tone and no session',
  (direction) => {
    calls.beginCall({ direction, state: 'ringing' });
    calls.updateCall({ state: 'missed' });

    expect(callAudio).toMatchObject({ tone: null, route: null });
  },
);

test('calling a contact who is in a call plays the busy tone', () => {
  calls.beginCall();
  calls.updateCall({ state: 'busy' });

  expect(callAudio).toMatchObject({ tone: 'busy', route: null });
});

test('a video call starts on the speaker', () => {
  calls.beginCall({ mode: 'video' });

  expect(callAudio.route).toBe('speaker');
});

test('the route follows the speaker setting', () => {
  calls.beginCall({ state: 'active' });
  calls.updateCall({ isSpeakerOn: true });
  expect(callAudio.route).toBe('speaker');

  calls.updateCall({ isSpeakerOn: false });
  expect(callAudio.route).toBe('earpiece');
});

test('the audio session continues when simultaneous calls merge into one', () => {
  const stopSession = jest.spyOn(callAudio, 'stopSession');
  calls.beginCall();
  calls.beginCall({ direction: 'in', state: 'connecting' });

  expect(stopSession).not.toHaveBeenCalled();
});

test('stopping the service silences the ringtone', () => {
  calls.beginCall({ direction: 'in', state: 'ringing' });
  service.stop();

  expect(callAudio.tone).toBeNull();
});

test('a call has audio while the headset permission is unanswered', () => {
  jest.spyOn(callAudio, 'requestHeadsetAccess').mockReturnValue(new Promise(() => {}));
  calls.beginCall({ state: 'ringing' });

  expect(callAudio).toMatchObject({ tone: 'ringback', route: 'earpiece' });
});

test('granting the headset permission restarts the session with its tone and route', async () => {
  const grant = Promise.resolve(true);
  jest.spyOn(callAudio, 'requestHeadsetAccess').mockReturnValueOnce(grant);
  const startSession = jest.spyOn(callAudio, 'startSession');
  calls.beginCall({ state: 'ringing', isSpeakerOn: true });
  await grant;

  expect(startSession).toHaveBeenCalledTimes(2);
  expect(callAudio).toMatchObject({ tone: 'ringback', route: 'speaker' });
});
