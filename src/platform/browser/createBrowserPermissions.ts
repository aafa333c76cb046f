import { AppError } from '@/models/AppError';
import type { PermissionName, Permissions, PermissionStatus } from '@/platform/Permissions';

const STATUSES: Record<PermissionState, PermissionStatus> = {
  prompt: 'denied',
  denied: 'blocked',
  granted: 'granted',
};

async function getStatus(name: PermissionName): Promise<PermissionStatus> {
  const { state } = await navigator.permissions.query({ name });
  return STATUSES[state];
}

/** A page can ask for a capture permission only by opening the device. */
async function requestPermission(name: PermissionName): Promise<PermissionStatus> {
  if ((await getStatus(name)) === 'granted') return 'granted';
  const isCamera = name === 'camera';
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: !isCamera, video: isCamera });
    for (const track of stream.getTracks()) track.stop();
    return 'granted';
  } catch (cause) {
    if (cause instanceof DOMException && cause.name === 'NotAllowedError') return 'blocked';
    const code = isCamera ? 'camera_unavailable' : 'microphone_unavailable';
    throw new AppError(code, `getUserMedia failed for the ${name}`, { cause });
  }
}

export function createBrowserPermissions(): Permissions {
  return { getStatus, requestPermission };
}
