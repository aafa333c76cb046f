import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { BubbleFrame, type BubbleProps } from './BubbleFrame';
import { BubbleText } from './BubbleText';
import { useTextBubbleButton } from './useTextBubbleButton';

interface TextBubbleProps extends BubbleProps {
  text: string;
}

export function TextBubble({ message, text, onOpenActions }: TextBubbleProps): ReactNode {
  const buttonProps = useTextBubbleButton({ message, onOpenActions }, text);

  return (
    <BubbleFrame message={message} buttonProps={buttonProps} style={styles.bubble}>
      <BubbleText message={message} text={text} onOpenActions={onOpenActions} style={styles.text} />
    </BubbleFrame>
  );
}

const styles = StyleSheet.create({
  bubble: { justifyContent: 'center' },
  text: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
