import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import { AppError } from '@/models/AppError';
import type { SecretStore } from '@/platform/SecretStore';

const SERVICE = 'app.porchlight.identity';
const USERNAME = 'identity';

/**
 * The entry is readable while the screen is locked, so that calls and deliveries continue, and it
 * never migrates to another device.
 */
export function createNativeSecretStore(): SecretStore {
  return {
    async readSecret() {
      const credentials = await getGenericPassword({ service: SERVICE });
      return credentials === false ? null : credentials.password;
    },

    async writeSecret(secret) {
      const result = await setGenericPassword(USERNAME, secret, {
        service: SERVICE,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (result === false) {
        throw new AppError('keychain_unavailable', 'setGenericPassword resolved to false');
      }
    },

    async deleteSecret() {
      await resetGenericPassword({ service: SERVICE });
    },
  };
}
