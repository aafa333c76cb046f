import { encryptPreparedMessage } from '@/crypto/ratchet';
import { hasErrorCode } from '@/models/AppError';
import type { Envelope } from '@/models/envelope';
import { computeBackoffMs } from '@/services/scheduling/computeBackoffMs';
import { Timer } from '@/services/scheduling/Timer';
import { withTimeout } from '@/services/scheduling/withTimeout';
import type { Transaction } from '@/storage/Transaction';

import type { DeliveryHandler } from './hooks';
import {
  outboxEntries,
  type OutboxEntry,
  type OutboxRange,
  outboxRanges,
  readOutboxRange,
} from './records';
import type { RefusalTracker } from './RefusalTracker';
import type { TransportDependencies } from './TransportDependencies';

const MAX_RETRY_COUNT = 5;
const BASE_ATTEMPT_TIMEOUT_MS = 30_000;
/** Gives a large envelope the time that it needs at 8 kbps. */
const ATTEMPT_TIMEOUT_MS_PER_BYTE = 1;

/** The first timeout can be a slow link, which a reset would set back. */
const MIN_FAILURE_COUNT_FOR_RESET = 2;

export interface PeerQueueDependencies extends TransportDependencies {
  onDeliveryUpdate: DeliveryHandler;
  refusals: RefusalTracker;
}

/** The durable FIFO of envelopes for one peer device, and the loop that sends them. */
export class PeerQueue {
  /** True if `loadEntries` could not read an entry. */
  hasCorruptEntry = false;
  /** The committed entries by index, in ascending order. */
  private readonly entries = new Map<number, OutboxEntry & { failureCount: number }>();
  private readonly backoffTimer: Timer;
  private state: 'idle' | 'sending' | 'backing_off' = 'idle';
  private isStopped = false;
  private consecutiveFailureCount = 0;
  private hasConnectionChanged = false;

  constructor(
    private readonly deviceId: string,
    private readonly dependencies: PeerQueueDependencies,
  ) {
    this.backoffTimer = new Timer(dependencies.clock);
  }

  async loadEntries({ startIndex, endIndex }: OutboxRange): Promise<void> {
    const { database } = this.dependencies;
    const keys = Array.from({ length: endIndex - startIndex }, (_, offset) =>
      outboxEntries.getKey(this.deviceId, startIndex + offset),
    );
    const { entries, corruptNames } = await database.readRecords(keys);
    this.hasCorruptEntry = corruptNames.length > 0;
    for (const [, entry] of entries) this.addCommittedEntry(entry);
  }

  async appendEntry(transaction: Transaction, fields: Omit<OutboxEntry, 'index'>): Promise<void> {
    const range = await readOutboxRange(transaction, this.deviceId);
    const entry = { ...fields, index: range.endIndex };
    transaction.set(outboxEntries.getKey(this.deviceId, entry.index), entry);
    transaction.set(outboxRanges.getKey(this.deviceId), { ...range, endIndex: entry.index + 1 });
    transaction.afterCommit(() => this.addCommittedEntry(entry));
  }

  async removePayload(transaction: Transaction, payloadId: string): Promise<void> {
    for (const entry of this.entries.values()) {
      if (entry.payload?.id === payloadId) await this.removeEntry(transaction, entry);
    }
  }

  hasPayload(payloadId: string): boolean {
    return [...this.entries.values()].some(({ payload }) => payload?.id === payloadId);
  }

  /** Gives the entries of `payloadId` a new set of retries, and ends the backoff. */
  resetRetries(payloadId: string): void {
    for (const entry of this.entries.values()) {
      if (entry.payload?.id === payloadId) entry.failureCount = 0;
    }
    this.resetBackoff();
  }

  /** An attempt that overlaps a change of connection uses up no retry. */
  handleConnectionChange(): void {
    this.hasConnectionChanged = true;
    this.resetBackoff();
  }

  resetBackoff(): void {
    this.consecutiveFailureCount = 0;
    this.endBackoff();
  }

  stop(): void {
    this.isStopped = true;
    this.backoffTimer.cancel();
    this.entries.clear();
  }

  private addCommittedEntry(entry: OutboxEntry): void {
    if (this.isStopped) return;
    this.entries.set(entry.index, { ...entry, failureCount: 0 });
    if (this.entries.size === 1) this.resetBackoff();
  }

  private endBackoff(): void {
    this.backoffTimer.cancel();
    if (this.state === 'backing_off') this.state = 'idle';
    this.sendNextEntry();
  }

  private sendNextEntry(): void {
    const { auth, crashLog } = this.dependencies;
    const [entry] = this.entries.values();
    if (!entry || this.state !== 'idle' || !auth.store.getState().isOnline) return;
    crashLog.runInBackground('outbox.send', this.attemptEntry(entry));
  }

  private async attemptEntry(entry: OutboxEntry): Promise<void> {
    const { backend, clock } = this.dependencies;
    const envelope = this.finishEnvelope(entry);
    const timeoutMs = BASE_ATTEMPT_TIMEOUT_MS + envelope.ct.length * ATTEMPT_TIMEOUT_MS_PER_BYTE;
    this.state = 'sending';
    this.hasConnectionChanged = false;
    try {
      // The write outlives its timeout, so a late acknowledgement is still recorded.
      const write = backend.inbox
        .sendEnvelope(envelope)
        .then(() => this.recordAcknowledgement(entry));
      await withTimeout(clock, timeoutMs, write);
    } catch (error) {
      if (!this.hasConnectionChanged && !this.isStopped) await this.recordFailure(error);
    } finally {
      this.scheduleNextAttempt();
    }
  }

  private finishEnvelope({ envelope }: OutboxEntry): Envelope {
    if ('ct' in envelope) return envelope;
    const { message, ...header } = envelope;
    return { ...header, ct: encryptPreparedMessage(this.dependencies.crypto, message) };
  }

  private scheduleNextAttempt(): void {
    this.state = 'backing_off';
    if (this.consecutiveFailureCount === 0 || this.entries.size === 0) this.resetBackoff();
    else
      this.backoffTimer.start(computeBackoffMs(this.consecutiveFailureCount), () =>
        this.endBackoff(),
      );
  }

  private async recordAcknowledgement(entry: OutboxEntry): Promise<void> {
    if (this.isStopped) return;
    await this.applyOutcome(entry, 'sent');
    this.resetBackoff();
  }

  /** A failed attempt counts against every waiting entry, since none can pass the first. */
  private async recordFailure(error: unknown): Promise<void> {
    const { backend, crashLog, database, refusals } = this.dependencies;
    const isRefused = hasErrorCode(error, 'server_refused');
    this.consecutiveFailureCount += 1;
    if (this.consecutiveFailureCount === 1) crashLog.recordError('outbox.send', error);
    if (!isRefused && this.consecutiveFailureCount >= MIN_FAILURE_COUNT_FOR_RESET) {
      // The SDK queues a retry behind the stalled write, and abandons that only after 10 minutes.
      crashLog.runInBackground('outbox.resetConnection', backend.resetConnection());
    }
    for (const entry of [...this.entries.values()]) {
      entry.failureCount += 1;
      const canRetry = !isRefused && entry.failureCount <= MAX_RETRY_COUNT;
      if (canRetry || !entry.payload?.hasRetryLimit) continue;
      await this.applyOutcome(entry, 'failed');
      // A resend stays queued, and its failure is reported again only after a new set of retries.
      entry.failureCount = 0;
    }
    if (isRefused) {
      await database.runTransaction(async (transaction) => {
        if (!this.isStopped) await refusals.setRefused(transaction, this.deviceId, true);
      });
    }
  }

  private applyOutcome(entry: OutboxEntry, state: 'sent' | 'failed'): Promise<void> {
    const { database, onDeliveryUpdate, refusals } = this.dependencies;
    return database.runTransaction(async (transaction) => {
      // An earlier transaction in the write queue may have removed the device.
      if (this.isStopped) return;
      const { payload } = entry;
      // A resend's message can already be `sent`. It then cannot fail, so the user cannot retry it.
      if (state === 'sent' || !payload?.isResend) await this.removeEntry(transaction, entry);
      if (state === 'sent') await refusals.setRefused(transaction, this.deviceId, false);
      if (payload) await onDeliveryUpdate(transaction, { deviceId: this.deviceId, payload, state });
    });
  }

  private async removeEntry(transaction: Transaction, { index }: OutboxEntry): Promise<void> {
    if (!this.entries.has(index)) return;
    const [firstIndex] = this.entries.keys();
    if (index === firstIndex) {
      const range = await readOutboxRange(transaction, this.deviceId);
      transaction.set(outboxRanges.getKey(this.deviceId), { ...range, startIndex: index + 1 });
    }
    transaction.remove(outboxEntries.getKey(this.deviceId, index));
    transaction.afterCommit(() => this.entries.delete(index));
  }
}
