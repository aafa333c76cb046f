import { useFormatters } from '@/hooks/useFormatters';
import { useTranslateFunction } from '@/hooks/useTranslateFunction';
import type { Message } from '@/models/message';

import { useAuthorName } from './useAuthorName';

/** What a screen reader says for a bubble: the sender, `description`, the time and the state. */
export function useSpokenLabel(message: Message, description: string): string {
  const t = useTranslateFunction();
  const { formatTime } = useFormatters();
  const parts = [useAuthorName(message), description, formatTime(message.sentAt)];
  if (message.direction === 'out') parts.push(t(`conversation.states.${message.state}`));
  return parts.join(', ');
}
