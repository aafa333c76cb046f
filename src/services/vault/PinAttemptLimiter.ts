import { createStore } from 'zustand/vanilla';

import { AppError } from '@/models/AppError';
import { Timer } from '@/services/scheduling/Timer';

import { type PinAttempts, pinAttemptsRecord } from './records';
import type { VaultDependencies } from './VaultDependencies';

const MAX_FAILURE_COUNT = 10;
const LOCKOUT_DURATION_MS = 5 * 60_000;
/** Allows guesses at the same average rate as the lockout does. */
const UNSTORED_ATTEMPT_INTERVAL_MS = LOCKOUT_DURATION_MS / MAX_FAILURE_COUNT;
const COUNTDOWN_INTERVAL_MS = 1000;
const NO_ATTEMPTS: PinAttempts = { failureCount: 0 };

interface PinAttemptState {
  remainingAttemptCount: number;
  /** 0 outside a lockout. It is updated every second. */
  remainingLockoutMs: number;
}

/** Counts wrong PINs and times the lockout by uptime, which the user cannot move forward. */
export class PinAttemptLimiter {
  readonly store = createStore<PinAttemptState>(() => ({
    remainingAttemptCount: MAX_FAILURE_COUNT,
    remainingLockoutMs: 0,
  }));
  private readonly countdownTimer: Timer;
  private attempts = NO_ATTEMPTS;
  private nextUnstoredAttemptUptimeMs = Infinity;

  constructor(private readonly dependencies: VaultDependencies) {
    this.countdownTimer = new Timer(dependencies.clock);
  }

  async start(): Promise<void> {
    const { crashLog, database, uptimeClock } = this.dependencies;
    const [storedAttempts = NO_ATTEMPTS] = await database.getReadable([pinAttemptsRecord]);
    this.attempts = storedAttempts;
    this.nextUnstoredAttemptUptimeMs = uptimeClock.getUptimeMs() + UNSTORED_ATTEMPT_INTERVAL_MS;
    const hasRebooted = uptimeClock.getUptimeMs() < (storedAttempts.lockoutStartUptimeMs ?? 0);
    if (hasRebooted) {
      // The time served before the reboot is unknown, so the lockout starts again at boot.
      this.attempts = { ...storedAttempts, lockoutStartUptimeMs: 0 };
      crashLog.runInBackground('vault.restartLockout', this.saveAttempts(this.attempts));
    }
    this.refreshState();
  }

  stop(): void {
    this.countdownTimer.cancel();
  }

  assertNotLockedOut(): void {
    this.refreshState();
    const { remainingLockoutMs } = this.store.getState();
    if (remainingLockoutMs > 0) {
      throw new AppError('vault_locked_out', `the lockout ends in ${remainingLockoutMs} ms`);
    }
  }

  /**
   * Records a failure before it calls `checkPin`, so killing the app gives no uncounted attempt.
   * `checkPin` throws if the PIN is wrong.
   */
  async runAttempt<Result>(checkPin: () => Result): Promise<Result> {
    this.assertNotLockedOut();
    await this.recordFailure();
    try {
      const result = checkPin();
      await this.resetAttempts();
      return result;
    } finally {
      this.refreshState();
    }
  }

  /** Never rejects, so that a full disk does not undo a successful unlock. */
  async resetAttempts(): Promise<void> {
    if (this.attempts.failureCount === 0) return;
    this.attempts = NO_ATTEMPTS;
    await this.saveAttempts(NO_ATTEMPTS).catch((error: unknown) =>
      this.dependencies.crashLog.recordError('vault.resetAttempts', error),
    );
    this.refreshState();
  }

  /** Ends an expired lockout and updates `store`. */
  refreshState(): void {
    const remainingLockoutMs = this.computeRemainingLockoutMs();
    if (remainingLockoutMs > 0) {
      const delayMs = Math.min(remainingLockoutMs, COUNTDOWN_INTERVAL_MS);
      this.countdownTimer.start(delayMs, () => this.refreshState());
    } else if (this.attempts.lockoutStartUptimeMs !== undefined) {
      this.attempts = NO_ATTEMPTS;
      this.dependencies.crashLog.runInBackground(
        'vault.endLockout',
        this.saveAttempts(NO_ATTEMPTS),
      );
    }
    const remainingAttemptCount = MAX_FAILURE_COUNT - this.attempts.failureCount;
    this.store.setState({ remainingAttemptCount, remainingLockoutMs });
  }

  /**
   * A restart forgets a failure that could not be stored, so such attempts are rate-limited from
   * the launch onwards. An attempt above that rate rejects with `vault_storage_full`.
   */
  private async recordFailure(): Promise<void> {
    const { crashLog, uptimeClock } = this.dependencies;
    const uptimeMs = uptimeClock.getUptimeMs();
    const attempts: PinAttempts = { failureCount: this.attempts.failureCount + 1 };
    if (attempts.failureCount >= MAX_FAILURE_COUNT) attempts.lockoutStartUptimeMs = uptimeMs;
    try {
      await this.saveAttempts(attempts);
    } catch (error) {
      if (uptimeMs < this.nextUnstoredAttemptUptimeMs) {
        throw new AppError('vault_storage_full', 'storing failureCount failed', { cause: error });
      }
      this.nextUnstoredAttemptUptimeMs = uptimeMs + UNSTORED_ATTEMPT_INTERVAL_MS;
      crashLog.recordError('vault.recordFailure', error);
    }
    this.attempts = attempts;
  }

  private computeRemainingLockoutMs(): number {
    const { lockoutStartUptimeMs } = this.attempts;
    if (lockoutStartUptimeMs === undefined) return 0;
    const elapsedMs = this.dependencies.uptimeClock.getUptimeMs() - lockoutStartUptimeMs;
    return Math.max(0, LOCKOUT_DURATION_MS - elapsedMs);
  }

  private saveAttempts(attempts: PinAttempts): Promise<void> {
    const { database } = this.dependencies;
    return database.runTransaction((transaction) => transaction.set(pinAttemptsRecord, attempts));
  }
}
