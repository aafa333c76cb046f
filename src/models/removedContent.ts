import type { AttachmentContent, AttachmentKind } from './attachment';

/** What remains of a message whose file was removed to free space. It is never sent. */
export interface RemovedContent {
  kind: 'removed';
  originalKind: AttachmentKind;
  /** Empty if the message had none. */
  caption: string;
  /** Empty unless the message carried a named document. */
  fileName: string;
}

export function createRemovedContent(content: AttachmentContent): RemovedContent {
  return {
    kind: 'removed',
    originalKind: content.kind,
    caption: 'caption' in content ? content.caption : '',
    fileName: content.kind === 'file' ? content.name : '',
  };
}
