import Settings from 'lucide-react-native/icons/settings';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Row } from '@/components';
import { createStylesHook } from '@/theme';

import { useDesktopAccount } from '../../hooks/useDesktop';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { AppHeader } from '../AppHeader';
import { SettingsDialog } from '../settings/SettingsDialog';
import { ContactList, type ContactListProps } from './ContactList';
import { StatusBanner } from './StatusBanner';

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
      <AppHeader />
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
