import { createStore } from 'zustand/vanilla';

import { Emitter } from '@/models/Emitter';
import type {
  ChannelNames,
  ConversationNotification,
  IncomingCallNotification,
  NotificationAction,
  Notifier,
} from '@/platform/Notifier';
import type { Unsubscribe } from '@/platform/Unsubscribe';

interface VisibleNotifications {
  /** Newest first. */
  conversations: ConversationNotification[];
  incomingCall: IncomingCallNotification | null;
}

export class FakeNotifier implements Notifier {
  readonly store = createStore<VisibleNotifications>(() => ({
    conversations: [],
    incomingCall: null,
  }));
  channelNames?: ChannelNames;
  /** How often a conversation's notification was posted, each time with a sound. */
  alertCount = 0;
  private readonly actions = new Emitter<NotificationAction>();

  /** Acts as a tap on a notification or on one of its buttons. */
  pressAction(type: NotificationAction['type'], targetId: string): void {
    this.actions.emit({ type, targetId });
  }

  setChannelNames(names: ChannelNames): void {
    this.channelNames = names;
  }

  showConversation(notification: ConversationNotification): void {
    const isReplaced = ({ channel, contactId }: ConversationNotification): boolean =>
      channel === notification.channel && contactId === notification.contactId;
    this.alertCount += 1;
    this.store.setState(({ conversations }) => ({
      conversations: [notification, ...conversations.filter((other) => !isReplaced(other))],
    }));
  }

  hideConversation(contactId: string): void {
    this.store.setState(({ conversations }) => ({
      conversations: conversations.filter((other) => other.contactId !== contactId),
    }));
  }

  showIncomingCall(incomingCall: IncomingCallNotification): void {
    this.store.setState({ incomingCall });
  }

  hideIncomingCall(): void {
    this.store.setState({ incomingCall: null });
  }

  subscribeToActions(listener: (action: NotificationAction) => void): Unsubscribe {
    return this.actions.subscribe(listener);
  }
}
