import { attachmentTasksRecord } from '@/services/attachments/records';
import { backupStatusRecord, pendingDeletionRecord } from '@/services/backup/records';
import { contactsRecord } from '@/services/contacts/records';
import { linkedDesktopsRecord } from '@/services/devices/records';
import { displaySettingsRecord } from '@/services/display/DisplaySettingsService';
import { profileRecord } from '@/services/identity/ProfileService';
import { acceptancesRecord, invitesRecord } from '@/services/invites/records';
import { backgroundDeliveryEnabledRecord } from '@/services/reachability/BackgroundDeliveryService';
import { reachabilityReviewedRecord } from '@/services/reachability/ReachabilityService';
import { recordingDraftsRecord } from '@/services/recordings/records';
import { peerDevicesRecord } from '@/services/transport/records';
import { refusedDeviceIdsRecord } from '@/services/transport/RefusalTracker';
import { biometricKeyRecord, pinAttemptsRecord, vaultHeaderRecord } from '@/services/vault/records';
import { voiceDraftsRecord } from '@/services/voice/VoiceDraftService';
import type { RecordKey } from '@/storage/recordKeys';

/**
 * The single records that the services read while they start, one service after another. A record
 * that is missing here costs one more round trip to the storage thread before Chats shows.
 */
export const LAUNCH_RECORDS: RecordKey<unknown>[] = [
  acceptancesRecord,
  attachmentTasksRecord,
  backgroundDeliveryEnabledRecord,
  backupStatusRecord,
  biometricKeyRecord,
  contactsRecord,
  displaySettingsRecord,
  invitesRecord,
  linkedDesktopsRecord,
  peerDevicesRecord,
  pendingDeletionRecord,
  pinAttemptsRecord,
  profileRecord,
  reachabilityReviewedRecord,
  recordingDraftsRecord,
  refusedDeviceIdsRecord,
  vaultHeaderRecord,
  voiceDraftsRecord,
];
