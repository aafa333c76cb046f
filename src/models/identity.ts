import { z } from 'zod/v3';

/** In hex. */
export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);

/** The SHA-256 of a signing public key. It identifies a device and is its Firebase uid. */
export const fingerprintSchema = sha256Schema;

/** 32 bytes in base64. */
export const keySchema = z.string().regex(/^[A-Za-z0-9+/]{43}=$/);

/** 64 bytes in base64. */
export const signatureSchema = z.string().regex(/^[A-Za-z0-9+/]{86}==$/);

export const publicIdentitySchema = z.object({
  signingPublicKey: keySchema,
  agreementPublicKey: keySchema,
});
export type PublicIdentity = z.infer<typeof publicIdentitySchema>;

const encodedKeyPairSchema = z.object({ publicKey: keySchema, privateKey: keySchema });
export type EncodedKeyPair = z.infer<typeof encodedKeyPairSchema>;

export const identityKeysSchema = z.object({
  signing: encodedKeyPairSchema,
  agreement: encodedKeyPairSchema,
});
export type IdentityKeys = z.infer<typeof identityKeysSchema>;

/** The identity of this device. */
export interface LocalIdentity {
  fingerprint: string;
  keys: IdentityKeys;
  /** A random UUID. The server accepts one installation per account. */
  installationId: string;
}
