/** What the invite services expose to the UI. */
import type { InviteState } from '@/models/inviteRequests';

/** An invite that this phone created. */
export interface Invite {
  id: string;
  state: InviteState;
  /** Null unless `state` is `open`. */
  link: string | null;
  /** Milliseconds on this phone's clock. */
  createdAt: number;
  /** Milliseconds on the server's clock. */
  expiresAt: number;
  /** Whether the link was copied or passed to the share sheet. */
  isShared: boolean;
  /** The contact who accepted it, once their handshake has arrived. */
  contactId: string | null;
}

/** Someone else's invite, awaiting Accept or Decline. */
export interface InvitePreview {
  inviteId: string;
  inviterId: string;
  /** The inviter's label, which may be empty. For an existing contact it is the stored label. */
  label: string;
  /** Why the user should choose another label before accepting. */
  labelProblem: 'missing' | 'duplicate' | null;
  /** 60 digits. */
  safetyNumber: string;
  /** Set if the inviter is already a contact. Accepting then replaces only the session. */
  existingContactId: string | null;
}

export type OpenInviteResult =
  | { status: 'preview'; preview: InvitePreview }
  /** This phone has already accepted the invite. */
  | { status: 'accepted'; contactId: string };

export type AcceptInviteResult =
  | { status: 'accepted'; contactId: string }
  /** The server is unreachable. The acceptance is stored and is retried automatically. */
  | { status: 'pending' };

/** An acceptance that the server has not confirmed. */
export interface PendingAcceptance {
  inviteId: string;
  /** The id that the contact will have. */
  contactId: string;
  label: string;
  /** `rejected`: the invite stopped being valid before a retry reached the server. */
  status: 'pending' | 'rejected';
}
