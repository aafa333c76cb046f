import type { Database } from './Database';
import { getReplicaKey, type RecordKey } from './recordKeys';

/**
 * Writes both copies of each replicated record again if one is corrupt, absent or different.
 * Version 0.2.0 and a restore store no replica.
 */
export function repairReplicas(database: Database, keys: RecordKey<unknown>[]): Promise<void> {
  return database.runTransaction(async (transaction) => {
    for (const key of keys) {
      // A key without `recovery` reads only the primary copy.
      const copies = await database.getReadable([{ name: key.name }, getReplicaKey(key)]);
      const [value, otherValue] = copies;
      if (JSON.stringify(value) !== JSON.stringify(otherValue)) transaction.set(key, value);
    }
  });
}
