/** Sign-in requests and the account document, shared by the app and the Cloud Functions. */
import { z } from 'zod/v3';

import { recoveryRequestSchema } from './backupRequests';
import { fingerprintSchema, keySchema, signatureSchema } from './identity';

/** 32 random bytes in hex. */
export const authChallengeSchema = z.string().regex(/^[0-9a-f]{64}$/);

const roleSchema = z.enum(['phone', 'desktop']);
export type Role = z.infer<typeof roleSchema>;

export const signInRequestSchema = z
  .object({
    challenge: authChallengeSchema,
    installationId: z.string().uuid(),
    signingPublicKey: keySchema,
    signature: signatureSchema,
    recovery: recoveryRequestSchema.optional(),
    /** The role of a new account, `phone` by default. An existing account keeps its role. */
    role: roleSchema.optional(),
  })
  .strict();
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const accountSchema = z.object({
  installationId: z.string(),
  isActive: z.boolean(),
  role: roleSchema,
  /** The device's own fingerprint, or that of the phone to which a desktop is linked. */
  ownerId: fingerprintSchema,
  /** A phone's linked desktops. */
  desktopIds: z.array(fingerprintSchema).optional(),
  /** Set on a desktop that was unlinked because its phone's identity moved. */
  isUnlinkedByRestore: z.boolean().optional(),
  /** Former contacts whom this account deleted. A restore of an older backup deletes them again. */
  deletedContactIds: z.array(fingerprintSchema).optional(),
  /** Former contacts who deleted this account, or restored a backup that does not contain it. */
  lostContactIds: z.array(fingerprintSchema).optional(),
  /** The highest value that the rules allow each upload counter to reach, by counter id. */
  uploadLimits: z.record(z.number()).optional(),
  /** Replaces `uploadLimits` for the blobs of the backup. */
  backupUploadLimits: z.record(z.number()).optional(),
  /** The limit in blobs, or the lowest blob count since the account exceeded it. */
  baselineBlobCount: z.number().optional(),
  /** The devices in whose inboxes too many envelopes of this device wait. */
  suspendedRecipientIds: z.array(fingerprintSchema).optional(),
});
export type Account = z.infer<typeof accountSchema>;

export function isActiveInstallation(account: Account, installationId: unknown): boolean {
  return account.isActive && account.installationId === installationId;
}
