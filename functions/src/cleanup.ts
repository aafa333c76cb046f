/** Expires invites and deletes short-lived documents. Envelopes and backups never expire. */
import { Timestamp } from 'firebase-admin/firestore';
import type { Firestore, Query } from 'firebase-admin/firestore';

import { AUTH_CHALLENGES, INVITES } from './collections';
import { deleteQueryResults } from './deleteQueryResults';

const DAY_MS = 24 * 60 * 60_000;
export const CALL_RETENTION_MS = DAY_MS;
export const ATTACHMENT_RETENTION_MS = 90 * DAY_MS;
const INVITE_PAGE_SIZE = 200;

export async function removeExpiredData(firestore: Firestore, nowMs: number): Promise<void> {
  const filterByAge = (query: Query, retentionMs: number): Query =>
    query.where('createdAt', '<=', Timestamp.fromMillis(nowMs - retentionMs));

  await expireInvites(firestore, nowMs);
  await deleteQueryResults(firestore.collection(AUTH_CHALLENGES).where('expiresAt', '<=', nowMs));
  await deleteQueryResults(filterByAge(firestore.collection('calls'), CALL_RETENTION_MS), {
    deleteDocument: (call) => firestore.recursiveDelete(call),
  });
  // A device that stops during a call leaves its signals behind after the caller deletes the call.
  await deleteQueryResults(filterByAge(firestore.collectionGroup('signals'), CALL_RETENTION_MS));
  await deleteQueryResults(
    filterByAge(firestore.collectionGroup('attachments'), ATTACHMENT_RETENTION_MS),
  );
}

/** Each page is a transaction, so that a concurrent acceptance is never overwritten. */
async function expireInvites(firestore: Firestore, nowMs: number): Promise<void> {
  const pageQuery = firestore
    .collection(INVITES)
    .where('state', '==', 'open')
    .where('expiresAt', '<=', nowMs)
    .limit(INVITE_PAGE_SIZE);
  let documentCount: number;
  do {
    documentCount = await firestore.runTransaction(async (transaction) => {
      const { docs } = await transaction.get(pageQuery);
      docs.forEach(({ ref }) => transaction.update(ref, { state: 'expired' }));
      return docs.length;
    });
  } while (documentCount === INVITE_PAGE_SIZE);
}
