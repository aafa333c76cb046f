import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, radii, useTheme } from '@/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** For screen readers only. */
  label: string;
  color?: ColorName;
}

export function ProgressBar({ fraction, label, color = 'primary' }: ProgressBarProps): ReactNode {
  const backgroundColor = useTheme().colors[color];
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.bar}
    >
      <View style={[styles.track, { backgroundColor }]} />
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, overflow: 'hidden', borderRadius: radii.full },
  track: { position: 'absolute', inset: 0, opacity: 0.25 },
});
