import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EmptyState, Notice, screenContentStyle } from '@/components';
import type { Contact } from '@/models/contact';

import { ConversationNotices } from './ConversationNotices';
import { JumpButton } from './JumpButton';
import { MessageActionSheet } from './MessageActionSheet';
import { TimelineList } from './TimelineList';
import { useIncomingAnnouncements } from './useIncomingAnnouncements';
import { useTimeline } from './useTimeline';
import { useUnreadMarker } from './useUnreadMarker';

interface MessageListProps {
  contact: Contact;
  /** The message to show first. The default is the newest. */
  targetSequence?: number;
}

/** The messages of a conversation, with their empty and failed states and their action sheet. */
export function MessageList({ contact, targetSequence }: MessageListProps): ReactNode {
  const { t } = useTranslation();
  const [state, timeline] = useTimeline(contact.id, targetSequence);
  const { messages, hasOlder, hasNewer, status, jumpCount } = state;
  const unreadMarker = useUnreadMarker(contact.id);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedMessage = messages.find(({ id }) => id === selectedId);
  const notices = <ConversationNotices contact={contact} messages={messages} />;
  useIncomingAnnouncements();

  if (status === 'ready' && messages.length === 0 && !hasOlder && !hasNewer) {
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
      {status === 'failed' && (
        <Notice
          isBanner
          tone="danger"
          message={t('conversation.loadFailed')}
          onPress={() => void timeline.retryFailedRequest()}
        />
      )}
      <View style={styles.container}>
        {jumpCount > 0 && (
          <TimelineList
            key={jumpCount}
            timeline={timeline}
            state={state}
            unreadSequence={unreadMarker.sequence}
            footer={notices}
            onOpenActions={setSelectedId}
            onFirstVisibleChange={unreadMarker.reportFirstVisible}
          />
        )}
        {unreadMarker.isUnseen && (
          <JumpButton
            edge="top"
            label={t('conversation.showFirstUnread')}
            onPress={() => void timeline.jumpTo(unreadMarker.sequence)}
          />
        )}
      </View>
      {selectedMessage && (
        <MessageActionSheet
          contact={contact}
          message={selectedMessage}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
