import { createI18n } from '@/locales/createI18n';
import { en } from '@/locales/en';
import desktopOverrides from '@/locales/en/desktopOverrides.json';

function listKeys(texts: object): string[] {
  return Object.entries(texts).flatMap(([name, value]) =>
    typeof value === 'string' ? [name] : listKeys(value).map((key) => `${name}.${key}`),
  );
}

test.each(listKeys(desktopOverrides))('a desktop rewords the shared text %s', (key) => {
  expect(en).toHaveProperty(key);
  expect(createI18n(['en'], 'desktop').t(key)).not.toBe(createI18n(['en']).t(key));
});

test('a desktop uses the other shared texts', () => {
  expect(createI18n(['en'], 'desktop').t('common.cancel')).toBe('Cancel');
});

test.each([
  ['fr', 0, '0 nouveau message'],
  ['fr', 2, '2 nouveaux messages'],
  ['nl', 0, '0 nieuwe berichten'],
  ['nl', 1, '1 nieuw bericht'],
])('the plural rules of %s apply to a count of %i', (language, count, expected) => {
  expect(createI18n([language]).t('chats.unreadCount', { count })).toBe(expected);
});

test('a desktop has its own wording in the language of the browser', () => {
  const { t } = createI18n(['nl-BE'], 'desktop');
  expect([t('permissions.notNow'), t('common.cancel')]).toEqual(['Sluiten', 'Annuleren']);
});
