import { test } from '../support/desktop/fixtures';
import { DEFAULT_VIEWPORT, SMALL_VIEWPORT } from '../support/fixtures';
import { inspectPage } from './support/inspectPage';

const PAGE_PATHS = { complete: `/invite/#${'ABCDEFGH'.repeat(7)}`, incomplete: '/invite/' };

/** The page reads its language once, so each layout has a browser context of its own. */
const LAYOUTS = [
  { prefix: '', fontSize: '100%', viewport: DEFAULT_VIEWPORT, hasTouch: true },
  { prefix: 'large-', fontSize: '200%', viewport: SMALL_VIEWPORT, hasTouch: true, locale: 'de-DE' },
  { prefix: 'window-', fontSize: '100%' },
];

for (const [stateName, pagePath] of Object.entries(PAGE_PATHS)) {
  test(`the invite page with a link that is ${stateName}`, async ({ openDesktop }) => {
    for (const { prefix, fontSize, ...contextOptions } of LAYOUTS) {
      const { page } = await openDesktop(pagePath, contextOptions);
      // `overflowY` tells the checks that this page, unlike the app, scrolls as a whole.
      await page.evaluate((style) => void Object.assign(document.documentElement.style, style), {
        fontSize,
        overflowY: 'auto',
      });
      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        await inspectPage(page, `InvitePage/${stateName}.${prefix}${colorScheme}`, {
          isContrastOnly: colorScheme === 'dark',
        });
      }
    }
  });
}
