/** Operations on keys in their stored form, base64. */
import { concatBytes } from '@noble/hashes/utils.js';

import { decodeBase64, encodeBase64 } from '@/models/encoding';
import type { EncodedKeyPair } from '@/models/identity';
import type { CryptoProvider, KeyPair } from '@/platform/CryptoProvider';

import { encodeContext } from './keyDerivation';

/** Keeps one context from being a prefix of another. */
const CONTEXT_TERMINATOR = Uint8Array.of(0);

export function encodeKeyPair({ publicKey, privateKey }: KeyPair): EncodedKeyPair {
  return { publicKey: encodeBase64(publicKey), privateKey: encodeBase64(privateKey) };
}

function decodeKeyPair({ publicKey, privateKey }: EncodedKeyPair): KeyPair {
  return { publicKey: decodeBase64(publicKey), privateKey: decodeBase64(privateKey) };
}

function prependContext(purpose: string, data: Uint8Array): Uint8Array {
  return concatBytes(encodeContext(purpose), CONTEXT_TERMINATOR, data);
}

export function signWithContext(
  crypto: CryptoProvider,
  keyPair: EncodedKeyPair,
  purpose: string,
  data: Uint8Array,
): Uint8Array {
  return crypto.signMessage(decodeKeyPair(keyPair), prependContext(purpose, data));
}

export function verifyWithContext(
  crypto: CryptoProvider,
  publicKey: string,
  purpose: string,
  data: Uint8Array,
  signature: Uint8Array,
): boolean {
  return crypto.verifySignature(decodeBase64(publicKey), prependContext(purpose, data), signature);
}

export function computeSharedSecret(
  crypto: CryptoProvider,
  keyPair: EncodedKeyPair,
  peerPublicKey: string,
): Uint8Array {
  return crypto.computeSharedSecret(decodeKeyPair(keyPair), decodeBase64(peerPublicKey));
}
