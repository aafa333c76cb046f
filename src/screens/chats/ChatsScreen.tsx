import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ScanLine from 'lucide-react-native/icons/scan-line';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import {
  Button,
  EmptyState,
  Header,
  HEADER_MAX_FONT_SCALE,
  listWindowProps,
  screenContentStyle,
  ScreenFrame,
} from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useFocusedStore } from '@/hooks/useFocusedStore';
import { useIsReplaced } from '@/hooks/useIsReplaced';
import { useMainNavigation } from '@/hooks/useMainNavigation';
import type { Contact } from '@/models/contact';
import type { ConversationSummary } from '@/models/message';
import { spacing } from '@/theme';

import { ChatRow } from './ChatRow';
import { ChatsNotices } from './ChatsNotices';
import { StatusBanner } from './StatusBanner';

/** Contacts with no message yet come first, newest first; then the rest by latest activity. */
function sortByActivity(
  contacts: Contact[],
  summaries: Record<string, ConversationSummary>,
): Contact[] {
  const getActivityIndex = ({ id }: Contact): number =>
    summaries[id]?.activityIndex ?? Number.MAX_SAFE_INTEGER;
  return [...contacts].sort(
    (first, second) =>
      getActivityIndex(second) - getActivityIndex(first) || second.createdAt - first.createdAt,
  );
}

export function ChatsScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useMainNavigation();
  const isReplaced = useIsReplaced();
  const { contacts } = useStore(account.contacts.store);
  const sortedContacts = useFocusedStore(
    account.messages.store,
    useShallow(({ summaries }) => sortByActivity(contacts, summaries)),
  );
  const inviteButtonProps = {
    label: t('invites.invite'),
    icon: UserRoundPlus,
    onPress: () => navigation.navigate('Invite'),
  };

  return (
    <ScreenFrame>
      <Header
        title={t('chats.title')}
        icon={MessageCircle}
        trailing={
          contacts.length > 0 &&
          !isReplaced && (
            <Button variant="accent" maxFontScale={HEADER_MAX_FONT_SCALE} {...inviteButtonProps} />
          )
        }
      />
      <StatusBanner onOpenStorage={() => navigation.navigate('Storage')} />
      <FlatList
        {...listWindowProps}
        data={sortedContacts}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <ChatRow contact={item} />
          </View>
        )}
        ListHeaderComponent={ChatsNotices}
        ListEmptyComponent={
          isReplaced ? (
            <EmptyState
              icon={MessageCircle}
              title={t('chats.replacedEmptyTitle')}
              message={t('chats.useOtherPhone')}
            />
          ) : (
            <EmptyState
              icon={HeartHandshake}
              title={t('chats.emptyTitle')}
              message={t('chats.emptyMessage')}
            >
              <Button {...inviteButtonProps} />
              <Button
                label={t('invites.haveInvite')}
                variant="secondary"
                icon={ScanLine}
                onPress={() => navigation.navigate('EnterInvite')}
              />
            </EmptyState>
          )
        }
      />
    </ScreenFrame>
  );
}

// Items have a margin instead of a gap, because the list header is usually empty.
const styles = StyleSheet.create({
  list: { ...screenContentStyle, gap: 0 },
  item: { marginBottom: spacing.md },
});
