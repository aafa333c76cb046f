import { setImmediate } from 'node:timers';

import { createNativeClock } from '@/platform/native/createNativeClock';

beforeEach(() => {
  globalThis.requestIdleCallback = setImmediate;
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
  delete globalThis.requestIdleCallback;
});

test('a yield resolves while timers are suspended', async () => {
  await expect(createNativeClock().yieldToEventLoop()).resolves.toBeUndefined();
});
