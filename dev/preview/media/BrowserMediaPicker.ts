import { AppError } from '@/models/AppError';
import type { PhotoDraft, VideoDraft } from '@/models/attachmentDraft';
import { type Dimensions, limitDimensions } from '@/models/dimensions';
import type { FileSystem } from '@/platform/FileSystem';
import {
  MAX_PHOTO_DIMENSION,
  type MediaDraft,
  type MediaPicker,
  PHOTO_JPEG_QUALITY,
  type PickedFile,
  type PickerSource,
  PREVIEW_JPEG_QUALITY,
  type PreviewOptions,
} from '@/platform/MediaPicker';

import { encodeJpeg } from './encodeJpeg';

const ACCEPTED_TYPES: Record<PickerSource, string> = {
  library: 'image/*,video/*',
  singlePhoto: 'image/*',
  photoCamera: 'image/*',
  videoCamera: 'video/*',
  documents: '',
};

function openFileChooser(source: PickerSource): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = ACCEPTED_TYPES[source];
  input.multiple = source === 'library' || source === 'documents';
  if (source === 'photoCamera' || source === 'videoCamera')
    input.setAttribute('capture', 'environment');
  return new Promise((resolve) => {
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

/** The browser applies the EXIF orientation, so the image is upright. */
async function loadImage(uri: string): Promise<HTMLImageElement> {
  const image = document.createElement('img');
  image.src = uri;
  await image.decode().catch((cause: unknown) => {
    throw new AppError('photo_unsupported', 'Decoding the image failed.', { cause });
  });
  return image;
}

/** Resolves when the first frame can be drawn. */
function loadVideo(uri: string): Promise<HTMLVideoElement> {
  const video = document.createElement('video');
  return new Promise((resolve, reject) => {
    video.onloadedmetadata = () => {
      video.width = video.videoWidth;
      video.height = video.videoHeight;
      video.currentTime = 0.001;
    };
    video.onseeked = () => resolve(video);
    video.onerror = () => reject(new AppError('video_unsupported', 'Decoding the video failed.'));
    video.src = uri;
  });
}

/** Picks with the browser's file chooser, and scales with a canvas. */
export class BrowserMediaPicker implements MediaPicker {
  constructor(
    private readonly fileSystem: FileSystem,
    private readonly chooseFiles = openFileChooser,
  ) {}

  async pickFiles(source: PickerSource): Promise<PickedFile[]> {
    const files = await this.chooseFiles(source);
    return files.map((file): PickedFile => {
      const { name, size, type: mimeType } = file;
      if (source === 'documents') {
        return {
          name,
          mimeType,
          sizeBytes: size,
          createDraft: (path) => this.importDocument(file, path),
        };
      }
      return mimeType.startsWith('video/')
        ? { name, mimeType, sizeBytes: size, createDraft: (path) => this.importVideo(file, path) }
        : { name, mimeType, sizeBytes: null, createDraft: (path) => this.importPhoto(file, path) };
    });
  }

  async createPreview(
    { kind, path }: PhotoDraft | VideoDraft,
    { outputPath, maxDimension }: PreviewOptions,
  ): Promise<Dimensions> {
    const frame =
      kind === 'photo'
        ? await loadImage(await this.fileSystem.getUri(path, 'image/jpeg'))
        : await loadVideo(await this.fileSystem.getUri(path, 'video/mp4'));
    const jpeg = await encodeJpeg(
      frame,
      limitDimensions(frame, maxDimension),
      PREVIEW_JPEG_QUALITY,
    );
    await this.fileSystem.appendBytes(outputPath, jpeg);
    return { width: frame.width, height: frame.height };
  }

  /** The file chooser makes no copies. */
  clearCache(): Promise<void> {
    return Promise.resolve();
  }

  private async importDocument(file: File, path: string): Promise<MediaDraft> {
    await this.fileSystem.appendBytes(path, new Uint8Array(await file.arrayBuffer()));
    return { kind: 'file', path, name: file.name, mimeType: file.type };
  }

  private async importVideo(file: File, path: string): Promise<MediaDraft> {
    await this.importDocument(file, path);
    const { width, height, duration } = await loadVideo(
      await this.fileSystem.getUri(path, file.type),
    );
    return { kind: 'video', path, width, height, durationMs: duration * 1000 };
  }

  private async importPhoto(file: File, path: string): Promise<MediaDraft> {
    const uri = URL.createObjectURL(file);
    const image = await loadImage(uri).finally(() => URL.revokeObjectURL(uri));
    const dimensions = limitDimensions(image, MAX_PHOTO_DIMENSION);
    await this.fileSystem.appendBytes(
      path,
      await encodeJpeg(image, dimensions, PHOTO_JPEG_QUALITY),
    );
    return { kind: 'photo', path, ...dimensions };
  }
}
