import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslateFunction } from '@/hooks/useTranslateFunction';
import type { MediaContent } from '@/models/attachment';
import type { BubbleProps } from '@/screens/conversation/BubbleFrame';
import { BubbleText } from '@/screens/conversation/BubbleText';
import { MessageStatus } from '@/screens/conversation/MessageStatus';
import { useSpokenLabel } from '@/screens/conversation/useSpokenLabel';
import { describeMedia } from '@/screens/media/describeMedia';
import { useOpenAttachment } from '@/screens/media/useOpenAttachment';
import { spacing, useTheme } from '@/theme';

import { AttachmentFrame } from './AttachmentFrame';
import { FileSummary } from './FileSummary';
import { Thumbnail } from './Thumbnail';
import { useTransfer } from './useTransfer';

interface MediaBubbleProps extends BubbleProps {
  content: MediaContent;
}

/** A photo, video or file. Its size depends only on the message, so loading never moves the list. */
export function MediaBubble({ content, onOpenActions, ...props }: MediaBubbleProps): ReactNode {
  const t = useTranslateFunction();
  const { hasLargeText } = useTheme();
  const message = { ...props.message, content };
  const transfer = useTransfer(message);
  const { openAttachment, isOpening } = useOpenAttachment(message);
  const onPress =
    transfer.resumeTransfer ?? (transfer.isAvailable ? openAttachment : onOpenActions);
  // The time of a received file fits beside what a tap does.
  const isCompactFile =
    content.kind === 'file' &&
    content.caption === '' &&
    message.direction === 'in' &&
    !hasLargeText;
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
      buttonProps={{ 'aria-label': spokenLabel, onPress, onLongPress: onOpenActions }}
      style={styles.bubble}
    >
      {content.kind === 'file' ? (
        <FileSummary
          message={message}
          transfer={transfer}
          isOpening={isOpening}
          trailing={isCompactFile && <MessageStatus message={message} />}
        />
      ) : (
        <Thumbnail message={{ ...message, content }} transfer={transfer} />
      )}
      {!isCompactFile && (
        <BubbleText
          message={message}
          text={content.caption}
          onOpenActions={onOpenActions}
          style={styles.caption}
        />
      )}
    </AttachmentFrame>
  );
}

const styles = StyleSheet.create({
  bubble: { padding: spacing.xs },
  caption: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
});
