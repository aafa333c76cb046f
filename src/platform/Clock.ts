import type { Unsubscribe } from './Unsubscribe';

export interface Clock {
  /** Milliseconds since the Unix epoch. The user can change it, so it is for display only. */
  getWallTimeMs(): number;
  /** Milliseconds since an arbitrary origin. It never decreases while the process runs. */
  getMonotonicTimeMs(): number;
  startTimer(delayMs: number, callback: () => void): Unsubscribe;
  /** Resolves after pending UI work has run. Long computations await it between steps. */
  yieldToEventLoop(): Promise<void>;
}
