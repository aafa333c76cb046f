import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslateFunction } from '@/hooks/useTranslateFunction';
import type { Message } from '@/models/message';
import { DETAIL_MAX_FONT_SCALE, spacing } from '@/theme';

import { deliveryStateIcons } from './deliveryStateIcons';
import { getBubbleColors } from './getBubbleColors';

/** The last line of a bubble: the time and, for an outgoing message, the delivery state. */
export function MessageStatus({ message }: { message: Message }): ReactNode {
  const t = useTranslateFunction();
  const { formatTime } = useFormatters();
  const color = getBubbleColors(message).detail;
  const hasFailed = message.state === 'failed';
  return (
    <View style={styles.status}>
      {!hasFailed && (
        <AppText variant="caption" color={color} maxFontScale={DETAIL_MAX_FONT_SCALE}>
          {formatTime(message.sentAt)}
        </AppText>
      )}
      {message.direction === 'out' && (
        <View style={styles.state}>
          <Icon glyph={deliveryStateIcons[message.state]} color={color} size={18} />
          <AppText
            variant={hasFailed ? 'captionStrong' : 'caption'}
            color={color}
            maxFontScale={DETAIL_MAX_FONT_SCALE}
            style={styles.stateLabel}
          >
            {t(`conversation.states.${message.state}`)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    maxWidth: '100%',
    marginLeft: 'auto',
  },
  state: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.xs },
  stateLabel: { flexShrink: 1 },
});
