import type { MessageContent } from './messageContent';
import type { Reaction } from './reaction';

/** The fifth state, `dropped`, is stored as an id alone and never becomes a `Message`. */
export type DeliveryState = 'sending' | 'failed' | 'sent' | 'delivered';

export interface Message<Content extends MessageContent = MessageContent> {
  id: string;
  contactId: string;
  /** The position in the conversation on this phone, from 0. */
  sequence: number;
  direction: 'out' | 'in';
  content: Content;
  /** For display only; `sequence` gives the order. */
  sentAt: number;
  /** Always `delivered` for an incoming message. */
  state: DeliveryState;
  /** The `ts` of an outgoing message's payload, once the transport has it. */
  payloadTs?: number;
  /** The id of the quoted message. A reply holds no copy of that message's content. */
  replyToId?: string;
  reaction?: Reaction;
  /** Set on a received voice note or clip until its playback has started once. */
  isUnplayed?: boolean;
}

export type MessageReference = Pick<Message, 'contactId' | 'id'>;

export interface ConversationSummary {
  contactId: string;
  nextSequence: number;
  lastMessage: Message | null;
  unreadCount: number;
  firstUnreadSequence: number | null;
  /** Orders conversations without a clock: the one with the newest message has the highest. */
  activityIndex: number;
}

const DELIVERY_STATE_ORDER: DeliveryState[] = ['sending', 'failed', 'sent', 'delivered'];
const RECEIPT_OVERDUE_MS = 3 * 24 * 60 * 60 * 1000;

export function isLaterState(state: DeliveryState, currentState: DeliveryState): boolean {
  return DELIVERY_STATE_ORDER.indexOf(state) > DELIVERY_STATE_ORDER.indexOf(currentState);
}

/** A call's entry is local to each phone, so the contact could not resolve a reference to it. */
export function canReplyTo(message: Message): boolean {
  return message.content.kind !== 'call';
}

export function canReactTo(message: Message): boolean {
  return message.direction === 'in' && canReplyTo(message);
}

/** True if the relay accepted `message` but no receipt came in the three days after `sentAt`. */
export function isReceiptOverdue(message: Message, wallTimeMs: number): boolean {
  return message.state === 'sent' && wallTimeMs - message.sentAt >= RECEIPT_OVERDUE_MS;
}
