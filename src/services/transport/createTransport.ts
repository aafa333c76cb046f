import { createStore, type StoreApi } from 'zustand/vanilla';

import { Emitter } from '@/models/Emitter';
import type { PayloadType } from '@/models/payload';
import { combineServices, type Service } from '@/services/Service';
import { skipIfCorrupt } from '@/storage/skipIfCorrupt';

import { EnvelopeReceiver } from './EnvelopeReceiver';
import type { DeliveryHandler, SessionHandler } from './hooks';
import { InboxListener } from './InboxListener';
import { InboxProcessor } from './InboxProcessor';
import { Outbox } from './Outbox';
import { PayloadSender } from './PayloadSender';
import { PeerDirectory } from './PeerDirectory';
import { RefusalTracker } from './RefusalTracker';
import { SessionNegotiator } from './SessionNegotiator';
import type { TransportDependencies } from './TransportDependencies';

export interface TransportState {
  /** Devices for which the relay refused the last envelope: they are no longer contacts. */
  refusedDeviceIds: string[];
  /** Why waiting envelopes cannot be stored, or null. */
  receiveError: unknown;
}

/**
 * Encrypted, ordered, at-least-once delivery of typed payloads between devices.
 * Features register their handlers before `start`, and send only after it. See docs/reference/delivery.md.
 */
export interface Transport extends Service {
  store: StoreApi<TransportState>;
  /** Emits when every envelope that was waiting on the server has been received. */
  inboxDrained: Pick<Emitter, 'subscribe'>;
  listener: Pick<InboxListener, 'holdConnection'>;
  peers: Omit<PeerDirectory, 'start' | 'stop'>;
  sender: Pick<PayloadSender, 'sendPayload' | 'retryPayload' | 'cancelPayload'>;
  receiver: Pick<EnvelopeReceiver, 'registerHandler' | 'setFilter' | 'setInviteHooks'>;
  outbox: Pick<Outbox, 'createHeader'>;
  registerDeliveryHandler(type: PayloadType<unknown>, handler: DeliveryHandler): void;
  registerSessionHandler(handler: SessionHandler): void;
}

export function createTransport(dependencies: TransportDependencies): Transport {
  const store = createStore<TransportState>(() => ({ refusedDeviceIds: [], receiveError: null }));
  const deliveryHandlers = new Map<string, DeliveryHandler>();
  const sessionHandlers: SessionHandler[] = [];

  const onDeliveryUpdate: DeliveryHandler = async (transaction, update) => {
    const handler = deliveryHandlers.get(update.payload.type);
    if (handler) await skipIfCorrupt(handler(transaction, update));
  };

  function onRefusalsChange(refusedDeviceIds: string[]): void {
    store.setState({ refusedDeviceIds });
  }

  const onSessionReplaced: SessionHandler = async (transaction, deviceId) => {
    for (const handler of sessionHandlers) await handler(transaction, deviceId);
  };

  function onReceiveErrorChange(receiveError: unknown): void {
    store.setState({ receiveError });
  }

  const refusals = new RefusalTracker({ ...dependencies, onRefusalsChange });
  const outbox = new Outbox({ ...dependencies, onDeliveryUpdate, refusals });
  const sender: PayloadSender = new PayloadSender({
    ...dependencies,
    outbox,
    onDeliveryUpdate,
    onSessionMissing: (transaction, deviceId) => peers.offerSessionIfMissing(transaction, deviceId),
  });
  const negotiator = new SessionNegotiator({ ...dependencies, outbox, sender, onSessionReplaced });
  const peers = new PeerDirectory({ ...dependencies, negotiator, outbox });
  const receiver = new EnvelopeReceiver({ ...dependencies, negotiator, sender });
  const processor = new InboxProcessor({ ...dependencies, receiver, onReceiveErrorChange });
  const inboxDrained = new Emitter();
  const onDrained = (): void => inboxDrained.emit();
  const listener = new InboxListener({ ...dependencies, processor, onDrained });

  return {
    ...combineServices([refusals, outbox, sender, peers, listener]),
    store,
    inboxDrained,
    listener,
    peers,
    sender,
    receiver,
    outbox,
    registerDeliveryHandler(type, handler) {
      deliveryHandlers.set(type.name, handler);
    },
    registerSessionHandler(handler) {
      sessionHandlers.push(handler);
    },
  };
}
