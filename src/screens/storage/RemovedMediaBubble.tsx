import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '@/components';
import type { RemovedContent } from '@/models/removedContent';
import { BubbleFrame, type BubbleProps } from '@/screens/conversation/BubbleFrame';
import { getBubbleColors } from '@/screens/conversation/getBubbleColors';
import { LinkedText } from '@/screens/conversation/LinkedText';
import { MessageStatus } from '@/screens/conversation/MessageStatus';
import { useTextBubbleButton } from '@/screens/conversation/useTextBubbleButton';
import { spacing } from '@/theme';

import { kindIcons } from './kindIcons';

interface RemovedMediaBubbleProps extends BubbleProps {
  content: RemovedContent;
}

/** A message whose file was removed on the Storage screen. Its name and caption remain. */
export function RemovedMediaBubble({
  message,
  content: { originalKind, fileName, caption },
  onOpenActions,
}: RemovedMediaBubbleProps): ReactNode {
  const { t } = useTranslation();
  const { text, detail } = getBubbleColors(message);
  const note = t(`storage.removed.${originalKind}`);
  const buttonProps = useTextBubbleButton(
    { message, onOpenActions },
    [note, fileName, caption].filter(Boolean).join(', '),
  );

  return (
    <BubbleFrame message={message} buttonProps={buttonProps} style={styles.bubble}>
      <View style={styles.note}>
        <Icon glyph={kindIcons[originalKind]} color={detail} size={20} />
        <AppText variant="caption" color={detail} style={styles.noteText}>
          {note}
        </AppText>
      </View>
      {fileName !== '' && (
        <AppText variant="bodyStrong" color={text} numberOfLines={3}>
          {fileName}
        </AppText>
      )}
      {caption !== '' && <LinkedText text={caption} color={text} onLongPress={onOpenActions} />}
      <MessageStatus message={message} />
    </BubbleFrame>
  );
}

const styles = StyleSheet.create({
  bubble: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs },
  noteText: { flexShrink: 1 },
});
