/** Domain separation: every key derivation and signature names its purpose. */
import { encodeUtf8 } from '@/models/encoding';
import type { CryptoProvider } from '@/platform/CryptoProvider';

import { KEY_BYTE_COUNT } from './sizes';

interface DerivationOptions {
  salt?: Uint8Array;
  byteCount?: number;
}

export function encodeContext(purpose: string): Uint8Array {
  return encodeUtf8(`porchlight/v1/${purpose}`);
}

/** HKDF-SHA256 with the context of `purpose` as its info. */
export function deriveKey(
  crypto: CryptoProvider,
  inputKey: Uint8Array,
  purpose: string,
  { salt = new Uint8Array(KEY_BYTE_COUNT), byteCount = KEY_BYTE_COUNT }: DerivationOptions = {},
): Uint8Array {
  return crypto.deriveHkdfSha256(inputKey, salt, encodeContext(purpose), byteCount);
}
