/** The callbacks through which features take part in the transport's transactions. */
import type { PeerDevice } from '@/models/contact';
import type { Envelope } from '@/models/envelope';
import type { Payload } from '@/models/payload';
import type { Transaction } from '@/storage/Transaction';

export interface IncomingPayload<Body> {
  id: string;
  ts: number;
  restoreId?: string;
  sender: PeerDevice;
  body: Body;
}

/** A payload can arrive more than once, so a handler must be idempotent. */
export type PayloadHandler<Body> = (
  transaction: Transaction,
  payload: IncomingPayload<Body>,
) => void | Promise<void>;

export interface DeliveryUpdate {
  deviceId: string;
  payload: Pick<Payload, 'id' | 'type'>;
  state: 'sent' | 'delivered' | 'failed';
}

export type DeliveryHandler = (transaction: Transaction, update: DeliveryUpdate) => Promise<void>;

/** Called for every new session with `deviceId`, except that of its first invite. */
export type SessionHandler = (transaction: Transaction, deviceId: string) => Promise<void>;

export interface EnvelopeFilter {
  /** Called for a known device's envelope that is deleted for lack of its keys. */
  observeUndecryptedEnvelope(
    transaction: Transaction,
    sender: PeerDevice,
    envelopeTs: number,
  ): Promise<void>;
  /** A dropped payload reaches no handler and gets no receipt. */
  filterPayload(
    transaction: Transaction,
    sender: PeerDevice,
    payload: Payload,
  ): Promise<'accepted' | 'dropped'>;
}

/** Both hooks call `PeerDirectory.startInviteSession` if the envelope belongs to an invite. */
export interface InviteHooks {
  /** Called for a handshake that answers no outstanding session offer. */
  handleHandshake(transaction: Transaction, envelope: Envelope, bundleId: string): Promise<void>;
  /**
   * Called for a message of an unknown session. The inviter can write before the reply to
   * `acceptInvite` has arrived, and that message proves that the acceptance succeeded.
   */
  completeAcceptance(transaction: Transaction, senderId: string, sessionId: string): Promise<void>;
}
