/** Precedes the EXIF data, which is a TIFF structure, in a JPEG segment. */
export const EXIF_IDENTIFIER = 'Exif\0\0';

const ORIENTATION_TAG = 0x0112;
const ENTRY_BYTE_COUNT = 12;

/** Returns null for data that is truncated or has no orientation. */
export function readExifOrientation(tiff: Buffer): number | null {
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
