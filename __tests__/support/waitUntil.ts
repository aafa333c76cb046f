import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
const WAIT_TIMEOUT_MS = 100_000;

/** Polls in real time until `predicate` returns a truthy value. */
export async function waitUntil(predicate: () => unknown) {
  const deadlineMs = performance.now() + WAIT_TIMEOUT_MS;
  while (!(await predicate())) {
    if (performance.now() > deadlineMs) {
      throw new Error(`predicate is still false after ${WAIT_TIMEOUT_MS} ms: ${predicate}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
