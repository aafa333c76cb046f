import { useContact } from '@/hooks/useContact';
import { useTranslateFunction } from '@/hooks/useTranslateFunction';
import { getContactName } from '@/locales/getContactName';
import type { Message } from '@/models/message';

export function useAuthorName({ contactId, direction }: Message): string {
  const t = useTranslateFunction();
  const contact = useContact(contactId);
  return direction === 'out' ? t('conversation.you') : getContactName(t, contact);
}
