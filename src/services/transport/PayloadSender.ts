import { prepareMessage } from '@/crypto/ratchet';
import type { EnvelopeHeader } from '@/models/envelope';
import type { Payload, PayloadType, Receipt } from '@/models/payload';
import { Timer } from '@/services/scheduling/Timer';
import type { Transaction } from '@/storage/Transaction';

import type { DeliveryHandler } from './hooks';
import type { Outbox } from './Outbox';
import {
  controlPayloadIndexes,
  getUnconfirmedKey,
  type OutboxEntry,
  readPeerDevices,
  readSessionRecord,
  restoreIdRecord,
  sessionRecords,
  type UnconfirmedPayload,
  unconfirmedPayloads,
} from './records';
import type { TransportDependencies } from './TransportDependencies';

const RESEND_BATCH_SIZE = 200;
const RESEND_RETRY_DELAY_MS = 30_000;

export interface OutgoingPayload<Body> {
  deviceId: string;
  type: PayloadType<Body>;
  body: NoInfer<Body>;
  /** A random UUID by default. */
  id?: string;
}

interface PayloadSenderDependencies extends TransportDependencies {
  outbox: Outbox;
  onDeliveryUpdate: DeliveryHandler;
  onSessionMissing: (transaction: Transaction, deviceId: string) => Promise<void>;
}

async function storeUnconfirmed(
  transaction: Transaction,
  deviceId: string,
  unconfirmed: UnconfirmedPayload,
): Promise<void> {
  const { payload, hasRetryLimit } = unconfirmed;
  transaction.set(getUnconfirmedKey(deviceId, payload.ts), unconfirmed);
  if (hasRetryLimit) return;
  const indexKey = controlPayloadIndexes.getKey(deviceId);
  transaction.set(indexKey, [...((await transaction.get(indexKey)) ?? []), payload.ts]);
}

async function removeUnconfirmed(
  transaction: Transaction,
  deviceId: string,
  { payload, hasRetryLimit }: UnconfirmedPayload,
): Promise<void> {
  transaction.remove(getUnconfirmedKey(deviceId, payload.ts));
  if (hasRetryLimit) return;
  const indexKey = controlPayloadIndexes.getKey(deviceId);
  const timestamps = (await transaction.get(indexKey)) ?? [];
  transaction.set(
    indexKey,
    timestamps.filter((ts) => ts !== payload.ts),
  );
}

/** Puts payloads into the outbox, and keeps each until its receipt arrives. */
export class PayloadSender {
  private readonly resendRetryTimer: Timer;
  private isStopped = false;

  constructor(private readonly dependencies: PayloadSenderDependencies) {
    this.resendRetryTimer = new Timer(dependencies.clock);
  }

  start(): void {
    this.resumeResending();
  }

  stop(): void {
    this.isStopped = true;
    this.resendRetryTimer.cancel();
  }

  /** Returns the payload's `ts`, which `retryPayload` and `cancelPayload` take. */
  async sendPayload<Body>(
    transaction: Transaction,
    { deviceId, type, body, id }: OutgoingPayload<Body>,
  ): Promise<number> {
    const header = await this.dependencies.outbox.createHeader(transaction, deviceId);
    const restoreId = await transaction.get(restoreIdRecord);
    const unconfirmed = {
      payload: { type: type.name, id: id ?? header.id, ts: header.ts, restoreId, body },
      hasRetryLimit: type.hasRetryLimit ?? false,
    };
    await storeUnconfirmed(transaction, deviceId, unconfirmed);
    // While older payloads are being resent, this one waits for its turn behind them.
    const { resendAfterTs } = await readSessionRecord(transaction, deviceId);
    if (resendAfterTs === undefined) await this.enqueuePayload(transaction, header, unconfirmed);
    return header.ts;
  }

  /** Queues a failed payload again, with a new set of retries. False if it has no stored copy. */
  async retryPayload(
    transaction: Transaction,
    deviceId: string,
    payloadTs: number,
  ): Promise<boolean> {
    const { outbox } = this.dependencies;
    const unconfirmed = await transaction.get(getUnconfirmedKey(deviceId, payloadTs));
    if (!unconfirmed) return false;
    const queue = outbox.getQueue(deviceId);
    const payloadId = unconfirmed.payload.id;
    // A resend that failed is still queued.
    if (!queue.hasPayload(payloadId)) {
      const header = await outbox.createHeader(transaction, deviceId);
      await this.enqueuePayload(transaction, header, unconfirmed);
    }
    transaction.afterCommit(() => queue.resetRetries(payloadId));
    return true;
  }

  /** Erases the stored copy of a payload and stops sending it. A write in flight can still arrive. */
  async cancelPayload(
    transaction: Transaction,
    deviceId: string,
    payloadTs: number,
  ): Promise<void> {
    const unconfirmed = await transaction.get(getUnconfirmedKey(deviceId, payloadTs));
    if (!unconfirmed) return;
    await removeUnconfirmed(transaction, deviceId, unconfirmed);
    await this.dependencies.outbox
      .getQueue(deviceId)
      .removePayload(transaction, unconfirmed.payload.id);
  }

  async sendReceipt(transaction: Transaction, deviceId: string, receipt: Receipt): Promise<void> {
    const header = await this.dependencies.outbox.createHeader(transaction, deviceId);
    await this.enqueuePlaintext(transaction, header, receipt);
  }

  async applyReceipt(transaction: Transaction, deviceId: string, receipt: Receipt): Promise<void> {
    for (const ts of receipt.confirmedTimestamps) {
      const unconfirmed = await transaction.get(getUnconfirmedKey(deviceId, ts));
      if (!unconfirmed) continue;
      const { payload } = unconfirmed;
      await removeUnconfirmed(transaction, deviceId, unconfirmed);
      await this.dependencies.onDeliveryUpdate(transaction, {
        deviceId,
        payload,
        state: 'delivered',
      });
    }
  }

  /** Encrypts the unconfirmed payloads again for every session that has `resendAfterTs` set. */
  resumeResending(): void {
    this.resendToAllDevices().catch((error: unknown) => {
      this.dependencies.crashLog.recordError('transport.resend', error);
      if (!this.isStopped)
        this.resendRetryTimer.start(RESEND_RETRY_DELAY_MS, () => this.resumeResending());
    });
  }

  private async resendToAllDevices(): Promise<void> {
    const { database } = this.dependencies;
    const devices = await readPeerDevices(database);
    const records = await database.getMany(devices.map(({ id }) => sessionRecords.getKey(id)));
    for (const [index, { id }] of devices.entries()) {
      let isFinished = records[index]?.resendAfterTs === undefined;
      while (!isFinished && !this.isStopped) {
        isFinished = await database.runTransaction((transaction) =>
          this.resendBatch(transaction, id),
        );
      }
    }
  }

  /** Returns true when nothing is left to resend to `deviceId`. */
  private async resendBatch(transaction: Transaction, deviceId: string): Promise<boolean> {
    const { database, outbox } = this.dependencies;
    const record = await readSessionRecord(transaction, deviceId);
    if (record.resendAfterTs === undefined) return true;

    const cursorName = getUnconfirmedKey(deviceId, record.resendAfterTs).name;
    const keys = await database.listKeys(unconfirmedPayloads, deviceId);
    const remainingKeys = keys.filter(({ name }) => name > cursorName);
    const batch: UnconfirmedPayload[] = [];
    while (batch.length === 0 && remainingKeys.length > 0) {
      batch.push(...(await database.getReadable(remainingKeys.splice(0, RESEND_BATCH_SIZE))));
    }

    const isFinished = remainingKeys.length === 0;
    const resendAfterTs = isFinished ? undefined : batch.at(-1)?.payload.ts;
    transaction.set(sessionRecords.getKey(deviceId), { ...record, resendAfterTs });
    for (const unconfirmed of batch) {
      const header = await outbox.createHeader(transaction, deviceId);
      await this.enqueuePayload(transaction, header, unconfirmed, { isResend: true });
    }
    return isFinished;
  }

  private enqueuePayload(
    transaction: Transaction,
    header: EnvelopeHeader,
    { payload, hasRetryLimit }: UnconfirmedPayload,
    { isResend = false } = {},
  ): Promise<void> {
    return this.enqueuePlaintext(transaction, header, payload, {
      id: payload.id,
      type: payload.type,
      hasRetryLimit,
      isResend,
    });
  }

  /** Queues nothing without a session: unconfirmed payloads are resent when one starts. */
  private async enqueuePlaintext(
    transaction: Transaction,
    header: EnvelopeHeader,
    plaintext: Payload | Receipt,
    trackedPayload?: OutboxEntry['payload'],
  ): Promise<void> {
    const { crypto, onSessionMissing, outbox } = this.dependencies;
    const record = await readSessionRecord(transaction, header.to);
    if (!record.session) return onSessionMissing(transaction, header.to);
    const { session, message } = prepareMessage(
      crypto,
      record.session,
      header,
      JSON.stringify(plaintext),
    );
    transaction.set(sessionRecords.getKey(header.to), { ...record, session });
    await outbox.enqueueEnvelope(transaction, { ...header, message }, trackedPayload);
  }
}
