/** Paths and document types of the collections. Times are milliseconds on the server's clock. */
import type { Account } from '@/models/account';
import type { CommitBackupRequest } from '@/models/backupRequests';
import type { Envelope } from '@/models/envelope';
import type { InviteKind, InviteState } from '@/models/inviteRequests';
import type { BlobArea } from '@/platform/BlobStore';

import type { CollectionPath } from './DocumentStore';

export interface InviteDocument {
  inviterId: string;
  kind: InviteKind;
  tokenHash: string;
  expiresAt: number;
  state: InviteState;
  encryptedBundle: string;
  acceptedBy?: string;
}

export interface ContactDocument {
  createdAt: number;
  /** The latest invite that connected the two. A restore removes it from its owner's documents. */
  inviteId?: string;
}

export interface BackupDocument extends Omit<CommitBackupRequest, 'codeHash'> {
  ownerId: string;
  /** When a wrong recovery token was last presented. */
  failedAttemptTimes: number[];
}

export const ACCOUNTS: CollectionPath<Account> = 'accounts';
export const AUTH_CHALLENGES: CollectionPath<{ expiresAt: number }> = 'authChallenges';
/** By the hash of the backup code. */
export const BACKUPS: CollectionPath<BackupDocument> = 'backups';
export const INVITES: CollectionPath<InviteDocument> = 'invites';

export function getContactsPath(ownerId: string): CollectionPath<ContactDocument> {
  return `accounts/${ownerId}/contacts`;
}

export function getInboxPath(fingerprint: string): CollectionPath<Envelope> {
  return `inboxes/${fingerprint}/envelopes`;
}

export function getBlobsPath(ownerId: string, area: BlobArea): string {
  return `blobs/${ownerId}/${area}`;
}

export function getUploadCountersPath(ownerId: string): CollectionPath<{ count: number }> {
  return `blobs/${ownerId}/uploadCounters`;
}
