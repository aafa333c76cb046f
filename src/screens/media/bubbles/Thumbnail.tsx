import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components';
import type { VisualContent } from '@/models/attachment';
import type { Message } from '@/models/message';
import { getFrameAspectRatio } from '@/screens/media/getFrameAspectRatio';
import { createStylesHook, radii, spacing, touchTargets, useTheme } from '@/theme';

import { ThumbnailImage } from './ThumbnailImage';
import { ProgressOverlay, PromptOverlay } from './ThumbnailOverlays';
import type { Transfer } from './useTransfer';

/** Leaves the height for a duration badge above a transfer prompt. */
const LARGE_TEXT_MAX_ASPECT_RATIO = 4 / 3;

interface ThumbnailProps {
  message: Message<VisualContent>;
  transfer: Transfer;
}

/** The picture in a bubble, with the state of the transfer. */
export function Thumbnail({ message, transfer }: ThumbnailProps): ReactNode {
  const { hasLargeText } = useTheme();
  const styles = useStyles();
  const { content } = message;
  const { isAvailable, isRunning, progress, prompt, sizeText, status } = transfer;
  const aspectRatio = Math.min(
    getFrameAspectRatio(content),
    hasLargeText ? LARGE_TEXT_MAX_ASPECT_RATIO : Infinity,
  );
  return (
    <View style={[styles.thumbnail, { aspectRatio }]}>
      <ThumbnailImage message={message} isAvailable={isAvailable} />
      {content.kind === 'video' && status === 'complete' && (
        <View style={styles.playIcon}>
          <Icon glyph={Play} color="callText" size={28} />
        </View>
      )}
      {isRunning && <ProgressOverlay fraction={progress} text={sizeText} />}
      {prompt && <PromptOverlay {...prompt} detail={status === 'expired' ? undefined : sizeText} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.bubble - spacing.xs,
    backgroundColor: colors.surfaceTint,
  },
  playIcon: {
    alignItems: 'center',
    justifyContent: 'center',
    width: touchTargets.regular,
    height: touchTargets.regular,
    borderRadius: radii.full,
    backgroundColor: colors.callBackground,
  },
}));
