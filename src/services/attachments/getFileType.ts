import { format } from 'date-fns/format';

import type { AttachmentContent } from '@/models/attachment';
import type { Message } from '@/models/message';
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

/** A document keeps its name. Any other file is named after the time of its message. */
export function getFileType({ content, sentAt }: Message<AttachmentContent>): Required<FileType> {
  const { mimeType } = content;
  const name = content.kind === 'file' ? content.name : '';
  return {
    mimeType,
    extension: NAME_EXTENSION_PATTERN.exec(name)?.[1] ?? EXTENSIONS_BY_MIME_TYPE[mimeType] ?? 'bin',
    baseName:
      name.replace(NAME_EXTENSION_PATTERN, '') ||
      `Porchlight-${format(sentAt, 'yyyy-MM-dd-HHmmss')}`,
  };
}
