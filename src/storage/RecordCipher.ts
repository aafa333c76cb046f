import { decryptWithEmbeddedNonce, encryptWithRandomNonce } from '@/crypto/aead';
import { AppError } from '@/models/AppError';
import { decodeBase64, decodeUtf8, encodeBase64, encodeUtf8 } from '@/models/encoding';
import type { Base64Decoder } from '@/platform/Base64Decoder';
import type { CryptoProvider } from '@/platform/CryptoProvider';

import { getCollectionName } from './recordKeys';

/** Encrypts JSON values with the storage key, and binds each to its record's name. */
export class RecordCipher {
  constructor(
    private readonly crypto: CryptoProvider,
    private readonly storageKey: Uint8Array,
    private readonly decodeBulkBase64: Base64Decoder = decodeBase64,
  ) {}

  encryptRecord(name: string, value: unknown): string {
    const plaintext = encodeUtf8(JSON.stringify(value));
    return encodeBase64(
      encryptWithRandomNonce(this.crypto, this.storageKey, plaintext, encodeUtf8(name)),
    );
  }

  decryptRecord(name: string, storedValue: string): unknown {
    try {
      const ciphertext = this.decodeBulkBase64(storedValue);
      return JSON.parse(
        decodeUtf8(
          decryptWithEmbeddedNonce(this.crypto, this.storageKey, ciphertext, encodeUtf8(name)),
        ),
      );
    } catch (cause) {
      const collectionName = getCollectionName(name);
      throw new AppError('storage_corrupt', `a "${collectionName}" record failed to decrypt`, {
        cause,
      });
    }
  }
}
