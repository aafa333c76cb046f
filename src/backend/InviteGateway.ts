import type {
  AcceptInviteRequest,
  CreatedInvite,
  CreateInviteRequest,
  FetchedInvite,
  InviteCredentials,
  InviteKind,
  InviteState,
} from '@/models/inviteRequests';

export type { CreateInviteRequest, FetchedInvite, InviteCredentials, InviteKind, InviteState };

/** `getInvite` and `acceptInvite` also reject with `invite_invalid` and `invite_own`. */
export interface InviteGateway {
  /** Rejects with `invite_limit_reached`. Repeating a request returns the same result. */
  createInvite(request: CreateInviteRequest): Promise<CreatedInvite>;
  getInvite(credentials: InviteCredentials): Promise<FetchedInvite>;
  /** A repeat by the account that accepted succeeds and writes nothing. */
  acceptInvite(request: AcceptInviteRequest): Promise<void>;
  /** Rejects with `invite_invalid` if the invite is accepted or expired. */
  revokeInvite(inviteId: string): Promise<void>;
  /** The server's state of one of the caller's own invites. */
  fetchInviteState(inviteId: string): Promise<InviteState>;
}
