import { type BrowserContext, expect, test as baseTest, type ViewportSize } from '@playwright/test';

import { getSettingsKey, type PhoneSettings } from '../../dev/preview/phone/settings';
import { setUpContacts, setUpIdentity } from './accounts';
import { BrowserErrorLog } from './BrowserErrorLog';
import { openConversation } from './flows';
import { Phone } from './Phone';

export const DEFAULT_VIEWPORT = { width: 360, height: 740 };
export const SMALL_VIEWPORT = { width: 320, height: 568 };

interface PhoneOptions extends Partial<PhoneSettings> {
  viewport?: ViewportSize;
  /** A deep link that launches the app. */
  link?: string;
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

export const test = baseTest.extend<Fixtures>({
  browserErrors: [
    async ({ context }, use) => {
      const browserErrors = new BrowserErrorLog();
      browserErrors.watchContext(context, 'page');
      await use(browserErrors);
      expect(browserErrors.getUnexpectedMessages(), 'unexpected browser errors').toEqual([]);
    },
    { auto: true },
  ],

  openPhone: async ({ browser, browserErrors }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (name, { viewport = DEFAULT_VIEWPORT, link, ...settings } = {}) => {
      const context = await browser.newContext({ viewport });
      // The `storageState` option would open another page to store the settings.
      await context.addInitScript(
        ({ key, value }) => {
          if (location.protocol === 'http:') localStorage[key] ??= value;
        },
        { key: getSettingsKey(name), value: JSON.stringify({ state: settings }) },
      );
      contexts.push(context);
      browserErrors.watchContext(context, name);
      const phone = new Phone(name, await context.newPage(), browserErrors);
      await phone.launchApp(link);
      return phone;
    });
    await Promise.all(contexts.map((context) => context.close()));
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
