/** Requests and responses of the invite callables, shared by the app and the Cloud Functions. */
import { z } from 'zod/v3';

import { envelopeSchema } from './envelope';
import { fingerprintSchema, keySchema, sha256Schema } from './identity';

export const MAX_OPEN_INVITE_COUNT = 20;
export const MAX_ENCRYPTED_BUNDLE_LENGTH = 8192;

export const inviteIdSchema = z.string().regex(/^[0-9a-f]{32}$/);
const encryptedBundleSchema = z.string().min(1).max(MAX_ENCRYPTED_BUNDLE_LENGTH);

export const inviteKindSchema = z.enum(['contact', 'desktop']);
export type InviteKind = z.infer<typeof inviteKindSchema>;

export const inviteStateSchema = z.enum(['open', 'accepted', 'expired', 'revoked']);
export type InviteState = z.infer<typeof inviteStateSchema>;

export const INVITE_LIFETIMES_MS: Record<InviteKind, number> = {
  contact: 72 * 60 * 60_000,
  desktop: 10 * 60_000,
};

export const createInviteRequestSchema = z
  .object({
    inviteId: inviteIdSchema,
    kind: inviteKindSchema,
    /** The hex SHA-256 of the acceptance token's bytes. */
    tokenHash: sha256Schema,
    encryptedBundle: encryptedBundleSchema,
  })
  .strict();
export type CreateInviteRequest = z.infer<typeof createInviteRequestSchema>;

/** `expiresAt` is in milliseconds on the server's clock. */
export const createdInviteSchema = z.object({ expiresAt: z.number() });
export type CreatedInvite = z.infer<typeof createdInviteSchema>;

export const inviteCredentialsSchema = z
  .object({ inviteId: inviteIdSchema, acceptanceToken: keySchema })
  .strict();
export type InviteCredentials = z.infer<typeof inviteCredentialsSchema>;

export const fetchedInviteSchema = z.object({
  inviterId: fingerprintSchema,
  encryptedBundle: encryptedBundleSchema,
  isAcceptedByCaller: z.boolean(),
});
export type FetchedInvite = z.infer<typeof fetchedInviteSchema>;

export const acceptInviteRequestSchema = inviteCredentialsSchema.extend({
  handshake: envelopeSchema,
});
export type AcceptInviteRequest = z.infer<typeof acceptInviteRequestSchema>;
