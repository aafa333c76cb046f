import { decryptWithEmbeddedNonce, encryptWithRandomNonce } from '@/crypto/aead';
import { generateKey } from '@/crypto/random';
import { decodeUtf8, encodeUtf8 } from '@/models/encoding';

import { matchErrorCode, nodeCrypto } from '../support/cryptoSessions';

const key = generateKey(nodeCrypto);
const associatedData = encodeUtf8('record/1');

function encryptText(text) {
  return encryptWithRandomNonce(nodeCrypto, key, encodeUtf8(text), associatedData);
}

test('decryption returns the plaintext', () => {
  const plaintext = decryptWithEmbeddedNonce(nodeCrypto, key, encryptText('text'), associatedData);

  expect(decodeUtf8(plaintext)).toBe('text');
});

test('equal plaintexts have different ciphertexts', () => {
  expect(encryptText('text')).not.toEqual(encryptText('text'));
});

test.each([
  ['different associated data', encryptText('text'), encodeUtf8('record/2')],
  ['input shorter than a nonce', new Uint8Array(5), associatedData],
])('decryption rejects %s', (_description, ...parameters) => {
  expect(() => decryptWithEmbeddedNonce(nodeCrypto, key, ...parameters)).toThrow(
    matchErrorCode('decryption_failed'),
  );
});
