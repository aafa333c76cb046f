import type { PhotoDraft, VideoDraft } from '@/models/attachmentDraft';
import type { Dimensions } from '@/models/dimensions';
import type { FileSystem } from '@/platform/FileSystem';
import type {
  MediaDraft,
  MediaPicker,
  PickedFile,
  PickerSource,
  PreviewOptions,
} from '@/platform/MediaPicker';

export interface FakeFile {
  kind: MediaDraft['kind'];
  name: string;
  mimeType?: string;
  bytes: Uint8Array;
  /** The size that the picker reports, if it is not that of `bytes`. */
  sizeBytes?: number;
}

const DRAFT_FIELDS = { width: 32, height: 24, durationMs: 12_000, mimeType: 'application/pdf' };

export class FakeMediaPicker implements MediaPicker {
  /** What the user picks. An empty array is a cancellation. */
  files: FakeFile[] = [];
  /** The contents of a preview. While it is unset, `createPreview` rejects. */
  renderPreview?: (maxDimension: number) => Uint8Array;
  hasCachedCopies = false;
  readonly openedSources: PickerSource[] = [];

  constructor(private readonly fileSystem: FileSystem) {}

  pickFiles(source: PickerSource): Promise<PickedFile[]> {
    this.openedSources.push(source);
    this.hasCachedCopies = true;
    return Promise.resolve(
      this.files.map(({ kind, name, mimeType = null, bytes, sizeBytes = bytes.length }) => ({
        name,
        mimeType,
        sizeBytes,
        createDraft: async (path) => {
          await this.fileSystem.appendBytes(path, bytes);
          return { ...DRAFT_FIELDS, kind, name, path };
        },
      })),
    );
  }

  async createPreview(
    { width, height }: PhotoDraft | VideoDraft,
    { outputPath, maxDimension }: PreviewOptions,
  ): Promise<Dimensions> {
    if (!this.renderPreview) throw new Error('renderPreview is not set');
    await this.fileSystem.appendBytes(outputPath, this.renderPreview(maxDimension));
    return { width, height };
  }

  clearCache(): Promise<void> {
    this.hasCachedCopies = false;
    return Promise.resolve();
  }
}
