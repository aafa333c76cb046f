import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { type ColorName, useTheme } from '@/theme';

/** The default export of `lucide-react-native/icons/NAME`. */
export type IconGlyph = LucideIcon;

interface IconProps {
  glyph: IconGlyph;
  color?: ColorName;
  size?: number;
}

/** Hidden from screen readers: the adjacent text or the parent control carries the label. */
export const Icon = memo(function Icon({
  glyph: Glyph,
  color = 'text',
  size = 24,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
});
