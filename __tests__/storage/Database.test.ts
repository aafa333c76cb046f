import { generateKey } from '@/crypto/random';
import { Database } from '@/storage/Database';
import { quarantinedRecords } from '@/storage/Quarantine';
import { defineCollection } from '@/storage/recordKeys';

import { createFakeAdapters } from '../../dev/fakes/createFakeAdapters';

const notes = defineCollection('note');
const [firstKey, secondKey] = [notes.getKey(1), notes.getKey(2)];

let database, keyValueStore, onError;

beforeEach(() => {
  const adapters = createFakeAdapters();
  keyValueStore = adapters.keyValueStore;
  onError = jest.fn();
  database = new Database({ ...adapters, storageKey: generateKey(adapters.crypto), onError });
});

function writeRecord(key, value) {
  return database.runTransaction((transaction) => transaction.set(key, value));
}

test('a committed value is read back', async () => {
  await writeRecord(firstKey, { text: 'Grüße' });

  expect(await database.get(firstKey)).toEqual({ text: 'Grüße' });
});

test('the same value is stored as a different ciphertext each time', async () => {
  await writeRecord(firstKey, 'value');
  const firstCiphertext = keyValueStore.values.get(firstKey.name);
  await writeRecord(firstKey, 'value');

  expect(keyValueStore.values.get(firstKey.name)).not.toBe(firstCiphertext);
});

test('a ciphertext copied to another key fails to decrypt', async () => {
  await writeRecord(firstKey, 'value');
  keyValueStore.values.set(secondKey.name, keyValueStore.values.get(firstKey.name));

  await expect(database.get(secondKey)).rejects.toMatchObject({ code: 'storage_corrupt' });
});

test('getReadable reports a corrupt record and keeps it', async () => {
  await writeRecord(firstKey, 'value');
  keyValueStore.values.set(secondKey.name, 'AAAA');

  expect(await database.getReadable([firstKey, secondKey])).toEqual(['value']);
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'storage_corrupt' }));
  expect(keyValueStore.values.get(secondKey.name)).toBe('AAAA');
});

test('a transaction that throws writes nothing', async () => {
  const failingTransaction = database.runTransaction((transaction) => {
    transaction.set(firstKey, 'value');
    throw new Error('aborted');
  });

  await expect(failingTransaction).rejects.toThrow('aborted');
  expect(keyValueStore.values.size).toBe(0);
});

test('commit callbacks do not run if the write fails', async () => {
  const onCommit = jest.fn();
  keyValueStore.remainingWriteCount = 0;
  const failingTransaction = database.runTransaction((transaction) => {
    transaction.set(firstKey, 'value');
    transaction.afterCommit(onCommit);
  });

  await expect(failingTransaction).rejects.toMatchObject({ code: 'storage_write_failed' });
  expect(onCommit).not.toHaveBeenCalled();
});

test('concurrent read-modify-write transactions lose no update', async () => {
  const incrementCounter = () =>
    database.runTransaction(async (transaction) =>
      transaction.set(firstKey, ((await transaction.get(firstKey)) ?? 0) + 1),
    );

  await Promise.all(Array.from({ length: 20 }, incrementCounter));

  expect(await database.get(firstKey)).toBe(20);
});

test('a removed record leaves no key behind', async () => {
  await writeRecord(firstKey, 'value');
  await database.runTransaction((transaction) => transaction.remove(firstKey));
  await database.close();

  expect(keyValueStore.values.size).toBe(0);
});

test('a record written directly after its removal is kept', async () => {
  await Promise.all([
    database.runTransaction((transaction) => transaction.remove(firstKey)),
    writeRecord(firstKey, 'value'),
  ]);
  await database.close();

  expect(await database.get(firstKey)).toBe('value');
});

test('getMany accepts more keys than one native batch', async () => {
  const keys = Array.from({ length: 1200 }, (_, index) => notes.getKey(index));
  await writeRecord(keys[1100], 'value');

  expect((await database.getMany(keys)).indexOf('value')).toBe(1100);
});

describe('after a collection was listed', () => {
  const listNames = async () => (await database.listKeys(notes)).map(({ name }) => name);

  test('the next listing follows the commits without a scan', async () => {
    await writeRecord(firstKey, 'value');
    await listNames();
    const getAllKeys = jest.spyOn(keyValueStore, 'getAllKeys');
    await database.removeRecords([firstKey]);
    await writeRecord(secondKey, 'value');

    expect(await listNames()).toEqual([secondKey.name]);
    expect(getAllKeys).not.toHaveBeenCalled();
  });

  test('a record that was committed during the scan is listed', async () => {
    jest.spyOn(keyValueStore, 'getAllKeys').mockImplementationOnce(async () => {
      await writeRecord(firstKey, 'value');
      return [];
    });
    await listNames();

    expect(await listNames()).toEqual([firstKey.name]);
  });

  test('a record that is quarantined afterwards is listed', async () => {
    await database.listKeys(quarantinedRecords);
    keyValueStore.values.set(firstKey.name, 'corrupt');
    await database.getReadable([firstKey]);
    await writeRecord(firstKey, 'value');

    expect(await database.listKeys(quarantinedRecords)).toHaveLength(1);
  });

  test('a scan that failed is repeated', async () => {
    await writeRecord(firstKey, 'value');
    jest.spyOn(keyValueStore, 'getAllKeys').mockRejectedValueOnce(new Error('disk I/O error'));
    await expect(listNames()).rejects.toThrow('disk I/O error');

    expect(await listNames()).toEqual([firstKey.name]);
  });
});
