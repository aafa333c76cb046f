import { createStore } from 'zustand/vanilla';

import { generateKey } from '@/crypto/random';
import { unwrapNotesKey, wrapNotesKey } from '@/crypto/vaultCipher';
import { AppError } from '@/models/AppError';
import { decodeBase64, encodeBase64 } from '@/models/encoding';
import type { BiometricPrompt, BiometryType } from '@/platform/BiometricStore';

import { biometricKeyRecord } from './records';
import type { VaultDependencies } from './VaultDependencies';

interface BiometricState {
  /** Null if the phone offers no biometrics at present. */
  biometryType: BiometryType | null;
  isEnabled: boolean;
}

/**
 * Keeps a second copy of the notes key, wrapped by a random key in the biometry-bound keychain
 * entry. The copy does not depend on the PIN, so a PIN change leaves the keychain untouched.
 */
export class BiometricUnlock {
  readonly store = createStore<BiometricState>(() => ({ biometryType: null, isEnabled: false }));

  constructor(private readonly dependencies: VaultDependencies) {}

  async start(): Promise<void> {
    const [wrappedNotesKey] = await this.dependencies.database.getReadable([biometricKeyRecord]);
    this.store.setState({ isEnabled: wrappedNotesKey !== undefined });
    this.refreshBiometryType();
  }

  refreshBiometryType(): void {
    const { biometricStore, crashLog } = this.dependencies;
    crashLog.runInBackground(
      'vault.getBiometryType',
      biometricStore
        .getBiometryType()
        .then((biometryType) => this.store.setState({ biometryType })),
    );
  }

  /** Resolves to false if the user cancels. */
  async saveNotesKey(notesKey: Uint8Array, prompt: BiometricPrompt): Promise<boolean> {
    const { biometricStore, crypto, database } = this.dependencies;
    const wrappingKey = generateKey(crypto);
    const wrappedNotesKey = wrapNotesKey(crypto, wrappingKey, notesKey);
    if (!(await biometricStore.writeSecret(encodeBase64(wrappingKey), prompt))) return false;
    await database.runTransaction((transaction) =>
      transaction.set(biometricKeyRecord, wrappedNotesKey),
    );
    this.store.setState({ isEnabled: true });
    return true;
  }

  /** Resolves to null if the user cancels. An invalidated entry turns biometric unlock off. */
  async readNotesKey(prompt: BiometricPrompt): Promise<Uint8Array | null> {
    const { biometricStore, crypto, database } = this.dependencies;
    const result = await biometricStore.readSecret(prompt);
    if (result.status === 'cancelled') return null;
    const wrappedNotesKey = await database.get(biometricKeyRecord);
    if (result.status === 'invalidated' || wrappedNotesKey === undefined) {
      await this.deleteNotesKey();
      throw new AppError('biometrics_failed', 'the keychain entry or the wrapped key is missing');
    }
    return unwrapNotesKey(crypto, decodeBase64(result.secret), wrappedNotesKey);
  }

  async deleteNotesKey(): Promise<void> {
    const { biometricStore, crashLog, database } = this.dependencies;
    await database.runTransaction((transaction) => transaction.remove(biometricKeyRecord));
    this.store.setState({ isEnabled: false });
    // Without the record the entry decrypts nothing, so a keychain failure is not the user's concern.
    crashLog.runInBackground('vault.deleteSecret', biometricStore.deleteSecret());
  }
}
