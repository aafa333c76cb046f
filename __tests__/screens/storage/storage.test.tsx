import { screen } from '@testing-library/react-native';

import { listStoredFiles, sendAttachment } from '../../support/attachments';
import { addRecording } from '../../support/recordingServices';
import {
  openConversation,
  pressButton,
  pressTab,
  renderChats,
  runInAct,
} from '../../support/renderApp';
import { DAY_MS } from '../../support/TestNetwork';

let network, alice, bob;
beforeEach(async () => {
  ({ network, alice, bob } = await renderChats());
});

async function openStorage() {
  await pressTab('Settings');
  await pressButton('Storage');
}

test('a phone without media shows its free space', async () => {
  await openStorage();
  expect(screen.getByText('Nothing to tidy up')).toBeOnTheScreen();
  expect(screen.getByText('8 GB free on this phone')).toBeOnTheScreen();
});

test('a failed measurement offers a retry', async () => {
  const getAllKeys = jest.spyOn(alice.adapters.keyValueStore, 'getAllKeys');
  getAllKeys.mockRejectedValue(new Error('I/O'));
  await openStorage();
  getAllKeys.mockRestore();
  await pressButton('Try again');
  expect(screen.getByText('Nothing to tidy up')).toBeOnTheScreen();
});

test('Cancel stops a running removal', async () => {
  const { recordings } = alice.account;
  await runInAct(async () => {
    for (let index = 0; index < 30; index += 1) {
      await addRecording(recordings, { contactId: bob.id });
    }
  });
  await openStorage();
  await pressButton(/^Call recordings/);
  await pressButton(/All of them/);
  let resumeRemoval;
  jest.spyOn(recordings, 'deleteRecording').mockImplementationOnce(async (recording) => {
    await new Promise((resolve) => (resumeRemoval = resolve));
    await recordings.deleteRecording(recording);
  });

  await pressButton('Remove');
  await pressButton('Cancel');
  await runInAct(() => resumeRemoval());

  expect(await listStoredFiles(alice)).toHaveLength(5);
});

describe('with an old file, a new file and a recording', () => {
  beforeEach(async () => {
    await runInAct(async () => {
      await sendAttachment(alice, bob, Buffer.alloc(30 * 1024), { caption: 'Your ticket' });
      await network.flushTasks();
      alice.adapters.clock.shiftWallTime(40 * DAY_MS);
      await sendAttachment(alice, bob, Buffer.alloc(10 * 1024));
      await addRecording(alice.account.recordings, { contactId: bob.id });
    });
    await openStorage();
  });

  async function selectOldFiles() {
    await pressButton('Files, 40 kB');
    await pressButton(/Older than a month/);
  }

  test('the confirmation names the count and the size before anything is removed', async () => {
    await selectOldFiles();
    expect(screen.getByTestId('sheet')).toHaveTextContent(/Remove 1 file\?This frees 30 kB/);
    expect(await listStoredFiles(alice)).toHaveLength(3);
  });

  test('an age without items cannot be chosen', async () => {
    await pressButton('Files, 40 kB');
    expect(screen.queryByRole('button', { name: /Older than a year/ })).toBeNull();
  });

  test('a removal updates the sizes', async () => {
    await selectOldFiles();
    await pressButton('Remove');
    expect(screen.getByRole('button', { name: 'Files, 10 kB' })).toBeOnTheScreen();
  });

  test("a removal on a contact's screen updates the overview", async () => {
    await pressButton('Bob, 41 kB');
    await pressButton('Call recordings, 1 kB');
    await pressButton(/All of them/);
    await pressButton('Remove');
    await pressButton('Back');
    expect(await screen.findByRole('button', { name: 'Bob, 40 kB' })).toBeOnTheScreen();
  });

  test('the bubble of a removed file keeps its caption', async () => {
    await selectOldFiles();
    await pressButton('Remove');
    await pressButton('Back');
    await pressTab('Chats');
    await openConversation('Bob');
    expect(await screen.findByText('File removed to save space')).toBeOnTheScreen();
    expect(screen.getByText('Your ticket')).toBeOnTheScreen();
  });
});
