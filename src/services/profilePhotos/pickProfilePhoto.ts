/** Turns a picked photo into a small JPEG without metadata. */
import { generateUuid } from '@/crypto/random';
import { AppError } from '@/models/AppError';
import { encodeBase64 } from '@/models/encoding';
import { MAX_PROFILE_PHOTO_SIZE_BYTES, type ProfilePhoto } from '@/models/profilePhoto';
import type { PickedFile, PickerSource } from '@/platform/MediaPicker';
import { removeImageMetadata } from '@/services/attachments/metadata/removeImageMetadata';
import { deleteItemFiles, type ItemDependencies } from '@/services/media/prepareItem';

export type ProfilePhotoSource = Extract<PickerSource, 'singlePhoto' | 'photoCamera'>;

/** In pixels. Each is tried in turn, until the photo fits in `MAX_PROFILE_PHOTO_SIZE_BYTES`. */
const MAX_DIMENSIONS = [480, 320, 160];

async function scalePhoto(
  { fileSystem, mediaPicker }: ItemDependencies,
  file: PickedFile,
  basePath: string,
): Promise<ProfilePhoto> {
  const draft = await file.createDraft(basePath);
  if (draft.kind !== 'photo') throw new Error(`the picked file's kind is ${draft.kind}`);
  for (const maxDimension of MAX_DIMENSIONS) {
    const outputPath = `${basePath}.${maxDimension}.jpg`;
    await mediaPicker.createPreview(draft, { outputPath, maxDimension });
    const sizeBytes = (await fileSystem.getFileSize(outputPath)) ?? Infinity;
    if (sizeBytes <= MAX_PROFILE_PHOTO_SIZE_BYTES) {
      const { bytes } = removeImageMetadata(await fileSystem.readBytes(outputPath, 0, sizeBytes));
      return { base64: encodeBase64(bytes) };
    }
  }
  throw new Error(`the scaled photo exceeds ${MAX_PROFILE_PHOTO_SIZE_BYTES} bytes`);
}

/** Resolves to null if the user cancels. It leaves no plaintext file. */
export async function pickProfilePhoto(
  dependencies: ItemDependencies,
  source: ProfilePhotoSource,
): Promise<ProfilePhoto | null> {
  const { crypto, fileSystem, mediaPicker } = dependencies;
  const itemId = generateUuid(crypto);
  try {
    const [file] = await mediaPicker.pickFiles(source);
    if (!file) return null;
    const basePath = `${fileSystem.temporaryDirectory}/${itemId}`;
    return await scalePhoto(dependencies, file, basePath).catch((cause: unknown) => {
      throw new AppError('profile_photo_unusable', 'scaling the picked file failed', { cause });
    });
  } finally {
    await deleteItemFiles(fileSystem, itemId);
    await mediaPicker.clearCache();
  }
}
