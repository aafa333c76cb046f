import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, touchTargets, useTheme } from '@/theme';

import { type ButtonVariant, buttonVariants } from './buttonVariants';
import { Icon, type IconGlyph } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconGlyph;
  /** For screen readers only. */
  label: string;
  variant?: ButtonVariant;
}

/** A button with no visible word. Only for back, more, attach, microphone, send and play. */
export function IconButton({
  icon,
  label,
  variant = 'primary',
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, content } = buttonVariants[variant];
  const borderRadius = variant === 'header' ? radii.button : radii.full;
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor: colors[background], borderRadius }, style]}
      {...touchableProps}
    >
      <Icon glyph={icon} color={content} size={28} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: touchTargets.regular,
    height: touchTargets.regular,
  },
});
