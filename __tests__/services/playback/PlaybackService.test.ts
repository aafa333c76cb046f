import { decodeUtf8 } from '@/models/encoding';

import {
  addRecording,
  listTemporaryFiles,
  startRecordingServices,
} from '../../support/recordingServices';

let phone;
let playback;
let audioPlayer;
let source;

async function createSource() {
  const { id, file, fileType } = await addRecording(phone.recordings);
  return { id, openCopy: () => phone.recordings.files.openTemporaryCopy(file, fileType) };
}

function getPlayback() {
  return playback.store.getState().playback;
}

beforeEach(async () => {
  phone = await startRecordingServices();
  ({ playback, audioPlayer } = phone);
  source = await createSource();
});

describe('starting', () => {
  test('the player receives the decrypted file', async () => {
    await playback.playSource(source);

    const path = audioPlayer.startedUris[0].replace('file://', '');
    expect(decodeUtf8(phone.fileSystem.getContents(path))).toBe('audio');
    expect(getPlayback()).toEqual({ sourceId: source.id, status: 'playing', positionMs: 0 });
  });

  test('playback can start at a position', async () => {
    await playback.playSource(source, 7000);

    expect(audioPlayer.positionMs).toBe(7000);
  });

  test('a double tap starts the player once', async () => {
    await Promise.all([playback.playSource(source), playback.playSource(source)]);

    expect(audioPlayer.startedUris).toHaveLength(1);
  });

  test('a second source replaces the first and its decrypted copy', async () => {
    const secondSource = await createSource();
    await playback.playSource(source);
    await playback.playSource(secondSource);

    expect(getPlayback()).toMatchObject({ sourceId: secondSource.id, status: 'playing' });
    expect(await listTemporaryFiles(phone)).toHaveLength(1);
  });

  test('a file that the player rejects is reported and leaves no copy', async () => {
    audioPlayer.startError = new Error('unsupported format');

    await expect(playback.playSource(source)).rejects.toMatchObject({ code: 'playback_failed' });
    expect(getPlayback()).toBeNull();
    expect(await listTemporaryFiles(phone)).toEqual([]);
  });

  test('full storage is reported as the cause when the copy cannot be written', async () => {
    phone.fileSystem.freeSpaceBytes = 0;

    await expect(playback.playSource(source)).rejects.toMatchObject({
      code: 'storage_write_failed',
    });
  });
});

describe('while playing', () => {
  beforeEach(() => playback.playSource(source));

  test('pausing keeps the position that the player reported', async () => {
    audioPlayer.listener.onPosition(1200);
    await playback.pausePlayback();

    expect(audioPlayer.status).toBe('paused');
    expect(getPlayback()).toMatchObject({ status: 'paused', positionMs: 1200 });
  });

  test('playing a paused source resumes it without reopening the file', async () => {
    await playback.pausePlayback();
    await playback.playSource(source);

    expect(audioPlayer.status).toBe('playing');
    expect(audioPlayer.startedUris).toHaveLength(1);
  });

  test('a position reported during a seek does not undo it', async () => {
    const seek = playback.seekTo(9000);
    audioPlayer.listener.onPosition(1200);
    await seek;

    expect(getPlayback().positionMs).toBe(9000);
    expect(audioPlayer.positionMs).toBe(9000);
  });

  test('reaching the end removes the decrypted copy', async () => {
    audioPlayer.listener.onEnd();

    expect(getPlayback()).toBeNull();
    expect(await listTemporaryFiles(phone)).toEqual([]);
  });

  test('only playing to the end counts as a completion', async () => {
    const listener = jest.fn();
    playback.subscribeToCompletions(listener);
    playback.stopPlayback();
    await playback.playSource(source);
    audioPlayer.listener.onEnd();

    expect(listener.mock.calls).toEqual([[source.id]]);
  });

  test('a decoder failure ends playback and is logged', () => {
    audioPlayer.listener.onError(new Error('invalid frame'));

    expect(getPlayback()).toBeNull();
    expect(phone.crashLog.exportText()).toContain('playback.decode');
  });
});

describe('blocking', () => {
  test('a ringing call stops playback', async () => {
    await playback.playSource(source);
    phone.calls.beginCall({ direction: 'in', state: 'ringing' });

    expect(await listTemporaryFiles(phone)).toEqual([]);
    expect(audioPlayer.status).toBe('stopped');
  });

  test('a call that begins during decryption prevents the audio from starting', async () => {
    function openCopy() {
      phone.calls.beginCall();
      return source.openCopy();
    }
    await playback.playSource({ ...source, openCopy });

    expect(audioPlayer.startedUris).toEqual([]);
    expect(await listTemporaryFiles(phone)).toEqual([]);
  });

  test('playback is refused until the call ends', async () => {
    phone.calls.beginCall({ state: 'active' });
    await expect(playback.playSource(source)).rejects.toMatchObject({ code: 'playback_blocked' });

    phone.calls.endCall();
    await playback.playSource(source);
    expect(audioPlayer.status).toBe('playing');
  });

  test('playback stays blocked until every block is released', () => {
    const releaseBlock = playback.blockPlayback();
    phone.calls.beginCall();
    phone.calls.endCall();
    expect(playback.store.getState().isBlocked).toBe(true);

    releaseBlock();
    expect(playback.store.getState().isBlocked).toBe(false);
  });
});
