import type { InviteGateway } from '@/backend/InviteGateway';
import { AppError } from '@/models/AppError';

import { INVITES } from '../../../functions/src/collections';
import type { InviteDocument } from '../../../functions/src/collections';
import { acceptInvite, createInvite, getInvite } from '../../../functions/src/invites';
import type { FakeConnection } from './FakeConnection';
import { enforceRule, requireActiveCaller } from './fakeRules';

export function createFakeInviteGateway(connection: FakeConnection): InviteGateway {
  const { documents } = connection.server;

  function readOwnInvite(inviteId: string): InviteDocument {
    const invite = documents.get(INVITES, inviteId);
    enforceRule(invite?.inviterId === requireActiveCaller(connection).fingerprint);
    return invite;
  }

  return {
    createInvite: (request) => connection.invokeCallable('createInvite', createInvite, request),
    getInvite: (credentials) => connection.invokeCallable('getInvite', getInvite, credentials),
    acceptInvite: (request) => connection.invokeCallable('acceptInvite', acceptInvite, request),

    revokeInvite: (inviteId) =>
      connection.sendRequest('revokeInvite', () => {
        const invite = readOwnInvite(inviteId);
        if (invite.state === 'accepted' || invite.state === 'expired') {
          throw new AppError('invite_invalid', `Cannot revoke an invite in state ${invite.state}`);
        }
        documents.set(INVITES, inviteId, { ...invite, state: 'revoked' });
      }),

    fetchInviteState: (inviteId) =>
      connection.sendRequest('fetchInviteState', () => readOwnInvite(inviteId).state),
  };
}
