/** What a picker or a recorder hands over for sending. */

interface DraftFile {
  /** A file directly inside `FileSystem.temporaryDirectory`. */
  path: string;
}

interface VisualDraft extends DraftFile {
  caption?: string;
  /** In pixels as displayed, after any rotation; 0 if unknown. */
  width: number;
  height: number;
  /** A temporary image file. It is left out if it exceeds `MAX_PREVIEW_SIZE_BYTES`. */
  previewPath?: string;
}

export interface PhotoDraft extends VisualDraft {
  kind: 'photo';
}

export interface VideoDraft extends VisualDraft {
  kind: 'video';
  durationMs: number;
}

export interface FileDraft extends DraftFile {
  kind: 'file';
  caption?: string;
  name: string;
  mimeType: string | null;
}

export interface AudioDraft extends DraftFile {
  kind: 'voice' | 'ptt';
  mimeType: string;
  durationMs: number;
  /** Any number of evenly spaced audio levels from 0 to 1. */
  levels: number[];
}

export type AttachmentDraft = PhotoDraft | VideoDraft | FileDraft | AudioDraft;
