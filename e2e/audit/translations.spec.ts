/** Covers the texts and languages that the audited states do not show. */
import { resourceLoaders } from '@/locales/resources';
import { LANGUAGES } from '@/models/language';
import { getTextStyle } from '@/theme/typography';

import { expect, test } from '../support/fixtures';

/** The text width of a notice on a 320-point screen. */
const LINE_WIDTH = 264;

function listTexts(value): string[] {
  return typeof value === 'string' ? [value] : Object.values(value).flatMap(listTexts);
}

function listUnbreakableSegments(text: string): string[] {
  return text
    .replace(/\{\{.*?\}\}/g, ' ')
    .replace(/[-\u00ad]/g, '- ')
    .split(/[ \n]/);
}

test('every word of every language fits a line at 200% text', async ({ openPhone }) => {
  const { page } = await openPhone('Mum');
  const { fontFamily, fontSize } = getTextStyle('body', 2);
  const texts = LANGUAGES.flatMap((language) => listTexts(resourceLoaders[language]()));

  const wideSegments = await page.evaluate(
    async ({ font, lineWidth, segments }) => {
      await document.fonts.load(font);
      const context = new OffscreenCanvas(1, 1).getContext('2d');
      context.font = font;
      return segments.filter((segment) => context.measureText(segment).width > lineWidth);
    },
    {
      font: `${fontSize}px ${fontFamily}`,
      lineWidth: LINE_WIDTH,
      segments: [...new Set(texts.flatMap(listUnbreakableSegments))],
    },
  );

  expect(wideSegments).toEqual([]);
});
