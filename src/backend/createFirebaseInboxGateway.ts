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
import { INBOX_WINDOW_SIZE } from './InboxGateway';
import type { InboxGateway } from './InboxGateway';
import { awaitLiteRequest } from './requests';

function getInboxPath(fingerprint: string): string {
  return `inboxes/${fingerprint}/envelopes`;
}

export function createFirebaseInboxGateway({
  firestore,
  liteFirestore,
}: FirebaseClient): InboxGateway {
  return {
    sendEnvelope: (envelope) =>
      setDoc(doc(firestore, getInboxPath(envelope.to), envelope.id), envelope).catch(throwAppError),

    subscribeToInbox(fingerprint, onDocuments, onError, onDrained) {
      const inbox = collection(firestore, getInboxPath(fingerprint));
      return onSnapshot(
        query(inbox, orderBy('ts'), limit(INBOX_WINDOW_SIZE)),
        { includeMetadataChanges: true },
        (snapshot) => {
          const documents = snapshot
            .docChanges()
            .filter((change) => change.type === 'added')
            .map((change) => ({ id: change.doc.id, data: change.doc.data() }));
          if (documents.length > 0) {
            onDocuments(documents);
          } else if (snapshot.empty && !snapshot.metadata.fromCache) {
            onDrained?.();
          }
        },
        (error) => onError(convertFirebaseError(error)),
      );
    },

    deleteEnvelopes(fingerprint, documentIds) {
      const batch = writeBatch(firestore);
      documentIds.forEach((id) => batch.delete(doc(firestore, getInboxPath(fingerprint), id)));
      return batch.commit().catch(throwAppError);
    },

    async fetchOldestEnvelopeId(fingerprint) {
      const inbox = lite.collection(liteFirestore, getInboxPath(fingerprint));
      const { docs } = await awaitLiteRequest(
        lite.getDocs(lite.query(inbox, lite.orderBy('ts'), lite.limit(1))),
      );
      return docs[0]?.id ?? null;
    },
  };
}
