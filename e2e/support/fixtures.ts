import { expect, test as baseTest, type ViewportSize } from '@playwright/test';

import { getSettingsKey, type PhoneSettings } from '../../dev/preview/phone/settings';
import { setUpContacts, setUpIdentity } from './accounts';
import { BrowserErrorLog } from './BrowserErrorLog';
import { ContextPool } from './ContextPool';
import { openConversation } from './flows';
import { Phone } from './Phone';

export const DEFAULT_VIEWPORT = { width: 360, height: 740 };
export const SMALL_VIEWPORT = { width: 320, height: 568 };

interface PhoneOptions extends Partial<PhoneSettings> {
  viewport?: ViewportSize;
  /** A deep link that launches the app. */
  link?: string;
  /** Enables `page.clock`. */
  hasFakeClock?: boolean;
}

interface Fixtures {
  browserErrors: BrowserErrorLog;
  /** Launches a fresh install in a browser context of its own. */
  openPhone: (name: string, options?: PhoneOptions) => Promise<Phone>;
  /** Like `openPhone`, then creates an identity labelled `name`. The phone is on Chats. */
  openPhoneWithIdentity: (name: string, options?: PhoneOptions) => Promise<Phone>;
  /** Two new contacts, labelled Mum and Anna, each in the conversation with the other. */
  connectedPhones: { mum: Phone; anna: Phone };
}

export const test = baseTest.extend<Fixtures, { contextPool: ContextPool }>({
  browserErrors: [
    async ({ context }, use) => {
      const browserErrors = new BrowserErrorLog();
      browserErrors.watchContext(context, 'page');
      await use(browserErrors);
      expect(browserErrors.getUnexpectedMessages(), 'unexpected browser errors').toEqual([]);
    },
    { auto: true },
  ],

  contextPool: [({ browser }, use) => use(new ContextPool(browser)), { scope: 'worker' }],

  openPhone: async ({ browserErrors, contextPool, permissions }, use) => {
    const teardowns: (() => Promise<void>)[] = [];
    await use(async (name, options = {}) => {
      const { viewport = DEFAULT_VIEWPORT, link, hasFakeClock = false, ...settings } = options;
      const context = await contextPool.acquireContext(permissions);
      // A clock cannot be uninstalled.
      teardowns.push(() => (hasFakeClock ? context.close() : contextPool.releaseContext(context)));
      if (hasFakeClock) await context.clock.install();
      browserErrors.watchContext(context, name);
      const page = await context.newPage();
      await page.setViewportSize(viewport);
      await page.addInitScript(
        ({ key, value }) => {
          if (location.protocol === 'http:') localStorage[key] ??= value;
        },
        { key: getSettingsKey(name), value: JSON.stringify({ state: settings }) },
      );
      const phone = new Phone(name, page, browserErrors);
      await phone.launchApp(link);
      return phone;
    });
    await Promise.all(teardowns.map((runTeardown) => runTeardown()));
  },

  openPhoneWithIdentity: async ({ openPhone }, use) => {
    await use(async (name, options) => {
      const phone = await openPhone(name, options);
      await setUpIdentity(phone);
      return phone;
    });
  },

  connectedPhones: async ({ openPhoneWithIdentity }, use) => {
    const [mum, anna] = await Promise.all([
      openPhoneWithIdentity('Mum'),
      openPhoneWithIdentity('Anna'),
    ]);
    await setUpContacts(mum, anna);
    await Promise.all([openConversation(mum, 'Anna'), openConversation(anna, 'Mum')]);
    await use({ mum, anna });
  },
});

export { expect };
