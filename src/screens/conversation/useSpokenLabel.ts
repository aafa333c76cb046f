import { useTranslation } from 'react-i18next';

import { useContact } from '@/hooks/useContact';
import { useFormatters } from '@/hooks/useFormatters';
import type { Message } from '@/models/message';

/** What a screen reader says for a bubble: the sender, `description`, the time and the state. */
export function useSpokenLabel(message: Message, description: string): string {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const contact = useContact(message.contactId);
  const time = formatTime(message.sentAt);
  const parts =
    message.direction === 'out'
      ? [t('conversation.you'), description, time, t(`conversation.states.${message.state}`)]
      : [contact?.label, description, time];
  return parts.filter(Boolean).join(', ');
}
