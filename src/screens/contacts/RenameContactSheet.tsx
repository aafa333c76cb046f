import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/useAccount';
import type { Contact } from '@/models/contact';

import { LabelSheet } from './LabelSheet';

interface RenameContactSheetProps {
  contact: Contact;
  onClose: () => void;
}

export function RenameContactSheet({ contact, onClose }: RenameContactSheetProps): ReactNode {
  const { t } = useTranslation();
  const { contacts } = useAccount();
  return (
    <LabelSheet
      title={t('contacts.renameTitle')}
      fieldLabel={t('contacts.labelField')}
      hint={t('contacts.labelHint')}
      initialValue={contact.label}
      onSave={(label) => contacts.renameContact(contact.id, label)}
      onClose={onClose}
    />
  );
}
