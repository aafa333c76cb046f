import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Header, Screen } from '@/components';
import { useMainNavigation } from '@/hooks/useMainNavigation';

/** Shown for a route whose `contactId` matches no contact. */
export function MissingContactScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  return (
    <Screen header={<Header title={t('chats.title')} onBack={() => navigation.popToTop()} />}>
      <EmptyState
        icon={UserRoundX}
        title={t('contacts.notFound')}
        message={t('errors.contact_not_found')}
      >
        <Button
          label={t('invites.invite')}
          icon={UserRoundPlus}
          onPress={() => navigation.replace('Invite')}
        />
      </EmptyState>
    </Screen>
  );
}
