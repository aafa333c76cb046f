import { INBOX_WINDOW_SIZE } from '@/backend/InboxGateway';
import type { InboxDocument, InboxGateway } from '@/backend/InboxGateway';
import { envelopeSchema } from '@/models/envelope';
import type { Envelope } from '@/models/envelope';

import { ACCOUNTS, getInboxPath } from '../../../functions/src/collections';
import type { StoredDocument } from '../../../functions/src/DocumentStore';
import type { FakeConnection } from './FakeConnection';
import type { FakeDocumentStore } from './FakeDocumentStore';
import { enforceRule, hasContact, requireActiveCaller } from './fakeRules';

/** Returns the documents of an inbox in `ts` order. */
export function queryInbox(
  documents: FakeDocumentStore,
  fingerprint: string,
): StoredDocument<Envelope>[] {
  return documents.query(getInboxPath(fingerprint)).sort((a, b) => a.data.ts - b.data.ts);
}

/** Appends every envelope that the server accepts to `sentEnvelopes`. */
export function createFakeInboxGateway(
  connection: FakeConnection,
  sentEnvelopes: Envelope[],
): InboxGateway {
  const { documents } = connection.server;

  function enforceInboxOwner(fingerprint: string): void {
    enforceRule(requireActiveCaller(connection).fingerprint === fingerprint);
  }

  function enforceSendRule(envelope: Envelope): void {
    const sender = requireActiveCaller(connection);
    const recipient = documents.get(ACCOUNTS, envelope.to);
    const stored = documents.get(getInboxPath(envelope.to), envelope.id) ?? envelope;
    enforceRule(envelopeSchema.safeParse(envelope).success && envelope.from === sender.fingerprint);
    enforceRule(recipient?.isActive);
    enforceRule(
      recipient.ownerId === sender.ownerId ||
        hasContact(connection, recipient.ownerId, sender.ownerId),
    );
    enforceRule(
      stored.from === envelope.from && stored.ts === envelope.ts && stored.ct === envelope.ct,
    );
  }

  function readWindow(fingerprint: string): InboxDocument[] {
    enforceInboxOwner(fingerprint);
    return queryInbox(documents, fingerprint).slice(0, INBOX_WINDOW_SIZE);
  }

  return {
    sendEnvelope: (envelope) =>
      connection.queueWrite('sendEnvelope', () => {
        enforceSendRule(envelope);
        documents.set(getInboxPath(envelope.to), envelope.id, envelope);
        sentEnvelopes.push(envelope);
      }),

    subscribeToInbox(fingerprint, onDocuments, onError, onDrained) {
      let reportedIds = new Set<string>();
      return connection.addListener('subscribeToInbox', {
        collection: getInboxPath(fingerprint),
        emitSnapshot() {
          const windowDocuments = readWindow(fingerprint);
          const addedDocuments = windowDocuments.filter(({ id }) => !reportedIds.has(id));
          reportedIds = new Set(windowDocuments.map(({ id }) => id));
          if (addedDocuments.length > 0) {
            onDocuments(addedDocuments);
          } else if (windowDocuments.length === 0) {
            onDrained?.();
          }
        },
        onError,
      });
    },

    deleteEnvelopes: (fingerprint, documentIds) =>
      connection.queueWrite('deleteEnvelopes', () => {
        enforceInboxOwner(fingerprint);
        documentIds.forEach((id) => documents.delete(getInboxPath(fingerprint), id));
      }),

    fetchOldestEnvelopeId: (fingerprint) =>
      connection.sendRequest('fetchOldestEnvelopeId', () => readWindow(fingerprint)[0]?.id ?? null),
  };
}
