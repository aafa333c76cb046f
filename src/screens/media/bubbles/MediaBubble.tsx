import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components';
import type { MediaContent } from '@/models/attachment';
import { BubbleFrame, type BubbleProps } from '@/screens/conversation/BubbleFrame';
import { getBubbleColors } from '@/screens/conversation/getBubbleColors';
import { MessageStatus } from '@/screens/conversation/MessageStatus';
import { useSpokenLabel } from '@/screens/conversation/useSpokenLabel';
import { describeMedia } from '@/screens/media/describeMedia';
import { spacing, touchTargets } from '@/theme';

import { FileSummary } from './FileSummary';
import { SideButton } from './SideButton';
import { Thumbnail } from './Thumbnail';
import { useBubbleAction } from './useBubbleAction';
import { useTransfer } from './useTransfer';

const MAX_BUBBLE_WIDTH = 272;

interface MediaBubbleProps extends BubbleProps {
  content: MediaContent;
}

/** A photo, video or file. Its size depends only on the message, so loading never moves the list. */
export function MediaBubble({ content, onOpenActions, ...props }: MediaBubbleProps): ReactNode {
  const { t } = useTranslation();
  const message = { ...props.message, content };
  const transfer = useTransfer(message);
  const { runAction = onOpenActions, isOpening } = useBubbleAction(message, transfer);
  const availableWidth = useWindowDimensions().width - 2 * spacing.md - touchTargets.regular;
  const isIncoming = message.direction === 'in';
  const spokenParts = [
    describeMedia(t, content),
    content.caption,
    transfer.sizeText,
    transfer.prompt?.text,
  ];
  const spokenLabel = useSpokenLabel(message, spokenParts.filter(Boolean).join(', '));

  return (
    <View style={isIncoming ? styles.incomingRow : styles.outgoingRow}>
      <BubbleFrame
        message={message}
        buttonProps={{ 'aria-label': spokenLabel, onPress: runAction, onLongPress: onOpenActions }}
        style={[styles.bubble, { width: Math.min(availableWidth, MAX_BUBBLE_WIDTH) }]}
      >
        {content.kind === 'file' ? (
          <FileSummary message={message} transfer={transfer} isOpening={isOpening} />
        ) : (
          <Thumbnail message={{ ...message, content }} transfer={transfer} />
        )}
        <View style={[styles.footer, isIncoming && styles.inlineStatus]}>
          {content.caption !== '' && (
            <AppText color={getBubbleColors(message).text}>{content.caption}</AppText>
          )}
          <MessageStatus message={message} />
        </View>
      </BubbleFrame>
      <SideButton
        message={message}
        isTransferring={transfer.isRunning}
        onOpenActions={onOpenActions}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  incomingRow: { flexDirection: 'row', alignItems: 'center' },
  outgoingRow: { flexDirection: 'row-reverse', alignItems: 'center' },
  bubble: { padding: spacing.xs },
  footer: { paddingHorizontal: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  inlineStatus: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
});
