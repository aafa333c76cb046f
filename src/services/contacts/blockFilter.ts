/**
 * Drops what a blocked contact's devices send. Dropped payloads get no receipt, so the sender
 * resends them whenever a session starts. The stored `ts` values drop them again, and do the same
 * for a deleted contact's payloads after a new invite. See docs/reference/delivery.md.
 */
import { isBlocked, type PeerDevice } from '@/models/contact';
import type { Payload } from '@/models/payload';
import type { EnvelopeFilter } from '@/services/transport/hooks';
import { readSessionRecord } from '@/services/transport/records';
import type { Transaction } from '@/storage/Transaction';

import {
  blockedEnvelopeTimestamps,
  blockedRanges,
  deletionCutoffsRecord,
  droppedPayloads,
  highestPayloadTimestamps,
  purgedMessageIdsRecord,
  readContact,
  type TimestampsByOrigin,
} from './records';

/** A sender chooses its `ts` and `restoreId` values, so these limits bound the size of a record. */
const MAX_BLOCKED_ENVELOPE_COUNT = 5_000;
const MAX_RANGE_COUNT = 1_000;
const MAX_ORIGIN_COUNT = 32;

async function isSenderBlocked(transaction: Transaction, sender: PeerDevice): Promise<boolean> {
  const contact = await readContact(transaction, sender.ownerId);
  return contact !== undefined && isBlocked(contact);
}

/** Only the `ts` values of one origin can be compared. */
function getOrigin(deviceId: string, restoreId?: string): string {
  return restoreId === undefined ? deviceId : `${deviceId}/${restoreId}`;
}

function raiseTimestamp(timestamps: TimestampsByOrigin, origin: string, ts: number): void {
  timestamps[origin] = Math.max(timestamps[origin] ?? 0, ts);
}

/** Makes the filter drop what `contactId` has sent so far, if a new invite causes a resend. */
export async function storeDeletionCutoff(
  transaction: Transaction,
  contactId: string,
): Promise<void> {
  const cutoffs = { ...(await transaction.get(deletionCutoffsRecord)) };
  const highestTimestamps = await transaction.get(highestPayloadTimestamps.getKey(contactId));
  const ranges = (await transaction.get(blockedRanges.getKey(contactId))) ?? [];
  const { lastReceivedTs = 0 } = await readSessionRecord(transaction, contactId);
  const envelopeTimestamps = await transaction.get(blockedEnvelopeTimestamps.getKey(contactId));
  for (const [origin, ts] of Object.entries(highestTimestamps ?? {})) {
    raiseTimestamp(cutoffs, origin, ts);
  }
  for (const { restoreId, lastTs } of ranges) {
    raiseTimestamp(cutoffs, getOrigin(contactId, restoreId), lastTs);
  }
  raiseTimestamp(cutoffs, contactId, Math.max(lastReceivedTs, ...(envelopeTimestamps ?? [])));
  transaction.set(deletionCutoffsRecord, cutoffs);
}

export function removeFilterRecords(transaction: Transaction, deviceId: string): void {
  for (const collection of [blockedEnvelopeTimestamps, blockedRanges, highestPayloadTimestamps]) {
    transaction.remove(collection.getKey(deviceId));
  }
}

async function storeHighestTimestamp(
  transaction: Transaction,
  deviceId: string,
  { ts, restoreId }: Payload,
): Promise<void> {
  const key = highestPayloadTimestamps.getKey(deviceId);
  const timestamps = { ...(await transaction.get(key)) };
  raiseTimestamp(timestamps, getOrigin(deviceId, restoreId), ts);
  transaction.set(key, Object.fromEntries(Object.entries(timestamps).slice(-MAX_ORIGIN_COUNT)));
}

async function storeDroppedPayload(
  transaction: Transaction,
  deviceId: string,
  { id, ts, restoreId }: Payload,
): Promise<void> {
  const key = blockedRanges.getKey(deviceId);
  const ranges = (await transaction.get(key)) ?? [];
  const openRange = ranges.find((range) => range.isOpen && range.restoreId === restoreId);
  const firstTs = Math.min(openRange?.firstTs ?? ts, ts);
  const lastTs = Math.max(openRange?.lastTs ?? ts, ts);
  const otherRanges = ranges.filter((range) => range !== openRange).slice(1 - MAX_RANGE_COUNT);
  transaction.set(key, [...otherRanges, { firstTs, lastTs, isOpen: true, restoreId }]);
  transaction.set(droppedPayloads.getKey(deviceId, id), { state: 'dropped' });
}

async function closeBlockedRanges(transaction: Transaction, deviceId: string): Promise<void> {
  const key = blockedRanges.getKey(deviceId);
  const ranges = await transaction.get(key);
  if (!ranges?.some(({ isOpen }) => isOpen)) return;
  transaction.set(
    key,
    ranges.map((range) => ({ ...range, isOpen: false })),
  );
}

async function wasDeletedWithContact(
  transaction: Transaction,
  deviceId: string,
  { id, ts, restoreId }: Payload,
): Promise<boolean> {
  const cutoffs = (await transaction.get(deletionCutoffsRecord)) ?? {};
  if (!(deviceId in cutoffs)) return false;
  const cutoffTs = cutoffs[getOrigin(deviceId, restoreId)];
  if (cutoffTs !== undefined && ts <= cutoffTs) return true;
  if (restoreId === undefined) return false;
  return ((await transaction.get(purgedMessageIdsRecord)) ?? []).includes(id);
}

async function wasDroppedByBlock(
  transaction: Transaction,
  deviceId: string,
  { id, ts, restoreId }: Payload,
): Promise<boolean> {
  const envelopeTimestamps = await transaction.get(blockedEnvelopeTimestamps.getKey(deviceId));
  if (envelopeTimestamps?.includes(ts)) return true;
  const ranges = await transaction.get(blockedRanges.getKey(deviceId));
  if (!ranges) return false;
  const isInRange = ranges.some(
    (range) => range.restoreId === restoreId && range.firstTs <= ts && ts <= range.lastTs,
  );
  return isInRange || (await transaction.get(droppedPayloads.getKey(deviceId, id))) !== undefined;
}

export const blockFilter: EnvelopeFilter = {
  async observeUndecryptedEnvelope(transaction, sender, envelopeTs) {
    if (!(await isSenderBlocked(transaction, sender))) return;
    const key = blockedEnvelopeTimestamps.getKey(sender.id);
    const timestamps = [...((await transaction.get(key)) ?? []), envelopeTs];
    transaction.set(key, timestamps.slice(-MAX_BLOCKED_ENVELOPE_COUNT));
  },

  async filterPayload(transaction, sender, payload) {
    const isFromPhone = sender.id === sender.ownerId;
    if (isFromPhone) await storeHighestTimestamp(transaction, sender.id, payload);
    if (await isSenderBlocked(transaction, sender)) {
      await storeDroppedPayload(transaction, sender.id, payload);
      return 'dropped';
    }
    await closeBlockedRanges(transaction, sender.id);
    if (await wasDeletedWithContact(transaction, sender.id, payload)) return 'dropped';
    return (await wasDroppedByBlock(transaction, sender.id, payload)) ? 'dropped' : 'accepted';
  },
};
