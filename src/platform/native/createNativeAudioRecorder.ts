import InCallManager from 'react-native-incall-manager';
import { createSound } from 'react-native-nitro-sound';

import { type AudioRecorder, LEVEL_INTERVAL_MS } from '@/platform/AudioRecorder';

/** Records AAC-LC in MPEG-4, which is the library's default on Android and on iOS. */
export function createNativeAudioRecorder(): AudioRecorder {
  const sound = createSound();
  sound.setSubscriptionDuration(LEVEL_INTERVAL_MS / 1000);

  return {
    fileType: { mimeType: 'audio/mp4', extension: 'm4a' },
    async startRecording(path, { sampleRateHz, bitsPerSecond }, onLevel) {
      const isMeteringEnabled = true;
      await sound.startRecorder(
        path,
        { AudioChannels: 1, AudioSamplingRate: sampleRateHz, AudioEncodingBitRate: bitsPerSecond },
        isMeteringEnabled,
      );
      sound.addRecordBackListener(({ currentMetering }) => onLevel(currentMetering ?? -Infinity));
      // The screen's timeout would move the app to the background, which ends the recording.
      InCallManager.setKeepScreenOn(true);
    },
    async stopRecording() {
      InCallManager.setKeepScreenOn(false);
      sound.removeRecordBackListener();
      await sound.stopRecorder();
    },
  };
}
