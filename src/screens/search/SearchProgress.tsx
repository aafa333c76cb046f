import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ProgressBar } from '@/components';
import type { ConversationSearch } from '@/services/messaging/ConversationSearch';

/** Overlays the bottom edge of its parent. It is separate so that progress renders no results. */
export function SearchProgress({ search }: { search: ConversationSearch }): ReactNode {
  const { t } = useTranslation();
  const { status, scannedPercent } = useStore(search.store);
  if (status !== 'searching') return null;
  return (
    <View style={styles.progress}>
      <ProgressBar fraction={scannedPercent / 100} label={t('conversation.search.searching')} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
