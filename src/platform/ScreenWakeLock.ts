import type { Unsubscribe } from './Unsubscribe';

export interface ScreenWakeLock {
  /** Disables the screen's timeout. Calls and voice notes use the same flag, with no count. */
  acquireLock(): Unsubscribe;
}
