import { INVITES } from '../../functions/src/collections';
import { MAX_STORED_INVITE_COUNT } from '../../functions/src/invites';
import { generateInvite } from '../support/serverRequests';
import { TestServer } from './TestServer';

test('an invite beyond the stored limit replaces the oldest one that is not open', async () => {
  const server = new TestServer();
  const { invites } = await server.createAccount();
  const [open, ...revoked] = Array.from({ length: MAX_STORED_INVITE_COUNT + 1 }, generateInvite);
  await invites.createInvite(open.request);

  for (const { inviteId, request } of revoked) {
    await server.clock.advanceTime(1);
    await invites.createInvite(request);
    await invites.revokeInvite(inviteId);
  }

  const expectedIds = [open, ...revoked.slice(1)].map(({ inviteId }) => inviteId);
  expect(server.documents.query(INVITES).map(({ id }) => id)).toEqual(expectedIds);
});
