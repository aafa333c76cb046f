import type { AuthStorage } from '@/backend/Backend';
import type { Database } from '@/storage/Database';
import { defineCollection, READ_AS_ABSENT } from '@/storage/recordKeys';

const signInRecords = defineCollection<string>('signIn', READ_AS_ABSENT);

/** Keeps the Firebase sign-in in the encrypted database. */
export function createAuthStorage(database: Database): AuthStorage {
  return {
    getItem: async (key) => (await database.get(signInRecords.getKey(key))) ?? null,
    setItem: (key, value) =>
      database.runTransaction((transaction) => transaction.set(signInRecords.getKey(key), value)),
    removeItem: (key) =>
      database.runTransaction((transaction) => transaction.remove(signInRecords.getKey(key))),
  };
}

/** For a sign-in that must end with its backend. */
export const NULL_AUTH_STORAGE: AuthStorage = {
  getItem: () => Promise.resolve(null),
  setItem: () => Promise.resolve(),
  removeItem: () => Promise.resolve(),
};
