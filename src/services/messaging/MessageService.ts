import type { StoreApi } from 'zustand/vanilla';

import { generateUuid } from '@/crypto/random';
import { AppError } from '@/models/AppError';
import { isAttachmentContent } from '@/models/attachment';
import { Emitter } from '@/models/Emitter';
import { isLaterState, type Message, type MessageReference } from '@/models/message';
import {
  MAX_TEXT_LENGTH,
  MESSAGE_PAYLOAD,
  type MessageBody,
  type SendableContent,
} from '@/models/messageContent';
import type { Clock } from '@/platform/Clock';
import type { CryptoProvider } from '@/platform/CryptoProvider';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import {
  isMainWindowVisible,
  type WindowAdapters,
} from '@/services/callPresence/isMainWindowVisible';
import { readContact } from '@/services/contacts/records';
import type { CrashLog } from '@/services/diagnostics/CrashLog';
import type { Transport } from '@/services/transport/createTransport';
import type { DeliveryUpdate, IncomingPayload } from '@/services/transport/hooks';
import type { Database } from '@/storage/Database';
import type { Transaction } from '@/storage/Transaction';

import { assertContactWritable } from './assertContactWritable';
import { ConversationSearch } from './ConversationSearch';
import { type ConversationsState, MessageRepository } from './MessageRepository';
import { ReactionService } from './ReactionService';
import { Timeline } from './Timeline';

/** Lets a feature change its own records in the transaction that changes a message. */
export interface MessageHooks {
  onReceived?(transaction: Transaction, message: Message): void | Promise<void>;
  /** The user retries a message that failed before `transmitMessage`. */
  onRetried?(transaction: Transaction, message: Message): void | Promise<void>;
  onDeleted?(transaction: Transaction, message: Message): void | Promise<void>;
}

/** Returns the id of the message that a new outgoing message quotes, if it is a reply. */
type ReplyResolver = (
  transaction: Transaction,
  contactId: string,
  content: SendableContent,
) => string | undefined;

interface MessageServiceDependencies extends WindowAdapters {
  clock: Clock;
  crashLog: CrashLog;
  crypto: CryptoProvider;
  database: Database;
  transport: Transport;
}

/** Sends, receives and deletes the messages of conversations. */
export class MessageService {
  readonly reactions: ReactionService;
  readonly repository: MessageRepository;
  readonly store: StoreApi<ConversationsState>;
  /** Emits each received message once, after it is stored. */
  readonly receivedMessages = new Emitter<Message>();
  private readonly hooks: MessageHooks[] = [];
  private resolveReply?: ReplyResolver;
  private focusedContactId: string | null = null;
  private unsubscribeFromLifecycle?: Unsubscribe;

  constructor(private readonly dependencies: MessageServiceDependencies) {
    const { database, transport } = dependencies;
    this.repository = new MessageRepository(database);
    this.store = this.repository.store;
    this.reactions = new ReactionService({ ...dependencies, repository: this.repository });
    transport.receiver.registerHandler(MESSAGE_PAYLOAD, (transaction, payload) =>
      this.receiveMessage(transaction, payload),
    );
    transport.registerDeliveryHandler(MESSAGE_PAYLOAD, (transaction, update) =>
      this.advanceDeliveryState(transaction, update),
    );
  }

  async start(): Promise<void> {
    await this.repository.loadSummaries();
    this.unsubscribeFromLifecycle = this.dependencies.lifecycle.subscribe(() =>
      this.markVisibleConversationRead(),
    );
  }

  stop(): void {
    this.unsubscribeFromLifecycle?.();
  }

  addHooks(hooks: MessageHooks): void {
    this.hooks.push(hooks);
  }

  setReplyResolver(resolveReply: ReplyResolver): void {
    this.resolveReply = resolveReply;
  }

  createSearch(contactId: string): ConversationSearch {
    return new ConversationSearch(contactId, { ...this.dependencies, repository: this.repository });
  }

  createTimeline(contactId: string): Timeline {
    return new Timeline(contactId, { ...this.dependencies, repository: this.repository });
  }

  /** Names the conversation on screen. Its messages count as read while the app is in front. */
  setFocusedConversation(contactId: string | null): void {
    this.focusedContactId = contactId;
    this.markVisibleConversationRead();
  }

  isConversationVisible(contactId: string): boolean {
    return contactId === this.focusedContactId && isMainWindowVisible(this.dependencies);
  }

  /** Resolves when the message is stored; delivery continues in the background. */
  async sendText(contactId: string, input: string): Promise<Message> {
    const text = input.trim();
    if (text === '') throw new AppError('message_empty', 'text is empty');
    if (text.length > MAX_TEXT_LENGTH) {
      throw new AppError(
        'message_too_long',
        `text length ${text.length} exceeds ${MAX_TEXT_LENGTH}`,
      );
    }
    return this.dependencies.database.runTransaction(async (transaction) => {
      const message = await this.createOutgoingMessage(transaction, contactId, {
        kind: 'text',
        text,
      });
      return this.transmitMessage(transaction, message);
    });
  }

  /** Stores a message in the state `sending`. Nothing is sent before `transmitMessage`. */
  async createOutgoingMessage(
    transaction: Transaction,
    contactId: string,
    content: SendableContent,
  ): Promise<Message<SendableContent>> {
    const { clock, crypto } = this.dependencies;
    await assertContactWritable(transaction, contactId);
    const message = await this.repository.appendMessage(
      transaction,
      {
        id: generateUuid(crypto),
        contactId,
        direction: 'out',
        content,
        sentAt: clock.getWallTimeMs(),
        state: 'sending',
        replyToId: this.resolveReply?.(transaction, contactId, content),
      },
      { isUnread: false },
    );
    return { ...message, content };
  }

  async transmitMessage(
    transaction: Transaction,
    message: Message<SendableContent>,
  ): Promise<Message> {
    const payloadTs = await this.dependencies.transport.sender.sendPayload(transaction, {
      deviceId: message.contactId,
      type: MESSAGE_PAYLOAD,
      id: message.id,
      body: { ...message.content, replyToId: message.replyToId },
    });
    const transmittedMessage = { ...message, payloadTs };
    await this.repository.replaceMessage(transaction, transmittedMessage);
    return transmittedMessage;
  }

  /** Sends a failed message again. A message in any other state is left as it is. */
  retryMessage(reference: MessageReference): Promise<void> {
    return this.dependencies.database.runTransaction(async (transaction) => {
      const message = await this.repository.readMessage(transaction, reference);
      if (message?.state === 'failed') {
        await this.resendMessage(transaction, { ...message, state: 'sending' });
      }
    });
  }

  /** Deletes the message on this phone only. If it has not left the phone, it is never sent. */
  deleteMessage(reference: MessageReference): Promise<void> {
    const { database, transport } = this.dependencies;
    return database.runTransaction(async (transaction) => {
      const message = await this.repository.readMessage(transaction, reference);
      if (!message) return;
      await this.repository.replaceWithTombstone(transaction, message);
      if (message.payloadTs !== undefined) {
        await transport.sender.cancelPayload(transaction, message.contactId, message.payloadTs);
      }
      await this.runDeletionHooks(transaction, message);
    });
  }

  /** Must be called in every transaction that deletes a message. */
  async runDeletionHooks(transaction: Transaction, message: Message): Promise<void> {
    for (const hooks of this.hooks) await hooks.onDeleted?.(transaction, message);
  }

  private async resendMessage(transaction: Transaction, message: Message): Promise<void> {
    const { sender } = this.dependencies.transport;
    const { contactId, content, payloadTs } = message;
    await this.repository.replaceMessage(transaction, message);
    if (payloadTs === undefined) {
      for (const hooks of this.hooks) await hooks.onRetried?.(transaction, message);
      return;
    }
    const isQueued = await sender.retryPayload(transaction, contactId, payloadTs);
    if (!isQueued && (content.kind === 'text' || isAttachmentContent(content))) {
      await this.transmitMessage(transaction, { ...message, content });
    }
  }

  private async receiveMessage(
    transaction: Transaction,
    { id, ts, sender, body }: IncomingPayload<MessageBody>,
  ): Promise<void> {
    const contactId = sender.id;
    const { replyToId, ...content } = body;
    if (!(await readContact(transaction, contactId))) {
      throw new AppError(
        'malformed_data',
        'the sender of a message payload is not the phone of a contact',
      );
    }
    if (await this.repository.isKnownMessage(transaction, { contactId, id })) return;

    // The sender's clock can be wrong, so the time is kept between the previous message and now.
    const { lastMessage } = await this.repository.readSummary(transaction, contactId);
    const sentAt = Math.min(
      Math.max(ts, lastMessage?.sentAt ?? 0),
      this.dependencies.clock.getWallTimeMs(),
    );
    const message = await this.repository.appendMessage(
      transaction,
      { id, contactId, direction: 'in', content, sentAt, state: 'delivered', replyToId },
      { isUnread: !this.isConversationVisible(contactId) },
    );
    for (const hooks of this.hooks) await hooks.onReceived?.(transaction, message);
    transaction.afterCommit(() => this.receivedMessages.emit(message));
  }

  private async advanceDeliveryState(
    transaction: Transaction,
    { deviceId, payload, state }: DeliveryUpdate,
  ): Promise<void> {
    const message = await this.repository.readMessage(transaction, {
      contactId: deviceId,
      id: payload.id,
    });
    if (message && isLaterState(state, message.state)) {
      await this.repository.replaceMessage(transaction, { ...message, state });
    }
  }

  private markVisibleConversationRead(): void {
    const { crashLog, database } = this.dependencies;
    const contactId = this.focusedContactId;
    if (contactId === null || !this.isConversationVisible(contactId)) return;
    crashLog.runInBackground(
      'messages.markRead',
      database.runTransaction((transaction) =>
        this.repository.markConversationRead(transaction, contactId),
      ),
    );
  }
}
