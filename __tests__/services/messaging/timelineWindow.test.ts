import { MAX_LOADED_MESSAGE_COUNT } from '@/services/messaging/Timeline';

import { seedMessages } from '../../support/backups';
import { TestNetwork } from '../../support/TestNetwork';

const MESSAGE_COUNT = MAX_LOADED_MESSAGE_COUNT + 100;

let alice, bob, timeline;

beforeEach(async () => {
  ({ alice, bob } = await new TestNetwork().createContactPair());
  await seedMessages(alice, bob, MESSAGE_COUNT);
  timeline = alice.account.messages.createTimeline(bob.id);
});

function getSequences() {
  return timeline.store.getState().messages.map(({ sequence }) => sequence);
}

function createDescendingRange(startSequence, endSequence) {
  return Array.from({ length: endSequence - startSequence }, (_, index) => endSequence - 1 - index);
}

async function loadAllNewerPages() {
  while (timeline.store.getState().hasNewer) await timeline.loadNewerPage();
}

test('opening at a sequence number loads one page around it', async () => {
  await timeline.open(100);

  expect(getSequences()).toEqual(createDescendingRange(80, 120));
  expect(timeline.store.getState()).toMatchObject({ hasOlder: true, hasNewer: true });
});

test('paging to the oldest message evicts the newest', async () => {
  await timeline.open();

  while (timeline.store.getState().hasOlder) await timeline.loadOlderPage();

  expect(getSequences()).toEqual(createDescendingRange(0, MAX_LOADED_MESSAGE_COUNT));
  expect(timeline.store.getState().hasNewer).toBe(true);
});

test('paging to the newest message evicts the oldest', async () => {
  await timeline.open(0);

  await loadAllNewerPages();

  expect(getSequences()).toEqual(createDescendingRange(100, MESSAGE_COUNT));
  expect(timeline.store.getState().hasOlder).toBe(true);
});

test('arriving messages do not grow the window beyond its limit', async () => {
  await timeline.open();

  await seedMessages(alice, bob, MAX_LOADED_MESSAGE_COUNT);

  expect(getSequences()).toHaveLength(MAX_LOADED_MESSAGE_COUNT);
});

test('a window in the past does not take in a new message', async () => {
  await timeline.open(100);

  await alice.sendText(bob, 'New');

  expect(getSequences()).toEqual(createDescendingRange(80, 120));
});

test('a window that has reached the newest message takes in a new one', async () => {
  await timeline.open(MESSAGE_COUNT - 50);
  await loadAllNewerPages();

  await alice.sendText(bob, 'New');

  expect(getSequences()[0]).toBe(MESSAGE_COUNT);
});

test('a page that is requested during a jump extends the new window', async () => {
  await timeline.open();

  await Promise.all([timeline.jumpTo(100), timeline.loadOlderPage()]);

  expect(getSequences()).toEqual(createDescendingRange(40, 120));
});

test('a jump to a deleted message loads its neighbours', async () => {
  await alice.account.messages.deleteMessage((await alice.readMessages(bob))[100]);

  await timeline.open(100);

  expect(getSequences().filter((sequence) => Math.abs(sequence - 100) <= 1)).toEqual([101, 99]);
});

test('a retry repeats the jump that failed', async () => {
  await timeline.open();
  jest.spyOn(alice.adapters.keyValueStore, 'getMany').mockRejectedValueOnce(new Error('I/O error'));
  await timeline.jumpTo(100);
  expect(timeline.store.getState().status).toBe('failed');

  await timeline.retryFailedRequest();

  expect(timeline.store.getState()).toMatchObject({ status: 'ready', anchorSequence: 100 });
});
