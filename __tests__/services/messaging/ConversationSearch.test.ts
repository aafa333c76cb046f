import { RESULT_PAGE_SIZE } from '@/services/messaging/ConversationSearch';

import { seedMessages } from '../../support/backups';
import { TestNetwork } from '../../support/TestNetwork';

let alice, bob, search;

beforeEach(async () => {
  ({ alice, bob } = await new TestNetwork().createContactPair());
  await seedMessages(alice, bob, 200, (index) => `${index % 90 === 0 ? 'Café' : 'Tea'} ${index}`);
  search = alice.account.messages.createSearch(bob.id);
});

function getResultTexts() {
  return search.store.getState().results.map(({ content }) => content.text);
}

test('results are ordered newest first', async () => {
  await search.startSearch('cafe');

  expect(getResultTexts()).toEqual(['Café 180', 'Café 90', 'Café 0']);
});

test('each result is published as it is found', async () => {
  const resultCounts = new Set();
  search.store.subscribe(({ results }) => resultCounts.add(results.length));

  await search.startSearch('cafe');

  expect([...resultCounts]).toEqual([0, 1, 2, 3]);
});

test('a deleted message is not found', async () => {
  await alice.account.messages.deleteMessage((await alice.readMessages(bob))[90]);

  await search.startSearch('cafe');

  expect(getResultTexts()).toEqual(['Café 180', 'Café 0']);
});

test('deleting a message removes it from the results', async () => {
  await search.startSearch('cafe');

  await alice.account.messages.deleteMessage(search.store.getState().results[0]);

  expect(getResultTexts()).toEqual(['Café 90', 'Café 0']);
});

test('a blank query starts no search', async () => {
  await search.startSearch('  ');

  expect(search.store.getState()).toMatchObject({ status: 'idle', results: [] });
});

test('a new query discards the running search', async () => {
  await Promise.all([search.startSearch('tea'), search.startSearch('cafe 90')]);

  expect(getResultTexts()).toEqual(['Café 90']);
});

test('cancelling stops the reads after the current batch', async () => {
  const getMany = jest.spyOn(alice.adapters.keyValueStore, 'getMany');
  const searching = search.startSearch('cafe');

  search.cancelSearch();
  await searching;

  expect(getMany).toHaveBeenCalledTimes(1);
  expect(search.store.getState()).toMatchObject({ status: 'idle', results: [] });
});

test('the search pauses after a page of results', async () => {
  await search.startSearch('a');

  expect(search.store.getState().status).toBe('paused');
  expect(getResultTexts()).toHaveLength(RESULT_PAGE_SIZE);
});

test('resuming finds every remaining match once', async () => {
  await search.startSearch('tea');

  while (search.store.getState().status === 'paused') await search.resumeSearch();

  expect(getResultTexts()).toHaveLength(197);
});

test('a slow device yields between all batches', async () => {
  const { clock, keyValueStore } = alice.adapters;
  const getMany = jest.spyOn(keyValueStore, 'getMany');
  const yieldToEventLoop = jest.spyOn(clock, 'yieldToEventLoop');
  jest.spyOn(clock, 'getMonotonicTimeMs').mockImplementation(() => getMany.mock.calls.length * 20);

  await search.startSearch('cafe');

  expect(getMany).toHaveBeenCalledTimes(8);
  expect(yieldToEventLoop).toHaveBeenCalledTimes(7);
});

test('a search that failed to read can be resumed', async () => {
  jest.spyOn(alice.adapters.keyValueStore, 'getMany').mockRejectedValueOnce(new Error('I/O error'));
  await search.startSearch('cafe');
  expect(search.store.getState().status).toBe('failed');

  await search.resumeSearch();

  expect(getResultTexts()).toHaveLength(3);
});
