import { AppError } from '@/models/AppError';
import { EXIF_IDENTIFIER } from '@/models/exifOrientation';

import { reduceExifToOrientation } from './exif';
import { enforceSegmentLimit } from './segmentLimit';

const MARKER_PREFIX = 0xff;
const FIRST_CODING_MARKER = 0xc0;
const FIRST_RESTART = 0xd0;
const LAST_RESTART = 0xd7;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const APP0 = 0xe0;
const APP1 = 0xe1;
const APP2 = 0xe2;
const APP14 = 0xee;
/** The marker and the length. */
const HEADER_BYTE_COUNT = 4;
/** A JFIF segment without a thumbnail. */
const JFIF_BYTE_COUNT = 18;

/** In entropy-coded data, 0xff is followed only by 0 or a restart marker. */
function findScanEnd(jpeg: Buffer, scanStart: number): number {
  for (let offset = scanStart; offset + 1 < jpeg.length; offset += 1) {
    if (jpeg[offset] !== MARKER_PREFIX) continue;
    const marker = jpeg.readUInt8(offset + 1);
    if (marker !== 0 && (marker < FIRST_RESTART || marker > LAST_RESTART)) return offset;
  }
  return jpeg.length;
}

function createExifSegment(tiff: Buffer): Buffer {
  const header = Buffer.from([MARKER_PREFIX, APP1, 0, 2 + EXIF_IDENTIFIER.length + tiff.length]);
  return Buffer.concat([header, Buffer.from(EXIF_IDENTIFIER, 'latin1'), tiff]);
}

/** Returns what replaces the segment from `start` to `end`, or null to remove it. */
function filterSegment(jpeg: Buffer, start: number, end: number): Uint8Array | null {
  const marker = jpeg.readUInt8(start + 1);
  const dataStart = start + HEADER_BYTE_COUNT;
  const hasIdentifier = (identifier: string): boolean =>
    jpeg.toString('latin1', dataStart, dataStart + identifier.length) === identifier;

  if (marker === APP1 && hasIdentifier(EXIF_IDENTIFIER)) {
    const tiff = reduceExifToOrientation(jpeg.subarray(dataStart + EXIF_IDENTIFIER.length, end));
    return tiff && createExifSegment(tiff);
  }
  const isImageData = marker >= FIRST_CODING_MARKER && marker < APP0;
  const isColorSpace =
    (marker === APP0 && hasIdentifier('JFIF\0') && end - start === JFIF_BYTE_COUNT) ||
    (marker === APP2 && hasIdentifier('ICC_PROFILE\0')) ||
    (marker === APP14 && hasIdentifier('Adobe'));
  return isImageData || isColorSpace ? jpeg.subarray(start, end) : null;
}

/** Also removes whatever follows the image, such as the video of a motion photo. */
export function removeJpegMetadata(jpeg: Buffer): Buffer {
  const segments: Uint8Array[] = [jpeg.subarray(0, 2)];
  let offset = 2;
  for (let segmentCount = 1; jpeg[offset] === MARKER_PREFIX; segmentCount += 1) {
    enforceSegmentLimit(segmentCount);
    const marker = jpeg[offset + 1];
    if (marker === END_OF_IMAGE) {
      return Buffer.concat([...segments, jpeg.subarray(offset, offset + 2)]);
    }
    if (marker === MARKER_PREFIX) {
      offset += 1; // A fill byte.
      continue;
    }
    if (offset + HEADER_BYTE_COUNT > jpeg.length) break;
    const dataEnd = offset + 2 + jpeg.readUInt16BE(offset + 2);
    const end = marker === START_OF_SCAN ? findScanEnd(jpeg, dataEnd) : dataEnd;
    const segment = filterSegment(jpeg, offset, end);
    if (segment) segments.push(segment);
    offset = end;
  }
  throw new AppError('photo_unsupported', `expected a JPEG marker at offset ${offset}`);
}
