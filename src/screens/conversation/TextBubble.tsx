import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAccount } from '@/hooks/useAccount';
import { useRunTask } from '@/hooks/useRunTask';
import { spacing } from '@/theme';

import { BubbleFrame, type BubbleProps } from './BubbleFrame';
import { BubbleText } from './BubbleText';
import { useSpokenLabel } from './useSpokenLabel';

interface TextBubbleProps extends BubbleProps {
  text: string;
  /** What a screen reader says in place of `children` and `text`. */
  spokenText?: string;
  /** Shown above `text`. */
  children?: ReactNode;
}

/** A bubble with nothing to open: a tap retries a failed message, or else opens its actions. */
export function TextBubble({
  message,
  text,
  spokenText = text,
  onOpenActions,
  children,
}: TextBubbleProps): ReactNode {
  const { messages } = useAccount();
  const runTask = useRunTask();
  const retryMessage = (): void => runTask('messages.retry', messages.retryMessage(message));
  const buttonProps = {
    'aria-label': useSpokenLabel(message, spokenText),
    onPress: message.state === 'failed' ? retryMessage : onOpenActions,
    onLongPress: onOpenActions,
  };

  return (
    <BubbleFrame message={message} buttonProps={buttonProps} style={styles.bubble}>
      {children}
      <BubbleText message={message} text={text} onOpenActions={onOpenActions} />
    </BubbleFrame>
  );
}

const styles = StyleSheet.create({
  bubble: { justifyContent: 'center', paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
