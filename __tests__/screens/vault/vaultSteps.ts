import { pressButton, pressTab, renderApp } from '../../support/renderApp';
import type { TestPhone } from '../../support/TestPhone';

export async function enterPin(pin: string) {
  for (const digit of pin) await pressButton(digit);
}

export async function renderVaultTab(phone: TestPhone) {
  await renderApp(phone);
  await pressTab('Vault');
}
