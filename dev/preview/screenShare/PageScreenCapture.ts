import type { StoreApi } from 'zustand/vanilla';

import { BrowserMediaTrack } from '@/platform/browser/BrowserMediaTrack';
import { subscribeToEvents } from '@/platform/browser/subscribeToEvents';
import type { CapturedScreen, ScreenCapture } from '@/platform/ScreenCapture';
import { lightColors } from '@/theme/colors';

import type { PhoneSettings } from '../phone/settings';
import { inlineFontRules, serializePage } from './serializePage';

const MIN_PAUSE_MS = 200;
const PIXEL_RATIO = 1.5;

function resizeCanvas(context: CanvasRenderingContext2D): void {
  context.canvas.width = innerWidth * PIXEL_RATIO;
  context.canvas.height = innerHeight * PIXEL_RATIO;
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
}

async function drawSvg(context: CanvasRenderingContext2D, svg: string): Promise<void> {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  resizeCanvas(context);
  context.drawImage(image, 0, 0);
}

function drawHomeScreen(context: CanvasRenderingContext2D): void {
  resizeCanvas(context);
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
    let drawnSvg: string | null = null;
    while (source.readyState === 'live') {
      const startMs = performance.now();
      const svg = this.settings.getState().isForeground ? serializePage(fontRules) : null;
      if (svg === null) drawHomeScreen(context);
      else if (svg !== drawnSvg) await drawSvg(context, svg);
      drawnSvg = svg;
      // The app runs on the same thread, so a slow frame is followed by a longer pause.
      const pauseMs = MIN_PAUSE_MS + (performance.now() - startMs);
      await new Promise((resolve) => setTimeout(resolve, pauseMs));
    }
  }
}
