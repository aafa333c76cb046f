import { expect, test } from './support/fixtures';
import { createIdentity } from './support/flows';

test('acceptance 1: a fresh install reaches the empty Chats with no personal details', async ({
  openPhone,
}) => {
  const phone = await openPhone('Mum');

  await phone.getButton('Create identity').click();
  await expect(phone.page.getByRole('textbox')).toHaveAccessibleName('Display label (optional)');
  await phone.getButton('Continue').click();

  await expect(phone.getHeading('Invite someone you know')).toBeVisible();
  await expect(phone.getButton('Invite')).toBeEnabled();
});

test('an identity created offline is kept across a restart', async ({ openPhone }) => {
  const phone = await openPhone('Mum', { connectionType: 'none' });
  await createIdentity(phone);

  await phone.launchApp();

  await expect(phone.getHeading('Invite someone you know')).toBeVisible();
});
