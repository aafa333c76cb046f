import { type DBSchema, type IDBPDatabase, openDB } from 'idb';

import type { SecretStore } from '@/platform/SecretStore';

interface WrappedSecret {
  wrappingKey: CryptoKey;
  iv: Uint8Array<ArrayBuffer>;
  ciphertext: ArrayBuffer;
}

interface SecretSchema extends DBSchema {
  secrets: { key: 'secret'; value: WrappedSecret };
}

const ALGORITHM = { name: 'AES-GCM', length: 256 };
const NONCE_BYTE_COUNT = 12;

async function wrapSecret(secret: string): Promise<WrappedSecret> {
  const isExtractable = false;
  const wrappingKey = await crypto.subtle.generateKey(ALGORITHM, isExtractable, [
    'encrypt',
    'decrypt',
  ]);
  const iv = crypto.getRandomValues(new Uint8Array(NONCE_BYTE_COUNT));
  const plaintext = new TextEncoder().encode(secret);
  const ciphertext = await crypto.subtle.encrypt({ ...ALGORITHM, iv }, wrappingKey, plaintext);
  return { wrappingKey, iv, ciphertext };
}

async function unwrapSecret({ wrappingKey, iv, ciphertext }: WrappedSecret): Promise<string> {
  const plaintext = await crypto.subtle.decrypt({ ...ALGORITHM, iv }, wrappingKey, ciphertext);
  return new TextDecoder().decode(plaintext);
}

/**
 * A web page has no keychain. The secret is kept in its own IndexedDB database, encrypted under a
 * WebCrypto key that scripts can use but not export. The browser stores that key in its profile.
 */
export function createBrowserSecretStore(databaseName: string): SecretStore {
  let connection: Promise<IDBPDatabase<SecretSchema>> | undefined;

  function openDatabase(): Promise<IDBPDatabase<SecretSchema>> {
    connection ??= openDB<SecretSchema>(databaseName, 1, {
      upgrade: (database) => void database.createObjectStore('secrets'),
    });
    return connection;
  }

  return {
    async readSecret() {
      const wrappedSecret = await (await openDatabase()).get('secrets', 'secret');
      return wrappedSecret ? unwrapSecret(wrappedSecret) : null;
    },
    async writeSecret(secret) {
      await (await openDatabase()).put('secrets', await wrapSecret(secret), 'secret');
    },
    async deleteSecret() {
      await (await openDatabase()).clear('secrets');
    },
  };
}
