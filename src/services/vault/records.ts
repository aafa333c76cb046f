/** Records under `vault/` belong in a backup. Those under `vaultLocal/` stay on this phone. */
import type { VaultHeader } from '@/models/vault';
import {
  defineCollection,
  defineRecord,
  getLastKeyPart,
  READ_AS_ABSENT,
} from '@/storage/recordKeys';

export interface EncryptedNote {
  id: string;
  ciphertext: string;
}

export interface PinAttempts {
  failureCount: number;
  /** Set during a lockout. */
  lockoutStartUptimeMs?: number;
}

export const vaultHeaderRecord = defineRecord<VaultHeader>('vault/header');
/** The most recently saved note comes first. */
export const vaultNoteIdsRecord = defineRecord<string[]>('vault/noteIds', {
  rebuild: async (database) => (await database.listKeys(vaultNoteRecords)).map(getLastKeyPart),
});
export const vaultNoteRecords = defineCollection<EncryptedNote>('vault/notes');
export const vaultDraftRecord = defineRecord<string>('vault/draft');

export const pinAttemptsRecord = defineRecord<PinAttempts>('vaultLocal/pinAttempts');
/** The notes key, wrapped by the key in the biometry-bound keychain entry. */
export const biometricKeyRecord = defineRecord<string>('vaultLocal/biometricKey', READ_AS_ABSENT);
