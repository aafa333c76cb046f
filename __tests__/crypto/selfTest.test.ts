import { runCryptoSelfTest } from '@/crypto/selfTest';

import { matchErrorCode, nodeCrypto, PROVIDERS } from '../support/cryptoSessions';
import { TestNetwork } from '../support/TestNetwork';

const createZeroBytes = () => new Uint8Array(32);

test.each(PROVIDERS)('the %s provider passes', (_name, crypto) => {
  expect(() => runCryptoSelfTest(crypto)).not.toThrow();
});

test.each([
  ['computes an incorrect SHA-512', { hashSha512: createZeroBytes }],
  ['computes an incorrect HMAC', { computeHmacSha256: createZeroBytes }],
  ['derives an incorrect key', { deriveHkdfSha256: createZeroBytes }],
  ['computes a constant shared secret', { computeSharedSecret: createZeroBytes }],
  ['accepts every signature', { verifySignature: () => true }],
  [
    'generates a mismatched key pair',
    { generateAgreementKeyPair: nodeCrypto.generateSigningKeyPair },
  ],
  [
    'accepts a truncated tag',
    {
      decryptAesGcm: (parameters, input) =>
        input.length < 16 ? new Uint8Array(0) : nodeCrypto.decryptAesGcm(parameters, input),
    },
  ],
  [
    'ignores the tag',
    {
      decryptAesGcm: (parameters, input) =>
        nodeCrypto.encryptAesGcm(parameters, input.subarray(0, -16)).subarray(0, -16),
    },
  ],
])('a provider that %s fails', (_description, overrides) => {
  expect(() => runCryptoSelfTest({ ...nodeCrypto, ...overrides })).toThrow(
    matchErrorCode('crypto_self_test_failed'),
  );
});

test('the app does not start with a provider that fails', async () => {
  const crypto = { ...nodeCrypto, hashSha512: createZeroBytes };

  const phone = await new TestNetwork().installPhone({ crypto });

  expect(phone.services.startup.store.getState()).toEqual({
    status: 'failed',
    error: matchErrorCode('crypto_self_test_failed'),
  });
});
