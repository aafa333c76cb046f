import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, ProgressBar, Touchable } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing, touchTargets, useTheme } from '@/theme';

/** Keeps the bar of a very small share visible. */
const MIN_BAR_FRACTION = 0.02;

interface UsageRowProps {
  title: string;
  /** Omitted at large text sizes. */
  leading: ReactNode;
  sizeBytes: number;
  totalSizeBytes: number;
  onPress: () => void;
}

/** A row of a `RowGroup` with a size, and a bar for its share of the total. */
export function UsageRow({
  title,
  leading,
  sizeBytes,
  totalSizeBytes,
  onPress,
}: UsageRowProps): ReactNode {
  const { hasLargeText } = useTheme();
  const size = useFormatters().formatSize(sizeBytes);
  const fraction = Math.max(sizeBytes / Math.max(totalSizeBytes, 1), MIN_BAR_FRACTION);
  return (
    <Touchable aria-label={`${title}, ${size}`} onPress={onPress} style={styles.row}>
      {!hasLargeText && leading}
      <View style={styles.body}>
        <View style={styles.titles}>
          <AppText variant="bodyStrong" style={styles.title}>
            {title}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {size}
          </AppText>
        </View>
        <View aria-hidden>
          <ProgressBar fraction={fraction} label={size} />
        </View>
      </View>
      <Icon glyph={ChevronRight} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: touchTargets.regular,
    padding: spacing.md,
  },
  body: { flex: 1, gap: spacing.xs },
  titles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
});
