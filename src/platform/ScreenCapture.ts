import type { Dimensions } from '@/models/dimensions';

import type { MediaTrack } from './MediaTrack';
import type { Unsubscribe } from './Unsubscribe';

export interface CapturedScreen {
  /** Releasing the track ends the capture. */
  track: MediaTrack;
  getSize(): Dimensions;
  /** `listener` can also be called when the size is unchanged. */
  subscribeToResize(listener: () => void): Unsubscribe;
  /** Reports that the system, or the user through the system, ended the capture. */
  subscribeToEnd(listener: () => void): Unsubscribe;
}

export interface ScreenCapture {
  /** Shows the system's consent prompt. Resolves to null if the user declines. */
  startCapture(): Promise<CapturedScreen | null>;
}
