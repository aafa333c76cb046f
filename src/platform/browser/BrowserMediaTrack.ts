import type { MediaTrack } from '@/platform/MediaTrack';

export class BrowserMediaTrack implements MediaTrack {
  readonly kind: MediaTrack['kind'];

  constructor(readonly source: MediaStreamTrack) {
    this.kind = source.kind === 'audio' ? 'audio' : 'video';
  }

  setEnabled(isEnabled: boolean): void {
    this.source.enabled = isEnabled;
  }

  release(): void {
    this.source.stop();
  }
}

export function unwrapBrowserTrack(track: MediaTrack): MediaStreamTrack {
  if (!(track instanceof BrowserMediaTrack)) {
    throw new TypeError('track is not a BrowserMediaTrack');
  }
  return track.source;
}
