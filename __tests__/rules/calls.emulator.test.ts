import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { MAX_SIGNAL_CIPHERTEXT_LENGTH } from '@/models/callSignal';

import { setUpRoles } from '../support/rules';

const { ids, clients, listAllowedRoles } = setUpRoles();
const PARTICIPANTS = ['owner', 'contact', 'ownDesktop', 'contactDesktop'];

/** Writes a call from `owner` to `contact`, and returns its path. */
async function writeCall(firestore = clients.owner, changes = {}, path = `calls/${randomUUID()}`) {
  const call = { callerDeviceId: ids.owner, callerOwnerId: ids.owner, calleeOwnerId: ids.contact };
  await setDoc(doc(firestore, path), { ...call, createdAt: serverTimestamp(), ...changes });
  return path;
}

describe('a call', () => {
  test('is created only by the device that it names as the caller', async () => {
    expect(await listAllowedRoles((firestore) => writeCall(firestore))).toEqual(['owner']);
  });

  test("is created only by a device of the caller's owner", async () => {
    const roles = await listAllowedRoles((firestore, uid) =>
      writeCall(firestore, { callerDeviceId: uid }),
    );
    expect(roles).toEqual(['owner', 'ownDesktop']);
  });

  test.each([
    ['a callee who is not a contact', { calleeOwnerId: ids.stranger }],
    ['an extra field', { mode: 'video' }],
    ["a time that is not the server's", { createdAt: new Date(0) }],
  ])('is refused with %s', async (_, changes) => {
    await assertFails(writeCall(clients.owner, changes));
  });

  test("is read only by the two owners' devices", async () => {
    const path = await writeCall();
    expect(await listAllowedRoles((firestore) => getDoc(doc(firestore, path)))).toEqual(
      PARTICIPANTS,
    );
  });

  test('cannot be listed', async () => {
    expect(await listAllowedRoles((firestore) => getDocs(collection(firestore, 'calls')))).toEqual(
      [],
    );
  });

  test('can be written again, unchanged, only by its caller', async () => {
    const path = await writeCall();
    expect(await listAllowedRoles((firestore) => writeCall(firestore, {}, path))).toEqual([
      'owner',
    ]);
  });

  test('cannot be overwritten by its callee', async () => {
    const reversed = {
      callerDeviceId: ids.contact,
      callerOwnerId: ids.contact,
      calleeOwnerId: ids.owner,
    };
    await assertFails(writeCall(clients.contact, reversed, await writeCall()));
  });

  test('is deleted only by its caller', async () => {
    const roles = await listAllowedRoles(async (firestore) =>
      deleteDoc(doc(firestore, await writeCall())),
    );
    expect(roles).toEqual(['owner']);
  });
});

describe('a signal', () => {
  let callPath;

  beforeEach(async () => {
    callPath = await writeCall();
  });

  /** Writes a signal from `contact` to `owner`, and returns its path. */
  async function writeSignal(
    firestore = clients.contact,
    changes = {},
    path = `${callPath}/signals/${randomUUID()}`,
  ) {
    const signal = { from: ids.contact, to: ids.owner, ct: 'AAAA', createdAt: serverTimestamp() };
    await setDoc(doc(firestore, path), { ...signal, ...changes });
    return path;
  }

  test("is sent only by the two owners' devices", async () => {
    const roles = await listAllowedRoles((firestore, uid) => writeSignal(firestore, { from: uid }));
    expect(roles).toEqual(PARTICIPANTS);
  });

  test('is sent only by the device that it names as its author', async () => {
    expect(await listAllowedRoles((firestore) => writeSignal(firestore))).toEqual(['contact']);
  });

  test('can have the maximum length', async () => {
    await assertSucceeds(
      writeSignal(clients.contact, { ct: 'A'.repeat(MAX_SIGNAL_CIPHERTEXT_LENGTH) }),
    );
  });

  test.each([
    ['an oversized ct', { ct: 'A'.repeat(MAX_SIGNAL_CIPHERTEXT_LENGTH + 1) }],
    ['an empty ct', { ct: '' }],
    ['an addressee that is not a fingerprint', { to: 'everyone' }],
    ['an extra field', { sdp: 'v=0' }],
    ["a time that is not the server's", { createdAt: new Date(0) }],
  ])('is refused with %s', async (_, changes) => {
    await assertFails(writeSignal(clients.contact, changes));
  });

  test('is refused after its call is deleted', async () => {
    await deleteDoc(doc(clients.owner, callPath));
    await assertFails(writeSignal());
  });

  test('is read only by its addressee', async () => {
    await writeSignal();
    const roles = await listAllowedRoles((firestore) =>
      getDocs(query(collection(firestore, `${callPath}/signals`), where('to', '==', ids.owner))),
    );
    expect(roles).toEqual(['owner']);
  });

  test('can be written again, unchanged, only by its author', async () => {
    const path = await writeSignal();
    const roles = await listAllowedRoles((firestore) => writeSignal(firestore, {}, path));
    expect(roles).toEqual(['contact']);
  });

  test('cannot be changed', async () => {
    const path = await writeSignal();
    const roles = await listAllowedRoles((firestore, uid) =>
      updateDoc(doc(firestore, path), { from: uid, ct: 'BBBB', createdAt: serverTimestamp() }),
    );
    expect(roles).toEqual([]);
  });

  test('is deleted only by its author', async () => {
    const roles = await listAllowedRoles(async (firestore) =>
      deleteDoc(doc(firestore, await writeSignal())),
    );
    expect(roles).toEqual(['contact']);
  });

  test('can be deleted after its call', async () => {
    const path = await writeSignal();
    await deleteDoc(doc(clients.owner, callPath));
    await assertSucceeds(deleteDoc(doc(clients.contact, path)));
  });
});

test.each([
  ['call', `calls/${randomUUID()}`],
  ['signal', `calls/${randomUUID()}/signals/${randomUUID()}`],
])('deleting a %s that does not exist succeeds only for an active device', async (_name, path) => {
  const roles = await listAllowedRoles((firestore) => deleteDoc(doc(firestore, path)));
  expect(roles).toEqual(['owner', 'contact', 'stranger', 'ownDesktop', 'contactDesktop']);
});
