import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing } from '@/theme';

import { AppText } from './AppText';
import { TextBox, type TextBoxProps } from './TextBox';

export interface TextFieldProps extends Omit<TextBoxProps, 'hasError'> {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  errorMessage?: string;
}

/** An input with its label above, and its hint or error below. */
export function TextField({ label, hint, errorMessage, ...inputProps }: TextFieldProps): ReactNode {
  const hasError = errorMessage !== undefined;
  useAnnouncement(errorMessage);
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="bodyStrong">
        {label}
      </AppText>
      <TextBox aria-label={label} hasError={hasError} {...inputProps} />
      {hasError && (
        <AppText role="alert" aria-live="polite" variant="captionStrong" color="danger">
          {errorMessage}
        </AppText>
      )}
      {!hasError && hint !== undefined && (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm, marginBottom: spacing.sm } });
