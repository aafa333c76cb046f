import type { Locator, Page, Request } from '@playwright/test';

import type { PhoneSettings } from '../../dev/preview/phone/settings';
import { type BrowserErrorLog, CONNECTION_ERRORS } from './BrowserErrorLog';

const SCREENSHOT_DIRECTORY = 'build/screenshots';

/** One simulated phone. Its locators match only what is visible, and a string matches exactly. */
export class Phone {
  /** Every request that the page has attempted, including those that were blocked. */
  readonly requests: Request[] = [];

  constructor(
    readonly name: string,
    readonly page: Page,
    private readonly browserErrors: BrowserErrorLog,
  ) {
    page.on('request', (request) => this.requests.push(request));
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: string | RegExp): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getHeading(name: string | RegExp): Locator {
    return this.page.getByRole('heading', { name, exact: true });
  }

  getTab(name: string | RegExp): Locator {
    return this.page.getByRole('tab', { name, exact: true });
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** Starts or restarts the app, as if by a tap on `link`. Storage and settings are kept. */
  async launchApp(link?: string): Promise<void> {
    const parameters = new URLSearchParams({ device: this.name, ...(link && { link }) });
    await this.page.goto(`/phone.html?${parameters}`);
  }

  changeSettings(changes: Partial<PhoneSettings>): Promise<void> {
    if (changes.connectionType === 'none') this.browserErrors.allowErrors(...CONNECTION_ERRORS);
    return this.page.evaluate(
      (changes) => void window.previewPhone.hardware.settings.setState(changes),
      changes,
    );
  }

  /** Delivers `url` to the running app. */
  openLink(url: string): Promise<void> {
    return this.page.evaluate((url) => window.previewPhone.hardware.openLink(url), url);
  }

  /** Waits for text in the share sheet, and removes it. */
  async takeSharedText(): Promise<string> {
    const text = await this.page.waitForFunction(
      () => window.previewPhone.hardware.lastShare.getState().text,
    );
    await this.page.evaluate(() => window.previewPhone.hardware.lastShare.setState({ text: null }));
    return text.jsonValue();
  }

  /** Decodes the QR code on the screen. Resolves to null if there is none. */
  readScreenCode(): Promise<string | null> {
    return this.page.evaluate(() => window.previewPhone.readScreenCode());
  }

  showCodeToCamera(visibleCode: string): Promise<void> {
    return this.page.evaluate(
      (visibleCode) => window.previewPhone.hardware.camera.setState({ visibleCode }),
      visibleCode,
    );
  }

  writeClipboard(text: string): Promise<void> {
    return this.page.evaluate((text) => navigator.clipboard.writeText(text), text);
  }

  readFingerprint(): Promise<string> {
    return this.page.evaluate(
      () => window.previewPhone.services.startup.store.getState().account.identity.fingerprint,
    );
  }

  readCrashLog(): Promise<string> {
    return this.page.evaluate(() => window.previewPhone.services.crashLog.exportText());
  }

  /** Writes `build/screenshots/<fileName>.png`. */
  async saveScreenshot(fileName: string): Promise<void> {
    await this.page.screenshot({ path: `${SCREENSHOT_DIRECTORY}/${fileName}.png` });
  }
}
