import type { Unsubscribe } from './Unsubscribe';

export type ConversationChannel = 'messages' | 'missedCalls';
/** The names under which the system settings list each kind of notification. */
export type ChannelNames = Record<ConversationChannel | 'incomingCalls', string>;

/** Replaces the notification with the same `channel` and `contactId`. */
export interface ConversationNotification {
  channel: ConversationChannel;
  contactId: string;
  title: string;
  /** Contains no message content. */
  summary: string;
  /** Oldest first. If not empty, the notification is never shown on the lock screen. */
  previews: string[];
  count: number;
  sentAt: number;
}

export interface IncomingCallNotification {
  callId: string;
  callerName: string;
  text: string;
  isVideo: boolean;
}

export interface NotificationAction {
  type: 'open_conversation' | 'answer_call' | 'decline_call';
  /** The id of the contact or of the call. */
  targetId: string;
}

export interface Notifier {
  /** Must precede the first notification. */
  setChannelNames(names: ChannelNames): void;
  showConversation(notification: ConversationNotification): void;
  /** Removes the contact's notifications from every channel. */
  hideConversation(contactId: string): void;
  /** Offers Answer and Decline, and opens the call window on a locked phone. It makes no sound. */
  showIncomingCall(notification: IncomingCallNotification): void;
  hideIncomingCall(): void;
  /** The first subscriber also receives the action that launched the app. */
  subscribeToActions(listener: (action: NotificationAction) => void): Unsubscribe;
}
