import { type ElementHandle, expect, type Locator, type ViewportSize } from '@playwright/test';

import type { SystemPreferenceValues } from '@/platform/SystemPreferences';

import { DEFAULT_VIEWPORT, SMALL_VIEWPORT } from '../../support/fixtures';
import type { Phone } from '../../support/Phone';
import { type AuditOptions, inspectPage, IS_FULL_AUDIT } from './inspectPage';

interface Variant extends Partial<SystemPreferenceValues> {
  viewport: ViewportSize;
}

const REGULAR_TEXT = { viewport: DEFAULT_VIEWPORT, fontScale: 1, languageTags: ['en-GB'] };
const LARGE_TEXT = { viewport: SMALL_VIEWPORT, fontScale: 2, languageTags: ['de-DE'] };

/** The last variant is a phone's default, so the test continues in it. */
const VARIANTS: Record<string, Variant> = {
  dark: { ...REGULAR_TEXT, colorScheme: 'dark' },
  // It has the colours of `dark` and the layout of `large-light`, so only the full audit adds it.
  ...(IS_FULL_AUDIT && { 'large-dark': { ...LARGE_TEXT, colorScheme: 'dark' } }),
  'large-light': { ...LARGE_TEXT, colorScheme: 'light' },
  light: { ...REGULAR_TEXT, colorScheme: 'light' },
};

interface ScreenAuditOptions extends AuditOptions {
  /** Each must be wholly in view, without scrolling, in every variant. */
  pinnedElements?: Locator[];
}

function measureVisibleRatio(handle: ElementHandle): Promise<number> {
  return handle.evaluate(
    (element) =>
      new Promise((resolve) => {
        new IntersectionObserver(([entry]) => resolve(entry.intersectionRatio)).observe(element);
      }),
  );
}

/** Inspects the phone's current screen in every variant. `name` is `RouteName/state`. */
export async function auditScreen(
  { page }: Phone,
  name: string,
  { pinnedElements = [], ...options }: ScreenAuditOptions = {},
): Promise<void> {
  // Unlike its locator, a handle survives the change of language.
  const handles = await Promise.all(pinnedElements.map((locator) => locator.elementHandle()));
  for (const [variantName, { viewport, ...preferences }] of Object.entries(VARIANTS)) {
    await page.setViewportSize(viewport);
    await page.evaluate(
      (values) => window.previewPhone.hardware.adapters.systemPreferences.setValues(values),
      preferences,
    );
    const isContrastOnly = preferences.colorScheme === 'dark';
    await inspectPage(page, `${name}.${variantName}`, { ...options, isContrastOnly });
    for (const [index, handle] of handles.entries()) {
      const description = `visible ratio of ${pinnedElements[index]} in ${name}.${variantName}`;
      expect.soft(await measureVisibleRatio(handle), description).toBeCloseTo(1);
    }
  }
}
