import type { Dimensions } from '@/models/dimensions';
import { Emitter } from '@/models/Emitter';
import type { CapturedScreen, ScreenCapture } from '@/platform/ScreenCapture';

import { FakeMediaTrack } from './webRtc/FakeMediaTrack';

export class FakeScreenCapture implements ScreenCapture {
  hasConsent = true;
  lastTrack: FakeMediaTrack | null = null;
  readonly systemStops = new Emitter();
  private readonly resizes = new Emitter();
  private size: Dimensions = { width: 720, height: 1480 };

  startCapture(): Promise<CapturedScreen | null> {
    if (!this.hasConsent) return Promise.resolve(null);
    this.lastTrack = new FakeMediaTrack('video', 'screen');
    return Promise.resolve({
      track: this.lastTrack,
      getSize: () => this.size,
      subscribeToResize: (listener) => this.resizes.subscribe(listener),
      subscribeToEnd: (listener) => this.systemStops.subscribe(listener),
    });
  }

  rotateScreen(): void {
    this.size = { width: this.size.height, height: this.size.width };
    this.resizes.emit();
  }
}
