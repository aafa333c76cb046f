import { DeviceEventEmitter } from 'react-native';

import { createNativeCallAudio } from '@/platform/native/createNativeCallAudio';
import NativeHeadsetIOS from '@/platform/native/specs/NativeHeadsetIOS';

jest.mock('react-native', () => ({
  DeviceEventEmitter: { addListener: jest.fn() },
  Platform: { OS: 'ios' },
  TurboModuleRegistry: {
    get: () => ({
      isHeadsetConnected: jest.fn(),
      onHeadsetChange: jest.fn(),
      startHeadsetObserver: jest.fn(),
    }),
  },
}));
jest.mock('react-native-incall-manager', () => ({ start: jest.fn(), stop: jest.fn() }));
jest.mock('react-native-permissions', () => ({}));

let callAudio, listener;

beforeEach(() => {
  callAudio = createNativeCallAudio();
  listener = jest.fn();
  callAudio.subscribeToHeadset(listener);
});

test.each([
  ['["SPEAKER_PHONE","EARPIECE"]', false],
  ['["SPEAKER_PHONE","WIRED_HEADSET"]', true],
  ['["BLUETOOTH","SPEAKER_PHONE"]', true],
])("Android's device list %s has a headset: %s", (availableAudioDeviceList, expected) => {
  const [, emitEvent] = DeviceEventEmitter.addListener.mock.lastCall;

  emitEvent({ availableAudioDeviceList });

  expect(listener.mock.calls).toEqual([[expected]]);
});

test('a session on iOS reports a headset that was connected before it', async () => {
  NativeHeadsetIOS.isHeadsetConnected.mockReturnValue(true);

  callAudio.startSession();
  await Promise.resolve();

  expect(listener.mock.calls).toEqual([[true]]);
});
