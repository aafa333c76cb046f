import type { AcceptInviteRequest } from '@/models/inviteRequests';

export interface DesktopGateway {
  /**
   * Accepts a desktop's invite. Rejects with `invite_invalid` or `desktop_limit_reached`. A repeat
   * succeeds and writes nothing.
   */
  linkDesktop(request: AcceptInviteRequest): Promise<void>;
  unlinkDesktop(desktopId: string): Promise<void>;
}
