import type { KeyValueStore } from '@/platform/KeyValueStore';

import { getCollectionName } from './recordKeys';

interface CachedCollection {
  names: Set<string>;
  isScanned: boolean;
}

/**
 * Keeps the record names of each collection that has been listed. The store can list only all of its
 * keys, which takes seconds for a long history, so each collection is scanned once.
 */
export class KeyCache {
  private readonly collections = new Map<string, CachedCollection>();

  constructor(private readonly keyValueStore: KeyValueStore) {}

  async listNames(collectionName: string): Promise<string[]> {
    // It is registered before the scan, so that it receives the names that are stored meanwhile.
    const collection = this.collections.get(collectionName) ?? {
      names: new Set(),
      isScanned: false,
    };
    this.collections.set(collectionName, collection);
    if (!collection.isScanned) {
      const prefix = `${collectionName}/`;
      for (const name of await this.keyValueStore.getAllKeys()) {
        if (name.startsWith(prefix)) collection.names.add(name);
      }
      collection.isScanned = true;
    }
    return [...collection.names];
  }

  addName(name: string): void {
    this.collections.get(getCollectionName(name))?.names.add(name);
  }

  removeName(name: string): void {
    this.collections.get(getCollectionName(name))?.names.delete(name);
  }
}
