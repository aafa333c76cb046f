import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { useRunTask } from '@/hooks/useRunTask';
import { getContactName } from '@/locales/getContactName';
import type { Contact } from '@/models/contact';

export function UnblockButton({ contact }: { contact: Contact }): ReactNode {
  const { t } = useTranslation();
  const { contacts } = useAccount();
  const runTask = useRunTask();
  const successMessage = t('contacts.unblocked', { name: getContactName(t, contact) });
  return (
    <Button
      label={t('contacts.unblock')}
      variant="tinted"
      icon={UserRoundCheck}
      onPress={() =>
        runTask('contacts.unblock', contacts.unblockContact(contact.id), successMessage)
      }
    />
  );
}
