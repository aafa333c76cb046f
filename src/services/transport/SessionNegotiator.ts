import { acceptHandshake, createHandshake } from '@/crypto/handshake';
import type { PrekeySecrets } from '@/crypto/prekeys';
import type { Session } from '@/crypto/ratchet';
import { createSessionOffer, verifySessionOffer } from '@/crypto/sessionOffer';
import type { PeerDevice } from '@/models/contact';
import type { Envelope } from '@/models/envelope';
import type { Transaction } from '@/storage/Transaction';

import type { SessionHandler } from './hooks';
import type { Outbox } from './Outbox';
import type { PayloadSender } from './PayloadSender';
import {
  readSessionRecord,
  sessionRecords,
  unknownOfferSenderIdsRecord,
  unknownSessionIdsRecord,
} from './records';
import type { TransportDependencies } from './TransportDependencies';

const MAX_REMEMBERED_ID_COUNT = 32;

interface SessionNegotiatorDependencies extends TransportDependencies {
  outbox: Outbox;
  sender: PayloadSender;
  onSessionReplaced: SessionHandler;
}

function appendId(ids: string[], id: string): string[] {
  return [...ids, id].slice(-MAX_REMEMBERED_ID_COUNT);
}

/** Returns whether `deviceId` was stored. */
async function removeUnknownOfferSenderId(
  transaction: Transaction,
  deviceId: string,
): Promise<boolean> {
  const deviceIds = await transaction.get(unknownOfferSenderIdsRecord);
  if (!deviceIds?.includes(deviceId)) return false;
  transaction.set(
    unknownOfferSenderIdsRecord,
    deviceIds.filter((id) => id !== deviceId),
  );
  return true;
}

/** Starts and replaces sessions through offers and handshakes. */
export class SessionNegotiator {
  constructor(private readonly dependencies: SessionNegotiatorDependencies) {}

  /** Sends a new offer, which replaces any outstanding one. */
  async offerSession(transaction: Transaction, deviceId: string): Promise<void> {
    const { crypto, identity } = this.dependencies;
    const record = await readSessionRecord(transaction, deviceId);
    const outstandingOffer = createSessionOffer(crypto, identity.keys, deviceId);
    transaction.set(sessionRecords.getKey(deviceId), { ...record, outstandingOffer });
    await this.enqueueOffer(transaction, deviceId, outstandingOffer.ct);
  }

  async answerOffer(
    transaction: Transaction,
    device: PeerDevice,
    envelope: Envelope,
  ): Promise<void> {
    const { crypto, identity, outbox } = this.dependencies;
    const bundle = verifySessionOffer(crypto, device.identity, envelope);
    const record = await readSessionRecord(transaction, device.id);
    if (record.handledOfferIds.includes(bundle.id)) return;
    const handledOfferIds = appendId(record.handledOfferIds, bundle.id);
    transaction.set(sessionRecords.getKey(device.id), { ...record, handledOfferIds });

    // Of two crossed offers the lower fingerprint's wins. It is sent again, because the peer
    // deletes an offer that arrives before it knows this device.
    if (record.outstandingOffer && identity.fingerprint < device.id) {
      await this.enqueueOffer(transaction, device.id, record.outstandingOffer.ct);
      return;
    }
    const header = await outbox.createHeader(transaction, device.id);
    const { session, ct } = createHandshake(crypto, {
      keys: identity.keys,
      bundle,
      header,
      plaintext: '',
    });
    await outbox.enqueueEnvelope(transaction, { ...header, ct });
    await this.replaceSession(transaction, device.id, session);
  }

  /** Completes the outstanding offer whose private keys are `secrets`. */
  async completeOffer(
    transaction: Transaction,
    envelope: Envelope,
    secrets: PrekeySecrets,
  ): Promise<void> {
    const { crypto, identity } = this.dependencies;
    const { session } = acceptHandshake(crypto, { keys: identity.keys, secrets, envelope });
    await this.replaceSession(transaction, envelope.from, session);
    await this.recoverEarlyEnvelopes(transaction, envelope.from, session);
  }

  async startInviteSession(
    transaction: Transaction,
    deviceId: string,
    session: Session,
  ): Promise<void> {
    const record = await readSessionRecord(transaction, deviceId);
    const hasDeletedOffer = await removeUnknownOfferSenderId(transaction, deviceId);
    if (!record.session && !record.outstandingOffer) {
      transaction.set(sessionRecords.getKey(deviceId), { ...record, session });
      // The peer's offer stays outstanding until it receives a handshake or a crossed offer.
      if (hasDeletedOffer) return this.offerSession(transaction, deviceId);
      return this.recoverEarlyEnvelopes(transaction, deviceId, session);
    }
    // Two people who accept each other's invites can apply the two handshakes in opposite orders
    // and keep different sessions. An offer makes them agree.
    await this.replaceSession(transaction, deviceId, session);
    await this.offerSession(transaction, deviceId);
  }

  /** Called for a deleted envelope whose session's handshake may still arrive. */
  async storeUnknownSessionId(transaction: Transaction, sessionId: string): Promise<void> {
    const sessionIds = (await transaction.get(unknownSessionIdsRecord)) ?? [];
    if (sessionIds.includes(sessionId)) return;
    transaction.set(unknownSessionIdsRecord, appendId(sessionIds, sessionId));
  }

  /** Called for a deleted offer whose sender may still be added by an invite. */
  async storeUnknownOfferSenderId(transaction: Transaction, deviceId: string): Promise<void> {
    const deviceIds = (await transaction.get(unknownOfferSenderIdsRecord)) ?? [];
    if (deviceIds.includes(deviceId)) return;
    transaction.set(unknownOfferSenderIdsRecord, appendId(deviceIds, deviceId));
  }

  /** Envelopes that overtook their handshake were deleted. Only a new session resends them. */
  private async recoverEarlyEnvelopes(
    transaction: Transaction,
    deviceId: string,
    session: Session,
  ): Promise<void> {
    const sessionIds = await transaction.get(unknownSessionIdsRecord);
    if (sessionIds?.includes(session.id)) await this.offerSession(transaction, deviceId);
  }

  private async replaceSession(
    transaction: Transaction,
    deviceId: string,
    session: Session,
  ): Promise<void> {
    const {
      session: previousSession,
      replacedSessionIds,
      handledOfferIds,
    } = await readSessionRecord(transaction, deviceId);
    transaction.set(sessionRecords.getKey(deviceId), {
      session,
      handledOfferIds,
      replacedSessionIds: previousSession
        ? appendId(replacedSessionIds, previousSession.id)
        : replacedSessionIds,
      resendAfterTs: 0,
    });
    await this.dependencies.onSessionReplaced(transaction, deviceId);
    transaction.afterCommit(() => this.dependencies.sender.resumeResending());
  }

  private async enqueueOffer(
    transaction: Transaction,
    deviceId: string,
    ct: string,
  ): Promise<void> {
    const { outbox } = this.dependencies;
    const header = await outbox.createHeader(transaction, deviceId);
    await outbox.enqueueEnvelope(transaction, { ...header, ct });
  }
}
