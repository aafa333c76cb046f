import { messageRecords } from '@/services/messaging/records';

import { TestNetwork } from '../../support/TestNetwork';

let network, alice, bob;

beforeEach(async () => {
  network = new TestNetwork();
  ({ alice, bob } = await network.createContactPair());
});

async function sendNumberedTexts(messageCount) {
  for (let index = 0; index < messageCount; index += 1) await alice.sendText(bob, String(index));
  await network.flushTasks();
}

async function openTimeline() {
  const timeline = alice.account.messages.createTimeline(bob.id);
  await timeline.open();
  return timeline;
}

function getTexts(timeline) {
  return timeline.store.getState().messages.map(({ content }) => content.text);
}

async function countReadsToLaunchOpenAndSend() {
  const { keyValueStore } = alice.adapters;
  keyValueStore.readKeyCount = 0;
  await alice.restartApp();
  await openTimeline();
  await sendNumberedTexts(1);
  return keyValueStore.readKeyCount;
}

test('opening loads only the newest page', async () => {
  await sendNumberedTexts(50);
  const texts = getTexts(await openTimeline());

  expect([texts[0], texts.at(-1)]).toEqual(['49', '10']);
});

test('concurrent requests for an older page load it once', async () => {
  await sendNumberedTexts(100);
  const timeline = await openTimeline();

  await Promise.all([timeline.loadOlderPage(), timeline.loadOlderPage()]);

  expect(getTexts(timeline)).toHaveLength(80);
});

test('a received message is added at the newest end', async () => {
  await sendNumberedTexts(1);
  const timeline = await openTimeline();

  await bob.sendText(alice, 'Reply');
  await network.flushTasks();

  expect(getTexts(timeline)).toEqual(['Reply', '0']);
});

test('a change of delivery state updates the loaded message', async () => {
  const timeline = await openTimeline();
  await sendNumberedTexts(1);

  expect(timeline.store.getState().messages).toMatchObject([{ state: 'delivered' }]);
});

test('a corrupt record does not hide the other messages', async () => {
  await sendNumberedTexts(3);
  alice.adapters.keyValueStore.values.set(messageRecords.getKey(bob.id, 1).name, 'AAAA');

  expect(getTexts(await openTimeline())).toEqual(['2', '0']);
});

test('launching, opening and sending read no more records for a longer history', async () => {
  await sendNumberedTexts(50);
  const shortHistoryReadCount = await countReadsToLaunchOpenAndSend();
  await sendNumberedTexts(300);

  expect(await countReadsToLaunchOpenAndSend()).toBeLessThanOrEqual(shortHistoryReadCount);
});
