/** Which stored records a backup contains. A test fails if a collection in src/ is missing here. */
import type { PeerDevice } from '@/models/contact';
import type { LocalIdentity } from '@/models/identity';
import { attachmentTasksRecord } from '@/services/attachments/records';
import { recentCallIdsRecord } from '@/services/calls/callInvites';
import {
  blockedEnvelopeTimestamps,
  blockedRanges,
  contactsRecord,
  deletionCutoffsRecord,
  highestPayloadTimestamps,
  purgedMessageIdsRecord,
  readContacts,
} from '@/services/contacts/records';
import { displaySettingsRecord } from '@/services/display/DisplaySettingsService';
import { profileRecord } from '@/services/identity/ProfileService';
import { draftRecords } from '@/services/messaging/DraftService';
import { conversationSummaries } from '@/services/messaging/records';
import { contactPhotos, ownPhotoRecord, photoDeliveries } from '@/services/profilePhotos/records';
import { nextRecordingSequenceRecord, recordingRecords } from '@/services/recordings/records';
import {
  controlPayloadIndexes,
  getUnconfirmedKey,
  lastTimestampRecord,
  peerDevicesRecord,
  readPeerDevices,
} from '@/services/transport/records';
import {
  vaultDraftRecord,
  vaultHeaderRecord,
  vaultNoteIdsRecord,
  vaultNoteRecords,
} from '@/services/vault/records';
import type { Database } from '@/storage/Database';
import type { Collection, RecordKey } from '@/storage/recordKeys';

import type { BackupFile } from './format';

export interface RecordContext {
  database: Database;
  identity: LocalIdentity;
}

/** It must not scan the database's keys. A listed record need not exist. */
type KeyLister = (context: RecordContext) => Promise<RecordKey<unknown>[]>;

export interface BackedUpCollection {
  listKeys: KeyLister;
  /** Set if each record has a `file`, which is then backed up too. */
  fileNamespace?: BackupFile['namespace'];
  /** Removes the device-local part of a value. */
  filterValue?: (context: RecordContext, value: unknown) => unknown;
}

/** `message_segment` records are backed up by messageSegments.ts. */
type RecordPolicy = BackedUpCollection | 'message_segment' | 'device_local';

function excludeOwnDesktops({ identity }: RecordContext, devices: unknown): PeerDevice[] {
  return (devices as PeerDevice[]).filter(({ ownerId }) => ownerId !== identity.fingerprint);
}

function selectRecord(key: RecordKey<unknown>): KeyLister {
  return () => Promise.resolve([key]);
}

function selectByContact(collection: Collection<unknown>): KeyLister {
  return async ({ database }) =>
    (await readContacts(database)).map(({ id }) => collection.getKey(id));
}

function selectByPeerDevice(collection: Collection<unknown>): KeyLister {
  return async (context) =>
    excludeOwnDesktops(context, await readPeerDevices(context.database)).map(({ id }) =>
      collection.getKey(id),
    );
}

const listControlPayloadKeys: KeyLister = async (context) => {
  const keys: RecordKey<unknown>[] = [];
  for (const { id } of excludeOwnDesktops(context, await readPeerDevices(context.database))) {
    const timestamps = (await context.database.get(controlPayloadIndexes.getKey(id))) ?? [];
    keys.push(...timestamps.map((ts) => getUnconfirmedKey(id, ts)));
  }
  return keys;
};

const listRecordingKeys: KeyLister = async ({ database }) => {
  const length = (await database.get(nextRecordingSequenceRecord)) ?? 0;
  return Array.from({ length }, (_, sequence) => recordingRecords.getKey(sequence));
};

const listNoteKeys: KeyLister = async ({ database }) =>
  ((await database.get(vaultNoteIdsRecord)) ?? []).map((id) => vaultNoteRecords.getKey(id));

/** By the name that is passed to `defineRecord` or `defineCollection`. */
export const RECORD_POLICIES: Record<string, RecordPolicy> = {
  attachmentTasks: { listKeys: selectRecord(attachmentTasksRecord) },
  blockedEnvelopeTimestamps: { listKeys: selectByPeerDevice(blockedEnvelopeTimestamps) },
  blockedRanges: { listKeys: selectByPeerDevice(blockedRanges) },
  contactPhoto: { listKeys: selectByContact(contactPhotos) },
  contacts: { listKeys: selectRecord(contactsRecord) },
  controlPayloadIndex: { listKeys: selectByPeerDevice(controlPayloadIndexes) },
  conversation: { listKeys: selectByContact(conversationSummaries) },
  deletionCutoffs: { listKeys: selectRecord(deletionCutoffsRecord) },
  displaySettings: { listKeys: selectRecord(displaySettingsRecord) },
  draft: { listKeys: selectByContact(draftRecords) },
  highestPayloadTimestamps: { listKeys: selectByContact(highestPayloadTimestamps) },
  lastTimestamp: { listKeys: selectRecord(lastTimestampRecord) },
  nextRecordingSequence: { listKeys: selectRecord(nextRecordingSequenceRecord) },
  ownPhoto: { listKeys: selectRecord(ownPhotoRecord) },
  peerDevices: { listKeys: selectRecord(peerDevicesRecord), filterValue: excludeOwnDesktops },
  photoDelivery: { listKeys: selectByContact(photoDeliveries) },
  profile: { listKeys: selectRecord(profileRecord) },
  purgedMessageIds: { listKeys: selectRecord(purgedMessageIdsRecord) },
  recentCallIds: { listKeys: selectRecord(recentCallIdsRecord) },
  recordings: { listKeys: listRecordingKeys, fileNamespace: 'recordings' },
  // The unconfirmed payload of a message is in that message's segment.
  unconfirmed: { listKeys: listControlPayloadKeys },
  'vault/draft': { listKeys: selectRecord(vaultDraftRecord) },
  'vault/header': { listKeys: selectRecord(vaultHeaderRecord) },
  'vault/noteIds': { listKeys: selectRecord(vaultNoteIdsRecord) },
  'vault/notes': { listKeys: listNoteKeys },

  attachment: 'message_segment',
  message: 'message_segment',
  messageSequence: 'message_segment',
  segmentRevision: 'message_segment',

  // Key material that must never be used twice or by two phones.
  inviteAcceptances: 'device_local',
  invites: 'device_local',
  outbox: 'device_local',
  outboxRange: 'device_local',
  session: 'device_local',
  signIn: 'device_local',
  'vaultLocal/biometricKey': 'device_local',

  // A restore unlinks every desktop.
  linkedDesktops: 'device_local',
  pendingDesktopLinks: 'device_local',
  sentDeviceLists: 'device_local',

  // A restore writes these itself.
  backup: 'device_local',
  'backup/generation': 'device_local',
  'backup/keys': 'device_local',
  'backup/manifestFiles': 'device_local',
  'backup/pendingOrphanDeletion': 'device_local',
  'backup/segment': 'device_local',
  'backup/segmentFiles': 'device_local',
  'backup/status': 'device_local',
  pendingDeletionReplay: 'device_local',
  restoreId: 'device_local',
  schemaVersion: 'device_local',

  // The first listing after a restore builds the index again.
  attachmentIndex: 'device_local',
  isAttachmentIndexBuilt: 'device_local',

  // The first launch after a restore writes them again.
  replica: 'device_local',

  // Another phone does not need these.
  'backup/retiredSegmentNames': 'device_local',
  'backup/uploadCheckpoint': 'device_local',
  contactInviteIds: 'device_local',
  contactPurgeJobs: 'device_local',
  contactUnlinkJobs: 'device_local',
  crashLog: 'device_local',
  dropped: 'device_local',
  isBackgroundDeliveryEnabled: 'device_local',
  isReachabilityReviewed: 'device_local',
  pendingBackupDeletion: 'device_local',
  quarantine: 'device_local',
  recordingDrafts: 'device_local',
  refusedDeviceIds: 'device_local',
  stunServers: 'device_local',
  unknownOfferSenderIds: 'device_local',
  unknownSessionIds: 'device_local',
  unreleasedUpload: 'device_local',
  'vaultLocal/pinAttempts': 'device_local',
  voiceDrafts: 'device_local',
};
