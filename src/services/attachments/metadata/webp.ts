import { AppError } from '@/models/AppError';

import { reduceExifToOrientation } from './exif';
import { enforceSegmentLimit } from './segmentLimit';

const FILE_HEADER_BYTE_COUNT = 12;
/** The type and the length. */
const HEADER_BYTE_COUNT = 8;
const RETAINED_CHUNK_TYPES = new Set(['VP8X', 'VP8 ', 'VP8L', 'ALPH', 'ANIM', 'ANMF', 'ICCP']);
/** The flags of the VP8X chunk, which is the first chunk if it is present. */
const FLAGS_OFFSET = FILE_HEADER_BYTE_COUNT + HEADER_BYTE_COUNT;
const EXIF_FLAG = 0x08;
const XMP_FLAG = 0x04;

function createExifChunk(tiff: Buffer): Buffer {
  const header = Buffer.alloc(HEADER_BYTE_COUNT);
  header.write('EXIF', 'latin1');
  header.writeUInt32LE(tiff.length, 4);
  return Buffer.concat([header, tiff]);
}

export function removeWebpMetadata(webp: Buffer): Buffer {
  const fileEnd = HEADER_BYTE_COUNT + webp.readUInt32LE(4);
  const chunks: Uint8Array[] = [webp.subarray(0, FILE_HEADER_BYTE_COUNT)];
  let tiff: Buffer | null = null;
  let offset = FILE_HEADER_BYTE_COUNT;
  const maxChunkOffset = Math.min(fileEnd, webp.length) - HEADER_BYTE_COUNT;
  for (let chunkCount = 1; offset <= maxChunkOffset; chunkCount += 1) {
    enforceSegmentLimit(chunkCount);
    const type = webp.toString('latin1', offset, offset + 4);
    const dataLength = webp.readUInt32LE(offset + 4);
    const end = offset + HEADER_BYTE_COUNT + dataLength + (dataLength % 2);
    if (RETAINED_CHUNK_TYPES.has(type)) chunks.push(webp.subarray(offset, end));
    if (type === 'EXIF')
      tiff = reduceExifToOrientation(webp.subarray(offset + HEADER_BYTE_COUNT, end));
    offset = end;
  }
  if (offset !== fileEnd || fileEnd > webp.length) {
    throw new AppError('photo_unsupported', `WebP chunks end at ${offset}, expected ${fileEnd}`);
  }

  if (tiff) chunks.push(createExifChunk(tiff));
  const output = Buffer.concat(chunks);
  output.writeUInt32LE(output.length - HEADER_BYTE_COUNT, 4);
  if (output.toString('latin1', FILE_HEADER_BYTE_COUNT, FILE_HEADER_BYTE_COUNT + 4) === 'VP8X') {
    const otherFlags = (output[FLAGS_OFFSET] ?? 0) & ~(EXIF_FLAG | XMP_FLAG);
    output[FLAGS_OFFSET] = tiff ? otherFlags | EXIF_FLAG : otherFlags;
  }
  return output;
}
