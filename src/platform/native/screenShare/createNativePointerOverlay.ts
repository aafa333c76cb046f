import NativeSharedDisplay from '@/platform/native/specs/NativeSharedDisplayAndroid';
import type { PointerOverlay } from '@/platform/PointerOverlay';

/** Returns null on iOS, where an app cannot draw above other apps. */
export function createNativePointerOverlay(): PointerOverlay | null {
  const display = NativeSharedDisplay;
  if (!display) return null;
  return {
    hasPermission: () => display.canDrawPointer(),
    openPermissionSettings: () => display.openOverlaySettings(),
    showPointer: ({ x, y }, durationMs) => display.showPointer(x, y, durationMs),
    hidePointer: () => display.hidePointer(),
  };
}
