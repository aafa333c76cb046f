/** Reduces EXIF data, which is a TIFF structure, to its orientation. */
import { readExifOrientation } from '@/models/exifOrientation';

/** A big-endian TIFF header and one directory, whose only entry is the orientation. */
const TEMPLATE_HEX = '4d4d002a00000008' + '0001' + '011200030000000100000000' + '00000000';
const TEMPLATE_VALUE_OFFSET = 18;

/** Returns new EXIF data, or null if the image needs no rotation or mirroring. */
export function reduceExifToOrientation(tiff: Uint8Array): Buffer | null {
  const orientation = readExifOrientation(Buffer.from(tiff));
  if (orientation === null || orientation < 2 || orientation > 8) return null;
  const reducedTiff = Buffer.from(TEMPLATE_HEX, 'hex');
  reducedTiff.writeUInt16BE(orientation, TEMPLATE_VALUE_OFFSET);
  return reducedTiff;
}
