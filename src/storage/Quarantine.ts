import type { KeyValueStore } from '@/platform/KeyValueStore';

import type { KeyCache } from './KeyCache';
import { defineCollection } from './recordKeys';

/** The stored value of each corrupt record that was overwritten, by that record's name. */
export const quarantinedRecords = defineCollection<never>('quarantine');

/** Reports each corrupt record once, and preserves its stored value when it is overwritten. */
export class Quarantine {
  private readonly corruptValues = new Map<string, string>();

  constructor(
    private readonly dependencies: {
      keyCache: KeyCache;
      keyValueStore: KeyValueStore;
      onError: (error: unknown) => void;
    },
  ) {}

  reportRecord(name: string, storedValue: string, error: unknown): void {
    if (this.corruptValues.has(name)) return;
    this.corruptValues.set(name, storedValue);
    this.dependencies.onError(error);
  }

  /** Must precede the commit of `changes`. A record that is removed is not preserved. */
  async preserveRecords(changes: Map<string, unknown>): Promise<void> {
    for (const [name, storedValue] of this.corruptValues) {
      if (!changes.has(name)) continue;
      if (changes.get(name) !== undefined) {
        const quarantineName = quarantinedRecords.getKey(name).name;
        await this.dependencies.keyValueStore.setMany({ [quarantineName]: storedValue });
        this.dependencies.keyCache.addName(quarantineName);
      }
      this.corruptValues.delete(name);
    }
  }
}
