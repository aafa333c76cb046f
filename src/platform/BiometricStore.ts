export type BiometryType = 'face' | 'fingerprint';

/** The texts of the system prompt, in the user's language. */
export interface BiometricPrompt {
  title: string;
  cancelLabel: string;
}

export type BiometricReadResult =
  | { status: 'authenticated'; secret: string }
  | { status: 'cancelled' }
  /** The entry is missing, or the system revoked it because the enrolled biometrics changed. */
  | { status: 'invalidated' };

/** One keychain entry that only the user's biometrics can read. Failures are `biometrics_failed`. */
export interface BiometricStore {
  /** Resolves to null if the phone has no sensor or nothing is enrolled. */
  getBiometryType(): Promise<BiometryType | null>;
  readSecret(prompt: BiometricPrompt): Promise<BiometricReadResult>;
  /** Resolves to false if the user cancels the prompt. */
  writeSecret(secret: string, prompt: BiometricPrompt): Promise<boolean>;
  deleteSecret(): Promise<void>;
}
