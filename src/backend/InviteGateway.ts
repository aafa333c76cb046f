import type { Envelope } from '@/models/envelope';

export type InviteKind = 'contact' | 'desktop';
export type InviteState = 'open' | 'accepted' | 'expired' | 'revoked';

export interface CreateInviteRequest {
  /** 32 hex characters. */
  inviteId: string;
  kind: InviteKind;
  /** The hex SHA-256 of the acceptance token's bytes. */
  tokenHash: string;
  /** Base64, at most 8,192 characters. */
  encryptedBundle: string;
}

export interface InviteCredentials {
  inviteId: string;
  /** 32 bytes in base64. */
  acceptanceToken: string;
}

export interface FetchedInvite {
  inviterId: string;
  encryptedBundle: string;
  isAcceptedByCaller: boolean;
}

/** `getInvite` and `acceptInvite` also reject with `invite_invalid` and `invite_own`. */
export interface InviteGateway {
  /** `expiresAt` is in milliseconds on the server's clock. */
  createInvite(request: CreateInviteRequest): Promise<{ expiresAt: number }>;
  getInvite(credentials: InviteCredentials): Promise<FetchedInvite>;
  acceptInvite(request: InviteCredentials & { handshake: Envelope }): Promise<void>;
  /** Rejects with `invite_invalid` if the invite is no longer open. */
  revokeInvite(inviteId: string): Promise<void>;
  /** The server's state of one of the caller's own invites. */
  fetchInviteState(inviteId: string): Promise<InviteState>;
}
