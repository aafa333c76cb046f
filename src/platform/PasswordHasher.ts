import type { Argon2Cost } from '@/models/argon2';

export interface PasswordHasher {
  /**
   * Returns the 32-byte Argon2id (version 1.3) hash of the UTF-8 bytes of `password`. The caller
   * normalises `password` and refuses lone surrogates, which each platform encodes differently.
   */
  deriveKey(password: string, salt: Uint8Array, cost: Argon2Cost): Promise<Uint8Array>;
}
