import { Fragment, memo, type ReactNode } from 'react';
import { Text, View } from 'react-native';

import { AppText, Icon, TouchableCard } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { isMediaContent } from '@/models/attachment';
import type { Message } from '@/models/message';
import { createExcerpt, getSearchableText } from '@/models/search';
import { useAuthorName } from '@/screens/conversation/useAuthorName';
import { mediaIcons } from '@/screens/media/mediaIcons';
import { createStylesHook, DETAIL_MAX_FONT_SCALE, fontFamilies, spacing } from '@/theme';

interface SearchResultCardProps {
  message: Message;
  terms: string[];
  onSelect: (message: Message) => void;
}

export const SearchResultCard = memo(function SearchResultCard({
  message,
  terms,
  onSelect,
}: SearchResultCardProps): ReactNode {
  const { formatTimeOrDay } = useFormatters();
  const styles = useStyles();
  const authorName = useAuthorName(message);
  const { content } = message;
  const words = createExcerpt(getSearchableText(content), terms);
  const time = formatTimeOrDay(message.sentAt);
  return (
    <TouchableCard
      aria-label={[authorName, words.map(({ text }) => text).join(' '), time].join(', ')}
      onPress={() => onSelect(message)}
      style={styles.card}
    >
      <View style={styles.details}>
        {isMediaContent(content) && <Icon glyph={mediaIcons[content.kind]} size={20} />}
        <AppText
          variant="captionStrong"
          color="primary"
          numberOfLines={1}
          maxFontScale={DETAIL_MAX_FONT_SCALE}
          style={styles.author}
        >
          {authorName}
        </AppText>
        <AppText variant="caption" color="textMuted" maxFontScale={DETAIL_MAX_FONT_SCALE}>
          {time}
        </AppText>
      </View>
      <AppText numberOfLines={4}>
        {words.map(({ text, isMatch }, index) => (
          <Fragment key={index}>
            {isMatch ? <Text style={styles.match}>{text}</Text> : text}{' '}
          </Fragment>
        ))}
      </AppText>
    </TouchableCard>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: spacing.xs },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  author: { flex: 1 },
  match: { fontFamily: fontFamilies.bold, color: colors.onAccent, backgroundColor: colors.accent },
}));
