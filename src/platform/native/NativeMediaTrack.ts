import type { MediaStream, MediaStreamTrack } from 'react-native-webrtc';

import type { MediaTrack } from '@/platform/MediaTrack';

export class NativeMediaTrack implements MediaTrack {
  readonly kind: MediaTrack['kind'];
  private isReleased = false;

  /** `stream` contains only `source`. `RTCView` renders streams, not tracks. */
  constructor(
    readonly source: MediaStreamTrack,
    readonly stream: MediaStream,
  ) {
    this.kind = source.kind === 'audio' ? 'audio' : 'video';
  }

  setEnabled(isEnabled: boolean): void {
    this.source.enabled = isEnabled;
  }

  release(): void {
    if (this.isReleased) return;
    this.isReleased = true;
    // This also releases the track. `track.stop()` would only disable it.
    this.stream.release();
  }
}

export function requireNativeTrack(track: MediaTrack): NativeMediaTrack {
  if (!(track instanceof NativeMediaTrack)) throw new TypeError('track is not a NativeMediaTrack');
  return track;
}
