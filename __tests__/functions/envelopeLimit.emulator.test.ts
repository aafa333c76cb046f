import { randomUUID } from 'node:crypto';

import { Firestore } from 'firebase-admin/firestore';

// This import sets the emulator's address.
import '../support/emulators';

import { enforceEnvelopeLimit } from '../../functions/src/envelopeLimit';

const MAX_COUNT = 2;

// The low limit would suspend other tests' accounts, so each test has a project of its own.
let firestore;
beforeEach(() => {
  firestore = new Firestore({ projectId: `demo-${randomUUID()}` });
});
afterEach(() => firestore.terminate());

/** Each envelope is in a different inbox. */
async function seedSender(senderId, envelopeCount, accountFields = {}) {
  const batch = firestore.batch().set(firestore.doc(`accounts/${senderId}`), accountFields);
  for (let index = 0; index < envelopeCount; index += 1) {
    batch.set(firestore.collection(`inboxes/${index}/envelopes`).doc(), { from: senderId });
  }
  await batch.commit();
}

async function listSuspendedIds() {
  const { docs } = await firestore
    .collection('accounts')
    .where('isSendingSuspended', '==', true)
    .get();
  return docs.map(({ id }) => id);
}

test('suspends only the senders above the limit', async () => {
  await Promise.all([
    seedSender('a', MAX_COUNT + 1),
    seedSender('b', MAX_COUNT),
    seedSender('c', MAX_COUNT + 1),
  ]);
  await enforceEnvelopeLimit(firestore, MAX_COUNT);
  expect(await listSuspendedIds()).toEqual(['a', 'c']);
});

test.each([0, MAX_COUNT])('resumes a sender that has %i envelopes left', async (envelopeCount) => {
  await seedSender('a', envelopeCount, { isSendingSuspended: true });
  await enforceEnvelopeLimit(firestore, MAX_COUNT);
  expect(await listSuspendedIds()).toEqual([]);
});

test("deletes only a sender's envelopes beyond twice the limit", async () => {
  await Promise.all([seedSender('a', 5 * MAX_COUNT), seedSender('b', MAX_COUNT + 1)]);
  await enforceEnvelopeLimit(firestore, MAX_COUNT);
  const { docs } = await firestore.collectionGroup('envelopes').orderBy('from').get();
  expect(docs.map((envelope) => envelope.get('from')).join('')).toBe('aaaabbb');
});

test('continues after a sender whose account was deleted', async () => {
  await Promise.all([seedSender('a', MAX_COUNT + 1), seedSender('b', MAX_COUNT + 1)]);
  await firestore.doc('accounts/a').delete();
  await enforceEnvelopeLimit(firestore, MAX_COUNT);
  expect(await listSuspendedIds()).toEqual(['b']);
});
