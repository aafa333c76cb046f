import { setImmediate } from 'node:timers/promises';

import type { Clock } from '@/platform/Clock';
import type { Unsubscribe } from '@/platform/Unsubscribe';

interface PendingTimer {
  dueTimeMs: number;
  callback: () => void;
}

/** A clock that moves only through `advanceTime`. */
export class FakeClock implements Clock {
  private monotonicTimeMs = 0;
  private wallTimeOffsetMs = Date.UTC(2027, 0, 9, 9, 41);
  private readonly timers = new Set<PendingTimer>();

  getWallTimeMs(): number {
    return this.wallTimeOffsetMs + this.monotonicTimeMs;
  }

  getMonotonicTimeMs(): number {
    return this.monotonicTimeMs;
  }

  startTimer(delayMs: number, callback: () => void): Unsubscribe {
    const timer = { dueTimeMs: this.monotonicTimeMs + delayMs, callback };
    this.timers.add(timer);
    return () => {
      this.timers.delete(timer);
    };
  }

  yieldToEventLoop(): Promise<void> {
    return setImmediate();
  }

  /** Changes the wall time alone, as a user does in the system settings. */
  shiftWallTime(offsetMs: number): void {
    this.wallTimeOffsetMs += offsetMs;
  }

  /** Fires the timers that become due, in order, and lets the promises of each settle. */
  async advanceTime(durationMs: number): Promise<void> {
    const endTimeMs = this.monotonicTimeMs + durationMs;
    await this.yieldToEventLoop();
    for (let timer = this.findDueTimer(endTimeMs); timer; timer = this.findDueTimer(endTimeMs)) {
      this.timers.delete(timer);
      this.monotonicTimeMs = Math.max(this.monotonicTimeMs, timer.dueTimeMs);
      timer.callback();
      await this.yieldToEventLoop();
    }
    this.monotonicTimeMs = endTimeMs;
  }

  private findDueTimer(endTimeMs: number): PendingTimer | undefined {
    const dueTimers = [...this.timers].filter(({ dueTimeMs }) => dueTimeMs <= endTimeMs);
    return dueTimers.sort((first, second) => first.dueTimeMs - second.dueTimeMs)[0];
  }
}
