import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Notice } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useIsReplaced } from '@/hooks/useIsReplaced';
import { useMainNavigation } from '@/hooks/useMainNavigation';
import { useServices } from '@/hooks/useServices';
import { useWallTime } from '@/hooks/useWallTime';
import { isBackupStale } from '@/models/backup';
import { DETAIL_MAX_FONT_SCALE } from '@/theme';

/** Warns on Chats when backup is on but has not succeeded for too long. */
export function StaleBackupNotice(): ReactNode {
  const { t } = useTranslation();
  const { backup } = useAccount();
  const navigation = useMainNavigation();
  const status = useStore(backup.store, (state) => state.status);
  const isReplaced = useIsReplaced();
  const wallTimeMs = useWallTime(useServices().adapters);
  if (!status || isReplaced || !isBackupStale(status, wallTimeMs)) return null;
  return (
    <Notice
      icon={CloudOff}
      title={t(status.lastBackup ? 'backup.staleNotice.title' : 'backup.staleNotice.neverTitle')}
      message={t('backup.staleNotice.message')}
      maxFontScale={DETAIL_MAX_FONT_SCALE}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
