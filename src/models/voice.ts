/** The limits and encodings of voice notes (`voice`) and push-to-talk clips (`ptt`). */
import type { AudioContent } from './attachment';
import type { Message } from './message';

export type AudioKind = AudioContent['kind'];

/** The message that a recording will become. */
export interface RecordingTarget {
  contactId: string;
  kind: AudioKind;
}

export const RECORDING_PROFILES = {
  ptt: { maxDurationMs: 60_000, sampleRateHz: 8_000, bitsPerSecond: 12_000 },
  // The longest note is 1.8 MB, so every note downloads without a tap on mobile data.
  voice: { maxDurationMs: 600_000, sampleRateHz: 16_000, bitsPerSecond: 24_000 },
} as const;

/** A shorter recording is neither sent nor kept. */
export const MIN_RECORDING_DURATION_MS = 800;

const SILENCE_LEVEL_DB = -60;

/** Maps decibels relative to full scale to a level from 0 to 1. */
export function normalizeLevel(levelDb: number): number {
  return Math.min(Math.max(1 - levelDb / SILENCE_LEVEL_DB, 0), 1);
}

export function isSameTarget(first: RecordingTarget | null, second: RecordingTarget): boolean {
  return first?.contactId === second.contactId && first.kind === second.kind;
}

export function isClip(message: Message): message is Message<AudioContent> {
  return message.content.kind === 'ptt';
}
