import { RECORDING_PAGE_SIZE } from '@/services/recordings/RecordingService';

import {
  addRecording,
  listRecordings,
  listTemporaryFiles,
  relaunchRecordingServices,
  startRecordingServices,
} from '../../support/recordingServices';

let phone;

beforeEach(async () => {
  phone = await startRecordingServices();
});

/** Returns the new recordings, newest first. */
async function addRecordings(recordingCount) {
  const recordings = [];
  while (recordings.length < recordingCount)
    recordings.unshift(await addRecording(phone.recordings));
  return recordings;
}

test('recordings load a page at a time, newest first', async () => {
  const expected = await addRecordings(RECORDING_PAGE_SIZE + 1);
  const relaunchedPhone = await relaunchRecordingServices(phone);

  expect(await listRecordings(relaunchedPhone)).toEqual(expected.slice(0, RECORDING_PAGE_SIZE));
  expect(await listRecordings(relaunchedPhone)).toEqual(expected);
  expect(relaunchedPhone.recordings.store.getState().hasMore).toBe(false);
});

test('an old recording is found behind a full page of deleted ones', async () => {
  const oldest = await addRecording(phone.recordings);
  for (const recording of await addRecordings(RECORDING_PAGE_SIZE)) {
    await phone.recordings.deleteRecording(recording);
  }

  expect(await listRecordings(await relaunchRecordingServices(phone))).toEqual([oldest]);
});

test('a recording made before the first page is loaded is listed once', async () => {
  const older = await addRecording(phone.recordings);
  const relaunchedPhone = await relaunchRecordingServices(phone);
  const newer = await addRecording(relaunchedPhone.recordings);

  expect(await listRecordings(relaunchedPhone)).toEqual([newer, older]);
});

test('deleting a recording removes its record and its file', async () => {
  await phone.recordings.deleteRecording(await addRecording(phone.recordings));

  expect(await listRecordings(await relaunchRecordingServices(phone))).toEqual([]);
  expect(await phone.recordings.files.listFileIds()).toEqual([]);
});

test('deleting the recording that is playing stops it and removes the decrypted copy', async () => {
  const recording = await addRecording(phone.recordings);
  await phone.recordings.playRecording(recording);
  await phone.recordings.deleteRecording(recording);

  expect(await listTemporaryFiles(phone)).toEqual([]);
  expect(phone.audioPlayer.status).toBe('stopped');
});

test('deleting another recording does not stop playback', async () => {
  const [playing, other] = await addRecordings(2);
  await phone.recordings.playRecording(playing);
  await phone.recordings.deleteRecording(other);

  expect(phone.audioPlayer.status).toBe('playing');
});
