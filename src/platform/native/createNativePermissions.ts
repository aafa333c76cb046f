import { Platform } from 'react-native';
import {
  check,
  openSettings,
  type Permission,
  PERMISSIONS,
  type PermissionStatus as SystemPermissionStatus,
  request,
} from 'react-native-permissions';

import { SerialQueue } from '@/models/SerialQueue';
import type { PermissionName, Permissions, PermissionStatus } from '@/platform/Permissions';

const ANDROID_PERMISSIONS: Record<PermissionName, Permission> = {
  camera: PERMISSIONS.ANDROID.CAMERA,
  microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
};

const IOS_PERMISSIONS: Record<PermissionName, Permission> = {
  camera: PERMISSIONS.IOS.CAMERA,
  microphone: PERMISSIONS.IOS.MICROPHONE,
};

const STATUSES: Record<SystemPermissionStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

/** On Android, `getStatus` never resolves to `blocked`. Only `requestPermission` can detect it. */
export function createNativePermissions(): Permissions {
  const systemPermissions = Platform.OS === 'ios' ? IOS_PERMISSIONS : ANDROID_PERMISSIONS;
  // Android cancels a request made while another is open, and the library reports it as `blocked`.
  const requestQueue = new SerialQueue();

  return {
    getStatus: async (name) => STATUSES[await check(systemPermissions[name])],
    requestPermission: (name) =>
      requestQueue.runTask(async () => STATUSES[await request(systemPermissions[name])]),
    openSystemSettings: () => openSettings('application'),
  };
}
