/** The single keychain entry. Writing it as a whole keeps its parts consistent. */
import { z } from 'zod/v3';

import { generateKey, generateUuid } from '@/crypto/random';
import { AppError } from '@/models/AppError';
import { encodeBase64 } from '@/models/encoding';
import { type IdentityKeys, identityKeysSchema, keySchema } from '@/models/identity';
import { parseJson } from '@/models/parsing';
import type { CryptoProvider } from '@/platform/CryptoProvider';
import type { SecretStore } from '@/platform/SecretStore';

const deviceSecretsSchema = z.object({
  version: z.literal(1),
  keys: identityKeysSchema,
  storageKey: keySchema,
  installationId: z.string().uuid(),
});
export type DeviceSecrets = z.infer<typeof deviceSecretsSchema>;

export function generateDeviceSecrets(crypto: CryptoProvider, keys: IdentityKeys): DeviceSecrets {
  return {
    version: 1,
    keys,
    storageKey: encodeBase64(generateKey(crypto)),
    installationId: generateUuid(crypto),
  };
}

/** Resolves to null only if the keychain works and has no entry. */
export async function readDeviceSecrets(secretStore: SecretStore): Promise<DeviceSecrets | null> {
  try {
    const json = await secretStore.readSecret();
    return json === null ? null : parseJson(deviceSecretsSchema, json, 'keychain entry');
  } catch (cause) {
    throw new AppError('keychain_unavailable', 'reading the keychain entry failed', { cause });
  }
}

export async function writeDeviceSecrets(
  secretStore: SecretStore,
  secrets: DeviceSecrets,
): Promise<void> {
  try {
    await secretStore.writeSecret(JSON.stringify(secrets));
  } catch (cause) {
    throw new AppError('keychain_unavailable', 'writing the keychain entry failed', { cause });
  }
}
