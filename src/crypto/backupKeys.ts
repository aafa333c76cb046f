/**
 * The backup code and the key hierarchy of docs/reference/backup.md. Keys in strings are base64.
 */
import { base32crockford } from '@scure/base';

import { decodeBase64, encodeBase64, encodeHex, encodeUtf8 } from '@/models/encoding';
import type { CryptoProvider } from '@/platform/CryptoProvider';

import { decryptWithEmbeddedNonce, encryptWithRandomNonce } from './aead';
import { deriveKey, encodeContext } from './keyDerivation';
import { generateKey } from './random';

const BACKUP_CODE_LENGTH = 20;
const DATA_KEY_PURPOSE = 'backup-data-key';

/** Derived from the passphrase, and never stored. */
export interface PassphraseKeys {
  wrappingKey: Uint8Array;
  /** Proves knowledge of the passphrase to the server. */
  recoveryToken: string;
}

export interface WrappedDataKey {
  dataKey: string;
  wrappedDataKey: string;
}

export function generateBackupCode(crypto: CryptoProvider): string {
  return base32crockford.encode(generateKey(crypto)).slice(0, BACKUP_CODE_LENGTH);
}

export function hashBackupCode(crypto: CryptoProvider, code: string): string {
  return encodeHex(crypto.hashSha256(encodeUtf8(code)));
}

export function hashRecoveryToken(crypto: CryptoProvider, recoveryToken: string): string {
  return encodeHex(crypto.hashSha256(decodeBase64(recoveryToken)));
}

export function derivePassphraseKeys(
  crypto: CryptoProvider,
  passphraseHash: Uint8Array,
): PassphraseKeys {
  return {
    wrappingKey: deriveKey(crypto, passphraseHash, 'backup-wrapping-key'),
    recoveryToken: encodeBase64(deriveKey(crypto, passphraseHash, 'backup-recovery-token')),
  };
}

export function generateDataKey(crypto: CryptoProvider, wrappingKey: Uint8Array): WrappedDataKey {
  const dataKey = generateKey(crypto);
  const context = encodeContext(DATA_KEY_PURPOSE);
  return {
    dataKey: encodeBase64(dataKey),
    wrappedDataKey: encodeBase64(encryptWithRandomNonce(crypto, wrappingKey, dataKey, context)),
  };
}

/** Throws `decryption_failed` if `wrappingKey` is wrong. */
export function unwrapDataKey(
  crypto: CryptoProvider,
  wrappingKey: Uint8Array,
  wrappedDataKey: string,
): string {
  const context = encodeContext(DATA_KEY_PURPOSE);
  return encodeBase64(
    decryptWithEmbeddedNonce(crypto, wrappingKey, decodeBase64(wrappedDataKey), context),
  );
}

export function deriveManifestKey(
  crypto: CryptoProvider,
  dataKey: string,
  manifestId: string,
): string {
  const salt = encodeUtf8(manifestId);
  return encodeBase64(deriveKey(crypto, decodeBase64(dataKey), 'backup-manifest', { salt }));
}
