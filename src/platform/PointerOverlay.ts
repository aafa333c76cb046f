import type { ScreenPoint } from '@/models/remoteInput';

/** Draws the viewer's marker above other apps. */
export interface PointerOverlay {
  hasPermission(): boolean;
  openPermissionSettings(): Promise<void>;
  /** Replaces the previous marker. Requires `hasPermission`. */
  showPointer(point: ScreenPoint, durationMs: number): void;
  hidePointer(): void;
}
