/** Steps through the Vault's screens. */
import { expect } from '@playwright/test';

import type { Phone } from './Phone';

export const VAULT_PIN = '482913';

export async function enterPin(phone: Phone, pin = VAULT_PIN): Promise<void> {
  for (const digit of pin) await phone.getButton(digit).click();
}

/** Starts on any tab, and ends on the empty list of notes. */
export async function setUpVault(phone: Phone, { usesBiometrics = false } = {}): Promise<void> {
  await phone.getTab('Vault').click();
  await phone.getButton('Choose a PIN').click();
  await enterPin(phone);
  await enterPin(phone);
  await phone.getButton(usesBiometrics ? 'Use fingerprint' : 'Not now').click();
}

export async function createNote(phone: Phone, title: string, body: string): Promise<void> {
  await phone.getButton('New note').click();
  await phone.getField('Title').fill(title);
  await phone.getField('Note').fill(body);
  await phone.getButton('Save').click();
  await expect(phone.getText(title)).toBeVisible();
}
