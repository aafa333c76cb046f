import { setImmediate } from 'node:timers/promises';

import type { Clock } from '@/platform/Clock';
import type { Unsubscribe } from '@/platform/Unsubscribe';

interface PendingTimer {
  dueTimeMs: number;
  callback: () => void;
}

interface Timebase {
  monotonicTimeMs: number;
  timers: Set<PendingTimer>;
}

/** A clock that moves only through `advanceTime`. */
export class FakeClock implements Clock {
  private wallTimeOffsetMs = Date.UTC(2027, 0, 9, 9, 41);

  constructor(private readonly timebase: Timebase = { monotonicTimeMs: 0, timers: new Set() }) {}

  /** Returns the clock of another device: it advances with this one and has its own wall time. */
  createLinkedClock(): FakeClock {
    return new FakeClock(this.timebase);
  }

  getWallTimeMs(): number {
    return this.wallTimeOffsetMs + this.timebase.monotonicTimeMs;
  }

  getMonotonicTimeMs(): number {
    return this.timebase.monotonicTimeMs;
  }

  startTimer(delayMs: number, callback: () => void): Unsubscribe {
    const timer = { dueTimeMs: this.timebase.monotonicTimeMs + delayMs, callback };
    this.timebase.timers.add(timer);
    return () => {
      this.timebase.timers.delete(timer);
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
    const endTimeMs = this.timebase.monotonicTimeMs + durationMs;
    await this.yieldToEventLoop();
    for (let timer = this.findDueTimer(endTimeMs); timer; timer = this.findDueTimer(endTimeMs)) {
      this.timebase.timers.delete(timer);
      this.timebase.monotonicTimeMs = Math.max(this.timebase.monotonicTimeMs, timer.dueTimeMs);
      timer.callback();
      await this.yieldToEventLoop();
    }
    this.timebase.monotonicTimeMs = endTimeMs;
  }

  private findDueTimer(endTimeMs: number): PendingTimer | undefined {
    const dueTimers = [...this.timebase.timers].filter(({ dueTimeMs }) => dueTimeMs <= endTimeMs);
    return dueTimers.sort((first, second) => first.dueTimeMs - second.dueTimeMs)[0];
  }
}
