import { Dimensions } from 'react-native';
import { mediaDevices } from 'react-native-webrtc';
import { z } from 'zod/v3';

import { NativeMediaTrack } from '@/platform/native/NativeMediaTrack';
import NativeScreenBroadcast, {
  type Spec as ScreenBroadcast,
} from '@/platform/native/specs/NativeScreenBroadcastIOS';
import NativeSharedDisplay, {
  type Spec as SharedDisplay,
} from '@/platform/native/specs/NativeSharedDisplayAndroid';
import type { CapturedScreen, ScreenCapture } from '@/platform/ScreenCapture';

/** Keeps small text readable, and an inexpensive phone can still encode it. */
const MAX_SHORT_SIDE_PIXELS = 720;

/** `MediaStreamError` does not extend `Error`, and has the DOM exception's name in `message`. */
const denialSchema = z.object({ message: z.literal('NotAllowedError') });

async function openDisplayTrack(
  constraints: Parameters<typeof mediaDevices.getDisplayMedia>[0],
): Promise<Pick<CapturedScreen, 'track' | 'subscribeToEnd'>> {
  const stream = await mediaDevices.getDisplayMedia(constraints);
  const [source] = stream.getTracks();
  if (!source) throw new Error('getDisplayMedia returned no track');
  return {
    track: new NativeMediaTrack(source, stream),
    subscribeToEnd(listener) {
      source.onended = listener;
      return () => {
        source.onended = null;
      };
    },
  };
}

async function startMediaProjection(display: SharedDisplay): Promise<CapturedScreen | null> {
  const { width, height } = display.getDisplaySize();
  const android = {
    // Android 14 otherwise offers to capture one app, whose coordinates differ from the display's.
    createConfigForDefaultDisplay: true,
    resolutionScale: Math.min(1, MAX_SHORT_SIDE_PIXELS / Math.min(width, height)),
  };
  display.startDisplayObserver();
  try {
    return {
      ...(await openDisplayTrack({ android })),
      getSize: () => display.getDisplaySize(),
      subscribeToResize(listener) {
        const subscription = display.onDisplayChange(listener);
        return () => subscription.remove();
      },
    };
  } catch (error) {
    if (denialSchema.safeParse(error).success) return null;
    throw error;
  }
}

async function startBroadcast(broadcast: ScreenBroadcast): Promise<CapturedScreen | null> {
  // This resolves without consent. It opens the socket to which the extension connects.
  const capture = await openDisplayTrack({});
  let hasStarted = false;
  try {
    hasStarted = await broadcast.requestBroadcast();
  } finally {
    if (!hasStarted) capture.track.release();
  }
  if (!hasStarted) return null;
  return {
    ...capture,
    getSize() {
      const { width, height } = Dimensions.get('screen');
      return { width, height };
    },
    subscribeToResize(listener) {
      const subscription = Dimensions.addEventListener('change', listener);
      return () => subscription.remove();
    },
  };
}

/** Android's media projection, or the iOS broadcast extension. */
export function createNativeScreenCapture(): ScreenCapture {
  return {
    async startCapture() {
      if (NativeSharedDisplay) return startMediaProjection(NativeSharedDisplay);
      if (NativeScreenBroadcast) return startBroadcast(NativeScreenBroadcast);
      throw new Error('Neither SharedDisplayAndroid nor ScreenBroadcastIOS is registered');
    },
  };
}
