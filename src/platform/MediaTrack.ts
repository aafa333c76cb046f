/** A handle to one audio or video track. Only the adapters of the same platform can read it. */
export interface MediaTrack {
  readonly kind: 'audio' | 'video';
  /** A disabled audio track carries silence. */
  setEnabled(isEnabled: boolean): void;
  /** Closes the capture device of a local track. Repeated calls have no effect. */
  release(): void;
}

export type CameraFacing = 'front' | 'back';
