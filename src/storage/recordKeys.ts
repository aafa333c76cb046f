/** Typed names of stored records. Names are not encrypted, so they contain only ids and numbers. */

export interface RecordKey<Value> {
  readonly name: string;
  /** Never set. It carries the type of the record's JSON value. */
  readonly valueType?: Value;
}

export type KeyPart = string | number;

export interface Collection<Value> {
  getKey(...parts: KeyPart[]): RecordKey<Value>;
}

export function defineRecord<Value>(name: string): RecordKey<Value> {
  return { name };
}

export function defineCollection<Value>(name: string): Collection<Value> {
  return { getKey: (...parts) => ({ name: [name, ...parts].join('/') }) };
}
