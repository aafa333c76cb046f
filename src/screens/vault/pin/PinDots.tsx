import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { PIN_LENGTH } from '@/models/vault';
import { createStylesHook, radii, spacing } from '@/theme';

/** Shows and announces how many digits were entered, never which. */
export function PinDots({ digitCount }: { digitCount: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('vault.pin.progress', { digitCount, pinLength: PIN_LENGTH });
  useAnnouncement(digitCount > 0 ? label : undefined);
  return (
    <View accessible role="img" aria-label={label} aria-live="polite" style={styles.row}>
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <View key={index} style={[styles.dot, index < digitCount && styles.filledDot]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.md },
  dot: {
    width: 20,
    height: 20,
    borderWidth: 2,
    borderRadius: radii.full,
    borderColor: colors.primary,
  },
  filledDot: { backgroundColor: colors.primary },
}));
