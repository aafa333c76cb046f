import { decodeUtf8 } from '@/models/encoding';
import { CrashLog } from '@/services/diagnostics/CrashLog';
import { PlaybackService } from '@/services/playback/PlaybackService';
import { CallRecordingService } from '@/services/recordings/CallRecordingService';
import { RecordingService } from '@/services/recordings/RecordingService';
import { combineServices } from '@/services/Service';
import { Database } from '@/storage/Database';

import { createFakeAdapters } from '../../dev/fakes/createFakeAdapters';
import { CallServiceStub, CONTACT_ID } from './CallServiceStub';

/** Starts the recording and playback services. Passing earlier adapters simulates a relaunch. */
export async function startRecordingServices(adapterOverrides = {}) {
  const adapters = createFakeAdapters(adapterOverrides);
  const crashLog = new CrashLog(adapters.clock);
  const database = new Database({
    ...adapters,
    storageKey: new Uint8Array(32),
    onError: (error) => crashLog.recordError('database', error),
  });
  const dependencies = { ...adapters, calls: new CallServiceStub(), crashLog, database };
  const playback = new PlaybackService(dependencies);
  const recordings = new RecordingService({ ...dependencies, playback });
  const callRecording = new CallRecordingService({ ...dependencies, recordings });
  await combineServices([playback, recordings, callRecording]).start();
  return { ...dependencies, playback, recordings, callRecording };
}

/** Starts new services on `phone`'s storage without stopping the old ones, as after a kill. */
export function relaunchRecordingServices({ fileSystem, keyValueStore }) {
  return startRecordingServices({ fileSystem, keyValueStore });
}

/** Stores a finished recording whose audio is the text `audio`. */
export async function addRecording(recordings: RecordingService, fields = {}) {
  const writer = recordings.files.createWriter();
  await writer.write(Buffer.from('audio'));
  const file = await writer.close();
  await recordings.completeDraft({
    id: file.id,
    callId: 'call',
    contactId: CONTACT_ID,
    mode: 'voice',
    createdAt: 0,
    durationMs: 20_000,
    file,
    fileType: { mimeType: 'audio/aac', extension: 'aac' },
    ...fields,
  });
  return recordings.store.getState().recordings[0];
}

/** Waits for pending work, then returns the recordings with one more page loaded. */
export async function listRecordings({ clock, recordings }) {
  await clock.yieldToEventLoop();
  await recordings.loadNextPage();
  return recordings.store.getState().recordings;
}

/** Decrypts each listed recording, whose content `FakeCallRecorder` wrote as text. */
export async function readRecordedTexts(phone) {
  const texts = [];
  for (const { file } of await listRecordings(phone)) {
    const parts = [];
    await phone.recordings.files.streamPlaintext(file, (part) => parts.push(part));
    texts.push(decodeUtf8(Buffer.concat(parts)));
  }
  return texts;
}

export async function listTemporaryFiles({ clock, fileSystem }) {
  await clock.yieldToEventLoop();
  return fileSystem.listFileNames(fileSystem.temporaryDirectory);
}
