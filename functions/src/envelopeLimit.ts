/**
 * The limit on the envelopes of one sender that wait in one inbox. A total over all inboxes would
 * let one recipient suspend the sender for everyone. See docs/reference/server.md.
 */
import type { Firestore, Query } from 'firebase-admin/firestore';

import type { Envelope } from '@/models/envelope';

import { ACCOUNTS } from './collections';
import { deleteQueryResults } from './deleteQueryResults';

export const MAX_WAITING_ENVELOPE_COUNT = 20_000;

type Route = Pick<Envelope, 'from' | 'to'>;

/**
 * Suspends the routes with more than `maxCount` waiting envelopes, and resumes all others. It
 * deletes only a route's envelopes beyond twice `maxCount`.
 */
export async function enforceEnvelopeLimit(firestore: Firestore, maxCount: number): Promise<void> {
  const accounts = firestore.collection(ACCOUNTS);
  const { docs } = await accounts.where('suspendedRecipientIds', '!=', []).select().get();
  const routes = (await countEnvelopesByRoute(firestore)).filter(({ count }) => count > maxCount);

  for (const senderId of new Set([
    ...docs.map(({ id }) => id),
    ...routes.map(({ from }) => from),
  ])) {
    const suspendedRecipientIds = routes
      .filter(({ from }) => from === senderId)
      .map(({ to }) => to);
    // The operator can have deleted the account.
    const account = await accounts.doc(senderId).get();
    if (account.exists) await account.ref.update({ suspendedRecipientIds });
  }
  for (const route of routes) {
    const excessCount = route.count - 2 * maxCount;
    await deleteQueryResults(queryEnvelopes(firestore, route), { maxCount: excessCount });
  }
}

function queryEnvelopes(firestore: Firestore, { from, to }: Route): Query {
  return firestore.collectionGroup('envelopes').where('from', '==', from).where('to', '==', to);
}

/** Reads one envelope of each route. */
async function countEnvelopesByRoute(firestore: Firestore): Promise<(Route & { count: number })[]> {
  const envelopes = firestore.collectionGroup('envelopes');
  const query = envelopes.orderBy('from').orderBy('to').select('from', 'to').limit(1);
  const routes = [];
  let [envelope] = (await query.get()).docs;
  while (envelope) {
    const route = envelope.data() as Route;
    const { count } = (await queryEnvelopes(firestore, route).count().get()).data();
    routes.push({ ...route, count });
    [envelope] = (await query.startAfter(route.from, route.to).get()).docs;
  }
  return routes;
}
