/** Encrypts and decrypts the message frames of a session. */
import { concatBytes } from '@noble/hashes/utils.js';

import { AppError } from '@/models/AppError';
import { decodeBase64, decodeHex, decodeUtf8, encodeBase64, encodeUtf8 } from '@/models/encoding';
import type { Envelope, EnvelopeHeader } from '@/models/envelope';
import type { AesGcmParameters, CryptoProvider } from '@/platform/CryptoProvider';

import type { ByteReader } from './ByteReader';
import { encodeFrame, openFrame } from './frame';
import { deriveKey } from './keyDerivation';
import { addPadding, removePadding } from './padding';
import type { RatchetHeader, Session } from './session';
import { consumeReceivingKey, consumeSendingKey } from './session';
import { ID_BYTE_COUNT, KEY_BYTE_COUNT, NONCE_BYTE_COUNT, TAG_BYTE_COUNT } from './sizes';

export type { Session };

/** Every input of one encryption, in base64. */
export interface PreparedMessage {
  messageKey: string;
  associatedData: string;
  /** The session id and the ratchet header. */
  frameFields: string;
  paddedPlaintext: string;
}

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

/** Consumes one message key, and encrypts nothing. */
export function prepareMessage(
  crypto: CryptoProvider,
  session: Session,
  header: EnvelopeHeader,
  plaintext: string,
): { session: Session; message: PreparedMessage } {
  const next = consumeSendingKey(crypto, session);
  const frameFields = concatBytes(decodeHex(session.id), encodeRatchetHeader(next.header));
  return {
    session: next.session,
    message: {
      messageKey: encodeBase64(next.messageKey),
      associatedData: encodeBase64(encodeAssociatedData(session, next.header, header)),
      frameFields: encodeBase64(frameFields),
      paddedPlaintext: encodeBase64(addPadding(encodeUtf8(plaintext))),
    },
  };
}

/**
 * Returns the same `ct` on every call. `message` and its session must be committed first: after a
 * failed commit, the stored session yields the same key and nonce for another plaintext.
 */
export function encryptPreparedMessage(crypto: CryptoProvider, message: PreparedMessage): string {
  const { messageKey, associatedData, frameFields, paddedPlaintext } = message;
  const ciphertext = crypto.encryptAesGcm(
    deriveCipherParameters(crypto, decodeBase64(messageKey), decodeBase64(associatedData)),
    decodeBase64(paddedPlaintext),
  );
  return encodeFrame('message', decodeBase64(frameFields), ciphertext);
}

/** The length of the `ct` that `encryptPreparedMessage` returns. */
export function computeCiphertextLength({ frameFields, paddedPlaintext }: PreparedMessage): number {
  const fields = [frameFields, paddedPlaintext].map(decodeBase64);
  return encodeFrame('message', ...fields, new Uint8Array(TAG_BYTE_COUNT)).length;
}

/** Only for a `session` that is not stored, such as that of a new handshake. */
export function encryptMessage(
  crypto: CryptoProvider,
  session: Session,
  header: EnvelopeHeader,
  plaintext: string,
): { session: Session; ct: string } {
  const next = prepareMessage(crypto, session, header, plaintext);
  return { session: next.session, ct: encryptPreparedMessage(crypto, next.message) };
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
