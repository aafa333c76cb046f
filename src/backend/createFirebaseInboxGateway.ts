import {
  collection,
  doc,
  limit,
  onSnapshot,
  orderBy,
  query,
  setDoc,
  writeBatch,
} from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';

import type { FirebaseClient } from './createFirebaseClient';
import { convertFirebaseError, throwAppError } from './firebaseErrors';
import type { InboxDocument, InboxGateway } from './InboxGateway';
import { type InboxSource, InboxSubscription } from './InboxSubscription';
import { awaitLiteRequest } from './requests';

/** Neither size may exceed `INBOX_WINDOW_SIZE`. */
const LISTENER_WINDOW_SIZE = 20;
/** A page of texts fits in one commit of `EnvelopeReceiver`. */
const PAGE_SIZE = 90;

function getInboxPath(fingerprint: string): string {
  return `inboxes/${fingerprint}/envelopes`;
}

function toInboxDocument(snapshot: { id: string; data(): unknown }): InboxDocument {
  return { id: snapshot.id, data: snapshot.data() };
}

export function createFirebaseInboxGateway({
  firestore,
  liteFirestore,
}: FirebaseClient): InboxGateway {
  const subscriptions = new Set<InboxSubscription>();
  const queuedDeletions = new Set<Promise<void>>();

  async function fetchOldest(fingerprint: string, maxCount: number): Promise<InboxDocument[]> {
    const inbox = lite.collection(liteFirestore, getInboxPath(fingerprint));
    const { docs } = await awaitLiteRequest(
      lite.getDocs(lite.query(inbox, lite.orderBy('ts'), lite.limit(maxCount))),
    );
    return docs.map(toInboxDocument);
  }

  /** False if the request fails, because the inbox is then not known to be empty. */
  async function confirmInboxIsEmpty(fingerprint: string): Promise<boolean> {
    await Promise.allSettled(queuedDeletions);
    const documents = await fetchOldest(fingerprint, 1).catch(() => undefined);
    return documents?.length === 0;
  }

  function createSource(
    fingerprint: string,
    onError: (error: unknown) => void,
    onDrained?: () => void,
  ): InboxSource {
    const inbox = collection(firestore, getInboxPath(fingerprint));
    return {
      attachListener(onDocuments) {
        let isAttached = true;
        // A queued deletion empties a full window before the server refills it.
        let mayHideBacklog = queuedDeletions.size > 0;

        async function handleEmptyWindow(): Promise<void> {
          if (mayHideBacklog && !(await confirmInboxIsEmpty(fingerprint))) return;
          mayHideBacklog = false;
          if (isAttached) onDrained?.();
        }

        const unsubscribe = onSnapshot(
          query(inbox, orderBy('ts'), limit(LISTENER_WINDOW_SIZE)),
          { includeMetadataChanges: true },
          (snapshot) => {
            const documents = snapshot
              .docChanges()
              .filter((change) => change.type === 'added')
              .map((change) => toInboxDocument(change.doc));
            const isWindowFull = snapshot.size === LISTENER_WINDOW_SIZE;
            mayHideBacklog ||= isWindowFull;
            if (documents.length > 0) onDocuments(documents, isWindowFull);
            else if (snapshot.empty && !snapshot.metadata.fromCache) void handleEmptyWindow();
          },
          (error) => onError(convertFirebaseError(error)),
        );
        return () => {
          isAttached = false;
          unsubscribe();
        };
      },
      async fetchPage() {
        const documents = await fetchOldest(fingerprint, PAGE_SIZE);
        return { documents, isFull: documents.length === PAGE_SIZE };
      },
    };
  }

  /** Waits for a connection, and removes the documents from the listener's window at once. */
  function queueDeletion(fingerprint: string, documentIds: string[]): Promise<void> {
    const batch = writeBatch(firestore);
    documentIds.forEach((id) => batch.delete(doc(firestore, getInboxPath(fingerprint), id)));
    const deletion = batch.commit();
    queuedDeletions.add(deletion);
    return deletion.finally(() => queuedDeletions.delete(deletion)).catch(throwAppError);
  }

  /** Bypasses the SDK's cache, so the next listener would report a cached document again. */
  function requestDeletion(fingerprint: string, documentIds: string[]): Promise<void> {
    const inbox = lite.collection(liteFirestore, getInboxPath(fingerprint));
    const batch = lite.writeBatch(liteFirestore);
    documentIds.forEach((id) => batch.delete(lite.doc(inbox, id)));
    return awaitLiteRequest(batch.commit()).catch(() => queueDeletion(fingerprint, documentIds));
  }

  return {
    sendEnvelope: (envelope) =>
      setDoc(doc(firestore, getInboxPath(envelope.to), envelope.id), envelope).catch(throwAppError),

    subscribeToInbox(fingerprint, onDocuments, onError, onDrained) {
      const source = createSource(fingerprint, onError, onDrained);
      const subscription = new InboxSubscription(source, onDocuments);
      subscriptions.add(subscription);
      subscription.start();
      return () => {
        subscriptions.delete(subscription);
        subscription.stop();
      };
    },

    deleteEnvelopes(fingerprint, documentIds) {
      const isPaging = [...subscriptions].some((subscription) => subscription.isPaging);
      const deleteDocuments = isPaging ? requestDeletion : queueDeletion;
      return deleteDocuments(fingerprint, documentIds).finally(() => {
        for (const subscription of subscriptions) subscription.recordDeletion(documentIds);
      });
    },

    async fetchOldestEnvelopeId(fingerprint) {
      const [oldestDocument] = await fetchOldest(fingerprint, 1);
      return oldestDocument?.id ?? null;
    },
  };
}
