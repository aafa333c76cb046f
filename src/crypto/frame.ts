/** An envelope's `ct` is the base64 of a frame: a version byte, a type byte and the type's fields. */
import { concatBytes } from '@noble/hashes/utils.js';

import { AppError } from '@/models/AppError';
import { decodeBase64, encodeBase64 } from '@/models/encoding';

import { ByteReader } from './ByteReader';
import { ID_BYTE_COUNT } from './sizes';

/** The fields that select the keys for a frame. They are unauthenticated until it is decrypted. */
export type FrameSummary =
  | { type: 'message'; sessionId: string }
  | { type: 'handshake'; sessionId: string; bundleId: string }
  | { type: 'offer' };

type FrameType = FrameSummary['type'];

const FRAME_VERSION = 1;
const TYPE_CODES = { message: 1, handshake: 2, offer: 3 } satisfies Record<FrameType, number>;

export function encodeFrame(type: FrameType, ...fields: Uint8Array[]): string {
  return encodeBase64(concatBytes(Uint8Array.of(FRAME_VERSION, TYPE_CODES[type]), ...fields));
}

function decodeFrame(ct: string): { typeCode: number; reader: ByteReader } {
  const bytes = decodeBase64(ct);
  if (encodeBase64(bytes) !== ct) {
    throw new AppError('malformed_data', 'ct is not canonical base64');
  }
  const reader = new ByteReader(bytes);
  const version = reader.readInteger(1);
  if (version !== FRAME_VERSION) {
    throw new AppError('unsupported_version', `Unsupported frame version ${version}`);
  }
  return { typeCode: reader.readInteger(1), reader };
}

/** Returns a reader at the first field. Throws `malformed_data` or `unsupported_version`. */
export function openFrame(ct: string, expectedType: FrameType): ByteReader {
  const { typeCode, reader } = decodeFrame(ct);
  if (typeCode !== TYPE_CODES[expectedType]) {
    throw new AppError('malformed_data', `Frame type ${typeCode} is not "${expectedType}"`);
  }
  return reader;
}

/** Throws `malformed_data` or `unsupported_version`. */
export function peekFrame(ct: string): FrameSummary {
  const { typeCode, reader } = decodeFrame(ct);
  switch (typeCode) {
    case TYPE_CODES.message:
      return { type: 'message', sessionId: reader.readHex(ID_BYTE_COUNT) };
    case TYPE_CODES.handshake:
      return {
        type: 'handshake',
        sessionId: reader.readHex(ID_BYTE_COUNT),
        bundleId: reader.readHex(ID_BYTE_COUNT),
      };
    case TYPE_CODES.offer:
      return { type: 'offer' };
    default:
      throw new AppError('malformed_data', `Unknown frame type ${typeCode}`);
  }
}
