import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText, Card, Icon, IconTile, TouchableCard } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import type { MediaContent } from '@/models/attachment';
import type { Message } from '@/models/message';
import { describeMedia } from '@/screens/media/describeMedia';
import { insertWordBreaks } from '@/screens/media/insertWordBreaks';
import { mediaIcons } from '@/screens/media/mediaIcons';
import { DETAIL_MAX_FONT_SCALE, spacing, touchTargets, useTheme } from '@/theme';

import type { SharedItem } from './groupIntoRows';
import { useSharedItemButton } from './useSharedItemButton';
import { useSharedMessage } from './useSharedMessage';

function FileButton({ message }: { message: Message<MediaContent> }): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { colors, hasLargeText } = useTheme();
  const { buttonProps, transfer, isBusy } = useSharedItemButton(message);
  const { prompt, sizeText } = transfer;
  return (
    <TouchableCard testID="shared-file" style={styles.card} {...buttonProps}>
      {!hasLargeText && <IconTile icon={prompt?.icon ?? mediaIcons.file} />}
      <View style={styles.titles}>
        <AppText variant="bodyStrong" numberOfLines={3} maxFontScale={DETAIL_MAX_FONT_SCALE}>
          {insertWordBreaks(describeMedia(t, message.content))}
        </AppText>
        <AppText variant="caption" color="textMuted" maxFontScale={DETAIL_MAX_FONT_SCALE}>
          {t('sharedMedia.fileDetail', { size: sizeText, day: formatDay(message.sentAt) })}
        </AppText>
        {prompt && (
          <AppText
            variant="captionStrong"
            color={transfer.status === 'failed' ? 'danger' : 'text'}
            maxFontScale={DETAIL_MAX_FONT_SCALE}
          >
            {prompt.text}
          </AppText>
        )}
      </View>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon glyph={ChevronRight} />
      )}
    </TouchableCard>
  );
}

export function SharedFileCard({ reference }: { reference: SharedItem }): ReactNode {
  const message = useSharedMessage(reference);
  return message ? <FileButton message={message} /> : <Card style={styles.card} />;
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: touchTargets.regular + spacing.md,
  },
  titles: { flex: 1 },
});
