import { isSameDay } from 'date-fns/isSameDay';

import type { Message } from '@/models/message';

export interface MessageRow {
  message: Message;
  /** The message that `message` quotes, if it is among the loaded ones. */
  original?: Message;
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
    const original = message.replyToId
      ? messages.find(({ id }) => id === message.replyToId)
      : undefined;
    // A separator that the next page removed would move the list.
    if (!olderMessage && hasOlder) {
      return {
        message,
        original,
        isFirstOfDay: false,
        isFirstUnread: message.sequence === unreadSequence,
      };
    }
    return {
      message,
      original,
      isFirstOfDay: !olderMessage || !isSameDay(message.sentAt, olderMessage.sentAt),
      isFirstUnread:
        message.direction === 'in' &&
        message.sequence >= unreadSequence &&
        (!olderMessage || olderMessage.sequence < unreadSequence),
    };
  });
  return rows.reverse();
}
