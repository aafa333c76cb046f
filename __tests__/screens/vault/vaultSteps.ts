import { fireEvent, screen } from '@testing-library/react-native';

import { pressTab, renderApp, runInAct } from '../../support/renderApp';
import type { TestPhone } from '../../support/TestPhone';

export async function enterPin(pin: string) {
  for (const digit of pin) await runInAct(() => fireEvent.press(screen.getByLabelText(digit)));
}

export async function renderVaultTab(phone: TestPhone) {
  await renderApp(phone);
  await pressTab('Vault');
}
