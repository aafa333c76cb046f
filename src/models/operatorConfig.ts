/** The contents of porchlight.config.json, which the phone and desktop releases both embed. */
import { z } from 'zod/v3';

const HOST_NAME_PATTERN = /^([a-z\d]([a-z\d-]*[a-z\d])?\.)+[a-z][a-z\d-]+$/;

const identifierSchema = z.string().regex(/^\S+$/, 'Expected a non-empty value without whitespace');

const downloadUrlSchema = z.string().url().startsWith('https://').optional();
const certificateFingerprintSchema = z
  .string()
  .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, 'Expected a SHA-256 fingerprint as keytool prints it');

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
  // The desktop build writes these two into the invite landing page and the `.well-known` files.
  android: z
    .strictObject({
      packageName: identifierSchema,
      certificateFingerprints: z.array(certificateFingerprintSchema).min(1),
      downloadUrl: downloadUrlSchema,
    })
    .optional(),
  ios: z
    .strictObject({
      appId: z.string().regex(/^[0-9A-Z]{10}\.\S+$/, 'Expected <team id>.<bundle id>'),
      downloadUrl: downloadUrlSchema,
    })
    .optional(),
});
export type OperatorConfig = z.infer<typeof operatorConfigSchema>;

/** Throws an error that names every missing, unknown or invalid key. */
export function parseOperatorConfig(value: unknown): OperatorConfig {
  const result = operatorConfigSchema.safeParse(value);
  if (result.success) return result.data;
  const issues = result.error.issues.map(({ path, message }) =>
    path.length > 0 ? `${path.join('.')}: ${message}` : message,
  );
  throw new Error(issues.join('; '));
}
