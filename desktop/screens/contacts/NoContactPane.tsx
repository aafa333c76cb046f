import Link from 'lucide-react-native/icons/link';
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
  const account = useDesktopAccount();
  const { contacts, ownerLabel } = useStore(account.contacts.store);
  const { status, isOnline } = useStore(account.auth.store);
  const { receiveError } = useStore(account.transport.store);
  const texts = t('desktopClient.contacts', { returnObjects: true });
  const canRing = (isOnline || status === 'signing_in') && !receiveError;
  const ringMessage = canRing ? texts.chooseMessage : undefined;

  function renderContent(): ReactNode {
    if (ownerLabel === null) {
      return <EmptyState icon={Link} title={t('desktops.link.done')} message={ringMessage} />;
    }
    if (contacts.length === 0) {
      return (
        <EmptyState icon={UserRoundPlus} title={texts.emptyTitle} message={texts.emptyMessage} />
      );
    }
    return <EmptyState icon={Phone} title={texts.chooseTitle} message={ringMessage} />;
  }

  return <Screen>{renderContent()}</Screen>;
}
