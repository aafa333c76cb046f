/** Damages the stored records of a `TestPhone`. */
import type { RecordKey } from '@/storage/recordKeys';

import type { TestPhone } from './TestPhone';

export const CORRUPT_VALUE = 'corrupt';

/** A guess at these could unblock a contact or misread every other record. */
export const REPLICATED_NAMES = ['contacts', 'peerDevices', 'schemaVersion'];

export function corruptRecord({ adapters }: TestPhone, { name }: RecordKey<unknown>) {
  adapters.keyValueStore.values.set(name, CORRUPT_VALUE);
}

export function hasCorruptValue({ adapters }: TestPhone) {
  return [...adapters.keyValueStore.values.values()].includes(CORRUPT_VALUE);
}
