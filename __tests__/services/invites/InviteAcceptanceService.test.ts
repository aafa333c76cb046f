import { decodeBase64 } from '@/models/encoding';
import { formatInviteLink } from '@/services/invites/inviteLink';
import { prepareInvite } from '@/services/invites/inviteProtocol';

import { INVITES } from '../../../functions/src/collections';
import { matchErrorCode } from '../../support/cryptoSessions';
import {
  acceptInvite,
  expectWorkingSession,
  listContacts,
  previewInvite,
  shareInvite,
  waitForHandshake,
} from '../../support/invites';
import { HOUR_MS, TestNetwork } from '../../support/TestNetwork';

const INVITE_INVALID = matchErrorCode('invite_invalid');

let network;
let alice;
let bob;
let invite;

beforeEach(async () => {
  network = new TestNetwork();
  alice = await network.createPhone('Alice');
  bob = await network.createPhone('Bob');
  invite = await shareInvite(alice);
});

describe('opening an invite', () => {
  test("shows the inviter's label and the safety number", async () => {
    expect(await previewInvite(bob, invite)).toEqual({
      inviteId: invite.id,
      inviterId: alice.id,
      label: 'Alice',
      labelProblem: null,
      safetyNumber: expect.stringMatching(/^\d{60}$/),
      existingContactId: null,
    });
  });

  test('does not consume it, however often', async () => {
    await previewInvite(bob, invite);
    await previewInvite(bob, invite);

    expect(await acceptInvite(bob, invite)).toEqual({ status: 'accepted', contactId: alice.id });
  });

  test.each([
    [
      'another phone has accepted it',
      async () => acceptInvite(await network.createPhone(), invite),
    ],
    ['it is revoked', () => alice.account.invites.revokeInvite(invite.id)],
    ['it is 72 hours old', () => network.clock.shiftWallTime(72 * HOUR_MS)],
  ])('is refused if %s', async (_description, closeInvite) => {
    await closeInvite();

    await expect(previewInvite(bob, invite)).rejects.toEqual(INVITE_INVALID);
  });

  test('is refused on the phone that created it', async () => {
    await expect(previewInvite(alice, invite)).rejects.toEqual(matchErrorCode('invite_own'));
  });

  test('is refused if its content has the desktop kind, whatever the server says', async () => {
    const { crypto } = alice.adapters;
    const { backend, identity } = alice.account;
    const { request, secrets } = prepareInvite(
      { crypto, identity },
      { kind: 'desktop', label: '' },
    );
    await backend.invites.createInvite({ ...request, kind: 'contact' });
    const link = formatInviteLink(crypto, decodeBase64(secrets.token));

    await expect(previewInvite(bob, { link })).rejects.toEqual(
      matchErrorCode('invite_for_desktop'),
    );
  });

  test("is refused if the server substitutes another invite's content", async () => {
    const { documents } = network.server;
    const otherInvite = await shareInvite(await network.createPhone('Alice'));
    const { inviterId, encryptedBundle } = documents.get(INVITES, otherInvite.id);
    documents.set(INVITES, invite.id, {
      ...documents.get(INVITES, invite.id),
      inviterId,
      encryptedBundle,
    });

    await expect(previewInvite(bob, invite)).rejects.toEqual(matchErrorCode('decryption_failed'));
  });

  test('reports a truncated link as incomplete without a connection', async () => {
    bob.setOffline(true);

    await expect(previewInvite(bob, { link: invite.link.slice(0, -5) })).rejects.toEqual(
      matchErrorCode('invite_incomplete'),
    );
  });

  test('reports that the inviter has no label', async () => {
    const unnamedInvite = await shareInvite(await network.createPhone(''));

    expect(await previewInvite(bob, unnamedInvite)).toMatchObject({ labelProblem: 'missing' });
  });

  test("reports that the inviter has a contact's label", async () => {
    await acceptInvite(bob, invite);
    const duplicateInvite = await shareInvite(await network.createPhone(' ALICE '));

    expect(await previewInvite(bob, duplicateInvite)).toMatchObject({ labelProblem: 'duplicate' });
  });
});

describe('accepting an invite', () => {
  test('gives both phones the safety number of the preview', async () => {
    const { safetyNumber } = await previewInvite(bob, invite);

    await bob.account.inviteAcceptance.acceptInvite(invite.id, 'Alice');
    await waitForHandshake(network, alice, invite);

    expect(listContacts(bob)).toMatchObject([{ id: alice.id, safetyNumber }]);
    expect(listContacts(alice)).toMatchObject([{ id: bob.id, safetyNumber }]);
  });

  test('names the contact as the user typed', async () => {
    await acceptInvite(bob, invite, '  Aunt   Alice ');

    expect(listContacts(bob)).toMatchObject([{ label: 'Aunt Alice', needsLabel: false }]);
  });

  test.each([
    [' ', 'label_required'],
    ['x'.repeat(31), 'label_too_long'],
  ])('with the label %j fails with %s and does not consume it', async (label, code) => {
    await expect(acceptInvite(bob, invite, label)).rejects.toEqual(matchErrorCode(code));
    expect(network.server.documents.get(INVITES, invite.id).state).toBe('open');
  });

  test('repeatedly starts one session', async () => {
    await previewInvite(bob, invite);
    const pressAccept = () => bob.account.inviteAcceptance.acceptInvite(invite.id, 'Alice');

    const results = [...(await Promise.all([pressAccept(), pressAccept()])), await pressAccept()];
    await waitForHandshake(network, alice, invite);

    expect(results).toEqual(Array(3).fill({ status: 'accepted', contactId: alice.id }));
    expect(bob.client.sentEnvelopes).toEqual([]);
    await expectWorkingSession(network, alice, bob);
  });

  test('that was revoked after the preview fails and stores nothing', async () => {
    const { inviteAcceptance } = bob.account;
    await previewInvite(bob, invite);
    await alice.account.invites.revokeInvite(invite.id);

    await expect(inviteAcceptance.acceptInvite(invite.id, 'Alice')).rejects.toEqual(INVITE_INVALID);
    expect(listContacts(bob)).toEqual([]);
    expect(inviteAcceptance.store.getState().pendingAcceptances).toEqual([]);
  });
});

test('declining an invite adds no contact and leaves it open', async () => {
  await previewInvite(bob, invite);

  await bob.account.inviteAcceptance.declineInvite(invite.id);

  expect(listContacts(bob)).toEqual([]);
  expect(network.server.documents.get(INVITES, invite.id).state).toBe('open');
});

describe('between existing contacts', () => {
  beforeEach(async () => {
    await acceptInvite(bob, invite, 'Mum');
    await waitForHandshake(network, alice, invite);
  });

  test('opening the accepted invite again leads to the conversation', async () => {
    expect(await bob.account.inviteAcceptance.openInvite(invite.link)).toEqual({
      status: 'accepted',
      contactId: alice.id,
    });
  });

  test('the preview of a new invite identifies the contact', async () => {
    expect(await previewInvite(bob, await shareInvite(alice))).toMatchObject({
      existingContactId: alice.id,
      label: 'Mum',
      labelProblem: null,
    });
  });

  test('accepting a new invite replaces only the session', async () => {
    const expectedContacts = [listContacts(alice), listContacts(bob)];
    const newInvite = await shareInvite(alice);

    await acceptInvite(bob, newInvite, '');
    await waitForHandshake(network, alice, newInvite);

    expect([listContacts(alice), listContacts(bob)]).toEqual(expectedContacts);
    await expectWorkingSession(network, alice, bob);
  });
});

describe("two people who accept each other's invites at the same time", () => {
  let bobInvite;

  beforeEach(async () => {
    bobInvite = await shareInvite(bob);
    await Promise.all([previewInvite(bob, invite), previewInvite(alice, bobInvite)]);
  });

  function acceptBothInvites() {
    return Promise.all([
      bob.account.inviteAcceptance.acceptInvite(invite.id, 'Alice'),
      alice.account.inviteAcceptance.acceptInvite(bobInvite.id, 'Bob'),
    ]);
  }

  async function waitForBothHandshakes() {
    await waitForHandshake(network, alice, invite);
    await waitForHandshake(network, bob, bobInvite);
  }

  test('each get one contact and a working session', async () => {
    await acceptBothInvites();
    await waitForBothHandshakes();

    expect(listContacts(alice)).toMatchObject([{ id: bob.id }]);
    expect(listContacts(bob)).toMatchObject([{ id: alice.id }]);
    await expectWorkingSession(network, alice, bob);
  });

  test('receive what they wrote before the handshakes arrived, once', async () => {
    [alice, bob].forEach(({ client }) => client.stallListeners());
    await acceptBothInvites();
    await Promise.all([alice.sendText(bob, 'from Alice'), bob.sendText(alice, 'from Bob')]);
    await network.flushTasks();

    await Promise.all([alice.restartApp(), bob.restartApp()]);
    await waitForBothHandshakes();
    await network.flushTasks();

    expect(await alice.readTexts(bob)).toEqual(['from Alice', 'from Bob']);
    expect(await bob.readTexts(alice)).toEqual(['from Bob', 'from Alice']);
  });

  test('get a working session even if both replies are lost', async () => {
    [alice, bob].forEach(({ client }) => client.loseReplies('acceptInvite'));
    await acceptBothInvites();
    await waitForBothHandshakes();

    await Promise.all([alice.restartApp(), bob.restartApp()]);

    await expectWorkingSession(network, alice, bob);
  });
});
