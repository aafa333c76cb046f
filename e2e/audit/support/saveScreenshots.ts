import type { Page } from '@playwright/test';

const OUTPUT_DIRECTORY = 'build/screenshots';
const MAX_SCROLL_COUNT = 4;
const MIN_SCROLL_DISTANCE = 24;

/** Saves the viewport, then the rest of the scrolling content under its centre. */
export async function saveScreenshots(page: Page, name: string): Promise<void> {
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.0.png` });
  const container = await page.evaluateHandle(
    () =>
      document
        .elementsFromPoint(innerWidth / 2, innerHeight / 2)
        .find((element) => element.ariaModal || getComputedStyle(element).overflowY === 'auto') ??
      document.body,
  );
  const initialOffset = await container.evaluate((element) => element.scrollTop);
  // A conversation starts at its end.
  const direction = await container.evaluate((element) =>
    element.dataset.testid === 'message-list' ? -1 : 1,
  );
  for (let scrollCount = 1; scrollCount <= MAX_SCROLL_COUNT; scrollCount += 1) {
    const distance = await container.evaluate((element, direction) => {
      const previousOffset = element.scrollTop;
      element.scrollTop += direction * 0.9 * element.clientHeight;
      return element.scrollTop - previousOffset;
    }, direction);
    if (Math.abs(distance) < MIN_SCROLL_DISTANCE) break;
    await page.evaluate(() => window.layoutProbe.waitForLayout());
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${scrollCount}.png` });
  }
  await container.evaluate((element, offset) => (element.scrollTop = offset), initialOffset);
  await page.evaluate(() => window.layoutProbe.waitForLayout());
}
