import { createStore } from 'zustand/vanilla';

import { AppError } from '@/models/AppError';
import { Timer } from '@/services/scheduling/Timer';

import { type PinAttempts, pinAttemptsRecord } from './records';
import type { VaultDependencies } from './VaultDependencies';

const MAX_FAILURE_COUNT = 10;
const LOCKOUT_DURATION_MS = 5 * 60_000;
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

  constructor(private readonly dependencies: VaultDependencies) {
    this.countdownTimer = new Timer(dependencies.clock);
  }

  async start(): Promise<void> {
    const { crashLog, database, uptimeClock } = this.dependencies;
    const [storedAttempts = NO_ATTEMPTS] = await database.getReadable([pinAttemptsRecord]);
    this.attempts = storedAttempts;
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
   * Stores a failure before it calls `checkPin`, so neither killing the app nor a full disk gives
   * an uncounted attempt. `checkPin` throws if the PIN is wrong.
   */
  async runAttempt<Result>(checkPin: () => Result): Promise<Result> {
    this.assertNotLockedOut();
    const attempts: PinAttempts = { failureCount: this.attempts.failureCount + 1 };
    if (attempts.failureCount >= MAX_FAILURE_COUNT) {
      attempts.lockoutStartUptimeMs = this.dependencies.uptimeClock.getUptimeMs();
    }
    await this.saveAttempts(attempts);
    try {
      const result = checkPin();
      await this.resetAttempts();
      return result;
    } finally {
      this.refreshState();
    }
  }

  async resetAttempts(): Promise<void> {
    if (this.attempts.failureCount === 0) return;
    await this.saveAttempts(NO_ATTEMPTS);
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

  private computeRemainingLockoutMs(): number {
    const { lockoutStartUptimeMs } = this.attempts;
    if (lockoutStartUptimeMs === undefined) return 0;
    const elapsedMs = this.dependencies.uptimeClock.getUptimeMs() - lockoutStartUptimeMs;
    return Math.max(0, LOCKOUT_DURATION_MS - elapsedMs);
  }

  private async saveAttempts(attempts: PinAttempts): Promise<void> {
    const { database } = this.dependencies;
    await database.runTransaction((transaction) => transaction.set(pinAttemptsRecord, attempts));
    this.attempts = attempts;
  }
}
