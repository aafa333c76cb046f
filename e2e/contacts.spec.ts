import { readSample } from '../__tests__/support/mediaSamples';
import { expect, test } from './support/fixtures';
import { connectPhones, getBubbles, openConversation, sendText } from './support/flows';
import { attachFiles, sendSelection } from './support/media';

const PHOTO_FILE = {
  name: 'Mill.jpg',
  mimeType: 'image/jpeg',
  buffer: readSample('landscape.jpg'),
};

function getVisibleElement(phone, testId) {
  return phone.page.getByTestId(testId).filter({ visible: true });
}

function goBack(phone) {
  return phone.getButton('Back').click();
}

async function sendPhoto(sender, recipient, caption) {
  await attachFiles(sender, 'Photos and videos', PHOTO_FILE);
  await sendSelection(sender, caption);
  await expect(getVisibleElement(recipient, 'photo')).toBeVisible();
}

test('a profile photo reaches a contact', async ({ connectedPhones: { mum, anna } }) => {
  await goBack(mum);
  await mum.getTab('Settings').click();
  await mum.getButton(/^Mum/).click();
  await mum.getButton(/^Your photo/).click();
  const fileChooser = mum.page.waitForEvent('filechooser');
  await mum.getButton('Choose a photo').click();
  await (await fileChooser).setFiles(PHOTO_FILE);

  await mum.getButton('Use photo').click();

  await expect(getVisibleElement(anna, 'avatar-photo')).toBeVisible();
});

test('a received photo opens from the album', async ({ connectedPhones: { mum, anna } }) => {
  await sendPhoto(anna, mum, 'From our walk');
  await mum.getButton('Contact details').click();
  await mum.getButton('Photos and videos').click();

  await getVisibleElement(mum, 'album-tile').click();

  await expect(mum.getButton('Zoom in')).toBeVisible();
});

test('Storage removes a photo and keeps its caption', async ({
  connectedPhones: { mum, anna },
}) => {
  await sendPhoto(anna, mum, 'From our walk');
  await goBack(mum);
  await mum.getTab('Settings').click();
  await mum.getButton('Storage').click();

  await mum.getButton(/^Photos, /).click();
  await mum.getButton(/^All of them/).click();
  await mum.getButton('Remove').click();

  await expect(mum.getText('Nothing to tidy up')).toBeVisible();
  await goBack(mum);
  await mum.getTab(/^Chats/).click();
  await openConversation(mum, 'Anna');
  await expect(getBubbles(mum, 'From our walk')).toContainText('Photo removed to save space');
});

test('a contact deleted offline needs a new invite, which starts an empty conversation', async ({
  connectedPhones: { mum, anna },
}) => {
  await sendText(anna, 'Hello');
  await expect(getBubbles(anna)).toContainText('Delivered');
  await mum.changeSettings({ connectionType: 'none' });
  await mum.getButton('Contact details').click();
  await mum.getButton('Delete contact').click();
  await getVisibleElement(mum, 'sheet').getByRole('button', { name: 'Delete contact' }).click();
  await expect(mum.getText('Invite someone you know')).toBeVisible();

  await mum.changeSettings({ connectionType: 'wifi' });
  await expect(anna.getText('You need a new invite')).toBeVisible();

  await goBack(anna);
  await connectPhones(mum, anna);
  await sendText(anna, 'Hello again');

  await expect(getBubbles(mum)).toHaveText([/Hello again/]);
  await expect(anna.getText('You need a new invite')).toBeHidden();
});
