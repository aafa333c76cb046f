import type { ComponentType, Ref } from 'react';

export interface VideoPlayerHandle {
  seekTo(positionMs: number): void;
}

export interface VideoPlayerProps {
  ref: Ref<VideoPlayerHandle>;
  uri: string;
  isPaused: boolean;
  onPosition: (positionMs: number) => void;
  onEnd: () => void;
  /** Another app took the audio, or headphones were disconnected. The caller must set `isPaused`. */
  onInterrupt: () => void;
  onError: (error: unknown) => void;
}

/** Plays a video file, scaled to fit its parent. It has no controls of its own. */
export type VideoPlayer = ComponentType<VideoPlayerProps>;
