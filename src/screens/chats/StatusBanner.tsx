import HardDrive from 'lucide-react-native/icons/hard-drive';
import Smartphone from 'lucide-react-native/icons/smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Notice } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { hasErrorCode } from '@/models/AppError';

interface StatusBannerProps {
  /** Makes the notice about full storage a button. */
  onOpenStorage?: () => void;
}

/** The most serious reason why messages cannot be sent or received now, if there is one. */
export function StatusBanner({ onOpenStorage }: StatusBannerProps): ReactNode {
  const { t } = useTranslation();
  const { auth, transport } = useAccount();
  const { status, isOnline } = useStore(auth.store);
  const receiveError = useStore(transport.store, (state) => state.receiveError);
  const texts = t('chats.banners', { returnObjects: true });

  if (status === 'replaced') return <Notice isBanner icon={Smartphone} {...texts.replaced} />;
  if (status === 'refused') {
    return <Notice isBanner tone="danger" onPress={() => auth.retrySignIn()} {...texts.refused} />;
  }
  if (hasErrorCode(receiveError, 'storage_write_failed')) {
    return (
      <Notice
        isBanner
        tone="danger"
        icon={HardDrive}
        onPress={onOpenStorage}
        {...texts.storageFull}
      />
    );
  }
  if (receiveError) return <Notice isBanner tone="danger" {...texts.receiveFailed} />;
  if (!isOnline && status !== 'signing_in')
    return <Notice isBanner icon={WifiOff} {...texts.offline} />;
  return null;
}
