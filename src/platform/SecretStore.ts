/** The keychain entry that holds the identity keys and the storage key. */
export interface SecretStore {
  /** Resolves to null only if no entry exists. Any other failure rejects. */
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
}
