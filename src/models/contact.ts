import type { PublicIdentity } from './identity';

export interface Contact {
  /** The fingerprint of the contact's phone. */
  id: string;
  label: string;
  /** True until the user names a contact whose own label was empty or already in use. */
  needsLabel: boolean;
  identity: PublicIdentity;
  /** 60 digits. */
  safetyNumber: string;
  blockedAt: number | null;
  createdAt: number;
}

/** A phone or a desktop with which this device keeps a session. */
export interface PeerDevice {
  /** The device's fingerprint. */
  id: string;
  /** The fingerprint of the owner's phone. It equals `id` for a phone. */
  ownerId: string;
  identity: PublicIdentity;
}

export function isBlocked(contact: Contact): boolean {
  return contact.blockedAt !== null;
}
