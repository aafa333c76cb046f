import Bell from 'lucide-react-native/icons/bell';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Notice } from '@/components';
import { useRunTask } from '@/hooks/useRunTask';
import { getErrorMessage } from '@/locales/getErrorMessage';

import { useDesktopAccount } from '../../hooks/useDesktop';

/** The most serious reason why a call could be missed, if there is one. */
export function StatusBanner(): ReactNode {
  const { t } = useTranslation();
  const { auth, ringNotification, transport } = useDesktopAccount();
  const { status, isOnline } = useStore(auth.store);
  const { receiveError } = useStore(transport.store);
  const { permission } = useStore(ringNotification.store);
  const runTask = useRunTask();

  if (status === 'refused') {
    return (
      <Notice
        isBanner
        tone="danger"
        title={t('desktopClient.refused.title')}
        message={t('desktopClient.refused.message')}
        onPress={() => auth.retrySignIn()}
      />
    );
  }
  if (receiveError) {
    return (
      <Notice
        isBanner
        tone="danger"
        title={t('desktopClient.receiveFailed')}
        message={getErrorMessage(t, receiveError)}
      />
    );
  }
  if (!isOnline && status !== 'signing_in') {
    return (
      <Notice
        isBanner
        icon={WifiOff}
        title={t('chats.banners.offline.title')}
        message={t('desktopClient.offline')}
      />
    );
  }
  if (permission !== 'denied') return null;
  return (
    <Notice
      isBanner
      tone="info"
      icon={Bell}
      title={t('desktopClient.notifications.enable')}
      message={t('desktopClient.notifications.reason')}
      onPress={() => runTask('notifications.request', ringNotification.requestPermission())}
    />
  );
}
