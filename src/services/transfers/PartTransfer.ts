import { AppError, hasErrorCode } from '@/models/AppError';
import type { Emitter } from '@/models/Emitter';
import type { Clock } from '@/platform/Clock';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import { computeBackoffMs } from '@/services/scheduling/computeBackoffMs';
import { withTimeout } from '@/services/scheduling/withTimeout';

import { throwIfAborted, withAbortSignal } from './cancellation';
import { MAX_CONCURRENCY } from './ConcurrencyLimit';
import type { RequestScheduler, TransferPriority } from './RequestScheduler';

const MAX_RETRY_COUNT = 5;
/** A part is 88 kB on the wire: 35 s at 20 kbps, and 120 s at 6 kbps. */
export const REQUEST_TIMEOUT_MS = 120_000;
/** The most parts that are requested but not yet committed, which bounds memory. */
const WINDOW_PART_COUNT = 2 * MAX_CONCURRENCY;

export interface PartOperations<Response> {
  priority: TransferPriority;
  signal: AbortSignal;
  startPartIndex: number;
  partCount: number;
  /** False if the requests are small, so that their latency says nothing about bandwidth. */
  isLatencySampled: boolean;
  /** Called when a part enters the window. The result is called when the scheduler allows it. */
  prepareRequest: (partIndex: number) => () => Promise<Response>;
  /** Called once for each part, in order. */
  commitPart?: (partIndex: number, response: Response) => Promise<void> | void;
}

interface PartTransferDependencies {
  clock: Clock;
  connectionChanges: Emitter;
  isOnline: () => boolean;
  scheduler: RequestScheduler;
}

/** Requests the parts of one file in a sliding window, and retries from the first uncommitted. */
export class PartTransfer<Response> {
  private nextPartIndex: number;
  private failureCount = 0;

  constructor(
    private readonly operations: PartOperations<Response>,
    private readonly dependencies: PartTransferDependencies,
  ) {
    this.nextPartIndex = operations.startPartIndex;
  }

  async run(): Promise<void> {
    while (this.nextPartIndex < this.operations.partCount) {
      throwIfAborted(this.operations.signal);
      if (this.dependencies.isOnline()) await this.runAttempt();
      else await this.waitForConnectionChange();
    }
  }

  /** A change of connection ends the attempt, whose sockets are probably dead, and uses no retry. */
  private async runAttempt(): Promise<void> {
    const { connectionChanges, scheduler } = this.dependencies;
    const { signal } = this.operations;
    const attempt = new AbortController();
    const abortAttempt = (): void => attempt.abort();
    const unsubscribe = connectionChanges.subscribe(abortAttempt);
    signal.addEventListener('abort', abortAttempt);
    try {
      await this.transferRemainingParts(attempt.signal);
    } catch (error) {
      if (attempt.signal.aborted) return;
      abortAttempt();
      this.failureCount += 1;
      if (!hasErrorCode(error, 'server_unreachable') || this.failureCount > MAX_RETRY_COUNT)
        throw error;
      scheduler.concurrencyLimit.reset();
      await this.waitForConnectionChange(computeBackoffMs(this.failureCount));
    } finally {
      unsubscribe();
      signal.removeEventListener('abort', abortAttempt);
    }
  }

  private async transferRemainingParts(signal: AbortSignal): Promise<void> {
    const { commitPart, partCount, prepareRequest, priority } = this.operations;
    let hasRequestFailed = false;
    const scheduleRequest = (partIndex: number): Promise<Response> => {
      const startRequest = prepareRequest(partIndex);
      const response = this.dependencies.scheduler.runRequest(priority, async () => {
        throwIfAborted(signal);
        if (hasRequestFailed) throw new AppError('server_unreachable', 'an earlier request failed');
        try {
          return await this.sendRequest(partIndex, startRequest, signal);
        } catch (error) {
          hasRequestFailed = true;
          throw error;
        }
      });
      // The loop below stops at the first failure, and never awaits the responses after it.
      void Promise.allSettled([response]);
      return response;
    };

    const windowSize = Math.min(WINDOW_PART_COUNT, partCount - this.nextPartIndex);
    const responses = Array.from({ length: windowSize }, (_, offset) =>
      scheduleRequest(this.nextPartIndex + offset),
    );
    for (let pending = responses.shift(); pending; pending = responses.shift()) {
      const response = await withAbortSignal(signal, pending);
      const followingIndex = this.nextPartIndex + windowSize;
      if (followingIndex < partCount) responses.push(scheduleRequest(followingIndex));
      await commitPart?.(this.nextPartIndex, response);
      this.nextPartIndex += 1;
      this.failureCount = 0;
    }
  }

  private async sendRequest(
    partIndex: number,
    startRequest: () => Promise<Response>,
    signal: AbortSignal,
  ): Promise<Response> {
    const { clock, scheduler } = this.dependencies;
    const { isLatencySampled, partCount } = this.operations;
    const startTimeMs = clock.getMonotonicTimeMs();
    const request = withAbortSignal(signal, startRequest());
    const response = await withTimeout(clock, REQUEST_TIMEOUT_MS, request);
    const isFullPart = partIndex < partCount - 1;
    if (isLatencySampled && isFullPart) {
      scheduler.concurrencyLimit.recordLatency(clock.getMonotonicTimeMs() - startTimeMs);
    }
    return response;
  }

  private async waitForConnectionChange(timeoutMs?: number): Promise<void> {
    const { clock, connectionChanges } = this.dependencies;
    const subscriptions: Unsubscribe[] = [];
    const change = new Promise<void>((resolve) => {
      subscriptions.push(connectionChanges.subscribe(resolve));
      if (timeoutMs !== undefined) subscriptions.push(clock.startTimer(timeoutMs, resolve));
    });
    try {
      await withAbortSignal(this.operations.signal, change);
    } finally {
      for (const unsubscribe of subscriptions) unsubscribe();
    }
  }
}
