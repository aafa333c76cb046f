/** Validates a draft and turns it into message fields and a plaintext stream without metadata. */
import { AppError } from '@/models/AppError';
import {
  MAX_ATTACHMENT_SIZE_BYTES,
  MAX_CAPTION_LENGTH,
  MAX_PREVIEW_SIZE_BYTES,
  mimeTypeSchema,
  type Preview,
} from '@/models/attachment';
import type { AttachmentDraft } from '@/models/attachmentDraft';
import { encodeBase64 } from '@/models/encoding';
import { MAX_CHUNK_SIZE_BYTES } from '@/models/encryptedFile';
import { computeWaveform } from '@/models/waveform';
import type { FileSystem } from '@/platform/FileSystem';

import type { AttachmentContext } from './AttachmentContext';
import { removeImageMetadata, type SanitizedImage } from './metadata/removeImageMetadata';
import { analyzeVideo, applyPatches, type ByteSource, type Patch } from './metadata/videoMetadata';

const READ_BLOCK_SIZE_BYTES = 4 * MAX_CHUNK_SIZE_BYTES;
/** Images are processed in memory. Pickers scale photos to a small fraction of this. */
const MAX_IMAGE_SIZE_BYTES = 25 * 1024 * 1024;

type PlaintextStream = (consume: (block: Uint8Array) => Promise<void>) => Promise<void>;
type DraftDependencies = Pick<AttachmentContext, 'crashLog' | 'fileSystem'>;

export interface OpenedDraft {
  /** The fields of the message content that are computed from the draft. */
  fields: { mimeType: string; caption?: string; preview?: Preview; waveform?: number[] };
  /** The size before metadata is removed. */
  sizeBytes: number;
  streamPlaintext: PlaintextStream;
}

async function openSource(fileSystem: FileSystem, path: string): Promise<ByteSource> {
  const sizeBytes = await fileSystem.getFileSize(path);
  if (sizeBytes === null) throw new AppError('file_unreadable', 'path does not exist');
  if (sizeBytes > MAX_ATTACHMENT_SIZE_BYTES) {
    throw new AppError(
      'file_too_large',
      `file size ${sizeBytes} exceeds ${MAX_ATTACHMENT_SIZE_BYTES}`,
    );
  }
  return {
    sizeBytes,
    readBytes: (position, byteCount) => fileSystem.readBytes(path, position, byteCount),
  };
}

function createMemorySource(bytes: Uint8Array): ByteSource {
  return {
    sizeBytes: bytes.length,
    readBytes: (position, byteCount) =>
      Promise.resolve(bytes.subarray(position, position + byteCount)),
  };
}

function createStream(source: ByteSource, patches: Patch[] = []): PlaintextStream {
  return async (consume) => {
    for (let position = 0; position < source.sizeBytes; position += READ_BLOCK_SIZE_BYTES) {
      const byteCount = Math.min(READ_BLOCK_SIZE_BYTES, source.sizeBytes - position);
      const block = await source.readBytes(position, byteCount);
      applyPatches(block, position, patches);
      await consume(block);
    }
  };
}

async function readImage(source: ByteSource): Promise<SanitizedImage> {
  if (source.sizeBytes > MAX_IMAGE_SIZE_BYTES) {
    throw new AppError(
      'photo_unsupported',
      `image size ${source.sizeBytes} exceeds ${MAX_IMAGE_SIZE_BYTES}`,
    );
  }
  return removeImageMetadata(await source.readBytes(0, source.sizeBytes));
}

/** An unusable preview is logged and left out, so that the attachment is still sent. */
async function readPreview(
  { crashLog, fileSystem }: DraftDependencies,
  previewPath: string | undefined,
): Promise<Preview | undefined> {
  if (previewPath === undefined) return undefined;
  try {
    const { mimeType, bytes } = await readImage(await openSource(fileSystem, previewPath));
    if (bytes.length > MAX_PREVIEW_SIZE_BYTES) {
      throw new AppError(
        'file_too_large',
        `preview size ${bytes.length} exceeds ${MAX_PREVIEW_SIZE_BYTES}`,
      );
    }
    return { mimeType, base64: encodeBase64(bytes) };
  } catch (error) {
    crashLog.recordError('attachments.readPreview', error);
    return undefined;
  }
}

function parseCaption(input = ''): string {
  const caption = input.trim();
  if (caption.length > MAX_CAPTION_LENGTH) {
    throw new AppError(
      'message_too_long',
      `caption length ${caption.length} exceeds ${MAX_CAPTION_LENGTH}`,
    );
  }
  return caption;
}

function normalizeMimeType(input: string | null): string {
  const essence = input?.split(';')[0]?.trim().toLowerCase();
  return mimeTypeSchema.catch('application/octet-stream').parse(essence);
}

export async function openDraft(
  dependencies: DraftDependencies,
  draft: AttachmentDraft,
): Promise<OpenedDraft> {
  const source = await openSource(dependencies.fileSystem, draft.path);
  const { sizeBytes } = source;
  switch (draft.kind) {
    case 'photo': {
      const { mimeType, bytes } = await readImage(source);
      const preview = await readPreview(dependencies, draft.previewPath);
      const fields = { mimeType, preview, caption: parseCaption(draft.caption) };
      return { fields, sizeBytes, streamPlaintext: createStream(createMemorySource(bytes)) };
    }
    case 'video': {
      const { mimeType, patches } = await analyzeVideo(source);
      const preview = await readPreview(dependencies, draft.previewPath);
      const fields = { mimeType, preview, caption: parseCaption(draft.caption) };
      return { fields, sizeBytes, streamPlaintext: createStream(source, patches) };
    }
    case 'file': {
      const mimeType = normalizeMimeType(draft.mimeType);
      const fields = { mimeType, caption: parseCaption(draft.caption) };
      return { fields, sizeBytes, streamPlaintext: createStream(source) };
    }
    case 'voice':
    case 'ptt': {
      const mimeType = normalizeMimeType(draft.mimeType);
      const fields = { mimeType, waveform: computeWaveform(draft.levels) };
      return { fields, sizeBytes, streamPlaintext: createStream(source) };
    }
  }
}
