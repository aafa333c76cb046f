import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components';
import type { Call } from '@/models/call';
import type { MediaTrack } from '@/platform/MediaTrack';
import type { VideoView as VideoViewComponent } from '@/platform/VideoView';
import { createStylesHook, radii, spacing } from '@/theme';

import { FIXED_TEXT_MAX_FONT_SCALE, useCallLayout } from './callLayout';
import { MuteChips } from './MuteChips';
import { useCallStatusText } from './useCallStatusText';

interface TrackProps {
  track: MediaTrack;
  VideoView: VideoViewComponent;
}

/** Fills its parent. In portrait it continues behind the rounded corners of the controls. */
export function RemoteVideo({ track, VideoView, name }: TrackProps & { name: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isPortrait = useCallLayout() === 'portrait';
  return (
    <View
      accessible
      role="img"
      aria-label={t('call.remoteView', { name })}
      style={[styles.remoteVideo, isPortrait && styles.portraitRemoteVideo]}
    >
      <VideoView track={track} fit={isPortrait ? 'cover' : 'contain'} />
    </View>
  );
}

export function SelfView({
  track,
  VideoView,
  isMirrored,
}: TrackProps & { isMirrored: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={t('call.selfView')} style={styles.selfView}>
      <VideoView track={track} fit="cover" isMirrored={isMirrored} isOverlay />
    </View>
  );
}

/** The contact and the call's state, over the remote video. */
export function VideoCaption({ call, name }: { call: Call; name: string }): ReactNode {
  const styles = useStyles();
  const statusText = useCallStatusText(call);
  return (
    <View style={styles.captionColumn}>
      <MuteChips call={call} name={name} />
      <View style={styles.caption}>
        <AppText
          role="heading"
          variant="bodyStrong"
          color="callText"
          maxFontScale={FIXED_TEXT_MAX_FONT_SCALE}
          numberOfLines={1}
        >
          {name}
        </AppText>
        <AppText
          variant="caption"
          color="callTextMuted"
          maxFontScale={FIXED_TEXT_MAX_FONT_SCALE}
          style={styles.statusText}
        >
          {statusText}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  remoteVideo: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  portraitRemoteVideo: { bottom: -radii.sheet },
  // Android does not clip a video surface, so the radius is small enough for the border to cover.
  selfView: {
    alignSelf: 'flex-end',
    width: 96,
    height: 128,
    maxHeight: '100%',
    overflow: 'hidden',
    borderWidth: 3,
    borderRadius: spacing.sm,
    borderColor: colors.callText,
    backgroundColor: colors.callPanel,
  },
  captionColumn: { flex: 1, alignItems: 'flex-start', justifyContent: 'flex-end', gap: spacing.sm },
  caption: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.callControl,
  },
  statusText: { fontVariant: ['tabular-nums'] },
}));
