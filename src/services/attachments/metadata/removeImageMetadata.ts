import { AppError } from '@/models/AppError';
import type { ImageMimeType } from '@/models/attachment';

import { removeJpegMetadata } from './jpeg';
import { removePngMetadata } from './png';
import { removeWebpMetadata } from './webp';

export interface SanitizedImage {
  mimeType: ImageMimeType;
  bytes: Uint8Array;
}

/**
 * Keeps only the pixels, their colour space and the orientation. The type comes from the bytes,
 * because pickers misreport it. Throws `photo_unsupported` for another format or damaged data.
 */
export function removeImageMetadata(bytes: Uint8Array): SanitizedImage {
  const image = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const signature = image.toString('latin1', 0, 12);
  if (signature.startsWith('\xff\xd8\xff')) {
    return { mimeType: 'image/jpeg', bytes: removeJpegMetadata(image) };
  }
  if (signature.startsWith('\x89PNG\r\n\x1a\n')) {
    return { mimeType: 'image/png', bytes: removePngMetadata(image) };
  }
  if (signature.startsWith('RIFF') && signature.startsWith('WEBP', 8)) {
    return { mimeType: 'image/webp', bytes: removeWebpMetadata(image) };
  }
  throw new AppError('photo_unsupported', 'the signature is not that of JPEG, PNG or WebP');
}
