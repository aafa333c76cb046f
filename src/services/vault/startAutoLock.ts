import type { Unsubscribe } from '@/platform/Unsubscribe';
import { Timer } from '@/services/scheduling/Timer';

import type { VaultDependencies } from './VaultDependencies';

const BACKGROUND_TIMEOUT_MS = 60_000;

/**
 * Calls `onTimeout` once the app has spent `BACKGROUND_TIMEOUT_MS` in the background. The system
 * suspends timers there, so the uptime is also compared on the return to the foreground.
 */
export function startAutoLock(
  { clock, lifecycle, lockScreen, uptimeClock }: VaultDependencies,
  onTimeout: () => void,
): Unsubscribe {
  const timer = new Timer(clock);
  let deadlineUptimeMs = Infinity;

  const unsubscribe = lifecycle.subscribe((isForeground) => {
    if (isForeground) {
      timer.cancel();
      const isExpired = uptimeClock.getUptimeMs() >= deadlineUptimeMs;
      // A call on the lock screen would otherwise keep the Vault unlocked for its whole duration.
      if (isExpired || lockScreen?.isCallWindowTopmost()) onTimeout();
    } else {
      deadlineUptimeMs = uptimeClock.getUptimeMs() + BACKGROUND_TIMEOUT_MS;
      timer.start(BACKGROUND_TIMEOUT_MS, onTimeout);
    }
  });

  return () => {
    unsubscribe();
    timer.cancel();
  };
}
