/** Turns a picked file into an item that can be shown and sent. */
import { generateUuid } from '@/crypto/random';
import { AppError } from '@/models/AppError';
import { MAX_ATTACHMENT_SIZE_BYTES, MAX_PREVIEW_SIZE_BYTES } from '@/models/attachment';
import type { PhotoDraft, VideoDraft } from '@/models/attachmentDraft';
import type { CryptoProvider } from '@/platform/CryptoProvider';
import type { FileSystem } from '@/platform/FileSystem';
import type { MediaDraft, MediaPicker, PickedFile } from '@/platform/MediaPicker';
import type { CrashLog } from '@/services/diagnostics/CrashLog';

/** In pixels. Each is tried in turn, until the preview fits in a message. */
const PREVIEW_DIMENSIONS = { photo: [48], video: [400, 240, 96] };

export interface ItemDependencies {
  crashLog: CrashLog;
  crypto: CryptoProvider;
  fileSystem: FileSystem;
  mediaPicker: MediaPicker;
}

export interface SelectedItem extends Pick<PickedFile, 'name' | 'mimeType'> {
  /** The prefix of the names of the item's temporary files. */
  id: string;
  sizeBytes: number;
  draft: MediaDraft;
  /** The photo, or the video's poster. */
  imageUri?: string;
}

function validateSize(sizeBytes: number): void {
  if (sizeBytes > MAX_ATTACHMENT_SIZE_BYTES) {
    throw new AppError(
      'file_too_large',
      `sizeBytes ${sizeBytes} exceeds ${MAX_ATTACHMENT_SIZE_BYTES}`,
    );
  }
}

/** A failure is logged, and the draft is then sent without a preview. */
async function addPreview(
  { crashLog, fileSystem, mediaPicker }: ItemDependencies,
  draft: PhotoDraft | VideoDraft,
): Promise<MediaDraft> {
  const outputPath = `${draft.path}.preview.jpg`;
  try {
    for (const maxDimension of PREVIEW_DIMENSIONS[draft.kind]) {
      const dimensions = await mediaPicker.createPreview(draft, { outputPath, maxDimension });
      const sizeBytes = (await fileSystem.getFileSize(outputPath)) ?? Infinity;
      if (sizeBytes <= MAX_PREVIEW_SIZE_BYTES) {
        return { ...draft, ...dimensions, previewPath: outputPath };
      }
      await fileSystem.deleteFile(outputPath);
    }
  } catch (error) {
    crashLog.recordError('media.createPreview', error);
  }
  return draft;
}

function getImagePath(draft: MediaDraft): string | undefined {
  if (draft.kind === 'file') return undefined;
  return draft.kind === 'photo' ? draft.path : draft.previewPath;
}

export async function deleteItemFiles(fileSystem: FileSystem, itemId: string): Promise<void> {
  const { temporaryDirectory } = fileSystem;
  for (const fileName of await fileSystem.listFileNames(temporaryDirectory)) {
    if (fileName.startsWith(itemId))
      await fileSystem.deleteFile(`${temporaryDirectory}/${fileName}`);
  }
}

/** Leaves no temporary file if it rejects. */
export async function prepareItem(
  dependencies: ItemDependencies,
  file: PickedFile,
): Promise<SelectedItem> {
  const { crypto, fileSystem } = dependencies;
  validateSize(file.sizeBytes ?? 0);
  const id = generateUuid(crypto);
  try {
    const pickedDraft = await file.createDraft(`${fileSystem.temporaryDirectory}/${id}`);
    const sizeBytes = (await fileSystem.getFileSize(pickedDraft.path)) ?? 0;
    validateSize(sizeBytes);
    const draft =
      pickedDraft.kind === 'file' ? pickedDraft : await addPreview(dependencies, pickedDraft);
    const imagePath = getImagePath(draft);
    const imageUri = imagePath && (await fileSystem.getUri(imagePath, 'image/jpeg'));
    return { id, name: file.name, mimeType: file.mimeType, sizeBytes, draft, imageUri };
  } catch (cause) {
    await deleteItemFiles(fileSystem, id);
    if (cause instanceof AppError) throw cause;
    throw new AppError('file_unreadable', 'importing the picked file failed', { cause });
  }
}
