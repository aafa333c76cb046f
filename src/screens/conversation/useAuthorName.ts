import { useTranslation } from 'react-i18next';

import { useContact } from '@/hooks/useContact';
import { getContactName } from '@/locales/getContactName';
import type { Message } from '@/models/message';

export function useAuthorName({ contactId, direction }: Message): string {
  const { t } = useTranslation();
  const contact = useContact(contactId);
  return direction === 'out' ? t('conversation.you') : getContactName(t, contact);
}
