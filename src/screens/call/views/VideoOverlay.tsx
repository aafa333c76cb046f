import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components';
import type { Call } from '@/models/call';
import type { MediaTrack } from '@/platform/MediaTrack';
import type { VideoView as VideoViewComponent } from '@/platform/VideoView';
import { createStylesHook, radii, spacing } from '@/theme';

import { CallAvatar } from './CallAvatar';
import { FIXED_TEXT_MAX_FONT_SCALE, useCallLayout } from './callLayout';
import { countStatusChips, LocalMuteChip, RemoteMuteIcon, SharingChip } from './StatusChips';
import { useCallStatusText } from './useCallStatusText';
import { useDetailsLayout } from './useDetailsLayout';

const SELF_VIEW_SIZES = {
  portrait: { height: 128, aspectRatio: 3 / 4 },
  landscape: { height: 96, aspectRatio: 4 / 3 },
  wide: { height: 156, aspectRatio: 4 / 3 },
};

interface SelfViewProps {
  track: MediaTrack;
  VideoView: VideoViewComponent;
  isMirrored: boolean;
  maxHeight: number;
}

function SelfView({ track, VideoView, isMirrored, maxHeight }: SelfViewProps): ReactNode {
  const { t } = useTranslation();
  const { height, aspectRatio } = SELF_VIEW_SIZES[useCallLayout()];
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('call.selfView')}
      style={[styles.selfView, { height: Math.min(height, maxHeight), aspectRatio }]}
    >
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
  const { t } = useTranslation();
  const styles = useStyles();
  const statusText = useCallStatusText(call, isCompact);
  const isActive = call.state === 'active';
  return (
    <View style={styles.captionColumn}>
      {!isCompact && <SharingChip call={call} />}
      {!isCompact && <LocalMuteChip call={call} />}
      <View style={[styles.caption, isCompact && styles.compactCaption]}>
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
          <RemoteMuteIcon call={call} name={name} />
        </View>
        <AppText
          aria-live={isActive ? 'off' : 'polite'}
          variant="caption"
          color="callTextMuted"
          maxFontScale={FIXED_TEXT_MAX_FONT_SCALE}
          style={styles.statusText}
        >
          {isActive && call.remote.isMuted ? t('call.microphoneOff') : statusText}
        </AppText>
      </View>
    </View>
  );
}

interface VideoOverlayProps {
  call: Call;
  name: string;
  VideoView: VideoViewComponent;
  /** If false, the contact's avatar takes the place of `MainVideo`. */
  hasMainVideo: boolean;
  selfViewTrack: MediaTrack | null;
}

/** The contact's name, the call's state and the self view, while either camera is on or opening. */
export function VideoOverlay({
  call,
  name,
  VideoView,
  hasMainVideo,
  selfViewTrack,
}: VideoOverlayProps): ReactNode {
  const styles = useStyles();
  const { availableHeight, isCompact, isHidden, onLayout } = useDetailsLayout(
    countStatusChips(call),
  );
  return (
    <View onLayout={onLayout} style={styles.overlay}>
      <View style={styles.avatarArea}>
        {!hasMainVideo && (
          <CallAvatar
            fingerprint={call.contactId}
            label={name}
            isRinging={call.state === 'ringing'}
          />
        )}
      </View>
      {!isHidden && (
        <View style={styles.bottomRow}>
          <VideoCaption call={call} name={name} isCompact={isCompact} />
          {selfViewTrack && (
            <SelfView
              track={selfViewTrack}
              VideoView={VideoView}
              isMirrored={call.cameraFacing === 'front'}
              maxHeight={availableHeight}
            />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  overlay: { flex: 1, overflow: 'hidden' },
  avatarArea: { flex: 1, justifyContent: 'center' },
  bottomRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  // Android does not clip a video surface, so the radius is small enough for the border to cover.
  selfView: {
    overflow: 'hidden',
    borderWidth: 3,
    borderRadius: spacing.sm,
    borderColor: colors.callText,
    backgroundColor: colors.callPanel,
  },
  captionColumn: { flex: 1, alignItems: 'flex-start', gap: spacing.sm },
  caption: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.callControl,
  },
  compactCaption: { paddingVertical: spacing.xs },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
  statusText: { fontVariant: ['tabular-nums'] },
}));
