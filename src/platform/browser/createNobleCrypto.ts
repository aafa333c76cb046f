/** The CryptoProvider for browsers. Web Crypto is asynchronous, so it cannot implement it. */
import { gcm } from '@noble/ciphers/aes.js';
import { ed25519, x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256, sha512 } from '@noble/hashes/sha2.js';
import { randomBytes } from '@noble/hashes/utils.js';

import { AppError } from '@/models/AppError';
import type { CryptoProvider } from '@/platform/CryptoProvider';

export function createNobleCrypto(): CryptoProvider {
  return {
    generateRandomBytes: (byteCount) => randomBytes(byteCount),
    hashSha256: (data) => sha256(data),
    hashSha512: (data) => sha512(data),
    createSha256: () => sha256.create(),
    computeHmacSha256: (key, data) => hmac(sha256, key, data),
    deriveHkdfSha256: (inputKey, salt, info, byteCount) =>
      hkdf(sha256, inputKey, salt, info, byteCount),

    encryptAesGcm: ({ key, nonce, associatedData }, plaintext) =>
      gcm(key, nonce, associatedData).encrypt(plaintext),

    decryptAesGcm({ key, nonce, associatedData }, ciphertext) {
      const cipher = gcm(key, nonce, associatedData);
      try {
        return cipher.decrypt(ciphertext);
      } catch (cause) {
        throw new AppError('decryption_failed', 'AES-GCM tag is missing or invalid', { cause });
      }
    },

    generateSigningKeyPair() {
      const { publicKey, secretKey } = ed25519.keygen();
      return { publicKey, privateKey: secretKey };
    },

    signMessage: (keyPair, message) => ed25519.sign(message, keyPair.privateKey),

    verifySignature(publicKey, message, signature) {
      try {
        // The default, ZIP 215, accepts point encodings that RFC 8032 rejects.
        return ed25519.verify(signature, message, publicKey, { zip215: false });
      } catch {
        return false;
      }
    },

    generateAgreementKeyPair() {
      const { publicKey, secretKey } = x25519.keygen();
      return { publicKey, privateKey: secretKey };
    },

    computeSharedSecret(keyPair, peerPublicKey) {
      try {
        return x25519.getSharedSecret(keyPair.privateKey, peerPublicKey);
      } catch (cause) {
        throw new AppError('decryption_failed', 'X25519 peerPublicKey is invalid', { cause });
      }
    },
  };
}
