import { generateUuid } from '@/crypto/random';
import { computeCiphertextLength } from '@/crypto/ratchet';
import { AppError } from '@/models/AppError';
import { type EnvelopeHeader, MAX_CIPHERTEXT_LENGTH } from '@/models/envelope';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import type { Transaction } from '@/storage/Transaction';

import { PeerQueue, type PeerQueueDependencies } from './PeerQueue';
import {
  lastTimestampRecord,
  outboxEntries,
  type OutboxEntry,
  outboxRanges,
  type QueuedEnvelope,
  readOutboxRange,
  readPeerDevices,
} from './records';

/** Leaves room for the other changes of the transaction that removes a queue. */
const REMOVAL_CHANGE_LIMIT = 200;

/** Addresses envelopes and routes each to the queue of its recipient. */
export class Outbox {
  private readonly queues = new Map<string, PeerQueue>();
  private subscriptions: Unsubscribe[] = [];

  constructor(private readonly dependencies: PeerQueueDependencies) {}

  async start(): Promise<void> {
    const { auth, database, network } = this.dependencies;
    const notifyQueues = (): void => this.queues.forEach((queue) => queue.handleConnectionChange());
    this.subscriptions = [
      network.subscribe(notifyQueues),
      auth.store.subscribe((state, previousState) => {
        if (state.isOnline !== previousState.isOnline) notifyQueues();
      }),
    ];
    const devices = await readPeerDevices(database);
    const ranges = await database.getMany(devices.map(({ id }) => outboxRanges.getKey(id)));
    for (const [index, { id }] of devices.entries()) {
      const range = ranges[index];
      if (range) await this.getQueue(id).loadEntries(range);
    }
  }

  stop(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    for (const queue of this.queues.values()) queue.stop();
  }

  /** `ts` follows the wall clock, but increases strictly even if that clock is set back. */
  async createHeader(transaction: Transaction, recipientId: string): Promise<EnvelopeHeader> {
    const { clock, crypto, identity } = this.dependencies;
    const lastTimestamp = (await transaction.get(lastTimestampRecord)) ?? 0;
    const ts = Math.max(clock.getWallTimeMs(), lastTimestamp + 1);
    transaction.set(lastTimestampRecord, ts);
    return { to: recipientId, from: identity.fingerprint, id: generateUuid(crypto), ts };
  }

  async enqueueEnvelope(
    transaction: Transaction,
    envelope: QueuedEnvelope,
    payload?: OutboxEntry['payload'],
  ): Promise<void> {
    const ctLength =
      'ct' in envelope ? envelope.ct.length : computeCiphertextLength(envelope.message);
    if (ctLength > MAX_CIPHERTEXT_LENGTH) {
      throw new AppError(
        'message_too_long',
        `ct length ${ctLength} exceeds ${MAX_CIPHERTEXT_LENGTH}`,
      );
    }
    await this.getQueue(envelope.to).appendEntry(transaction, { envelope, payload });
  }

  /** The caller removes the entries that do not fit in `transaction`, after the commit. */
  async removeQueue(transaction: Transaction, deviceId: string): Promise<void> {
    await this.dependencies.refusals.setRefused(transaction, deviceId, false);
    const { startIndex, endIndex } = await readOutboxRange(transaction, deviceId);
    for (let index = startIndex; index < endIndex; index += 1) {
      if (transaction.changes.size >= REMOVAL_CHANGE_LIMIT) break;
      transaction.remove(outboxEntries.getKey(deviceId, index));
    }
    transaction.remove(outboxRanges.getKey(deviceId));
    transaction.afterCommit(() => {
      this.getQueue(deviceId).stop();
      this.queues.delete(deviceId);
    });
  }

  getQueue(deviceId: string): PeerQueue {
    const queue = this.queues.get(deviceId) ?? new PeerQueue(deviceId, this.dependencies);
    this.queues.set(deviceId, queue);
    return queue;
  }
}
