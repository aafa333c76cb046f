import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { SecretStore } from '@/platform/SecretStore';

const SECRET_KEY = 'secret';

/**
 * A web page has no keychain. The secret is kept in its own IndexedDB database, protected only by
 * the same-origin policy and by the operating system account that owns the browser profile.
 */
export function createBrowserSecretStore(databaseName: string): SecretStore {
  const storage = createAsyncStorage(databaseName);
  return {
    readSecret: () => storage.getItem(SECRET_KEY),
    writeSecret: (secret) => storage.setItem(SECRET_KEY, secret),
    deleteSecret: () => storage.clear(),
  };
}
