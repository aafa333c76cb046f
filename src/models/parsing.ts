/** Validation of untrusted data, with errors that never quote the data. */
import type { z } from 'zod/v3';

import { AppError } from './AppError';

export type Schema<Value> = z.ZodType<Value, z.ZodTypeDef, unknown>;

/** Throws `malformed_data`. `subject` names the value in the error message. */
export function parseValue<Value>(schema: Schema<Value>, value: unknown, subject: string): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const issues = result.error.issues
    .slice(0, 3)
    .map(({ code, path }) => `${code} at /${path.join('/')}`);
  throw new AppError('malformed_data', `${subject} failed validation: ${issues.join(', ')}`);
}

/** Throws `malformed_data`. `subject` names the value in the error message. */
export function parseJson<Value>(schema: Schema<Value>, json: string, subject: string): Value {
  let value: unknown;
  try {
    value = JSON.parse(json);
  } catch (cause) {
    throw new AppError('malformed_data', `${subject} is not valid JSON`, { cause });
  }
  return parseValue(schema, value, subject);
}
