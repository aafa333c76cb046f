import {
  derivePassphraseKeys,
  generateDataKey,
  hashRecoveryToken,
  type PassphraseKeys,
} from '@/crypto/backupKeys';
import { normalizePassphrase } from '@/models/backup';
import type { BackupParameters } from '@/models/backupRequests';
import { decodeBase64 } from '@/models/encoding';
import type { CryptoProvider } from '@/platform/CryptoProvider';
import type { PlatformAdapters } from '@/platform/PlatformAdapters';

import type { BackupKeys } from './records';

export async function hashPassphrase(
  { crypto, passwordHasher }: Pick<PlatformAdapters, 'crypto' | 'passwordHasher'>,
  input: string,
  { salt, cost }: BackupParameters,
): Promise<PassphraseKeys> {
  const hash = await passwordHasher.deriveKey(normalizePassphrase(input), decodeBase64(salt), cost);
  return derivePassphraseKeys(crypto, hash);
}

/** Returns what the phone stores for a passphrase, with a new data key. */
export function createBackupKeys(
  crypto: CryptoProvider,
  parameters: BackupParameters,
  { wrappingKey, recoveryToken }: PassphraseKeys,
): BackupKeys {
  return {
    ...generateDataKey(crypto, wrappingKey),
    parameters,
    tokenHash: hashRecoveryToken(crypto, recoveryToken),
  };
}
