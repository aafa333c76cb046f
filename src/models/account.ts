/** Sign-in requests and the account document, shared by the app and the Cloud Functions. */
import { z } from 'zod/v3';

import { recoveryRequestSchema } from './backupRequests';
import { fingerprintSchema, keySchema } from './identity';

/** 32 random bytes in hex. */
export const authChallengeSchema = z.string().regex(/^[0-9a-f]{64}$/);

export const signInRequestSchema = z
  .object({
    challenge: authChallengeSchema,
    installationId: z.string().uuid(),
    signingPublicKey: keySchema,
    /** 64 bytes in base64. */
    signature: z.string().regex(/^[A-Za-z0-9+/]{86}==$/),
    recovery: recoveryRequestSchema.optional(),
  })
  .strict();
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const accountSchema = z.object({
  installationId: z.string(),
  isActive: z.boolean(),
  role: z.enum(['phone', 'desktop']),
  /** A phone's own fingerprint, or that of the phone to which a desktop is linked. */
  ownerId: fingerprintSchema,
  /** Former contacts who restored a backup that does not contain this account. */
  lostContactIds: z.array(fingerprintSchema).optional(),
});
export type Account = z.infer<typeof accountSchema>;

export function isActiveInstallation(account: Account, installationId: unknown): boolean {
  return account.isActive && account.installationId === installationId;
}
