import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

import { findCommand } from '../../dev/scripts/prerequisites';

const DISABLED_FEATURES = [
  // WebRTC over loopback needs plain addresses.
  'WebRtcHideLocalIpsWithMdns',
  // Each of these starts another renderer process for every browser context.
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
];

const CHROMIUM_ARGUMENTS = [
  // No traffic of the browser's own.
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
  '--disable-gpu',
  // Synthetic camera, microphone and screen, and WebRTC over loopback.
  '--use-fake-ui-for-media-stream',
  // At the default 20 frames a second, one video call occupies a core.
  '--use-fake-device-for-media-stream=fps=5',
  '--autoplay-policy=no-user-gesture-required',
  '--allow-loopback-in-peer-connection',
  `--disable-features=${DISABLED_FEATURES.join(',')}`,
];

/** The microphone plays speech.wav in a loop. It was synthesised with espeak-ng. */
export const SPEECH_ARGUMENT = `--use-file-for-fake-audio-capture=${path.join(__dirname, 'calls/speech.wav')}`;

/** The headless shell comes first: it opens a browser context with much less CPU time. */
const COMMAND_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser'];

/** Returns `CHROMIUM_PATH`, or else the Chromium on `PATH`. */
function findChromium(): string {
  const executablePath = process.env.CHROMIUM_PATH ?? COMMAND_NAMES.map(findCommand).find(Boolean);
  if (executablePath === undefined) {
    throw new Error('Missing prerequisite: Chromium. Put "chromium" on PATH or set CHROMIUM_PATH.');
  }
  return executablePath;
}

export function createLaunchOptions(...extraArguments: string[]): LaunchOptions {
  return { executablePath: findChromium(), args: [...CHROMIUM_ARGUMENTS, ...extraArguments] };
}
