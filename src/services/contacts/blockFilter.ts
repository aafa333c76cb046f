import { isBlocked, type PeerDevice } from '@/models/contact';
import type { EnvelopeFilter } from '@/services/transport/hooks';
import { readSessionRecord } from '@/services/transport/records';
import type { Transaction } from '@/storage/Transaction';

import { blockedRanges, deletionCutoffsRecord, droppedPayloads, readContact } from './records';

async function isSenderBlocked(transaction: Transaction, sender: PeerDevice): Promise<boolean> {
  const contact = await readContact(transaction, sender.ownerId);
  return contact !== undefined && isBlocked(contact);
}

/** Makes the filter drop what `contactId` has sent so far, if a new invite causes a resend. */
export async function storeDeletionCutoff(
  transaction: Transaction,
  contactId: string,
): Promise<void> {
  const cutoffs = (await transaction.get(deletionCutoffsRecord)) ?? {};
  const ranges = (await transaction.get(blockedRanges.getKey(contactId))) ?? [];
  const { lastReceivedTs = 0 } = await readSessionRecord(transaction, contactId);
  const cutoffTs = Math.max(
    cutoffs[contactId] ?? 0,
    lastReceivedTs,
    ...ranges.map(({ lastTs }) => lastTs),
  );
  transaction.set(deletionCutoffsRecord, { ...cutoffs, [contactId]: cutoffTs });
}

/**
 * Drops what a blocked contact's devices send. Dropped payloads get no receipt, so the sender
 * resends them whenever a session starts; the stored ranges and ids drop them again.
 */
export const blockFilter: EnvelopeFilter = {
  async observeEnvelope(transaction, sender, envelopeTs) {
    const key = blockedRanges.getKey(sender.id);
    const ranges = (await transaction.get(key)) ?? [];
    const closedRanges = ranges.filter(({ isOpen }) => !isOpen);
    const openRange = ranges.find(({ isOpen }) => isOpen);
    if (await isSenderBlocked(transaction, sender)) {
      const firstTs = Math.min(openRange?.firstTs ?? envelopeTs, envelopeTs);
      const lastTs = Math.max(openRange?.lastTs ?? envelopeTs, envelopeTs);
      transaction.set(key, [...closedRanges, { firstTs, lastTs, isOpen: true }]);
    } else if (openRange) {
      transaction.set(key, [...closedRanges, { ...openRange, isOpen: false }]);
    }
  },

  async filterPayload(transaction, sender, { id, ts }) {
    const droppedKey = droppedPayloads.getKey(sender.id, id);
    if (await isSenderBlocked(transaction, sender)) {
      transaction.set(droppedKey, { state: 'dropped' });
      return 'dropped';
    }
    const cutoffTs = (await transaction.get(deletionCutoffsRecord))?.[sender.id];
    if (cutoffTs !== undefined && ts <= cutoffTs) return 'dropped';
    const ranges = await transaction.get(blockedRanges.getKey(sender.id));
    if (!ranges) return 'accepted';
    const wasSentWhileBlocked = ranges.some(({ firstTs, lastTs }) => firstTs <= ts && ts <= lastTs);
    return wasSentWhileBlocked || (await transaction.get(droppedKey)) ? 'dropped' : 'accepted';
  },
};
