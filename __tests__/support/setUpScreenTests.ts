import '@shopify/flash-list/jestSetup';

import { act, configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// React's development build captures a stack for every element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

configure({ asyncUtilTimeout: 20_000 });

// VirtualizedList sets state from a real timer, which can fire between any two steps of a test.
const originalSetTimeout = globalThis.setTimeout;
globalThis.setTimeout = (callback, delayMs, ...callbackArguments) =>
  originalSetTimeout(() => act(() => void callback(...callbackArguments)), delayMs);
