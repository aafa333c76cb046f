import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components';
import type { Call } from '@/models/call';
import type { MediaTrack } from '@/platform/MediaTrack';
import type { VideoView as VideoViewComponent } from '@/platform/VideoView';
import { createStylesHook, radii, spacing } from '@/theme';

import { CallAvatar } from './CallAvatar';
import { FIXED_TEXT_MAX_FONT_SCALE } from './callLayout';
import { MuteChips, RemoteMuteIcon } from './MuteChips';
import { useCallStatusText } from './useCallStatusText';
import { useCompactLayout } from './useCompactLayout';

interface SelfViewProps {
  track: MediaTrack;
  VideoView: VideoViewComponent;
  isMirrored: boolean;
}

function SelfView({ track, VideoView, isMirrored }: SelfViewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={t('call.selfView')} style={styles.selfView}>
      <VideoView track={track} fit="cover" isMirrored={isMirrored} isOverlay />
    </View>
  );
}

interface VideoCaptionProps {
  call: Call;
  name: string;
  isCompact: boolean;
}

function VideoCaption({ call, name, isCompact }: VideoCaptionProps): ReactNode {
  const styles = useStyles();
  const statusText = useCallStatusText(call);
  return (
    <View style={styles.captionColumn}>
      {!isCompact && <MuteChips call={call} name={name} />}
      <View style={styles.caption}>
        <View style={styles.nameRow}>
          <AppText
            role="heading"
            variant="bodyStrong"
            color="callText"
            maxFontScale={FIXED_TEXT_MAX_FONT_SCALE}
            numberOfLines={1}
            style={styles.name}
          >
            {name}
          </AppText>
          {isCompact && <RemoteMuteIcon call={call} name={name} />}
        </View>
        <AppText
          aria-live={call.state === 'active' ? 'off' : 'polite'}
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

interface VideoOverlayProps {
  call: Call;
  name: string;
  VideoView: VideoViewComponent;
  /** If false, the contact's avatar takes the place of their video. */
  hasRemoteVideo: boolean;
}

/** The contact's name, the call's state and the self view, while either camera is on. */
export function VideoOverlay({
  call,
  name,
  VideoView,
  hasRemoteVideo,
}: VideoOverlayProps): ReactNode {
  const styles = useStyles();
  const { isCompact, onLayout } = useCompactLayout();
  const { camera } = call.localTracks;
  return (
    <View onLayout={onLayout} style={styles.overlay}>
      <View style={styles.avatarArea}>
        {!hasRemoteVideo && (
          <CallAvatar
            fingerprint={call.contactId}
            label={name}
            isRinging={call.state === 'ringing'}
          />
        )}
      </View>
      <View style={styles.bottomRow}>
        <VideoCaption call={call} name={name} isCompact={isCompact} />
        {camera && (
          <SelfView
            track={camera}
            VideoView={VideoView}
            isMirrored={call.cameraFacing === 'front'}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  overlay: { flex: 1 },
  avatarArea: { flex: 1, justifyContent: 'center' },
  bottomRow: { flexDirection: 'row', flexShrink: 1, gap: spacing.sm, height: 128 },
  // Android does not clip a video surface, so the radius is small enough for the border to cover.
  selfView: {
    width: 96,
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
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
  statusText: { fontVariant: ['tabular-nums'] },
}));
