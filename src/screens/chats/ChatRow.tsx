import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText, Avatar, Icon, TouchableCard } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useFormatters } from '@/hooks/useFormatters';
import { useMainNavigation } from '@/hooks/useMainNavigation';
import { getContactName } from '@/locales/getContactName';
import type { Contact } from '@/models/contact';
import { createStylesHook, DETAIL_MAX_FONT_SCALE, radii, spacing, useTheme } from '@/theme';

import { useChatPreview } from './useChatPreview';

const MAX_BADGE_COUNT = 99;

export const ChatRow = memo(function ChatRow({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const { formatTimeOrDay } = useFormatters();
  const { hasLargeText } = useTheme();
  const navigation = useMainNavigation();
  const summary = useStore(useAccount().messages.store, ({ summaries }) => summaries[contact.id]);
  const styles = useStyles();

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

  return (
    <TouchableCard
      aria-label={spokenParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Conversation', { contactId: contact.id })}
      style={styles.row}
    >
      <Avatar fingerprint={contact.id} label={contact.label} size={hasLargeText ? 44 : 56} />
      <View style={styles.body}>
        <View style={styles.titleLine}>
          <AppText variant="rowTitle" numberOfLines={2} style={styles.name}>
            {name}
          </AppText>
          {time ? (
            <AppText variant="caption" color="textMuted" maxFontScale={DETAIL_MAX_FONT_SCALE}>
              {time}
            </AppText>
          ) : null}
        </View>
        <View style={styles.previewLine}>
          {preview.icon && <Icon glyph={preview.icon} color={previewColor} size={20} />}
          <AppText
            variant={isUnread ? 'bodyStrong' : 'body'}
            color={previewColor}
            numberOfLines={hasLargeText ? 2 : 1}
            style={styles.preview}
          >
            {preview.text}
          </AppText>
          {isUnread && (
            <View style={styles.badge}>
              <AppText
                variant="captionStrong"
                color="onAccent"
                maxFontScale={DETAIL_MAX_FONT_SCALE}
              >
                {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
              </AppText>
            </View>
          )}
        </View>
      </View>
    </TouchableCard>
  );
});

const useStyles = createStylesHook(({ colors, hasLargeText }) => {
  const badgeSize = hasLargeText ? 38 : 28;
  return {
    row: {
      flexDirection: 'row',
      alignItems: hasLargeText ? 'flex-start' : 'center',
      gap: spacing.md,
    },
    body: { flex: 1 },
    titleLine: {
      flexDirection: 'row',
      flexWrap: hasLargeText ? 'wrap' : 'nowrap',
      alignItems: 'center',
      columnGap: spacing.sm,
    },
    name: { flexGrow: 1, flexShrink: 1 },
    previewLine: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      minHeight: badgeSize,
    },
    preview: { flex: 1 },
    badge: {
      alignItems: 'center',
      justifyContent: 'center',
      minWidth: badgeSize,
      minHeight: badgeSize,
      paddingHorizontal: spacing.sm,
      borderRadius: radii.full,
      backgroundColor: colors.accent,
    },
  };
});
