import { Platform } from 'react-native';
import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import { createNativeBiometricStore } from '@/platform/native/createNativeBiometricStore';

const mockSimplePrompt = jest.fn();

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock(
  'react-native-biometrics',
  () =>
    class {
      simplePrompt = mockSimplePrompt;
    },
);
jest.mock('react-native-keychain', () => ({
  ACCESS_CONTROL: { BIOMETRY_CURRENT_SET: 'BiometryCurrentSet' },
  ACCESSIBLE: { WHEN_PASSCODE_SET_THIS_DEVICE_ONLY: 'AccessibleWhenPasscodeSetThisDeviceOnly' },
  ERROR_CODE: { AUTH_CANCELED: 'E_AUTH_CANCELED', AUTH_INVALIDATED: 'E_AUTH_INVALIDATED' },
  STORAGE_TYPE: { AES_GCM: 'KeystoreAESGCM' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const PROMPT = { title: 'Unlock the Vault', cancelLabel: 'Cancel' };
const biometricStore = createNativeBiometricStore();

function rejectReadWithCode(code: string) {
  jest.mocked(getGenericPassword).mockRejectedValue(Object.assign(new Error(code), { code }));
}

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'android';
  mockSimplePrompt.mockResolvedValue({ success: true });
});

test('writes an entry that is bound to biometrics and to this device', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue({ storage: 'KeystoreAESGCM' });

  await biometricStore.writeSecret('secret', PROMPT);

  expect(jest.mocked(setGenericPassword).mock.lastCall[2]).toMatchObject({
    accessControl: 'BiometryCurrentSet',
    accessible: 'AccessibleWhenPasscodeSetThisDeviceOnly',
    storage: 'KeystoreAESGCM',
  });
});

test('deletes an entry that Android stored without authentication', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue({ storage: 'KeystoreAESGCM_NoAuth' });

  await expect(biometricStore.writeSecret('secret', PROMPT)).rejects.toMatchObject({
    code: 'biometrics_failed',
  });

  expect(resetGenericPassword).toHaveBeenCalledWith({ service: 'app.porchlight.vault' });
});

test('does not read the entry on Android unless the prompt succeeds', async () => {
  mockSimplePrompt.mockResolvedValue({ success: false });

  expect(await biometricStore.readSecret(PROMPT)).toEqual({ status: 'cancelled' });
  expect(getGenericPassword).not.toHaveBeenCalled();
});

test("relies on the keychain's own prompt on iOS", async () => {
  Platform.OS = 'ios';
  jest.mocked(getGenericPassword).mockResolvedValue({ password: 'secret' });

  expect(await biometricStore.readSecret(PROMPT)).toEqual({
    status: 'authenticated',
    secret: 'secret',
  });
  expect(mockSimplePrompt).not.toHaveBeenCalled();
});

test.each([
  ['E_AUTH_CANCELED', 'cancelled'],
  ['E_AUTH_INVALIDATED', 'invalidated'],
])('reports %s as %s', async (code, status) => {
  rejectReadWithCode(code);

  expect(await biometricStore.readSecret(PROMPT)).toEqual({ status });
});

test('does not report a locked sensor as an invalidated entry', async () => {
  rejectReadWithCode('E_BIOMETRIC_LOCKOUT');

  await expect(biometricStore.readSecret(PROMPT)).rejects.toMatchObject({
    code: 'biometrics_failed',
  });
});
