/** The contents of porchlight.config.json, which the phone and desktop releases both embed. */
import { z } from 'zod/v3';

import type { AppConfig } from './config';

export type OperatorConfig = Omit<AppConfig, 'appVersion'>;

const HOST_NAME_PATTERN = /^([a-z\d]([a-z\d-]*[a-z\d])?\.)+[a-z][a-z\d-]+$/;

const identifierSchema = z.string().regex(/^\S+$/, 'Expected a non-empty value without whitespace');

const operatorConfigSchema = z.strictObject({
  firebase: z.strictObject({
    apiKey: identifierSchema,
    projectId: identifierSchema,
    functionsRegion: identifierSchema,
  }),
  webHost: z
    .string()
    .regex(HOST_NAME_PATTERN, 'Expected a lower-case host name without a scheme, port or path')
    .optional(),
});

/** Throws an error that names every missing, unknown or invalid key. */
export function parseOperatorConfig(value: unknown): OperatorConfig {
  const result = operatorConfigSchema.safeParse(value);
  if (result.success) return result.data;
  const issues = result.error.issues.map(({ path, message }) =>
    path.length > 0 ? `${path.join('.')}: ${message}` : message,
  );
  throw new Error(issues.join('; '));
}
