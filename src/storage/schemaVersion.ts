import { AppError } from '@/models/AppError';

import { defineRecord, READ_REPLICA } from './recordKeys';
import type { RecordReader, Transaction } from './Transaction';

/** A change to the shape of a stored record increments this and adds a tested migration. */
export const SCHEMA_VERSION = 1;

export const schemaVersionRecord = defineRecord<number>('schemaVersion', READ_REPLICA);

/** Marks the storage as complete. Storage without this record is discarded at set-up. */
export function writeSchemaVersion(transaction: Transaction): void {
  transaction.set(schemaVersionRecord, SCHEMA_VERSION);
}

/** Throws `unsupported_version` for storage that a later release wrote. */
export async function isStorageInitialized(reader: RecordReader): Promise<boolean> {
  const version = await reader.get(schemaVersionRecord);
  if (version !== undefined && version > SCHEMA_VERSION) {
    throw new AppError(
      'unsupported_version',
      `schema version ${version} exceeds ${SCHEMA_VERSION}`,
    );
  }
  return version !== undefined;
}
