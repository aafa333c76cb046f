import { openCallWindow } from '../../support/notifications';
import { HOUR_MS, SECOND_MS } from '../../support/TestNetwork';
import { createVaultPhone, isVaultLocked } from '../../support/vault';

let network, phone;

beforeEach(async () => {
  ({ network, phone } = await createVaultPhone());
  phone.adapters.lifecycle.setForeground(false);
});

test('the Vault locks after 60 seconds in the background', async () => {
  await network.clock.advanceTime(60 * SECOND_MS);

  expect(isVaultLocked(phone)).toBe(true);
});

test('a return after 59 seconds keeps the Vault unlocked', async () => {
  await network.clock.advanceTime(59 * SECOND_MS);

  phone.adapters.lifecycle.setForeground(true);
  await network.clock.advanceTime(60 * SECOND_MS);

  expect(isVaultLocked(phone)).toBe(false);
});

test('a call on the lock screen locks the Vault', () => {
  openCallWindow(phone);

  expect(isVaultLocked(phone)).toBe(true);
});

test('sleep counts, although no timer fires during it', () => {
  phone.adapters.uptimeClock.simulateSleep(60 * SECOND_MS);

  phone.adapters.lifecycle.setForeground(true);

  expect(isVaultLocked(phone)).toBe(true);
});

test('setting the clock back does not keep the Vault unlocked', () => {
  phone.adapters.uptimeClock.simulateSleep(60 * SECOND_MS);
  phone.adapters.clock.shiftWallTime(-HOUR_MS);

  phone.adapters.lifecycle.setForeground(true);

  expect(isVaultLocked(phone)).toBe(true);
});

test('setting the clock forward does not lock the Vault early', () => {
  phone.adapters.clock.shiftWallTime(HOUR_MS);

  phone.adapters.lifecycle.setForeground(true);

  expect(isVaultLocked(phone)).toBe(false);
});
