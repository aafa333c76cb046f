import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { BubbleFrame, type BubbleProps } from './BubbleFrame';
import { getBubbleColors } from './getBubbleColors';
import { LinkedText } from './LinkedText';
import { MessageStatus } from './MessageStatus';
import { useTextBubbleButton } from './useTextBubbleButton';

interface TextBubbleProps extends BubbleProps {
  text: string;
}

export function TextBubble({ message, text, onOpenActions }: TextBubbleProps): ReactNode {
  const buttonProps = useTextBubbleButton({ message, onOpenActions }, text);

  return (
    <BubbleFrame
      message={message}
      buttonProps={buttonProps}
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
