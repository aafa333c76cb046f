import { hasErrorCode } from '@/models/AppError';
import type { Clock } from '@/platform/Clock';
import type { CrashLog } from '@/services/diagnostics/CrashLog';

import { computeBackoffMs } from './computeBackoffMs';
import { Timer } from './Timer';

/** Idempotent background work that runs again, with backoff, while its commit fails. */
export class RetryingTask {
  private readonly retryTimer: Timer;
  private isStopped = false;

  /** `context` names `operation` in the crash log. */
  constructor(
    private readonly dependencies: { clock: Clock; crashLog: CrashLog },
    private readonly context: string,
    private readonly operation: () => Promise<void>,
  ) {
    this.retryTimer = new Timer(dependencies.clock);
  }

  startAttempt(attemptNumber = 1): void {
    this.retryTimer.cancel();
    this.operation().catch((error: unknown) => {
      this.dependencies.crashLog.recordError(this.context, error);
      if (this.isStopped || !hasErrorCode(error, 'storage_write_failed')) return;
      const delayMs = computeBackoffMs(attemptNumber);
      this.retryTimer.start(delayMs, () => this.startAttempt(attemptNumber + 1));
    });
  }

  stop(): void {
    this.isStopped = true;
    this.retryTimer.cancel();
  }
}
