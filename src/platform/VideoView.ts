import type { ComponentType } from 'react';

import type { MediaTrack } from './MediaTrack';

export interface VideoViewProps {
  track: MediaTrack;
  fit: 'contain' | 'cover';
  isMirrored?: boolean;
  /** Required for a view that overlaps another `VideoView`, such as the self view. */
  isOverlay?: boolean;
}

/** Renders a live video track and fills its parent. */
export type VideoView = ComponentType<VideoViewProps>;
