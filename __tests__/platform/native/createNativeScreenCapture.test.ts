import { mediaDevices } from 'react-native-webrtc';

import { createNativeScreenCapture } from '@/platform/native/screenShare/createNativeScreenCapture';

let mockModules = {};

jest.mock('react-native', () => ({}));
jest.mock('react-native-webrtc', () => ({ mediaDevices: { getDisplayMedia: jest.fn() } }));
jest.mock('@/platform/native/specs/NativeSharedDisplayAndroid', () => ({
  __esModule: true,
  get default() {
    return mockModules.display;
  },
}));
jest.mock('@/platform/native/specs/NativeScreenBroadcastIOS', () => ({
  __esModule: true,
  get default() {
    return mockModules.broadcast;
  },
}));

function mockDisplayStream() {
  const stream = { getTracks: () => [{ kind: 'video' }], release: jest.fn() };
  mediaDevices.getDisplayMedia.mockResolvedValue(stream);
  return stream;
}

describe('on Android', () => {
  beforeEach(() => {
    const getDisplaySize = () => ({ width: 1440, height: 3040 });
    mockModules = { display: { getDisplaySize, startDisplayObserver() {} } };
  });

  test('captures the whole display, 720 pixels wide', async () => {
    mockDisplayStream();

    await createNativeScreenCapture().startCapture();

    expect(mediaDevices.getDisplayMedia).toHaveBeenLastCalledWith({
      android: { createConfigForDefaultDisplay: true, resolutionScale: 0.5 },
    });
  });

  test('resolves to null when the user declines', async () => {
    mediaDevices.getDisplayMedia.mockRejectedValue({
      name: 'DOMException',
      message: 'NotAllowedError',
    });

    await expect(createNativeScreenCapture().startCapture()).resolves.toBeNull();
  });

  test('rejects when the projection service fails', async () => {
    mediaDevices.getDisplayMedia.mockRejectedValue({ message: 'AbortError' });

    await expect(createNativeScreenCapture().startCapture()).rejects.toEqual({
      message: 'AbortError',
    });
  });
});

describe('on iOS', () => {
  test('releases the track when no broadcast starts', async () => {
    const stream = mockDisplayStream();
    mockModules = { broadcast: { requestBroadcast: () => Promise.resolve(false) } };

    await expect(createNativeScreenCapture().startCapture()).resolves.toBeNull();
    expect(stream.release).toHaveBeenCalled();
  });

  test('keeps the track when the broadcast starts', async () => {
    const stream = mockDisplayStream();
    mockModules = { broadcast: { requestBroadcast: () => Promise.resolve(true) } };

    const { track } = await createNativeScreenCapture().startCapture();

    expect(track.stream).toBe(stream);
    expect(stream.release).not.toHaveBeenCalled();
  });
});
