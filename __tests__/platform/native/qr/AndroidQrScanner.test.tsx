import { act, render } from '@testing-library/react-native';
import { Camera } from 'react-native-vision-camera';

import { AndroidQrScanner } from '@/platform/native/qr/AndroidQrScanner';

import { createQrSnapshot } from '../../../support/cameraSnapshots';

jest.mock('react-native-vision-camera', () => ({ Camera: jest.fn(() => null) }));
jest.useFakeTimers();

const LINK = 'porchlight://invite#ABC';
const snapshotError = new Error("Cannot take snapshot - PreviewView isn't ready yet!");

function renderScanner() {
  const onScan = jest.fn();
  const onError = jest.fn();
  const takeSnapshot = jest.fn().mockResolvedValue(createQrSnapshot(LINK));
  const { unmount } = render(<AndroidQrScanner onScan={onScan} onError={onError} />);
  const [cameraProps] = jest.mocked(Camera).mock.lastCall;
  cameraProps.ref.current = { takeSnapshot };
  const startPreview = () => act(cameraProps.onPreviewStarted);
  return { onScan, onError, takeSnapshot, startPreview, unmount };
}

test('takes no snapshot before the preview starts', async () => {
  const { takeSnapshot } = renderScanner();

  await jest.advanceTimersByTimeAsync(1000);

  expect(takeSnapshot).not.toHaveBeenCalled();
});

test('reports the code in view', async () => {
  const { onScan, startPreview } = renderScanner();

  startPreview();
  await jest.advanceTimersByTimeAsync(1000);

  expect(onScan).toHaveBeenCalledWith(LINK);
});

test('continues after a single failed snapshot', async () => {
  const { onScan, onError, takeSnapshot, startPreview } = renderScanner();
  takeSnapshot.mockRejectedValueOnce(snapshotError);

  startPreview();
  await jest.advanceTimersByTimeAsync(1000);

  expect(onScan).toHaveBeenCalledWith(LINK);
  expect(onError).not.toHaveBeenCalled();
});

test('reports a persistent failure once', async () => {
  const { onError, takeSnapshot, startPreview } = renderScanner();
  takeSnapshot.mockRejectedValue(snapshotError);

  startPreview();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(onError.mock.calls).toEqual([[snapshotError]]);
});

test('takes no snapshot while the previous one is pending', async () => {
  const { takeSnapshot, startPreview } = renderScanner();
  takeSnapshot.mockReturnValue(new Promise(() => {}));

  startPreview();
  await jest.advanceTimersByTimeAsync(1000);

  expect(takeSnapshot).toHaveBeenCalledTimes(1);
});

test('discards a snapshot that arrives after unmounting', async () => {
  const { onScan, takeSnapshot, startPreview, unmount } = renderScanner();
  let resolveSnapshot;
  takeSnapshot.mockReturnValue(new Promise((resolve) => (resolveSnapshot = resolve)));
  startPreview();
  await jest.advanceTimersByTimeAsync(1000);

  unmount();
  resolveSnapshot(createQrSnapshot(LINK));
  await jest.advanceTimersByTimeAsync(1000);

  expect(onScan).not.toHaveBeenCalled();
});
