import { screen } from '@testing-library/react-native';

import { MEGABYTE, PHOTO_FIELDS, sendAttachment, VIDEO_FIELDS } from '../../support/attachments';
import { PICKED_PHOTO, PICKED_VIDEO } from '../../support/pickedFiles';
import { openConversation, pressButton, renderChats, runInAct } from '../../support/renderApp';

let network, alice, bob;
beforeEach(async () => {
  ({ network, alice, bob } = await renderChats());
});

function receiveFiles(fileCount, contents, fields = {}) {
  return runInAct(async () => {
    for (let index = 0; index < fileCount; index += 1) {
      await sendAttachment(bob, alice, contents, fields);
    }
    await network.flushTasks();
  });
}

async function openList(title) {
  await openConversation('Bob');
  await pressButton('Contact details');
  await pressButton(title);
}

describe('Photos and videos', () => {
  test('says what will appear while it is empty', async () => {
    await openList('Photos and videos');
    expect(screen.getByText('No photos or videos yet')).toBeOnTheScreen();
  });

  test('lists photos and videos by month, without documents', async () => {
    await receiveFiles(1, PICKED_PHOTO.bytes, PHOTO_FIELDS);
    await receiveFiles(1, PICKED_VIDEO.bytes, VIDEO_FIELDS);
    await receiveFiles(1, 'document');
    await openList('Photos and videos');
    expect(screen.getByText('January 2027')).toBeOnTheScreen();
    expect(screen.getAllByTestId('album-tile')).toHaveLength(2);
  });

  test('opens a photo in the viewer', async () => {
    await receiveFiles(1, PICKED_PHOTO.bytes, PHOTO_FIELDS);
    await openList('Photos and videos');
    await pressButton(/^Photo, /);
    expect(await screen.findByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
  });

  test('decrypts only the first rows of a long album', async () => {
    await receiveFiles(24, PICKED_PHOTO.bytes, PHOTO_FIELDS);
    await openList('Photos and videos');
    expect(await screen.findAllByTestId('photo')).toHaveLength(18);
  });
});

describe('Files', () => {
  test('opens a document in the system viewer', async () => {
    const openFile = jest.spyOn(alice.adapters.fileExporter, 'openFile');
    await receiveFiles(1, 'Coach C', { name: 'Ticket.pdf' });
    await openList('Files');
    await pressButton(/^Ticket.pdf/);
    expect(openFile).toHaveBeenCalledWith(expect.objectContaining({ name: 'Ticket.pdf' }));
  });

  test('downloads a waiting document on a tap', async () => {
    await runInAct(() => alice.adapters.network.setConnectionType('cellular'));
    await receiveFiles(1, Buffer.alloc(2.5 * MEGABYTE));
    await openList('Files');
    await pressButton(/Tap to download/);
    expect(screen.getByTestId('shared-file')).not.toHaveTextContent(/Tap to download/);
  });

  test('offers a retry after a failed read', async () => {
    jest.spyOn(alice.adapters.keyValueStore, 'getAllKeys').mockRejectedValueOnce(new Error('I/O'));
    await openList('Files');
    await pressButton('Try again');
    expect(screen.getByText('No files yet')).toBeOnTheScreen();
  });
});
