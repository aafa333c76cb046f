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
