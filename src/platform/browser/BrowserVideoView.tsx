import { type CSSProperties, type ReactElement, useEffect, useRef } from 'react';

import type { VideoViewProps } from '@/platform/VideoView';

import { unwrapBrowserTrack } from './BrowserMediaTrack';

export function BrowserVideoView({ track, fit, isMirrored }: VideoViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    if (videoRef.current) videoRef.current.srcObject = new MediaStream([unwrapBrowserTrack(track)]);
  }, [track]);

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      style={{ ...fillStyle, objectFit: fit, transform: isMirrored ? 'scaleX(-1)' : undefined }}
    />
  );
}

const fillStyle: CSSProperties = { position: 'absolute', inset: 0, width: '100%', height: '100%' };
