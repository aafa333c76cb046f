import { argon2idAsync } from '@noble/hashes/argon2.js';

import { ARGON2_KEY_BYTE_COUNT } from '@/models/argon2';
import type { PasswordHasher } from '@/platform/PasswordHasher';

/** Argon2id in JavaScript. It derives the same keys as a phone, several times more slowly. */
export function createNoblePasswordHasher(): PasswordHasher {
  return {
    deriveKey: (password, salt, cost) =>
      argon2idAsync(password, salt, {
        m: cost.memoryKib,
        t: cost.iterationCount,
        p: cost.parallelism,
        dkLen: ARGON2_KEY_BYTE_COUNT,
      }),
  };
}
