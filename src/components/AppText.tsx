import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { type ColorName, getTextStyle, type TextVariant, useTheme } from '@/theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Limits scaling, for text in bars and badges that cannot scroll. */
  maxFontScale?: number;
}

/** All text in the app. The theme scales it, so every platform computes the same size. */
export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  maxFontScale = Infinity,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors, fontScale, hasLargeText } = useTheme();
  return (
    <Text
      allowFontScaling={false}
      // Android breaks a word at a soft hyphen only while hyphenation is on.
      android_hyphenationFrequency={hasLargeText ? 'normal' : 'none'}
      style={[
        getTextStyle(variant, Math.min(fontScale, maxFontScale)),
        { color: colors[color], maxWidth: '100%' },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
