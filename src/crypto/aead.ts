/** AES-256-GCM for a key that encrypts more than once. The format is `nonce || ciphertext || tag`. */
import { concatBytes } from '@noble/hashes/utils.js';

import { AppError } from '@/models/AppError';
import type { CryptoProvider } from '@/platform/CryptoProvider';

import { NONCE_BYTE_COUNT, TAG_BYTE_COUNT } from './sizes';

export function encryptWithRandomNonce(
  crypto: CryptoProvider,
  key: Uint8Array,
  plaintext: Uint8Array,
  associatedData: Uint8Array,
): Uint8Array {
  const nonce = crypto.generateRandomBytes(NONCE_BYTE_COUNT);
  return concatBytes(nonce, crypto.encryptAesGcm({ key, nonce, associatedData }, plaintext));
}

/** Throws `decryption_failed` if `data` is truncated or does not authenticate. */
export function decryptWithEmbeddedNonce(
  crypto: CryptoProvider,
  key: Uint8Array,
  data: Uint8Array,
  associatedData: Uint8Array,
): Uint8Array {
  if (data.length < NONCE_BYTE_COUNT + TAG_BYTE_COUNT) {
    throw new AppError('decryption_failed', `${data.length} bytes cannot hold a nonce and a tag`);
  }
  const nonce = data.subarray(0, NONCE_BYTE_COUNT);
  return crypto.decryptAesGcm({ key, nonce, associatedData }, data.subarray(NONCE_BYTE_COUNT));
}
