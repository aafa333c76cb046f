import type { BiometryType } from '@/platform/BiometricStore';
import type { ConnectionType } from '@/platform/NetworkMonitor';
import type { PermissionStatus } from '@/platform/Permissions';

import type { BiometricOutcome } from '../../fakes/FakeBiometricStore';
import { ALL_DELIVERY_GRANTS, type DeliveryGrants } from '../../fakes/FakeDeliveryPermissions';

/** The state of a simulated phone outside the app. The demo page and the tests change it. */
export interface PhoneSettings extends DeliveryGrants {
  connectionType: ConnectionType;
  isForeground: boolean;
  isLocked: boolean;
  colorScheme: 'light' | 'dark';
  fontScale: number;
  freeSpaceBytes: number;
  cameraPermission: PermissionStatus;
  microphonePermission: PermissionStatus;
  /** The answer to the system's capture prompt. Setting it to false also ends a capture. */
  allowsScreenCapture: boolean;
  /** Whether the accessibility service, which remote control needs, is enabled. */
  hasAccessibilityPermission: boolean;
  biometryType: BiometryType | null;
  biometricOutcome: BiometricOutcome;
}

export const DEFAULT_SETTINGS: PhoneSettings = {
  ...ALL_DELIVERY_GRANTS,
  connectionType: 'wifi',
  isForeground: true,
  isLocked: false,
  colorScheme: 'light',
  fontScale: 1,
  freeSpaceBytes: 8 * 1024 ** 3,
  cameraPermission: 'granted',
  microphonePermission: 'granted',
  allowsScreenCapture: true,
  hasAccessibilityPermission: true,
  biometryType: 'fingerprint',
  biometricOutcome: 'match',
};

/** The `localStorage` key under which a phone's settings survive a reload. */
export function getSettingsKey(deviceName: string): string {
  return `phone/${deviceName}/settings`;
}
