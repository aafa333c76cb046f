import { isSameDay } from 'date-fns/isSameDay';

import type { Message } from '@/models/message';

export interface MessageRow {
  message: Message;
  isFirstOfDay: boolean;
  isFirstUnread: boolean;
}

/** `messages` is newest first, and the rows are oldest first. */
export function createMessageRows(
  messages: Message[],
  hasOlder: boolean,
  unreadSequence = Infinity,
): MessageRow[] {
  const rows = messages.map((message, index) => {
    const olderMessage = messages[index + 1];
    // A separator that the next page removed would move the list.
    if (!olderMessage && hasOlder) {
      return { message, isFirstOfDay: false, isFirstUnread: message.sequence === unreadSequence };
    }
    return {
      message,
      isFirstOfDay: !olderMessage || !isSameDay(message.sentAt, olderMessage.sentAt),
      isFirstUnread:
        message.sequence >= unreadSequence &&
        (!olderMessage || olderMessage.sequence < unreadSequence),
    };
  });
  return rows.reverse();
}
