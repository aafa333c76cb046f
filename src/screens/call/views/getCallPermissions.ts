import type { CapturePermissionName } from '@/hooks/useEnsurePermissions';

export function getCallPermissions(isCameraOn: boolean): CapturePermissionName[] {
  return isCameraOn ? ['microphone', 'camera'] : ['microphone'];
}
