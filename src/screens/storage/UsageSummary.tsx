import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Notice } from '@/components';
import { useFormatters } from '@/hooks/useFormatters';
import { MIN_RECORDING_FREE_SPACE_BYTES } from '@/models/recording';
import { spacing } from '@/theme';

export function FreeSpaceNotice({ freeSpaceBytes }: { freeSpaceBytes: number }): ReactNode {
  const { t } = useTranslation();
  const message = t('storage.free', { size: useFormatters().formatSize(freeSpaceBytes) });
  return freeSpaceBytes < MIN_RECORDING_FREE_SPACE_BYTES ? (
    <Notice tone="warning" title={message} message={t('storage.lowSpace')} />
  ) : (
    <Notice tone="info" icon={Smartphone} message={message} />
  );
}

interface UsageTotalProps {
  sizeBytes: number;
  /** Continues the sentence that the size begins. */
  description: string;
}

export function UsageTotal({ sizeBytes, description }: UsageTotalProps): ReactNode {
  const { formatSize } = useFormatters();
  return (
    <View accessible style={styles.total}>
      <AppText testID="storage-total" variant="display" isCentered>
        {formatSize(sizeBytes)}
      </AppText>
      <AppText color="textMuted" isCentered>
        {description}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ total: { marginVertical: spacing.xs } });
