import type { ViewportSize } from '@playwright/test';

import type { SystemPreferenceValues } from '@/platform/SystemPreferences';

import { DEFAULT_VIEWPORT, SMALL_VIEWPORT } from '../../support/fixtures';
import type { Phone } from '../../support/Phone';
import { type AuditOptions, inspectPage } from './inspectPage';

interface Variant extends Partial<SystemPreferenceValues> {
  viewport: ViewportSize;
}

const REGULAR_TEXT = { viewport: DEFAULT_VIEWPORT, fontScale: 1, languageTags: ['en-GB'] };
const LARGE_TEXT = { viewport: SMALL_VIEWPORT, fontScale: 2, languageTags: ['de-DE'] };

/** The last variant is a phone's default, so the test continues in it. */
const VARIANTS: Record<string, Variant> = {
  dark: { ...REGULAR_TEXT, colorScheme: 'dark' },
  'large-dark': { ...LARGE_TEXT, colorScheme: 'dark' },
  'large-light': { ...LARGE_TEXT, colorScheme: 'light' },
  light: { ...REGULAR_TEXT, colorScheme: 'light' },
};

/** Inspects the phone's current screen in every variant. `name` is `RouteName/state`. */
export async function auditScreen(
  { page }: Phone,
  name: string,
  options?: AuditOptions,
): Promise<void> {
  for (const [variantName, { viewport, ...preferences }] of Object.entries(VARIANTS)) {
    await page.setViewportSize(viewport);
    await page.evaluate(
      (values) => window.previewPhone.hardware.adapters.systemPreferences.setValues(values),
      preferences,
    );
    const isContrastOnly = preferences.colorScheme === 'dark';
    await inspectPage(page, `${name}.${variantName}`, { ...options, isContrastOnly });
  }
}
