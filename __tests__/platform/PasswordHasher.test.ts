import argon2 from 'react-native-argon2';

import { DEFAULT_ARGON2_COST } from '@/models/argon2';
import { encodeHex, encodeUtf8 } from '@/models/encoding';
import { createNativePasswordHasher } from '@/platform/native/createNativePasswordHasher';

import { createNoblePasswordHasher } from '../../dev/preview/createNoblePasswordHasher';

jest.mock('react-native-argon2', () => jest.fn());

const SALT = encodeUtf8('somesalt');
/** From `argon2id_hash_raw` of the reference implementation, with m=256, t=3 and p=4. */
const EXPECTED_HASH = 'bf06b24c0291ae8bd64cc8a08440d1f19fcde06976c4e6a9f4f1539b9fa17741';

test('the JavaScript hasher matches the reference implementation', async () => {
  const cost = { memoryKib: 256, iterationCount: 3, parallelism: 4 };

  const key = await createNoblePasswordHasher().deriveKey('p\u00e4ssword', SALT, cost);

  expect(encodeHex(key)).toBe(EXPECTED_HASH);
});

test('the native hasher overrides every default of the library', async () => {
  jest.mocked(argon2).mockResolvedValue({ rawHash: EXPECTED_HASH });

  await createNativePasswordHasher().deriveKey('password', SALT, DEFAULT_ARGON2_COST);

  expect(argon2).toHaveBeenCalledWith('password', '736f6d6573616c74', {
    mode: 'argon2id',
    saltEncoding: 'hex',
    memory: 65_536,
    iterations: 3,
    parallelism: 4,
    hashLength: 32,
  });
});

test('the native hasher decodes the hexadecimal result', async () => {
  jest.mocked(argon2).mockResolvedValue({ rawHash: EXPECTED_HASH });

  const key = await createNativePasswordHasher().deriveKey('password', SALT, DEFAULT_ARGON2_COST);

  expect(encodeHex(key)).toBe(EXPECTED_HASH);
});
