import { decodeHex, encodeHex, encodeUtf8 } from '@/models/encoding';

import {
  flipBit,
  matchErrorCode,
  nobleCrypto,
  nodeCrypto,
  PROVIDERS,
} from '../support/cryptoSessions';

const EMPTY = new Uint8Array(0);
const DECRYPTION_FAILED = matchErrorCode('decryption_failed');

describe.each(PROVIDERS)('the %s provider', (_name, crypto) => {
  describe('hashes', () => {
    const message = encodeUtf8('abcdbcdecdefdefgefghfghighijhijkijkljklmklmnlmnomnopnopq');
    const sha256Digest = '248d6a61d20638b8e5c026930c3e6039a33ce45964ff2167f6ecedd419db06c1';

    test('SHA-256 matches the two-block example of FIPS 180-4', () => {
      expect(encodeHex(crypto.hashSha256(message))).toBe(sha256Digest);
    });

    test('incremental SHA-256 matches the same example', () => {
      const hash = crypto.createSha256();
      hash.update(message.subarray(0, 7));
      hash.update(message.subarray(7));

      expect(encodeHex(hash.digest())).toBe(sha256Digest);
    });

    test('SHA-512 matches the NIST vector for the empty message', () => {
      expect(encodeHex(crypto.hashSha512(EMPTY))).toBe(
        'cf83e1357eefb8bdf1542850d66d8007d620e4050b5715dc83f4a921d36ce9ce' +
          '47d0d13c5d85f2b0ff8318d2877eec2f63b931bd47417a81a538327af927da3e',
      );
    });

    test('HMAC matches test case 2 of RFC 4231', () => {
      const data = encodeUtf8('what do ya want for nothing?');

      expect(encodeHex(crypto.computeHmacSha256(encodeUtf8('Jefe'), data))).toBe(
        '5bdcc146bf60754e6a042426089575c75a003f089d2739839dec58b964ec3843',
      );
    });

    test('HKDF matches test case 3 of RFC 5869', () => {
      expect(encodeHex(crypto.deriveHkdfSha256(decodeHex('0b'.repeat(22)), EMPTY, EMPTY, 42))).toBe(
        '8da4e775a563c18f715f802a063c5a31b8a11f5c5ee1879ec3454e5f3c738d2d9d201395faa4b61a96c8',
      );
    });
  });

  describe('AES-256-GCM', () => {
    const parameters = {
      key: new Uint8Array(32),
      nonce: new Uint8Array(12),
      associatedData: EMPTY,
    };
    const ciphertext = crypto.encryptAesGcm(parameters, encodeUtf8('plaintext'));

    test.each([
      [13, '', '530f8afbc74536b9a963b4f1c4cb738b'],
      [14, '00'.repeat(16), 'cea7403d4d606b6e074ec5d3baf39d18d0d1c8a799996bf0265b98b5d48ab919'],
    ])('matches test case %d of the GCM specification', (_caseNumber, plaintext, expected) => {
      expect(encodeHex(crypto.encryptAesGcm(parameters, decodeHex(plaintext)))).toBe(expected);
      expect(encodeHex(crypto.decryptAesGcm(parameters, decodeHex(expected)))).toBe(plaintext);
    });

    test.each([
      ['a modified ciphertext', flipBit(ciphertext, 0)],
      ['a modified tag', flipBit(ciphertext, ciphertext.length - 1)],
      ['a valid tag truncated to 12 bytes', crypto.encryptAesGcm(parameters, EMPTY).slice(0, 12)],
      ['empty input', EMPTY],
    ])('rejects %s', (_description, input) => {
      expect(() => crypto.decryptAesGcm(parameters, input)).toThrow(DECRYPTION_FAILED);
    });

    test('rejects different associated data', () => {
      const otherParameters = { ...parameters, associatedData: Uint8Array.of(1) };

      expect(() => crypto.decryptAesGcm(otherParameters, ciphertext)).toThrow(DECRYPTION_FAILED);
    });
  });

  describe('Ed25519', () => {
    const publicKey = decodeHex('d75a980182b10ab7d54bfed3c964073a0ee172f3daa62325af021a68f707511a');
    const privateKey = decodeHex(
      '9d61b19deffd5a60ba844af492ec2cc44449c5697b326919703bac031cae7f60',
    );
    const signature = decodeHex(
      'e5564300c360ac729086e2cc806e828a84877f1eb8e5d974d873e06522490155' +
        '5fb8821590a33bacc61e39701cf9b46bd25bf5f0595bbe24655141438e7a100b',
    );

    test('matches test 1 of RFC 8032', () => {
      const actual = crypto.signMessage({ publicKey, privateKey }, EMPTY);

      expect(encodeHex(actual)).toBe(encodeHex(signature));
      expect(crypto.verifySignature(publicKey, EMPTY, signature)).toBe(true);
    });

    test.each([
      ['a different message', publicKey, Uint8Array.of(1), signature],
      ['a modified signature', publicKey, EMPTY, flipBit(signature, 5)],
      ['a truncated signature', publicKey, EMPTY, signature.subarray(1)],
      ['a truncated key', publicKey.subarray(1), EMPTY, signature],
    ])('returns false for %s', (_description, ...parameters) => {
      expect(crypto.verifySignature(...parameters)).toBe(false);
    });
  });

  describe('X25519', () => {
    const keyPair = {
      publicKey: decodeHex('de9edb7d7b7dc1b4d35b61c2ece435373f8343c85b78674dadfc7e146f882b4f'),
      privateKey: decodeHex('5dab087e624a8a4b79e17f8b83800ee66f3bb1292618b6fd1c2f8b27ff88e0eb'),
    };

    test('matches section 6.1 of RFC 7748', () => {
      const peerKey = decodeHex('8520f0098930a754748b7ddcb43ef75a0dbf3a0d26381af4eba4a98eaa9b4e6a');

      expect(encodeHex(crypto.computeSharedSecret(keyPair, peerKey))).toBe(
        '4a5d9d5ba4ce2de1728e3bf480350f25e07e21c947d19e3376f09b3c1e161742',
      );
    });

    test.each([
      ['the zero point', '00'.repeat(32)],
      ['a point of order 8', 'e0eb7a7c3b41b8ae1656e3faf19fc46ada098deb9c32b1fd866205165f49b800'],
      ['a 31-byte key', '09'.repeat(31)],
    ])('rejects %s', (_description, peerKey) => {
      expect(() => crypto.computeSharedSecret(keyPair, decodeHex(peerKey))).toThrow(
        DECRYPTION_FAILED,
      );
    });
  });
});

describe.each([
  ['Node API', 'noble', nodeCrypto, nobleCrypto],
  ['noble', 'Node API', nobleCrypto, nodeCrypto],
])('keys from the %s provider in the %s provider', (_sourceName, _targetName, source, target) => {
  test('produce signatures that the first verifies', () => {
    const keyPair = source.generateSigningKeyPair();
    const message = encodeUtf8('message');
    const signature = target.signMessage(keyPair, message);

    expect(source.verifySignature(keyPair.publicKey, message, signature)).toBe(true);
  });

  test('agree on a shared secret', () => {
    const sourceKeyPair = source.generateAgreementKeyPair();
    const targetKeyPair = target.generateAgreementKeyPair();

    expect(encodeHex(target.computeSharedSecret(sourceKeyPair, targetKeyPair.publicKey))).toBe(
      encodeHex(source.computeSharedSecret(targetKeyPair, sourceKeyPair.publicKey)),
    );
  });
});
