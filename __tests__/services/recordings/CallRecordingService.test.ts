import { MIN_RECORDING_FREE_SPACE_BYTES } from '@/models/recording';
import { RECORDING_CHUNK_SIZE_BYTES } from '@/services/recordings/RecordingWriter';

import { CONTACT_ID } from '../../support/CallServiceStub';
import {
  listRecordings,
  listTemporaryFiles,
  readRecordedTexts,
  relaunchRecordingServices,
  startRecordingServices,
} from '../../support/recordingServices';

const FULL_CHUNK_TEXT = 'private'.padEnd(RECORDING_CHUNK_SIZE_BYTES, '.');

let phone;

beforeEach(async () => {
  phone = await startRecordingServices();
});

async function connectCall(fields = {}) {
  phone.calls.beginCall({ state: 'active', ...fields });
  await phone.clock.yieldToEventLoop();
}

async function speakForOneSecond(side, text) {
  phone.callRecorder.addSpeech(side, text);
  await phone.clock.advanceTime(1000);
}

function getRecordingState() {
  return phone.callRecording.store.getState();
}

describe('starting', () => {
  test.each(['voice', 'economy'])('a %s call is recorded from connect to hang-up', async (mode) => {
    phone.calls.beginCall({ mode, state: 'ringing' });
    await phone.clock.advanceTime(5000);
    const createdAt = phone.clock.getWallTimeMs();
    phone.calls.updateCall({ state: 'active' });
    await phone.clock.advanceTime(19_000);
    await speakForOneSecond('local', 'bye');
    phone.calls.endCall();

    expect(await listRecordings(phone)).toMatchObject([
      {
        callId: phone.calls.getCall().id,
        contactId: CONTACT_ID,
        mode,
        createdAt,
        durationMs: 20_000,
      },
    ]);
  });

  test('a video call is not recorded and gets no notice', async () => {
    await connectCall({ mode: 'video' });

    expect(phone.callRecorder.isRecording).toBe(false);
    expect(getRecordingState()).toEqual({ isRecording: false, notice: null });
  });

  test('a video call that switches to economy stays unrecorded', async () => {
    await connectCall({ mode: 'video' });
    phone.calls.updateCall({ mode: 'economy' });
    await phone.clock.advanceTime(1000);

    expect(phone.callRecorder.isRecording).toBe(false);
  });

  test('the indicator is on for the call screen and for the other side', async () => {
    await connectCall();

    expect(getRecordingState().isRecording).toBe(true);
    expect(phone.calls.getCall().local.isRecording).toBe(true);
  });

  test('a call that ends before any audio leaves no recording and no file', async () => {
    phone.calls.beginCall({ state: 'active' });
    phone.calls.endCall();

    expect(await listRecordings(phone)).toEqual([]);
    expect(await phone.recordings.files.listFileIds()).toEqual([]);
    expect(phone.callRecorder.isRecording).toBe(false);
  });

  test('a call that directly follows another gets its own recording', async () => {
    await connectCall();
    phone.callRecorder.addSpeech('local', 'first');
    await connectCall();
    phone.callRecorder.addSpeech('local', 'second');
    phone.calls.endCall();

    expect(await readRecordedTexts(phone)).toEqual(['second', 'first']);
  });
});

describe('during a recorded call', () => {
  beforeEach(() => connectCall());

  test('audio reaches the disk only as ciphertext', async () => {
    await speakForOneSecond('local', FULL_CHUNK_TEXT);

    const { fileSystem } = phone;
    const [name] = await fileSystem.listFileNames(fileSystem.persistentDirectory);
    const contents = Buffer.from(
      fileSystem.getContents(`${fileSystem.persistentDirectory}/${name}`),
    );
    expect(contents.length).toBeGreaterThan(RECORDING_CHUNK_SIZE_BYTES);
    expect(contents.includes('private')).toBe(false);
    expect(await listTemporaryFiles(phone)).toEqual([]);
  });

  test('an 8-second outage leaves one recording', async () => {
    await speakForOneSecond('remote', 'before ');
    phone.calls.updateCall({ state: 'reconnecting' });
    await phone.clock.advanceTime(8000);
    phone.calls.updateCall({ state: 'active' });
    await speakForOneSecond('remote', 'after');
    phone.calls.endCall();

    expect(await readRecordedTexts(phone)).toEqual(['before after']);
  });

  test('the recorder receives the remote track that a re-route creates', () => {
    const microphone = { kind: 'audio' };
    phone.calls.updateCall({ remoteTracks: { microphone } });

    expect(phone.callRecorder.inputs.remoteTrack).toBe(microphone);
  });

  test('muted speech is left out while the other side is still recorded', async () => {
    phone.calls.updateLocalStatus({ isMuted: true });
    await speakForOneSecond('local', 'aside ');
    await speakForOneSecond('remote', 'hello? ');
    phone.calls.updateLocalStatus({ isMuted: false });
    await speakForOneSecond('local', 'here');
    phone.calls.endCall();

    expect(await readRecordedTexts(phone)).toEqual(['hello? here']);
  });

  test('turning a camera on stops the recording with a notice', async () => {
    await speakForOneSecond('local', 'look');
    phone.calls.updateCall({ mode: 'video' });

    expect(await readRecordedTexts(phone)).toEqual(['look']);
    expect(getRecordingState()).toEqual({ isRecording: false, notice: 'camera_on' });
    expect(phone.calls.getCall().local.isRecording).toBe(false);
  });

  test('a dismissed notice does not return when the call changes', async () => {
    phone.calls.updateCall({ mode: 'video' });
    await phone.clock.yieldToEventLoop();
    phone.callRecording.dismissNotice();
    phone.calls.updateLocalStatus({ isMuted: true });
    await phone.clock.yieldToEventLoop();

    expect(getRecordingState().notice).toBeNull();
  });

  test('a notice is cleared when the call ends', async () => {
    phone.calls.updateCall({ mode: 'video' });
    await phone.clock.yieldToEventLoop();
    phone.calls.endCall();

    expect(getRecordingState().notice).toBeNull();
  });

  test('stopping the service saves the recording', async () => {
    phone.callRecorder.addSpeech('local', 'hello');
    await phone.callRecording.stop();

    expect(await readRecordedTexts(phone)).toEqual(['hello']);
  });
});

describe('free space', () => {
  test('recording continues at exactly 200 MB', async () => {
    phone.fileSystem.freeSpaceBytes = MIN_RECORDING_FREE_SPACE_BYTES;
    await connectCall();
    await phone.clock.advanceTime(2000);

    expect(getRecordingState()).toEqual({ isRecording: true, notice: null });
  });

  test('recording does not start below 200 MB', async () => {
    phone.fileSystem.freeSpaceBytes = MIN_RECORDING_FREE_SPACE_BYTES - 1;
    await connectCall();

    expect(phone.callRecorder.isRecording).toBe(false);
    expect(getRecordingState()).toEqual({ isRecording: false, notice: 'low_space' });
  });

  test('dropping below 200 MB stops the recording with a notice and keeps it', async () => {
    await connectCall();
    await speakForOneSecond('local', 'kept');
    phone.fileSystem.freeSpaceBytes = MIN_RECORDING_FREE_SPACE_BYTES - 1;
    await phone.clock.advanceTime(1000);

    expect(getRecordingState()).toEqual({ isRecording: false, notice: 'low_space' });
    expect(await readRecordedTexts(phone)).toEqual(['kept']);
  });
});

describe('failures', () => {
  test.each(['startRecording', 'readAudio'])(
    'a failure in %s gives a notice and the call continues',
    async (method) => {
      phone.callRecorder.failingMethod = method;
      await connectCall();
      await phone.clock.advanceTime(1000);

      expect(getRecordingState()).toEqual({ isRecording: false, notice: 'failed' });
      expect(phone.calls.getCall().state).toBe('active');
      expect(phone.crashLog.exportText()).toContain('recording.write');
    },
  );

  test('an exception in setInputs does not reach the call service', () => {
    phone.callRecorder.setInputs = () => {
      throw new Error('setInputs failed');
    };

    expect(() => phone.calls.beginCall({ state: 'active' })).not.toThrow();
    expect(phone.crashLog.exportText()).toContain('recording.observe');
  });

  test.each(['readAudio', 'stopRecording'])(
    'a failure in %s keeps the audio written before it',
    async (method) => {
      await connectCall();
      await speakForOneSecond('local', FULL_CHUNK_TEXT);
      phone.callRecorder.failingMethod = method;
      await phone.clock.advanceTime(1000);
      phone.calls.endCall();

      expect(await readRecordedTexts(phone)).toEqual([FULL_CHUNK_TEXT]);
    },
  );

  test('a failed disk write releases the recorder and keeps the earlier audio', async () => {
    await connectCall();
    await speakForOneSecond('local', FULL_CHUNK_TEXT);
    jest.spyOn(phone.fileSystem, 'writeBytes').mockRejectedValueOnce(new Error('EIO'));
    await speakForOneSecond('local', FULL_CHUNK_TEXT);

    expect(phone.callRecorder.isRecording).toBe(false);
    expect(await readRecordedTexts(phone)).toEqual([FULL_CHUNK_TEXT]);
  });

  test('the call after a failed recording is recorded', async () => {
    phone.callRecorder.failingMethod = 'startRecording';
    await connectCall();
    phone.callRecorder.failingMethod = undefined;
    await connectCall();

    expect(getRecordingState()).toEqual({ isRecording: true, notice: null });
  });
});

describe('after the app is killed in a call', () => {
  beforeEach(async () => {
    await connectCall();
    await speakForOneSecond('local', FULL_CHUNK_TEXT);
    await speakForOneSecond('remote', FULL_CHUNK_TEXT);
  });

  test('the next launch lists the recording so far, with its duration', async () => {
    const relaunchedPhone = await relaunchRecordingServices(phone);

    expect(await readRecordedTexts(relaunchedPhone)).toEqual([FULL_CHUNK_TEXT.repeat(2)]);
    expect(await listRecordings(relaunchedPhone)).toMatchObject([{ durationMs: 2000 }]);
  });

  test('a second launch does not list it twice', async () => {
    await relaunchRecordingServices(phone);

    expect(await listRecordings(await relaunchRecordingServices(phone))).toHaveLength(1);
  });

  test('a launch with full storage leaves recovery to the next launch', async () => {
    phone.fileSystem.freeSpaceBytes = 0;
    await relaunchRecordingServices(phone);
    phone.fileSystem.freeSpaceBytes = 1024;

    expect(await listRecordings(await relaunchRecordingServices(phone))).toHaveLength(1);
  });
});
