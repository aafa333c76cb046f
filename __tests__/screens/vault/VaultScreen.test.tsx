import { screen } from '@testing-library/react-native';

import { pressButton, pressTab, renderApp, runInAct } from '../../support/renderApp';
import { MINUTE_MS, SECOND_MS } from '../../support/TestNetwork';
import {
  BIOMETRIC_PROMPT,
  createVaultPhone,
  enterWrongPins,
  NOTE,
  OTHER_PIN,
  PIN,
} from '../../support/vault';
import { enterPin, renderVaultTab } from './vaultSteps';

let network, phone;

beforeEach(async () => {
  ({ network, phone } = await createVaultPhone());
});

describe('set-up', () => {
  beforeEach(async () => renderVaultTab(await network.createPhone()));

  test('says that a new phone will need the PIN', () => {
    expect(screen.getByText('A new phone needs this PIN')).toBeVisible();
  });

  test('ends on the empty list', async () => {
    await pressButton('Choose a PIN');
    await enterPin(PIN);
    await enterPin(PIN);
    await pressButton('Not now');

    expect(screen.getByText('No notes yet')).toBeVisible();
  });

  test('starts again if the two PINs differ', async () => {
    await pressButton('Choose a PIN');
    await enterPin(PIN);
    await enterPin(OTHER_PIN);

    expect(screen.getByText('The PINs did not match.')).toBeVisible();
    expect(screen.getByText('Choose a 6-digit PIN')).toBeVisible();
  });
});

describe('the PIN pad', () => {
  test('replaces the notes when Lock is pressed', async () => {
    await renderVaultTab(phone);

    await pressButton('Lock');

    expect(screen.getByText('Enter your Vault PIN')).toBeVisible();
    expect(screen.queryByText(NOTE.title, { includeHiddenElements: true })).toBeNull();
  });

  test('lets a mistyped digit be corrected', async () => {
    phone.account.vault.lockVault();
    await renderVaultTab(phone);

    await pressButton('7');
    await pressButton('Delete last digit');
    await enterPin(PIN);

    expect(screen.getByText(NOTE.title)).toBeVisible();
  });

  test('says how many tries are left after a wrong PIN', async () => {
    await enterWrongPins(phone, 8);
    await renderVaultTab(phone);

    await enterPin(OTHER_PIN);

    expect(screen.getByText('Wrong PIN. 1 try left.')).toBeVisible();
  });

  test('gives way to a countdown during the lockout', async () => {
    await enterWrongPins(phone, 10);
    await renderVaultTab(phone);

    await runInAct(() => network.clock.advanceTime(2 * SECOND_MS));

    expect(screen.getByRole('timer')).toHaveTextContent('4:58');
    expect(screen.queryByRole('button', { name: '1' })).toBeNull();
  });

  test('returns when the lockout ends', async () => {
    await enterWrongPins(phone, 10);
    await renderVaultTab(phone);

    await runInAct(() => network.clock.advanceTime(5 * MINUTE_MS));

    expect(screen.getByText('Enter your Vault PIN')).toBeVisible();
  });

  test('leads from a forgotten PIN through a warning to a new set-up', async () => {
    phone.account.vault.lockVault();
    await renderVaultTab(phone);

    await pressButton('Forgot your PIN?');
    await pressButton('Erase the Vault');
    expect(screen.getByText(/Every note in the Vault will be deleted for good/)).toBeOnTheScreen();
    await pressButton('Erase all notes');

    expect(screen.getByRole('button', { name: 'Choose a PIN' })).toBeVisible();
  });
});

describe('screen protection', () => {
  beforeEach(() => renderVaultTab(phone));

  test('is on while the tab is shown', () => {
    expect(phone.adapters.screenProtection.isProtected()).toBe(true);
  });

  test('ends after the tab is left', async () => {
    await pressTab('Chats');
    await runInAct(() => network.clock.advanceTime(SECOND_MS));

    expect(phone.adapters.screenProtection.isProtected()).toBe(false);
  });

  test('hides the notes from a screen recording', async () => {
    await runInAct(() => phone.adapters.screenProtection.setExposedToCapture(true));

    expect(screen.getByText('The Vault is hidden')).toBeVisible();
    expect(screen.queryByText(NOTE.title)).toBeNull();
  });
});

describe('Vault PIN in Settings', () => {
  async function renderVaultSettings() {
    await renderApp(phone);
    await pressTab('Settings');
    await pressButton('Vault PIN');
  }

  test('asks for the current PIN even if the Vault is unlocked', async () => {
    await renderVaultSettings();

    await pressButton('Change PIN');

    expect(screen.getByText('Enter your current PIN')).toBeVisible();
  });

  test('changes the PIN', async () => {
    await renderVaultSettings();

    await pressButton('Change PIN');
    await enterPin(PIN);
    await enterPin(OTHER_PIN);
    await enterPin(OTHER_PIN);

    await runInAct(() => expect(phone.account.vault.unlockWithPin(OTHER_PIN)).resolves.toBe(true));
  });

  test('turns fingerprint unlock on after the PIN', async () => {
    await renderVaultSettings();

    await pressButton('Turn on');
    await enterPin(PIN);
    await pressButton('Use fingerprint');

    expect(screen.getByText('On')).toBeVisible();
  });

  test('turns fingerprint unlock off', async () => {
    await phone.account.vault.enableBiometrics(BIOMETRIC_PROMPT);
    await renderVaultSettings();

    await pressButton('Turn off');

    expect(screen.getByText('Off')).toBeVisible();
  });

  test('leads to the set-up if there is no Vault', async () => {
    await phone.account.vault.eraseVault();
    await renderVaultSettings();

    await pressButton('Open the Vault');

    expect(screen.getByRole('button', { name: 'Choose a PIN' })).toBeVisible();
  });
});
