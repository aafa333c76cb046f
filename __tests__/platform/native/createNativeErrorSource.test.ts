import { setImmediate as flushPromises } from 'node:timers/promises';

import { createNativeErrorSource } from '@/platform/native/createNativeErrorSource';

const error = new Error('Unexpected failure');
let defaultHandler;
let globalHandler;
let rejectionTracker;

beforeEach(() => {
  defaultHandler = jest.fn();
  globalHandler = defaultHandler;
  globalThis.ErrorUtils = {
    getGlobalHandler: () => globalHandler,
    setGlobalHandler: (handler) => (globalHandler = handler),
  };
  globalThis.HermesInternal = {
    enablePromiseRejectionTracker: (tracker) => (rejectionTracker = tracker),
  };
});

test('forwards a fatal error only after the listener has saved it', async () => {
  let finishSaving;
  createNativeErrorSource().subscribe(() => new Promise((resolve) => (finishSaving = resolve)));

  globalHandler(error, true);
  await flushPromises();
  expect(defaultHandler).not.toHaveBeenCalled();

  finishSaving();
  await flushPromises();
  expect(defaultHandler).toHaveBeenCalledWith(error, true);
});

test('forwards a fatal error when the listener fails', async () => {
  createNativeErrorSource().subscribe(() => Promise.reject(new Error('Disk is full')));

  globalHandler(error, true);
  await flushPromises();

  expect(defaultHandler).toHaveBeenCalledWith(error, true);
});

test('reports an unhandled rejection as a non-fatal error', async () => {
  const listener = jest.fn().mockResolvedValue(undefined);
  createNativeErrorSource().subscribe(listener);

  rejectionTracker.onUnhandled(1, error);
  await flushPromises();

  expect(listener).toHaveBeenCalledWith(error);
  expect(defaultHandler).toHaveBeenCalledWith(error, false);
});

test('restores the default handler on unsubscribe', () => {
  const unsubscribe = createNativeErrorSource().subscribe(jest.fn());

  unsubscribe();

  expect(globalHandler).toBe(defaultHandler);
});
