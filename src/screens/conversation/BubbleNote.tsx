import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, type IconGlyph } from '@/components';
import type { Message } from '@/models/message';
import { DETAIL_MAX_FONT_SCALE, spacing } from '@/theme';

import { getBubbleColors } from './getBubbleColors';

interface BubbleNoteProps {
  message: Message;
  icon: IconGlyph;
  text: string;
}

/** The app's own words in a bubble, styled so that they do not read as the sender's. */
export function BubbleNote({ message, icon, text }: BubbleNoteProps): ReactNode {
  const color = getBubbleColors(message).detail;
  return (
    <View style={styles.note}>
      <Icon glyph={icon} color={color} size={20} />
      <AppText
        variant="caption"
        color={color}
        maxFontScale={DETAIL_MAX_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs },
  text: { flexShrink: 1 },
});
