import type { Clock } from '@/platform/Clock';

export function createSystemClock(): Clock {
  return {
    getWallTimeMs: () => Date.now(),
    getMonotonicTimeMs: () => performance.now(),
    startTimer(delayMs, callback) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
    yieldToEventLoop: () => new Promise((resolve) => setTimeout(resolve, 0)),
  };
}
