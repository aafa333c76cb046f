import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MediaTrack } from '@/platform/MediaTrack';
import type { VideoView as VideoViewComponent } from '@/platform/VideoView';
import { radii } from '@/theme';

import { useCallLayout } from './callLayout';

interface MainVideoProps {
  track: MediaTrack;
  label: string;
  isMirrored?: boolean;
  VideoView: VideoViewComponent;
}

/** Fills its parent. In portrait it continues behind the rounded corners of the controls. */
export function MainVideo({ track, label, isMirrored, VideoView }: MainVideoProps): ReactNode {
  const isPortrait = useCallLayout() === 'portrait';
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.video, isPortrait && styles.portraitVideo]}
    >
      <VideoView track={track} fit={isPortrait ? 'cover' : 'contain'} isMirrored={isMirrored} />
    </View>
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  portraitVideo: { bottom: -radii.sheet },
});
