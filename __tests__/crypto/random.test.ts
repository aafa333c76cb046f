import { generateUuid } from '@/crypto/random';

test.each([
  [0x00, '00000000-0000-4000-8000-000000000000'],
  [0xff, 'ffffffff-ffff-4fff-bfff-ffffffffffff'],
])('a UUID from bytes of %d has the version and variant bits', (byte, expected) => {
  const crypto = { generateRandomBytes: (byteCount) => new Uint8Array(byteCount).fill(byte) };

  expect(generateUuid(crypto)).toBe(expected);
});
