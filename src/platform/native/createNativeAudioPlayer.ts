import { createSound } from 'react-native-nitro-sound';

import type { AudioPlayer } from '@/platform/AudioPlayer';

const POSITION_INTERVAL_SECONDS = 0.2;

export function createNativeAudioPlayer(): AudioPlayer {
  const sound = createSound();
  sound.setSubscriptionDuration(POSITION_INTERVAL_SECONDS);

  return {
    async startPlayback(uri, listener) {
      sound.addPlayBackListener(({ currentPosition }) => listener.onPosition(currentPosition));
      sound.addPlaybackEndListener(() => listener.onEnd());
      await sound.startPlayer(uri);
    },
    async pausePlayback() {
      await sound.pausePlayer();
    },
    async resumePlayback() {
      await sound.resumePlayer();
    },
    async seekTo(positionMs) {
      await sound.seekToPlayer(positionMs);
    },
    async stopPlayback() {
      sound.removePlayBackListener();
      sound.removePlaybackEndListener();
      await sound.stopPlayer();
    },
  };
}
