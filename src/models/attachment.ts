/** The contents of messages that carry a file, and their limits. */
import { z } from 'zod/v3';

import { encryptedFileSchema, MAX_CHUNK_SIZE_BYTES } from './encryptedFile';
import { sha256Schema } from './identity';
import { MAX_UNNORMALIZED_LENGTH, normalizeLabel } from './label';
import type { PayloadType } from './payload';

export const MAX_ATTACHMENT_SIZE_BYTES = 100 * 1024 * 1024;
/** On mobile data, a larger download waits for a tap. */
export const MAX_SMALL_FILE_SIZE_BYTES = 2 * 1024 * 1024;
/** A preview travels inside the message, so later texts wait for it. */
export const MAX_PREVIEW_SIZE_BYTES = 12 * 1024;
/** In UTF-16 code units. */
export const MAX_CAPTION_LENGTH = 2_000;
export const MAX_WAVEFORM_LENGTH = 48;
export const MAX_WAVEFORM_LEVEL = 99;
/** In Unicode code points. */
const MAX_FILE_NAME_LENGTH = 200;
const RETAINED_NAME_SUFFIX_LENGTH = 20;

/** Shortens the middle of a long name, so that its extension stays. */
function normalizeFileName(input: string): string {
  const codePoints = [...normalizeLabel(input)];
  const excessLength = codePoints.length - MAX_FILE_NAME_LENGTH;
  if (excessLength > 0) {
    codePoints.splice(
      MAX_FILE_NAME_LENGTH - RETAINED_NAME_SUFFIX_LENGTH - 1,
      excessLength + 1,
      '…',
    );
  }
  return codePoints.join('');
}

export const mimeTypeSchema = z.string().regex(/^[\w.+-]{1,64}\/[\w.+-]{1,128}$/);
const imageMimeTypeSchema = z.enum(['image/jpeg', 'image/png', 'image/webp']);
const videoMimeTypeSchema = z.enum(['video/mp4', 'video/quicktime']);
export type ImageMimeType = z.infer<typeof imageMimeTypeSchema>;
export type VideoMimeType = z.infer<typeof videoMimeTypeSchema>;

const attachmentSchema = encryptedFileSchema.pick({ formatVersion: true, key: true }).extend({
  blobKey: z.string().uuid(),
  chunkSizeBytes: z.literal(MAX_CHUNK_SIZE_BYTES),
  sizeBytes: z.number().int().min(0).max(MAX_ATTACHMENT_SIZE_BYTES),
  /** The hash of the plaintext, in hex. */
  sha256: sha256Schema,
});

const previewSchema = z.object({
  mimeType: imageMimeTypeSchema,
  base64: z
    .string()
    .max((MAX_PREVIEW_SIZE_BYTES / 3) * 4)
    .regex(/^[A-Za-z0-9+/]+=*$/),
});
export type Preview = z.infer<typeof previewSchema>;

const measurementSchema = z.number().nonnegative().safe().transform(Math.round);
const captionSchema = z.string().max(MAX_CAPTION_LENGTH);

const visualFields = {
  attachment: attachmentSchema,
  caption: captionSchema,
  /** In pixels as displayed, or 0 if unknown. */
  width: measurementSchema,
  height: measurementSchema,
  preview: previewSchema.optional(),
};

const audioFields = {
  attachment: attachmentSchema,
  mimeType: mimeTypeSchema.startsWith('audio/'),
  durationMs: measurementSchema,
  waveform: z.array(z.number().int().min(0).max(MAX_WAVEFORM_LEVEL)).max(MAX_WAVEFORM_LENGTH),
};

export const attachmentContentSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('photo'), mimeType: imageMimeTypeSchema, ...visualFields }),
  z.object({
    kind: z.literal('video'),
    mimeType: videoMimeTypeSchema,
    durationMs: measurementSchema,
    ...visualFields,
  }),
  z.object({
    kind: z.literal('file'),
    attachment: attachmentSchema,
    mimeType: mimeTypeSchema,
    caption: captionSchema,
    /** It can be empty, and can contain path separators. */
    name: z.string().max(MAX_UNNORMALIZED_LENGTH).transform(normalizeFileName),
  }),
  z.object({ kind: z.literal('voice'), ...audioFields }),
  z.object({ kind: z.literal('ptt'), ...audioFields }),
]);

export type AttachmentContent = z.infer<typeof attachmentContentSchema>;
export type AttachmentKind = AttachmentContent['kind'];
export type PhotoContent = Extract<AttachmentContent, { kind: 'photo' }>;
export type VideoContent = Extract<AttachmentContent, { kind: 'video' }>;
export type FileContent = Extract<AttachmentContent, { kind: 'file' }>;
export type VisualContent = PhotoContent | VideoContent;
export type MediaContent = VisualContent | FileContent;
export type AudioContent = Extract<AttachmentContent, { kind: 'voice' | 'ptt' }>;

export function isAttachmentContent(content: { kind: string }): content is AttachmentContent {
  return attachmentContentSchema.optionsMap.has(content.kind);
}

export function isMediaContent(content: { kind: string }): content is MediaContent {
  return ['photo', 'video', 'file'].includes(content.kind);
}

export function getPreviewUri({ mimeType, base64 }: Preview): string {
  return `data:${mimeType};base64,${base64}`;
}

/** The recipient has downloaded or deleted the attachment, so the sender can delete its blobs. */
export const ATTACHMENT_RELEASE_PAYLOAD: PayloadType<{ blobKey: string }> = {
  name: 'attachment_release',
  schema: attachmentSchema.pick({ blobKey: true }),
};
