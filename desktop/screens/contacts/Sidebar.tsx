import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Row } from '@/components';
import { createStylesHook } from '@/theme';

import { useDesktopAccount } from '../../hooks/useDesktop';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { AppHeader } from '../AppHeader';
import { ContactList, type ContactListProps } from './ContactList';
import { StatusBanner } from './StatusBanner';

interface SidebarProps extends ContactListProps {
  onOpenSettings: () => void;
}

export function Sidebar({ onOpenSettings, ...listProps }: SidebarProps): ReactNode {
  const { t } = useTranslation();
  const { contacts } = useDesktopAccount();
  const name = useStore(contacts.store, (state) => state.ownerLabel);
  const isNarrow = useIsNarrowWindow();
  const styles = useStyles();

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
          onPress={onOpenSettings}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, hasLargeText }) => ({
  sidebar: { width: hasLargeText ? 420 : 340, borderRightWidth: 1, borderColor: colors.outline },
  fullWidth: { flex: 1 },
  footer: { borderTopWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface },
}));
