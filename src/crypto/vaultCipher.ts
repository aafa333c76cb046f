/** The Vault's ciphertexts, in base64. Associated data binds each one to its role and note id. */
import { decodeBase64, decodeUtf8, encodeBase64, encodeUtf8 } from '@/models/encoding';
import type { NoteDraft, VaultNote } from '@/models/vault';
import type { CryptoProvider } from '@/platform/CryptoProvider';

import { decryptWithEmbeddedNonce, encryptWithRandomNonce } from './aead';
import { encodeContext } from './keyDerivation';

const KEY_PURPOSE = 'vault/key';
const NOTE_PURPOSE_PREFIX = 'vault/note/';
const DRAFT_PURPOSE = 'vault/draft';

export function wrapNotesKey(
  crypto: CryptoProvider,
  wrappingKey: Uint8Array,
  notesKey: Uint8Array,
): string {
  const context = encodeContext(KEY_PURPOSE);
  return encodeBase64(encryptWithRandomNonce(crypto, wrappingKey, notesKey, context));
}

/** Throws `decryption_failed` if `wrappingKey` is wrong. */
export function unwrapNotesKey(
  crypto: CryptoProvider,
  wrappingKey: Uint8Array,
  wrappedNotesKey: string,
): Uint8Array {
  const context = encodeContext(KEY_PURPOSE);
  return decryptWithEmbeddedNonce(crypto, wrappingKey, decodeBase64(wrappedNotesKey), context);
}

export class NoteCipher {
  constructor(
    private readonly crypto: CryptoProvider,
    private readonly notesKey: Uint8Array,
  ) {}

  encryptNote(note: VaultNote): string {
    return this.encryptJson(NOTE_PURPOSE_PREFIX + note.id, note);
  }

  decryptNote(noteId: string, ciphertext: string): VaultNote {
    return this.decryptJson(NOTE_PURPOSE_PREFIX + noteId, ciphertext) as VaultNote;
  }

  encryptDraft(draft: NoteDraft): string {
    return this.encryptJson(DRAFT_PURPOSE, draft);
  }

  decryptDraft(ciphertext: string): NoteDraft {
    return this.decryptJson(DRAFT_PURPOSE, ciphertext) as NoteDraft;
  }

  private encryptJson(purpose: string, value: unknown): string {
    const plaintext = encodeUtf8(JSON.stringify(value));
    const context = encodeContext(purpose);
    return encodeBase64(encryptWithRandomNonce(this.crypto, this.notesKey, plaintext, context));
  }

  private decryptJson(purpose: string, ciphertext: string): unknown {
    const bytes = decodeBase64(ciphertext);
    const plaintext = decryptWithEmbeddedNonce(
      this.crypto,
      this.notesKey,
      bytes,
      encodeContext(purpose),
    );
    return JSON.parse(decodeUtf8(plaintext));
  }
}
