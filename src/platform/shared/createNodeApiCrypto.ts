/**
 * The CryptoProvider for a module with Node's `crypto` API: react-native-quick-crypto on the phone,
 * `node:crypto` on the server and in tests. It uses only the key formats that both support. Keys
 * are generated as DER, because quick-crypto ignores a JWK output encoding, and imported as JWK,
 * which bypasses OpenSSL's slow DER decoder.
 */
import type * as NodeCrypto from 'node:crypto';

import { concatBytes } from '@noble/hashes/utils.js';
import { base64urlnopad } from '@scure/base';

import { AppError } from '@/models/AppError';
import type { CryptoProvider, KeyPair } from '@/platform/CryptoProvider';

export type NodeCryptoModule = Pick<
  typeof NodeCrypto,
  | 'createCipheriv'
  | 'createDecipheriv'
  | 'createHash'
  | 'createHmac'
  | 'createPrivateKey'
  | 'createPublicKey'
  | 'diffieHellman'
  | 'generateKeyPairSync'
  | 'hash'
  | 'hkdfSync'
  | 'randomBytes'
  | 'sign'
  | 'verify'
>;

type Curve = 'Ed25519' | 'X25519';

const KEY_BYTE_COUNT = 32;
const TAG_BYTE_COUNT = 16;
const DER_ENCODING: NodeCrypto.X25519KeyPairOptions<'der', 'der'> = {
  publicKeyEncoding: { format: 'der', type: 'spki' },
  privateKeyEncoding: { format: 'der', type: 'pkcs8' },
};

/** For both curves, the raw key is the last field of the SPKI and PKCS #8 structures (RFC 8410). */
function extractRawKeyPair(derKeyPair: KeyPair): KeyPair {
  return {
    publicKey: new Uint8Array(derKeyPair.publicKey).slice(-KEY_BYTE_COUNT),
    privateKey: new Uint8Array(derKeyPair.privateKey).slice(-KEY_BYTE_COUNT),
  };
}

export function createNodeApiCrypto(cryptoModule: NodeCryptoModule): CryptoProvider {
  function importPublicKey(crv: Curve, publicKey: Uint8Array): NodeCrypto.KeyObject {
    const x = base64urlnopad.encode(publicKey);
    return cryptoModule.createPublicKey({ format: 'jwk', key: { kty: 'OKP', crv, x } });
  }

  function importPrivateKey(crv: Curve, keyPair: KeyPair): NodeCrypto.KeyObject {
    const x = base64urlnopad.encode(keyPair.publicKey);
    const d = base64urlnopad.encode(keyPair.privateKey);
    return cryptoModule.createPrivateKey({ format: 'jwk', key: { kty: 'OKP', crv, x, d } });
  }

  return {
    generateRandomBytes: (byteCount) => cryptoModule.randomBytes(byteCount),
    hashSha256: (data) => cryptoModule.createHash('sha256').update(data).digest(),
    hashSha512: (data) => cryptoModule.hash('sha512', data, 'buffer'),
    createSha256: () => cryptoModule.createHash('sha256'),
    computeHmacSha256: (key, data) => cryptoModule.createHmac('sha256', key).update(data).digest(),

    // Node returns an ArrayBuffer and quick-crypto a Buffer. The constructor accepts both.
    deriveHkdfSha256: (inputKey, salt, info, byteCount) =>
      new Uint8Array(cryptoModule.hkdfSync('sha256', inputKey, salt, info, byteCount)),

    encryptAesGcm({ key, nonce, associatedData }, plaintext) {
      const cipher = cryptoModule.createCipheriv('aes-256-gcm', key, nonce);
      cipher.setAAD(associatedData);
      return concatBytes(cipher.update(plaintext), cipher.final(), cipher.getAuthTag());
    },

    decryptAesGcm({ key, nonce, associatedData }, ciphertext) {
      // quick-crypto accepts a truncated tag regardless of `authTagLength`.
      if (ciphertext.length < TAG_BYTE_COUNT) {
        throw new AppError('decryption_failed', 'AES-GCM ciphertext is shorter than its tag');
      }
      const decipher = cryptoModule.createDecipheriv('aes-256-gcm', key, nonce);
      decipher.setAAD(associatedData);
      decipher.setAuthTag(ciphertext.subarray(-TAG_BYTE_COUNT));
      const plaintext = decipher.update(ciphertext.subarray(0, -TAG_BYTE_COUNT));
      try {
        decipher.final();
      } catch (cause) {
        throw new AppError('decryption_failed', 'AES-GCM tag is invalid', { cause });
      }
      return plaintext;
    },

    generateSigningKeyPair: () =>
      extractRawKeyPair(cryptoModule.generateKeyPairSync('ed25519', DER_ENCODING)),

    signMessage: (keyPair, message) =>
      cryptoModule.sign(null, message, importPrivateKey('Ed25519', keyPair)),

    verifySignature(publicKey, message, signature) {
      try {
        return cryptoModule.verify(null, message, importPublicKey('Ed25519', publicKey), signature);
      } catch {
        return false;
      }
    },

    generateAgreementKeyPair: () =>
      extractRawKeyPair(cryptoModule.generateKeyPairSync('x25519', DER_ENCODING)),

    computeSharedSecret(keyPair, peerPublicKey) {
      const privateKey = importPrivateKey('X25519', keyPair);
      try {
        const publicKey = importPublicKey('X25519', peerPublicKey);
        return cryptoModule.diffieHellman({ privateKey, publicKey });
      } catch (cause) {
        throw new AppError('decryption_failed', 'X25519 peerPublicKey is invalid', { cause });
      }
    },
  };
}
