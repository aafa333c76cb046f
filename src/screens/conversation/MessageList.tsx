import { isSameDay } from 'date-fns/isSameDay';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet } from 'react-native';

import { EmptyState, Notice, screenContentStyle } from '@/components';
import type { Contact } from '@/models/contact';
import type { Message } from '@/models/message';
import { spacing } from '@/theme';

import { ConversationNotices } from './ConversationNotices';
import { MessageActionSheet } from './MessageActionSheet';
import { MessageItem } from './MessageItem';
import { useIncomingAnnouncements } from './useIncomingAnnouncements';
import { useTimeline } from './useTimeline';

/** A new message scrolls into view only if the reader is already near the newest one. */
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

function isFirstOfDay(message: Message, olderMessage: Message | undefined): boolean {
  return !olderMessage || !isSameDay(message.sentAt, olderMessage.sentAt);
}

/** The virtualised, paged messages. The list is inverted, so its first frame is the newest. */
export function MessageList({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const { messages, hasOlder, status, loadOlderPage } = useTimeline(contact.id);
  const listRef = useRef<FlatList<Message>>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedMessage = messages.find(({ id }) => id === selectedId);
  const sendingId = messages[0]?.state === 'sending' ? messages[0].id : undefined;
  const notices = <ConversationNotices contact={contact} messages={messages} />;
  useIncomingAnnouncements();

  useEffect(() => {
    if (sendingId) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [sendingId]);

  if (status === 'ready' && messages.length === 0 && !hasOlder) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={screenContentStyle}>
        <EmptyState
          icon={LockKeyhole}
          title={t('conversation.emptyTitle')}
          message={t('conversation.emptyMessage')}
        />
        {notices}
      </ScrollView>
    );
  }
  return (
    <>
      <FlatList
        ref={listRef}
        testID="message-list"
        inverted
        data={messages}
        renderItem={({ item, index }) => (
          <MessageItem
            message={item}
            isFirstOfDay={isFirstOfDay(item, messages[index + 1])}
            onOpenActions={setSelectedId}
          />
        )}
        ListHeaderComponent={notices}
        ListFooterComponent={
          status === 'failed' ? (
            <Notice tone="danger" message={t('conversation.loadFailed')} onPress={loadOlderPage} />
          ) : null
        }
        onEndReached={hasOlder && status === 'ready' ? loadOlderPage : undefined}
        onEndReachedThreshold={2}
        windowSize={9}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {selectedMessage && (
        <MessageActionSheet message={selectedMessage} onClose={() => setSelectedId(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
