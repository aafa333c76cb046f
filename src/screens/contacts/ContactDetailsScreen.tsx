import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Avatar,
  Button,
  ConfirmSheet,
  Header,
  ProfileHeading,
  Screen,
  ScreenActions,
} from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useContact } from '@/hooks/useContact';
import { useFormatters } from '@/hooks/useFormatters';
import { getContactName } from '@/locales/getContactName';
import { type Contact, isBlocked } from '@/models/contact';
import type { MainScreenProps } from '@/navigation/routes';

import { DeleteContactSheet } from './DeleteContactSheet';
import { HistoryRows } from './HistoryRows';
import { MissingContactScreen } from './MissingContactScreen';
import { RenameContactSheet } from './RenameContactSheet';
import { SafetyNumberCard } from './SafetyNumberCard';
import { UnblockButton } from './UnblockButton';

export function ContactDetailsScreen({
  navigation,
  route,
}: MainScreenProps<'ContactDetails'>): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const { contacts } = useAccount();
  // Keeps the screen's content during the transition that follows a deletion.
  const [contactToDelete, setContactToDelete] = useState<Contact>();
  const contact = useContact(route.params.contactId) ?? contactToDelete;
  const [openSheet, setOpenSheet] = useState<'rename' | 'block' | 'delete' | null>(null);
  if (!contact) return <MissingContactScreen />;

  const name = getContactName(t, contact);
  const status = isBlocked(contact)
    ? t('contacts.blocked', { name })
    : t('contacts.added', { dayAndTime: formatDayAndTime(contact.createdAt) });
  const closeSheet = (): void => setOpenSheet(null);

  function confirmDeletion(): void {
    setContactToDelete(contact);
    setOpenSheet('delete');
  }

  return (
    <Screen header={<Header title={t('contacts.title')} onBack={() => navigation.goBack()} />}>
      <ProfileHeading
        fingerprint={contact.id}
        label={contact.label}
        title={name}
        message={status}
      />
      <HistoryRows contactId={contact.id} />
      <SafetyNumberCard safetyNumber={contact.safetyNumber} label={contact.label} />
      <AppText variant="caption" color="textMuted" isCentered>
        {t('contacts.safetyNumber.explanation')}
      </AppText>
      <ScreenActions>
        <Button
          label={t('contacts.rename')}
          variant="secondary"
          icon={Pencil}
          onPress={() => setOpenSheet('rename')}
        />
        {isBlocked(contact) ? (
          <UnblockButton contact={contact} />
        ) : (
          <Button
            label={t('contacts.block')}
            variant="danger"
            icon={Ban}
            onPress={() => setOpenSheet('block')}
          />
        )}
        <Button
          label={t('contactDeletion.button')}
          variant="danger"
          icon={Trash}
          onPress={confirmDeletion}
        />
      </ScreenActions>
      {openSheet === 'rename' && <RenameContactSheet contact={contact} onClose={closeSheet} />}
      {openSheet === 'block' && (
        <ConfirmSheet
          illustration={<Avatar fingerprint={contact.id} label={contact.label} size={80} />}
          title={t('contacts.blockTitle', { name })}
          message={t('contacts.blockMessage')}
          confirmLabel={t('contacts.block')}
          onConfirm={() => contacts.blockContact(contact.id)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && <DeleteContactSheet contact={contact} onClose={closeSheet} />}
    </Screen>
  );
}
