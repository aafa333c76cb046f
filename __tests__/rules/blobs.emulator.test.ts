import { randomUUID } from 'node:crypto';

import { assertFails } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  Timestamp,
} from 'firebase/firestore';

import { adminFirestore } from '../support/emulators';
import { setUpRoles } from '../support/rules';
import { uploadBlob } from './uploadBlob';

const { ids, clients, listAllowedRoles } = setUpRoles();
const getBlobsPath = (ownerId = ids.owner) => `blobs/${ownerId}/attachments`;
const generateBlobPath = (ownerId?) => `${getBlobsPath(ownerId)}/${randomUUID()}_0`;

async function seedBlob(ownerId?) {
  const path = generateBlobPath(ownerId);
  await adminFirestore.doc(path).set({ ciphertext: 'BBBB', createdAt: new Date() });
  return path;
}

test('only the owner can create a blob', async () => {
  expect(await listAllowedRoles((firestore) => uploadBlob(firestore, generateBlobPath()))).toEqual([
    'owner',
  ]);
});

test('only the owner can replace a blob', async () => {
  const path = await seedBlob();
  expect(await listAllowedRoles((firestore) => uploadBlob(firestore, path))).toEqual(['owner']);
});

test('only the owner can delete a blob', async () => {
  expect(
    await listAllowedRoles(async (firestore) => deleteDoc(doc(firestore, await seedBlob()))),
  ).toEqual(['owner']);
});

test('only active phones can store blobs of their own', async () => {
  const roles = await listAllowedRoles((firestore, uid) =>
    uploadBlob(firestore, generateBlobPath(uid)),
  );
  expect(roles).toEqual(['owner', 'contact', 'stranger']);
});

test.each([
  ['owner', 'contact'],
  ['contact', 'owner'],
])('a blob of %s can be read only by the active phone of %s', async (writer, reader) => {
  const path = await seedBlob(ids[writer]);
  expect(await listAllowedRoles((firestore) => getDoc(doc(firestore, path)))).toEqual([reader]);
});

test.each([
  ['one owner', (firestore) => collection(firestore, getBlobsPath())],
  ['all owners', (firestore) => collectionGroup(firestore, 'attachments')],
])('nobody can list the blobs of %s', async (_name, createQuery) => {
  expect(await listAllowedRoles((firestore) => getDocs(createQuery(firestore)))).toEqual([]);
});

test.each([
  ['an extra field', { name: 'a.jpg' }],
  ['a ciphertext that is not a string', { ciphertext: 1 }],
  ['an empty ciphertext', { ciphertext: '' }],
  ['a createdAt that would evade the clean-up', { createdAt: Timestamp.fromMillis(4e12) }],
])('a blob with %s is refused', async (_name, overrides) => {
  await assertFails(uploadBlob(clients.owner, generateBlobPath(), overrides));
});

test.each(['attachments/a.jpg_0', 'attachments/key', 'other/key_0'])(
  'a blob at %s is refused',
  async (path) => {
    await assertFails(uploadBlob(clients.owner, `blobs/${ids.owner}/${path}`));
  },
);
