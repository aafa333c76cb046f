/** The Vault's types and input rules. Lengths are in Unicode code points. */
import { AppError } from './AppError';
import type { Argon2Cost } from './argon2';

export const PIN_LENGTH = 6;
export const MAX_NOTE_TITLE_LENGTH = 120;
export const MAX_NOTE_BODY_LENGTH = 20_000;

/** What is needed, besides the PIN, to recover the notes key. Bytes are base64. */
export interface VaultHeader {
  version: number;
  salt: string;
  cost: Argon2Cost;
  wrappedNotesKey: string;
}

export interface NoteContent {
  title: string;
  body: string;
}

export interface VaultNote extends NoteContent {
  id: string;
  updatedAt: number;
}

/** The editor's unsaved text. It can exceed the limits. */
export interface NoteDraft extends NoteContent {
  /** Undefined for a new note. */
  noteId?: string;
}

export function countCodePoints(text: string): number {
  return [...text].length;
}

export function validatePin(pin: string): void {
  if (pin.length !== PIN_LENGTH || /\D/.test(pin)) {
    throw new AppError('vault_pin_malformed', `pin must be ${PIN_LENGTH} ASCII digits`);
  }
}

/** Returns `title` as one trimmed line and `body` as typed. It never truncates either. */
export function parseNoteContent({ title, body }: NoteContent): NoteContent {
  if (countCodePoints(title) > MAX_NOTE_TITLE_LENGTH) {
    throw new AppError('note_title_too_long', `title exceeds ${MAX_NOTE_TITLE_LENGTH} code points`);
  }
  if (countCodePoints(body) > MAX_NOTE_BODY_LENGTH) {
    throw new AppError('note_body_too_long', `body exceeds ${MAX_NOTE_BODY_LENGTH} code points`);
  }
  if (title.trim() === '' && body.trim() === '') {
    throw new AppError('note_empty', 'title and body are both blank');
  }
  return { title: title.replace(/\s+/g, ' ').trim(), body };
}
