import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs } from 'firebase/firestore';

import { MAX_BLOB_SIZE_BYTES } from '@/platform/BlobStore';

import { adminFirestore } from '../support/emulators';
import { setUpRoles } from '../support/rules';
import { uploadBlob } from './uploadBlob';

const { ids, createClient, listAllowedRoles } = setUpRoles();
const blobsPath = `blobs/${ids.owner}/backup`;

const readBlob = (firestore) => getDoc(doc(firestore, blobsPath, 'file_0'));
const listBlobs = (firestore) => getDocs(collection(firestore, blobsPath));
const deleteBlob = (firestore) => deleteDoc(doc(firestore, blobsPath, 'file_0'));
const createBlobWriter = (ciphertext) => (firestore) =>
  uploadBlob(firestore, `${blobsPath}/file_0`, { ciphertext });

test.each([
  ['write', createBlobWriter('AAAA')],
  ['read', readBlob],
  ['delete', deleteBlob],
])("only the owner's active phone can %s a backup blob", async (_name, operation) => {
  expect(await listAllowedRoles(operation)).toEqual(['owner']);
});

test.each([
  ['list backup blobs', listBlobs],
  [
    'write an oversized backup blob',
    createBlobWriter(Buffer.alloc(MAX_BLOB_SIZE_BYTES + 1).toString('base64')),
  ],
])('nobody can %s', async (_name, operation) => {
  expect(await listAllowedRoles(operation)).toEqual([]);
});

describe('a restore token', () => {
  const claims = { codeHash: randomUUID(), manifestId: randomUUID() };
  const backupDocument = adminFirestore.doc(`backups/${claims.codeHash}`);
  let client;
  beforeEach(async () => {
    client = createClient(`restore-${ids.owner}`, claims);
    await backupDocument.set({ ownerId: ids.owner, manifest: { id: claims.manifestId } });
  });

  test('can read a blob of its backup', () => assertSucceeds(readBlob(client)));

  test.each([
    ['write a blob', createBlobWriter('AAAA')],
    ['delete a blob', deleteBlob],
    ['list the blobs', listBlobs],
    ['read the backup document', (firestore) => getDoc(doc(firestore, backupDocument.path))],
    [
      'read another backup',
      (firestore) => getDoc(doc(firestore, `blobs/${ids.contact}/backup/file_0`)),
    ],
    [
      'read the inbox',
      (firestore) => getDocs(collection(firestore, `inboxes/${ids.owner}/envelopes`)),
    ],
  ])('cannot %s', (_name, operation) => assertFails(operation(client)));

  test.each([
    ['the next commit', () => backupDocument.update({ 'manifest.id': randomUUID() })],
    ['the backup is deleted', () => backupDocument.delete()],
  ])('is refused after %s', async (_name, changeBackup) => {
    await changeBackup();
    await assertFails(readBlob(client));
  });
});
