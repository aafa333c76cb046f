/** Proof to the server that a device holds the signing key of its fingerprint. */
import { decodeBase64, encodeBase64, encodeUtf8 } from '@/models/encoding';
import type { IdentityKeys } from '@/models/identity';
import type { CryptoProvider } from '@/platform/CryptoProvider';

import { signWithContext, verifyWithContext } from './keyPair';

interface AuthChallenge {
  challenge: string;
  installationId: string;
}

interface SignedAuthChallenge extends AuthChallenge {
  signingPublicKey: string;
  signature: string;
}

const PURPOSE = 'auth-challenge';

function encodeChallenge({ challenge, installationId }: AuthChallenge): Uint8Array {
  return encodeUtf8(JSON.stringify([challenge, installationId]));
}

/** Returns the 64-byte signature in base64. */
export function signAuthChallenge(
  crypto: CryptoProvider,
  keys: IdentityKeys,
  challenge: AuthChallenge,
): string {
  return encodeBase64(signWithContext(crypto, keys.signing, PURPOSE, encodeChallenge(challenge)));
}

export function verifyAuthChallenge(crypto: CryptoProvider, signed: SignedAuthChallenge): boolean {
  return verifyWithContext(
    crypto,
    signed.signingPublicKey,
    PURPOSE,
    encodeChallenge(signed),
    decodeBase64(signed.signature),
  );
}
