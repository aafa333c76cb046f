/** Rejects APIs that work under Node and in a browser, and so pass every test, but not on Hermes. */
import globals from 'globals';

/** Host globals that React Native defines or src/platform/native/installPolyfills.ts installs. */
const PHONE_HOST_GLOBALS = [
  'AbortController',
  'AbortSignal',
  'Buffer',
  'TextDecoder',
  'TextEncoder',
  'atob',
  'btoa',
  'cancelAnimationFrame',
  'clearInterval',
  'clearTimeout',
  'console',
  'fetch',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'requestIdleCallback',
  'require',
  'setInterval',
  'setTimeout',
];

/** Includes `URL` and `Blob`, whose React Native versions are incomplete. */
const UNSUPPORTED_GLOBALS = [
  ...Object.keys({ ...globals.browser, ...globals.node }),
  'Atomics',
  'FinalizationRegistry',
  'Iterator',
  'SharedArrayBuffer',
].filter((name) => !PHONE_HOST_GLOBALS.includes(name));

const UNSUPPORTED_STATIC_MEMBERS = {
  AbortSignal: ['abort', 'any', 'timeout'],
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Uint8Array: ['fromBase64', 'fromHex'],
};

const UNSUPPORTED_METHODS = ['formatRange', 'throwIfAborted', 'toBase64', 'toHex', 'toSorted'];

const message = 'It is missing or incomplete on Hermes; see docs/native.md.';

export const hermesConfig = {
  files: ['src/**/*.{ts,tsx}'],
  ignores: ['src/platform/browser/**'],
  rules: {
    'no-restricted-globals': [
      'error',
      { globals: UNSUPPORTED_GLOBALS.map((name) => ({ name, message })), checkGlobalObject: true },
    ],
    'no-restricted-properties': [
      'error',
      ...Object.entries(UNSUPPORTED_STATIC_MEMBERS).flatMap(([object, properties]) =>
        properties.map((property) => ({ object, property, message })),
      ),
      ...UNSUPPORTED_METHODS.map((property) => ({ property, message })),
    ],
  },
};
