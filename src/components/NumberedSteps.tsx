import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, radii, spacing } from '@/theme';

import { AppText } from './AppText';

/** Instructions to follow in order. */
export function NumberedSteps({ steps }: { steps: string[] }): ReactNode {
  const styles = useStyles();
  return (
    <View role="list" style={styles.list}>
      {steps.map((step, index) => (
        <View key={step} accessible role="listitem" style={styles.step}>
          <View style={styles.badge}>
            <AppText variant="bodyStrong" color="onAccent" maxFontScale={1.25}>
              {index + 1}
            </AppText>
          </View>
          <AppText style={styles.text}>{step}</AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, hasLargeText }) => ({
  list: { gap: spacing.md },
  step: hasLargeText ? { gap: spacing.xs } : { flexDirection: 'row', gap: spacing.md },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 36,
    height: 36,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  text: hasLargeText ? {} : { flex: 1, alignSelf: 'center' },
}));
