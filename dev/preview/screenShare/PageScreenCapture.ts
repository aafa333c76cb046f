import type { StoreApi } from 'zustand/vanilla';

import { BrowserMediaTrack } from '@/platform/browser/BrowserMediaTrack';
import { subscribeToEvents } from '@/platform/browser/subscribeToEvents';
import type { CapturedScreen, ScreenCapture } from '@/platform/ScreenCapture';
import { lightColors } from '@/theme/colors';

import type { PhoneSettings } from '../phone/settings';
import { inlineFontRules, serializePage } from './serializePage';

const FRAME_INTERVAL_MS = 250;
const PIXEL_RATIO = 1.5;

function drawHomeScreen(context: CanvasRenderingContext2D): void {
  context.fillStyle = lightColors.header;
  context.fillRect(0, 0, innerWidth, innerHeight);
  context.fillStyle = lightColors.onHeader;
  context.font = '20px AtkinsonHyperlegibleNext-Bold';
  context.textAlign = 'center';
  context.fillText('Tap to open Porchlight', innerWidth / 2, innerHeight / 2);
}

/** Captures one preview phone. `getDisplayMedia` would capture the tab, with every phone in it. */
export class PageScreenCapture implements ScreenCapture {
  constructor(
    private readonly settings: StoreApi<PhoneSettings>,
    private readonly onCaptureChange: (isCaptured: boolean) => void,
  ) {}

  async startCapture(): Promise<CapturedScreen | null> {
    if (!this.settings.getState().allowsScreenCapture) return null;
    const fontRules = await inlineFontRules();
    const context = document.createElement('canvas').getContext('2d', { alpha: false });
    const [source] = context?.canvas.captureStream().getVideoTracks() ?? [];
    if (!context || !source) throw new Error('The canvas has no 2D context or no video track');
    source.contentHint = 'text';

    this.onCaptureChange(true);
    this.drawFrames(context, source, fontRules)
      .finally(() => this.onCaptureChange(false))
      .catch(reportError);
    return {
      track: new BrowserMediaTrack(source),
      getSize: () => ({ width: innerWidth, height: innerHeight }),
      subscribeToResize: (listener) => subscribeToEvents([window], ['resize'], listener),
      subscribeToEnd: (listener) =>
        this.settings.subscribe(({ allowsScreenCapture }) => {
          if (!allowsScreenCapture) listener();
        }),
    };
  }

  private async drawFrames(
    context: CanvasRenderingContext2D,
    source: MediaStreamTrack,
    fontRules: string,
  ): Promise<void> {
    const image = new Image();
    let decodedSvg = '';
    while (source.readyState === 'live') {
      const svg = serializePage(fontRules);
      if (svg !== decodedSvg) {
        image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
        await image.decode();
        decodedSvg = svg;
      }
      context.canvas.width = innerWidth * PIXEL_RATIO;
      context.canvas.height = innerHeight * PIXEL_RATIO;
      context.scale(PIXEL_RATIO, PIXEL_RATIO);
      if (this.settings.getState().isForeground) context.drawImage(image, 0, 0);
      else drawHomeScreen(context);
      await new Promise((resolve) => setTimeout(resolve, FRAME_INTERVAL_MS));
    }
  }
}
