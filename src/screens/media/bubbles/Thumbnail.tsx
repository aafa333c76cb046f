import ImageOff from 'lucide-react-native/icons/image-off';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { Icon } from '@/components';
import { getPreviewUri, type VisualContent } from '@/models/attachment';
import type { Message } from '@/models/message';
import { DurationBadge } from '@/screens/media/DurationBadge';
import { getFrameAspectRatio } from '@/screens/media/getFrameAspectRatio';
import { useDecryptedCopy } from '@/screens/media/useDecryptedCopy';
import { createStylesHook, radii, spacing, touchTargets } from '@/theme';

import { ProgressOverlay, PromptOverlay } from './ThumbnailOverlays';
import type { Transfer } from './useTransfer';

const PREVIEW_BLUR_RADIUS = 6;

function DecryptedPhoto({ message }: { message: Message<VisualContent> }): ReactNode {
  const { t } = useTranslation();
  const { uriResult, reportDecodeError } = useDecryptedCopy(message);
  if (uriResult.status === 'loading') return null;
  if (uriResult.status === 'failed') {
    return <PromptOverlay icon={ImageOff} text={t('media.transfer.unreadable')} />;
  }
  return (
    <Image
      testID="photo"
      source={{ uri: uriResult.value }}
      resizeMethod="resize"
      accessibilityIgnoresInvertColors
      onError={({ nativeEvent }) => reportDecodeError(nativeEvent.error)}
      style={StyleSheet.absoluteFill}
    />
  );
}

interface ThumbnailImageProps {
  message: Message<VisualContent>;
  isAvailable: boolean;
}

/** Fills its parent with a photo over its blurred preview, or with the poster of a video. */
export function ThumbnailImage({ message, isAvailable }: ThumbnailImageProps): ReactNode {
  const { content } = message;
  return (
    <>
      {content.preview && (
        <Image
          testID="media-preview"
          source={{ uri: getPreviewUri(content.preview) }}
          blurRadius={content.kind === 'photo' ? PREVIEW_BLUR_RADIUS : 0}
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      )}
      {content.kind === 'photo' && isAvailable && <DecryptedPhoto message={message} />}
      {content.kind === 'video' && <DurationBadge durationMs={content.durationMs} />}
    </>
  );
}

interface ThumbnailProps {
  message: Message<VisualContent>;
  transfer: Transfer;
}

/** The picture in a bubble, with the state of the transfer. */
export function Thumbnail({ message, transfer }: ThumbnailProps): ReactNode {
  const styles = useStyles();
  const { content } = message;
  const { isAvailable, isRunning, progress, prompt, sizeText, status } = transfer;
  return (
    <View style={[styles.thumbnail, { aspectRatio: getFrameAspectRatio(content) }]}>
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
