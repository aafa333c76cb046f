import { assertFails } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { INVITE_LIFETIMES_MS } from '@/models/inviteRequests';

import { adminFirestore } from '../support/emulators';
import { setUpRoles } from '../support/rules';
import { generateInvite } from '../support/serverRequests';

const { ids, clients, listAllowedRoles } = setUpRoles();

function createInviteDocument(inviterId, state = 'open') {
  const { inviteId, ...fields } = generateInvite().request;
  const expiresAt = Date.now() + INVITE_LIFETIMES_MS.contact;
  return { path: `invites/${inviteId}`, data: { ...fields, inviterId, state, expiresAt } };
}

/** Returns a reference, in the client `firestore`, to a new invite of `owner`. */
async function seedInvite(firestore, state = 'open') {
  const { path, data } = createInviteDocument(ids.owner, state);
  await adminFirestore.doc(path).set(data);
  return doc(firestore, path);
}

test('only the inviter can read an invite', async () => {
  const roles = await listAllowedRoles(async (firestore) => getDoc(await seedInvite(firestore)));
  expect(roles).toEqual(['owner']);
});

test('only the inviter can revoke an open invite', async () => {
  const roles = await listAllowedRoles(async (firestore) =>
    updateDoc(await seedInvite(firestore), { state: 'revoked' }),
  );
  expect(roles).toEqual(['owner']);
});

test('nobody can list invites, not even their own', async () => {
  const roles = await listAllowedRoles((firestore, uid) =>
    getDocs(query(collection(firestore, 'invites'), where('inviterId', '==', uid))),
  );
  expect(roles).toEqual([]);
});

test('nobody can create an invite directly', async () => {
  const roles = await listAllowedRoles((firestore, uid) => {
    const { path, data } = createInviteDocument(uid);
    return setDoc(doc(firestore, path), data);
  });
  expect(roles).toEqual([]);
});

test('nobody can delete an invite', async () => {
  const roles = await listAllowedRoles(async (firestore) => deleteDoc(await seedInvite(firestore)));
  expect(roles).toEqual([]);
});

test.each([
  ['open', 'accepted'],
  ['accepted', 'open'],
  ['accepted', 'revoked'],
  ['expired', 'open'],
  ['revoked', 'open'],
])('the inviter cannot change the state from %s to %s', async (storedState, state) => {
  await assertFails(updateDoc(await seedInvite(clients.owner, storedState), { state }));
});

test.each([
  ['change `expiresAt`', { expiresAt: 0 }],
  ['add a field', { note: 'x' }],
])('the inviter cannot %s while revoking', async (_, fields) => {
  await assertFails(updateDoc(await seedInvite(clients.owner), { state: 'revoked', ...fields }));
});
