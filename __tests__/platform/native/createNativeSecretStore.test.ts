import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import { createNativeSecretStore } from '@/platform/native/createNativeSecretStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const secretStore = createNativeSecretStore();

afterEach(() => jest.resetAllMocks());

test('reads the stored secret', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue({ password: 'secret' });

  expect(await secretStore.readSecret()).toBe('secret');
});

test('reads a missing entry as null', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);

  expect(await secretStore.readSecret()).toBeNull();
});

test('does not report a keychain failure as a missing entry', async () => {
  jest.mocked(getGenericPassword).mockRejectedValue(new Error('Keystore is locked'));

  await expect(secretStore.readSecret()).rejects.toThrow('Keystore is locked');
});

test('writes an entry that stays on this device and is readable behind the lock screen', async () => {
  await secretStore.writeSecret('secret');

  expect(setGenericPassword).toHaveBeenCalledWith('identity', 'secret', {
    service: 'app.porchlight.identity',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('rejects a write that the library resolves to false', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);

  await expect(secretStore.writeSecret('secret')).rejects.toMatchObject({
    code: 'keychain_unavailable',
  });
});

test('deletes only the identity entry', async () => {
  await secretStore.deleteSecret();

  expect(resetGenericPassword).toHaveBeenCalledWith({ service: 'app.porchlight.identity' });
});
