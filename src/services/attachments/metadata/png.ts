import { AppError } from '@/models/AppError';

import { reduceExifToOrientation } from './exif';
import { enforceSegmentLimit } from './segmentLimit';

const SIGNATURE_BYTE_COUNT = 8;
/** The length and the type. */
const HEADER_BYTE_COUNT = 8;
const CRC_BYTE_COUNT = 4;
const CRC_POLYNOMIAL = 0xedb88320;
const RETAINED_CHUNK_TYPES = new Set([
  ...['IHDR', 'PLTE', 'IDAT', 'IEND', 'tRNS'], // Pixels
  ...['gAMA', 'cHRM', 'sRGB', 'iCCP', 'cICP', 'sBIT'], // Colour space
  ...['acTL', 'fcTL', 'fdAT'], // Animation
]);

function computeCrc32(bytes: Uint8Array): number {
  let crc = ~0;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit += 1) crc = (crc >>> 1) ^ (crc & 1 ? CRC_POLYNOMIAL : 0);
  }
  return ~crc >>> 0;
}

function createExifChunk(tiff: Buffer): Buffer {
  const crcOffset = HEADER_BYTE_COUNT + tiff.length;
  const chunk = Buffer.alloc(crcOffset + CRC_BYTE_COUNT);
  chunk.writeUInt32BE(tiff.length, 0);
  chunk.write('eXIf', 4, 'latin1');
  chunk.set(tiff, HEADER_BYTE_COUNT);
  chunk.writeUInt32BE(computeCrc32(chunk.subarray(4, crcOffset)), crcOffset);
  return chunk;
}

export function removePngMetadata(png: Buffer): Buffer {
  const chunks: Uint8Array[] = [png.subarray(0, SIGNATURE_BYTE_COUNT)];
  let offset = SIGNATURE_BYTE_COUNT;
  const maxChunkOffset = png.length - HEADER_BYTE_COUNT - CRC_BYTE_COUNT;
  for (let chunkCount = 1; offset <= maxChunkOffset; chunkCount += 1) {
    enforceSegmentLimit(chunkCount);
    const dataStart = offset + HEADER_BYTE_COUNT;
    const dataEnd = dataStart + png.readUInt32BE(offset);
    const type = png.toString('latin1', offset + 4, dataStart);
    if (RETAINED_CHUNK_TYPES.has(type)) {
      chunks.push(png.subarray(offset, dataEnd + CRC_BYTE_COUNT));
    } else if (type === 'eXIf') {
      const tiff = reduceExifToOrientation(png.subarray(dataStart, dataEnd));
      if (tiff) chunks.push(createExifChunk(tiff));
    }
    if (type === 'IEND') return Buffer.concat(chunks);
    offset = dataEnd + CRC_BYTE_COUNT;
  }
  throw new AppError('photo_unsupported', 'the PNG data has no IEND chunk');
}
