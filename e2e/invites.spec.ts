import { expect, test } from './support/fixtures';
import {
  createIdentity,
  createInviteLink,
  getChatRow,
  openConversation,
  readSafetyNumber,
} from './support/flows';

const REFUSED_INVITE_REQUEST = /status of 4\d\d.*\/getInvite/;

test('acceptance 2: an accepted invite gives both phones the contact and one safety number', async ({
  openPhoneWithIdentity,
}) => {
  const mum = await openPhoneWithIdentity('Mum');
  const anna = await openPhoneWithIdentity('Anna');
  const link = await createInviteLink(mum);
  await mum.getButton('Back').click();

  await anna.openLink(link);
  const safetyNumber = await readSafetyNumber(anna);
  await anna.getButton('Accept').click();
  await expect(anna.getField('Message')).toBeVisible();
  await anna.getButton('Back').click();

  await expect(getChatRow(anna, 'Mum')).toBeVisible();
  await openConversation(mum, 'Anna');
  await mum.getButton('Contact details').click();
  expect(safetyNumber).toMatch(/^\d{60}$/);
  expect(await readSafetyNumber(mum)).toBe(safetyNumber);
});

test('acceptance 3: a third phone cannot use an accepted invite', async ({
  browserErrors,
  openPhoneWithIdentity,
}) => {
  browserErrors.allowErrors(REFUSED_INVITE_REQUEST);
  const link = await createInviteLink(await openPhoneWithIdentity('Mum'));
  const anna = await openPhoneWithIdentity('Anna');
  await anna.openLink(link);
  await anna.getButton('Accept').click();
  await expect(anna.getField('Message')).toBeVisible();
  const stranger = await openPhoneWithIdentity('Stranger');

  await stranger.openLink(link);

  await expect(stranger.getText('This invite is no longer valid')).toBeVisible();
});

test('a revoked invite is no longer valid', async ({ browserErrors, openPhoneWithIdentity }) => {
  browserErrors.allowErrors(REFUSED_INVITE_REQUEST);
  const mum = await openPhoneWithIdentity('Mum');
  const anna = await openPhoneWithIdentity('Anna');
  const link = await createInviteLink(mum);

  await mum.getButton('Revoke').click();
  await mum.getButton('Revoke invite').click();
  await expect(mum.getText('Revoked')).toBeVisible();
  await anna.openLink(link);

  await expect(anna.getText('This invite is no longer valid')).toBeVisible();
});

test('a declined invite adds no contact', async ({ openPhoneWithIdentity }) => {
  const link = await createInviteLink(await openPhoneWithIdentity('Mum'));
  const anna = await openPhoneWithIdentity('Anna');

  await anna.openLink(link);
  await anna.getButton('Decline').click();

  await expect(anna.getHeading('Invite someone you know')).toBeVisible();
});

test('a link opened before an identity exists is shown after Welcome', async ({
  openPhone,
  openPhoneWithIdentity,
}) => {
  const link = await createInviteLink(await openPhoneWithIdentity('Mum'));
  const anna = await openPhone('Anna', { link });

  await createIdentity(anna);

  await expect(anna.getHeading('Mum invited you')).toBeVisible();
});

test('scanning the code on the inviter’s screen opens the invite', async ({
  openPhoneWithIdentity,
}) => {
  const mum = await openPhoneWithIdentity('Mum', { colorScheme: 'dark' });
  const anna = await openPhoneWithIdentity('Anna');
  await mum.getButton('Invite').click();
  await expect(mum.page.getByRole('img', { name: 'Invite code' })).toBeVisible();

  await anna.getButton('I have an invite').click();
  await anna.getButton('Scan code').click();
  await anna.showCodeToCamera(await mum.readScreenCode());

  await expect(anna.getHeading('Mum invited you')).toBeVisible();
});

test('pasting a sentence that contains the link opens the invite', async ({
  openPhoneWithIdentity,
}) => {
  const link = await createInviteLink(await openPhoneWithIdentity('Mum'));
  const anna = await openPhoneWithIdentity('Anna');
  await anna.writeClipboard(`Here it is, love: ${link}. See you Sunday!`);

  await anna.getButton('I have an invite').click();
  await anna.getButton('Paste link').click();

  await expect(anna.getHeading('Mum invited you')).toBeVisible();
});
