import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Notice } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { isOwnScreenExposed } from '@/models/screenShare';

/** Replaces a secret, such as an invite or the backup code, while this screen is shared. */
export function HiddenWhileSharing({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const isExposed = useStore(useAccount().screenShare.store, isOwnScreenExposed);
  if (!isExposed) return children;
  return (
    <Notice
      tone="info"
      icon={EyeOff}
      title={t('screenShare.hidden.title')}
      message={t('screenShare.hidden.message')}
    />
  );
}
