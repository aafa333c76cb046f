import {
  BIOMETRIC_PROMPT,
  createVaultPhone,
  enterWrongPins,
  getVaultSession,
  isVaultLocked,
  OTHER_PIN,
} from '../../support/vault';

let phone, note;

beforeEach(async () => {
  ({ phone, note } = await createVaultPhone());
  await phone.account.vault.enableBiometrics(BIOMETRIC_PROMPT);
});

async function restartAndUnlock() {
  await phone.restartApp();
  await phone.account.vault.unlockWithBiometrics(BIOMETRIC_PROMPT);
}

function isBiometricUnlockEnabled() {
  return phone.account.vault.biometrics.store.getState().isEnabled;
}

test('biometrics open the notes without the PIN', async () => {
  await restartAndUnlock();

  expect(getVaultSession(phone).store.getState().notes).toEqual([note]);
});

test('biometrics still work after a PIN change', async () => {
  await phone.account.vault.changePin(OTHER_PIN);

  await restartAndUnlock();

  expect(isVaultLocked(phone)).toBe(false);
});

test('a cancelled prompt leaves the Vault locked', async () => {
  phone.adapters.biometricStore.promptOutcome = 'cancel';

  await restartAndUnlock();

  expect(isVaultLocked(phone)).toBe(true);
});

test('a failed prompt leaves biometric unlock on', async () => {
  phone.adapters.biometricStore.promptOutcome = 'mismatch';

  await expect(restartAndUnlock()).rejects.toMatchObject({ code: 'biometrics_failed' });

  expect(isBiometricUnlockEnabled()).toBe(true);
});

test('an invalidated keychain entry turns biometric unlock off', async () => {
  await phone.adapters.biometricStore.deleteSecret();

  await expect(restartAndUnlock()).rejects.toMatchObject({ code: 'biometrics_failed' });

  expect(isBiometricUnlockEnabled()).toBe(false);
});

test('biometrics are refused during a lockout', async () => {
  await enterWrongPins(phone, 10);

  await expect(restartAndUnlock()).rejects.toMatchObject({ code: 'vault_locked_out' });
});

test('biometrics no longer work once turned off', async () => {
  await phone.account.vault.disableBiometrics();

  await expect(restartAndUnlock()).rejects.toMatchObject({ code: 'biometrics_failed' });
});

test('biometrics cannot be turned on while the Vault is locked', async () => {
  phone.account.vault.lockVault();

  await expect(phone.account.vault.enableBiometrics(BIOMETRIC_PROMPT)).rejects.toMatchObject({
    code: 'vault_locked',
  });
});
