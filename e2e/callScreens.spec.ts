import { answerCall, connectCall, startCall } from './support/calls/steps';
import { expect, SMALL_VIEWPORT, test } from './support/fixtures';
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

test('Answer, End and the recording labels need no scrolling on a small phone at 200% text', async ({
  connectedPhones: { mum, anna },
}) => {
  await mum.page.setViewportSize(SMALL_VIEWPORT);
  await mum.changeSettings({ fontScale: 2 });

  await startCall(anna, 'voice');
  await expect(mum.getButton('Answer')).toBeInViewport({ ratio: 1 });
  await expect(mum.getText('This call will be recorded')).toBeInViewport({ ratio: 1 });

  await answerCall(mum);
  await expect(mum.getButton('End')).toBeInViewport({ ratio: 1 });
  await expect(mum.getText('Recording')).toBeInViewport({ ratio: 1 });
});
