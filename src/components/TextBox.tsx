import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createStylesHook, getTextStyle, radii, spacing, touchTargets, useTheme } from '@/theme';

export interface TextBoxProps extends TextInputProps {
  hasError?: boolean;
  ref?: Ref<TextInput>;
}

/** The bordered input of `TextField`. On its own it needs an `aria-label`. */
export function TextBox({
  hasError = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextBoxProps): ReactNode {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      allowFontScaling={false}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[styles.input, isFocused && styles.focused, hasError && styles.invalid, style]}
      {...inputProps}
    />
  );
}

const useStyles = createStylesHook(({ colors, fontScale, hasLargeText }) => ({
  input: {
    ...getTextStyle('input', fontScale),
    minHeight: touchTargets.regular,
    paddingHorizontal: hasLargeText ? spacing.md : spacing.lg,
    paddingVertical: hasLargeText ? spacing.sm : spacing.lg,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.inputOutline,
    backgroundColor: colors.surface,
    color: colors.text,
  },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
