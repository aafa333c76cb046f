import { CachedKeyValueStore, MAX_CACHE_LENGTH } from '@/platform/shared/CachedKeyValueStore';

import { FakeKeyValueStore } from '../../dev/fakes/FakeKeyValueStore';

let backingStore, store;
beforeEach(() => {
  backingStore = new FakeKeyValueStore();
  store = new CachedKeyValueStore(backingStore);
});

async function readValue(key) {
  return (await store.getMany([key]))[key];
}

function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

test.each([
  ['a stored', 'value'],
  ['an absent', null],
])('reads %s key from the backing store once', async (_, value) => {
  if (value) backingStore.values.set('key', value);

  expect([await readValue('key'), await readValue('key')]).toEqual([value, value]);
  expect(backingStore.readKeyCount).toBe(1);
});

test('returns prefetched keys without another request', async () => {
  backingStore.values.set('stored', 'value');
  const getMany = jest.spyOn(backingStore, 'getMany');

  await store.prefetchMany(['stored', 'absent']);

  expect([await readValue('stored'), await readValue('absent')]).toEqual(['value', null]);
  expect(getMany).toHaveBeenCalledTimes(1);
});

test('returns a written value without a read', async () => {
  await store.setMany({ key: 'value' });

  expect(await readValue('key')).toBe('value');
  expect(backingStore.readKeyCount).toBe(0);
});

test.each([
  ['removeMany', () => store.removeMany(['key'])],
  ['clear', () => store.clear()],
])('%s removes a cached value', async (_, removeKey) => {
  await store.setMany({ key: 'value' });

  await removeKey();

  expect(await readValue('key')).toBeNull();
});

test('clear removes the value of a write that was pending', async () => {
  const clearBackingStore = backingStore.clear.bind(backingStore);
  const pendingWrite = store.setMany({ key: 'value' });
  jest.spyOn(backingStore, 'clear').mockImplementation(() => pendingWrite.then(clearBackingStore));

  await store.clear();

  expect(await readValue('key')).toBeNull();
});

test('a failed write leaves the earlier value', async () => {
  await store.setMany({ key: 'old' });
  backingStore.remainingWriteCount = 0;

  await expect(store.setMany({ key: 'new' })).rejects.toThrow('full');

  expect(await readValue('key')).toBe('old');
});

test('a read that started before a write does not replace the written value', async () => {
  const slowRead = createDeferred();
  jest.spyOn(backingStore, 'getMany').mockReturnValueOnce(slowRead.promise);
  const pendingRead = readValue('key');
  await store.setMany({ key: 'new' });

  slowRead.resolve({ key: 'old' });
  await pendingRead;

  expect(await readValue('key')).toBe('new');
});

test('a read that started during a write does not replace the written value', async () => {
  const slowRead = createDeferred();
  jest.spyOn(backingStore, 'getMany').mockReturnValueOnce(slowRead.promise);
  const pendingWrite = store.setMany({ key: 'new' });
  const pendingRead = readValue('key');
  await pendingWrite;

  slowRead.resolve({ key: 'old' });
  await pendingRead;

  expect(await readValue('key')).toBe('new');
});

test('evicts the least recently used key at its limit', async () => {
  const value = 'x'.repeat(MAX_CACHE_LENGTH * 0.4);
  await store.setMany({ first: value, second: value });
  await readValue('first');
  await store.setMany({ third: value });
  const getMany = jest.spyOn(backingStore, 'getMany');

  for (const key of ['first', 'third', 'second']) await readValue(key);

  expect(getMany.mock.calls).toEqual([[['second']]]);
});
