import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, radii, useTheme } from '@/theme';

import { Icon, type IconGlyph } from './Icon';

interface IconTileProps {
  icon: IconGlyph;
  color?: ColorName;
  backgroundColor?: ColorName;
  size?: number;
}

/** An icon on a tinted square, at the start of a row. */
export function IconTile({
  icon,
  color = 'primary',
  backgroundColor = 'surfaceTint',
  size = 42,
}: IconTileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.tile, { width: size, height: size, backgroundColor: colors[backgroundColor] }]}
    >
      <Icon glyph={icon} color={color} size={26} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
});
