import { createSound } from 'react-native-nitro-sound';

import { createNativeAudioPlayer } from '@/platform/native/createNativeAudioPlayer';

jest.mock('react-native-nitro-sound', () => ({ createSound: jest.fn() }));

let sound, player, listener;

beforeEach(async () => {
  sound = {
    setSubscriptionDuration: jest.fn(),
    startPlayer: jest.fn(),
    stopPlayer: jest.fn(),
    addPlayBackListener: jest.fn(),
    addPlaybackEndListener: jest.fn(),
    removePlayBackListener: jest.fn(),
    removePlaybackEndListener: jest.fn(),
  };
  jest.mocked(createSound).mockReturnValue(sound);
  listener = { onPosition: jest.fn(), onEnd: jest.fn() };
  player = createNativeAudioPlayer();
  await player.startPlayback('file:///clip.m4a', listener);
});

test('sets the position interval in seconds', () => {
  expect(sound.setSubscriptionDuration).toHaveBeenCalledWith(0.2);
});

test('reports the position unchanged, because it is already in milliseconds', () => {
  const [emitProgress] = sound.addPlayBackListener.mock.lastCall;

  emitProgress({ currentPosition: 1500, duration: 4000 });

  expect(listener.onPosition).toHaveBeenCalledWith(1500);
});

test('adds the position listener first, because iOS cancels a timer that has none', () => {
  const [listenerCallIndex] = sound.addPlayBackListener.mock.invocationCallOrder;
  const [startCallIndex] = sound.startPlayer.mock.invocationCallOrder;

  expect(listenerCallIndex).toBeLessThan(startCallIndex);
});

test('removes its listeners even if stopping fails', async () => {
  sound.stopPlayer.mockRejectedValue(new Error('stop failed'));

  await expect(player.stopPlayback()).rejects.toThrow('stop failed');

  expect(sound.removePlayBackListener).toHaveBeenCalled();
  expect(sound.removePlaybackEndListener).toHaveBeenCalled();
});
