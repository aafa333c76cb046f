import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import type { Message } from '@/models/message';
import { spacing } from '@/theme';

import { MessageContent } from './MessageContent';

interface MessageItemProps {
  message: Message;
  isFirstOfDay: boolean;
  onOpenActions: (messageId: string) => void;
}

/** One item of the message list: a message, after the day's separator if it starts a day. */
export const MessageItem = memo(function MessageItem({
  message,
  isFirstOfDay,
  onOpenActions,
}: MessageItemProps): ReactNode {
  const { formatDay } = useFormatters();
  return (
    <View>
      {isFirstOfDay && (
        <View style={styles.daySeparator}>
          <Chip label={formatDay(message.sentAt)} />
        </View>
      )}
      <MessageContent message={message} onOpenActions={() => onOpenActions(message.id)} />
    </View>
  );
});

const styles = StyleSheet.create({
  daySeparator: { marginTop: spacing.md, marginBottom: spacing.xs },
});
