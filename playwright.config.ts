import { defineConfig } from '@playwright/test';

import { getDevPorts, LOOPBACK_HOST } from './dev/config';
import { readPortOffset } from './dev/scripts/portOffset';
import { createLaunchOptions, SPEECH_ARGUMENT } from './e2e/support/chromium';

const VITE_OPTIONS = '--config dev/preview/vite.config.mts --logLevel warn';
const AUDIO_SPECS = 'e2e/{callMedia,callPaths,callRecording,voice}.spec.ts';
const PREVIEW_SPEC = 'e2e/previewPage.spec.ts';
const CALL_SPECS = [
  'e2e/{backup,callScreens,desktopCalls,recordingRecovery,screenShare}.spec.ts',
  'e2e/audit/{calls,desktop,recordings,screenShare}.spec.ts',
];
/** A test's pages are short-lived, so early optimisation and parallel GC cost more than they save. */
const V8_ARGUMENT = [
  '--js-flags=--min-semi-space-size=32',
  '--single-threaded-gc',
  '--invocation-count-for-maglev=3000',
  '--invocation-count-for-turbofan=20000',
].join(' ');
const baseURL = `http://${LOOPBACK_HOST}:${getDevPorts(readPortOffset()).previewBuild}`;

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/desktop/buildSite.ts',
  fullyParallel: true,
  workers: 3,
  projects: [
    // These measure audio in real time and mostly wait, so one at a time runs beside the others.
    {
      name: 'audio',
      testMatch: AUDIO_SPECS,
      workers: 1,
      use: { launchOptions: createLaunchOptions(V8_ARGUMENT, SPEECH_ARGUMENT) },
    },
    // A call's media threads take CPU time for as long as it lasts, so parallel calls starve the
    // pages and then last longer.
    { name: 'calls', testMatch: CALL_SPECS, workers: 1 },
    // Its tests run in order. At the end of the queue, they would leave the other workers idle.
    { name: 'preview', testMatch: PREVIEW_SPEC },
    { name: 'screens', testIgnore: [AUDIO_SPECS, ...CALL_SPECS, PREVIEW_SPEC] },
  ],
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 45_000 },
  use: {
    baseURL,
    actionTimeout: 45_000,
    locale: 'en-GB',
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: createLaunchOptions(V8_ARGUMENT),
  },
  webServer: {
    command: `vite build ${VITE_OPTIONS} && vite preview ${VITE_OPTIONS}`,
    url: `${baseURL}/phone.html`,
    timeout: 300_000,
    // The Vite configuration imports dev/config.ts, so it needs Vite's bundling loader.
    env: { VITE_CONFIG_NATIVE_IGNORE_WARNING: 'true' },
  },
});
