import type { CallMode } from './call';
import type { EncryptedFile, FileParameters } from './encryptedFile';

/** Recording stops, or does not start, while less space than this is free. */
export const MIN_RECORDING_FREE_SPACE_BYTES = 200 * 1024 * 1024;

export interface Recording {
  /** Equals `file.id`. */
  id: string;
  /** The index in the order of completion, and the key of the stored record. */
  sequence: number;
  callId: string;
  contactId: string;
  /** The call's mode when it connected. */
  mode: Exclude<CallMode, 'video'>;
  /** Wall time in milliseconds. */
  createdAt: number;
  durationMs: number;
  file: EncryptedFile;
  fileType: { mimeType: string; extension: string };
}

/** A recording whose file is still open, or was open when the app was killed. */
export type RecordingDraft = Omit<Recording, 'sequence' | 'file'> & { file: FileParameters };

/** Why a voice or economy call is not, or no longer, being recorded. */
export type RecordingNotice = 'low_space' | 'camera_on' | 'failed';
