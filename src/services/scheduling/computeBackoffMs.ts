const INITIAL_BACKOFF_MS = 5_000;
const BACKOFF_MULTIPLIER = 4;
const MAX_BACKOFF_MS = 10 * 60 * 1000;

/** The delay after `failureCount` consecutive failures: 5 s, 20 s, 80 s, 320 s, then 10 minutes. */
export function computeBackoffMs(failureCount: number): number {
  return Math.min(INITIAL_BACKOFF_MS * BACKOFF_MULTIPLIER ** (failureCount - 1), MAX_BACKOFF_MS);
}
