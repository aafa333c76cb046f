import { MAX_DESKTOP_COUNT } from '@/models/desktop';

import { ACCOUNTS } from '../../functions/src/collections';
import {
  createSignInRequest,
  generateEnvelope,
  generateIdentity,
  generateInvite,
  signInWithIdentity,
} from '../support/serverRequests';
import { TestServer } from './TestServer';

const REFUSAL = { code: 'server_refused' };

let server, phone, desktop;

async function createDesktop() {
  const backend = server.createSignedOutBackend();
  const identity = generateIdentity();
  const request = createSignInRequest(identity, await backend.auth.createChallenge());
  await backend.auth.signIn({ ...request, role: 'desktop' });
  return { ...backend, identity, id: identity.fingerprint };
}

async function createAcceptance(inviter, invitee, kind = 'desktop') {
  const { request, credentials } = generateInvite();
  await inviter.invites.createInvite({ ...request, kind });
  return { ...credentials, handshake: generateEnvelope(invitee.id, inviter.id) };
}

async function linkToPhone(device) {
  await phone.desktops.linkDesktop(await createAcceptance(device, phone));
}

function getAccount({ id }) {
  return server.documents.get(ACCOUNTS, id);
}

beforeEach(async () => {
  server = new TestServer();
  phone = await server.createAccount();
  desktop = await createDesktop();
});

test('signing in again does not change a role', async () => {
  await signInWithIdentity(desktop, desktop.identity);
  expect(getAccount(desktop).role).toBe('desktop');
});

describe('createInvite', () => {
  test('refuses a contact invite from a desktop', async () => {
    await expect(createAcceptance(desktop, phone, 'contact')).rejects.toMatchObject(REFUSAL);
  });

  test('refuses a desktop that is already linked', async () => {
    await linkToPhone(desktop);
    await expect(createAcceptance(desktop, phone)).rejects.toMatchObject(REFUSAL);
  });
});

test("acceptInvite refuses a desktop's invite", async () => {
  const request = await createAcceptance(desktop, phone);
  await expect(phone.invites.acceptInvite(request)).rejects.toMatchObject(REFUSAL);
});

describe('linkDesktop', () => {
  test('records the link in both accounts', async () => {
    await linkToPhone(desktop);
    expect(getAccount(desktop).ownerId).toBe(phone.id);
    expect(getAccount(phone).desktopIds).toEqual([desktop.id]);
  });

  test('refuses a contact invite', async () => {
    const request = await createAcceptance(await server.createAccount(), phone, 'contact');
    await expect(phone.desktops.linkDesktop(request)).rejects.toMatchObject(REFUSAL);
  });

  test("refuses a linked desktop's other open invite", async () => {
    const otherPhone = await server.createAccount();
    const request = await createAcceptance(desktop, otherPhone);
    await linkToPhone(desktop);
    await expect(otherPhone.desktops.linkDesktop(request)).rejects.toMatchObject({
      code: 'invite_invalid',
    });
  });

  test('does not undo an unlink when it is repeated', async () => {
    const request = await createAcceptance(desktop, phone);
    await phone.desktops.linkDesktop(request);
    await phone.desktops.unlinkDesktop(desktop.id);
    await phone.desktops.linkDesktop(request);
    expect([getAccount(desktop).isActive, getAccount(phone).desktopIds]).toEqual([false, []]);
  });

  test('limits the number of desktops', async () => {
    for (let index = 0; index < MAX_DESKTOP_COUNT; index += 1)
      await linkToPhone(await createDesktop());
    await expect(linkToPhone(desktop)).rejects.toMatchObject({ code: 'desktop_limit_reached' });
  });
});

describe('unlinkDesktop', () => {
  beforeEach(() => linkToPhone(desktop));

  test('keeps the desktop from signing in', async () => {
    await phone.desktops.unlinkDesktop(desktop.id);
    await expect(signInWithIdentity(desktop, desktop.identity)).rejects.toMatchObject({
      code: 'identity_moved',
    });
  });

  test('refuses another phone', async () => {
    const otherPhone = await server.createAccount();
    await expect(otherPhone.desktops.unlinkDesktop(desktop.id)).rejects.toMatchObject(REFUSAL);
  });

  test('refuses another desktop of the same phone', async () => {
    const otherDesktop = await createDesktop();
    await linkToPhone(otherDesktop);
    await expect(otherDesktop.desktops.unlinkDesktop(desktop.id)).rejects.toMatchObject(REFUSAL);
  });

  test('cannot deactivate a phone', async () => {
    await expect(phone.desktops.unlinkDesktop(phone.id)).rejects.toMatchObject(REFUSAL);
  });
});
