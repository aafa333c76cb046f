import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '@/theme';

import { AppText } from './AppText';

interface LoadingStateProps {
  /** Says what is being loaded. */
  message: string;
}

export function LoadingState({ message }: LoadingStateProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="status" aria-live="polite" style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <AppText color="textMuted" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.lg },
});
