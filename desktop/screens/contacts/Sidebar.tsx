import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Header, Logo, Notice, Row } from '@/components';
import { useRunTask } from '@/hooks/useRunTask';
import { getErrorMessage } from '@/locales/getErrorMessage';
import { createStylesHook } from '@/theme';

import { useDesktopAccount } from '../../hooks/useDesktop';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { SettingsDialog } from '../settings/SettingsDialog';
import { ContactList, type ContactListProps } from './ContactList';

/** The most serious reason why a call could be missed, if there is one. */
function StatusBanner(): ReactNode {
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
        message={t('errors.server_refused')}
        onPress={() => auth.retrySignIn()}
      />
    );
  }
  if (receiveError)
    return <Notice isBanner tone="danger" message={getErrorMessage(t, receiveError)} />;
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

export function Sidebar(listProps: ContactListProps): ReactNode {
  const { t } = useTranslation();
  const { calls, contacts } = useDesktopAccount();
  const name = useStore(contacts.store, (state) => state.ownerLabel);
  const isNarrow = useIsNarrowWindow();
  const styles = useStyles();
  const [isSettingsOpen, setIsSettingsOpen] = useState(false);

  // The dialog would cover a new call's Answer button.
  useEffect(
    () =>
      calls.store.subscribe(({ call }, previousState) => {
        if (call && call.id !== previousState.call?.id) setIsSettingsOpen(false);
      }),
    [calls],
  );

  return (
    <View
      role="navigation"
      aria-label={t('desktopClient.contacts.title')}
      style={isNarrow ? styles.fullWidth : styles.sidebar}
    >
      <Header title={t('common.appName')} leading={<Logo size={56} />} />
      <StatusBanner />
      <ContactList {...listProps} />
      <View style={styles.footer}>
        <Row
          icon={Settings}
          title={t('settings.title')}
          subtitle={
            name
              ? t('desktopClient.contacts.owner', { name })
              : t('desktopClient.contacts.ownerUnnamed')
          }
          onPress={() => setIsSettingsOpen(true)}
        />
      </View>
      {isSettingsOpen && <SettingsDialog onClose={() => setIsSettingsOpen(false)} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  sidebar: { width: 340, borderRightWidth: 1, borderColor: colors.outline },
  fullWidth: { flex: 1 },
  footer: { borderTopWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface },
}));
