import { fireEvent, screen } from '@testing-library/react-native';

import {
  deleteAllBlobs,
  listStoredFiles,
  listTemporaryFiles,
  MEGABYTE,
  PHOTO_FIELDS,
  sendAttachment,
  VIDEO_FIELDS,
  writeTemporaryFile,
} from '../../support/attachments';
import { PICKED_PHOTO, PICKED_VIDEO } from '../../support/pickedFiles';
import { pressButton, renderConversation, runInAct } from '../../support/renderApp';

let network, alice, bob;

beforeEach(async () => {
  ({ network, alice, bob } = await renderConversation());
});

const getBubble = () => screen.getByTestId('message-bubble');

function receiveFile(contents = 'Coach C, seat 42', fields = {}) {
  return runInAct(async () => {
    await sendAttachment(bob, alice, contents, fields);
    await network.flushTasks();
  });
}

async function receivePhoto() {
  const previewPath = await writeTemporaryFile(bob, PICKED_PHOTO.bytes);
  await receiveFile(PICKED_PHOTO.bytes, { ...PHOTO_FIELDS, previewPath });
}

describe('a download', () => {
  test('shows the preview and the progress until the photo has arrived', async () => {
    alice.client.blobLink.limitBandwidth(network.clock, 20_000);

    await receivePhoto();

    expect(screen.getByTestId('media-preview')).toBeOnTheScreen();
    expect(getBubble()).toHaveTextContent(/0 kB of 1 kB/);
    expect(screen.queryByTestId('photo')).toBeNull();
  });

  test('that is cancelled waits for a tap', async () => {
    alice.client.blobLink.limitBandwidth(network.clock, 20_000);
    await receivePhoto();

    await pressButton('Cancel download');

    expect(getBubble()).toHaveTextContent(/Tap to download/);
  });

  test('that is large shows its size on mobile data, and starts on a tap', async () => {
    await runInAct(() => alice.adapters.network.setConnectionType('cellular'));
    await receiveFile(Buffer.alloc(2.5 * MEGABYTE));

    await pressButton(/2.5 MB, Tap to download/);

    expect(await screen.findByText('Tap to open')).toBeOnTheScreen();
  });

  test('that failed is retried by a tap', async () => {
    alice.client.failCalls('getBlob', 'server_refused', 1);
    await receivePhoto();

    await pressButton(/Failed. Tap to retry/);

    expect(await screen.findByTestId('photo')).toBeOnTheScreen();
  });

  test('that expired tells the user to ask again', async () => {
    await runInAct(() => alice.setOffline(true));
    await receivePhoto();
    deleteAllBlobs(network, bob);
    await runInAct(() => alice.setOffline(false));

    await pressButton(/No longer available/);

    expect(screen.getByTestId('sheet')).toHaveTextContent(/Ask for it to be sent again/);
  });
});

describe('a file', () => {
  test('opens in the system viewer', async () => {
    await receiveFile();

    await pressButton(/notes.txt/);

    expect(alice.adapters.fileExporter.openedFiles).toMatchObject([
      { name: 'notes.txt', mimeType: 'text/plain' },
    ]);
  });

  test('that no app opens says so', async () => {
    alice.adapters.fileExporter.hasViewer = false;
    await receiveFile();

    await pressButton(/notes.txt/);

    expect(screen.getByText(/No app on this phone opens this file/)).toBeOnTheScreen();
  });

  test('is shared from its options', async () => {
    await receiveFile();

    await pressButton('Message options');
    await pressButton('Share');

    expect(alice.adapters.fileExporter.sharedFiles).toMatchObject([{ name: 'notes.txt' }]);
  });
});

describe('a photo', () => {
  beforeEach(receivePhoto);

  test('is named in Chats', async () => {
    await pressButton('Back');

    expect(screen.getByRole('button', { name: /^Bob,/ })).toHaveTextContent(/Photo/);
  });

  test('is shown in the quote of a reply', async () => {
    await pressButton('Message options');
    await pressButton('Reply');

    expect(screen.getByTestId('quote-thumbnail')).toBeOnTheScreen();
  });

  test('is zoomed by a button', async () => {
    await pressButton(/Photo/);

    await pressButton('Zoom in');

    expect(screen.getByTestId('zoomed-photo')).toHaveStyle({
      transform: [{ translateX: 0 }, { translateY: 0 }, { scale: 2 }],
    });
  });

  test.each([
    { intervalMs: 200, scale: 3 },
    { intervalMs: 600, scale: 1 },
  ])('has scale $scale after two taps $intervalMs ms apart', async ({ intervalMs, scale }) => {
    await pressButton(/Photo/);
    const touch = { locationX: 0, locationY: 0 };

    for (const timestamp of [0, intervalMs]) {
      const nativeEvent = { timestamp, touches: [touch] };
      fireEvent(await screen.findByLabelText('Photo'), 'responderStart', { nativeEvent });
    }

    expect(screen.getByTestId('zoomed-photo')).toHaveStyle({
      transform: [{ translateX: 0 }, { translateY: 0 }, { scale }],
    });
  });

  test('is saved from the viewer under a name with its date', async () => {
    await pressButton(/Photo/);

    await pressButton('Save');

    expect(alice.adapters.fileExporter.savedFiles[0].name).toMatch(/^Porchlight-[\d-]+\.jpg$/);
  });

  test('leaves no file after Delete for me', async () => {
    await pressButton('Message options');
    await pressButton('Delete for me');
    await pressButton('Delete');

    expect([...(await listStoredFiles(alice)), ...(await listTemporaryFiles(alice))]).toEqual([]);
  });
});

describe('a video', () => {
  let renderPlayer;
  const getPlayerProps = () => renderPlayer.mock.lastCall[0];

  beforeEach(async () => {
    renderPlayer = jest.spyOn(alice.services.adapters, 'VideoPlayer');
    await receiveFile(PICKED_VIDEO.bytes, VIDEO_FIELDS);
    await pressButton(/Video, 0:01/);
  });

  test('plays when it is opened', () => {
    expect(getPlayerProps()).toMatchObject({
      isPaused: false,
      uri: expect.stringMatching(/\.mp4$/),
    });
  });

  test('stays paused after the app was left', async () => {
    await runInAct(() => alice.adapters.lifecycle.setForeground(false));
    await runInAct(() => alice.adapters.lifecycle.setForeground(true));

    expect(getPlayerProps().isPaused).toBe(true);
  });

  test('pauses when its audio is interrupted', async () => {
    await runInAct(() => getPlayerProps().onInterrupt());

    expect(getPlayerProps().isPaused).toBe(true);
  });

  test('is replaced by a notice while playback is blocked', async () => {
    await runInAct(() => alice.account.playback.blockPlayback());

    expect(screen.getByText(/cannot play during a call/)).toBeOnTheScreen();
  });

  test('does not start by itself when playback is unblocked', async () => {
    let unblockPlayback;
    await runInAct(() => (unblockPlayback = alice.account.playback.blockPlayback()));

    await runInAct(unblockPlayback);

    expect(getPlayerProps().isPaused).toBe(true);
  });

  test('that cannot be decoded can still be shared', async () => {
    await runInAct(() => getPlayerProps().onError(new Error('unsupported codec')));
    expect(screen.getByText('This could not be shown')).toBeOnTheScreen();

    await pressButton('Share');

    expect(alice.adapters.fileExporter.sharedFiles).toHaveLength(1);
  });
});
