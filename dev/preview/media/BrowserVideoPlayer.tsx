import {
  type CSSProperties,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
} from 'react';

import type { VideoPlayerProps } from '@/platform/VideoPlayer';

const VIDEO_STYLE: CSSProperties = { position: 'absolute', width: '100%', height: '100%' };

export function BrowserVideoPlayer({
  ref,
  uri,
  isPaused,
  onPosition,
  onEnd,
  onError,
}: VideoPlayerProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  useImperativeHandle(ref, () => ({
    seekTo(positionMs) {
      if (videoRef.current) videoRef.current.currentTime = positionMs / 1000;
    },
  }));

  const handlePlayError = useEffectEvent((error: unknown) => {
    // `pause` aborts a pending `play`.
    if (!(error instanceof DOMException && error.name === 'AbortError')) onError(error);
  });
  useEffect(() => {
    if (isPaused) videoRef.current?.pause();
    else videoRef.current?.play().catch((error: unknown) => handlePlayError(error));
  }, [isPaused]);

  return (
    <video
      ref={videoRef}
      src={uri}
      playsInline
      onTimeUpdate={({ currentTarget }) => onPosition(currentTarget.currentTime * 1000)}
      onEnded={onEnd}
      onError={({ currentTarget }) => onError(new Error(currentTarget.error?.message))}
      style={VIDEO_STYLE}
    />
  );
}
