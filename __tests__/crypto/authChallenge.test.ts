import { signAuthChallenge, verifyAuthChallenge } from '@/crypto/authChallenge';

import { createDevice, nodeCrypto } from '../support/cryptoSessions';

const { keys } = createDevice();
const challenge = { challenge: 'abc', installationId: 'def' };
const signed = {
  ...challenge,
  signingPublicKey: keys.signing.publicKey,
  signature: signAuthChallenge(nodeCrypto, keys, challenge),
};

test('a signed challenge verifies', () => {
  expect(verifyAuthChallenge(nodeCrypto, signed)).toBe(true);
});

test.each([
  ['challenge', { challenge: 'other' }],
  ['installation', { installationId: 'other' }],
  ['boundary between the fields', { challenge: 'abcd', installationId: 'ef' }],
  ['signing key', { signingPublicKey: createDevice().keys.signing.publicKey }],
])('the signature is invalid for a different %s', (_description, overrides) => {
  expect(verifyAuthChallenge(nodeCrypto, { ...signed, ...overrides })).toBe(false);
});
