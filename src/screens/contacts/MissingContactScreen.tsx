import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Header, Screen } from '@/components';
import { useIsReplaced } from '@/hooks/useIsReplaced';
import { useMainNavigation } from '@/hooks/useMainNavigation';

/** Shown for a route whose `contactId` matches no contact. */
export function MissingContactScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const isReplaced = useIsReplaced();
  return (
    <Screen header={<Header title={t('chats.title')} onBack={() => navigation.popToTop()} />}>
      <EmptyState
        icon={UserRoundX}
        title={t('contacts.notFound')}
        message={t(isReplaced ? 'errors.identity_moved' : 'errors.contact_not_found')}
      >
        {!isReplaced && (
          <Button
            label={t('invites.invite')}
            icon={UserRoundPlus}
            onPress={() => navigation.replace('Invite')}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
