import { TestNetwork } from './TestNetwork';
import type { TestPhone } from './TestPhone';

export const PIN = '482913';
export const OTHER_PIN = '750264';
export const NOTE = { title: 'Spare key', body: 'Under the blue pot' };
export const BIOMETRIC_PROMPT = { title: 'Unlock the Vault', cancelLabel: 'Cancel' };

export function getVaultSession(phone: TestPhone) {
  return phone.account.vault.store.getState().session;
}

export function isVaultLocked(phone: TestPhone) {
  return getVaultSession(phone) === null;
}

/** Returns a phone whose unlocked Vault holds `NOTE`. */
export async function createVaultPhone() {
  const network = new TestNetwork();
  const phone = await network.createPhone('Alice');
  await phone.account.vault.createVault(PIN);
  const note = await getVaultSession(phone).saveNote(NOTE);
  return { network, phone, note };
}

/** Restarts the app, unlocks the Vault and returns its notes and draft. */
export async function readStoredVault(phone: TestPhone, pin = PIN) {
  await phone.restartApp();
  await phone.account.vault.unlockWithPin(pin);
  return getVaultSession(phone).store.getState();
}

export async function enterWrongPins(phone: TestPhone, attemptCount: number) {
  phone.account.vault.lockVault();
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await phone.account.vault.unlockWithPin(OTHER_PIN);
  }
}
