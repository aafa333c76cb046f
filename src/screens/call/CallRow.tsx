import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Chip, Icon, Touchable } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { type CallContent, isMissedCall } from '@/models/callContent';
import { BubbleFrame, type BubbleProps } from '@/screens/conversation/BubbleFrame';
import { describeCall } from '@/screens/conversation/describeCall';
import { MessageStatus } from '@/screens/conversation/MessageStatus';
import { spacing, touchTargets, useTheme } from '@/theme';

import { RedialButton } from './RedialButton';
import { callModeIcons } from './views/callModeIcons';
import { MIN_SHOWN_DURATION_MS } from './views/callOutcome';

interface CallRowProps extends BubbleProps {
  content: CallContent;
}

/** A call in the conversation. A missed one is a bubble with Call back, and any other a chip. */
export function CallRow({ message, content, onOpenActions }: CallRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDurationInWords, formatTime } = useFormatters();
  const { hasLargeText } = useTheme();
  const description = describeCall(t, message.direction, content);
  const duration = formatDurationInWords(content.durationMs);
  const summary = t('call.withTime', { description, time: formatTime(message.sentAt) });
  const label =
    content.durationMs >= MIN_SHOWN_DURATION_MS
      ? t('call.withDuration', { description: summary, duration })
      : summary;
  const buttonProps = { 'aria-label': label, onPress: onOpenActions, onLongPress: onOpenActions };

  if (!isMissedCall(message.direction, content)) {
    return (
      <Touchable {...buttonProps} style={styles.chipButton}>
        <Chip icon={hasLargeText ? undefined : callModeIcons[content.mode]} label={label} />
      </Touchable>
    );
  }
  return (
    <BubbleFrame message={message} style={styles.bubble}>
      <Touchable {...buttonProps} style={styles.bubbleTitle}>
        {!hasLargeText && <Icon glyph={PhoneMissed} color="danger" />}
        <AppText variant="bodyStrong" color="danger">
          {description}
        </AppText>
        <MessageStatus message={message} />
      </Touchable>
      <RedialButton message={message} mode={content.mode} />
    </BubbleFrame>
  );
}

const styles = StyleSheet.create({
  chipButton: {
    alignSelf: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: touchTargets.regular,
    paddingVertical: spacing.xs,
  },
  bubble: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  bubbleTitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.md,
    minHeight: touchTargets.regular,
    paddingVertical: spacing.sm,
  },
});
