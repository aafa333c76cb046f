import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

import type { BubbleProps } from './BubbleFrame';
import { getBubbleColors } from './getBubbleColors';
import { LinkedText } from './LinkedText';
import { MessageStatus } from './MessageStatus';

interface BubbleTextProps extends BubbleProps {
  /** A message's text or caption, which may be empty. */
  text: string;
  style?: StyleProp<ViewStyle>;
}

/** The text of a bubble, followed by its time and delivery state. */
export function BubbleText({ message, text, onOpenActions, style }: BubbleTextProps): ReactNode {
  return (
    <View style={[style, message.direction === 'in' && styles.inlineStatus]}>
      {text !== '' && (
        <LinkedText text={text} color={getBubbleColors(message).text} onLongPress={onOpenActions} />
      )}
      <MessageStatus message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  // An outgoing status changes its width, so it keeps its own line and the height stays constant.
  inlineStatus: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
});
