import InCallManager from 'react-native-incall-manager';
import { createSound } from 'react-native-nitro-sound';

import { RECORDING_PROFILES } from '@/models/voice';
import { createNativeAudioRecorder } from '@/platform/native/createNativeAudioRecorder';

jest.mock('react-native-incall-manager', () => ({ setKeepScreenOn: jest.fn() }));
jest.mock('react-native-nitro-sound', () => ({ createSound: jest.fn() }));

async function startRecorder() {
  const sound = {
    setSubscriptionDuration: jest.fn(),
    startRecorder: jest.fn(),
    stopRecorder: jest.fn(),
    addRecordBackListener: jest.fn(),
    removeRecordBackListener: jest.fn(),
  };
  jest.mocked(createSound).mockReturnValue(sound);
  const recorder = createNativeAudioRecorder();
  await recorder.startRecording('/temporary/clip.m4a', RECORDING_PROFILES.ptt, jest.fn());
  return { recorder, sound };
}

test('overrides the default of 192 kbps stereo, and enables metering', async () => {
  const { sound } = await startRecorder();

  expect(sound.startRecorder).toHaveBeenCalledWith(
    '/temporary/clip.m4a',
    { AudioChannels: 1, AudioSamplingRate: 8000, AudioEncodingBitRate: 12_000 },
    true,
  );
});

test('keeps the screen on while it records', async () => {
  await startRecorder();

  expect(InCallManager.setKeepScreenOn).toHaveBeenLastCalledWith(true);
});

test('lets the screen turn off even if stopping fails', async () => {
  const { recorder, sound } = await startRecorder();
  sound.stopRecorder.mockRejectedValue(new Error('stop failed'));

  await expect(recorder.stopRecording()).rejects.toThrow('stop failed');

  expect(InCallManager.setKeepScreenOn).toHaveBeenLastCalledWith(false);
});
