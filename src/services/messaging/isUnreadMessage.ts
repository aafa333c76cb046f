import { isMissedCall } from '@/models/callContent';
import type { ConversationSummary, Message } from '@/models/message';

/** True if the summary's `unreadCount` includes the message. */
export function isUnreadMessage(
  { firstUnreadSequence }: ConversationSummary,
  { content, direction, sequence }: Message,
): boolean {
  if (firstUnreadSequence === null || sequence < firstUnreadSequence) return false;
  return content.kind === 'call' ? isMissedCall(direction, content) : direction === 'in';
}
