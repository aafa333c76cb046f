import { type Desktop, linkDesktop, waitForDeviceList } from './support/desktop/Desktop';
import { expect, test } from './support/desktop/fixtures';
import { DOCUMENTS_URL } from './support/emulators';
import {
  getPicturePosition,
  getScreenPoint,
  getSharedPicture,
  grantControl,
  shareScreen,
  tapPicture,
  waitForSharedPicture,
} from './support/screenShare';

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

test.beforeEach(async ({ connectedPhones: { mum, anna }, openDesktop }) => {
  desktop = await openDesktop();
  await anna.getButton('Back').click();
  await linkDesktop(anna, desktop);
  await waitForDeviceList(mum, anna);
});

test('a desktop calls and helps while its phone is offline, until it is unlinked', async ({
  connectedPhones: { mum, anna },
}) => {
  test.slow();

  await test.step('call with the phone offline', async () => {
    await anna.changeSettings({ connectionType: 'none' });
    await desktop.getButton('Mum').click();
    await desktop.getButton('Voice call').click();
    await mum.getButton('Answer').click();
    await expect(desktop.getText('Recording')).toBeVisible();
  });

  await test.step("share the desktop's screen", async () => {
    await shareScreen(desktop, mum);
    const marker = desktop.page.getByTestId('pointer-marker').waitFor();
    await tapPicture(mum, { x: 0.25, y: 0.5 });
    await marker;
    await desktop.getText('Stop sharing').click();
    await expect(getSharedPicture(mum)).toBeHidden();
  });

  await test.step("control the contact's phone", async () => {
    await mum.getButton('Share screen').click();
    await waitForSharedPicture(desktop);
    await mum.getButton('Back').click();
    await grantControl(mum, desktop);
    await waitUntilInputAllowed(mum);
    await tapPicture(desktop, await getScreenPoint(mum.getField('Message')));
    await desktop.page.keyboard.type('Café!');
    await desktop.page.keyboard.press('Backspace');
    await expect(mum.getField('Message')).toHaveValue('Café');

    const readInputs = await recordAppliedInputs(mum);
    await desktop.page.mouse.move(...(await getPicturePosition(desktop, { x: 0.5, y: 0.5 })));
    await desktop.page.mouse.wheel(0, 120);
    await expect.poll(readInputs).toMatchObject([{ type: 'swipe' }]);
    await desktop.getButton('Stop').click();
    await desktop.getButton('End').click();
    await expect(desktop.getButton('Voice call')).toBeVisible();
  });

  await test.step('unlink', async () => {
    expect(await fetchInboxStatus()).toBe(200);
    await anna.changeSettings({ connectionType: 'wifi' });
    await anna.getButton(/^Unlink Chrome on/).click();
    await anna.getButton('Unlink').click();
    await expect(desktop.getHeading('This computer was unlinked')).toBeVisible();
    expect(await desktop.readStoredValues()).toEqual([]);
    expect(await fetchInboxStatus()).toBe(403);
  });
});

test('a desktop answers, changes its microphone and controls a phone by keyboard alone', async ({
  connectedPhones: { mum, anna },
}) => {
  test.slow();
  const { keyboard } = desktop.page;
  await mum.getButton(/^Video/).click();
  await expect(anna.getButton('Answer')).toBeVisible();
  await desktop.activateByKeyboard(desktop.getButton('Answer'));
  await expect(anna.getButton('Answer')).toBeHidden();
  await expect(mum.page.getByRole('img', { name: 'Anna’s camera' })).toBeVisible();

  await desktop.activateByKeyboard(desktop.getButton(/^Settings/));
  const microphone = desktop.page.getByRole('radio', { name: 'Fake Audio Input 2' });
  await desktop.activateByKeyboard(microphone);
  await expect(microphone).toBeChecked();
  await keyboard.press('Escape');

  await shareScreen(mum, desktop);
  await desktop.activateByKeyboard(desktop.getButton('Request control'));
  await mum.getButton('Allow').click();
  await expect(desktop.getButton('Stop')).toBeVisible();
  await waitUntilInputAllowed(mum);
  const readInputs = await recordAppliedInputs(mum);
  await keyboard.press('ArrowUp');
  await keyboard.press('Enter');
  await expect.poll(readInputs).toEqual([{ type: 'tap', point: { x: 0.5, y: 0.48 } }]);
  await desktop.activateByKeyboard(desktop.getButton('Stop'));
  await expect(mum.getButton('Stop')).toBeHidden();
});
