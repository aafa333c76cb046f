import type { InboxDocument } from '@/backend/InboxGateway';
import { GapTooLongError } from '@/crypto/chain';
import { peekFrame } from '@/crypto/frame';
import { decryptMessage } from '@/crypto/ratchet';
import { hasErrorCode } from '@/models/AppError';
import type { PeerDevice } from '@/models/contact';
import { type Envelope, envelopeSchema } from '@/models/envelope';
import { parseJson, parseValue } from '@/models/parsing';
import {
  MAX_RECEIPT_ENTRY_COUNT,
  type Payload,
  type PayloadType,
  plaintextSchema,
} from '@/models/payload';
import type { Transaction } from '@/storage/Transaction';

import type { EnvelopeFilter, IncomingPayload, InviteHooks, PayloadHandler } from './hooks';
import type { PayloadSender } from './PayloadSender';
import { readPeerDevice, readSessionRecord, sessionRecords } from './records';
import type { SessionNegotiator } from './SessionNegotiator';
import type { TransportDependencies } from './TransportDependencies';

/** Ends a batch early enough that one more envelope and the receipts fit in its transaction. */
const BATCH_CHANGE_LIMIT = 200;

interface EnvelopeReceiverDependencies extends TransportDependencies {
  negotiator: SessionNegotiator;
  sender: PayloadSender;
}

interface Batch {
  transaction: Transaction;
  /** The `ts` of each accepted payload, by sending device. */
  confirmedTimestamps: Map<string, number[]>;
}

/** False if a newer payload has arrived. Only one session's are compared: a restore lowers `ts`. */
async function advanceSnapshot(
  transaction: Transaction,
  typeName: string,
  { sender, ts }: IncomingPayload<unknown>,
): Promise<boolean> {
  const record = await readSessionRecord(transaction, sender.id);
  if (ts < (record.snapshotTimestamps?.[typeName] ?? 0)) return false;
  const snapshotTimestamps = { ...record.snapshotTimestamps, [typeName]: ts };
  transaction.set(sessionRecords.getKey(sender.id), { ...record, snapshotTimestamps });
  return true;
}

/** Decrypts envelopes and passes their payloads to the registered handlers. */
export class EnvelopeReceiver {
  private readonly handlers = new Map<string, PayloadHandler<unknown>>();
  private readonly unfilteredTypeNames = new Set<string>();
  private filter?: EnvelopeFilter;
  private inviteHooks?: InviteHooks;

  constructor(private readonly dependencies: EnvelopeReceiverDependencies) {}

  registerHandler<Body>(type: PayloadType<Body>, handler: PayloadHandler<Body>): void {
    this.handlers.set(type.name, async (transaction, payload) => {
      const body = parseValue(type.schema, payload.body, `${type.name} payload`);
      if (type.isSnapshot && !(await advanceSnapshot(transaction, type.name, payload))) return;
      await handler(transaction, { ...payload, body });
    });
    if (type.isAcceptedWhileBlocked) this.unfilteredTypeNames.add(type.name);
  }

  setFilter(filter: EnvelopeFilter): void {
    this.filter = filter;
  }

  setInviteHooks(inviteHooks: InviteHooks): void {
    this.inviteHooks = inviteHooks;
  }

  /**
   * Commits a prefix of `documents` in one transaction, with one receipt for each sender.
   * Returns the ids of that prefix, which can then be deleted from the inbox.
   */
  receiveBatch(documents: InboxDocument[]): Promise<string[]> {
    const { database, sender } = this.dependencies;
    return database.runTransaction(async (transaction) => {
      const batch: Batch = { transaction, confirmedTimestamps: new Map() };
      const processedIds: string[] = [];
      for (const { id, data } of documents.slice(0, MAX_RECEIPT_ENTRY_COUNT)) {
        if (transaction.changes.size > BATCH_CHANGE_LIMIT) break;
        await this.receiveDocument(batch, data);
        processedIds.push(id);
      }
      for (const [deviceId, confirmedTimestamps] of batch.confirmedTimestamps) {
        await sender.sendReceipt(transaction, deviceId, { confirmedTimestamps });
      }
      return processedIds;
    });
  }

  /** Skips an invalid envelope. Any other error aborts the batch, so that nothing is lost. */
  private async receiveDocument(batch: Batch, data: unknown): Promise<void> {
    try {
      await this.receiveEnvelope(batch, parseValue(envelopeSchema, data, 'envelope'));
    } catch (error) {
      // A duplicate also fails to decrypt, because its message key was deleted after use.
      if (!hasErrorCode(error, 'malformed_data', 'unsupported_version', 'decryption_failed'))
        throw error;
      this.dependencies.crashLog.recordError('inbox.discardEnvelope', error);
    }
  }

  private async receiveEnvelope(batch: Batch, envelope: Envelope): Promise<void> {
    const { negotiator } = this.dependencies;
    const { transaction } = batch;
    const device = await readPeerDevice(transaction, envelope.from);
    const frame = peekFrame(envelope.ct);
    switch (frame.type) {
      case 'offer':
        if (!device) return negotiator.storeUnknownOfferSenderId(transaction, envelope.from);
        return negotiator.answerOffer(transaction, device, envelope);
      case 'handshake':
        return this.receiveHandshake(transaction, envelope, frame.bundleId);
      case 'message':
        try {
          await this.receiveMessage(batch, envelope, frame.sessionId);
        } catch (error) {
          if (!device || !(error instanceof GapTooLongError)) throw error;
          await this.filter?.observeUndecryptedEnvelope(transaction, device, envelope.ts);
          await this.ensureSessionOffer(transaction, device.id);
        }
    }
  }

  private async ensureSessionOffer(transaction: Transaction, deviceId: string): Promise<void> {
    const { outstandingOffer } = await readSessionRecord(transaction, deviceId);
    if (!outstandingOffer) await this.dependencies.negotiator.offerSession(transaction, deviceId);
  }

  private async receiveHandshake(
    transaction: Transaction,
    envelope: Envelope,
    bundleId: string,
  ): Promise<void> {
    const { outstandingOffer } = await readSessionRecord(transaction, envelope.from);
    if (outstandingOffer?.secrets.bundleId === bundleId) {
      await this.dependencies.negotiator.completeOffer(
        transaction,
        envelope,
        outstandingOffer.secrets,
      );
    } else {
      await this.inviteHooks?.handleHandshake(transaction, envelope, bundleId);
    }
  }

  private async receiveMessage(batch: Batch, envelope: Envelope, sessionId: string): Promise<void> {
    const { crypto, negotiator, sender } = this.dependencies;
    const { transaction } = batch;
    if ((await readSessionRecord(transaction, envelope.from)).session?.id !== sessionId) {
      await this.inviteHooks?.completeAcceptance(transaction, envelope.from, sessionId);
    }
    const device = await readPeerDevice(transaction, envelope.from);
    if (!device) return negotiator.storeUnknownSessionId(transaction, sessionId);

    const record = await readSessionRecord(transaction, device.id);
    if (record.session?.id !== sessionId) {
      await this.filter?.observeUndecryptedEnvelope(transaction, device, envelope.ts);
      if (record.replacedSessionIds.includes(sessionId)) return;
      await negotiator.storeUnknownSessionId(transaction, sessionId);
      return this.ensureSessionOffer(transaction, device.id);
    }

    const { session, plaintext } = decryptMessage(crypto, record.session, envelope);
    transaction.set(sessionRecords.getKey(device.id), { ...record, session });
    const content = parseJson(plaintextSchema, plaintext, 'envelope plaintext');
    if ('confirmedTimestamps' in content)
      await sender.applyReceipt(transaction, device.id, content);
    else await this.dispatchPayload(batch, device, content);
  }

  /** A payload of an unknown type comes from a later version; it is confirmed and ignored. */
  private async dispatchPayload(
    { transaction, confirmedTimestamps }: Batch,
    device: PeerDevice,
    payload: Payload,
  ): Promise<void> {
    const { type, id, ts, restoreId, body } = payload;
    if (!this.unfilteredTypeNames.has(type)) {
      if ((await this.filter?.filterPayload(transaction, device, payload)) === 'dropped') return;
    }
    await this.handlers.get(type)?.(transaction, { id, ts, restoreId, body, sender: device });
    confirmedTimestamps.set(device.id, [...(confirmedTimestamps.get(device.id) ?? []), ts]);
  }
}
