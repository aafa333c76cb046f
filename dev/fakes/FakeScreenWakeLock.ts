import type { ScreenWakeLock } from '@/platform/ScreenWakeLock';
import type { Unsubscribe } from '@/platform/Unsubscribe';

export class FakeScreenWakeLock implements ScreenWakeLock {
  isHeld = false;

  acquireLock(): Unsubscribe {
    this.isHeld = true;
    return () => {
      this.isHeld = false;
    };
  }
}
