import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, increment, serverTimestamp, setDoc } from 'firebase/firestore';

import { INITIAL_UPLOAD_LIMIT } from '@/models/quota';

import { adminFirestore } from '../support/emulators';
import { setUpRoles } from '../support/rules';
import { generateEnvelope } from '../support/serverRequests';
import { createBlobFields, createUploadBatch, uploadBlob } from './uploadBlob';

const { ids, clients, listAllowedRoles } = setUpRoles();
const account = adminFirestore.doc(`accounts/${ids.owner}`);
const countersPath = `blobs/${ids.owner}/uploadCounters`;
const counter = adminFirestore.doc(`${countersPath}/0`);
const generateBlobPath = (area = 'attachments') => `blobs/${ids.owner}/${area}/${randomUUID()}_0`;

function incrementCounter(firestore, counterId = '0', overrides = {}) {
  const fields = { count: increment(1), blobPath: 'backup/key_0', updatedAt: serverTimestamp() };
  return setDoc(
    doc(firestore, countersPath, counterId),
    { ...fields, ...overrides },
    { merge: true },
  );
}

beforeEach(() =>
  Promise.all([
    counter.set({ count: 5 }),
    account.update({
      uploadLimits: { 0: 7 },
      backupUploadLimits: { 0: 7 },
      suspendedRecipientIds: [],
    }),
  ]),
);

describe.each(['attachments', 'backup'])('an upload to %s', (area) => {
  test('is refused once its counter has reached the limit', async () => {
    await uploadBlob(clients.owner, generateBlobPath(area));
    await uploadBlob(clients.owner, generateBlobPath(area));
    await assertFails(uploadBlob(clients.owner, generateBlobPath(area)));
  });

  test('is refused without an increment', async () => {
    await assertFails(setDoc(doc(clients.owner, generateBlobPath(area)), createBlobFields()));
  });

  test("cannot reuse an earlier commit's increment", async () => {
    const path = generateBlobPath(area);
    await uploadBlob(clients.owner, path);
    await deleteDoc(doc(clients.owner, path));
    await assertFails(setDoc(doc(clients.owner, path), createBlobFields()));
  });
});

test.each([
  ['another key', () => generateBlobPath()],
  ['the same key in the other area', (path) => path.replace('attachments', 'backup')],
])('one increment does not also cover a blob with %s', async (_name, getSecondPath) => {
  const path = generateBlobPath();
  const batch = createUploadBatch(clients.owner, path);
  await assertFails(
    batch.set(doc(clients.owner, getSecondPath(path)), createBlobFields()).commit(),
  );
});

describe('with only the allowance of the backup left', () => {
  beforeEach(() => account.update({ uploadLimits: { 0: 5 } }));

  test('an upload to the backup succeeds', () =>
    assertSucceeds(uploadBlob(clients.owner, generateBlobPath('backup'))));

  test('an attachment is refused', () =>
    assertFails(uploadBlob(clients.owner, generateBlobPath())));
});

test('an account that the server has not counted yet has the initial limit', async () => {
  await account.update({ uploadLimits: {} });
  await counter.set({ count: INITIAL_UPLOAD_LIMIT - 1 });
  await assertSucceeds(uploadBlob(clients.owner, generateBlobPath()));
  await assertFails(uploadBlob(clients.owner, generateBlobPath()));
});

describe('an upload counter', () => {
  test("is incremented only by the owner's active phone", async () => {
    expect(await listAllowedRoles((firestore) => incrementCounter(firestore))).toEqual(['owner']);
  });

  test.each([
    ['read', getDoc],
    ['deleted', deleteDoc],
  ])('cannot be %s', async (_name, operation) => {
    expect(await listAllowedRoles((firestore) => operation(doc(firestore, counter.path)))).toEqual(
      [],
    );
  });

  test.each([
    ['an unchanged count', { count: 5 }],
    ['a lower count', { count: 1 }],
    ['an extra field', { data: 'AAAA' }],
    ['an oversized blobPath', { blobPath: 'A'.repeat(129) }],
    ["a time that is not the server's", { updatedAt: new Date(0) }],
  ])('is refused with %s', async (_name, fields) => {
    await assertFails(incrementCounter(clients.owner, '0', fields));
  });

  test.each(['10', 'a'])('cannot have the id %s', async (counterId) => {
    await assertFails(incrementCounter(clients.owner, counterId));
  });
});

describe('an account whose sending to one device is suspended', () => {
  function sendEnvelope(sender, recipient) {
    const envelope = generateEnvelope(ids[sender], ids[recipient]);
    return setDoc(doc(clients[sender], `inboxes/${envelope.to}/envelopes`, envelope.id), envelope);
  }

  beforeEach(() => account.update({ suspendedRecipientIds: [ids.contact] }));

  test('cannot send to that device', () => assertFails(sendEnvelope('owner', 'contact')));

  test('can send to another device', () => assertSucceeds(sendEnvelope('owner', 'ownDesktop')));

  test('can receive an envelope', () => assertSucceeds(sendEnvelope('contact', 'owner')));
});
