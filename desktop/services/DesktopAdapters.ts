import type { CaptureDevices } from '@/platform/CaptureDevices';
import type { DesktopNotifier } from '@/platform/DesktopNotifier';
import type { PlatformAdapters } from '@/platform/PlatformAdapters';

type SharedAdapters = Pick<
  PlatformAdapters,
  | 'callAudio'
  | 'clipboard'
  | 'clock'
  | 'crypto'
  | 'haptics'
  | 'keyValueStore'
  | 'lifecycle'
  | 'network'
  | 'permissions'
  | 'screenCapture'
  | 'secretStore'
  | 'systemPreferences'
  | 'uncaughtErrors'
  | 'VideoView'
  | 'webRtc'
>;

/** Everything that the desktop client needs from its host. It has no file system and no recorder. */
export interface DesktopAdapters extends SharedAdapters {
  captureDevices: CaptureDevices;
  /** The name that the phone suggests for this desktop, such as "Firefox on Linux". */
  deviceName: string;
  notifier: DesktopNotifier;
}
