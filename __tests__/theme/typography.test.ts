import { existsSync } from 'node:fs';

import { fontFamilies, getTextStyle } from '@/theme/typography';

test('body text doubles at 200%', () => {
  expect(getTextStyle('body', 2).fontSize).toBe(36);
});

test.each([1, 1.5, 2, 3.5])(
  'a heading is larger than body text at a font scale of %d',
  (fontScale) => {
    expect(getTextStyle('heading', fontScale).fontSize).toBeGreaterThan(
      getTextStyle('body', fontScale).fontSize,
    );
  },
);

test.each(Object.values(fontFamilies))('%s is bundled', (fontFamily) => {
  expect(existsSync(`src/assets/fonts/${fontFamily}.ttf`)).toBe(true);
});
