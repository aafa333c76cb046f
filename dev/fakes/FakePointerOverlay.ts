import type { ScreenPoint } from '@/models/remoteInput';
import type { PointerOverlay } from '@/platform/PointerOverlay';

export class FakePointerOverlay implements PointerOverlay {
  isPermitted = false;
  pointer: { point: ScreenPoint; durationMs: number } | null = null;

  hasPermission(): boolean {
    return this.isPermitted;
  }

  /** Acts as a user who grants the permission. */
  openPermissionSettings(): Promise<void> {
    this.isPermitted = true;
    return Promise.resolve();
  }

  showPointer(point: ScreenPoint, durationMs: number): void {
    this.pointer = { point, durationMs };
  }

  hidePointer(): void {
    this.pointer = null;
  }
}
