import { AppError } from '@/models/AppError';
import type { BiometricReadResult, BiometricStore, BiometryType } from '@/platform/BiometricStore';
import type { SecretStore } from '@/platform/SecretStore';

import { FakeSecretStore } from './FakeSecretStore';

export type BiometricOutcome = 'match' | 'mismatch' | 'cancel';

/** A sensor that answers every prompt with `promptOutcome`. */
export class FakeBiometricStore implements BiometricStore {
  biometryType: BiometryType | null = 'fingerprint';
  promptOutcome: BiometricOutcome = 'match';

  constructor(private readonly entry: SecretStore = new FakeSecretStore()) {}

  getBiometryType(): Promise<BiometryType | null> {
    return Promise.resolve(this.biometryType);
  }

  async readSecret(): Promise<BiometricReadResult> {
    const secret = await this.entry.readSecret();
    if (secret === null) return { status: 'invalidated' };
    return this.answerPrompt() ? { status: 'authenticated', secret } : { status: 'cancelled' };
  }

  async writeSecret(secret: string): Promise<boolean> {
    if (!this.answerPrompt()) return false;
    await this.entry.writeSecret(secret);
    return true;
  }

  deleteSecret(): Promise<void> {
    return this.entry.deleteSecret();
  }

  private answerPrompt(): boolean {
    if (this.promptOutcome === 'mismatch') {
      throw new AppError('biometrics_failed', 'promptOutcome is "mismatch"');
    }
    return this.promptOutcome === 'match';
  }
}
