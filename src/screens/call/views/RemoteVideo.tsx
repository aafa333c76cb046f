import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MediaTrack } from '@/platform/MediaTrack';
import type { VideoView as VideoViewComponent } from '@/platform/VideoView';
import { radii } from '@/theme';

import { useCallLayout } from './callLayout';

interface RemoteVideoProps {
  track: MediaTrack;
  VideoView: VideoViewComponent;
  name: string;
}

/** Fills its parent. In portrait it continues behind the rounded corners of the controls. */
export function RemoteVideo({ track, VideoView, name }: RemoteVideoProps): ReactNode {
  const { t } = useTranslation();
  const isPortrait = useCallLayout() === 'portrait';
  return (
    <View
      accessible
      role="img"
      aria-label={t('call.remoteView', { name })}
      style={[styles.video, isPortrait && styles.portraitVideo]}
    >
      <VideoView track={track} fit={isPortrait ? 'cover' : 'contain'} />
    </View>
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  portraitVideo: { bottom: -radii.sheet },
});
