import type { AttachmentContent } from '@/models/attachment';
import type { FileType } from '@/storage/EncryptedFileStore';

const EXTENSIONS_BY_MIME_TYPE: Record<string, string> = {
  'application/pdf': 'pdf',
  'audio/aac': 'aac',
  'audio/mp4': 'm4a',
  'audio/ogg': 'ogg',
  'audio/wav': 'wav',
  'audio/webm': 'webm',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/webp': 'webp',
  'text/plain': 'txt',
  'video/mp4': 'mp4',
  'video/quicktime': 'mov',
};
const NAME_EXTENSION_PATTERN = /\.([a-z0-9]{1,12})$/i;

/** The extension is the only part of a received name that reaches a path. */
export function getFileType(content: AttachmentContent): FileType {
  const { mimeType } = content;
  const nameExtension =
    content.kind === 'file' ? NAME_EXTENSION_PATTERN.exec(content.name)?.[1] : undefined;
  return { mimeType, extension: nameExtension ?? EXTENSIONS_BY_MIME_TYPE[mimeType] ?? 'bin' };
}
