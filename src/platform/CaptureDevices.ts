import type { Unsubscribe } from './Unsubscribe';

export type CaptureDeviceKind = 'microphone' | 'camera';

export interface CaptureDevice {
  id: string;
  kind: CaptureDeviceKind;
  name: string;
}

/** The microphones and cameras of a desktop. */
export interface CaptureDevices {
  /** Omits the devices of a kind whose permission has not been granted. */
  listDevices(): Promise<CaptureDevice[]>;
  /** Reports that a device was connected or removed. */
  subscribe(listener: () => void): Unsubscribe;
}
