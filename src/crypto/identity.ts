/** The long-term keys of a device: Ed25519 for signatures and X25519 for key agreement. */
import { concatBytes } from '@noble/hashes/utils.js';

import { decodeBase64, encodeHex } from '@/models/encoding';
import type { IdentityKeys, PublicIdentity } from '@/models/identity';
import type { CryptoProvider } from '@/platform/CryptoProvider';

import type { ByteReader } from './ByteReader';
import { encodeKeyPair } from './keyPair';
import { KEY_BYTE_COUNT } from './sizes';

export function generateIdentityKeys(crypto: CryptoProvider): IdentityKeys {
  return {
    signing: encodeKeyPair(crypto.generateSigningKeyPair()),
    agreement: encodeKeyPair(crypto.generateAgreementKeyPair()),
  };
}

export function getPublicIdentity(keys: IdentityKeys): PublicIdentity {
  return { signingPublicKey: keys.signing.publicKey, agreementPublicKey: keys.agreement.publicKey };
}

export function computeFingerprint(crypto: CryptoProvider, signingPublicKey: string): string {
  return encodeHex(crypto.hashSha256(decodeBase64(signingPublicKey)));
}

export function encodePublicIdentity(identity: PublicIdentity): Uint8Array {
  return concatBytes(
    decodeBase64(identity.signingPublicKey),
    decodeBase64(identity.agreementPublicKey),
  );
}

export function readPublicIdentity(reader: ByteReader): PublicIdentity {
  return {
    signingPublicKey: reader.readBase64(KEY_BYTE_COUNT),
    agreementPublicKey: reader.readBase64(KEY_BYTE_COUNT),
  };
}
