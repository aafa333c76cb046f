/** The contract of `KeyValueStore`, for the fake and for AsyncStorage's web build. */
import { FakeKeyValueStore } from '../dev/fakes/FakeKeyValueStore';
import {
  type KeyValueStore,
  MAX_BATCH_KEY_COUNT,
  MAX_VALUE_LENGTH,
} from '../src/platform/KeyValueStore';
import { expect, test as baseTest } from './support/fixtures';

const fakeTest = baseTest.extend<{ store: KeyValueStore }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
  store: ({}, use) => use(new FakeKeyValueStore()),
});

const indexedDbTest = baseTest.extend<{ store: KeyValueStore }>({
  store: async ({ openPhone }, use) => {
    const { page } = await openPhone('Mum');
    const bindMethod = (method) => (argument) =>
      page.evaluate(
        ([method, argument]) =>
          window.previewPhone.services.adapters.keyValueStore[method](argument),
        [method, argument],
      );
    const methods = ['getMany', 'setMany', 'removeMany', 'getAllKeys', 'clear'];
    await use(Object.fromEntries(methods.map((method) => [method, bindMethod(method)])));
  },
});

for (const [name, test] of Object.entries({ fake: fakeTest, IndexedDB: indexedDbTest })) {
  test.describe(`the ${name} store`, () => {
    test('distinguishes a missing key from an empty value', async ({ store }) => {
      await store.setMany({ empty: '' });

      expect(await store.getMany(['empty', 'missing'])).toEqual({ empty: '', missing: null });
    });

    test('replaces only the keys of a write', async ({ store }) => {
      await store.setMany({ first: '1', second: '2' });

      await store.setMany({ second: 'é 🏠' });

      expect(await store.getMany(['first', 'second'])).toEqual({ first: '1', second: 'é 🏠' });
    });

    test('removes the given keys and ignores unknown ones', async ({ store }) => {
      await store.setMany({ first: '1', second: '2' });

      await store.removeMany(['first', 'missing']);

      expect(await store.getAllKeys()).toEqual(['second']);
    });

    test('is empty after clear', async ({ store }) => {
      await store.setMany({ first: '1' });

      await store.clear();

      expect(await store.getAllKeys()).toEqual([]);
    });

    test('accepts a batch at the limits', async ({ store }) => {
      const keys = Array.from({ length: MAX_BATCH_KEY_COUNT }, (_, index) => `key/${index}`);
      const entries = Object.fromEntries(keys.map((key) => [key, key]));
      entries[keys[0]] = 'x'.repeat(MAX_VALUE_LENGTH);

      await store.setMany(entries);

      expect(await store.getMany(keys)).toEqual(entries);
    });
  });
}
