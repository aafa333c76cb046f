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

async function goBack(phone, screenCount) {
  for (let index = 0; index < screenCount; index += 1) await phone.getButton('Back').click();
}

test('two phones share photos, free space, delete the contact and connect again', async ({
  connectedPhones: { mum, anna },
}) => {
  await test.step("Mum's profile photo reaches Anna", async () => {
    await goBack(mum, 1);
    await mum.getTab('Settings').click();
    await mum.getButton(/^Mum/).click();
    await mum.getButton(/^Your photo/).click();
    const fileChooser = mum.page.waitForEvent('filechooser');
    await mum.getButton('Choose a photo').click();
    await (await fileChooser).setFiles(PHOTO_FILE);
    await mum.getButton('Use photo').click();
    await expect(getVisibleElement(anna, 'avatar-photo')).toBeVisible();
    await goBack(mum, 1);
  });

  await test.step("Anna's photo opens from Mum's album", async () => {
    await attachFiles(anna, 'Photos and videos', PHOTO_FILE);
    await sendSelection(anna, 'From our walk');
    await mum.getTab(/^Chats/).click();
    await openConversation(mum, 'Anna');
    await mum.getButton('Contact details').click();
    await mum.getButton('Photos and videos').click();
    await getVisibleElement(mum, 'album-tile').click();
    await expect(mum.getButton('Zoom in')).toBeVisible();
    await goBack(mum, 4);
  });

  await test.step('Storage removes the photo and keeps its caption', async () => {
    await mum.getTab('Settings').click();
    await mum.getButton('Storage').click();
    await mum.getButton(/^Photos, /).click();
    await mum.getButton(/^All of them/).click();
    await mum.getButton('Remove').click();
    await expect(mum.getText('Nothing to tidy up')).toBeVisible();
    await goBack(mum, 1);
    await mum.getTab(/^Chats/).click();
    await openConversation(mum, 'Anna');
    await expect(getBubbles(mum, 'From our walk')).toContainText('Photo removed to save space');
  });

  await test.step('Mum deletes Anna offline, and Anna is told after the reconnection', async () => {
    await mum.changeSettings({ connectionType: 'none' });
    await mum.getButton('Contact details').click();
    await mum.getButton('Delete contact').click();
    await getVisibleElement(mum, 'sheet').getByRole('button', { name: 'Delete contact' }).click();
    await expect(mum.getText('Invite someone you know')).toBeVisible();
    await mum.changeSettings({ connectionType: 'wifi' });
    await expect(anna.getText('You need a new invite')).toBeVisible();
  });

  await test.step('a new invite starts an empty conversation', async () => {
    await goBack(anna, 1);
    await connectPhones(mum, anna);
    await sendText(anna, 'Hello again');
    await expect(getBubbles(mum)).toHaveText([/Hello again/]);
    await expect(anna.getText('You need a new invite')).toBeHidden();
  });
});
