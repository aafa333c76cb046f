import { screen } from '@testing-library/react-native';

import { MAX_CAPTION_LENGTH } from '@/models/attachment';

import { listTemporaryFiles, sendAttachment } from '../../support/attachments';
import {
  OVERSIZED_VIDEO,
  PICKED_PHOTO,
  PICKED_VIDEO,
  UNSUPPORTED_PHOTO,
} from '../../support/pickedFiles';
import { fillField, pressButton, renderConversation, runInAct } from '../../support/renderApp';

let alice, bob;

beforeEach(async () => {
  ({ alice, bob } = await renderConversation());
});

async function pickFiles(...files) {
  alice.adapters.mediaPicker.files = files;
  await pressButton('Attach');
  await pressButton('Photos and videos');
}

async function sendWithCaption(caption) {
  await fillField('Caption', caption);
  await pressButton('Send');
}

async function readSentItems() {
  const messages = await alice.readMessages(bob);
  return messages.map(({ content }) => [content.kind, content.caption]);
}

describe('the attach sheet', () => {
  test('explains a denied permission instead of opening the camera', async () => {
    jest.spyOn(alice.adapters.permissions, 'getStatus').mockResolvedValue('blocked');
    jest.spyOn(alice.adapters.permissions, 'requestPermission').mockResolvedValue('blocked');

    await pressButton('Attach');
    await pressButton('Take a photo');

    expect(screen.getByTestId('sheet')).toHaveTextContent(/Porchlight needs the camera/);
    expect(alice.adapters.mediaPicker.openedSources).toEqual([]);
  });

  test('names the limit if the only file is too large', async () => {
    await pickFiles(OVERSIZED_VIDEO);

    expect(screen.getByTestId('sheet')).toHaveTextContent(/The limit is 100 MB/);
  });

  test('discards a file that is ready only after Cancel', async () => {
    let finishPicking;
    jest
      .spyOn(alice.adapters.mediaPicker, 'clearCache')
      .mockReturnValue(new Promise((resolve) => (finishPicking = resolve)));
    await pickFiles(PICKED_PHOTO);

    await pressButton('Cancel');
    await runInAct(finishPicking);

    expect(await listTemporaryFiles(alice)).toEqual([]);
  });
});

describe('the picked files', () => {
  test('are sent in order, with the caption on the first', async () => {
    await pickFiles(PICKED_PHOTO, PICKED_VIDEO);

    await sendWithCaption('From our walk');

    expect(await readSentItems()).toEqual([
      ['photo', 'From our walk'],
      ['video', ''],
    ]);
  });

  test('are sent without one that was removed', async () => {
    await pickFiles(PICKED_PHOTO, PICKED_VIDEO);

    await pressButton('Remove Mill.jpg');
    await pressButton('Send');

    expect(await readSentItems()).toEqual([['video', '']]);
  });

  test('are kept if another one is too large', async () => {
    await pickFiles(OVERSIZED_VIDEO, PICKED_PHOTO);

    expect(screen.getByText('Wedding.mp4')).toBeOnTheScreen();
    expect(screen.getByText(/The limit is 100 MB/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Mill.jpg')).toBeOnTheScreen();
  });

  test('pass the caption on if the first is refused', async () => {
    await pickFiles(UNSUPPORTED_PHOTO, PICKED_PHOTO);

    await sendWithCaption('From our walk');

    expect(screen.getByText(/can’t remove the location/)).toBeOnTheScreen();
    expect(await readSentItems()).toEqual([['photo', 'From our walk']]);
  });

  test('in an unsupported format can be sent as a file', async () => {
    await pickFiles(UNSUPPORTED_PHOTO);
    await pressButton('Send');

    await pressButton('Send as a file');

    expect(await alice.readMessages(bob)).toMatchObject([
      { content: { kind: 'file', name: 'Cat.gif', mimeType: 'image/gif' } },
    ]);
  });

  test('can be sent again, with their caption, after the phone was full', async () => {
    await pickFiles(PICKED_PHOTO);
    jest.spyOn(alice.adapters.fileSystem, 'getFreeSpaceBytes').mockResolvedValueOnce(0);
    await sendWithCaption('From our walk');
    expect(screen.getByText(/not enough space/)).toBeOnTheScreen();

    await pressButton('Send');

    expect(await readSentItems()).toEqual([['photo', 'From our walk']]);
  });

  test('are not sent with an oversized caption', async () => {
    await pickFiles(PICKED_PHOTO);

    await sendWithCaption('a'.repeat(MAX_CAPTION_LENGTH + 1));

    expect(screen.getByText(/2,000 characters or fewer/)).toBeOnTheScreen();
    expect(await readSentItems()).toEqual([]);
  });

  test('are deleted when the user confirms leaving', async () => {
    await pickFiles(PICKED_PHOTO, PICKED_VIDEO);

    await pressButton('Back');
    await pressButton('Don’t send');

    expect(screen.getByRole('button', { name: 'Attach' })).toBeOnTheScreen();
    expect(await listTemporaryFiles(alice)).toEqual([]);
  });
});

test('a file that was not sent has no empty transfer line', async () => {
  alice.client.failCalls('putBlob', 'server_refused');

  await runInAct(() => sendAttachment(alice, bob, 'Notes'));

  expect(await screen.findByText('Not sent. Tap to retry')).toBeOnTheScreen();
  expect(screen.queryByTestId('file-transfer')).toBeNull();
});
