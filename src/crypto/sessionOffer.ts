/** A session offer carries a new prekey bundle to a known peer, who answers with a handshake. */
import { concatBytes } from '@noble/hashes/utils.js';

import { AppError } from '@/models/AppError';
import { decodeHex } from '@/models/encoding';
import type { Envelope } from '@/models/envelope';
import type { IdentityKeys, PublicIdentity } from '@/models/identity';
import type { CryptoProvider } from '@/platform/CryptoProvider';

import { encodeFrame, openFrame } from './frame';
import { computeFingerprint } from './identity';
import { signWithContext, verifyWithContext } from './keyPair';
import type { PrekeyBundle, PrekeySecrets } from './prekeys';
import { createPrekeys, encodeBundle, readBundle } from './prekeys';

const PURPOSE = 'session-offer';

function encodeSignedFields(
  senderId: string,
  recipientId: string,
  bundle: PrekeyBundle,
): Uint8Array {
  return concatBytes(decodeHex(senderId), decodeHex(recipientId), encodeBundle(bundle));
}

/** `ct` is not bound to an envelope's `id` or `ts`, so it can be sent again in a new envelope. */
export function createSessionOffer(
  crypto: CryptoProvider,
  keys: IdentityKeys,
  recipientId: string,
): { secrets: PrekeySecrets; ct: string } {
  const { bundle, secrets } = createPrekeys(crypto, keys);
  const senderId = computeFingerprint(crypto, keys.signing.publicKey);
  const signedFields = encodeSignedFields(senderId, recipientId, bundle);
  const signature = signWithContext(crypto, keys.signing, PURPOSE, signedFields);
  return { secrets, ct: encodeFrame('offer', encodeBundle(bundle), signature) };
}

/** Throws `decryption_failed` unless `peerIdentity` signed its own bundle for `envelope.to`. */
export function verifySessionOffer(
  crypto: CryptoProvider,
  peerIdentity: PublicIdentity,
  envelope: Envelope,
): PrekeyBundle {
  const reader = openFrame(envelope.ct, 'offer');
  const bundle = readBundle(reader);
  const signature = reader.readRemainingBytes();
  const signedFields = encodeSignedFields(envelope.from, envelope.to, bundle);
  const isValid =
    bundle.identity.signingPublicKey === peerIdentity.signingPublicKey &&
    bundle.identity.agreementPublicKey === peerIdentity.agreementPublicKey &&
    verifyWithContext(crypto, peerIdentity.signingPublicKey, PURPOSE, signedFields, signature);
  if (!isValid) {
    throw new AppError('decryption_failed', 'Session offer is not signed by peerIdentity');
  }
  return bundle;
}
