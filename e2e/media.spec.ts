import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { createExif, insertJpegSegment, readSample } from '../__tests__/support/mediaSamples';
import { expect, test } from './support/fixtures';
import { getBubbles } from './support/flows';
import {
  attachFiles,
  computeMeanDifference,
  createDataUri,
  decodeImage,
  decodeScreenshot,
  listTemporaryFiles,
  sendSelection,
} from './support/media';

/** 2400 x 1500 pixels. */
const LANDSCAPE_JPEG = readSample('landscape.jpg');
const ORIENTATION_ROTATE_90 = 6;

async function sendPhoto(phone, buffer = LANDSCAPE_JPEG) {
  await attachFiles(phone, 'Photos and videos', {
    name: 'Mill.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
  await sendSelection(phone, 'From our walk');
}

test('acceptance 4: a photo sent to an offline contact arrives and becomes delivered', async ({
  connectedPhones: { mum, anna },
}) => {
  await anna.changeSettings({ connectionType: 'none' });
  await sendPhoto(mum);
  await expect(getBubbles(mum)).toContainText('Sent');
  await expect(getBubbles(anna)).toHaveCount(0);

  await anna.changeSettings({ connectionType: 'wifi' });

  await expect(getBubbles(mum)).toContainText('Delivered');
  const image = getBubbles(anna, 'From our walk').getByTestId('photo').locator('img');
  const received = await decodeImage(anna, await image.getAttribute('src'));
  const original = await decodeImage(mum, createDataUri('image/jpeg', LANDSCAPE_JPEG));
  expect(received).toMatchObject({ width: 1600, height: 1000 });
  expect(computeMeanDifference(received.samples, original.samples)).toBeLessThan(3);
});

test('a photo with an EXIF rotation is displayed upright', async ({
  connectedPhones: { mum, anna },
}) => {
  const jpeg = insertJpegSegment(
    LANDSCAPE_JPEG,
    0xe1,
    'Exif\0\0',
    createExif(ORIENTATION_ROTATE_90),
  );

  await sendPhoto(mum, jpeg);

  const photo = getBubbles(anna).getByTestId('photo');
  await expect(photo.locator('img')).toBeAttached();
  const displayed = await decodeScreenshot(anna, photo);
  const expected = await decodeImage(mum, createDataUri('image/jpeg', jpeg));
  expect(displayed.height).toBeGreaterThan(displayed.width);
  // The bubble crops the photo and rounds its corners.
  expect(computeMeanDifference(displayed.samples, expected.samples)).toBeLessThan(12);
});

test('a bubble keeps its size and position when its photo loads', async ({
  connectedPhones: { mum, anna },
}) => {
  await anna.changeSettings({ freeSpaceBytes: 1024 ** 2 });
  await sendPhoto(mum);
  const bubble = getBubbles(anna);
  await expect(bubble).toContainText('Phone full. Tap to retry');
  const expectedBounds = await bubble.boundingBox();
  await anna.changeSettings({ freeSpaceBytes: 1024 ** 3 });

  await bubble.click();

  await expect(bubble.getByTestId('photo').locator('img')).toBeAttached();
  expect(await bubble.boundingBox()).toEqual(expectedBounds);
});

test('a pinch zooms the photo in the viewer', async ({ connectedPhones: { mum } }) => {
  await sendPhoto(mum);
  await getBubbles(mum).click();
  const photo = mum.page.getByTestId('zoomed-photo');
  await expect(photo.locator('img')).toBeAttached();
  const session = await mum.page.context().newCDPSession(mum.page);
  const dispatchTouches = (type, ...xCoordinates) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: xCoordinates.map((x, id) => ({ id, x, y: 300 })),
    });

  await dispatchTouches('touchStart', 140, 220);
  await dispatchTouches('touchMove', 100, 260);
  await dispatchTouches('touchEnd');

  await expect(photo).toHaveCSS('transform', /^matrix\(2, 0, 0, 2,/);
});

test('leaving the conversation leaves no decrypted copy', async ({ connectedPhones: { mum } }) => {
  await sendPhoto(mum);
  await expect(getBubbles(mum).getByTestId('photo')).toBeVisible();

  await mum.getButton('Back').click();

  await expect.poll(() => listTemporaryFiles(mum)).toEqual([]);
});

test('a video arrives with its poster and duration, and plays to its end', async ({
  connectedPhones: { mum, anna },
}) => {
  const buffer = readSample('landscape.mp4');
  await attachFiles(mum, 'Photos and videos', { name: 'Mill.mp4', mimeType: 'video/mp4', buffer });
  await sendSelection(mum);
  const bubble = anna.getButton(/^Mum, Video, 0:03/);
  await expect(bubble.getByTestId('media-preview').locator('img')).toHaveJSProperty(
    'naturalWidth',
    320,
  );
  await expect(anna.getButton('Message options')).toBeVisible();

  await bubble.click();

  const player = anna.page.locator('video');
  await expect
    .poll(() => player.evaluate(({ played }) => (played.length > 0 ? played.end(0) : 0)))
    .toBeCloseTo(3, 0);
  await expect(anna.getButton('Play')).toBeVisible();
});

test('a file is saved with the name and bytes that were sent', async ({
  connectedPhones: { mum, anna },
}) => {
  const buffer = randomBytes(200_000);
  await attachFiles(mum, 'File', { name: 'Tickets 1.2.pdf', mimeType: 'application/pdf', buffer });
  await sendSelection(mum);
  await expect(getBubbles(anna, 'Tickets 1.2.pdf')).toContainText('Tap to open');
  const pendingDownload = anna.page.waitForEvent('download');

  await anna.getButton('Message options').click();
  await anna.getButton('Save').click();

  const download = await pendingDownload;
  expect(download.suggestedFilename()).toBe('Tickets 1.2.pdf');
  expect(buffer.equals(await readFile(await download.path()))).toBe(true);
});
