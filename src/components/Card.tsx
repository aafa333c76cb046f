import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStylesHook, radii, spacing } from '@/theme';

import { Touchable, type TouchableProps } from './Touchable';

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

export function TouchableCard({ style, ...touchableProps }: TouchableProps): ReactNode {
  const styles = useStyles();
  return <Touchable style={[styles.card, style]} {...touchableProps} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
