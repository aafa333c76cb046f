import type { FileDraft, PhotoDraft, VideoDraft } from '@/models/attachmentDraft';
import type { Dimensions } from '@/models/dimensions';

/** In pixels. */
export const MAX_PHOTO_DIMENSION = 1600;
export const PHOTO_JPEG_QUALITY = 0.8;
export const PREVIEW_JPEG_QUALITY = 0.5;

/** `singlePhoto` is the library, limited to one photo. */
export type PickerSource = 'library' | 'singlePhoto' | 'photoCamera' | 'videoCamera' | 'documents';
export type MediaDraft = PhotoDraft | VideoDraft | FileDraft;

export interface PickedFile {
  /** For display only. It can be empty. */
  name: string;
  /** The type of the original, which a scaled photo may no longer have. */
  mimeType: string | null;
  /** Null if it is unknown until `createDraft` has run. */
  sizeBytes: number | null;
  /** Stores the file at `basePath`, plus an extension if it needs one. A photo is scaled down. */
  createDraft(basePath: string): Promise<MediaDraft>;
}

export interface PreviewOptions {
  outputPath: string;
  /** In pixels. */
  maxDimension: number;
}

/** The system's camera, photo library and document picker. */
export interface MediaPicker {
  /** Resolves to an empty array if the user cancels. A camera source needs its permissions first. */
  pickFiles(source: PickerSource): Promise<PickedFile[]>;
  /** Writes a small upright JPEG, and resolves to the upright dimensions of `draft`. */
  createPreview(draft: PhotoDraft | VideoDraft, options: PreviewOptions): Promise<Dimensions>;
  /** Deletes the copies that the other methods left outside `FileSystem.temporaryDirectory`. */
  clearCache(): Promise<void>;
}
