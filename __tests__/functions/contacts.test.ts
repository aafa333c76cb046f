import { ACCOUNTS, getContactsPath } from '../../functions/src/collections';
import { generateEnvelope, generateInvite } from '../support/serverRequests';
import { TestServer } from './TestServer';

let server, alice, bob, firstInvite;

async function connectAccounts() {
  const { request, credentials } = generateInvite();
  await alice.invites.createInvite(request);
  await bob.invites.acceptInvite({ ...credentials, handshake: generateEnvelope(bob.id, alice.id) });
  return credentials;
}

function unlinkContact(caller, contact) {
  return caller.contacts.unlinkContact({
    contactId: contact.id,
    inviteIds: [firstInvite.inviteId],
  });
}

const getAccount = ({ id }) => server.documents.get(ACCOUNTS, id);
const listContactDocuments = () =>
  [alice, bob].flatMap(({ id }) => server.documents.query(getContactsPath(id)));

beforeEach(async () => {
  server = new TestServer();
  alice = await server.createAccount();
  bob = await server.createAccount();
  firstInvite = await connectAccounts();
});

describe('unlinkContact', () => {
  test('deletes both contact documents', async () => {
    await unlinkContact(alice, bob);
    expect(listContactDocuments()).toEqual([]);
  });

  test('records the deletion once on each account, also if it is repeated', async () => {
    await unlinkContact(alice, bob);
    await unlinkContact(alice, bob);
    expect(getAccount(alice).deletedContactIds).toEqual([bob.id]);
    expect(getAccount(bob).lostContactIds).toEqual([alice.id]);
  });

  test('keeps the link of a later invite', async () => {
    await connectAccounts();
    await unlinkContact(alice, bob);
    expect(listContactDocuments()).toHaveLength(2);
  });

  test('records the deletion of a contact who unlinked first, without notifying them', async () => {
    await unlinkContact(alice, bob);
    await unlinkContact(bob, alice);
    expect(getAccount(bob)).toMatchObject({ deletedContactIds: [alice.id], lostContactIds: [] });
    expect(getAccount(alice).lostContactIds).toEqual([]);
  });

  test('changes no account when the two are not contacts', async () => {
    const stranger = await server.createAccount();
    const expectedAccounts = server.documents.query(ACCOUNTS);
    await unlinkContact(stranger, bob);
    expect(server.documents.query(ACCOUNTS)).toEqual(expectedAccounts);
  });

  test('refuses a replaced installation', async () => {
    server.documents.set(ACCOUNTS, alice.id, { ...getAccount(alice), installationId: 'other' });
    await expect(unlinkContact(alice, bob)).rejects.toMatchObject({ code: 'identity_moved' });
  });

  test('refuses a desktop', async () => {
    server.documents.set(ACCOUNTS, alice.id, { ...getAccount(alice), role: 'desktop' });
    await expect(unlinkContact(alice, bob)).rejects.toMatchObject({ code: 'server_refused' });
  });

  test('refuses a signed-out caller', async () => {
    await expect(unlinkContact(server.createSignedOutBackend(), bob)).rejects.toThrow('ID token');
  });

  test('refuses a contactId that is not a fingerprint', async () => {
    await expect(unlinkContact(alice, { id: 'Bob' })).rejects.toThrow('request');
  });
});

describe('after unlinkContact', () => {
  beforeEach(() => unlinkContact(alice, bob));

  test('the accepted invite is no longer valid for its invitee', async () => {
    await expect(bob.invites.getInvite(firstInvite)).rejects.toMatchObject({
      code: 'invite_invalid',
    });
  });

  test('a new invite clears the deletion from both accounts', async () => {
    await connectAccounts();
    expect(getAccount(alice).deletedContactIds).toEqual([]);
    expect(getAccount(bob).lostContactIds).toEqual([]);
  });
});
