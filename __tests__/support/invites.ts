/** The steps of an invite, as the screens take them. */

export async function shareInvite(inviter) {
  const invite = await inviter.account.invites.ensureInvite();
  await inviter.account.invites.markShared(invite.id);
  return invite;
}

export async function previewInvite(invitee, invite) {
  const { preview } = await invitee.account.inviteAcceptance.openInvite(invite.link);
  return preview;
}

/** Opens `invite` and accepts it. The contact gets the inviter's label unless `label` is given. */
export async function acceptInvite(invitee, invite, label) {
  const preview = await previewInvite(invitee, invite);
  return invitee.account.inviteAcceptance.acceptInvite(invite.id, label ?? preview.label);
}

export function listInvites(phone) {
  return phone.account.invites.store.getState().invites;
}

export function listContacts(phone) {
  return phone.account.contacts.store.getState().contacts;
}

/** Resolves when `inviter` has processed the handshake of `invite`. */
export function waitForHandshake(network, inviter, invite) {
  return network.waitUntil(() => listInvites(inviter).find(({ id }) => id === invite.id).contactId);
}

/** Sends one text in each direction, and expects every message between the phones to be delivered. */
export async function expectWorkingSession(network, first, second) {
  await Promise.all([first.sendText(second, 'from first'), second.sendText(first, 'from second')]);
  await network.waitUntil(async () => {
    const states = [
      ...(await first.readOutgoingStates(second)),
      ...(await second.readOutgoingStates(first)),
    ];
    return states.every((state) => state === 'delivered');
  });

  expect(await second.readTexts(first)).toContain('from first');
  expect(await first.readTexts(second)).toContain('from second');
}
