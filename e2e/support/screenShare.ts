/** Steps of a screen share, through the real screens. */
import { expect, type Locator } from '@playwright/test';

import type { ScreenPoint } from '@/models/remoteInput';

import type { Phone } from './Phone';

export function getSharedPicture(helper: Phone): Locator {
  return helper.page.getByTestId('shared-picture');
}

/** Returns once the helper has decoded a frame. */
export async function waitForSharedPicture(helper: Phone): Promise<void> {
  const video = await getSharedPicture(helper).locator('video').elementHandle();
  await helper.page.waitForFunction((element) => element.videoWidth > 0, video);
}

/** Both phones start on the call screen. */
export async function shareScreen(sharer: Phone, helper: Phone): Promise<void> {
  await sharer.getButton('Share screen').click();
  await waitForSharedPicture(helper);
}

export async function grantControl(sharer: Phone, helper: Phone): Promise<void> {
  await helper.getButton('Request control').click();
  await sharer.getButton('Allow').click();
  await helper.getButton('Stop').waitFor();
}

/** Returns the centre of `target` as fractions of its phone's screen. */
export async function getScreenPoint(target: Locator): Promise<ScreenPoint> {
  const box = await target.boundingBox();
  const { width, height } = target.page().viewportSize();
  return { x: (box.x + box.width / 2) / width, y: (box.y + box.height / 2) / height };
}

/** Returns where the helper's page shows `point`. */
export async function getPicturePosition(helper: Phone, point: ScreenPoint) {
  const box = await getSharedPicture(helper).boundingBox();
  return [box.x + point.x * box.width, box.y + point.y * box.height] as const;
}

export async function tapPicture(helper: Phone, point: ScreenPoint, durationMs = 0): Promise<void> {
  await helper.page.mouse.click(...(await getPicturePosition(helper, point)), {
    delay: durationMs,
  });
}

function readLayoutRevision(phone: Phone): Promise<number> {
  return phone.page.evaluate(() => {
    const { account } = window.previewPhone.services.startup.store.getState();
    return account.screenShare.store.getState().share.layoutRevision;
  });
}

/** Waits until the sharer's screen accepts input, and the helper knows its current layout. */
export async function waitUntilControllable(sharer: Phone, helper: Phone): Promise<void> {
  await sharer.page.waitForFunction(
    () => window.previewPhone.hardware.inputInjector.isAppInputAllowed,
  );
  await expect.poll(() => readLayoutRevision(helper)).toBe(await readLayoutRevision(sharer));
}

/** Has the helper tap the picture where it shows `target`, an element on the sharer's phone. */
export async function tapRemotely(sharer: Phone, helper: Phone, target: Locator, durationMs = 0) {
  await waitUntilControllable(sharer, helper);
  await tapPicture(helper, await getScreenPoint(target), durationMs);
}

/** Intercepts the taps that reach `sharer`'s page. The returned function reads them. */
export async function interceptTaps(sharer: Phone) {
  const taps = await sharer.page.evaluateHandle(() => {
    const taps: (ScreenPoint & { timeMs: number })[] = [];
    addEventListener(
      'click',
      (event: MouseEvent) => {
        event.stopPropagation();
        taps.push({
          x: event.clientX / innerWidth,
          y: event.clientY / innerHeight,
          timeMs: Date.now(),
        });
      },
      { capture: true },
    );
    return taps;
  });
  return () => taps.jsonValue();
}
