import { type ReactNode, useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, ProgressBar } from '@/components';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useServices } from '@/hooks/useServices';
import { spacing } from '@/theme';

interface ProgressCardProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

/** The progress of a backup or restore. While offline, it says that the transfer is waiting. */
export function ProgressCard({ label, fraction }: ProgressCardProps): ReactNode {
  const { t } = useTranslation();
  const { network } = useServices().adapters;
  const subscribe = useCallback((listener: () => void) => network.subscribe(listener), [network]);
  const connectionType = useSyncExternalStore(subscribe, () => network.getConnectionType());
  const title = connectionType === 'none' ? t('backup.run.offline') : label;
  useAnnouncement(title);
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="bodyStrong" aria-live="polite">
          {title}
        </AppText>
        <AppText color="textMuted">
          {t('backup.run.percent', { percent: Math.round(fraction * 100) })}
        </AppText>
      </View>
      <ProgressBar label={label} fraction={fraction} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
