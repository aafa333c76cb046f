import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { createStylesHook, spacing } from '@/theme';

import type { MessageRow } from './createMessageRows';
import { MessageContent } from './MessageContent';
import { MessageQuote } from './MessageQuote';
import { ReactionBadge } from './ReactionBadge';
import { UnreadMarker } from './UnreadMarker';

interface MessageItemProps extends MessageRow {
  /** Marks the target of a jump. */
  isHighlighted: boolean;
  onOpenActions: (messageId: string) => void;
  onJump: (sequence: number) => void;
}

/**
 * One item of the message list: a message with its separators, quote and reaction. The list reuses
 * it for other messages, so a child that has state needs the message's id in its key.
 */
export const MessageItem = memo(function MessageItem({
  message,
  original,
  isFirstOfDay,
  isFirstUnread,
  isHighlighted,
  onOpenActions,
  onJump,
}: MessageItemProps): ReactNode {
  const { formatDay } = useFormatters();
  const styles = useStyles();
  const { id, content, direction, reaction, replyToId } = message;
  return (
    <View>
      {isFirstOfDay && (
        <View style={styles.daySeparator}>
          <Chip label={formatDay(message.sentAt)} />
        </View>
      )}
      {isFirstUnread && <UnreadMarker />}
      <View
        testID={isHighlighted ? 'highlighted-message' : undefined}
        style={[styles.message, isHighlighted && styles.highlighted]}
      >
        {replyToId && (
          <MessageQuote
            key={`quote/${id}`}
            reply={message}
            replyToId={replyToId}
            original={original}
            onJump={onJump}
          />
        )}
        <MessageContent
          key={content.kind === 'text' ? 'text' : id}
          message={message}
          onOpenActions={() => onOpenActions(id)}
        />
        {reaction?.kind && <ReactionBadge kind={reaction.kind} direction={direction} />}
      </View>
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  daySeparator: { marginTop: spacing.md, marginBottom: spacing.xs, marginHorizontal: spacing.md },
  message: { paddingHorizontal: spacing.md },
  highlighted: {
    paddingLeft: spacing.md - spacing.xs,
    borderLeftWidth: spacing.xs,
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
}));
