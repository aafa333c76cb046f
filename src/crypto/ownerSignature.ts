/** A desktop signs its phone's fingerprint, so that no other phone can list it as its own. */
import { concatBytes } from '@noble/hashes/utils.js';

import { decodeBase64, decodeHex, encodeBase64 } from '@/models/encoding';
import type { IdentityKeys, PublicIdentity } from '@/models/identity';
import type { CryptoProvider } from '@/platform/CryptoProvider';

import { encodePublicIdentity, getPublicIdentity } from './identity';
import { signWithContext, verifyWithContext } from './keyPair';

const SIGNATURE_PURPOSE = 'desktop-owner';

function encodeSignedData(identity: PublicIdentity, ownerId: string): Uint8Array {
  return concatBytes(encodePublicIdentity(identity), decodeHex(ownerId));
}

export function signDesktopOwner(
  crypto: CryptoProvider,
  keys: IdentityKeys,
  ownerId: string,
): string {
  const data = encodeSignedData(getPublicIdentity(keys), ownerId);
  return encodeBase64(signWithContext(crypto, keys.signing, SIGNATURE_PURPOSE, data));
}

export function verifyDesktopOwner(
  crypto: CryptoProvider,
  identity: PublicIdentity,
  ownerId: string,
  ownerSignature: string,
): boolean {
  const data = encodeSignedData(identity, ownerId);
  const signature = decodeBase64(ownerSignature);
  return verifyWithContext(crypto, identity.signingPublicKey, SIGNATURE_PURPOSE, data, signature);
}
