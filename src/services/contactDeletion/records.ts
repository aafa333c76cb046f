import type { UnlinkContactRequest } from '@/models/contactRequests';
import { defineRecord, READ_AS_ABSENT } from '@/storage/recordKeys';

/** Identifies what existed at the deletion, because a new invite can add data during the purge. */
export interface PurgeJob {
  contactId: string;
  deviceIds: string[];
  /** Exclusive. */
  endMessageSequence: number;
  /** Exclusive. */
  endRecordingSequence: number;
  voiceDraftIds: string[];
}

export const purgeJobsRecord = defineRecord<PurgeJob[]>('contactPurgeJobs', READ_AS_ABSENT);
export const unlinkJobsRecord = defineRecord<UnlinkContactRequest[]>(
  'contactUnlinkJobs',
  READ_AS_ABSENT,
);
/** Present from a restore until the deletions that followed its backup have been repeated. */
export const pendingDeletionReplayRecord = defineRecord<true>(
  'pendingDeletionReplay',
  READ_AS_ABSENT,
);
