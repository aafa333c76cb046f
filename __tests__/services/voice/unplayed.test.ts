import { TestNetwork } from '../../support/TestNetwork';
import { sendAudio } from '../../support/voice';

let network, alice, bob;

beforeEach(async () => {
  network = new TestNetwork();
  ({ alice, bob } = await network.createContactPair());
});

function getReceivedMessage() {
  return bob.getSummary(alice).lastMessage;
}

test('a clip that arrives in the background is unplayed', async () => {
  bob.adapters.lifecycle.setForeground(false);

  await sendAudio(network, alice, bob);

  expect(getReceivedMessage().isUnplayed).toBe(true);
});

test('a clip that plays automatically is marked as played', async () => {
  await sendAudio(network, alice, bob);

  expect(getReceivedMessage().isUnplayed).toBe(false);
});

test('a voice note stays unplayed if its playback fails', async () => {
  await sendAudio(network, alice, bob, 'voice');
  jest.spyOn(bob.adapters.audioPlayer, 'startPlayback').mockRejectedValue(new Error('no decoder'));

  await expect(bob.account.voicePlayback.playMessage(getReceivedMessage())).rejects.toThrow();
  await network.flushTasks();

  expect(getReceivedMessage().isUnplayed).toBe(true);
});
