import type { Clock } from '@/platform/Clock';
import type { Unsubscribe } from '@/platform/Unsubscribe';

/** A one-shot timer with at most one pending callback. */
export class Timer {
  private cancelPendingCallback?: Unsubscribe;

  constructor(private readonly clock: Clock) {}

  /** Replaces the pending callback, if any. */
  start(delayMs: number, callback: () => void): void {
    this.cancel();
    this.cancelPendingCallback = this.clock.startTimer(delayMs, callback);
  }

  cancel(): void {
    this.cancelPendingCallback?.();
  }
}
