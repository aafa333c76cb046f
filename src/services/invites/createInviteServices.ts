import { AcceptanceQueue } from './AcceptanceQueue';
import { InviteAcceptanceService } from './InviteAcceptanceService';
import type { InviteDependencies } from './InviteDependencies';
import { InviteService } from './InviteService';
import { SafetyNumberCalculator } from './SafetyNumberCalculator';

export interface InviteServices {
  invites: InviteService;
  inviteAcceptance: InviteAcceptanceService;
}

/** Creates the inviter's and the invitee's service, and registers both with the transport. */
export function createInviteServices(dependencies: InviteDependencies): InviteServices {
  const safetyNumbers = new SafetyNumberCalculator(dependencies);
  const invites = new InviteService(dependencies, safetyNumbers);
  const acceptanceQueue = new AcceptanceQueue(dependencies);
  dependencies.transport.receiver.setInviteHooks({
    handleHandshake: (...parameters) => invites.handleHandshake(...parameters),
    completeAcceptance: (...parameters) => acceptanceQueue.confirmSession(...parameters),
  });
  return {
    invites,
    inviteAcceptance: new InviteAcceptanceService(dependencies, acceptanceQueue, safetyNumbers),
  };
}
