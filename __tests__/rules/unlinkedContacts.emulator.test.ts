import { randomUUID } from 'node:crypto';

import { assertFails } from '@firebase/rules-unit-testing';
import { doc, getDoc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';

import { unlinkContact } from '../../functions/src/contacts';
import { createFirestoreStore } from '../../functions/src/createFirestoreStore';
import { adminFirestore } from '../support/emulators';
import { setUpRoles } from '../support/rules';
import { generateEnvelope } from '../support/serverRequests';

const { ids, clients, listAllowedRoles } = setUpRoles();

beforeAll(async () => {
  const { installationId } = (await adminFirestore.doc(`accounts/${ids.owner}`).get()).data();
  const caller = { uid: ids.owner, claims: { installationId } };
  await unlinkContact(
    { store: createFirestoreStore(adminFirestore), caller },
    { contactId: ids.contact, inviteIds: [] },
  );
});

test.each([
  ['owner', ['owner', 'ownDesktop']],
  ['ownDesktop', ['owner', 'ownDesktop']],
  ['contact', ['contact', 'contactDesktop']],
])('the inbox of %s accepts envelopes only from %j', async (recipient, expectedRoles) => {
  const roles = await listAllowedRoles((firestore, uid) => {
    const envelope = generateEnvelope(uid, ids[recipient]);
    return setDoc(doc(firestore, `inboxes/${envelope.to}/envelopes`, envelope.id), envelope);
  });
  expect(roles).toEqual(expectedRoles);
});

test('the former contact cannot start a call', async () => {
  await assertFails(
    setDoc(doc(clients.contact, 'calls', randomUUID()), {
      callerDeviceId: ids.contact,
      callerOwnerId: ids.contact,
      calleeOwnerId: ids.owner,
      createdAt: serverTimestamp(),
    }),
  );
});

test('the former contact cannot read an attachment', async () => {
  await assertFails(getDoc(doc(clients.contact, `blobs/${ids.owner}/attachments/part_0`)));
});

test('no client can create the contact document again', async () => {
  const roles = await listAllowedRoles((firestore) =>
    setDoc(doc(firestore, `accounts/${ids.owner}/contacts/${ids.contact}`), { createdAt: 0 }),
  );
  expect(roles).toEqual([]);
});

test('no client can change deletedContactIds', async () => {
  const roles = await listAllowedRoles((firestore) =>
    updateDoc(doc(firestore, `accounts/${ids.owner}`), { deletedContactIds: [] }),
  );
  expect(roles).toEqual([]);
});
