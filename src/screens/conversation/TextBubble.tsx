import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAccount } from '@/hooks/useAccount';
import { useRunTask } from '@/hooks/useRunTask';
import { spacing } from '@/theme';

import { BubbleFrame, type BubbleProps } from './BubbleFrame';
import { getBubbleColors } from './getBubbleColors';
import { LinkedText } from './LinkedText';
import { MessageStatus } from './MessageStatus';
import { useSpokenLabel } from './useSpokenLabel';

interface TextBubbleProps extends BubbleProps {
  text: string;
}

export function TextBubble({ message, text, onOpenActions }: TextBubbleProps): ReactNode {
  const { messages } = useAccount();
  const runTask = useRunTask();
  const spokenLabel = useSpokenLabel(message, text);
  const retryMessage = (): void => runTask('messages.retry', messages.retryMessage(message));

  return (
    <BubbleFrame
      message={message}
      buttonProps={{
        'aria-label': spokenLabel,
        onPress: message.state === 'failed' ? retryMessage : onOpenActions,
        onLongPress: onOpenActions,
      }}
      style={[styles.bubble, message.direction === 'in' && styles.inlineStatus]}
    >
      <LinkedText text={text} color={getBubbleColors(message).text} onLongPress={onOpenActions} />
      <MessageStatus message={message} />
    </BubbleFrame>
  );
}

const styles = StyleSheet.create({
  bubble: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  // An outgoing status changes its width, so it keeps its own line and the height stays constant.
  inlineStatus: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.md,
  },
});
