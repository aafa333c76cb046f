import type { AudioPlayer } from '@/platform/AudioPlayer';

export function createBrowserAudioPlayer(): AudioPlayer {
  const audio = new Audio();

  return {
    async startPlayback(uri, listener) {
      audio.src = uri;
      await audio.play();
      audio.ontimeupdate = () => listener.onPosition(audio.currentTime * 1000);
      audio.onended = () => listener.onEnd();
      audio.onerror = () => listener.onError(new Error(audio.error?.message));
    },
    pausePlayback() {
      audio.pause();
      return Promise.resolve();
    },
    resumePlayback: () => audio.play(),
    seekTo(positionMs) {
      audio.currentTime = positionMs / 1000;
      return Promise.resolve();
    },
    stopPlayback() {
      audio.ontimeupdate = audio.onended = audio.onerror = null;
      audio.removeAttribute('src');
      audio.load();
      return Promise.resolve();
    },
  };
}
