/**
 * The chunked file format of docs/reference/attachments.md: AES-256-GCM in the STREAM construction.
 * Every chunk is full except the final one, which is shorter and can be empty. A part is a run of
 * whole chunks, and is the unit of disk access and of transfer.
 */
import { AppError } from '@/models/AppError';
import { decodeBase64, encodeUtf8 } from '@/models/encoding';
import {
  type EncryptedFile,
  type FileParameters,
  MAX_CHUNK_SIZE_BYTES,
} from '@/models/encryptedFile';
import type { AesGcmParameters, CryptoProvider } from '@/platform/CryptoProvider';

import { NONCE_BYTE_COUNT, TAG_BYTE_COUNT } from './sizes';

const NONCE_INDEX_OFFSET = 7;
const NONCE_FINAL_FLAG_OFFSET = 11;

export interface ByteRange {
  position: number;
  byteCount: number;
}

function getChunkParameters(
  file: FileParameters,
  chunkIndex: number,
  plaintextSizeBytes: number,
): AesGcmParameters {
  const isFinal = plaintextSizeBytes < file.chunkSizeBytes;
  const nonce = Buffer.alloc(NONCE_BYTE_COUNT);
  nonce.writeUInt32BE(chunkIndex, NONCE_INDEX_OFFSET);
  nonce.writeUInt8(Number(isFinal), NONCE_FINAL_FLAG_OFFSET);
  return {
    key: decodeBase64(file.key),
    nonce,
    associatedData: encodeUtf8(`porchlight/v${file.formatVersion}/file/${file.chunkSizeBytes}`),
  };
}

/** A `plaintext` shorter than the chunk size becomes the final chunk. */
export function encryptChunk(
  crypto: CryptoProvider,
  file: FileParameters,
  chunkIndex: number,
  plaintext: Uint8Array,
): Uint8Array {
  return crypto.encryptAesGcm(getChunkParameters(file, chunkIndex, plaintext.length), plaintext);
}

export function decryptChunk(
  crypto: CryptoProvider,
  file: FileParameters,
  chunkIndex: number,
  ciphertext: Uint8Array,
): Uint8Array {
  const parameters = getChunkParameters(file, chunkIndex, ciphertext.length - TAG_BYTE_COUNT);
  return crypto.decryptAesGcm(parameters, ciphertext);
}

export function getStoredChunkSize(file: FileParameters): number {
  return file.chunkSizeBytes + TAG_BYTE_COUNT;
}

/** The size of the whole ciphertext. */
export function getStoredSize(file: EncryptedFile): number {
  const chunkCount = Math.floor(file.sizeBytes / file.chunkSizeBytes) + 1;
  return file.sizeBytes + chunkCount * TAG_BYTE_COUNT;
}

/** The ciphertext size of every part but the last. */
export function getStoredPartSize(file: FileParameters): number {
  return getChunksPerPart(file) * getStoredChunkSize(file);
}

function getChunksPerPart(file: FileParameters): number {
  return Math.floor(MAX_CHUNK_SIZE_BYTES / file.chunkSizeBytes);
}

export function getPartCount(file: EncryptedFile): number {
  return Math.ceil(getStoredSize(file) / getStoredPartSize(file));
}

export function getPartRange(file: EncryptedFile, partIndex: number): ByteRange {
  const position = partIndex * getStoredPartSize(file);
  return { position, byteCount: Math.min(getStoredPartSize(file), getStoredSize(file) - position) };
}

/** Throws `AppError('decryption_failed')` unless `ciphertext` is exactly that part of `file`. */
export function decryptPart(
  crypto: CryptoProvider,
  file: EncryptedFile,
  partIndex: number,
  ciphertext: Uint8Array,
): Uint8Array {
  const { byteCount } = getPartRange(file, partIndex);
  if (ciphertext.length !== byteCount) {
    throw new AppError(
      'decryption_failed',
      `Part ${partIndex} has ${ciphertext.length} bytes, expected ${byteCount}`,
    );
  }
  const storedChunkSize = getStoredChunkSize(file);
  const chunks: Uint8Array[] = [];
  for (let offset = 0; offset < byteCount; offset += storedChunkSize) {
    const chunkIndex = partIndex * getChunksPerPart(file) + chunks.length;
    const storedChunk = ciphertext.subarray(offset, offset + storedChunkSize);
    chunks.push(decryptChunk(crypto, file, chunkIndex, storedChunk));
  }
  return Buffer.concat(chunks);
}
