import { AppState } from 'react-native';

import { createNativeLifecycle } from '@/platform/native/createNativeLifecycle';

jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));

function createLifecycle(initialStatus) {
  AppState.currentState = initialStatus;
  const lifecycle = createNativeLifecycle();
  const listener = jest.fn();
  lifecycle.subscribe(listener);
  const [, emitStatus] = jest.mocked(AppState.addEventListener).mock.lastCall;
  return { lifecycle, listener, emitStatus };
}

test('starts in the background when a service launched the process', () => {
  expect(createLifecycle('background').lifecycle.isForeground()).toBe(false);
});

test('starts in the foreground although iOS is inactive at launch', () => {
  expect(createLifecycle('inactive').lifecycle.isForeground()).toBe(true);
});

test('stays in the foreground during an iOS system prompt', () => {
  const { listener, emitStatus } = createLifecycle('active');

  ['inactive', 'active'].forEach(emitStatus);

  expect(listener).not.toHaveBeenCalled();
});

test('reports leaving and returning once each', () => {
  const { listener, emitStatus } = createLifecycle('active');

  ['inactive', 'background', 'inactive', 'active'].forEach(emitStatus);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
