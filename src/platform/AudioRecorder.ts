export const LEVEL_INTERVAL_MS = 100;

/** Of mono audio. */
export interface AudioEncoding {
  sampleRateHz: number;
  bitsPerSecond: number;
}

/** `levelDb` is relative to full scale, so it is at most 0. */
export type LevelListener = (levelDb: number) => void;

/** Records the microphone to a compressed file. A call must settle before the next one is made. */
export interface AudioRecorder {
  readonly fileType: { mimeType: string; extension: string };
  /**
   * Resolves when the microphone is open. `onLevel` is then called every `LEVEL_INTERVAL_MS`, until
   * `stopRecording` or until the system interrupts the recorder.
   */
  startRecording(path: string, encoding: AudioEncoding, onLevel: LevelListener): Promise<void>;
  /** Completes the file. The microphone is closed even if this rejects. */
  stopRecording(): Promise<void>;
}
