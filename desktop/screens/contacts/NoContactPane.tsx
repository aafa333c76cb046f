import Phone from 'lucide-react-native/icons/phone';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { EmptyState, Screen } from '@/components';

import { useDesktopAccount } from '../../hooks/useDesktop';

/** The main pane while no contact is selected. */
export function NoContactPane(): ReactNode {
  const { t } = useTranslation();
  const { contacts, ownerLabel } = useStore(useDesktopAccount().contacts.store);
  const texts = t('desktopClient.contacts', { returnObjects: true });
  return (
    <Screen>
      {ownerLabel !== null && contacts.length === 0 ? (
        <EmptyState icon={UserRoundPlus} title={texts.emptyTitle} message={texts.emptyMessage} />
      ) : (
        <EmptyState icon={Phone} title={texts.chooseTitle} message={texts.chooseMessage} />
      )}
    </Screen>
  );
}
