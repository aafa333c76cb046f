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
