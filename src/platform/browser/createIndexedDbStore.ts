import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '@/platform/KeyValueStore';

/** AsyncStorage's web build: one IndexedDB database, and one transaction for each `setMany`. */
export function createIndexedDbStore(databaseName: string): KeyValueStore {
  return createAsyncStorage(databaseName);
}
