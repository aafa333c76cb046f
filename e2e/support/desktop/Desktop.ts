import { expect, type Locator } from '@playwright/test';

import { Phone } from '../Phone';

/** The release build of the desktop client. It exposes no services, so tests see only its page. */
export class Desktop extends Phone {
  getLinkCode(): Locator {
    return this.page.getByRole('img', { name: 'Code that links this computer' });
  }

  /** Decodes a screenshot of `code`. */
  async scanCode(code = this.getLinkCode()): Promise<string> {
    const png = await code.screenshot();
    const { width, height, pixels } = await this.page.evaluate(
      async (pngBytes) => {
        const bitmap = await createImageBitmap(new Blob([new Uint8Array(pngBytes)]));
        const { width, height } = bitmap;
        const context = new OffscreenCanvas(width, height).getContext('2d');
        context.drawImage(bitmap, 0, 0);
        return { width, height, pixels: context.getImageData(0, 0, width, height).data };
      },
      [...png],
    );
    const { default: decodeQR } = await import('qr/decode.js');
    return decodeQR({ width, height, data: pixels });
  }

  /** Presses Tab until `target` has the focus, and then Enter. */
  async activateByKeyboard(target: Locator): Promise<void> {
    await expect(target).toBeEnabled();
    await expect(async () => {
      await this.page.keyboard.press('Tab');
      expect(await target.evaluate((element) => element.matches(':focus'))).toBe(true);
    }).toPass({ intervals: [0], timeout: 45_000 });
    await this.page.keyboard.press('Enter');
  }

  /** Returns every value in the origin's IndexedDB databases. A key becomes `{ extractable }`. */
  readStoredValues(): Promise<unknown[]> {
    return this.page.evaluate(async () => {
      const getResult = (request) =>
        new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const values = [];
      for (const { name } of await indexedDB.databases()) {
        const database = await getResult(indexedDB.open(name));
        for (const storeName of database.objectStoreNames) {
          values.push(
            ...(await getResult(database.transaction(storeName).objectStore(storeName).getAll())),
          );
        }
      }
      const describeKey = (_name, value) =>
        value instanceof CryptoKey ? { extractable: value.extractable } : value;
      return JSON.parse(JSON.stringify(values, describeKey));
    });
  }
}

/** `phone` starts on a tab, and ends on the confirmation. */
async function scanDesktopCode(phone: Phone, desktop: Desktop): Promise<void> {
  await phone.showCodeToCamera(await desktop.scanCode());
  await phone.getTab('Settings').click();
  await phone.getButton(/^Linked desktops/).click();
  await phone.getButton('Link a computer').click();
  await expect(phone.getHeading('Link this computer?')).toBeVisible();
}

/** `phone` starts on a tab, and ends on Linked desktops. */
export async function linkDesktop(phone: Phone, desktop: Desktop): Promise<void> {
  await scanDesktopCode(phone, desktop);
  await phone.getButton('Link computer').click();
  await expect(desktop.getText(`Linked to ${phone.name}’s phone`)).toBeVisible();
}

/** Waits until `contact` has received the device list that names the desktop of `owner`. */
export async function waitForDeviceList(contact: Phone, owner: Phone): Promise<void> {
  const ownerId = await owner.readFingerprint();
  const listDevices = () =>
    contact.page.evaluate((ownerId) => {
      const { database, transport } = window.previewPhone.services.startup.store.getState().account;
      return transport.peers.listDevices(database, ownerId);
    }, ownerId);
  await expect.poll(listDevices).toHaveLength(2);
}
