import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, DETAIL_MAX_FONT_SCALE, radii, spacing, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';

interface ChipProps {
  label: string;
  icon?: IconGlyph;
  color?: ColorName;
  backgroundColor?: ColorName;
}

/** A short, centred, non-interactive label, such as the day in a conversation. */
export function Chip({
  label,
  icon,
  color = 'textMuted',
  backgroundColor = 'surfaceTint',
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.chip, { backgroundColor: colors[backgroundColor] }]}>
      {icon && <Icon glyph={icon} color={color} size={20} />}
      <AppText
        variant="caption"
        color={color}
        isCentered
        maxFontScale={DETAIL_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.bubble,
  },
  label: { flexShrink: 1 },
});
