/**
 * Removes location and other metadata from MP4 and QuickTime files. A removed box becomes a `free`
 * box of zeros of the same size, so no offset changes and the file can be patched as it streams.
 */
import type { ByteRange } from '@/crypto/fileCipher';
import { AppError } from '@/models/AppError';
import type { VideoMimeType } from '@/models/attachment';
import { decodeUtf8, encodeUtf8 } from '@/models/encoding';

import {
  type Box,
  HEADER_BYTE_COUNT,
  iterateSampleRanges,
  LARGE_HEADER_BYTE_COUNT,
  listChildBoxes,
  parseBox,
  readTrackHandler,
} from './mp4Boxes';

const MAX_TOP_LEVEL_BOX_COUNT = 20_000;
const MAX_MOVIE_BOX_BYTES = 16 * 1024 * 1024;
const MAX_PATCH_COUNT = 100_000;
const RETAINED_TOP_LEVEL_TYPES = ['ftyp', 'mdat', 'moof', 'mfra', 'sidx', 'styp'];
const RETAINED_CHILD_TYPES: Record<string, string[]> = {
  moov: ['mvhd', 'iods', 'mvex', 'trak'],
  trak: ['tkhd', 'tapt', 'tref', 'edts', 'mdia'],
  mdia: ['mdhd', 'hdlr', 'elng', 'minf'],
};
const RETAINED_TRACK_HANDLERS = ['vide', 'soun'];

export interface ByteSource {
  sizeBytes: number;
  readBytes(position: number, byteCount: number): Promise<Uint8Array>;
}

export interface Patch extends ByteRange {
  /** Zeros if absent. */
  replacement?: Uint8Array;
}

export interface VideoAnalysis {
  mimeType: VideoMimeType;
  patches: Patch[];
}

/** The offsets of `box` are relative to `basePosition` in the file. */
function eraseBox({ start, end }: Box, basePosition: number): Patch[] {
  const position = basePosition + start;
  const byteCount = end - start;
  const header = Buffer.alloc(HEADER_BYTE_COUNT);
  header.writeUInt32BE(byteCount, 0);
  header.set(encodeUtf8('free'), 4);
  return [
    { position, byteCount: HEADER_BYTE_COUNT, replacement: header },
    { position: position + HEADER_BYTE_COUNT, byteCount: byteCount - HEADER_BYTE_COUNT },
  ];
}

function* iterateMoviePatches(movie: Buffer, moviePosition: number, parent: Box): Iterable<Patch> {
  const retainedTypes = RETAINED_CHILD_TYPES[parent.type];
  if (!retainedTypes) return;
  const children = listChildBoxes(movie, parent);
  for (const box of children) {
    if (!retainedTypes.includes(box.type)) {
      yield* eraseBox(box, moviePosition);
    } else if (!isDataTrack(movie, box)) {
      yield* iterateMoviePatches(movie, moviePosition, box);
    } else if (children.some(({ type }) => type === 'mvex')) {
      throw new AppError('video_unsupported', 'a fragmented file has a data track');
    } else {
      yield* eraseBox(box, moviePosition);
      yield* iterateSampleRanges(movie, box);
    }
  }
}

/** Action cameras and drones record their route in the samples of a data or subtitle track. */
function isDataTrack(movie: Buffer, box: Box): boolean {
  return box.type === 'trak' && !RETAINED_TRACK_HANDLERS.includes(readTrackHandler(movie, box));
}

/** Bounds the memory of the patches and the time to apply them. In a valid file, none overlap. */
function collectPatches(source: Iterable<Patch>, fileSizeBytes: number): Patch[] {
  const patches: Patch[] = [];
  let byteCount = 0;
  for (const patch of source) {
    patches.push(patch);
    byteCount += patch.byteCount;
    if (patches.length > MAX_PATCH_COUNT || byteCount > fileSizeBytes) {
      throw new AppError('video_unsupported', `${patches.length} patches cover ${byteCount} bytes`);
    }
  }
  return patches;
}

async function listTopLevelBoxes(source: ByteSource): Promise<Box[]> {
  const boxes: Box[] = [];
  for (let position = 0; position + HEADER_BYTE_COUNT <= source.sizeBytes;) {
    if (boxes.length === MAX_TOP_LEVEL_BOX_COUNT) {
      throw new AppError('video_unsupported', `the box count exceeds ${MAX_TOP_LEVEL_BOX_COUNT}`);
    }
    const byteCount = Math.min(LARGE_HEADER_BYTE_COUNT, source.sizeBytes - position);
    const header = await source.readBytes(position, byteCount);
    try {
      const box = parseBox(header, position, source.sizeBytes);
      boxes.push(box);
      position = box.end;
    } catch (error) {
      const types = boxes.map(({ type }) => type);
      if (!types.includes('moov') || !types.includes('mdat')) throw error;
      // A camera app can append data that is not a box to a complete movie. Players ignore it.
      return [
        ...boxes,
        { type: 'trailer', start: position, dataStart: position, end: source.sizeBytes },
      ];
    }
  }
  return boxes;
}

/** Reads no media samples. Throws `video_unsupported` for another format or damaged data. */
export async function analyzeVideo(source: ByteSource): Promise<VideoAnalysis> {
  const boxes = await listTopLevelBoxes(source);
  const [fileTypeBox] = boxes;
  const movieBox = boxes.find(({ type }) => type === 'moov');
  if (fileTypeBox?.type !== 'ftyp' || !movieBox) {
    throw new AppError('video_unsupported', 'the file lacks an ftyp or a moov box');
  }
  const movieSize = movieBox.end - movieBox.start;
  if (movieSize > MAX_MOVIE_BOX_BYTES) {
    throw new AppError(
      'video_unsupported',
      `moov size ${movieSize} exceeds ${MAX_MOVIE_BOX_BYTES}`,
    );
  }
  const brand = decodeUtf8(await source.readBytes(fileTypeBox.dataStart, 4));
  const movie = Buffer.from(await source.readBytes(movieBox.start, movieSize));
  const removedBoxes = boxes.filter(
    (box) => box !== movieBox && !RETAINED_TOP_LEVEL_TYPES.includes(box.type),
  );
  const moviePatches = iterateMoviePatches(movie, movieBox.start, parseBox(movie, 0, movieSize));
  return {
    mimeType: brand === 'qt  ' ? 'video/quicktime' : 'video/mp4',
    patches: [
      ...removedBoxes.flatMap((box) => eraseBox(box, 0)),
      ...collectPatches(moviePatches, source.sizeBytes),
    ],
  };
}

/** Modifies `block`, which was read at `blockPosition` of the file. */
export function applyPatches(block: Uint8Array, blockPosition: number, patches: Patch[]): void {
  for (const { position, byteCount, replacement } of patches) {
    const offset = position - blockPosition;
    const start = Math.max(offset, 0);
    const end = Math.min(offset + byteCount, block.length);
    if (start >= end) continue;
    if (replacement) block.set(replacement.subarray(start - offset, end - offset), start);
    else block.fill(0, start, end);
  }
}
