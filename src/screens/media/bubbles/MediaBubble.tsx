import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MediaContent } from '@/models/attachment';
import type { BubbleProps } from '@/screens/conversation/BubbleFrame';
import { getBubbleColors } from '@/screens/conversation/getBubbleColors';
import { LinkedText } from '@/screens/conversation/LinkedText';
import { MessageStatus } from '@/screens/conversation/MessageStatus';
import { useSpokenLabel } from '@/screens/conversation/useSpokenLabel';
import { describeMedia } from '@/screens/media/describeMedia';
import { spacing } from '@/theme';

import { AttachmentFrame } from './AttachmentFrame';
import { FileSummary } from './FileSummary';
import { Thumbnail } from './Thumbnail';
import { useBubbleAction } from './useBubbleAction';
import { useTransfer } from './useTransfer';

interface MediaBubbleProps extends BubbleProps {
  content: MediaContent;
}

/** A photo, video or file. Its size depends only on the message, so loading never moves the list. */
export function MediaBubble({ content, onOpenActions, ...props }: MediaBubbleProps): ReactNode {
  const { t } = useTranslation();
  const message = { ...props.message, content };
  const transfer = useTransfer(message);
  const { runAction = onOpenActions, isOpening } = useBubbleAction(message, transfer);
  const isIncoming = message.direction === 'in';
  const spokenParts = [
    describeMedia(t, content),
    content.caption,
    transfer.sizeText,
    transfer.prompt?.text,
  ];
  const spokenLabel = useSpokenLabel(message, spokenParts.filter(Boolean).join(', '));

  return (
    <AttachmentFrame
      message={message}
      isTransferring={transfer.isRunning}
      onOpenActions={onOpenActions}
      buttonProps={{ 'aria-label': spokenLabel, onPress: runAction, onLongPress: onOpenActions }}
      style={styles.bubble}
    >
      {content.kind === 'file' ? (
        <FileSummary message={message} transfer={transfer} isOpening={isOpening} />
      ) : (
        <Thumbnail message={{ ...message, content }} transfer={transfer} />
      )}
      <View style={[styles.footer, isIncoming && styles.inlineStatus]}>
        {content.caption !== '' && (
          <LinkedText
            text={content.caption}
            color={getBubbleColors(message).text}
            onLongPress={onOpenActions}
          />
        )}
        <MessageStatus message={message} />
      </View>
    </AttachmentFrame>
  );
}

const styles = StyleSheet.create({
  bubble: { padding: spacing.xs },
  footer: { paddingHorizontal: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  inlineStatus: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
});
