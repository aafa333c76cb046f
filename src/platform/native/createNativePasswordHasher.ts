import argon2 from 'react-native-argon2';

import { ARGON2_KEY_BYTE_COUNT } from '@/models/argon2';
import { decodeHex, encodeHex } from '@/models/encoding';
import type { PasswordHasher } from '@/platform/PasswordHasher';

export function createNativePasswordHasher(): PasswordHasher {
  return {
    async deriveKey(password, salt, cost) {
      const { rawHash } = await argon2(password, encodeHex(salt), {
        mode: 'argon2id',
        saltEncoding: 'hex',
        memory: cost.memoryKib,
        iterations: cost.iterationCount,
        parallelism: cost.parallelism,
        hashLength: ARGON2_KEY_BYTE_COUNT,
      });
      return decodeHex(rawHash);
    },
  };
}
