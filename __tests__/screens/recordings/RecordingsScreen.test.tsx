import Slider from '@react-native-community/slider';
import { fireEvent, screen } from '@testing-library/react-native';

import { addRecording } from '../../support/recordingServices';
import { pressButton, pressTab, renderChats, runInAct } from '../../support/renderApp';

const PLAY_LABEL = /^Play the call with Bob/;
const CARD_LABEL = /^Bob\. Today, .+\. Economy call, 20\ssec$/;

/** Opens Alice's tab with one recording of a call with Bob. */
async function renderRecordings() {
  const { network, alice, bob } = await renderChats();
  const fields = { contactId: bob.id, mode: 'economy', createdAt: network.clock.getWallTimeMs() };
  await runInAct(() => addRecording(alice.account.recordings, fields));
  await pressTab('Recordings');
  return alice.adapters;
}

function fireSliderEvent(eventName, positionMs) {
  return runInAct(() => fireEvent(screen.UNSAFE_getByType(Slider), eventName, positionMs));
}

test('without recordings, the tab says where they come from', async () => {
  await renderChats();
  await pressTab('Recordings');

  expect(await screen.findByText('Calls you make are recorded here')).toBeOnTheScreen();
});

test('a failure to load offers Try again', async () => {
  const { alice } = await renderChats();
  jest.spyOn(alice.account.recordings, 'loadNextPage').mockRejectedValueOnce(new Error('EIO'));
  await pressTab('Recordings');
  await pressButton('Try again');

  expect(await screen.findByText('Calls you make are recorded here')).toBeOnTheScreen();
});

test('an expanded recording offers Play and Delete, and no share action', async () => {
  await renderRecordings();
  await pressButton(CARD_LABEL);

  const labels = screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);
  expect(labels).toEqual([expect.stringMatching(CARD_LABEL), 'Play', 'Delete']);
});

test('one tap plays a recording and shows its position', async () => {
  const { audioPlayer } = await renderRecordings();
  await pressButton(PLAY_LABEL);
  await runInAct(() => audioPlayer.listener.onPosition(4000));

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '0:04 of 0:20' });
});

test('Pause pauses the audio', async () => {
  const { audioPlayer } = await renderRecordings();
  await pressButton(PLAY_LABEL);
  await pressButton('Pause');

  expect(audioPlayer.status).toBe('paused');
});

test('the position follows a drag, not the audio, until the slider is released', async () => {
  const { audioPlayer } = await renderRecordings();
  await pressButton(PLAY_LABEL);
  await fireSliderEvent('slidingStart', 0);
  await fireSliderEvent('valueChange', 12_000);
  await runInAct(() => audioPlayer.listener.onPosition(1000));
  expect(screen.getByText('0:12')).toBeOnTheScreen();

  await fireSliderEvent('slidingComplete', 12_000);
  expect(audioPlayer.positionMs).toBe(12_000);
});

test('Play starts at a position that was chosen beforehand', async () => {
  const { audioPlayer } = await renderRecordings();
  await pressButton(CARD_LABEL);
  await fireSliderEvent('slidingComplete', 12_000);
  await pressButton('Play');

  expect(audioPlayer).toMatchObject({ status: 'playing', positionMs: 12_000 });
});

test('a screen reader can seek', async () => {
  const { audioPlayer } = await renderRecordings();
  await pressButton(PLAY_LABEL);
  const event = { nativeEvent: { actionName: 'increment' } };
  await runInAct(() => fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', event));

  expect(audioPlayer.positionMs).toBe(1000);
});

test('a recording that played to its end returns to its start', async () => {
  const { audioPlayer } = await renderRecordings();
  await pressButton(PLAY_LABEL);
  await runInAct(() => audioPlayer.listener.onPosition(20_000));
  await runInAct(() => audioPlayer.listener.onEnd());

  expect(screen.getByText('0:00')).toBeOnTheScreen();
});

test('leaving the tab stops playback and removes the decrypted copy', async () => {
  const { audioPlayer, fileSystem } = await renderRecordings();
  await pressButton(PLAY_LABEL);
  await pressTab('Chats');

  expect(audioPlayer.status).toBe('stopped');
  expect(await fileSystem.listFileNames(fileSystem.temporaryDirectory)).toEqual([]);
});

test('after returning to the tab, Play continues where it stopped', async () => {
  const { audioPlayer } = await renderRecordings();
  await pressButton(PLAY_LABEL);
  await runInAct(() => audioPlayer.listener.onPosition(7000));
  await pressTab('Chats');
  await pressTab('Recordings');
  await pressButton('Play');

  expect(audioPlayer).toMatchObject({ status: 'playing', positionMs: 7000 });
});

test('a recording that cannot be played says so', async () => {
  const { audioPlayer } = await renderRecordings();
  audioPlayer.startError = new Error('unsupported format');
  await pressButton(PLAY_LABEL);

  expect(await screen.findByText(/This could not be played/)).toBeOnTheScreen();
});

test('playing again removes the error of the previous attempt', async () => {
  const { audioPlayer } = await renderRecordings();
  audioPlayer.startError = new Error('unsupported format');
  await pressButton(PLAY_LABEL);
  await screen.findByText(/This could not be played/);
  audioPlayer.startError = undefined;

  await pressButton('Play');

  expect(screen.queryByText(/This could not be played/)).toBeNull();
});

test('Delete removes the recording after confirmation', async () => {
  await renderRecordings();
  await pressButton(CARD_LABEL);
  await pressButton('Delete');
  await pressButton('Delete recording');

  expect(await screen.findByText('Calls you make are recorded here')).toBeOnTheScreen();
});

test('cancelling the confirmation keeps the recording', async () => {
  await renderRecordings();
  await pressButton(CARD_LABEL);
  await pressButton('Delete');
  await pressButton('Cancel');

  expect(await screen.findByRole('button', { name: CARD_LABEL })).toBeOnTheScreen();
});
