import type { Unsubscribe } from './Unsubscribe';

export interface ScreenProtection {
  /**
   * Hides the app from the app switcher and, on Android, from screenshots and screen capture,
   * until every caller has called the returned function.
   */
  acquireProtection(): Unsubscribe;
  /** True during a screen capture that the system does not blank. The UI must then hide secrets. */
  isExposedToCapture(): boolean;
  subscribeToCapture(listener: () => void): Unsubscribe;
}
