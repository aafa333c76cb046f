import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Avatar, Icon, TouchableCard } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useFocusedStore } from '@/hooks/useFocusedStore';
import { useFormatters } from '@/hooks/useFormatters';
import { useMainNavigation } from '@/hooks/useMainNavigation';
import { useTranslateFunction } from '@/hooks/useTranslateFunction';
import { getContactName } from '@/locales/getContactName';
import type { Contact } from '@/models/contact';
import { DETAIL_MAX_FONT_SCALE, spacing, useTheme } from '@/theme';

import { BADGE_SIZE, UnreadBadge } from './UnreadBadge';
import { useChatPreview } from './useChatPreview';

export const ChatRow = memo(function ChatRow({ contact }: { contact: Contact }): ReactNode {
  const t = useTranslateFunction();
  const { formatTimeOrDay } = useFormatters();
  const { hasLargeText } = useTheme();
  const navigation = useMainNavigation();
  const summary = useFocusedStore(
    useAccount().messages.store,
    ({ summaries }) => summaries[contact.id],
  );

  const name = getContactName(t, contact);
  const preview = useChatPreview(contact, summary);
  const time = summary?.lastMessage && formatTimeOrDay(summary.lastMessage.sentAt);
  const unreadCount = summary?.unreadCount ?? 0;
  const isUnread = unreadCount > 0;
  const previewColor = preview.color ?? (isUnread ? 'text' : 'textMuted');
  const spokenParts = [
    name,
    isUnread && t('chats.unreadCount', { count: unreadCount }),
    preview.text,
    time,
  ];

  const avatar = <Avatar fingerprint={contact.id} label={contact.label} size={56} />;
  const nameText = (
    <AppText variant="rowTitle" numberOfLines={2} style={styles.flexible}>
      {name}
    </AppText>
  );
  const timeText = Boolean(time) && (
    <AppText variant="caption" color="textMuted" maxFontScale={DETAIL_MAX_FONT_SCALE}>
      {time}
    </AppText>
  );
  const previewIcon = preview.icon && (
    <Icon glyph={preview.icon} color={previewColor} size={hasLargeText ? 28 : 20} />
  );
  const previewText = (
    <AppText
      variant={isUnread ? 'bodyStrong' : 'body'}
      color={previewColor}
      numberOfLines={hasLargeText ? 2 : 1}
    >
      {preview.text}
    </AppText>
  );
  const badge = isUnread && <UnreadBadge count={unreadCount} />;
  const cardProps = {
    'aria-label': spokenParts.filter(Boolean).join(', '),
    onPress: () => navigation.navigate('Conversation', { contactId: contact.id }),
  };

  if (hasLargeText) {
    return (
      <TouchableCard {...cardProps} style={styles.stack}>
        <View style={styles.row}>
          {avatar}
          {nameText}
        </View>
        {previewText}
        {timeText && (
          <View style={styles.row}>
            {previewIcon}
            <View style={styles.flexible}>{timeText}</View>
            {badge}
          </View>
        )}
      </TouchableCard>
    );
  }
  return (
    <TouchableCard {...cardProps} style={styles.row}>
      {avatar}
      <View style={styles.flexible}>
        <View style={styles.titleLine}>
          {nameText}
          {timeText}
        </View>
        <View style={styles.previewLine}>
          {previewIcon}
          <View style={styles.flexible}>{previewText}</View>
          {badge}
        </View>
      </View>
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  stack: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  flexible: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  previewLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: BADGE_SIZE,
  },
});
