import { displaySettingsRecord } from '@/services/display/DisplaySettingsService';

import { createBackup, createFamily, restorePhone } from '../../support/backups';
import { corruptRecord } from '../../support/corruptRecords';
import { getNotifications } from '../../support/notifications';

const SETTINGS = { language: 'de', textSize: 'larger', colorScheme: 'dark' };
const EXPECTED_VALUES = { languageTags: ['de'], fontScale: 1.5, colorScheme: 'dark' };

let network, alice, bob;
beforeEach(async () => {
  ({ network, alice, bob } = await createFamily());
});

function getValues(phone) {
  return phone.services.displayPreferences.getValues();
}

function updateSettings(changes) {
  return alice.account.displaySettings.updateSettings(changes);
}

test('the system preferences apply by default', () => {
  alice.adapters.systemPreferences.setValues(EXPECTED_VALUES);

  expect(getValues(alice)).toMatchObject(EXPECTED_VALUES);
});

test('a setting overrides only its own system preference', async () => {
  await updateSettings({ language: 'de' });

  alice.adapters.systemPreferences.setValues({ languageTags: ['fr-FR'], fontScale: 2 });

  expect(getValues(alice)).toMatchObject({ languageTags: ['de'], fontScale: 2 });
});

test('choosing system removes the override', async () => {
  await updateSettings(SETTINGS);

  await updateSettings({ language: 'system', textSize: 'system', colorScheme: 'system' });

  expect(getValues(alice)).toEqual(alice.adapters.systemPreferences.getValues());
});

test('concurrent updates are all kept', async () => {
  await Promise.all([
    updateSettings({ language: 'de' }),
    updateSettings({ textSize: 'larger' }),
    updateSettings({ colorScheme: 'dark' }),
  ]);

  expect(alice.account.displaySettings.store.getState()).toEqual(SETTINGS);
});

test('the colour scheme is passed on to native views', async () => {
  const setNativeColorScheme = jest.fn();
  Object.assign(alice.adapters.systemPreferences, { setNativeColorScheme });

  await updateSettings({ colorScheme: 'dark' });

  expect(setNativeColorScheme.mock.calls).toEqual([['dark']]);
});

test('the settings apply after a restart', async () => {
  await updateSettings(SETTINGS);

  await alice.restartApp();

  expect(getValues(alice)).toMatchObject(EXPECTED_VALUES);
});

test('a corrupt settings record does not prevent the launch', async () => {
  corruptRecord(alice, displaySettingsRecord);

  await alice.restartApp();

  expect(alice.services.startup.store.getState().status).toBe('ready');
});

test('the settings apply on a phone that restores the backup', async () => {
  await updateSettings(SETTINGS);

  const restoredPhone = await restorePhone(network, await createBackup(alice));

  expect(getValues(restoredPhone)).toMatchObject(EXPECTED_VALUES);
});

test('the first notification after a launch with no UI is in the chosen language', async () => {
  await updateSettings({ language: 'de' });
  await alice.stopApp();
  alice.adapters.lifecycle.setForeground(false);
  await bob.sendText(alice, 'Hello');

  await alice.launchApp();
  await network.flushTasks();

  expect(JSON.stringify(getNotifications(alice))).toContain('1 neue Nachricht');
});

test('the connection notification changes language at once', async () => {
  await updateSettings({ language: 'nl' });

  expect(alice.adapters.pushGateway.registration.title).toBe('Klaar voor oproepen en berichten');
});
