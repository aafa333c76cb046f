import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, Screen } from '@/components';
import { useContact } from '@/hooks/useContact';
import { getContactName } from '@/locales/getContactName';
import type { MainScreenProps } from '@/navigation/routes';

import { UsageReport } from './UsageReport';

export function StorageScreen({ navigation }: MainScreenProps<'Storage'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('storage.title')} onBack={() => navigation.goBack()} />}>
      <UsageReport totalDescription={t('storage.used')} />
    </Screen>
  );
}

export function ContactStorageScreen({
  navigation,
  route,
}: MainScreenProps<'ContactStorage'>): ReactNode {
  const { t } = useTranslation();
  const { contactId } = route.params;
  const name = getContactName(t, useContact(contactId));
  return (
    <Screen header={<Header title={name} onBack={() => navigation.goBack()} />}>
      <UsageReport contactId={contactId} totalDescription={t('storage.usedByContact', { name })} />
    </Screen>
  );
}
