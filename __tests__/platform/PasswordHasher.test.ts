import argon2 from 'react-native-argon2';

import { DEFAULT_ARGON2_COST } from '@/models/argon2';
import { encodeHex, encodeUtf8 } from '@/models/encoding';
import { createNativePasswordHasher } from '@/platform/native/createNativePasswordHasher';

import { createNoblePasswordHasher } from '../../dev/preview/createNoblePasswordHasher';

jest.mock('react-native-argon2', () => jest.fn());

const SALT = encodeUtf8('somesalt');
/** From `argon2id_hash_raw` of the reference implementation, with m=65536, t=3 and p=4. */
const EXPECTED_HASH = '661fefbd6f29bcbc8f4646abc32a9d7a4645bb5c059537f8a5587f31adbecccd';

test('the JavaScript hasher matches the reference implementation at the default cost', async () => {
  const key = await createNoblePasswordHasher().deriveKey('password', SALT, DEFAULT_ARGON2_COST);

  expect(encodeHex(key)).toBe(EXPECTED_HASH);
}, 120_000);

test('the native hasher overrides every default of the library and decodes its result', async () => {
  jest.mocked(argon2).mockResolvedValue({ rawHash: EXPECTED_HASH });

  const key = await createNativePasswordHasher().deriveKey('password', SALT, DEFAULT_ARGON2_COST);

  expect(argon2).toHaveBeenCalledWith('password', '736f6d6573616c74', {
    mode: 'argon2id',
    saltEncoding: 'hex',
    memory: 65_536,
    iterations: 3,
    parallelism: 4,
    hashLength: 32,
  });
  expect(encodeHex(key)).toBe(EXPECTED_HASH);
});
