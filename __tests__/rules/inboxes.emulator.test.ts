import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
} from 'firebase/firestore';

import { MAX_CIPHERTEXT_LENGTH } from '@/models/envelope';

import { adminFirestore } from '../support/emulators';
import { setUpRoles } from '../support/rules';
import { generateEnvelope } from '../support/serverRequests';

const { ids, clients, createClient, listAllowedRoles } = setUpRoles();
const inboxPath = `inboxes/${ids.owner}/envelopes`;

function sendEnvelope(firestore, envelope) {
  return setDoc(doc(firestore, `inboxes/${envelope.to}/envelopes`, envelope.id), envelope);
}

async function seedEnvelope() {
  const envelope = generateEnvelope(ids.contact, ids.owner);
  await adminFirestore.doc(`${inboxPath}/${envelope.id}`).set(envelope);
  return envelope;
}

describe('sending', () => {
  const activeDevices = ['owner', 'contact', 'ownDesktop', 'contactDesktop'];

  test.each(activeDevices)(
    'only active devices of the same owner or a contact can write to the inbox of %s',
    async (recipient) => {
      const roles = await listAllowedRoles((firestore, uid) =>
        sendEnvelope(firestore, generateEnvelope(uid, ids[recipient])),
      );
      expect(roles).toEqual(activeDevices);
    },
  );

  test.each([
    ['an unlinked desktop', ids.unlinkedDesktop],
    ['a fingerprint with no account', '0'.repeat(64)],
  ])('nobody can write to the inbox of %s', async (_, recipientId) => {
    const roles = await listAllowedRoles((firestore, uid) =>
      sendEnvelope(firestore, generateEnvelope(uid, recipientId)),
    );
    expect(roles).toEqual([]);
  });

  test('nobody can forge `from`', async () => {
    const roles = await listAllowedRoles((firestore) =>
      sendEnvelope(firestore, generateEnvelope(ids.owner, ids.contact)),
    );
    expect(roles).toEqual(['owner']);
  });

  test('a token without an installationId claim cannot send', async () => {
    await assertFails(
      sendEnvelope(createClient(ids.owner), generateEnvelope(ids.owner, ids.contact)),
    );
  });

  test('accepts a `ct` of the maximum length', async () => {
    const ct = 'A'.repeat(MAX_CIPHERTEXT_LENGTH);
    await assertSucceeds(
      sendEnvelope(clients.contact, generateEnvelope(ids.contact, ids.owner, { ct })),
    );
  });

  test.each([
    ['an extra field', { label: 'Rose' }],
    ['an oversized `ct`', { ct: 'A'.repeat(MAX_CIPHERTEXT_LENGTH + 1) }],
    ['an empty `ct`', { ct: '' }],
    ['a `ct` that is a list', { ct: ['A'] }],
    ['a `ts` that is a string', { ts: '1' }],
    ['a fractional `ts`', { ts: 1.5 }],
    ['a negative `ts`', { ts: -1 }],
    ['a `to` that differs from the path', { to: ids.stranger }],
    ['an `id` that differs from the path', { id: randomUUID() }],
  ])('refuses %s', async (_, overrides) => {
    const envelope = generateEnvelope(ids.contact, ids.owner);
    const reference = doc(clients.contact, inboxPath, envelope.id);
    await assertFails(setDoc(reference, { ...envelope, ...overrides }));
  });

  test.each(['to', 'from', 'id', 'ts', 'ct'])('refuses an envelope without `%s`', async (field) => {
    const envelope = generateEnvelope(ids.contact, ids.owner);
    const reference = doc(clients.contact, inboxPath, envelope.id);
    delete envelope[field];
    await assertFails(setDoc(reference, envelope));
  });

  test('refuses an `id` that is not a UUID', async () => {
    const envelope = generateEnvelope(ids.contact, ids.owner, { id: `${randomUUID()}x` });
    await assertFails(sendEnvelope(clients.contact, envelope));
  });
});

describe('a waiting envelope', () => {
  test('only its sender can repeat the identical write', async () => {
    const envelope = await seedEnvelope();
    expect(await listAllowedRoles((firestore) => sendEnvelope(firestore, envelope))).toEqual([
      'contact',
    ]);
  });

  test('an identical write cannot repeat a `ts` above the safe integer range', async () => {
    const reference = doc(clients.contact, inboxPath, (await seedEnvelope()).id);
    // The client SDK would send this value as a double, so the Admin SDK stores it.
    await adminFirestore.doc(reference.path).update({ ts: 2n ** 53n });
    await assertFails(setDoc(reference, { from: ids.contact }, { merge: true }));
  });

  test('nobody can replace it', async () => {
    const { id } = await seedEnvelope();
    const roles = await listAllowedRoles((firestore, uid) =>
      sendEnvelope(firestore, generateEnvelope(uid, ids.owner, { id })),
    );
    expect(roles).toEqual([]);
  });

  test.each([
    ['read', (firestore, id) => getDoc(doc(firestore, inboxPath, id))],
    ['list', (firestore) => getDocs(collection(firestore, inboxPath))],
    ['delete', (firestore, id) => deleteDoc(doc(firestore, inboxPath, id))],
  ])("only the inbox's owner can %s it", async (_, operation) => {
    const { id } = await seedEnvelope();
    expect(await listAllowedRoles((firestore) => operation(firestore, id))).toEqual(['owner']);
  });

  test('nobody can find it with a query across inboxes', async () => {
    const roles = await listAllowedRoles((firestore) =>
      getDocs(collectionGroup(firestore, 'envelopes')),
    );
    expect(roles).toEqual([]);
  });
});
