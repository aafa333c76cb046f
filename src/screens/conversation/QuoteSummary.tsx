import Reply from 'lucide-react-native/icons/reply';
import type { ReactNode } from 'react';
import { Image, View } from 'react-native';

import { AppText, Icon } from '@/components';
import { useTranslateFunction } from '@/hooks/useTranslateFunction';
import { getPreviewUri } from '@/models/attachment';
import type { Message } from '@/models/message';
import { describeMessage } from '@/screens/chats/describeMessage';
import { createStylesHook, getTextStyle, spacing } from '@/theme';

import { useAuthorName } from './useAuthorName';
import type { QuotedMessage } from './useQuotedMessage';

/** Keeps several words of the original on its one line. */
const MAX_FONT_SCALE = 1.35;

function QuotedOriginal({ message }: { message: Message }): ReactNode {
  const t = useTranslateFunction();
  const styles = useStyles();
  const authorName = useAuthorName(message);
  const { content } = message;
  const lineProps = { numberOfLines: 1, maxFontScale: MAX_FONT_SCALE };
  return (
    <View style={styles.original}>
      <View style={styles.lines}>
        <View style={styles.author}>
          <Icon glyph={Reply} color="primary" size={18} />
          <AppText variant="captionStrong" color="primary" style={styles.authorName} {...lineProps}>
            {authorName}
          </AppText>
        </View>
        <AppText variant="caption" color="textMuted" {...lineProps}>
          {describeMessage(t, message)}
        </AppText>
      </View>
      {'preview' in content && content.preview && (
        <Image
          testID="quote-thumbnail"
          source={{ uri: getPreviewUri(content.preview) }}
          accessibilityIgnoresInvertColors
          style={styles.thumbnail}
        />
      )}
    </View>
  );
}

/** The author and first line of a quote. Its height is constant, so loading never moves the list. */
export function QuoteSummary({ quotedMessage }: { quotedMessage: QuotedMessage }): ReactNode {
  const t = useTranslateFunction();
  const styles = useStyles();
  return (
    <View style={styles.summary}>
      {quotedMessage === 'missing' && (
        <AppText
          variant="caption"
          color="textMuted"
          numberOfLines={2}
          maxFontScale={MAX_FONT_SCALE}
        >
          {t('conversation.reply.missing')}
        </AppText>
      )}
      {typeof quotedMessage === 'object' && <QuotedOriginal message={quotedMessage} />}
    </View>
  );
}

const useStyles = createStylesHook(({ fontScale }) => {
  const { lineHeight = 0 } = getTextStyle('caption', Math.min(fontScale, MAX_FONT_SCALE));
  const height = 2 * lineHeight;
  return {
    summary: { justifyContent: 'center', height },
    original: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
    lines: { flexShrink: 1 },
    thumbnail: { width: height, height, borderRadius: spacing.sm },
    author: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    authorName: { flexShrink: 1 },
  };
});
