import { expect, test } from './support/fixtures';

test('a chosen language applies at once and after a restart', async ({ openPhoneWithIdentity }) => {
  const phone = await openPhoneWithIdentity('Oma');
  await phone.getTab('Settings').click();
  await phone.getButton(/^Language/).click();

  await phone.page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(phone.getHeading('Sprache')).toBeVisible();

  await phone.launchApp();
  await expect(phone.getTab('Einstellungen')).toBeVisible();
});
