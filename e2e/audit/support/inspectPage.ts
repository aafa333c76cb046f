/** The checks of the screen audit, for any page. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

import { saveScreenshots } from './saveScreenshots';

export const IS_FULL_AUDIT = Boolean(process.env.PORCHLIGHT_SCREENSHOTS);

const AXE_SOURCE = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');
const LAYOUT_PROBE_SOURCE = readFileSync(path.join(__dirname, 'layoutProbe.js'), 'utf8');

const AXE_OPTIONS = {
  resultTypes: ['violations'],
  selectors: false,
  preload: false,
  // WCAG AAA. axe's own rule for it passes text that fails AA, so it would need a second pass.
  checks: {
    'color-contrast': {
      options: { contrastRatio: { normal: { expected: 7 }, large: { expected: 4.5 } } },
    },
  },
};
const EXCLUDED_RULES = [
  // It requires a label to repeat all visible text, such as an avatar's initial or a private note.
  'label-content-name-mismatch',
  // Android, iOS and Chromium make a scroll view focusable by themselves.
  'scrollable-region-focusable',
];
const WCAG_RULES = axe
  .getRules(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
  .filter(({ tags }) => !tags.includes('experimental') && !tags.includes('deprecated'))
  .map(({ ruleId }) => ruleId)
  .filter((ruleId) => !EXCLUDED_RULES.includes(ruleId));

export interface AuditOptions {
  /** Parts of texts that users wrote. Only these may end in an ellipsis or break inside a word. */
  userTexts?: string[];
  /** Checks only the contrast, for a layout that is also inspected in another colour scheme. */
  isContrastOnly?: boolean;
}

async function injectProbes(page: Page): Promise<void> {
  if (await page.evaluate(() => 'layoutProbe' in window)) return;
  await page.evaluate(AXE_SOURCE);
  await page.evaluate(LAYOUT_PROBE_SOURCE);
}

export async function findDefects(
  page: Page,
  { userTexts = [], isContrastOnly = false }: AuditOptions = {},
): Promise<string[]> {
  await injectProbes(page);
  const axeOptions = { ...AXE_OPTIONS, runOnly: isContrastOnly ? ['color-contrast'] : WCAG_RULES };
  return page.evaluate(
    async ({ userTexts, isContrastOnly, axeOptions }) => {
      await window.layoutProbe.waitForLayout();
      const layoutDefects = isContrastOnly ? [] : window.layoutProbe.findLayoutDefects(userTexts);
      const { violations } = await window.axe.run(axeOptions);
      const axeDefects = violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `axe ${id}: ${failureSummary} ${html}`),
      );
      return [...layoutDefects, ...axeDefects];
    },
    { userTexts, isContrastOnly, axeOptions },
  );
}

/** A defect fails the test but does not stop it, so that one run reports every screen. */
export async function inspectPage(page: Page, name: string, options?: AuditOptions): Promise<void> {
  expect.soft(await findDefects(page, options), name).toEqual([]);
  if (IS_FULL_AUDIT) await saveScreenshots(page, name);
}
