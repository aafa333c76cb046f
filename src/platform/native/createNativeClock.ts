import type { Clock } from '@/platform/Clock';
import { createSystemClock } from '@/platform/shared/createSystemClock';

export function createNativeClock(): Clock {
  return {
    ...createSystemClock(),
    // Android suspends timers in the background, where a yield inside a transaction would block
    // every other write. Idle callbacks run on the JavaScript thread's own scheduler.
    yieldToEventLoop: () => new Promise((resolve) => requestIdleCallback(() => resolve())),
  };
}
