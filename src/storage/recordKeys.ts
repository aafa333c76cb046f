/** Typed names of stored records. Names are not encrypted, so they contain only ids and numbers. */
import type { Database } from './Database';

/** What a read of a corrupt record returns. See docs/reference/delivery.md. */
type Recovery<Value> =
  | { rebuild: (database: Database, ...parts: string[]) => Promise<Value | undefined> }
  | { fallback: Value | undefined }
  | typeof READ_REPLICA;

export const READ_AS_ABSENT = { fallback: undefined };
/** Each write stores a second copy. A read rejects with `storage_corrupt` if that is lost too. */
export const READ_REPLICA = { isReplicated: true } as const;

export interface RecordKey<Value> {
  readonly name: string;
  /** The arguments of `getKey`. */
  readonly parts?: KeyPart[];
  /** Without it, a read of the corrupt record rejects with `storage_corrupt`. */
  readonly recovery?: Recovery<Value>;
}

export type KeyPart = string | number;

export interface Collection<Value> {
  getKey(...parts: KeyPart[]): RecordKey<Value>;
}

export function defineRecord<Value>(name: string, recovery?: Recovery<Value>): RecordKey<Value> {
  return { name, recovery };
}

export function defineCollection<Value>(
  name: string,
  recovery?: Recovery<Value>,
): Collection<Value> {
  return { getKey: (...parts) => ({ name: [name, ...parts].join('/'), parts, recovery }) };
}

const replicas = defineCollection<unknown>('replica');

export function isReplicated({ recovery }: RecordKey<unknown>): boolean {
  return recovery === READ_REPLICA;
}

export function getReplicaKey<Value>({ name }: RecordKey<Value>): RecordKey<Value> {
  return replicas.getKey(name) as RecordKey<Value>;
}

export function getCollectionName(recordName: string): string {
  return recordName.replace(/\/.*/, '');
}

export function getLastKeyPart({ name }: RecordKey<unknown>): string {
  return name.slice(name.lastIndexOf('/') + 1);
}

/** Returns the index after the highest one of `keys`, which end in an index. */
export function computeNextIndex(keys: RecordKey<unknown>[]): number {
  return keys.reduce((nextIndex, key) => Math.max(nextIndex, Number(getLastKeyPart(key)) + 1), 0);
}
