/** Picks files through the real screens, and inspects what the browser decodes. */
import { expect, type FileChooser, type Locator } from '@playwright/test';

import type { Phone } from './Phone';

const SAMPLE_GRID_SIZE = 16;

/** Goes from the conversation to the screen that shows the picked files. */
export async function attachFiles(
  phone: Phone,
  sourceLabel: string,
  files: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.getButton('Attach').click();
  await phone.getButton(sourceLabel).click();
  await (await fileChooser).setFiles(files);
  await expect(phone.getField('Caption')).toBeVisible();
}

export async function sendSelection(phone: Phone, caption = ''): Promise<void> {
  await phone.getField('Caption').fill(caption);
  await phone.getButton('Send').click();
  await expect(phone.getButton('Attach')).toBeVisible();
}

/** Returns the dimensions of an image, and the RGB values of a small grid over it. */
export function decodeImage(phone: Phone, uri: string) {
  return phone.page.evaluate(
    async ({ uri, gridSize }) => {
      const image = new Image();
      image.src = uri;
      await image.decode();
      const context = new OffscreenCanvas(gridSize, gridSize).getContext('2d');
      context.imageSmoothingQuality = 'high';
      context.drawImage(image, 0, 0, gridSize, gridSize);
      const { data } = context.getImageData(0, 0, gridSize, gridSize);
      const samples = [...data].filter((_, index) => index % 4 !== 3);
      return { width: image.width, height: image.height, samples };
    },
    { uri, gridSize: SAMPLE_GRID_SIZE },
  );
}

export function createDataUri(mimeType: string, bytes: Buffer): string {
  return `data:${mimeType};base64,${bytes.toString('base64')}`;
}

export async function decodeScreenshot(phone: Phone, locator: Locator) {
  return decodeImage(phone, createDataUri('image/png', await locator.screenshot()));
}

/** From 0 for equal samples to 255. */
export function computeMeanDifference(actual: number[], expected: number[]): number {
  const total = actual.reduce((sum, value, index) => sum + Math.abs(value - expected[index]), 0);
  return total / actual.length;
}

export function listTemporaryFiles(phone: Phone): Promise<string[]> {
  return phone.page.evaluate(() => {
    const { fileSystem } = window.previewPhone.hardware;
    return fileSystem.listFileNames(fileSystem.temporaryDirectory);
  });
}
