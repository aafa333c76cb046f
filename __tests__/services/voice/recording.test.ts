import { listStoredFiles, listTemporaryFiles, readAttachment } from '../../support/attachments';
import { createCallPair } from '../../support/calls';
import { MINUTE_MS } from '../../support/TestNetwork';
import { getVoiceDrafts } from '../../support/voice';

let network, alice, bob, recorder;

beforeEach(async () => {
  ({ network, alice, bob } = await createCallPair());
  recorder = alice.adapters.audioRecorder;
});

async function recordAudio(durationMs, kind = 'voice') {
  await alice.account.voiceRecording.startRecording({ contactId: bob.id, kind });
  await network.clock.advanceTime(durationMs);
}

async function createDraft() {
  await recordAudio(3000);
  await alice.account.voiceRecording.saveRecordingAsDraft();
  return getVoiceDrafts(alice)[0];
}

async function readReceivedMessages() {
  await network.deliverSignals();
  return bob.readMessages(alice);
}

describe('a recording', () => {
  test('arrives with its audio and its duration', async () => {
    await recordAudio(3000);

    await alice.account.voiceRecording.sendRecording();

    const [message] = await readReceivedMessages();
    expect(message.content).toMatchObject({ kind: 'voice', durationMs: 3000 });
    expect(await readAttachment(bob, message)).toEqual(recorder.contents);
  });

  test('that a crash interrupted leaves no plaintext after the next launch', async () => {
    await recordAudio(3000);
    // A crash does not stop the service, which would keep the recording as a draft.
    jest.spyOn(alice.account.voiceRecording, 'stop').mockResolvedValue();
    await alice.stopApp();
    expect(await listTemporaryFiles(alice)).toHaveLength(1);

    await alice.launchApp();

    expect(await listTemporaryFiles(alice)).toEqual([]);
  });

  test('has a waveform that follows the level of the microphone', async () => {
    recorder.levelDb = -Infinity;
    await recordAudio(500);
    recorder.levelDb = 0;
    await network.clock.advanceTime(300);

    await alice.account.voiceRecording.sendRecording();

    const [message] = await readReceivedMessages();
    expect(message.content.waveform).toEqual([0, 0, 0, 0, 0, 99, 99, 99]);
  });

  test('is refused if it is too short', async () => {
    await recordAudio(300);

    await expect(alice.account.voiceRecording.sendRecording()).rejects.toMatchObject({
      code: 'recording_too_short',
    });
    expect(await readReceivedMessages()).toEqual([]);
  });

  test('is sent once if Send is pressed twice', async () => {
    const { voiceRecording } = alice.account;
    await recordAudio(3000);

    await Promise.all([voiceRecording.sendRecording(), voiceRecording.sendRecording()]);

    expect(await readReceivedMessages()).toHaveLength(1);
  });

  test.each(['sendRecording', 'cancelRecording', 'saveRecordingAsDraft'])(
    'leaves no plaintext after %s',
    async (methodName) => {
      await recordAudio(3000);

      await alice.account.voiceRecording[methodName]();

      expect(await listTemporaryFiles(alice)).toEqual([]);
    },
  );

  test('leaves no plaintext if the recorder fails to stop', async () => {
    await recordAudio(3000);
    recorder.stopError = new Error('stop failed');

    await expect(alice.account.voiceRecording.sendRecording()).rejects.toMatchObject({
      code: 'microphone_unavailable',
    });
    expect(await listTemporaryFiles(alice)).toEqual([]);
  });

  test('closes the microphone if it is cancelled while the microphone opens', async () => {
    await Promise.all([recordAudio(0), alice.account.voiceRecording.cancelRecording()]);

    expect(recorder.isRecording).toBe(false);
  });

  test('can start after the microphone failed to open', async () => {
    recorder.startError = new Error('start failed');
    await expect(recordAudio(0)).rejects.toMatchObject({ code: 'microphone_unavailable' });
    recorder.startError = undefined;

    await recordAudio(0);

    expect(recorder.isRecording).toBe(true);
  });

  test('does not start during a call', async () => {
    await network.connectCall(alice, bob);

    await expect(recordAudio(0)).rejects.toMatchObject({ code: 'call_in_progress' });
  });

  test('does not start on a full phone', async () => {
    alice.adapters.fileSystem.freeSpaceBytes = 1000;

    await expect(recordAudio(0)).rejects.toMatchObject({ code: 'not_enough_space' });
  });
});

describe('a clip', () => {
  test('is sent when it reaches 60 seconds', async () => {
    await recordAudio(65_000, 'ptt');

    const [{ content }] = await readReceivedMessages();
    expect(content.durationMs).toBeGreaterThan(59_500);
    expect(content.durationMs).toBeLessThanOrEqual(60_000);
  });

  test('does not start offline', async () => {
    alice.setOffline(true);

    await expect(recordAudio(0, 'ptt')).rejects.toMatchObject({ code: 'server_unreachable' });
  });
});

describe('a voice note is kept as a draft', () => {
  test('when a call interrupts it', async () => {
    await recordAudio(3000);

    await network.startCall(bob, alice);

    expect(recorder.isRecording).toBe(false);
    expect(getVoiceDrafts(alice)).toMatchObject([{ contactId: bob.id, durationMs: 3000 }]);
  });

  test('when the user switches apps', async () => {
    await recordAudio(3000);

    alice.adapters.lifecycle.setForeground(false);

    expect(await readReceivedMessages()).toEqual([]);
    expect(getVoiceDrafts(alice)).toMatchObject([{ durationMs: 3000 }]);
  });

  test('when the system takes the microphone', async () => {
    await recordAudio(3000);

    recorder.simulateInterruption();
    await network.clock.advanceTime(5000);

    expect(getVoiceDrafts(alice)).toMatchObject([{ durationMs: 3000 }]);
  });

  test('when it reaches 10 minutes', async () => {
    await recordAudio(10 * MINUTE_MS);

    expect(getVoiceDrafts(alice)[0].durationMs).toBeCloseTo(10 * MINUTE_MS, -3);
  });

  test('when it is cancelled after 10 seconds', async () => {
    await recordAudio(10_000);

    await alice.account.voiceRecording.cancelRecording();

    expect(getVoiceDrafts(alice)).toHaveLength(1);
  });

  test('when sending fails', async () => {
    await recordAudio(3000);
    alice.adapters.fileSystem.freeSpaceBytes = 1000;

    await expect(alice.account.voiceRecording.sendRecording()).rejects.toMatchObject({
      code: 'not_enough_space',
    });
    expect(getVoiceDrafts(alice)).toHaveLength(1);
  });
});

describe('a draft', () => {
  test('is encrypted at rest', async () => {
    await createDraft();

    const [fileName] = await listStoredFiles(alice);
    const storedBytes = alice.adapters.fileSystem.getContents(`/persistent/${fileName}`);
    expect(Buffer.from(storedBytes).includes(recorder.contents)).toBe(false);
  });

  test('can be sent after a restart', async () => {
    await createDraft();
    await alice.restartApp();

    await alice.account.voiceDrafts.sendDraft(getVoiceDrafts(alice)[0]);

    const [message] = await readReceivedMessages();
    expect(await readAttachment(bob, message)).toEqual(recorder.contents);
    expect(getVoiceDrafts(alice)).toEqual([]);
  });

  test('is sent once if Send is pressed twice', async () => {
    const { voiceDrafts } = alice.account;
    const draft = await createDraft();

    await Promise.all([voiceDrafts.sendDraft(draft), voiceDrafts.sendDraft(draft)]);

    expect(await readReceivedMessages()).toHaveLength(1);
  });

  test('leaves no file when it is deleted while it plays', async () => {
    const draft = await createDraft();
    await alice.account.voiceDrafts.playDraft(draft, 0);

    await alice.account.voiceDrafts.deleteDraft(draft);

    expect(await listStoredFiles(alice)).toEqual([]);
    expect(await listTemporaryFiles(alice)).toEqual([]);
  });

  test('whose record a crash prevented is deleted at the next launch', async () => {
    await alice.adapters.fileSystem.appendBytes('/persistent/drafts-orphan', Buffer.from('x'));

    await alice.restartApp();
    await network.flushTasks();

    expect(await listStoredFiles(alice)).toEqual([]);
  });
});
