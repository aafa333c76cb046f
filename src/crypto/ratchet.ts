/** Encrypts and decrypts the message frames of a session. */
import { concatBytes } from '@noble/hashes/utils.js';

import { AppError } from '@/models/AppError';
import { decodeBase64, decodeHex, decodeUtf8, encodeUtf8 } from '@/models/encoding';
import type { Envelope, EnvelopeHeader } from '@/models/envelope';
import type { AesGcmParameters, CryptoProvider } from '@/platform/CryptoProvider';

import type { ByteReader } from './ByteReader';
import { encodeFrame, openFrame } from './frame';
import { deriveKey } from './keyDerivation';
import { addPadding, removePadding } from './padding';
import type { RatchetHeader, Session } from './session';
import { consumeReceivingKey, consumeSendingKey } from './session';
import { ID_BYTE_COUNT, KEY_BYTE_COUNT, NONCE_BYTE_COUNT } from './sizes';

export type { Session };

const COUNTER_BYTE_COUNT = 4;

function encodeRatchetHeader(header: RatchetHeader): Uint8Array {
  const counters = new DataView(new ArrayBuffer(2 * COUNTER_BYTE_COUNT));
  counters.setUint32(0, header.previousChainLength);
  counters.setUint32(COUNTER_BYTE_COUNT, header.index);
  return concatBytes(decodeBase64(header.ratchetKey), new Uint8Array(counters.buffer));
}

function readRatchetHeader(reader: ByteReader): RatchetHeader {
  return {
    ratchetKey: reader.readBase64(KEY_BYTE_COUNT),
    previousChainLength: reader.readInteger(COUNTER_BYTE_COUNT),
    index: reader.readInteger(COUNTER_BYTE_COUNT),
  };
}

function encodeAssociatedData(
  session: Session,
  ratchetHeader: RatchetHeader,
  { from, to, id, ts }: EnvelopeHeader,
): Uint8Array {
  return concatBytes(
    decodeBase64(session.identities),
    decodeHex(session.id),
    encodeRatchetHeader(ratchetHeader),
    encodeUtf8(JSON.stringify([from, to, id, ts])),
  );
}

function deriveCipherParameters(
  crypto: CryptoProvider,
  messageKey: Uint8Array,
  associatedData: Uint8Array,
): AesGcmParameters {
  const byteCount = KEY_BYTE_COUNT + NONCE_BYTE_COUNT;
  const output = deriveKey(crypto, messageKey, 'ratchet-message', { byteCount });
  return {
    key: output.subarray(0, KEY_BYTE_COUNT),
    nonce: output.subarray(KEY_BYTE_COUNT),
    associatedData,
  };
}

/**
 * The caller must commit the returned session before `ct` leaves the device: encrypting twice from
 * one state reuses an AES-GCM key and nonce.
 */
export function encryptMessage(
  crypto: CryptoProvider,
  session: Session,
  header: EnvelopeHeader,
  plaintext: string,
): { session: Session; ct: string } {
  const next = consumeSendingKey(crypto, session);
  const associatedData = encodeAssociatedData(session, next.header, header);
  const ciphertext = crypto.encryptAesGcm(
    deriveCipherParameters(crypto, next.messageKey, associatedData),
    addPadding(encodeUtf8(plaintext)),
  );
  return {
    session: next.session,
    ct: encodeFrame('message', decodeHex(session.id), encodeRatchetHeader(next.header), ciphertext),
  };
}

/**
 * Throws `decryption_failed` for a modified or duplicate envelope, and `malformed_data` or
 * `unsupported_version` if `envelope.ct` is not a message frame.
 */
export function decryptMessage(
  crypto: CryptoProvider,
  session: Session,
  envelope: Envelope,
): { session: Session; plaintext: string } {
  const reader = openFrame(envelope.ct, 'message');
  if (reader.readHex(ID_BYTE_COUNT) !== session.id) {
    throw new AppError('decryption_failed', 'Frame has a different session id');
  }
  const ratchetHeader = readRatchetHeader(reader);
  const next = consumeReceivingKey(crypto, session, ratchetHeader);
  const associatedData = encodeAssociatedData(session, ratchetHeader, envelope);
  const padded = crypto.decryptAesGcm(
    deriveCipherParameters(crypto, next.messageKey, associatedData),
    reader.readRemainingBytes(),
  );
  return { session: next.session, plaintext: decodeUtf8(removePadding(padded)) };
}
