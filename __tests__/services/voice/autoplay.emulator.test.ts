import { CLIP_FIELDS, sendAttachment } from '../../support/attachments';
import { EmulatorNetwork } from '../../support/EmulatorNetwork';
import { getPlaybackSourceId } from '../../support/voice';
import { waitUntil } from '../../support/waitUntil';

const network = new EmulatorNetwork();

afterEach(() => network.stopPhones());

test('Firestore’s backlog waits for a tap, and a later clip plays', async () => {
  const { alice, bob } = await network.createContactPair();
  await bob.stopApp();
  await sendAttachment(alice, bob, 'waiting clip', CLIP_FIELDS);
  await waitUntil(() => alice.getSummary(bob).lastMessage.state === 'sent');
  await bob.launchApp();
  await new Promise((resolve) => bob.account.transport.inboxDrained.subscribe(resolve));

  const liveClip = await sendAttachment(alice, bob, 'live clip', CLIP_FIELDS);

  await waitUntil(() => getPlaybackSourceId(bob));
  expect(getPlaybackSourceId(bob)).toBe(liveClip.id);
});
