import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BubbleFrame } from '@/screens/conversation/BubbleFrame';
import { spacing, touchTargets } from '@/theme';

import { SideButton } from './SideButton';

const MAX_BUBBLE_WIDTH = 272;

type AttachmentFrameProps = ComponentProps<typeof BubbleFrame> & ComponentProps<typeof SideButton>;

/** The fixed-width bubble of an attachment, with its `SideButton`. */
export function AttachmentFrame({
  message,
  isTransferring,
  onOpenActions,
  style,
  ...frameProps
}: AttachmentFrameProps): ReactNode {
  const availableWidth = useWindowDimensions().width - 2 * spacing.md - touchTargets.regular;
  const width = Math.min(availableWidth, MAX_BUBBLE_WIDTH);
  return (
    <View style={message.direction === 'in' ? styles.incomingRow : styles.outgoingRow}>
      <BubbleFrame message={message} style={[style, { width }]} {...frameProps} />
      <SideButton message={message} isTransferring={isTransferring} onOpenActions={onOpenActions} />
    </View>
  );
}

const styles = StyleSheet.create({
  incomingRow: { flexDirection: 'row', alignItems: 'center' },
  outgoingRow: { flexDirection: 'row-reverse', alignItems: 'center' },
});
