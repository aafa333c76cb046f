import { findCommand } from '../../dev/scripts/prerequisites';

const DISABLED_FEATURES = [
  // WebRTC over loopback needs plain addresses.
  'WebRtcHideLocalIpsWithMdns',
  // Each of these starts another renderer process for every browser context.
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
];

export const CHROMIUM_ARGUMENTS = [
  // No traffic of the browser's own.
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
  '--disable-gpu',
  // Short-lived pages spend less CPU time on garbage collection.
  '--js-flags=--min-semi-space-size=32 --single-threaded-gc',
  // Synthetic camera, microphone and screen, and WebRTC over loopback.
  '--use-fake-ui-for-media-stream',
  '--use-fake-device-for-media-stream',
  '--autoplay-policy=no-user-gesture-required',
  '--allow-loopback-in-peer-connection',
  `--disable-features=${DISABLED_FEATURES.join(',')}`,
];

/** The headless shell comes first: it opens a browser context with much less CPU time. */
const COMMAND_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser'];

/** Returns `CHROMIUM_PATH`, or else the Chromium on `PATH`. */
export function findChromium(): string {
  const executablePath = process.env.CHROMIUM_PATH ?? COMMAND_NAMES.map(findCommand).find(Boolean);
  if (executablePath === undefined) {
    throw new Error('Missing prerequisite: Chromium. Put "chromium" on PATH or set CHROMIUM_PATH.');
  }
  return executablePath;
}
