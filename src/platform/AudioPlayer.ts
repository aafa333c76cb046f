export interface AudioPlayerListener {
  onPosition(positionMs: number): void;
  onEnd(): void;
  /** Reports a failure that occurs after playback has started. */
  onError(error: unknown): void;
}

/** Plays one local audio file. A call must settle before the next one is made. */
export interface AudioPlayer {
  /** Resolves when playback has started. `listener` is called until `stopPlayback`. */
  startPlayback(uri: string, listener: AudioPlayerListener): Promise<void>;
  pausePlayback(): Promise<void>;
  resumePlayback(): Promise<void>;
  seekTo(positionMs: number): Promise<void>;
  /** Closes the file. It succeeds if none is open. */
  stopPlayback(): Promise<void>;
}
