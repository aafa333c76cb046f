import type { MediaTrack } from './MediaTrack';

export interface CallRecorderInputs {
  /** A recorder that reads the audio device, as on a phone, ignores both tracks. */
  localTrack: MediaTrack | null;
  remoteTrack: MediaTrack | null;
  /** While true, the microphone is left out of the recording. */
  isMuted: boolean;
}

/** Mixes both sides of a call into one encoded stream, any prefix of which is playable. */
export interface CallRecorder {
  readonly fileType: { mimeType: string; extension: string };
  /** Called before `startRecording`, and whenever the inputs may have changed. */
  setInputs(inputs: CallRecorderInputs): void;
  startRecording(): Promise<void>;
  /** Resolves to the bytes encoded since the previous call. */
  readAudio(): Promise<Uint8Array>;
  /** Resolves to the remaining bytes. The recorder is released even if it rejects. */
  stopRecording(): Promise<Uint8Array>;
}
