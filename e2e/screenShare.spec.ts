import { connectCall } from './support/calls/steps';
import { expect, test } from './support/fixtures';
import { getBubbles, getChatRow, sendText } from './support/flows';
import type { Phone } from './support/Phone';
import {
  getPicturePosition,
  getSharedPicture,
  grantControl,
  interceptTaps,
  shareScreen,
  tapPicture,
  tapRemotely,
  waitForSharedPicture,
  waitUntilControllable,
} from './support/screenShare';

const CORNERS = [0.01, 0.99].flatMap((x) => [0.01, 0.99].map((y) => ({ x, y })));

/** Returns the mean red level of the received video, from 0 to 255. */
function readPictureBrightness(helper: Phone) {
  return getSharedPicture(helper)
    .locator('video')
    .evaluate((video) => {
      const context = new OffscreenCanvas(16, 16).getContext('2d');
      context.drawImage(video, 0, 0, 16, 16);
      const levels = context.getImageData(0, 0, 16, 16).data.filter((_, index) => index % 4 === 0);
      return levels.reduce((sum, level) => sum + level, 0) / levels.length;
    });
}

test('acceptance 9: a helper operates the phone only between Allow and Stop', async ({
  connectedPhones: { mum, anna },
}) => {
  await mum.getButton('Back').click();
  await connectCall(anna, mum, 'voice');
  await shareScreen(mum, anna);
  await mum.getButton('Back').click();
  const chatRow = getChatRow(mum, 'Anna');

  await test.step('after Deny, a tap only points', async () => {
    await anna.getButton('Request control').click();
    await mum.getButton('Deny').click();
    await expect(anna.getText(/^Mum did not allow control/)).toBeVisible();
    await tapRemotely(mum, anna, chatRow);
    await expect(mum.page.getByTestId('pointer-marker')).toBeVisible();
    await expect(chatRow).toBeVisible();
  });

  await test.step('after Allow, taps open a conversation and typing fills its composer', async () => {
    await grantControl(mum, anna);
    await tapRemotely(mum, anna, chatRow);
    await expect(mum.getField('Message')).toBeVisible();
    await tapRemotely(mum, anna, mum.getField('Message'));
    await anna.getButton('Type').click();
    await anna.getField('Type on Mum’s phone').pressSequentially('Hi, привет 你好!');
    await anna.getButton('Backspace').click();
    await expect(mum.getField('Message')).toHaveValue('Hi, привет 你好');
    for (const phone of [mum, anna]) await expect(phone.getText('Recording')).toBeVisible();
  });

  await test.step('Stop ends control on both sides', async () => {
    await mum.getButton('Stop').click();
    await expect(anna.getText(/^Control has stopped/)).toBeVisible();
    for (const phone of [mum, anna]) await expect(phone.getButton('Stop')).toBeHidden();
  });
});

test('an economy call switches to voice and then shows the real screen', async ({
  connectedPhones: { mum, anna },
}) => {
  await connectCall(anna, mum, 'economy');
  await mum.getButton('Share screen').click();
  await mum.getButton('Switch and share').click();
  await waitForSharedPicture(anna);
  await expect.poll(() => readPictureBrightness(anna)).toBeLessThan(80);

  await mum.getButton('Back').click();

  await expect.poll(() => readPictureBrightness(anna)).toBeGreaterThan(160);
});

test('taps land within 1% in both orientations, and letterbox taps are discarded', async ({
  connectedPhones: { mum, anna },
}) => {
  await connectCall(anna, mum, 'voice');
  await shareScreen(mum, anna);
  await grantControl(mum, anna);
  const readTaps = await interceptTaps(mum);

  await waitUntilControllable(mum, anna);
  for (const point of [{ x: -0.03, y: 0.5 }, ...CORNERS]) await tapPicture(anna, point);
  await expect.poll(readTaps).toHaveLength(4);
  await mum.page.setViewportSize({ width: 740, height: 360 });
  await expect
    .poll(async () => (await getSharedPicture(anna).boundingBox()).height)
    .toBeLessThan(200);
  for (const point of [{ x: 0.5, y: -0.2 }, ...CORNERS]) await tapPicture(anna, point);
  await expect.poll(readTaps).toHaveLength(8);

  for (const [index, { x, y }] of (await readTaps()).entries()) {
    const expected = CORNERS[index % CORNERS.length];
    expect(Math.max(Math.abs(x - expected.x), Math.abs(y - expected.y))).toBeLessThan(0.01);
  }
});

test('a swipe scrolls the shared phone, and a long press opens a message’s actions', async ({
  connectedPhones: { mum, anna },
}) => {
  await sendText(mum, 'Oldest');
  await sendText(mum, 'A long message. '.repeat(40).trim());
  await connectCall(anna, mum, 'voice');
  await shareScreen(mum, anna);
  await mum.getButton('Back').click();
  await grantControl(mum, anna);
  await waitUntilControllable(mum, anna);
  await expect(getBubbles(mum, 'Oldest')).not.toBeInViewport();

  await anna.page.mouse.move(...(await getPicturePosition(anna, { x: 0.5, y: 0.45 })));
  await anna.page.mouse.down();
  await anna.page.mouse.move(...(await getPicturePosition(anna, { x: 0.5, y: 1 })));
  await anna.page.mouse.up();
  await expect(getBubbles(mum, 'Oldest')).toBeInViewport({ ratio: 0.9 });

  await tapRemotely(mum, anna, getBubbles(mum, 'Oldest'), 700);
  await expect(mum.page.getByTestId('sheet')).toBeVisible();
});
