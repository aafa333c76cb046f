import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import Video from 'react-native-video';

import { NativeVideoPlayer } from '@/platform/native/media/NativeVideoPlayer';

jest.mock('react-native-video', () => jest.fn(() => null));

const getVideoProps = () => Video.mock.lastCall[0];

test("reports the library's position in milliseconds", () => {
  const onPosition = jest.fn();
  render(<NativeVideoPlayer uri="file:///1.mp4" onPosition={onPosition} />);

  getVideoProps().onProgress({ currentTime: 1.5 });

  expect(onPosition).toHaveBeenCalledWith(1500);
});

test('seeks in seconds', () => {
  const playerRef = createRef();
  const seek = jest.fn();
  render(<NativeVideoPlayer ref={playerRef} uri="file:///1.mp4" />);
  getVideoProps().ref.current = { seek };

  playerRef.current.seekTo(2500);

  expect(seek).toHaveBeenCalledWith(2.5);
});

describe('an interruption', () => {
  let onInterrupt;
  beforeEach(() => {
    onInterrupt = jest.fn();
    render(<NativeVideoPlayer uri="file:///1.mp4" onInterrupt={onInterrupt} />);
  });

  test('is reported when headphones are disconnected', () => {
    getVideoProps().onAudioBecomingNoisy();

    expect(onInterrupt).toHaveBeenCalledTimes(1);
  });

  test('is reported when the audio focus is lost', () => {
    getVideoProps().onAudioFocusChanged({ hasAudioFocus: false });

    expect(onInterrupt).toHaveBeenCalledTimes(1);
  });

  test('is not reported when the audio focus returns', () => {
    getVideoProps().onAudioFocusChanged({ hasAudioFocus: true });

    expect(onInterrupt).not.toHaveBeenCalled();
  });
});

test.each([
  ['Android', { errorCode: '23003', errorException: 'file:///1.mp4' }, 'player error 23003'],
  ['iOS', { code: -11828, localizedDescription: 'file:///1.mp4' }, 'player error -11828'],
])('reports only the code of an error on %s', (_platform, error, expectedMessage) => {
  const onError = jest.fn();
  render(<NativeVideoPlayer uri="file:///1.mp4" onError={onError} />);

  getVideoProps().onError({ error });

  expect(onError.mock.lastCall[0].message).toBe(expectedMessage);
});
