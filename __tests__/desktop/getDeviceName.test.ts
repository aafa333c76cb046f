import { createI18n } from '@/locales/createI18n';

import { getDeviceName } from '../../desktop/browser/getDeviceName';

test.each([
  ['Edge on Windows', '(Windows NT 10.0) Chrome/140.0 Safari/537.36 Edg/140.0'],
  ['Safari on Mac', '(Macintosh; Intel Mac OS X 10_15_7) Version/26.0 Safari/605.1.15'],
  ['Computer', 'Unknown/1.0'],
])('suggests "%s"', (expectedName, userAgent) => {
  expect(getDeviceName(createI18n(['en']).t, userAgent)).toBe(expectedName);
});
