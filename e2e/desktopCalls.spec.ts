import type { BrowserContext, BrowserContextOptions } from '@playwright/test';

import { setUpContacts, setUpIdentity } from './support/accounts';
import { BrowserErrorLog } from './support/BrowserErrorLog';
import { answerCall, endCall, startCall, waitForCallState } from './support/calls/steps';
import { Desktop, linkDesktop, waitForDeviceList } from './support/desktop/Desktop';
import { DESKTOP_VIEWPORT, expect, test } from './support/desktop/fixtures';
import { DOCUMENTS_URL } from './support/emulators';
import { DEFAULT_VIEWPORT } from './support/fixtures';
import { openConversation } from './support/flows';
import { Phone } from './support/Phone';
import {
  getPicturePosition,
  getScreenPoint,
  getSharedPicture,
  grantControl,
  shareScreen,
  tapPicture,
} from './support/screenShare';

const contexts: BrowserContext[] = [];
const browserErrors = new BrowserErrorLog();
let mum: Phone;
let anna: Phone;
let desktop: Desktop;

/** Lists the desktop's inbox with the ID token that the desktop sent to a callable. */
async function fetchInboxStatus(): Promise<number> {
  const { authorization } = desktop.requests
    .find((request) => request.url().endsWith('/createInvite'))
    .headers();
  const { sub: uid } = JSON.parse(Buffer.from(authorization.split('.')[1], 'base64url').toString());
  const response = await fetch(`${DOCUMENTS_URL}/inboxes/${uid}/envelopes`, {
    headers: { authorization },
  });
  return response.status;
}

/** The returned function reads the remote inputs that the phone has applied since this call. */
async function recordAppliedInputs({ page }) {
  const inputs = await page.evaluateHandle(() => {
    const inputs = [];
    const { inputInjector } = window.previewPhone.hardware;
    const applyInput = inputInjector.applyInput.bind(inputInjector);
    inputInjector.applyInput = (input) => {
      inputs.push(input);
      return applyInput(input);
    };
    return inputs;
  });
  return () => inputs.jsonValue();
}

async function waitUntilInputAllowed({ page }) {
  await page.waitForFunction(() => window.previewPhone.hardware.inputInjector.isAppInputAllowed);
}

// Linking takes most of a test's time, so the tests run in order on the same three devices.
test.describe.configure({ mode: 'serial' });

test.beforeAll(async ({ browser, siteUrl }) => {
  async function openPage(deviceName: string, options: BrowserContextOptions) {
    const context = await browser.newContext(options);
    contexts.push(context);
    browserErrors.watchContext(context, deviceName);
    return context.newPage();
  }

  async function openPhone(name: string): Promise<Phone> {
    const page = await openPage(name, { viewport: DEFAULT_VIEWPORT });
    const phone = new Phone(name, page, browserErrors);
    await phone.launchApp();
    await setUpIdentity(phone);
    return phone;
  }

  [mum, anna] = await Promise.all([openPhone('Mum'), openPhone('Anna')]);
  await setUpContacts(mum, anna);
  await openConversation(mum, 'Anna');
  const page = await openPage('desktop', {
    viewport: DESKTOP_VIEWPORT,
    permissions: ['camera', 'microphone', 'notifications'],
  });
  await page.goto(siteUrl);
  desktop = new Desktop('desktop', page, browserErrors);
  await linkDesktop(anna, desktop);
  await waitForDeviceList(mum, anna);
});

test.afterEach(() => {
  expect(browserErrors.getUnexpectedMessages(), 'unexpected browser errors').toEqual([]);
});

test.afterAll(() => Promise.all(contexts.map((context) => context.close())));

test.describe('in a call that the desktop places while its phone is offline', () => {
  test.beforeAll(async () => {
    await anna.changeSettings({ connectionType: 'none' });
    await desktop.getButton('Mum').click();
    await startCall(desktop, 'voice');
    await answerCall(mum);
    await waitForCallState(mum, 'active');
  });

  test.afterAll(async () => {
    await endCall(desktop);
    await anna.changeSettings({ connectionType: 'wifi' });
  });

  test('the desktop shows that the contact records', async () => {
    await expect(desktop.getText('Recording')).toBeVisible();
  });

  test.describe('while the desktop shares its screen', () => {
    test.beforeAll(() => shareScreen(desktop, mum));

    test.afterAll(async () => {
      await desktop.getText('Stop sharing').click();
      await expect(getSharedPicture(mum)).toBeHidden();
    });

    test('the contact’s tap shows a marker', async () => {
      const marker = desktop.page.getByTestId('pointer-marker');

      await Promise.all([expect(marker).toBeVisible(), tapPicture(mum, { x: 0.25, y: 0.5 })]);
    });
  });

  test.describe('while the desktop controls the contact’s phone', () => {
    test.beforeAll(async () => {
      await shareScreen(mum, desktop);
      await mum.getButton('Back').click();
      await grantControl(mum, desktop);
      await waitUntilInputAllowed(mum);
    });

    test.afterAll(() => desktop.getButton('Stop').click());

    test('the keyboard types into a clicked field', async () => {
      await tapPicture(desktop, await getScreenPoint(mum.getField('Message')));
      await desktop.page.keyboard.type('Café!');
      await desktop.page.keyboard.press('Backspace');

      await expect(mum.getField('Message')).toHaveValue('Café');
    });

    test('the mouse wheel swipes', async () => {
      const readInputs = await recordAppliedInputs(mum);

      await desktop.page.mouse.move(...(await getPicturePosition(desktop, { x: 0.5, y: 0.5 })));
      await desktop.page.mouse.wheel(0, 120);

      await expect.poll(readInputs).toMatchObject([{ type: 'swipe' }]);
    });
  });
});

test.describe('in a video call that the desktop answers by keyboard', () => {
  test.beforeAll(async () => {
    await startCall(mum, 'video');
    await anna.getButton('Answer').waitFor();
    await desktop.activateByKeyboard(desktop.getButton('Answer'));
  });

  test.afterAll(() => endCall(desktop));

  test('its phone stops ringing', async () => {
    await expect(anna.getButton('Answer')).toBeHidden();
  });

  test('the contact sees the desktop’s camera', async () => {
    await expect(mum.page.getByRole('img', { name: 'Anna’s camera' })).toBeVisible();
  });

  test('the keyboard chooses a microphone', async () => {
    const microphone = desktop.page.getByRole('radio', { name: 'Fake Audio Input 2' });

    await desktop.activateByKeyboard(desktop.getButton(/^Settings/));
    await desktop.activateByKeyboard(microphone);

    await expect(microphone).toBeChecked();
    await desktop.page.keyboard.press('Escape');
  });

  test.describe('after the keyboard has requested control', () => {
    test.beforeAll(async () => {
      await shareScreen(mum, desktop);
      await desktop.activateByKeyboard(desktop.getButton('Request control'));
      await mum.getButton('Allow').click();
      await desktop.getButton('Stop').waitFor();
      await waitUntilInputAllowed(mum);
    });

    test('the arrow keys and Enter tap', async () => {
      const readInputs = await recordAppliedInputs(mum);

      await desktop.page.keyboard.press('ArrowUp');
      await desktop.page.keyboard.press('Enter');

      await expect.poll(readInputs).toEqual([{ type: 'tap', point: { x: 0.5, y: 0.48 } }]);
    });

    test('the keyboard stops control', async () => {
      await desktop.activateByKeyboard(desktop.getButton('Stop'));

      await expect(mum.getButton('Stop')).toBeHidden();
    });
  });
});

test.describe('after its phone unlinks the desktop', () => {
  test.beforeAll(async () => {
    expect(await fetchInboxStatus()).toBe(200);
    await anna.getButton(/^Unlink Chrome on/).click();
    await anna.getButton('Unlink').click();
    await desktop.getHeading('This computer was unlinked').waitFor();
  });

  test('the browser stores nothing', async () => {
    expect(await desktop.readStoredValues()).toEqual([]);
  });

  test('the server refuses the desktop’s token', async () => {
    expect(await fetchInboxStatus()).toBe(403);
  });
});
