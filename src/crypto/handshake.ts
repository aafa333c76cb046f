/**
 * PQXDH on a single-use prekey bundle. The handshake frame embeds the session's first message, so
 * each side can send as soon as it has a session.
 */
import { concatBytes } from '@noble/hashes/utils.js';
import { ml_kem768 } from '@noble/post-quantum/ml-kem.js';

import { AppError } from '@/models/AppError';
import { decodeBase64, decodeHex, encodeBase64, encodeHex } from '@/models/encoding';
import type { Envelope, EnvelopeHeader } from '@/models/envelope';
import type { IdentityKeys, PublicIdentity } from '@/models/identity';
import type { CryptoProvider } from '@/platform/CryptoProvider';

import type { ByteReader } from './ByteReader';
import { encodeFrame, openFrame } from './frame';
import {
  computeFingerprint,
  encodePublicIdentity,
  getPublicIdentity,
  readPublicIdentity,
} from './identity';
import { deriveKey } from './keyDerivation';
import { computeSharedSecret, encodeKeyPair, signWithContext, verifyWithContext } from './keyPair';
import type { PrekeyBundle, PrekeySecrets, UnsignedPrekeyBundle } from './prekeys';
import { encodeUnsignedBundle, verifyBundle } from './prekeys';
import { generateKey } from './random';
import { decryptMessage, encryptMessage } from './ratchet';
import type { Session } from './session';
import { createSession } from './session';
import {
  ID_BYTE_COUNT,
  KEM_CIPHERTEXT_BYTE_COUNT,
  KEY_BYTE_COUNT,
  SIGNATURE_BYTE_COUNT,
} from './sizes';

interface InitiatorParameters {
  keys: IdentityKeys;
  bundle: PrekeyBundle;
  presharedKey?: Uint8Array;
  header: EnvelopeHeader;
  plaintext: string;
}

interface ResponderParameters {
  keys: IdentityKeys;
  secrets: PrekeySecrets;
  presharedKey?: Uint8Array;
  envelope: Envelope;
}

interface HandshakeHeader {
  sessionId: string;
  bundleId: string;
  initiator: PublicIdentity;
  ephemeralPublicKey: string;
  kemCiphertext: Uint8Array;
}

const SIGNATURE_PURPOSE = 'handshake-transcript';
/** PQXDH prefixes the key material with 32 bytes of 0xFF for X25519. */
const KEY_MATERIAL_PREFIX = new Uint8Array(KEY_BYTE_COUNT).fill(0xff);
const DEFAULT_PRESHARED_KEY = new Uint8Array(KEY_BYTE_COUNT);

function encodeHandshakeHeader(handshake: HandshakeHeader): Uint8Array {
  return concatBytes(
    decodeHex(handshake.sessionId),
    decodeHex(handshake.bundleId),
    encodePublicIdentity(handshake.initiator),
    decodeBase64(handshake.ephemeralPublicKey),
    handshake.kemCiphertext,
  );
}

function readHandshakeHeader(reader: ByteReader): HandshakeHeader {
  return {
    sessionId: reader.readHex(ID_BYTE_COUNT),
    bundleId: reader.readHex(ID_BYTE_COUNT),
    initiator: readPublicIdentity(reader),
    ephemeralPublicKey: reader.readBase64(KEY_BYTE_COUNT),
    kemCiphertext: reader.readBytes(KEM_CIPHERTEXT_BYTE_COUNT),
  };
}

/** Every public value of the handshake, including both identities. */
function encodeTranscript(handshake: HandshakeHeader, bundle: UnsignedPrekeyBundle): Uint8Array {
  return concatBytes(encodeHandshakeHeader(handshake), encodeUnsignedBundle(bundle));
}

/** Returns the session fields that are equal on both devices. */
function deriveSharedState(
  crypto: CryptoProvider,
  handshake: HandshakeHeader,
  bundle: UnsignedPrekeyBundle,
  sharedSecrets: Uint8Array[],
): Pick<Session, 'id' | 'identities' | 'rootKey'> {
  const keyMaterial = concatBytes(KEY_MATERIAL_PREFIX, ...sharedSecrets);
  const salt = crypto.hashSha256(encodeTranscript(handshake, bundle));
  return {
    id: handshake.sessionId,
    identities: encodeBase64(
      concatBytes(encodePublicIdentity(handshake.initiator), encodePublicIdentity(bundle.identity)),
    ),
    rootKey: encodeBase64(deriveKey(crypto, keyMaterial, 'handshake-root', { salt })),
  };
}

function verifyFingerprint(
  crypto: CryptoProvider,
  identity: PublicIdentity,
  expectedFingerprint: string,
): void {
  if (computeFingerprint(crypto, identity.signingPublicKey) !== expectedFingerprint) {
    throw new AppError('decryption_failed', 'Signing key does not match the envelope fingerprint');
  }
}

function encapsulateSecret(
  crypto: CryptoProvider,
  kemPublicKey: string,
): { cipherText: Uint8Array; sharedSecret: Uint8Array } {
  try {
    return ml_kem768.encapsulate(decodeBase64(kemPublicKey), generateKey(crypto));
  } catch (cause) {
    throw new AppError('decryption_failed', 'ML-KEM public key is invalid', { cause });
  }
}

/** Throws `decryption_failed` unless `bundle` is valid and belongs to `header.to`. */
export function createHandshake(
  crypto: CryptoProvider,
  { keys, bundle, presharedKey = DEFAULT_PRESHARED_KEY, header, plaintext }: InitiatorParameters,
): { session: Session; ct: string } {
  verifyFingerprint(crypto, bundle.identity, header.to);
  verifyBundle(crypto, bundle);

  const ephemeralKeyPair = encodeKeyPair(crypto.generateAgreementKeyPair());
  const encapsulation = encapsulateSecret(crypto, bundle.kemPublicKey);
  const handshake: HandshakeHeader = {
    sessionId: encodeHex(crypto.generateRandomBytes(ID_BYTE_COUNT)),
    bundleId: bundle.id,
    initiator: getPublicIdentity(keys),
    ephemeralPublicKey: ephemeralKeyPair.publicKey,
    kemCiphertext: encapsulation.cipherText,
  };
  const sharedState = deriveSharedState(crypto, handshake, bundle, [
    computeSharedSecret(crypto, keys.agreement, bundle.oneTimePublicKey),
    computeSharedSecret(crypto, ephemeralKeyPair, bundle.identity.agreementPublicKey),
    computeSharedSecret(crypto, ephemeralKeyPair, bundle.oneTimePublicKey),
    encapsulation.sharedSecret,
    presharedKey,
  ]);
  const initialSession = createSession({
    ...sharedState,
    ratchetKeyPair: ephemeralKeyPair,
    peerRatchetKey: bundle.oneTimePublicKey,
  });

  const { session, ct } = encryptMessage(crypto, initialSession, header, plaintext);
  const transcript = encodeTranscript(handshake, bundle);
  const signature = signWithContext(crypto, keys.signing, SIGNATURE_PURPOSE, transcript);
  return {
    session,
    ct: encodeFrame('handshake', encodeHandshakeHeader(handshake), signature, decodeBase64(ct)),
  };
}

/**
 * Throws `decryption_failed` unless `envelope.from` created the handshake for `secrets` and
 * `presharedKey`. The caller must delete `secrets` in the commit that stores the session.
 */
export function acceptHandshake(
  crypto: CryptoProvider,
  { keys, secrets, presharedKey = DEFAULT_PRESHARED_KEY, envelope }: ResponderParameters,
): { session: Session; peerIdentity: PublicIdentity; plaintext: string } {
  const reader = openFrame(envelope.ct, 'handshake');
  const handshake = readHandshakeHeader(reader);
  const signature = reader.readBytes(SIGNATURE_BYTE_COUNT);
  const firstMessage = { ...envelope, ct: encodeBase64(reader.readRemainingBytes()) };
  const { initiator, ephemeralPublicKey } = handshake;
  verifyFingerprint(crypto, initiator, envelope.from);

  const kemKeyPair = ml_kem768.keygen(decodeBase64(secrets.kemSeed));
  const bundle: UnsignedPrekeyBundle = {
    id: secrets.bundleId,
    identity: getPublicIdentity(keys),
    oneTimePublicKey: secrets.oneTimeKeyPair.publicKey,
    kemPublicKey: encodeBase64(kemKeyPair.publicKey),
  };
  const transcript = encodeTranscript(handshake, bundle);
  const { signingPublicKey } = initiator;
  if (!verifyWithContext(crypto, signingPublicKey, SIGNATURE_PURPOSE, transcript, signature)) {
    throw new AppError('decryption_failed', 'Handshake signature is invalid');
  }

  const sharedState = deriveSharedState(crypto, handshake, bundle, [
    computeSharedSecret(crypto, secrets.oneTimeKeyPair, initiator.agreementPublicKey),
    computeSharedSecret(crypto, keys.agreement, ephemeralPublicKey),
    computeSharedSecret(crypto, secrets.oneTimeKeyPair, ephemeralPublicKey),
    ml_kem768.decapsulate(handshake.kemCiphertext, kemKeyPair.secretKey),
    presharedKey,
  ]);
  const initialSession = createSession({
    ...sharedState,
    ratchetKeyPair: secrets.oneTimeKeyPair,
    peerRatchetKey: ephemeralPublicKey,
  });
  return { ...decryptMessage(crypto, initialSession, firstMessage), peerIdentity: initiator };
}
