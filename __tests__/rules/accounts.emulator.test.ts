import { randomUUID } from 'node:crypto';

import { assertFails } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';

import { setUpRoles } from '../support/rules';
import { generateIdentity } from '../support/serverRequests';

const { ids, clients, createClient, listAllowedRoles } = setUpRoles();
const accountPath = `accounts/${ids.owner}`;

describe('an account', () => {
  test('is readable only by its uid, even when that installation is replaced', async () => {
    const roles = await listAllowedRoles((firestore) => getDoc(doc(firestore, accountPath)));
    expect(roles).toEqual(['owner', 'replaced']);
  });

  test('stays readable by an unlinked desktop', async () => {
    const snapshot = await getDoc(doc(clients.unlinkedDesktop, 'accounts', ids.unlinkedDesktop));
    expect(snapshot.get('isActive')).toBe(false);
  });

  test('cannot be listed', async () => {
    const roles = await listAllowedRoles((firestore) => getDocs(collection(firestore, 'accounts')));
    expect(roles).toEqual([]);
  });

  test('cannot be deleted', async () => {
    const roles = await listAllowedRoles((firestore) => deleteDoc(doc(firestore, accountPath)));
    expect(roles).toEqual([]);
  });

  test('cannot be created by its own client', async () => {
    const { fingerprint, installationId } = generateIdentity();
    const reference = doc(createClient(fingerprint, { installationId }), 'accounts', fingerprint);
    await assertFails(
      setDoc(reference, { installationId, isActive: true, role: 'phone', ownerId: fingerprint }),
    );
  });
});

test.each([
  ['role', 'phone'],
  ['role', 'desktop'],
  ['ownerId', ids.contact],
  ['desktopIds', [ids.unlinkedDesktop]],
  ['isActive', true],
  ['uploadLimits', { 0: 1_000_000 }],
  ['backupUploadLimits', { 0: 1_000_000 }],
  ['baselineBlobCount', 1_000_000],
  ['suspendedRecipientIds', []],
  ['installationId', randomUUID()],
])('no client can write its own %s', async (field, value) => {
  const roles = await listAllowedRoles((firestore, uid) =>
    updateDoc(doc(firestore, 'accounts', uid), field, value),
  );
  expect(roles).toEqual([]);
});

test("no client can add itself to an account's contacts", async () => {
  const roles = await listAllowedRoles((firestore, uid) =>
    setDoc(doc(firestore, accountPath, 'contacts', uid), { createdAt: 0 }),
  );
  expect(roles).toEqual([]);
});

describe.each([
  ['contacts', `${accountPath}/contacts`],
  ['authChallenges', 'authChallenges'],
  ['backups', 'backups'],
  ['a collection with no rule', 'unlisted'],
])('%s', (_, path) => {
  test.each([
    ['read', (firestore) => getDoc(doc(firestore, path, ids.contact))],
    ['list', (firestore) => getDocs(collection(firestore, path))],
    ['write', (firestore) => setDoc(doc(firestore, path, ids.contact), { createdAt: 0 })],
    ['delete', (firestore) => deleteDoc(doc(firestore, path, ids.contact))],
  ])('no client can %s a document', async (_, operation) => {
    expect(await listAllowedRoles(operation)).toEqual([]);
  });
});
