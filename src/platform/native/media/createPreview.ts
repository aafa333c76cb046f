/** Makes the small JPEG of a photo or video that travels inside its message. */
import { read } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { createThumbnail } from 'react-native-create-thumbnail';
import { type Image, Images } from 'react-native-nitro-image';

import type { PhotoDraft, VideoDraft } from '@/models/attachmentDraft';
import { type Dimensions, limitDimensions } from '@/models/dimensions';
import { EXIF_IDENTIFIER, readExifOrientation } from '@/models/exifOrientation';
import { PREVIEW_JPEG_QUALITY, type PreviewOptions } from '@/platform/MediaPicker';

/** The picker writes a minimal EXIF segment at the start of a scaled photo. */
const HEADER_BYTE_COUNT = 4096;
const MIRRORED_ORIENTATIONS = [2, 4, 5, 7];
/** Clockwise, after mirroring. */
const DEGREES_BY_ORIENTATION: Record<number, number> = {
  3: 180,
  4: 180,
  5: 270,
  6: 90,
  7: 90,
  8: 270,
};

async function readOrientation(path: string): Promise<number | null> {
  const header = Buffer.from(await read(path, HEADER_BYTE_COUNT, 0, 'base64'), 'base64');
  const offset = header.indexOf(EXIF_IDENTIFIER);
  return offset < 0 ? null : readExifOrientation(header.subarray(offset + EXIF_IDENTIFIER.length));
}

async function loadUprightPhoto({ path }: PhotoDraft): Promise<Image> {
  const image = await Images.loadFromFileAsync(path);
  // UIImage applies the EXIF orientation, and Android's BitmapFactory ignores it.
  const orientation = Platform.OS === 'android' ? await readOrientation(path) : null;
  if (orientation === null) return image;
  const mirroredImage = MIRRORED_ORIENTATIONS.includes(orientation)
    ? await image.mirrorHorizontallyAsync()
    : image;
  const degrees = DEGREES_BY_ORIENTATION[orientation];
  return degrees ? mirroredImage.rotateAsync(degrees) : mirroredImage;
}

async function loadFirstFrame({ path, width, height }: VideoDraft): Promise<Image> {
  // On Android, a dimension of 0 raises an exception that the library does not catch.
  if (width === 0 || height === 0) throw new Error(`video dimensions are ${width}x${height}`);
  const thumbnail = await createThumbnail({
    // Android treats a bare path as a remote URL, and iOS treats a file URL as a path.
    url: Platform.OS === 'android' ? `file://${path}` : path,
    // Android before 8.1 stretches the frame to exactly these dimensions.
    maxWidth: width,
    maxHeight: height,
  });
  return Images.loadFromFileAsync(thumbnail.path.replace('file://', ''));
}

export async function createPreview(
  draft: PhotoDraft | VideoDraft,
  { outputPath, maxDimension }: PreviewOptions,
): Promise<Dimensions> {
  const image = await (draft.kind === 'photo' ? loadUprightPhoto(draft) : loadFirstFrame(draft));
  const { width, height } = limitDimensions(image, maxDimension);
  const preview = await image.resizeAsync(width, height);
  await preview.saveToFileAsync(outputPath, 'jpg', PREVIEW_JPEG_QUALITY * 100);
  return { width: image.width, height: image.height };
}
