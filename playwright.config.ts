import { availableParallelism } from 'node:os';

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
  // Streaming would parse the app again in a process that has already compiled it.
  '--no-script-streaming',
  '--invocation-count-for-maglev=3000',
  '--invocation-count-for-turbofan=20000',
].join(' ');
/** `ContextPool` depends on `--process-per-site`. */
const BROWSER_ARGUMENTS = ['--process-per-site', V8_ARGUMENT];
const baseURL = `http://${LOOPBACK_HOST}:${getDevPorts(readPortOffset()).previewBuild}`;

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/desktop/buildSite.ts',
  fullyParallel: true,
  // More workers than cores would prolong the calls, which take CPU time for as long as they last.
  workers: Math.min(availableParallelism(), 3),
  projects: [
    // These measure audio in real time and mostly wait, so one at a time runs beside the others.
    {
      name: 'audio',
      testMatch: AUDIO_SPECS,
      workers: 1,
      use: { launchOptions: createLaunchOptions(...BROWSER_ARGUMENTS, SPEECH_ARGUMENT) },
    },
    // The media threads of parallel calls would starve the pages.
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
    launchOptions: createLaunchOptions(...BROWSER_ARGUMENTS),
  },
  webServer: {
    command: `vite build ${VITE_OPTIONS} && vite preview ${VITE_OPTIONS}`,
    url: `${baseURL}/phone.html`,
    timeout: 300_000,
    // The Vite configuration imports dev/config.ts, so it needs Vite's bundling loader.
    env: { VITE_CONFIG_NATIVE_IGNORE_WARNING: 'true' },
  },
});
