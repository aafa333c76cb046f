import { decodeSnapshot } from '@/platform/native/qr/decodeSnapshot';

import { createBlankSnapshot, createQrSnapshot } from '../../../support/cameraSnapshots';

const LINK = 'https://family.example/invite#7KQ2M0123456789ABCDEFGHJKMNPQRSTVWXYZ0123456789ABCDEFG';

function createLargeSnapshot(downscaledSnapshot) {
  return {
    width: 1080,
    height: 1440,
    dispose: jest.fn(),
    resizeAsync: jest.fn().mockResolvedValue(downscaledSnapshot),
  };
}

test('decodes an invite link', async () => {
  expect(await decodeSnapshot(createQrSnapshot(LINK))).toBe(LINK);
});

test('resolves to null for an image without a code', async () => {
  expect(await decodeSnapshot(createBlankSnapshot())).toBeNull();
});

test('downscales a large snapshot and keeps its aspect ratio', async () => {
  const snapshot = createLargeSnapshot(createQrSnapshot(LINK));

  expect(await decodeSnapshot(snapshot)).toBe(LINK);
  expect(snapshot.resizeAsync).toHaveBeenCalledWith(480, 640);
});

test('releases both native bitmaps', async () => {
  const downscaledSnapshot = createBlankSnapshot();
  const snapshot = createLargeSnapshot(downscaledSnapshot);

  await decodeSnapshot(snapshot);

  expect(snapshot.dispose).toHaveBeenCalledTimes(1);
  expect(downscaledSnapshot.dispose).toHaveBeenCalledTimes(1);
});

test('rejects a pixel format that it cannot decode', async () => {
  await expect(decodeSnapshot(createBlankSnapshot('unknown'))).rejects.toThrow('received unknown');
});
