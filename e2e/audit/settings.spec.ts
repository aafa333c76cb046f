import { readSample } from '../../__tests__/support/mediaSamples';
import { DEFAULT_SETTINGS } from '../../dev/preview/phone/settings';
import { test } from '../support/fixtures';
import { auditScreen } from './support/auditScreen';

const PHOTO = { name: 'Mill.jpg', mimeType: 'image/jpeg', buffer: readSample('landscape.jpg') };
const LONG_LABEL = 'Urgroßmutter Wilhelmine-Sophie';
const LABEL_TEXTS = { userTexts: [LONG_LABEL] };

test('Settings', async ({ openPhoneWithIdentity }) => {
  const phone = await openPhoneWithIdentity('Mum');
  await phone.getTab('Settings').click();
  await phone.getButton('Appearance').waitFor();
  await auditScreen(phone, 'Settings/default');

  await phone.getButton(/^Language/).click();
  await phone.getText('Deutsch').waitFor();
  await auditScreen(phone, 'Language/default');

  await phone.getButton('Back').click();
  await phone.getButton('Appearance').click();
  await phone.getText('Largest').waitFor();
  await auditScreen(phone, 'Appearance/default');

  await phone.getButton('Back').click();
  await phone.getButton('About').click();
  await phone.getButton('Export crash log').waitFor();
  await auditScreen(phone, 'About/default');
});

test('the label and the photo', async ({ openPhoneWithIdentity }) => {
  const phone = await openPhoneWithIdentity('Mum');
  await phone.getTab('Settings').click();
  await phone.getButton(/^Mum/).click();
  await phone.getHeading('Fingerprint').waitFor();
  await auditScreen(phone, 'Identity/default');

  await phone.getButton(/^Display label/).click();
  await phone.getField('Display label (optional)').fill(LONG_LABEL);
  await auditScreen(phone, 'Identity/label');

  await phone.getButton('Save').click();
  await phone.getButton(/^Your photo/).click();
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.getButton('Choose a photo').click();
  await phone.getButton('Choose a photo').waitFor({ state: 'hidden' });
  await auditScreen(phone, 'Identity/preparing-photo');

  await (await fileChooser).setFiles({ ...PHOTO, buffer: Buffer.from('not a JPEG') });
  await phone.getText(/can’t use this picture/).waitFor();
  await auditScreen(phone, 'Identity/photo-unusable');

  const secondFileChooser = phone.page.waitForEvent('filechooser');
  await phone.getButton('Choose a photo').click();
  await (await secondFileChooser).setFiles(PHOTO);
  await phone.getButton('Use photo').waitFor();
  await auditScreen(phone, 'Identity/confirm-photo');

  await phone.getButton('Use photo').click();
  await phone.getText('Only your contacts see it').waitFor();
  await auditScreen(phone, 'Identity/long-label', LABEL_TEXTS);

  await phone.getButton(/^Your photo/).click();
  await phone.getButton('Remove photo').waitFor();
  await auditScreen(phone, 'Identity/photo-sources');

  await phone.getButton('Remove photo').click();
  await phone.getHeading('Remove your photo?').waitFor();
  await auditScreen(phone, 'Identity/remove-photo');
});

test('the checks for incoming calls', async ({ connectedPhones: { mum } }) => {
  await mum.changeSettings({
    notifications: false,
    fullScreenCalls: false,
    batteryExemption: false,
    microphonePermission: 'blocked',
    hasAccessibilityPermission: false,
  });
  await mum.launchApp();
  await mum.getText('Make sure calls reach you').waitFor();
  await auditScreen(mum, 'Chats/reachability-offer');

  await mum.getText('Make sure calls reach you').click();
  await mum.getButton('Turn off: Stay connected').dispatchEvent('click');
  await mum.getText('5 things to turn on').waitFor();
  await auditScreen(mum, 'Reachability/problems');

  await mum.getButton('Turn on: Remote help').click();
  await mum.getButton('Not now').waitFor();
  await auditScreen(mum, 'Reachability/remote-help');

  await mum.getButton('Not now').click();
  await mum.changeSettings(DEFAULT_SETTINGS);
  await mum.getButton('Turn on: Stay connected').click();
  await mum.getText(/^This phone rings even/).scrollIntoViewIfNeeded();
  await auditScreen(mum, 'Reachability/ready');
});

test('blocked contacts', async ({ connectedPhones: { mum, anna } }) => {
  await mum.page.evaluate(
    (contactId) =>
      window.previewPhone.services.startup.store
        .getState()
        .account.contacts.blockContact(contactId),
    await anna.readFingerprint(),
  );
  await mum.getButton('Back').click();
  await mum.getTab('Settings').click();
  await mum.getButton(/^Blocked contacts/).click();
  await mum.getButton(/^Unblock/).waitFor();
  await auditScreen(mum, 'BlockedContacts/list');

  await mum.getButton(/^Unblock/).click();
  await mum.getHeading('Nobody is blocked').waitFor();
  await auditScreen(mum, 'BlockedContacts/empty');
});
