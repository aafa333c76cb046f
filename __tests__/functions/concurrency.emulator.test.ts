/** Runs simultaneous calls of the deployed functions in this process, on Firestore's transactions. */
import { randomUUID } from 'node:crypto';

import { getFirestore } from 'firebase-admin/firestore';

import { MAX_DESKTOP_COUNT } from '@/models/desktop';
import { MAX_OPEN_INVITE_COUNT } from '@/models/inviteRequests';

// This import sets the environment that the functions read when they load.
import '../support/emulators';

import { acceptInvite, createInvite, linkDesktop } from '../../functions/src/index';
import { generateEnvelope, generateIdentity, generateInvite } from '../support/serverRequests';

// In the emulator, a transaction's query locks its whole collection. In the shared project, these
// calls would make the transactions of other tests time out.
process.env.GCLOUD_PROJECT = `demo-${randomUUID()}`;
const adminFirestore = getFirestore();

afterAll(() => adminFirestore.terminate());

async function seedAccount(fields = {}) {
  const { fingerprint: uid, installationId } = generateIdentity();
  await adminFirestore
    .doc(`accounts/${uid}`)
    .set({ installationId, isActive: true, role: 'phone', ownerId: uid, ...fields });
  return { uid, token: { installationId } };
}

async function listErrorCodes(calls) {
  const results = await Promise.allSettled(calls);
  return results.filter(({ reason }) => reason).map(({ reason }) => reason.details.appErrorCode);
}

test('exactly one of ten simultaneous acceptances succeeds', async () => {
  const [inviter, ...invitees] = await Promise.all(Array.from({ length: 11 }, () => seedAccount()));
  const { request, credentials } = generateInvite();
  await createInvite.run({ auth: inviter, data: request });

  const results = await Promise.all(
    invitees.map((auth) => {
      const data = { ...credentials, handshake: generateEnvelope(auth.uid, inviter.uid) };
      return acceptInvite.run({ auth, data }).then(
        () => auth.uid,
        (error) => error.message,
      );
    }),
  );

  const acceptedIds = results.filter((result) => result !== 'This invite is no longer valid');
  const contacts = await adminFirestore.collection(`accounts/${inviter.uid}/contacts`).get();
  const inbox = await adminFirestore.collection(`inboxes/${inviter.uid}/envelopes`).get();
  expect(acceptedIds).toHaveLength(1);
  expect(contacts.docs.map(({ id }) => id)).toEqual(acceptedIds);
  expect(inbox.docs.map((envelope) => envelope.get('from'))).toEqual(acceptedIds);
});

test('only one of two simultaneous invites takes the last open slot', async () => {
  const auth = await seedAccount();
  const requestInvite = () => createInvite.run({ auth, data: generateInvite().request });
  for (let count = 1; count < MAX_OPEN_INVITE_COUNT; count += 1) await requestInvite();

  const errorCodes = await listErrorCodes([requestInvite(), requestInvite()]);

  expect(errorCodes).toEqual(['invite_limit_reached']);
});

test('only one of two simultaneous links takes the last desktop slot', async () => {
  const desktopIds = Array.from(
    { length: MAX_DESKTOP_COUNT - 1 },
    () => generateIdentity().fingerprint,
  );
  const auth = await seedAccount({ desktopIds });
  async function prepareLinkRequest() {
    const desktop = await seedAccount({ role: 'desktop' });
    const { request, credentials } = generateInvite();
    await createInvite.run({ auth: desktop, data: { ...request, kind: 'desktop' } });
    return { ...credentials, handshake: generateEnvelope(auth.uid, desktop.uid) };
  }
  const requests = [await prepareLinkRequest(), await prepareLinkRequest()];

  const errorCodes = await listErrorCodes(requests.map((data) => linkDesktop.run({ auth, data })));

  expect(errorCodes).toEqual(['desktop_limit_reached']);
});
