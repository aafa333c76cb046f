import { HOUR_MS, MINUTE_MS } from '../../support/TestNetwork';
import { createVaultPhone, enterWrongPins, OTHER_PIN, PIN } from '../../support/vault';

let network, phone;

beforeEach(async () => {
  ({ network, phone } = await createVaultPhone());
  phone.adapters.uptimeClock.simulateSleep(HOUR_MS);
});

function getAttemptState() {
  return phone.account.vault.pinAttempts.store.getState();
}

async function rebootPhone() {
  await phone.stopApp();
  phone.adapters.uptimeClock.simulateReboot();
  await phone.launchApp();
}

test('the right PIN at the tenth attempt resets the count', async () => {
  await enterWrongPins(phone, 9);

  expect(await phone.account.vault.unlockWithPin(PIN)).toBe(true);
  expect(getAttemptState()).toEqual({ remainingAttemptCount: 10, remainingLockoutMs: 0 });
});

test('wrong PINs stay counted after a restart', async () => {
  await enterWrongPins(phone, 4);

  await phone.restartApp();

  expect(getAttemptState().remainingAttemptCount).toBe(6);
});

test('concurrent attempts are each counted', async () => {
  phone.account.vault.lockVault();

  await Promise.all([1, 2, 3].map(() => phone.account.vault.unlockWithPin(OTHER_PIN)));

  expect(getAttemptState().remainingAttemptCount).toBe(7);
});

describe('with a full disk', () => {
  const ATTEMPT_INTERVAL_MS = 30_000;

  beforeEach(async () => {
    await enterWrongPins(phone, 1);
    phone.adapters.keyValueStore.remainingWriteCount = 0;
  });

  test('the right PIN unlocks the Vault', async () => {
    expect(await phone.account.vault.unlockWithPin(PIN)).toBe(true);
  });

  test.each([PIN, OTHER_PIN])('PIN %s is not checked within 30 s of an attempt', async (pin) => {
    await enterWrongPins(phone, 1);
    phone.adapters.uptimeClock.simulateSleep(ATTEMPT_INTERVAL_MS - 1);

    await expect(phone.account.vault.unlockWithPin(pin)).rejects.toMatchObject({
      code: 'vault_storage_full',
    });
  });

  test('a PIN is checked 30 s after an attempt', async () => {
    await enterWrongPins(phone, 1);
    phone.adapters.uptimeClock.simulateSleep(ATTEMPT_INTERVAL_MS);

    expect(await phone.account.vault.unlockWithPin(PIN)).toBe(true);
  });

  test('a restart gives no earlier attempt', async () => {
    await enterWrongPins(phone, 1);

    await phone.restartApp();

    await expect(phone.account.vault.unlockWithPin(PIN)).rejects.toMatchObject({
      code: 'vault_storage_full',
    });
  });
});

describe('after ten wrong PINs', () => {
  beforeEach(() => enterWrongPins(phone, 10));

  test('the right PIN is refused until five minutes have passed', async () => {
    phone.adapters.uptimeClock.simulateSleep(5 * MINUTE_MS - 1);

    await expect(phone.account.vault.unlockWithPin(PIN)).rejects.toMatchObject({
      code: 'vault_locked_out',
    });
  });

  test('the right PIN works after five minutes of sleep', async () => {
    phone.adapters.uptimeClock.simulateSleep(5 * MINUTE_MS);

    expect(await phone.account.vault.unlockWithPin(PIN)).toBe(true);
  });

  test('the countdown ends with ten new attempts', async () => {
    await network.clock.advanceTime(5 * MINUTE_MS);

    expect(getAttemptState()).toEqual({ remainingAttemptCount: 10, remainingLockoutMs: 0 });
  });

  test('a restart with a changed clock does not shorten the lockout', async () => {
    phone.adapters.uptimeClock.simulateSleep(MINUTE_MS);
    phone.adapters.clock.shiftWallTime(HOUR_MS);

    await phone.restartApp();

    expect(getAttemptState().remainingLockoutMs).toBe(4 * MINUTE_MS);
  });

  test('a reboot starts the lockout again', async () => {
    phone.adapters.uptimeClock.simulateSleep(MINUTE_MS);

    await rebootPhone();

    expect(getAttemptState().remainingLockoutMs).toBe(5 * MINUTE_MS);
  });

  test('a lockout that has ended does not return after a reboot', async () => {
    await network.clock.advanceTime(5 * MINUTE_MS);

    await rebootPhone();

    expect(getAttemptState().remainingLockoutMs).toBe(0);
  });
});
