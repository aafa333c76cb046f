import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components';
import { radii, spacing } from '@/theme';

/** The button covers messages, so it scales less than they do. */
const MAX_FONT_SCALE = 1.25;

interface JumpButtonProps {
  label: string;
  /** The edge of the list at which the button floats, and towards which it jumps. */
  edge: 'top' | 'bottom';
  onPress: () => void;
}

export function JumpButton({ label, edge, onPress }: JumpButtonProps): ReactNode {
  return (
    <Button
      label={label}
      variant="secondary"
      icon={edge === 'top' ? ArrowUp : ArrowDown}
      maxFontScale={MAX_FONT_SCALE}
      onPress={onPress}
      style={[styles.button, styles[edge]]}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', paddingHorizontal: spacing.lg, borderRadius: radii.full },
  top: { top: spacing.sm, alignSelf: 'center' },
  bottom: { bottom: spacing.sm, right: spacing.sm },
});
