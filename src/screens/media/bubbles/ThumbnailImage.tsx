import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import { useTranslateFunction } from '@/hooks/useTranslateFunction';
import { getPreviewUri, type VisualContent } from '@/models/attachment';
import type { Message } from '@/models/message';
import { DurationBadge } from '@/screens/media/DurationBadge';
import { useDecryptedCopy } from '@/screens/media/useDecryptedCopy';

import { PromptOverlay } from './ThumbnailOverlays';

const PREVIEW_BLUR_RADIUS = 6;

function DecryptedPhoto({ message }: { message: Message<VisualContent> }): ReactNode {
  const t = useTranslateFunction();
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
