import type { Page } from '@playwright/test';

import { DESKTOP_VIEWPORT } from '../../support/desktop/fixtures';
import { type AuditOptions, inspectPage } from './inspectPage';

/** A 1366 × 768 laptop's browser window at 200% zoom. */
const ZOOMED_VIEWPORT = { width: 683, height: 330 };

const DEFAULTS = {
  viewport: DESKTOP_VIEWPORT,
  colorScheme: 'light',
  fontSize: '100%',
  languages: ['en-GB'],
};

/** The last variant is a desktop's default, so the test continues in it. */
const VARIANTS = {
  'window-dark': { ...DEFAULTS, colorScheme: 'dark' },
  'window-large': { ...DEFAULTS, fontSize: '200%', languages: ['de-DE'] },
  'window-zoomed': { ...DEFAULTS, viewport: ZOOMED_VIEWPORT, languages: ['de-DE'] },
  'window-light': DEFAULTS,
};

/** Inspects the desktop client's current page in every variant. `name` is `Desktop/state`. */
export async function auditWindow(page: Page, name: string, options?: AuditOptions): Promise<void> {
  for (const [variantName, { viewport, colorScheme, ...preferences }] of Object.entries(VARIANTS)) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.evaluate(({ fontSize, languages }) => {
      document.documentElement.style.fontSize = fontSize;
      Object.defineProperty(navigator, 'languages', { value: languages, configurable: true });
      dispatchEvent(new Event('languagechange'));
    }, preferences);
    const isContrastOnly = colorScheme === 'dark';
    await inspectPage(page, `${name}.${variantName}`, { ...options, isContrastOnly });
  }
}
