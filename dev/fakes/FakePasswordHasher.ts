import { sha256 } from '@noble/hashes/sha2.js';

import type { Argon2Cost } from '@/models/argon2';
import { encodeHex, encodeUtf8 } from '@/models/encoding';
import type { PasswordHasher } from '@/platform/PasswordHasher';

/** One SHA-256 of all inputs, so that tests do not spend seconds in Argon2id. */
export class FakePasswordHasher implements PasswordHasher {
  deriveKey(password: string, salt: Uint8Array, cost: Argon2Cost): Promise<Uint8Array> {
    const { memoryKib, iterationCount, parallelism } = cost;
    const inputs = [password, encodeHex(salt), memoryKib, iterationCount, parallelism];
    return Promise.resolve(sha256(encodeUtf8(JSON.stringify(inputs))));
  }
}
