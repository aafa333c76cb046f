/** Single-use prekeys. The public bundle travels in an invite or a session offer. */
import { concatBytes } from '@noble/hashes/utils.js';
import { ml_kem768 } from '@noble/post-quantum/ml-kem.js';

import { AppError } from '@/models/AppError';
import { decodeBase64, decodeHex, encodeBase64, encodeHex } from '@/models/encoding';
import type { EncodedKeyPair, IdentityKeys, PublicIdentity } from '@/models/identity';
import type { CryptoProvider } from '@/platform/CryptoProvider';

import type { ByteReader } from './ByteReader';
import { encodePublicIdentity, getPublicIdentity, readPublicIdentity } from './identity';
import { encodeKeyPair, signWithContext, verifyWithContext } from './keyPair';
import {
  ID_BYTE_COUNT,
  KEM_PUBLIC_KEY_BYTE_COUNT,
  KEM_SEED_BYTE_COUNT,
  KEY_BYTE_COUNT,
  SIGNATURE_BYTE_COUNT,
} from './sizes';

export interface UnsignedPrekeyBundle {
  /** 32 hex characters. */
  id: string;
  identity: PublicIdentity;
  oneTimePublicKey: string;
  kemPublicKey: string;
}

export interface PrekeyBundle extends UnsignedPrekeyBundle {
  signature: string;
}

/** The private keys of a bundle. Their holder deletes them after one handshake. */
export interface PrekeySecrets {
  bundleId: string;
  oneTimeKeyPair: EncodedKeyPair;
  /** The seed of the ML-KEM-768 key pair. */
  kemSeed: string;
}

const PURPOSE = 'prekey-bundle';

export function createPrekeys(
  crypto: CryptoProvider,
  keys: IdentityKeys,
): { bundle: PrekeyBundle; secrets: PrekeySecrets } {
  const oneTimeKeyPair = encodeKeyPair(crypto.generateAgreementKeyPair());
  const kemSeed = crypto.generateRandomBytes(KEM_SEED_BYTE_COUNT);
  const bundle: UnsignedPrekeyBundle = {
    id: encodeHex(crypto.generateRandomBytes(ID_BYTE_COUNT)),
    identity: getPublicIdentity(keys),
    oneTimePublicKey: oneTimeKeyPair.publicKey,
    kemPublicKey: encodeBase64(ml_kem768.keygen(kemSeed).publicKey),
  };
  const signature = signWithContext(crypto, keys.signing, PURPOSE, encodeUnsignedBundle(bundle));
  return {
    bundle: { ...bundle, signature: encodeBase64(signature) },
    secrets: { bundleId: bundle.id, oneTimeKeyPair, kemSeed: encodeBase64(kemSeed) },
  };
}

/** Throws `decryption_failed` unless `bundle.identity` signed the bundle. */
export function verifyBundle(crypto: CryptoProvider, bundle: PrekeyBundle): void {
  const isValid = verifyWithContext(
    crypto,
    bundle.identity.signingPublicKey,
    PURPOSE,
    encodeUnsignedBundle(bundle),
    decodeBase64(bundle.signature),
  );
  if (!isValid) {
    throw new AppError('decryption_failed', 'Prekey bundle signature is invalid');
  }
}

export function encodeUnsignedBundle(bundle: UnsignedPrekeyBundle): Uint8Array {
  return concatBytes(
    decodeHex(bundle.id),
    encodePublicIdentity(bundle.identity),
    decodeBase64(bundle.oneTimePublicKey),
    decodeBase64(bundle.kemPublicKey),
  );
}

export function encodeBundle(bundle: PrekeyBundle): Uint8Array {
  return concatBytes(encodeUnsignedBundle(bundle), decodeBase64(bundle.signature));
}

export function readBundle(reader: ByteReader): PrekeyBundle {
  return {
    id: reader.readHex(ID_BYTE_COUNT),
    identity: readPublicIdentity(reader),
    oneTimePublicKey: reader.readBase64(KEY_BYTE_COUNT),
    kemPublicKey: reader.readBase64(KEM_PUBLIC_KEY_BYTE_COUNT),
    signature: reader.readBase64(SIGNATURE_BYTE_COUNT),
  };
}
