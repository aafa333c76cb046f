import { InviteAcceptanceService } from './InviteAcceptanceService';
import type { InviteDependencies } from './InviteDependencies';
import { InviteService } from './InviteService';

export interface InviteServices {
  invites: InviteService;
  inviteAcceptance: InviteAcceptanceService;
}

/** Creates the inviter's and the invitee's service, and registers both with the transport. */
export function createInviteServices(dependencies: InviteDependencies): InviteServices {
  const invites = new InviteService(dependencies);
  const inviteAcceptance = new InviteAcceptanceService(dependencies);
  dependencies.transport.receiver.setInviteHooks({
    handleHandshake: (...parameters) => invites.handleHandshake(...parameters),
    completeAcceptance: (...parameters) => inviteAcceptance.confirmSession(...parameters),
  });
  return { invites, inviteAcceptance };
}
