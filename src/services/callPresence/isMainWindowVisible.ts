import type { PlatformAdapters } from '@/platform/PlatformAdapters';

export type WindowAdapters = Pick<PlatformAdapters, 'lifecycle' | 'lockScreen'>;

/** The call window also puts the app in the foreground, but with its screens behind the lock screen. */
export function isMainWindowVisible({ lifecycle, lockScreen }: WindowAdapters): boolean {
  return lifecycle.isForeground() && !lockScreen?.isCallWindowTopmost();
}
