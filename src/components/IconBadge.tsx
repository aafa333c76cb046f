import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useTheme } from '@/theme';

import { Icon, type IconGlyph } from './Icon';

interface IconBadgeProps {
  icon: IconGlyph;
  size: number;
}

/** An icon on two concentric amber circles: the illustration of empty states and sheets. */
export function IconBadge({ icon, size }: IconBadgeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: colors.accentTint }]}
    >
      <View style={[styles.circle, styles.innerCircle, { backgroundColor: colors.accent }]}>
        <Icon glyph={icon} color="onAccent" size={Math.round(size * 0.36)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  innerCircle: { width: '72%', height: '72%' },
});
