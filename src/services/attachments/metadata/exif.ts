/** Reduces EXIF data, which is a TIFF structure, to its orientation. */

const ORIENTATION_TAG = 0x0112;
const ENTRY_BYTE_COUNT = 12;
/** A big-endian TIFF header and one directory, whose only entry is the orientation. */
const TEMPLATE_HEX = '4d4d002a00000008' + '0001' + '011200030000000100000000' + '00000000';
const TEMPLATE_VALUE_OFFSET = 18;

/** Returns null for data that is truncated or has no orientation. */
function readOrientation(tiff: Buffer): number | null {
  if (tiff.length < 8) return null;
  const view = new DataView(tiff.buffer, tiff.byteOffset, tiff.length);
  const isLittleEndian = tiff.toString('latin1', 0, 2) === 'II';
  const directoryOffset = view.getUint32(4, isLittleEndian);
  const entriesStart = directoryOffset + 2;
  if (entriesStart > tiff.length) return null;
  const entryCount = view.getUint16(directoryOffset, isLittleEndian);
  const entriesEnd = Math.min(entriesStart + entryCount * ENTRY_BYTE_COUNT, tiff.length);
  for (
    let offset = entriesStart;
    offset + ENTRY_BYTE_COUNT <= entriesEnd;
    offset += ENTRY_BYTE_COUNT
  ) {
    if (view.getUint16(offset, isLittleEndian) === ORIENTATION_TAG) {
      return view.getUint16(offset + 8, isLittleEndian);
    }
  }
  return null;
}

/** Returns new EXIF data, or null if the image needs no rotation or mirroring. */
export function reduceExifToOrientation(tiff: Uint8Array): Buffer | null {
  const orientation = readOrientation(Buffer.from(tiff));
  if (orientation === null || orientation < 2 || orientation > 8) return null;
  const reducedTiff = Buffer.from(TEMPLATE_HEX, 'hex');
  reducedTiff.writeUInt16BE(orientation, TEMPLATE_VALUE_OFFSET);
  return reducedTiff;
}
