import type { CaptureDeviceKind, CaptureDevices } from '@/platform/CaptureDevices';

import { subscribeToEvents } from './subscribeToEvents';

const DEVICE_KINDS: Partial<Record<MediaDeviceKind, CaptureDeviceKind>> = {
  audioinput: 'microphone',
  videoinput: 'camera',
};

/** Chromium lists the default microphone again under these ids. */
const ALIAS_IDS = ['default', 'communications'];

export function createBrowserCaptureDevices(): CaptureDevices {
  return {
    async listDevices() {
      const devices = await navigator.mediaDevices.enumerateDevices();
      return devices
        .filter(({ deviceId }) => !ALIAS_IDS.includes(deviceId))
        .flatMap((device) => {
          const kind = DEVICE_KINDS[device.kind];
          return kind && device.label ? [{ id: device.deviceId, kind, name: device.label }] : [];
        });
    },
    subscribe: (listener) =>
      subscribeToEvents([navigator.mediaDevices], ['devicechange'], listener),
  };
}
