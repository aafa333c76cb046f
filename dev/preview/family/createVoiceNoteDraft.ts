import type { AudioDraft } from '@/models/attachmentDraft';
import { normalizeLevel, RECORDING_PROFILES } from '@/models/voice';
import { LEVEL_INTERVAL_MS } from '@/platform/AudioRecorder';
import type { FileSystem } from '@/platform/FileSystem';

import { computePeakDb } from '../BrowserAudioRecorder';

/** Copies the M4A file at `audioUrl` to the temporary directory, and measures its levels. */
export async function createVoiceNoteDraft(
  fileSystem: FileSystem,
  audioUrl: URL,
): Promise<AudioDraft> {
  const response = await fetch(audioUrl);
  const bytes = await response.arrayBuffer();
  const path = `${fileSystem.temporaryDirectory}/voiceNote.m4a`;
  await fileSystem.appendBytes(path, new Uint8Array(bytes));

  const { sampleRateHz } = RECORDING_PROFILES.voice;
  const audio = await new OfflineAudioContext(1, 1, sampleRateHz).decodeAudioData(bytes);
  const samples = audio.getChannelData(0);
  const intervalLength = (sampleRateHz * LEVEL_INTERVAL_MS) / 1000;
  const levels: number[] = [];
  for (let offset = 0; offset < samples.length; offset += intervalLength) {
    levels.push(normalizeLevel(computePeakDb(samples.subarray(offset, offset + intervalLength))));
  }
  return { kind: 'voice', path, mimeType: 'audio/mp4', durationMs: audio.duration * 1000, levels };
}
