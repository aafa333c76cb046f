/** Steps through the Backup and Restore screens. */
import { expect } from '@playwright/test';

import type { Phone } from './Phone';

export const PASSPHRASE = 'lanterns on the porch';
/** The preview computes Argon2id in JavaScript. */
export const AFTER_KEY_DERIVATION = { timeout: 150_000 };

export async function openBackupSettings(phone: Phone): Promise<void> {
  await phone.getTab('Settings').click();
  await phone.getButton(/^Backup/).click();
}

/** Starts and ends on the Backup screen, and returns the code as it is displayed. */
export async function turnOnBackup(phone: Phone): Promise<string> {
  await phone.page.getByRole('switch', { name: 'Encrypted backup' }).click();
  await phone.getField('Passphrase').fill(PASSPHRASE);
  await phone.getField('Passphrase again').fill(PASSPHRASE);
  await phone.getButton('Turn on backup').click();
  await expect(phone.getHeading('Write this code down')).toBeVisible(AFTER_KEY_DERIVATION);
  const code = await phone.page.getByTestId('backup-code').filter({ visible: true }).innerText();
  await phone.getButton('I have written it down').click();
  return code;
}

export async function submitRestoreForm(
  phone: Phone,
  code: string,
  passphrase = PASSPHRASE,
): Promise<void> {
  await phone.getField('Backup code').fill(code);
  await phone.getField('Passphrase').fill(passphrase);
  await phone.getButton('Restore').click();
}
