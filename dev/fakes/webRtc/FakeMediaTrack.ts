import type { MediaTrack } from '@/platform/MediaTrack';

export class FakeMediaTrack implements MediaTrack {
  isEnabled = true;
  isReleased = false;

  constructor(
    readonly kind: MediaTrack['kind'],
    readonly label: string,
  ) {}

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
  }

  release(): void {
    this.isReleased = true;
  }
}
