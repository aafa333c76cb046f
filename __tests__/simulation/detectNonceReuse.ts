import { TAG_BYTE_COUNT } from '@/crypto/sizes';
import { encodeBase64 } from '@/models/encoding';
import type { CryptoProvider } from '@/platform/CryptoProvider';

import type { RunReport } from './RunReport';

/**
 * Reports an AES-GCM key and nonce that encrypt twice, whether or not the result is stored or sent.
 * The only repeat allowed has the same plaintext and associated data, and so gives the same bytes.
 */
export function detectNonceReuse(crypto: CryptoProvider, report: RunReport): CryptoProvider {
  const tagsByKeyAndNonce = new Map<string, string>();
  return {
    ...crypto,
    encryptAesGcm(parameters, plaintext) {
      const ciphertext = crypto.encryptAesGcm(parameters, plaintext);
      const keyAndNonce = encodeBase64(parameters.key) + encodeBase64(parameters.nonce);
      const tag = encodeBase64(ciphertext.subarray(-TAG_BYTE_COUNT));
      if ((tagsByKeyAndNonce.get(keyAndNonce) ?? tag) !== tag) {
        report.addViolation('nonce reused', `key and nonce ${keyAndNonce} encrypted two inputs`);
      }
      tagsByKeyAndNonce.set(keyAndNonce, tag);
      return ciphertext;
    },
  };
}
