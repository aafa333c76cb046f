/** Stores contacts and messages through a phone's services, without a second phone. */
import type { Message } from '@/models/message';

import type { Phone } from '../../support/Phone';

/** The longest label that the app accepts. */
export const LONG_LABEL = 'Great-aunt Wilhelmina Bergholm';
export const DAY_MS = 24 * 60 * 60 * 1000;

/** `text` is short for a text `content`. The default is a read message that arrived now. */
type MessageFields = Partial<Message> & { text?: string; isUnread?: boolean };

export function createCallContent(state: string, durationMs = 0, mode = 'voice') {
  return { kind: 'call', mode, state, durationMs, path: null, endReason: null };
}

/** Resolves to the id of the contact, who has no session. */
export function addContact(phone: Phone, label: string): Promise<string> {
  return phone.page.evaluate(async (label) => {
    const { contacts, database } = window.previewPhone.services.startup.store.getState().account;
    const id = Buffer.from(crypto.getRandomValues(new Uint8Array(32))).toString('hex');
    const safetyNumber = crypto
      .getRandomValues(new Uint8Array(60))
      .map((byte) => byte % 10)
      .join('');
    await database.runTransaction((transaction) =>
      contacts.addContact(transaction, { id, label, safetyNumber, isLabelConfirmed: false }),
    );
    return id;
  }, label);
}

export function addMessages(
  phone: Phone,
  contactId: string,
  messageFields: MessageFields[],
): Promise<void> {
  return phone.page.evaluate(
    ({ contactId, messageFields }) => {
      const { database, messages } = window.previewPhone.services.startup.store.getState().account;
      const defaults = { contactId, direction: 'in', sentAt: Date.now(), state: 'delivered' };
      return database.runTransaction(async (transaction) => {
        for (const { text, isUnread = false, ...fields } of messageFields) {
          const content = { kind: 'text', text };
          const message = { ...defaults, id: crypto.randomUUID(), content, ...fields };
          await messages.repository.appendMessage(transaction, message, { isUnread });
        }
      });
    },
    { contactId, messageFields },
  );
}

/** The list renders only the messages near its viewport, so each audited state has few of them. */
export function deleteMessages(phone: Phone): Promise<void> {
  return phone.page.evaluate(async () => {
    const { messages } = window.previewPhone.services.startup.store.getState().account;
    const findMessage = () =>
      Object.values(messages.store.getState().summaries).find(({ lastMessage }) => lastMessage)
        ?.lastMessage;
    while (findMessage()) await messages.deleteMessage(findMessage());
  });
}

/** Reports `status` as the server's answer to signing in. */
export function setAuthStatus(phone: Phone, status: string): Promise<void> {
  return phone.page.evaluate((status) => {
    const { auth } = window.previewPhone.services.startup.store.getState().account;
    auth.store.setState({ status, isOnline: status === 'signed_in' });
  }, status);
}
