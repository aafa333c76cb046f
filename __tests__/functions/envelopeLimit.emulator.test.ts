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

async function seedSender(senderId, envelopeCountsByRecipient, accountFields = {}) {
  const batch = firestore.batch().set(firestore.doc(`accounts/${senderId}`), accountFields);
  for (const [to, envelopeCount] of Object.entries(envelopeCountsByRecipient)) {
    for (let index = 0; index < envelopeCount; index += 1) {
      batch.set(firestore.collection(`inboxes/${to}/envelopes`).doc(), { from: senderId, to });
    }
  }
  await batch.commit();
}

async function listSuspendedPairs() {
  const { docs } = await firestore.collection('accounts').get();
  return docs.flatMap((account) =>
    (account.get('suspendedRecipientIds') ?? []).map((to) => `${account.id}>${to}`),
  );
}

test('suspends only the senders above the limit', async () => {
  await Promise.all([
    seedSender('a', { x: MAX_COUNT + 1 }),
    seedSender('b', { x: MAX_COUNT }),
    seedSender('c', { x: MAX_COUNT + 1 }),
  ]);
  await enforceEnvelopeLimit(firestore, MAX_COUNT);
  expect(await listSuspendedPairs()).toEqual(['a>x', 'c>x']);
});

test('suspends a sender only for the recipients above the limit', async () => {
  await seedSender('a', { x: MAX_COUNT + 1, y: MAX_COUNT, z: MAX_COUNT + 1 });
  await enforceEnvelopeLimit(firestore, MAX_COUNT);
  expect(await listSuspendedPairs()).toEqual(['a>x', 'a>z']);
});

test.each([0, MAX_COUNT])('resumes a sender that has %i envelopes left', async (envelopeCount) => {
  await seedSender('a', { x: envelopeCount }, { suspendedRecipientIds: ['x'] });
  await enforceEnvelopeLimit(firestore, MAX_COUNT);
  expect(await listSuspendedPairs()).toEqual([]);
});

test("deletes only a sender's envelopes beyond twice the limit", async () => {
  await Promise.all([seedSender('a', { x: 5 * MAX_COUNT }), seedSender('b', { x: MAX_COUNT + 1 })]);
  await enforceEnvelopeLimit(firestore, MAX_COUNT);
  const { docs } = await firestore.collectionGroup('envelopes').orderBy('from').get();
  expect(docs.map((envelope) => envelope.get('from')).join('')).toBe('aaaabbb');
});

test("a full inbox causes no deletion of its sender's envelopes in another", async () => {
  await seedSender('a', { x: 1, y: 5 * MAX_COUNT });
  await enforceEnvelopeLimit(firestore, MAX_COUNT);
  expect((await firestore.collection('inboxes/x/envelopes').get()).size).toBe(1);
});

test('continues after a sender whose account was deleted', async () => {
  await Promise.all([seedSender('a', { x: MAX_COUNT + 1 }), seedSender('b', { x: MAX_COUNT + 1 })]);
  await firestore.doc('accounts/a').delete();
  await enforceEnvelopeLimit(firestore, MAX_COUNT);
  expect(await listSuspendedPairs()).toEqual(['b>x']);
});
