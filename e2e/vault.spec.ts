import { expect, test } from './support/fixtures';
import { createIdentity } from './support/flows';
import { createNote, enterPin, setUpVault } from './support/vault';

test('acceptance 10: the Vault needs unlocking after 70 seconds in the background', async ({
  openPhone,
}) => {
  const phone = await openPhone('Mum', { hasFakeClock: true });
  await createIdentity(phone);
  await setUpVault(phone);
  await createNote(phone, 'Spare key', 'Under the blue pot');

  await phone.changeSettings({ isForeground: false });
  await phone.page.clock.fastForward(70_000);
  await phone.changeSettings({ isForeground: true });

  await expect(phone.getHeading('Enter your Vault PIN')).toBeVisible();
  await expect(phone.page.getByText('Spare key')).toHaveCount(0);
  await enterPin(phone);
  await expect(phone.getText('Under the blue pot')).toBeVisible();
});

test('a fingerprint opens the Vault after a restart', async ({ openPhone }) => {
  const phone = await openPhone('Mum');
  await createIdentity(phone);
  await setUpVault(phone, { usesBiometrics: true });
  await createNote(phone, 'Spare key', 'Under the blue pot');

  await phone.launchApp();
  await phone.getTab('Vault').click();
  await phone.getButton('Use fingerprint').click();

  await expect(phone.getText('Under the blue pot')).toBeVisible();
});
