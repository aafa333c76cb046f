import type { SecretStore } from '@/platform/SecretStore';

export class FakeSecretStore implements SecretStore {
  secret: string | null = null;
  isAvailable = true;

  async readSecret(): Promise<string | null> {
    await this.openKeychain();
    return this.secret;
  }

  async writeSecret(secret: string): Promise<void> {
    await this.openKeychain();
    this.secret = secret;
  }

  async deleteSecret(): Promise<void> {
    await this.openKeychain();
    this.secret = null;
  }

  private openKeychain(): Promise<void> {
    return this.isAvailable ? Promise.resolve() : Promise.reject(new Error('keychain unavailable'));
  }
}
