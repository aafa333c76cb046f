import type { CallDocument, CallGateway, SignalDocument } from '@/backend/CallGateway';
import { MAX_SIGNAL_CIPHERTEXT_LENGTH } from '@/models/callSignal';

import type { CollectionPath } from '../../../functions/src/DocumentStore';
import { createGetIceServers } from '../../../functions/src/iceServers';
import type { FakeConnection } from './FakeConnection';
import { enforceRule, hasContact, requireActiveCaller } from './fakeRules';

export const CALLS: CollectionPath<CallDocument> = 'calls';

export function getSignalsPath(callId: string): CollectionPath<SignalDocument> {
  return `calls/${callId}/signals`;
}

const getIceServers = createGetIceServers(() => ({ urls: 'turn:relay.invalid', secret: 'fake' }));

export function createFakeCallGateway(connection: FakeConnection): CallGateway {
  const { documents } = connection.server;

  function enforceCaller(deviceId: string | undefined): void {
    enforceRule(requireActiveCaller(connection).fingerprint === deviceId);
  }

  return {
    createCall: (callId, call) =>
      connection.queueWrite('createCall', () => {
        enforceCaller(call.callerDeviceId);
        enforceRule(call.callerOwnerId === requireActiveCaller(connection).ownerId);
        enforceRule(hasContact(connection, call.calleeOwnerId, call.callerOwnerId));
        enforceRule(!documents.get(CALLS, callId));
        documents.set(CALLS, callId, call);
      }),

    deleteCall: (callId) =>
      connection.queueWrite('deleteCall', () => {
        const call = documents.get(CALLS, callId);
        if (call) enforceCaller(call.callerDeviceId);
        documents.delete(CALLS, callId);
      }),

    sendSignal: (callId, signalId, signal) =>
      connection.queueWrite('sendSignal', () => {
        const { ownerId } = requireActiveCaller(connection);
        const call = documents.get(CALLS, callId);
        enforceCaller(signal.from);
        enforceRule(call?.callerOwnerId === ownerId || call?.calleeOwnerId === ownerId);
        enforceRule(signal.ct.length <= MAX_SIGNAL_CIPHERTEXT_LENGTH);
        documents.set(getSignalsPath(callId), signalId, signal);
      }),

    deleteSignals: (callId, signalIds) =>
      connection.queueWrite('deleteSignals', () => {
        for (const id of signalIds) {
          const signal = documents.get(getSignalsPath(callId), id);
          if (signal) enforceCaller(signal.from);
          documents.delete(getSignalsPath(callId), id);
        }
      }),

    subscribeToSignals(callId, deviceId, onSignals, onError) {
      const reportedIds = new Set<string>();
      return connection.addListener('subscribeToSignals', {
        collection: getSignalsPath(callId),
        emitSnapshot() {
          enforceCaller(deviceId);
          const additions = documents
            .query(getSignalsPath(callId), { to: deviceId })
            .filter(({ id }) => !reportedIds.has(id));
          additions.forEach(({ id }) => reportedIds.add(id));
          onSignals(additions.map(({ data }) => data));
        },
        onError,
      });
    },

    getIceServers: () => connection.invokeCallable('getIceServers', getIceServers, {}),
  };
}
