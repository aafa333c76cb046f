import { Platform } from 'react-native';
import ReactNativeBiometrics from 'react-native-biometrics';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  BIOMETRY_TYPE,
  ERROR_CODE,
  getGenericPassword,
  type GetOptions,
  getSupportedBiometryType,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import { AppError } from '@/models/AppError';
import type {
  BiometricPrompt,
  BiometricReadResult,
  BiometricStore,
  BiometryType,
} from '@/platform/BiometricStore';

const SERVICE = 'app.porchlight.vault';
const USERNAME = 'vault';

function createEntryOptions({ title, cancelLabel }: BiometricPrompt): GetOptions {
  return {
    service: SERVICE,
    accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
    authenticationPrompt: { title, cancel: cancelLabel },
  };
}

function hasKeychainCode(error: unknown, code: ERROR_CODE): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}

function throwBiometricsError(cause: unknown): never {
  throw new AppError('biometrics_failed', 'the biometric prompt or the keychain failed', { cause });
}

/** Resolves to false if the user cancels. */
async function showPrompt({ title, cancelLabel }: BiometricPrompt): Promise<boolean> {
  const { success } = await new ReactNativeBiometrics({ allowDeviceCredentials: false })
    .simplePrompt({ promptMessage: title, cancelButtonText: cancelLabel })
    .catch(throwBiometricsError);
  return success;
}

async function getBiometryType(): Promise<BiometryType | null> {
  const type = await getSupportedBiometryType();
  if (!type) return null;
  const isFingerprint = type === BIOMETRY_TYPE.FINGERPRINT || type === BIOMETRY_TYPE.TOUCH_ID;
  return isFingerprint ? 'fingerprint' : 'face';
}

async function readSecret(prompt: BiometricPrompt): Promise<BiometricReadResult> {
  // Android's key is usable without a prompt for 5 s after the screen lock's passcode is entered.
  if (Platform.OS === 'android' && !(await showPrompt(prompt))) return { status: 'cancelled' };
  try {
    const credentials = await getGenericPassword(createEntryOptions(prompt));
    if (credentials === false) return { status: 'invalidated' };
    return { status: 'authenticated', secret: credentials.password };
  } catch (error) {
    if (hasKeychainCode(error, ERROR_CODE.AUTH_CANCELED)) return { status: 'cancelled' };
    if (hasKeychainCode(error, ERROR_CODE.AUTH_INVALIDATED)) return { status: 'invalidated' };
    return throwBiometricsError(error);
  }
}

async function writeSecret(secret: string, prompt: BiometricPrompt): Promise<boolean> {
  // iOS writes without a prompt, so this one requests the Face ID permission and tests the sensor.
  if (!(await showPrompt(prompt))) return false;
  const result = await setGenericPassword(USERNAME, secret, {
    ...createEntryOptions(prompt),
    accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM,
  }).catch(throwBiometricsError);
  if (result === false || (Platform.OS === 'android' && result.storage !== STORAGE_TYPE.AES_GCM)) {
    await deleteSecret();
    throw new AppError('biometrics_failed', 'the keychain entry is not bound to biometrics');
  }
  return true;
}

async function deleteSecret(): Promise<void> {
  await resetGenericPassword({ service: SERVICE });
}

export function createNativeBiometricStore(): BiometricStore {
  return { getBiometryType, readSecret, writeSecret, deleteSecret };
}
