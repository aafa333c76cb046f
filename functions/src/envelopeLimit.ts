/** The limit on the envelopes of one sender that wait in inboxes. See docs/reference/server.md. */
import type { Firestore } from 'firebase-admin/firestore';

import { ACCOUNTS } from './collections';
import { deleteQueryResults } from './deleteQueryResults';

export const MAX_WAITING_ENVELOPE_COUNT = 20_000;

/**
 * Suspends the senders with more than `maxCount` waiting envelopes, and resumes all others. It
 * deletes envelopes only beyond twice `maxCount`, which the app cannot reach between two runs.
 */
export async function enforceEnvelopeLimit(firestore: Firestore, maxCount: number): Promise<void> {
  const accounts = firestore.collection(ACCOUNTS);
  const { docs } = await accounts.where('isSendingSuspended', '==', true).select().get();
  const suspendedIds = docs.map(({ id }) => id);

  for (const senderId of new Set([...suspendedIds, ...(await listSenderIds(firestore))])) {
    const envelopes = firestore.collectionGroup('envelopes').where('from', '==', senderId);
    const { count } = (await envelopes.count().get()).data();
    const isSendingSuspended = count > maxCount;
    if (isSendingSuspended !== suspendedIds.includes(senderId)) {
      // The operator can have deleted the account.
      const account = await accounts.doc(senderId).get();
      if (account.exists) await account.ref.update({ isSendingSuspended });
    }
    await deleteQueryResults(envelopes, { maxCount: count - 2 * maxCount });
  }
}

/** Reads one envelope of each sender. */
async function listSenderIds(firestore: Firestore): Promise<string[]> {
  const query = firestore.collectionGroup('envelopes').orderBy('from').select('from').limit(1);
  const senderIds: string[] = [];
  let [envelope] = (await query.get()).docs;
  while (envelope) {
    const senderId = envelope.get('from') as string;
    senderIds.push(senderId);
    [envelope] = (await query.startAfter(senderId).get()).docs;
  }
  return senderIds;
}
