import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RTCView } from 'react-native-webrtc';

import type { VideoViewProps } from '@/platform/VideoView';

import { requireNativeTrack } from './NativeMediaTrack';

export function NativeVideoView({
  track,
  fit,
  isMirrored = false,
  isOverlay = false,
}: VideoViewProps): ReactElement {
  return (
    <RTCView
      streamURL={requireNativeTrack(track).stream.toURL()}
      objectFit={fit}
      mirror={isMirrored}
      zOrder={isOverlay ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}
