import type { PrekeySecrets } from '@/crypto/prekeys';
import type { PreparedMessage, Session } from '@/crypto/ratchet';
import type { PeerDevice } from '@/models/contact';
import type { Envelope, EnvelopeHeader } from '@/models/envelope';
import type { Payload } from '@/models/payload';
import type { Database } from '@/storage/Database';
import {
  computeNextIndex,
  defineCollection,
  defineRecord,
  getLastKeyPart,
  READ_AS_ABSENT,
  READ_REPLICA,
  type RecordKey,
} from '@/storage/recordKeys';
import type { RecordReader } from '@/storage/Transaction';

const TIMESTAMP_DIGIT_COUNT = String(Number.MAX_SAFE_INTEGER).length;

/** Key material for one peer device. It must never be restored from a backup. */
export interface SessionRecord {
  session?: Session;
  outstandingOffer?: { secrets: PrekeySecrets; ct: string };
  replacedSessionIds: string[];
  handledOfferIds: string[];
  /** Set while unconfirmed payloads with a later `ts` wait to be encrypted for `session`. */
  resendAfterTs?: number;
  /** The `ts` of the newest snapshot payload that `session` has carried, by type name. */
  snapshotTimestamps?: Record<string, number>;
  /** The highest `ts` that `session` had decrypted. Only version 0.1.0 wrote it. */
  lastReceivedTs?: number;
}

/** A payload that has no receipt yet. */
export interface UnconfirmedPayload {
  payload: Payload;
  hasRetryLimit: boolean;
}

/** A message is encrypted only after its commit, when it is sent. */
export type QueuedEnvelope = Envelope | (EnvelopeHeader & { message: PreparedMessage });

/** An envelope that the relay has not acknowledged. */
export interface OutboxEntry {
  index: number;
  envelope: QueuedEnvelope;
  /** Absent for offers, handshakes and receipts. */
  payload?: Pick<Payload, 'id' | 'type'> & {
    hasRetryLimit: boolean;
    /** True if a new session caused this entry. It then stays queued after it fails. */
    isResend?: boolean;
  };
}

/** The entries of a peer's outbox have indexes in `[startIndex, endIndex)`, with gaps. */
export interface OutboxRange {
  startIndex: number;
  endIndex: number;
}

export const peerDevicesRecord = defineRecord<PeerDevice[]>('peerDevices', READ_REPLICA);
export const lastTimestampRecord = defineRecord<number>('lastTimestamp', READ_AS_ABSENT);
/** Absent unless this phone has restored a backup. */
export const restoreIdRecord = defineRecord<string>('restoreId', READ_AS_ABSENT);
/** The sessions of which an envelope was deleted before their handshake, oldest first. */
export const unknownSessionIdsRecord = defineRecord<string[]>('unknownSessionIds', READ_AS_ABSENT);
/** The devices whose session offer was deleted because they were unknown, oldest first. */
export const unknownOfferSenderIdsRecord = defineRecord<string[]>(
  'unknownOfferSenderIds',
  READ_AS_ABSENT,
);
/** By device id. */
export const sessionRecords = defineCollection<SessionRecord>('session', READ_AS_ABSENT);
/** By device id and payload `ts`; see `getUnconfirmedKey`. */
export const unconfirmedPayloads = defineCollection<UnconfirmedPayload>(
  'unconfirmed',
  READ_AS_ABSENT,
);
/**
 * The `ts` of each unconfirmed payload that has no retry limit, by device id. The others belong to
 * messages, which store their `payloadTs`. A backup thus finds all of them without a key scan.
 */
export const controlPayloadIndexes = defineCollection<number[]>('controlPayloadIndex', {
  rebuild: rebuildControlPayloadIndex,
});
/** By device id and index. */
export const outboxEntries = defineCollection<OutboxEntry>('outbox');
/** By device id. */
export const outboxRanges = defineCollection<OutboxRange>('outboxRange', {
  rebuild: rebuildOutboxRange,
});

/** Pads `payloadTs`, so that the order of key names is the order of sending. */
export function getUnconfirmedKey(
  deviceId: string,
  payloadTs: number,
): RecordKey<UnconfirmedPayload> {
  return unconfirmedPayloads.getKey(
    deviceId,
    String(payloadTs).padStart(TIMESTAMP_DIGIT_COUNT, '0'),
  );
}

export async function readPeerDevices(reader: RecordReader): Promise<PeerDevice[]> {
  return (await reader.get(peerDevicesRecord)) ?? [];
}

export async function readPeerDevice(
  reader: RecordReader,
  deviceId: string,
): Promise<PeerDevice | undefined> {
  return (await readPeerDevices(reader)).find(({ id }) => id === deviceId);
}

export async function readSessionRecord(
  reader: RecordReader,
  deviceId: string,
): Promise<SessionRecord> {
  const record = await reader.get(sessionRecords.getKey(deviceId));
  return record ?? { replacedSessionIds: [], handledOfferIds: [] };
}

export async function readOutboxRange(
  reader: RecordReader,
  deviceId: string,
): Promise<OutboxRange> {
  return (await reader.get(outboxRanges.getKey(deviceId))) ?? { startIndex: 0, endIndex: 0 };
}

async function rebuildControlPayloadIndex(database: Database, deviceId: string): Promise<number[]> {
  const keys = await database.listKeys(unconfirmedPayloads, deviceId);
  const records = await database.getReadable(keys);
  return records.filter(({ hasRetryLimit }) => !hasRetryLimit).map(({ payload }) => payload.ts);
}

async function rebuildOutboxRange(database: Database, deviceId: string): Promise<OutboxRange> {
  const keys = await database.listKeys(outboxEntries, deviceId);
  const endIndex = computeNextIndex(keys);
  return { startIndex: Math.min(endIndex, ...keys.map(getLastKeyPart).map(Number)), endIndex };
}
