import { type ReactNode, useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';

import { AppError } from '@/models/AppError';
import type { VideoPlayerProps } from '@/platform/VideoPlayer';

export function NativeVideoPlayer({
  ref,
  uri,
  isPaused,
  onPosition,
  onEnd,
  onInterrupt,
  onError,
}: VideoPlayerProps): ReactNode {
  const videoRef = useRef<VideoRef>(null);
  const source = useMemo(() => ({ uri }), [uri]);
  useImperativeHandle(ref, () => ({
    seekTo: (positionMs) => videoRef.current?.seek(positionMs / 1000),
  }));
  return (
    <Video
      ref={videoRef}
      source={source}
      paused={isPaused}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      onProgress={({ currentTime }) => onPosition(currentTime * 1000)}
      onEnd={onEnd}
      // On Android the library would play on, over a telephone call or through the speaker.
      onAudioBecomingNoisy={onInterrupt}
      onAudioFocusChanged={({ hasAudioFocus }) => {
        if (!hasAudioFocus) onInterrupt();
      }}
      onError={({ error }) =>
        onError(new AppError('playback_failed', `player error ${error.errorCode ?? error.code}`))
      }
      style={StyleSheet.absoluteFill}
    />
  );
}
