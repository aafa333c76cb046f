import { createCallPair } from '../../support/calls';
import { deleteContact } from '../../support/contacts';
import { openCallWindow } from '../../support/notifications';
import { DAY_MS } from '../../support/TestNetwork';
import { getPlaybackSourceId, sendAudio } from '../../support/voice';

let network, alice, bob, player;

beforeEach(async () => {
  ({ network, alice, bob } = await createCallPair());
  player = bob.adapters.audioPlayer;
});

function sendClip() {
  return sendAudio(network, alice, bob);
}

/** Lets each source play to its end, and returns their ids. */
async function finishAllPlayback() {
  const sourceIds = [];
  await network.deliverSignals();
  while (player.status === 'playing') {
    sourceIds.push(getPlaybackSourceId(bob));
    player.listener.onEnd();
    await network.flushTasks();
  }
  return sourceIds;
}

test('a clip plays automatically in the foreground', async () => {
  const clip = await sendClip();

  expect(await finishAllPlayback()).toEqual([clip.id]);
});

test('a clip plays although the clock of its sender is a day behind', async () => {
  bob.adapters.clock.shiftWallTime(DAY_MS);

  const clip = await sendClip();

  expect(await finishAllPlayback()).toEqual([clip.id]);
});

test('a voice note waits for a tap', async () => {
  await sendAudio(network, alice, bob, 'voice');

  expect(await finishAllPlayback()).toEqual([]);
});

test('clips that arrive together play in order, one at a time', async () => {
  bob.setOffline(true);
  const clips = [await sendClip(), await sendClip(), await sendClip()];

  bob.setOffline(false);

  expect(await finishAllPlayback()).toEqual(clips.map(({ id }) => id));
});

test('a clip that arrives during a call plays after it', async () => {
  await network.connectCall(alice, bob);
  const clip = await sendClip();
  expect(await finishAllPlayback()).toEqual([]);

  await network.endCall(bob);

  expect(await finishAllPlayback()).toEqual([clip.id]);
});

test('a clip that arrives during a recording plays after it', async () => {
  await bob.account.voiceRecording.startRecording({ contactId: alice.id, kind: 'ptt' });
  const clip = await sendClip();
  expect(await finishAllPlayback()).toEqual([]);

  await bob.account.voiceRecording.cancelRecording();

  expect(await finishAllPlayback()).toEqual([clip.id]);
});

test('a clip that arrived while the app was closed waits for a tap', async () => {
  await bob.stopApp();
  await sendClip();
  await bob.launchApp();
  await network.deliverSignals();

  const liveClip = await sendClip();

  expect(await finishAllPlayback()).toEqual([liveClip.id]);
});

test('a clip that arrived while the app was suspended waits for a tap', async () => {
  bob.adapters.lifecycle.setForeground(false);
  bob.client.setOffline(true);
  await sendClip();
  bob.adapters.lifecycle.setForeground(true);
  bob.client.setOffline(false);
  await network.deliverSignals();

  const liveClip = await sendClip();

  expect(await finishAllPlayback()).toEqual([liveClip.id]);
});

test('a clip does not play in the background', async () => {
  bob.adapters.lifecycle.setForeground(false);

  await sendClip();

  expect(await finishAllPlayback()).toEqual([]);
});

test('a clip does not play after a call on the lock screen', async () => {
  bob.adapters.lifecycle.setForeground(false);
  openCallWindow(bob);
  await network.deliverSignals();

  await sendClip();

  expect(await finishAllPlayback()).toEqual([]);
});

test('leaving the app stops the playing clip and the queued ones', async () => {
  await sendClip();
  await sendClip();

  bob.adapters.lifecycle.setForeground(false);
  bob.adapters.lifecycle.setForeground(true);

  expect(await finishAllPlayback()).toEqual([]);
});

test('Pause does not start the next clip', async () => {
  const firstClip = await sendClip();
  await sendClip();

  await bob.account.playback.pausePlayback();

  expect(getPlaybackSourceId(bob)).toBe(firstClip.id);
});

test('a deleted clip is skipped', async () => {
  const clips = [await sendClip(), await sendClip(), await sendClip()];

  await bob.account.messages.deleteMessage({ contactId: alice.id, id: clips[1].id });

  expect(await finishAllPlayback()).toEqual([clips[0].id, clips[2].id]);
});

test('a queued clip is skipped once its sender is blocked', async () => {
  const playingClip = await sendClip();
  await sendClip();

  await bob.account.contacts.blockContact(alice.id);

  expect(await finishAllPlayback()).toEqual([playingClip.id]);
});

test('a playing clip stops when its sender is deleted', async () => {
  await sendClip();

  await deleteContact(network, bob, alice);

  expect(await finishAllPlayback()).toEqual([]);
});

test('a clip that fails to decode does not block the next', async () => {
  await sendClip();
  const nextClip = await sendClip();

  player.listener.onError(new Error('decoding failed'));

  expect(await finishAllPlayback()).toEqual([nextClip.id]);
});
