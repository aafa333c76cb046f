import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppText, Avatar, EmptyState, Header, Row, RowGroup, Screen } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { getContactName } from '@/locales/getContactName';
import { isBlocked } from '@/models/contact';
import type { MainScreenProps } from '@/navigation/routes';
import { UnblockButton } from '@/screens/contacts/UnblockButton';

export function BlockedContactsScreen({
  navigation,
}: MainScreenProps<'BlockedContacts'>): ReactNode {
  const { t } = useTranslation();
  const { contacts } = useStore(useAccount().contacts.store);
  const blockedContacts = contacts.filter(isBlocked);
  const header = <Header title={t('settings.blocked.title')} onBack={() => navigation.goBack()} />;

  if (blockedContacts.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={ShieldCheck}
          title={t('settings.blocked.emptyTitle')}
          message={t('settings.blocked.emptyMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <RowGroup>
        {blockedContacts.map((contact) => (
          <Row
            key={contact.id}
            leading={<Avatar fingerprint={contact.id} label={contact.label} />}
            title={getContactName(t, contact)}
            trailing={<UnblockButton contact={contact} />}
          />
        ))}
      </RowGroup>
      <AppText variant="caption" color="textMuted">
        {t('settings.blocked.hint')}
      </AppText>
    </Screen>
  );
}
