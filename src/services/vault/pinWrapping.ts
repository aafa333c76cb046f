/** Wraps the notes key with the Argon2id hash of the PIN. */
import { wrapNotesKey } from '@/crypto/vaultCipher';
import { AppError } from '@/models/AppError';
import { ARGON2_SALT_BYTE_COUNT, argon2CostSchema, DEFAULT_ARGON2_COST } from '@/models/argon2';
import { decodeBase64, encodeBase64 } from '@/models/encoding';
import { parseValue } from '@/models/parsing';
import { validatePin, type VaultHeader } from '@/models/vault';

import type { VaultDependencies } from './VaultDependencies';

const HEADER_VERSION = 1;

/** `getNotesKey` is called after the slow derivation, during which the Vault can lock. */
export async function createHeader(
  { crypto, passwordHasher }: VaultDependencies,
  pin: string,
  getNotesKey: () => Uint8Array,
): Promise<VaultHeader> {
  validatePin(pin);
  const salt = crypto.generateRandomBytes(ARGON2_SALT_BYTE_COUNT);
  const pinKey = await passwordHasher.deriveKey(pin, salt, DEFAULT_ARGON2_COST);
  return {
    version: HEADER_VERSION,
    salt: encodeBase64(salt),
    cost: DEFAULT_ARGON2_COST,
    wrappedNotesKey: wrapNotesKey(crypto, pinKey, getNotesKey()),
  };
}

export async function derivePinKey(
  { passwordHasher }: VaultDependencies,
  pin: string,
  header: VaultHeader,
): Promise<Uint8Array> {
  validatePin(pin);
  if (header.version !== HEADER_VERSION) {
    throw new AppError('unsupported_version', `Vault header version is ${header.version}`);
  }
  const cost = parseValue(argon2CostSchema, header.cost, 'Vault header cost');
  return await passwordHasher.deriveKey(pin, decodeBase64(header.salt), cost);
}
