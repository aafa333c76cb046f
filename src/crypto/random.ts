import { encodeHex } from '@/models/encoding';
import type { CryptoProvider } from '@/platform/CryptoProvider';

import { KEY_BYTE_COUNT } from './sizes';

const UUID_BYTE_COUNT = 16;
const UUID_VERSION_OFFSET = 6;
const UUID_VARIANT_OFFSET = 8;

export function generateKey(crypto: CryptoProvider): Uint8Array {
  return crypto.generateRandomBytes(KEY_BYTE_COUNT);
}

/** Returns a version 4 UUID (RFC 9562). */
export function generateUuid(crypto: CryptoProvider): string {
  const bytes = new Uint8Array(crypto.generateRandomBytes(UUID_BYTE_COUNT));
  const view = new DataView(bytes.buffer);
  view.setUint8(UUID_VERSION_OFFSET, (view.getUint8(UUID_VERSION_OFFSET) & 0x0f) | 0x40);
  view.setUint8(UUID_VARIANT_OFFSET, (view.getUint8(UUID_VARIANT_OFFSET) & 0x3f) | 0x80);
  return encodeHex(bytes).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
