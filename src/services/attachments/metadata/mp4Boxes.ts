/** Reads the box structure that MP4 and QuickTime files share (ISO/IEC 14496-12). */
import type { ByteRange } from '@/crypto/fileCipher';
import { AppError } from '@/models/AppError';

/** The size and the type. */
export const HEADER_BYTE_COUNT = 8;
/** A header followed by a 64-bit size. */
export const LARGE_HEADER_BYTE_COUNT = 16;
const SIZE_TO_END = 0;
const SIZE_IS_LARGE = 1;
const MAX_CHILD_BOX_COUNT = 64;

export interface Box {
  type: string;
  start: number;
  dataStart: number;
  end: number;
}

function readUInt64(bytes: Buffer, offset: number): number {
  return bytes.readUInt32BE(offset) * 2 ** 32 + bytes.readUInt32BE(offset + 4);
}

/** `headerBytes` begins at offset `start` of a container that ends at `containerEnd`. */
export function parseBox(headerBytes: Uint8Array, start: number, containerEnd: number): Box {
  const header = Buffer.alloc(LARGE_HEADER_BYTE_COUNT);
  header.set(headerBytes.subarray(0, LARGE_HEADER_BYTE_COUNT));
  const size = header.readUInt32BE(0);
  const isLarge = size === SIZE_IS_LARGE;
  const dataStart = start + (isLarge ? LARGE_HEADER_BYTE_COUNT : HEADER_BYTE_COUNT);
  const byteCount = isLarge ? readUInt64(header, HEADER_BYTE_COUNT) : size;
  const end = size === SIZE_TO_END ? containerEnd : start + byteCount;
  if (end < dataStart || end > containerEnd) {
    throw new AppError('video_unsupported', `the box at offset ${start} has size ${byteCount}`);
  }
  return { type: header.toString('latin1', 4, HEADER_BYTE_COUNT), start, dataStart, end };
}

export function listChildBoxes(bytes: Buffer, parent: Box): Box[] {
  const boxes: Box[] = [];
  for (let offset = parent.dataStart; offset + HEADER_BYTE_COUNT <= parent.end;) {
    if (boxes.length === MAX_CHILD_BOX_COUNT) {
      throw new AppError('video_unsupported', `the child count exceeds ${MAX_CHILD_BOX_COUNT}`);
    }
    const box = parseBox(bytes.subarray(offset), offset, parent.end);
    boxes.push(box);
    offset = box.end;
  }
  return boxes;
}

/** Returns the first child that has one of `types`. */
function getChildBox(bytes: Buffer, parent: Box, ...types: string[]): Box {
  const box = listChildBoxes(bytes, parent).find(({ type }) => types.includes(type));
  if (!box)
    throw new AppError('video_unsupported', `${parent.type} has no ${types.join(' or ')} box`);
  return box;
}

/** Reads the 32-bit field at `fieldIndex`. Field 0 holds the version and the flags. */
function readField(bytes: Buffer, box: Box, fieldIndex: number): number {
  const offset = box.dataStart + 4 * fieldIndex;
  if (offset + 4 > box.end)
    throw new AppError('video_unsupported', `${box.type} has no field ${fieldIndex}`);
  return bytes.readUInt32BE(offset);
}

/** Returns `vide` for video, `soun` for audio, and other codes for text and timed metadata. */
export function readTrackHandler(bytes: Buffer, track: Box): string {
  const { dataStart } = getChildBox(bytes, getChildBox(bytes, track, 'mdia'), 'hdlr');
  return bytes.toString('latin1', dataStart + 8, dataStart + 12);
}

/** Yields the range of the file that each chunk of samples of `track` occupies. */
export function* iterateSampleRanges(bytes: Buffer, track: Box): Iterable<ByteRange> {
  const table = ['mdia', 'minf', 'stbl'].reduce(
    (box, type) => getChildBox(bytes, box, type),
    track,
  );
  const chunkOffsets = getChildBox(bytes, table, 'stco', 'co64');
  const chunkRuns = getChildBox(bytes, table, 'stsc');
  const sampleSizes = getChildBox(bytes, table, 'stsz');
  const chunkCount = readField(bytes, chunkOffsets, 1);
  const runCount = readField(bytes, chunkRuns, 1);
  const uniformSampleSize = readField(bytes, sampleSizes, 1);

  let runIndex = 0;
  let sampleIndex = 0;
  let samplesPerChunk = 0;
  for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex += 1) {
    // A run is three fields: its first chunk (from 1), its samples per chunk, and a description.
    if (runIndex < runCount && readField(bytes, chunkRuns, 2 + 3 * runIndex) === chunkIndex + 1) {
      samplesPerChunk = readField(bytes, chunkRuns, 3 + 3 * runIndex);
      runIndex += 1;
    }
    let byteCount = samplesPerChunk * uniformSampleSize;
    if (uniformSampleSize === 0) {
      const endIndex = sampleIndex + samplesPerChunk;
      for (; sampleIndex < endIndex; sampleIndex += 1)
        byteCount += readField(bytes, sampleSizes, 3 + sampleIndex);
    }
    // Within the attachment size limit, the upper half of a 64-bit offset is zero.
    const offsetFieldIndex = chunkOffsets.type === 'co64' ? 3 + 2 * chunkIndex : 2 + chunkIndex;
    yield { position: readField(bytes, chunkOffsets, offsetFieldIndex), byteCount };
  }
}
