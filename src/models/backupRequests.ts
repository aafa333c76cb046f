/** Requests and responses of the backup callables, shared by the app and the Cloud Functions. */
import { z } from 'zod/v3';

import { argon2CostSchema } from './argon2';
import { encryptedFileSchema } from './encryptedFile';
import { fingerprintSchema, keySchema, sha256Schema } from './identity';

export const BACKUP_FORMAT_VERSION = 1;
const MAX_CONTACT_COUNT = 1000;

/** 20 characters of Crockford's base32. */
export const backupCodeSchema = z.string().regex(/^[0-9A-HJKMNP-TV-Z]{20}$/);

/** What is needed, besides the passphrase, to derive the keys. */
export const backupParametersSchema = z.object({
  version: z.literal(BACKUP_FORMAT_VERSION),
  /** 16 bytes in base64. */
  salt: z.string().regex(/^[A-Za-z0-9+/]{22}==$/),
  cost: argon2CostSchema,
});
export type BackupParameters = z.infer<typeof backupParametersSchema>;

const committedBackupSchema = z.object({
  /** Increases with every commit, so that a delayed request cannot replace a later one. */
  generation: z.number().int().positive().safe(),
  manifest: encryptedFileSchema.pick({ id: true, sizeBytes: true }),
  /** A nonce, 32 bytes and a tag, in base64. */
  wrappedDataKey: z.string().regex(/^[A-Za-z0-9+/]{80}$/),
});

export const commitBackupRequestSchema = committedBackupSchema
  .extend({ codeHash: sha256Schema, tokenHash: sha256Schema, parameters: backupParametersSchema })
  .strict();
export type CommitBackupRequest = z.infer<typeof commitBackupRequestSchema>;

export const listBackupBlobsRequestSchema = z
  .object({
    afterKey: z
      .string()
      .regex(/^[\w-]{1,100}$/)
      .nullable(),
  })
  .strict();

export const recoveryCredentialsSchema = z
  .object({ code: backupCodeSchema, recoveryToken: keySchema })
  .strict();
export type RecoveryCredentials = z.infer<typeof recoveryCredentialsSchema>;

export const openedBackupSchema = committedBackupSchema.extend({ ownerId: fingerprintSchema });
export type OpenedBackup = z.infer<typeof openedBackupSchema>;

/** Makes the installation that signs in the active one. */
export const recoveryRequestSchema = recoveryCredentialsSchema.extend({
  /** The manifest that was restored. The request is refused if it is no longer the latest. */
  manifestId: z.string().uuid(),
  /** The contacts in the backup. The server removes all others. */
  contactIds: z.array(fingerprintSchema).max(MAX_CONTACT_COUNT),
});
export type RecoveryRequest = z.infer<typeof recoveryRequestSchema>;
