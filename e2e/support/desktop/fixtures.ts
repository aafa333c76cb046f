import type { BrowserContext, BrowserContextOptions } from '@playwright/test';

import { LOOPBACK_HOST } from '../../../dev/config';
import { test as phoneTest } from '../fixtures';
import { SITE_DIRECTORY } from './buildSite';
import { Desktop } from './Desktop';

export const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

interface Fixtures {
  /** Opens `pagePath` of the release build in a browser context of its own. */
  openDesktop: (pagePath?: string, options?: BrowserContextOptions) => Promise<Desktop>;
}

export const test = phoneTest.extend<Fixtures, { siteUrl: string }>({
  siteUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
    async ({}, use) => {
      const { preview } = await import('vite');
      const server = await preview({
        configFile: false,
        appType: 'mpa',
        build: { outDir: SITE_DIRECTORY },
        preview: { host: LOOPBACK_HOST, port: 0 },
      });
      await use(server.resolvedUrls.local[0]);
      await server.close();
    },
    { auto: true, scope: 'worker', timeout: 300_000 },
  ],

  openDesktop: async ({ browser, browserErrors, siteUrl }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (pagePath = '/', options = {}) => {
      const context = await browser.newContext({
        baseURL: siteUrl,
        viewport: DESKTOP_VIEWPORT,
        permissions: ['camera', 'microphone', 'notifications'],
        ...options,
      });
      contexts.push(context);
      browserErrors.watchContext(context, 'desktop');
      const desktop = new Desktop('desktop', await context.newPage(), browserErrors);
      await desktop.page.goto(pagePath);
      return desktop;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect } from '@playwright/test';
