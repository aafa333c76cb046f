import { connectCall } from './support/calls/steps';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

function countPlayedFrames(phone: Phone, viewLabel: string): Promise<number> {
  return phone.page
    .getByRole('img', { name: viewLabel })
    .locator('video')
    .evaluate((video: HTMLVideoElement) => video.getVideoPlaybackQuality().totalVideoFrames);
}

test('a video call plays the other camera and a self view on both phones', async ({
  connectedPhones: { mum, anna },
}) => {
  await connectCall(anna, mum, 'video');

  for (const [phone, viewLabel] of [
    [mum, 'Anna’s camera'],
    [mum, 'Your camera'],
    [anna, 'Mum’s camera'],
    [anna, 'Your camera'],
  ]) {
    await expect.poll(() => countPlayedFrames(phone, viewLabel)).toBeGreaterThan(5);
  }
});
