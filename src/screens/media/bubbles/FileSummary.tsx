import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppText, Icon, ProgressBar } from '@/components';
import { useTranslateFunction } from '@/hooks/useTranslateFunction';
import type { MediaContent } from '@/models/attachment';
import type { Message } from '@/models/message';
import { getBubbleColors } from '@/screens/conversation/getBubbleColors';
import { describeMedia } from '@/screens/media/describeMedia';
import { insertWordBreaks } from '@/screens/media/insertWordBreaks';
import { mediaIcons } from '@/screens/media/mediaIcons';
import { createStylesHook, DETAIL_MAX_FONT_SCALE, getTextStyle, spacing, useTheme } from '@/theme';

import { type Transfer, TRANSFER_MAX_FONT_SCALE } from './useTransfer';

const ICON_SIZE = 36;

interface FileSummaryProps {
  message: Message<MediaContent>;
  transfer: Transfer;
  isOpening: boolean;
  /** Shown at the end of the last line. */
  trailing?: ReactNode;
}

/** The name and size of a file, above its progress or what a tap does. */
export function FileSummary({
  message,
  transfer,
  isOpening,
  trailing,
}: FileSummaryProps): ReactNode {
  const t = useTranslateFunction();
  const { colors, hasLargeText } = useTheme();
  const styles = useStyles();
  const { text, detail } = getBubbleColors(message);
  // The bubble's `MessageStatus` says what a tap on a failed message does.
  const hasLastLine = message.state !== 'failed';
  const openText = t(isOpening ? 'media.viewer.opening' : 'media.transfer.complete');

  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        {!hasLargeText && (
          <View style={styles.icon}>
            {isOpening ? (
              <ActivityIndicator aria-hidden color={colors[text]} />
            ) : (
              <Icon
                glyph={transfer.prompt?.icon ?? mediaIcons.file}
                color={text}
                size={ICON_SIZE}
              />
            )}
          </View>
        )}
        <View style={styles.titles}>
          <AppText
            variant="bodyStrong"
            color={text}
            numberOfLines={3}
            maxFontScale={DETAIL_MAX_FONT_SCALE}
          >
            {insertWordBreaks(describeMedia(t, message.content))}
          </AppText>
          <AppText variant="caption" color={detail} maxFontScale={TRANSFER_MAX_FONT_SCALE}>
            {transfer.sizeText}
          </AppText>
        </View>
      </View>
      {hasLastLine && (
        <View testID="file-transfer" style={styles.lastLine}>
          <View style={styles.transfer}>
            {transfer.isRunning ? (
              <ProgressBar
                fraction={transfer.progress}
                label={transfer.sizeText}
                color={message.direction === 'in' ? 'primary' : text}
              />
            ) : (
              <AppText
                variant="captionStrong"
                color={transfer.status === 'failed' ? 'danger' : detail}
                maxFontScale={TRANSFER_MAX_FONT_SCALE}
              >
                {transfer.status === 'complete' ? openText : transfer.prompt?.text}
              </AppText>
            )}
          </View>
          {trailing}
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ fontScale }) => ({
  summary: { gap: spacing.xs, padding: spacing.sm, paddingBottom: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  icon: { width: ICON_SIZE },
  titles: { flex: 1 },
  lastLine: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  transfer: {
    flex: 1,
    justifyContent: 'center',
    minHeight: getTextStyle('caption', Math.min(fontScale, TRANSFER_MAX_FONT_SCALE)).lineHeight,
  },
}));
