/** Keeps two notifications for each contact in step with its unread messages and missed calls. */
import { isBlocked } from '@/models/contact';
import type { ConversationSummary, Message } from '@/models/message';
import { isOwnScreenExposed } from '@/models/screenShare';
import { SerialQueue } from '@/models/SerialQueue';
import type { ConversationChannel } from '@/platform/Notifier';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import { isUnreadMessage } from '@/services/messaging/isUnreadMessage';
import { readMessagePage } from '@/services/messaging/records';
import type { Database } from '@/storage/Database';

import type { NotificationDependencies } from './NotificationDependencies';

const MAX_PREVIEW_COUNT = 5;

interface UnreadGroup {
  channel: ConversationChannel;
  count: number;
  /** Newest first, and at most one page. */
  recentMessages: Message[];
}

async function readUnreadGroups(
  database: Database,
  summary: ConversationSummary,
): Promise<UnreadGroup[]> {
  const { contactId, nextSequence, unreadCount } = summary;
  const page = await readMessagePage(database, contactId, nextSequence);
  const unreadMessages = page.messages.filter((message) => isUnreadMessage(summary, message));
  const missedCalls = unreadMessages.filter(({ content }) => content.kind === 'call');
  return [
    {
      channel: 'messages',
      count: unreadCount - missedCalls.length,
      recentMessages: unreadMessages.filter(({ content }) => content.kind !== 'call'),
    },
    { channel: 'missedCalls', count: missedCalls.length, recentMessages: missedCalls },
  ];
}

function createPreviews(
  { lockScreen, screenShare, texts }: NotificationDependencies,
  { channel, recentMessages }: UnreadGroup,
): string[] {
  const isVisibleToOthers =
    lockScreen?.isLocked() || isOwnScreenExposed(screenShare.store.getState());
  if (channel !== 'messages' || isVisibleToOthers) return [];
  return recentMessages
    .slice(0, MAX_PREVIEW_COUNT)
    .reverse()
    .map((message) => texts.describeMessage(message));
}

/** Posts only the groups that have a message from `firstNewSequence` on, as each post alerts. */
async function updateNotifications(
  dependencies: NotificationDependencies,
  summary: ConversationSummary,
  firstNewSequence: number,
): Promise<void> {
  const { contacts, database, notifier, texts } = dependencies;
  const { contactId } = summary;
  const contact = contacts.getContact(contactId);
  if (summary.unreadCount === 0 || !contact || isBlocked(contact)) {
    notifier?.hideConversation(contactId);
    return;
  }
  for (const group of await readUnreadGroups(database, summary)) {
    const [newestMessage] = group.recentMessages;
    if (!newestMessage || newestMessage.sequence < firstNewSequence) continue;
    notifier?.showConversation({
      channel: group.channel,
      contactId,
      title: texts.getContactName(contactId),
      summary: texts.describeUnread(group.channel, group.count),
      previews: createPreviews(dependencies, group),
      count: group.count,
      sentAt: newestMessage.sentAt,
    });
  }
}

export function observeUnreadMessages(dependencies: NotificationDependencies): Unsubscribe {
  const { crashLog, messages } = dependencies;
  // Without the queue, a slow read could post a notification after its conversation was opened.
  const queue = new SerialQueue();

  return messages.store.subscribe(({ summaries }, previousState) => {
    for (const summary of Object.values(summaries)) {
      const previousSummary = previousState.summaries[summary.contactId];
      if (summary.unreadCount === (previousSummary?.unreadCount ?? 0)) continue;
      const firstNewSequence = previousSummary?.nextSequence ?? 0;
      crashLog.runInBackground(
        'notifications.update',
        queue.runTask(() => updateNotifications(dependencies, summary, firstNewSequence)),
      );
    }
  });
}
