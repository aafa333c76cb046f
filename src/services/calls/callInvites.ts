/** Call invites and outcomes, which travel through the encrypted sessions like any other payload. */
import { CALL_INVITE_PAYLOAD, type CallInvite } from '@/models/callSignal';
import type { PayloadType } from '@/models/payload';
import type { IncomingPayload } from '@/services/transport/hooks';
import { defineRecord, READ_AS_ABSENT } from '@/storage/recordKeys';

import type { CallDependencies } from './CallDependencies';

const MAX_RECENT_CALL_COUNT = 100;

export const recentCallIdsRecord = defineRecord<string[]>('recentCallIds', READ_AS_ABSENT);

export function sendCallPayload<Body>(
  { database, transport }: CallDependencies,
  deviceIds: string[],
  type: PayloadType<Body>,
  body: Body,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    for (const deviceId of deviceIds) {
      await transport.sender.sendPayload(transaction, { deviceId, type, body });
    }
  });
}

/** Calls `onInvite` once for each call id, although the transport can deliver a payload again. */
export function registerCallInviteHandler(
  { transport }: CallDependencies,
  onInvite: (payload: IncomingPayload<CallInvite>) => void,
): void {
  transport.receiver.registerHandler(CALL_INVITE_PAYLOAD, async (transaction, payload) => {
    const { callId } = payload.body;
    const recentIds = (await transaction.get(recentCallIdsRecord)) ?? [];
    if (recentIds.includes(callId)) return;
    transaction.set(recentCallIdsRecord, [...recentIds, callId].slice(-MAX_RECENT_CALL_COUNT));
    transaction.afterCommit(() => onInvite(payload));
  });
}
