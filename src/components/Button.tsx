import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { radii, spacing, touchTargets, useTheme } from '@/theme';

import { AppText } from './AppText';
import { type ButtonVariant, buttonVariants } from './buttonVariants';
import { Icon, type IconGlyph } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  /** Omitted at large text sizes, where `label` needs the width. */
  icon?: IconGlyph;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  maxFontScale?: number;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isBusy = false,
  maxFontScale,
  onPress,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const { colors, hasLargeText } = useTheme();
  const { background, border, content } = buttonVariants[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={() => {
        if (!isBusy) onPress();
      }}
      style={[
        styles.button,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isBusy && !hasLargeText && <Icon glyph={icon} color={content} />}
      <AppText
        variant="bodyStrong"
        color={content}
        isCentered
        maxFontScale={maxFontScale}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: touchTargets.regular,
    minHeight: touchTargets.regular,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderRadius: radii.button,
  },
  label: { flexShrink: 1 },
});
