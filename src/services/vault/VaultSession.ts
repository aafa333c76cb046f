import { createStore } from 'zustand/vanilla';

import { generateUuid } from '@/crypto/random';
import { NoteCipher } from '@/crypto/vaultCipher';
import { AppError } from '@/models/AppError';
import { type NoteDraft, parseNoteContent, type VaultNote } from '@/models/vault';
import type { Transaction } from '@/storage/Transaction';

import type { DraftBuffer } from './DraftBuffer';
import { vaultNoteIdsRecord, vaultNoteRecords } from './records';
import type { VaultDependencies } from './VaultDependencies';

interface VaultContent {
  /** The most recently saved note comes first. */
  notes: VaultNote[];
  draft: NoteDraft | null;
}

const NO_CONTENT: VaultContent = { notes: [], draft: null };

async function readOtherNoteIds(transaction: Transaction, excludedId: string): Promise<string[]> {
  const noteIds = (await transaction.get(vaultNoteIdsRecord)) ?? [];
  return noteIds.filter((noteId) => noteId !== excludedId);
}

/** The notes key and the decrypted notes, from one unlock until the next lock. */
export class VaultSession {
  readonly store = createStore<VaultContent>(() => NO_CONTENT);
  private isClosed = false;

  constructor(
    private readonly dependencies: VaultDependencies & { draftBuffer: DraftBuffer },
    private readonly notesKey: Uint8Array,
  ) {}

  /** A corrupt note is reported, kept and skipped. */
  async loadContent(): Promise<void> {
    const { database, draftBuffer } = this.dependencies;
    const noteIds = (await database.get(vaultNoteIdsRecord)) ?? [];
    const encryptedNotes = await database.getReadable(
      noteIds.map((noteId) => vaultNoteRecords.getKey(noteId)),
    );
    const encryptedDraft = await draftBuffer.readCiphertext();
    const cipher = this.createCipher();
    this.store.setState({
      notes: encryptedNotes.map(({ id, ciphertext }) => cipher.decryptNote(id, ciphertext)),
      draft: encryptedDraft === undefined ? null : cipher.decryptDraft(encryptedDraft),
    });
  }

  close(): void {
    this.isClosed = true;
    this.notesKey.fill(0);
    this.store.setState(NO_CONTENT);
  }

  /** `close` zeroes the returned array, so it must not be kept across an `await`. */
  getNotesKey(): Uint8Array {
    this.assertOpen();
    return this.notesKey;
  }

  /** Keeps unsaved text, encrypted, across a lock or a restart. */
  updateDraft(draft: NoteDraft): void {
    // A keystroke can arrive between the lock and the removal of the editor.
    if (this.isClosed) return;
    this.dependencies.draftBuffer.scheduleWrite(this.createCipher().encryptDraft(draft));
    this.store.setState({ draft });
  }

  async discardDraft(): Promise<void> {
    const { database, draftBuffer } = this.dependencies;
    this.assertOpen();
    await database.runTransaction((transaction) => draftBuffer.removeDraft(transaction));
    this.store.setState({ draft: null });
  }

  /** Creates or replaces a note, and removes the draft in the same transaction. */
  async saveNote(draft: NoteDraft): Promise<VaultNote> {
    const { clock, crypto, database, draftBuffer } = this.dependencies;
    const id = draft.noteId ?? generateUuid(crypto);
    const note = { ...parseNoteContent(draft), id, updatedAt: clock.getWallTimeMs() };
    const ciphertext = this.createCipher().encryptNote(note);
    await database.runTransaction(async (transaction) => {
      transaction.set(vaultNoteRecords.getKey(id), { id, ciphertext });
      transaction.set(vaultNoteIdsRecord, [id, ...(await readOtherNoteIds(transaction, id))]);
      draftBuffer.removeDraft(transaction);
    });
    if (!this.isClosed) {
      this.store.setState({ notes: [note, ...this.getOtherNotes(id)], draft: null });
    }
    return note;
  }

  /** Also removes the draft, because a note is deleted from its editor. */
  async deleteNote(noteId: string): Promise<void> {
    const { database, draftBuffer } = this.dependencies;
    this.assertOpen();
    await database.runTransaction(async (transaction) => {
      transaction.remove(vaultNoteRecords.getKey(noteId));
      transaction.set(vaultNoteIdsRecord, await readOtherNoteIds(transaction, noteId));
      draftBuffer.removeDraft(transaction);
    });
    this.store.setState({ notes: this.getOtherNotes(noteId), draft: null });
  }

  private getOtherNotes(excludedId: string): VaultNote[] {
    return this.store.getState().notes.filter(({ id }) => id !== excludedId);
  }

  private createCipher(): NoteCipher {
    return new NoteCipher(this.dependencies.crypto, this.getNotesKey());
  }

  private assertOpen(): void {
    if (this.isClosed) throw new AppError('vault_locked', 'the Vault session is closed');
  }
}
