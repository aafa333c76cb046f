import {
  collection,
  deleteDoc,
  doc,
  onSnapshot,
  query,
  serverTimestamp,
  setDoc,
  where,
  writeBatch,
} from 'firebase/firestore';

import { iceServersSchema } from '@/models/iceServers';

import type { CallGateway, SignalDocument } from './CallGateway';
import type { FirebaseClient } from './createFirebaseClient';
import { convertFirebaseError, throwAppError } from './firebaseErrors';
import { invokeCallable } from './requests';

function getSignalsPath(callId: string): string {
  return `calls/${callId}/signals`;
}

export function createFirebaseCallGateway({ firestore, functions }: FirebaseClient): CallGateway {
  function createDocument(collectionPath: string, id: string, fields: object): Promise<void> {
    const reference = doc(firestore, collectionPath, id);
    return setDoc(reference, { ...fields, createdAt: serverTimestamp() }).catch(throwAppError);
  }

  return {
    createCall: (callId, call) => createDocument('calls', callId, call),
    deleteCall: (callId) => deleteDoc(doc(firestore, 'calls', callId)).catch(throwAppError),
    sendSignal: (callId, signalId, signal) =>
      createDocument(getSignalsPath(callId), signalId, signal),

    deleteSignals(callId, signalIds) {
      const batch = writeBatch(firestore);
      signalIds.forEach((id) => batch.delete(doc(firestore, getSignalsPath(callId), id)));
      return batch.commit().catch(throwAppError);
    },

    subscribeToSignals: (callId, deviceId, onSignals, onError) =>
      onSnapshot(
        query(collection(firestore, getSignalsPath(callId)), where('to', '==', deviceId)),
        (snapshot) => {
          const additions = snapshot.docChanges().filter(({ type }) => type === 'added');
          // A document with other field types fails authenticated decryption.
          onSignals(additions.map((change) => change.doc.data() as SignalDocument));
        },
        (error) => onError(convertFirebaseError(error)),
      ),

    getIceServers: () => invokeCallable(functions, 'getIceServers', {}, iceServersSchema),
  };
}
