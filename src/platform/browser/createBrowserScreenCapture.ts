import type { ScreenCapture } from '@/platform/ScreenCapture';

import { BrowserMediaTrack } from './BrowserMediaTrack';
import { subscribeToEvents } from './subscribeToEvents';

const VIDEO_CONSTRAINTS = { width: { max: 1920 }, height: { max: 1920 }, frameRate: { max: 15 } };

async function requestDisplayStream(): Promise<MediaStream | null> {
  try {
    return await navigator.mediaDevices.getDisplayMedia({ video: VIDEO_CONSTRAINTS });
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotAllowedError') return null;
    throw error;
  }
}

export function createBrowserScreenCapture(): ScreenCapture {
  return {
    async startCapture() {
      const stream = await requestDisplayStream();
      const [source] = stream?.getVideoTracks() ?? [];
      if (!source) return null;
      source.contentHint = 'text';
      // Only a video element reports that a shared window was resized.
      const video = Object.assign(document.createElement('video'), {
        autoplay: true,
        muted: true,
        srcObject: stream,
      });
      return {
        track: new BrowserMediaTrack(source),
        getSize() {
          const { width = screen.width, height = screen.height } = source.getSettings();
          return { width, height };
        },
        subscribeToResize: (listener) => subscribeToEvents([video], ['resize'], listener),
        subscribeToEnd: (listener) => subscribeToEvents([source], ['ended'], listener),
      };
    },
  };
}
